import { useHeaderHeight } from "@react-navigation/elements"
import { NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import ConfirmSheet from "components/ConfirmSheet"
import PillButton from "components/PillButton"
import ScrollScreen, { screenStyles } from "components/ScrollScreen"
import { ReactElement, ReactNode, useEffect, useState } from "react"
import { Keyboard, KeyboardAvoidingView } from "react-native"
import { translate } from "utils/i18n"

interface FormScreenProps {
    hasChanges: boolean
    /** Returns whether the form was valid and is saved, which closes the screen. */
    onSave: () => boolean | Promise<boolean>
    /** Shown below the Save button. */
    footer?: ReactNode
    children: ReactNode
}

/** A stack screen with a Save button. It stays clear of the keyboard, and asks before it discards changes. */
const FormScreen = ({ hasChanges, onSave, footer, children }: FormScreenProps): ReactElement => {
    const navigation = useNavigation()
    const headerHeight = useHeaderHeight()
    const [status, setStatus] = useState<"editing" | "saving" | "saved">("editing")
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

    usePreventRemove(hasChanges && status === "editing", ({ data }) => setBlockedAction(data.action))

    useEffect(() => {
        if (status === "saved") {
            navigation.goBack()
        }
    }, [navigation, status])

    const saveForm = async (): Promise<void> => {
        Keyboard.dismiss()
        setStatus("saving")
        setStatus((await onSave()) ? "saved" : "editing")
    }

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={screenStyles.screen}>
            <ScrollScreen placement="stack">
                {children}
                <PillButton title={translate("Form_Save")} isBusy={status !== "editing"} onPress={saveForm} />
                {footer}
            </ScrollScreen>
            {blockedAction && (
                <ConfirmSheet
                    title={translate("Form_DiscardTitle")}
                    text={translate("Form_DiscardText")}
                    confirmTitle={translate("Form_Discard")}
                    cancelTitle={translate("Form_KeepEditing")}
                    isDestructive
                    onConfirm={() => navigation.dispatch(blockedAction)}
                    onClose={() => setBlockedAction(null)}
                />
            )}
        </KeyboardAvoidingView>
    )
}

export default FormScreen
