import { reaction } from "mobx"
import PQueue from "p-queue"
import { waitForForeground } from "services/lifecycle/waitForForeground"
import { Services } from "services/Services"
import { TokenVault } from "services/tokens/TokenVault"
import { AppLockStore } from "stores/account/AppLockStore"
import { LockSettings, LockSettingsStore } from "stores/account/LockSettingsStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { DeviceStore } from "stores/DeviceStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("TokenKeyStore")

interface TokenKeyStoreDependencies extends Pick<Services, "keychain" | "lifecycle" | "toaster"> {
    appLockStore: AppLockStore
    deviceStore: DeviceStore
    lockSettingsStore: LockSettingsStore
    signal: AbortSignal
    vault: TokenVault
    visibilityStore: VisibilityStore
    onSessionExpired(): void
}

/**
 * Changes the lock's settings together with the copies of the token key that they need.
 * A change saves the new copy, then the setting, and removes the old copy last, so an interruption never loses the key.
 * A key whose unprotected copy is no longer needed is replaced, at the next unlock if the first attempt fails.
 */
export class TokenKeyStore {
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: TokenKeyStoreDependencies) {}

    start(): void {
        const { signal, visibilityStore } = this.dependencies

        this.removeUnneededKey()
        reaction(
            () => visibilityStore.isVisible,
            (isVisible) => isVisible && this.queue.add(() => this.handleUnlock()).catch(logError),
            { fireImmediately: true, signal }
        )
    }

    /** Saves the key of a new sign-in. Without a passcode, or when the owner cancels the prompt, the lock is off. */
    async saveNewKey(): Promise<void> {
        const { keychain, lockSettingsStore, toaster, vault } = this.dependencies
        const shouldLock = lockSettingsStore.biometricLock && (await keychain.isPasscodeSet())
        const biometricLock = shouldLock && (await this.protectKeyInForeground())

        await lockSettingsStore.saveSettings({ biometricLock, isKeyExposed: !biometricLock || lockSettingsStore.watchActions })

        if (lockSettingsStore.needsUnprotectedKey) {
            await vault.saveKey("unprotectedKey")
        }

        if (shouldLock && !biometricLock) {
            toaster.show({ type: "info", title: translate("AppLock_LeftOff"), detail: translate("AppLock_LeftOffDetail") })
        }
    }

    setBiometricLock(isOn: boolean): Promise<void> {
        return this.runChange(() => (isOn ? this.enableLock() : this.saveWithUnprotectedKey({ biometricLock: false })))
    }

    setWatchActions(isOn: boolean): Promise<void> {
        const changes = { watchActions: isOn }

        return this.runChange(() => (isOn ? this.saveWithUnprotectedKey(changes) : this.dependencies.lockSettingsStore.saveSettings(changes)))
    }

    /** Never prompts or rejects. */
    removeUnneededKey(): Promise<void> {
        return this.queue.add(() => this.removeUnneededCopy()).catch(logError)
    }

    private async runChange(change: () => Promise<void>): Promise<void> {
        try {
            await this.queue.add(async () => {
                await change().finally(() => this.removeUnneededCopy())
                await this.replaceExposedKey().catch(logError)
            })
        } catch {
            this.dependencies.toaster.show({ type: "error", title: translate("AppLock_ChangeFailed") })
        }
    }

    private async handleUnlock(): Promise<void> {
        const { onSessionExpired, signal, vault } = this.dependencies

        if ((await vault.loadFullTokens()) !== null) {
            await this.replaceExposedKey()
        } else if (!signal.aborted) {
            // The keychain has lost the tokens or their key, so only the account's password can restore access.
            onSessionExpired()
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
            await lockSettingsStore.saveSettings({ isKeyExposed: true })
            await vault.saveKey("unprotectedKey")
            await lockSettingsStore.saveSettings(changes)
        }
    }

    /** A prompt that fails because the owner left the app is not a cancellation, so it is shown again on their return. */
    private async protectKeyInForeground(): Promise<boolean> {
        const { lifecycle } = this.dependencies
        let isProtected: boolean

        do {
            await waitForForeground(lifecycle)
            isProtected = await this.protectKey()
        } while (!isProtected && !lifecycle.isForeground())

        return isProtected
    }

    /** Saves the protected key and reads it back. Resolves `false` when either prompt fails. */
    private protectKey(): Promise<boolean> {
        const { appLockStore, deviceStore, vault } = this.dependencies

        return deviceStore
            .runSystemPrompt(() => vault.saveKey("protectedKey"))
            .then(
                () => appLockStore.authenticateOwner(),
                () => false
            )
    }

    private async removeUnneededCopy(): Promise<void> {
        const { lockSettingsStore, vault } = this.dependencies

        if (!lockSettingsStore.biometricLock) {
            await vault.removeKey("protectedKey")
        } else if (!lockSettingsStore.needsUnprotectedKey && !(await this.isUpgradeAwaitingBackgroundTokens())) {
            await vault.removeKey("unprotectedKey")
        }
    }

    /** Format 1's Background refresh used the unprotected key. It stays until it has obtained the background pair, so that reminders continue. */
    private async isUpgradeAwaitingBackgroundTokens(): Promise<boolean> {
        const { lockSettingsStore, vault } = this.dependencies

        return lockSettingsStore.backgroundRefresh && lockSettingsStore.isKeyExposed && (await vault.loadBackgroundTokens()) === null
    }

    /** On Android this prompts, unless the owner has just authenticated. */
    private async replaceExposedKey(): Promise<void> {
        const { deviceStore, lockSettingsStore, vault } = this.dependencies

        if (lockSettingsStore.isKeyExposed && !lockSettingsStore.needsUnprotectedKey) {
            await vault.removeKey("unprotectedKey")
            await deviceStore.runSystemPrompt(() => vault.replaceProtectedKey())
            await lockSettingsStore.saveSettings({ isKeyExposed: false })
        }
    }
}
