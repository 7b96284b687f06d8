import { AppLifecycle } from "services/lifecycle/AppLifecycle"
import { Disposer } from "utils/types"

export class FakeLifecycle implements AppLifecycle {
    isAppSwitcherPrivacyEnabled = false
    isSplashScreenVisible = true
    isBackgroundTimeExtended = false
    private isInForeground = true
    private readonly listeners = new Set<(isForeground: boolean) => void>()

    setForeground(isForeground: boolean): void {
        this.isInForeground = isForeground
        this.listeners.forEach((listener) => listener(isForeground))
    }

    isForeground(): boolean {
        return this.isInForeground
    }

    subscribe(listener: (isForeground: boolean) => void): Disposer {
        this.listeners.add(listener)

        return () => this.listeners.delete(listener)
    }

    setAppSwitcherPrivacy(isEnabled: boolean): void {
        this.isAppSwitcherPrivacyEnabled = isEnabled
    }

    extendBackgroundTime(): void {
        this.isBackgroundTimeExtended = true
    }

    hideSplashScreen(): void {
        this.isSplashScreenVisible = false
    }
}
