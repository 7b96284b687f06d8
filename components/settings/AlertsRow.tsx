import { faMessage } from "@fortawesome/free-solid-svg-icons/faMessage"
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
    const rowProps = { title: translate("Alerts_Title"), onPress }

    if (titles.length === 0) {
        return <LinkRow icon={faMessage} hint={translate("Alerts_Hint")} {...rowProps} />
    }

    return (
        <LinkRow
            icon={faTriangleExclamation}
            iconColor="warning"
            hint={translate("Requirements_Missing", { titles: titles.join(", ") })}
            {...rowProps}
        />
    )
}

export default observer(AlertsRow)
