import { Disposer } from "utils/types"

/** "Foreground" means that the phone shows the app. A system prompt over it does not end that, and a car display does not begin it. */
export interface AppLifecycle {
    isForeground(): boolean
    subscribe(listener: (isForeground: boolean) => void): Disposer
    /** Keeps the app's content out of the picture that the app switcher shows. */
    setAppSwitcherPrivacy(isEnabled: boolean): void
    /** Keeps requests and timers running for about 25 s, even if the app enters the background. */
    extendBackgroundTime(): void
    hideSplashScreen(): void
}
