import HoldDisc from "components/actions/HoldDisc"
import HoldTarget from "components/actions/HoldTarget"
import RowContent, { RowTextProps } from "components/RowContent"
import { useHoldGesture } from "hooks/useHoldGesture"
import { useHoldToConfirm } from "hooks/useHoldToConfirm"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CommandAction, CommandType } from "models/command"
import { ReactElement, ReactNode, useState } from "react"
import { translate } from "utils/i18n"
import { ColorName, sizes } from "utils/theme"

interface HoldRowProps extends RowTextProps {
    action: CommandAction
    discColor?: ColorName
}

/** A row that ends in a hold button. The state of the action replaces `hint`. */
const HoldRow = ({ action, discColor = "surfaceRaised", hint, ...textProps }: HoldRowProps): ReactElement => {
    const { syncStore } = useSelectedCar()
    const [heldType, setHeldType] = useState<CommandType | null>(null)
    const hold = useHoldToConfirm({ action, onHoldChange: setHeldType })
    const gesture = useHoldGesture(hold)

    const getHint = (): ReactNode => {
        if (hold.isCommandInProgress) {
            return translate(`CommandProgress_${action.type}`)
        }

        if (syncStore.isOffline) {
            return translate("Hold_Offline")
        }

        return heldType ? translate("Hold_KeepHolding", { verb: translate(`ActionVerb_${heldType}`) }) : hint
    }

    return (
        <RowContent {...textProps} hint={getHint()}>
            <HoldTarget hold={hold} gesture={gesture}>
                <HoldDisc hold={hold} size={sizes.minTarget} color={discColor} />
            </HoldTarget>
        </RowContent>
    )
}

export default observer(HoldRow)
