import ConfirmSheet from "components/ConfirmSheet"
import PillButton from "components/PillButton"
import { ReactElement, useState } from "react"

interface DestructiveButtonProps {
    title: string
    question: string
    consequence: string
    onConfirm: () => void
}

/** A button that asks for confirmation before it removes data. */
const DestructiveButton = ({ title, question, consequence, onConfirm }: DestructiveButtonProps): ReactElement => {
    const [isConfirming, setIsConfirming] = useState(false)

    return (
        <>
            <PillButton title={title} variant="outlined" isDestructive onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmSheet
                    title={question}
                    text={consequence}
                    confirmTitle={title}
                    isDestructive
                    onConfirm={onConfirm}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}

export default DestructiveButton
