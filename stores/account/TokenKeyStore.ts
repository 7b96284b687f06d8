import PQueue from "p-queue"
import { Services } from "services/Services"
import { TokenVault } from "services/tokens/TokenVault"
import { AppLockStore } from "stores/account/AppLockStore"
import { LockOptIn, LockSettings, LockSettingsStore } from "stores/account/LockSettingsStore"
import { DeviceStore } from "stores/DeviceStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("TokenKeyStore")

interface TokenKeyStoreDependencies extends Pick<Services, "keychain" | "toaster"> {
    appLockStore: AppLockStore
    deviceStore: DeviceStore
    lockSettingsStore: LockSettingsStore
    vault: TokenVault
}

/**
 * Changes the lock's settings together with the copies of the token key that they need.
 * A change saves the new copy, then the setting, and removes the old copy last, so an interruption never loses the key.
 */
export class TokenKeyStore {
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: TokenKeyStoreDependencies) {}

    start(): void {
        this.queue.add(() => this.removeUnneededKey()).catch(logError)
    }

    /** Saves the key of a new sign-in. Without a passcode, or when the owner cancels the prompt, the lock is off. */
    async saveNewKey(): Promise<void> {
        const { keychain, lockSettingsStore, toaster, vault } = this.dependencies
        const shouldLock = lockSettingsStore.biometricLock && (await keychain.isPasscodeSet())

        await lockSettingsStore.saveSettings({ biometricLock: shouldLock && (await this.protectKey()) })

        if (lockSettingsStore.needsUnprotectedKey) {
            await vault.saveKey("unprotectedKey")
        }

        if (shouldLock && !lockSettingsStore.biometricLock) {
            toaster.show({ type: "info", title: translate("AppLock_LeftOff"), detail: translate("AppLock_LeftOffDetail") })
        }
    }

    setBiometricLock(isOn: boolean): Promise<void> {
        return this.runChange(() => (isOn ? this.enableLock() : this.saveWithUnprotectedKey({ biometricLock: false })))
    }

    setOptIn(optIn: LockOptIn, isOn: boolean): Promise<void> {
        const changes = { [optIn]: isOn }

        return this.runChange(() => (isOn ? this.saveWithUnprotectedKey(changes) : this.dependencies.lockSettingsStore.saveSettings(changes)))
    }

    dismissOptInOffer(): Promise<void> {
        return this.runChange(() => this.dependencies.lockSettingsStore.saveSettings({ isOptInOfferDismissed: true }))
    }

    private async runChange(change: () => Promise<void>): Promise<void> {
        try {
            await this.queue.add(() => change().finally(() => this.removeUnneededKey()))
        } catch {
            this.dependencies.toaster.show({ type: "error", title: translate("AppLock_ChangeFailed") })
        }
    }

    private async enableLock(): Promise<void> {
        const { keychain, lockSettingsStore, toaster } = this.dependencies

        if (!(await keychain.isPasscodeSet())) {
            toaster.show({ type: "info", title: translate("AppLock_PasscodeRequired") })
        } else if (await this.protectKey()) {
            await lockSettingsStore.saveSettings({ biometricLock: true })
        }
    }

    private async saveWithUnprotectedKey(changes: Partial<LockSettings>): Promise<void> {
        const { appLockStore, lockSettingsStore, vault } = this.dependencies

        if (await appLockStore.authorizeAction("phone")) {
            await vault.saveKey("unprotectedKey")
            await lockSettingsStore.saveSettings(changes)
        }
    }

    /** Saves the protected key and reads it back. Resolves `false` when the owner cancels either prompt. */
    private protectKey(): Promise<boolean> {
        const { appLockStore, deviceStore, vault } = this.dependencies

        return deviceStore
            .runSystemPrompt(() => vault.saveKey("protectedKey"))
            .then(
                () => appLockStore.authenticateOwner(),
                () => false
            )
    }

    private async removeUnneededKey(): Promise<void> {
        const { lockSettingsStore, vault } = this.dependencies

        if (!lockSettingsStore.needsUnprotectedKey) {
            await vault.removeKey("unprotectedKey")
        } else if (!lockSettingsStore.biometricLock) {
            await vault.removeKey("protectedKey")
        }
    }
}
