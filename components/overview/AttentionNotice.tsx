import { CarStateProps } from "components/car/CarStateProps"
import Notice from "components/Notice"
import { observer } from "mobx-react"
import { getServiceWarning } from "models/carHealth"
import { getOpenParts } from "models/carStatus"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Names what needs the owner's attention, and shows nothing when all is well. */
const AttentionNotice = ({ state }: CarStateProps): ReactElement | null => {
    const serviceWarning = getServiceWarning(state)
    const items = [
        ...(state.chargeState === "fault" ? [translate("Attention_ChargeFault")] : []),
        ...getOpenParts(state).map((field) => translate(`Attention_${field}`)),
        ...(state.locked && state.bootLocked === false && !state.bootOpen ? [translate("Attention_BootUnlocked")] : []),
        ...(serviceWarning ? [translate(`Attention_Service_${serviceWarning}`)] : [])
    ]

    return items.length > 0 ? <Notice text={items.join("\n")} /> : null
}

export default observer(AttentionNotice)
