import { faEye } from "@fortawesome/free-solid-svg-icons/faEye"
import { faEyeSlash } from "@fortawesome/free-solid-svg-icons/faEyeSlash"
import Notice from "components/Notice"
import PillButton from "components/PillButton"
import SymbolButton from "components/SymbolButton"
import TextField from "components/TextField"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useStore } from "hooks/useStore"
import { credentialsSchema } from "models/auth"
import { ReactElement, useRef, useState } from "react"
import { Keyboard, TextInput } from "react-native"
import { ApiError } from "services/api/ApiError"
import { describeError } from "services/api/describeError"
import { translate } from "utils/i18n"

const SignInForm = (): ReactElement => {
    const { authStore } = useStore()
    const passwordRef = useRef<TextInput>(null)
    const [email, setEmail] = useState(authStore.identity?.email ?? "")
    const [password, setPassword] = useState("")
    const [isPasswordVisible, setIsPasswordVisible] = useState(false)
    const [hasSubmitted, setHasSubmitted] = useState(false)
    const [isSubmitting, setIsSubmitting] = useState(false)
    const [failureText, setFailureText] = useState(authStore.identity?.isSessionExpired ? translate("Error_invalidToken") : null)

    useAnnouncement(failureText)

    const validation = credentialsSchema.safeParse({ email, password })
    const hasError = (field: string): boolean => hasSubmitted && validation.error?.issues.some(({ path }) => path[0] === field) === true
    const passwordError = translate(password === "" ? "SignIn_PasswordMissing" : "SignIn_PasswordTooLong")

    const submitForm = async (): Promise<void> => {
        setHasSubmitted(true)

        if (!validation.success || isSubmitting) {
            return
        }

        Keyboard.dismiss()
        setIsSubmitting(true)
        setFailureText(null)

        try {
            await authStore.signIn(validation.data)
        } catch (error) {
            setFailureText(error instanceof ApiError ? describeError(error.code, error.retryAfterMs) : translate("Error_internalError"))
            setIsSubmitting(false)
        }
    }

    return (
        <>
            <TextField
                label={translate("SignIn_Username")}
                placeholder={translate("SignIn_UsernamePlaceholder")}
                value={email}
                error={hasError("email") ? translate("SignIn_UsernameInvalid") : undefined}
                inputMode="email"
                autoComplete="username"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onChangeText={setEmail}
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                ref={passwordRef}
                label={translate("SignIn_Password")}
                value={password}
                error={hasError("password") ? passwordError : undefined}
                secureTextEntry={!isPasswordVisible}
                autoComplete="current-password"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
                accessory={
                    <SymbolButton
                        icon={isPasswordVisible ? faEyeSlash : faEye}
                        label={translate(isPasswordVisible ? "SignIn_HidePassword" : "SignIn_ShowPassword")}
                        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                    />
                }
                onChangeText={setPassword}
                onSubmitEditing={submitForm}
            />
            {failureText !== null && <Notice text={failureText} />}
            <PillButton title={translate("SignIn_Submit")} isBusy={isSubmitting} onPress={submitForm} />
        </>
    )
}

export default SignInForm
