import ModalSheet from "components/ModalSheet"
import PillButton from "components/PillButton"
import { ReactElement, ReactNode } from "react"
import { translate } from "utils/i18n"

export const DOUBLE_TAP_INTERVAL_MS = 500

interface ConfirmSheetProps {
    title: string
    text: string
    confirmTitle: string
    cancelTitle?: string
    isDestructive?: boolean
    onConfirm: () => void
    /** Called on confirmation too. */
    onClose: () => void
    /** Shown above the buttons. */
    children?: ReactNode
}

/** It can open under the finger, so the second tap of a double tap neither confirms nor closes it. */
const ConfirmSheet = ({
    title,
    text,
    confirmTitle,
    cancelTitle,
    isDestructive = false,
    onConfirm,
    onClose,
    children
}: ConfirmSheetProps): ReactElement => {
    const handleConfirm = (): void => {
        onClose()
        onConfirm()
    }

    return (
        <ModalSheet title={title} text={text} inputDelayMs={DOUBLE_TAP_INTERVAL_MS} onClose={onClose}>
            {children}
            <PillButton title={confirmTitle} variant={isDestructive ? "outlined" : "primary"} isDestructive={isDestructive} onPress={handleConfirm} />
            <PillButton title={cancelTitle ?? translate("Button_Cancel")} variant="outlined" onPress={onClose} />
        </ModalSheet>
    )
}

export default ConfirmSheet
