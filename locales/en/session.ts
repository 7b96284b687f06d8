export default {
    Intro_Title: "Welcome to Ursa",
    Intro_Summary:
        "See your charge at a glance and get a reminder before it ends. To lock, unlock or heat your car, press and hold until the ring is full.",

    SignIn_Prompt: "Sign in with your connected-car account.",
    SignIn_Username: "Email or mobile number",
    SignIn_UsernamePlaceholder: "name@example.com",
    SignIn_UsernameInvalid: "Enter an email address or a mobile number, such as +44 7700 900123.",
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
    SignOut_ConfirmText:
        "This removes your cars, their names, reminders, places and charging history from this phone. Only a backup can bring the history back.",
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

    BackgroundRefresh_Title: "Background refresh",
    BackgroundRefreshHint_on: "Keeps reminders, alerts and widgets current. Cannot unlock the car",
    BackgroundRefreshHint_off: "Reminders, alerts and widgets update only while Ursa is open",
    BackgroundRefreshHint_paused: "Paused until Ursa has renewed its access",
    BackgroundRefresh_NoticeTitle: "Background refresh is now on",
    BackgroundRefresh_NoticeText: "Reminders arrive with Ursa closed. It can read your car but never unlock it. You can turn it off in Settings.",
    BackgroundRefresh_PausedTitle: "Reminders and alerts are paused",
    BackgroundRefresh_PausedBody: "Open Ursa to start them again.",

    WatchActions_Title: "Watch actions",
    WatchActions_Hint: "Your watch's passcode stands in for the lock"
} as const
