import { makeAutoObservable, reaction } from "mobx"
import { EpochMs, SECOND_MS } from "models/time"
import type { AccountStore } from "stores/AccountStore"

/** The gate stays open under a system prompt, but only this long, in case the owner left the app from the prompt. */
const MAX_PROMPT_ABSENCE_MS = 30 * SECOND_MS

/** The biometric gate. Passing it means reading the protected token key, so the keystore enforces it. */
export class AppLockStore {
    isAuthenticating = false
    hasAuthenticationFailed = false
    private isGateOpen = false
    private lastPresentAt: EpochMs = 0

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    get isLocked(): boolean {
        return this.account.lockSettingsStore.biometricLock && !this.isGateOpen
    }

    start(): void {
        reaction(
            () => this.account.root.deviceStore.isForeground,
            (isForeground) => (isForeground ? this.handleForeground() : this.handleBackground()),
            { fireImmediately: true, signal: this.account.signal }
        )

        // A toast can name the car's state, and it is drawn above the lock screen.
        reaction(
            () => this.isLocked,
            (isLocked) => isLocked && this.account.root.services.toaster.hide(),
            { signal: this.account.signal }
        )
    }

    /** Resolves whether the owner may proceed. It prompts only while the lock is on. */
    async authorize(): Promise<boolean> {
        return !this.account.lockSettingsStore.biometricLock || this.authenticate()
    }

    /** Shows the system's prompt, which offers the device passcode, and resolves whether the owner passed it. */
    async authenticate(): Promise<boolean> {
        const { authStore, deviceStore, vault } = this.account.root

        if (this.isAuthenticating) {
            return false
        }

        this.isAuthenticating = true
        const isKeyStored = await deviceStore.runSystemPrompt(() => vault.loadProtectedKey()).catch(() => null)
        this.finishAuthentication(isKeyStored === true)

        // The keystore deletes the key when the passcode is removed. Only the account's password can restore access.
        if (isKeyStored === false && !this.account.signal.aborted) {
            authStore.expireSession()
        }

        return isKeyStored === true
    }

    private finishAuthentication(hasPassed: boolean): void {
        this.isAuthenticating = false
        this.hasAuthenticationFailed = !hasPassed

        if (hasPassed) {
            this.isGateOpen = true
            this.lastPresentAt = Date.now()
        } else if (!this.account.root.deviceStore.isForeground) {
            this.isGateOpen = false
        }
    }

    private handleBackground(): void {
        this.lastPresentAt = Date.now()

        if (!this.account.root.deviceStore.isSystemPromptOpen) {
            this.isGateOpen = false
            this.hasAuthenticationFailed = false
        }
    }

    private handleForeground(): void {
        if (Date.now() - this.lastPresentAt > MAX_PROMPT_ABSENCE_MS) {
            this.isGateOpen = false
        }

        // A cancelled prompt returns the app to the foreground, which must not show it again.
        if (this.isLocked && !this.hasAuthenticationFailed) {
            this.authenticate()
        }
    }
}
