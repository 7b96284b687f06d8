export default {
    Intro_Title: "Welcome to Ursa",
    Intro_Summary:
        "See your charge at a glance and get a reminder before it ends. To lock, unlock or heat your car, press and hold until the ring is full.",

    SignIn_Prompt: "Sign in with your connected-car account.",
    SignIn_Email: "Email",
    SignIn_EmailPlaceholder: "name@example.com",
    SignIn_EmailInvalid: "Enter an email address, such as name@example.com.",
    SignIn_Password: "Password",
    SignIn_PasswordMissing: "Enter your password.",
    SignIn_PasswordTooLong: "This password is too long.",
    SignIn_ShowPassword: "Show password",
    SignIn_HidePassword: "Hide password",
    SignIn_Submit: "Sign in",
    SignIn_Privacy:
        "Ursa is independent and not affiliated with your car's maker. Your password passes through Ursa's server to the maker and is never stored.",

    SignOut_Button: "Sign out",
    SignOut_ConfirmTitle: "Sign out of Ursa?",
    SignOut_ConfirmText: "This removes your cars, their names, reminders and charging history from this phone. The history cannot be restored.",
    SignOut_Failed: "Some data could not be removed. Ursa will try again when it next opens.",

    Keychain_PromptTitle: "Confirm it's you",

    AppLock_Title: "Ursa is locked",
    AppLock_Text: "Use your face, fingerprint or device passcode.",
    AppLock_FailedText: "That didn't unlock Ursa. Retry with your face, fingerprint or device passcode.",
    AppLock_Unlock: "Unlock Ursa",
    AppLock_UsePassword: "Use account password",
    AppLock_UsePasswordTitle: "Sign in again?",
    AppLock_UsePasswordText: "You will need your account's password. Your car names and charging history stay.",
    AppLock_LeftOff: "Biometric lock is off",
    AppLock_LeftOffDetail: "You can turn it on in Settings.",
    AppLock_PasscodeRequired: "Set a passcode on your phone first.",
    AppLock_ChangeFailed: "Could not change the lock. Try again.",

    OptIn_OfferTitle: "Ursa from your pocket",
    OptIn_OfferHint: "Allow widget refresh and watch actions",
    OptIn_OfferText:
        "The biometric lock cannot ask who you are while your phone is in your pocket. These options let Ursa reach your car without asking. You can change them in Settings.",
    OptInTitle_backgroundRefresh: "Background refresh",
    OptInHint_backgroundRefresh: "Keeps widgets, reminders and alerts current",
    OptInTitle_watchActions: "Watch actions",
    OptInHint_watchActions: "Your watch's passcode stands in for the lock"
}
