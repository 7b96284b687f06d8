import ConfirmSheet from "components/ConfirmSheet"
import PillButton from "components/PillButton"
import { ReactElement, ReactNode, useState } from "react"

interface ConfirmButtonProps {
    title: string
    question: string
    consequence: string
    isDestructive?: boolean
    onConfirm: () => void
    /** Shown in the sheet, above its buttons. */
    children?: ReactNode
}

/** A button that asks for confirmation first. */
const ConfirmButton = ({ title, question, consequence, isDestructive = true, onConfirm, children }: ConfirmButtonProps): ReactElement => {
    const [isConfirming, setIsConfirming] = useState(false)

    return (
        <>
            <PillButton title={title} variant="outlined" isDestructive={isDestructive} onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmSheet
                    title={question}
                    text={consequence}
                    confirmTitle={title}
                    isDestructive={isDestructive}
                    onConfirm={onConfirm}
                    onClose={() => setIsConfirming(false)}
                >
                    {children}
                </ConfirmSheet>
            )}
        </>
    )
}

export default ConfirmButton
