import { faCheck } from "@fortawesome/free-solid-svg-icons/faCheck"
import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { faPen } from "@fortawesome/free-solid-svg-icons/faPen"
import CardBadge from "components/CardBadge"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface SettingBadgeProps {
    isChanged: boolean
    isPending: boolean
}

/** The status of the value that an editor's card shows. */
const SettingBadge = ({ isChanged, isPending }: SettingBadgeProps): ReactElement => {
    if (isChanged) {
        return <CardBadge icon={faPen} text={translate("ChargeSetting_NotSaved")} />
    }

    return isPending ? (
        <CardBadge icon={faClock} text={translate("ChargeSetting_Waiting")} isWarning />
    ) : (
        <CardBadge icon={faCheck} text={translate("ChargeSetting_Active")} />
    )
}

export default SettingBadge
