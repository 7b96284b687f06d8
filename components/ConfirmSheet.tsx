import ModalSheet from "components/ModalSheet"
import PillButton from "components/PillButton"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface ConfirmSheetProps {
    title: string
    text: string
    confirmTitle: string
    cancelTitle?: string
    isDestructive?: boolean
    onConfirm: () => void
    /** Called on confirmation too. */
    onClose: () => void
}

const ConfirmSheet = ({ title, text, confirmTitle, cancelTitle, isDestructive = false, onConfirm, onClose }: ConfirmSheetProps): ReactElement => {
    const handleConfirm = (): void => {
        onClose()
        onConfirm()
    }

    return (
        <ModalSheet title={title} text={text} onClose={onClose}>
            <PillButton title={confirmTitle} variant={isDestructive ? "outlined" : "primary"} isDestructive={isDestructive} onPress={handleConfirm} />
            <PillButton title={cancelTitle ?? translate("Button_Cancel")} variant="outlined" onPress={onClose} />
        </ModalSheet>
    )
}

export default ConfirmSheet
