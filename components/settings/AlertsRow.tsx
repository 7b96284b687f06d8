import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import LinkRow from "components/LinkRow"
import { useReminderRequirements } from "hooks/useReminderRequirements"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface AlertsRowProps {
    onPress: () => void
}

/** Opens Reminders and alerts, and names what they are missing. */
const AlertsRow = ({ onPress }: AlertsRowProps): ReactElement => {
    const titles = useReminderRequirements().flatMap(({ fix, title }) => (fix ? title : []))
    const hint = titles.length > 0 ? translate("Requirements_Missing", { titles: titles.join(", ") }) : translate("Alerts_Hint")

    return <LinkRow icon={faTriangleExclamation} title={translate("Alerts_Title")} hint={hint} onPress={onPress} />
}

export default observer(AlertsRow)
