import { makeAutoObservable, reaction } from "mobx"
import { EpochMs, SECOND_MS } from "models/time"
import { Services } from "services/Services"
import { TokenVault } from "services/tokens/TokenVault"
import { LockSettingsStore } from "stores/account/LockSettingsStore"
import { DeviceStore } from "stores/DeviceStore"

/** The app stays unlocked under a system prompt, but only this long, in case the owner left the app from the prompt. */
const SYSTEM_PROMPT_TIMEOUT_MS = 30 * SECOND_MS

export type ActionOrigin = "phone" | "watch"

interface AppLockStoreDependencies extends Pick<Services, "lifecycle" | "toaster"> {
    deviceStore: DeviceStore
    lockSettingsStore: LockSettingsStore
    signal: AbortSignal
    vault: TokenVault
    onSessionExpired(): void
}

/** The biometric lock. Authentication is a read of the protected token key, so the keystore enforces it. */
export class AppLockStore {
    isAuthenticating = false
    hasAuthenticationFailed = false
    private isAuthenticated = false
    /** When the owner last authenticated or left the foreground. */
    private lastActiveAt: EpochMs = 0

    constructor(private readonly dependencies: AppLockStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get isLocked(): boolean {
        return this.dependencies.lockSettingsStore.biometricLock && !this.isAuthenticated
    }

    start(): void {
        const { deviceStore, lifecycle, lockSettingsStore, signal, toaster } = this.dependencies

        reaction(
            () => lockSettingsStore.biometricLock,
            (isOn) => lifecycle.setAppSwitcherPrivacy(isOn),
            { fireImmediately: true, signal }
        )

        reaction(
            () => deviceStore.isForeground,
            (isForeground) => (isForeground ? this.handleForeground() : this.handleBackground()),
            { fireImmediately: true, signal }
        )

        // A toast can name the car's state, and it is drawn above the lock screen.
        reaction(
            () => this.isLocked,
            (isLocked) => isLocked && toaster.hide(),
            { signal }
        )
    }

    /** Resolves whether an action from `origin` may proceed. While the lock is on, the phone prompts and the watch needs its opt-in. */
    async authorizeAction(origin: ActionOrigin): Promise<boolean> {
        const { areWatchActionsAllowed, biometricLock } = this.dependencies.lockSettingsStore

        switch (origin) {
            case "phone":
                return !biometricLock || this.authenticateOwner()
            case "watch":
                return areWatchActionsAllowed
        }
    }

    /** Shows the system's prompt, which offers the device passcode, and resolves whether the owner passed it. */
    async authenticateOwner(): Promise<boolean> {
        const { deviceStore, onSessionExpired, signal, vault } = this.dependencies

        if (this.isAuthenticating) {
            return false
        }

        this.isAuthenticating = true
        const outcome = await deviceStore.runSystemPrompt(() => vault.loadProtectedKey())
        this.finishAuthentication(outcome === "passed")

        // Only the account's password can restore access.
        if (outcome === "keyMissing" && !signal.aborted) {
            onSessionExpired()
        }

        return outcome === "passed"
    }

    private finishAuthentication(hasPassed: boolean): void {
        this.isAuthenticating = false
        this.hasAuthenticationFailed = !hasPassed

        if (hasPassed) {
            this.isAuthenticated = true
            this.lastActiveAt = Date.now()
        } else if (!this.dependencies.deviceStore.isForeground) {
            this.isAuthenticated = false
        }
    }

    private handleBackground(): void {
        this.lastActiveAt = Date.now()

        if (!this.dependencies.deviceStore.isSystemPromptOpen) {
            this.isAuthenticated = false
            this.hasAuthenticationFailed = false
        }
    }

    private handleForeground(): void {
        if (Date.now() - this.lastActiveAt > SYSTEM_PROMPT_TIMEOUT_MS) {
            this.isAuthenticated = false
        }

        // A cancelled prompt returns the app to the foreground, which must not show it again.
        if (this.isLocked && !this.hasAuthenticationFailed) {
            this.authenticateOwner()
        }
    }
}
