import { makeAutoObservable, reaction, runInAction } from "mobx"
import pLimit from "p-limit"
import type { AccountStore } from "stores/AccountStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"
import { z } from "zod"

const LOCK_SETTINGS_KEY = "lockSettings"

const lockSettingsSchema = z.object({
    biometricLock: z.boolean(),
    backgroundRefresh: z.boolean(),
    watchActions: z.boolean(),
    isOptInOfferDismissed: z.boolean()
})
type LockSettings = z.infer<typeof lockSettingsSchema>

export const LOCK_OPT_INS = ["backgroundRefresh", "watchActions"] as const
type LockOptIn = (typeof LOCK_OPT_INS)[number]

/**
 * The biometric lock's settings, and the copies of the token key that they need.
 * A change saves the new copy, then the setting, and removes the old copy last, so an interruption never loses the key.
 */
export class LockSettingsStore {
    biometricLock = true
    backgroundRefresh = false
    watchActions = false
    isOptInOfferDismissed = false
    private readonly enqueue = pLimit(1)

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    get needsUnprotectedKey(): boolean {
        return !this.biometricLock || this.backgroundRefresh || this.watchActions
    }

    get areWatchActionsAllowed(): boolean {
        return !this.biometricLock || this.watchActions
    }

    get shouldOfferOptIns(): boolean {
        return this.biometricLock && !this.isOptInOfferDismissed
    }

    async load(): Promise<void> {
        const settings = await this.account.storage.read(LOCK_SETTINGS_KEY, lockSettingsSchema)

        runInAction(() => Object.assign(this, settings))
    }

    start(): void {
        const { root, signal } = this.account

        reaction(
            () => this.biometricLock,
            (isOn) => root.services.lifecycle.setAppSwitcherPrivacy(isOn),
            { fireImmediately: true, signal }
        )
        this.enqueue(() => this.removeUnneededKey()).catch(logError)
    }

    /** Saves the key of a new sign-in. Without a passcode, or when the owner cancels the prompt, the lock is off. */
    async saveNewKey(): Promise<void> {
        const { services, vault } = this.account.root
        const shouldLock = this.biometricLock && (await services.keychain.isPasscodeSet())

        await this.saveSettings({ biometricLock: shouldLock && (await this.protectKey()) })

        if (this.needsUnprotectedKey) {
            await vault.saveKey("unprotectedKey")
        }

        if (shouldLock && !this.biometricLock) {
            services.toaster.show({ type: "info", title: translate("AppLock_LeftOff"), detail: translate("AppLock_LeftOffDetail") })
        }
    }

    setBiometricLock(isOn: boolean): Promise<void> {
        return this.runChange(() => (isOn ? this.enableLock() : this.relaxProtection({ biometricLock: false })))
    }

    setOptIn(optIn: LockOptIn, isOn: boolean): Promise<void> {
        return this.runChange(() => (isOn ? this.relaxProtection({ [optIn]: true }) : this.saveSettings({ [optIn]: false })))
    }

    dismissOptInOffer(): void {
        this.isOptInOfferDismissed = true
        this.enqueue(() => this.saveSettings({})).catch(logError)
    }

    private async runChange(change: () => Promise<void>): Promise<void> {
        try {
            await this.enqueue(() => change().finally(() => this.removeUnneededKey()))
        } catch {
            this.account.root.services.toaster.show({ type: "error", title: translate("AppLock_ChangeFailed") })
        }
    }

    private async enableLock(): Promise<void> {
        const { keychain, toaster } = this.account.root.services

        if (!(await keychain.isPasscodeSet())) {
            toaster.show({ type: "info", title: translate("AppLock_PasscodeRequired") })
        } else if (await this.protectKey()) {
            await this.saveSettings({ biometricLock: true })
        }
    }

    private async relaxProtection(settings: Partial<LockSettings>): Promise<void> {
        if (await this.account.appLockStore.authorize()) {
            await this.account.root.vault.saveKey("unprotectedKey")
            await this.saveSettings(settings)
        }
    }

    /** Saves the protected key and reads it back. Resolves `false` when the owner cancels either prompt. */
    private protectKey(): Promise<boolean> {
        const { appLockStore, root } = this.account

        return root.deviceStore
            .runSystemPrompt(() => root.vault.saveKey("protectedKey"))
            .then(
                () => appLockStore.authenticate(),
                () => false
            )
    }

    /** Applies `changes` only once they are stored, because the next launch looks for the key where the stored settings say. */
    private async saveSettings(changes: Partial<LockSettings>): Promise<void> {
        await this.account.storage.write(LOCK_SETTINGS_KEY, { ...lockSettingsSchema.parse(this), ...changes })

        runInAction(() => Object.assign(this, changes))
    }

    private async removeUnneededKey(): Promise<void> {
        if (!this.needsUnprotectedKey) {
            await this.account.root.vault.removeKey("unprotectedKey")
        } else if (!this.biometricLock) {
            await this.account.root.vault.removeKey("protectedKey")
        }
    }
}
