import { makeAutoObservable, reaction, runInAction } from "mobx"
import { TokenScope } from "models/auth"
import PQueue from "p-queue"
import { ApiError } from "services/api/ApiError"
import { Services } from "services/Services"
import { TokenRefresher } from "services/tokens/TokenRefresher"
import { TokenVault } from "services/tokens/TokenVault"
import { LockSettings, LockSettingsStore } from "stores/account/LockSettingsStore"
import { TokenKeyStore } from "stores/account/TokenKeyStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { ClockStore } from "stores/ClockStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("BackgroundRefreshStore")

const PAUSE_NOTIFICATION_ID = "backgroundRefreshPaused"

/** `paused`: the switch is on, but there are no background tokens until the owner next unlocks the app online. */
export type BackgroundRefreshStatus = "on" | "off" | "paused"

interface BackgroundRefreshStoreDependencies extends Pick<Services, "alertNotifier" | "toaster"> {
    clockStore: ClockStore
    lockSettingsStore: LockSettingsStore
    signal: AbortSignal
    tokenKeyStore: TokenKeyStore
    tokenRefresher: TokenRefresher
    vault: TokenVault
    visibilityStore: VisibilityStore
    onSessionExpired(): void
}

/** The Background refresh switch. It keeps the read-only tokens in the keychain while it is on, and out of it while it is off. */
export class BackgroundRefreshStore {
    private areTokensMissing = false
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: BackgroundRefreshStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get status(): BackgroundRefreshStatus {
        if (!this.dependencies.lockSettingsStore.backgroundRefresh) {
            return "off"
        }

        return this.areTokensMissing ? "paused" : "on"
    }

    /** Whether to tell the owner that an upgrade has turned the switch on. */
    get isNoticeVisible(): boolean {
        return this.dependencies.lockSettingsStore.isBackgroundRefreshNoticeVisible
    }

    start(): void {
        const { clockStore, signal, visibilityStore } = this.dependencies

        reaction(
            () => visibilityStore.isVisible,
            (isVisible) => isVisible && this.reconcileTokens(),
            { fireImmediately: true, signal }
        )

        // A failed request is tried again when the network returns, and on each tick of the clock.
        reaction(
            () => visibilityStore.isVisibleAndOnline && clockStore.now,
            (canRetry) => canRetry && this.status === "paused" && this.reconcileTokens(),
            { signal }
        )
    }

    async setEnabled(isOn: boolean): Promise<void> {
        await this.saveSettings({ backgroundRefresh: isOn, isBackgroundRefreshNoticeVisible: false })
        await this.reconcileTokens()
    }

    dismissNotice(): Promise<void> {
        return this.saveSettings({ isBackgroundRefreshNoticeVisible: false })
    }

    /** Resolves whether a background refresh may run, and can do so without a prompt. */
    async prepareRefresh(): Promise<boolean> {
        await this.reconcileTokens()

        // A server that issues no background tokens leaves only the full ones.
        return this.status === "on" || (this.status === "paused" && (await this.dependencies.tokenRefresher.hasTokens("full")))
    }

    /** Only a rejected full token ends the session. */
    async handleRejectedRefresh(scope: TokenScope): Promise<void> {
        const { alertNotifier, onSessionExpired, vault, visibilityStore } = this.dependencies

        if (this.status === "on" && !visibilityStore.isVisible) {
            const [title, body] = [translate("BackgroundRefresh_PausedTitle"), translate("BackgroundRefresh_PausedBody")]

            await alertNotifier.show({ id: PAUSE_NOTIFICATION_ID, title, body }).catch(logError)
        }

        if (scope === "full") {
            onSessionExpired()
        } else {
            runInAction(() => (this.areTokensMissing = true))
            await vault.saveBackgroundTokens(null).catch(logError)
        }
    }

    private saveSettings(changes: Partial<LockSettings>): Promise<void> {
        const { lockSettingsStore, toaster } = this.dependencies

        return lockSettingsStore.saveSettings(changes).catch(() => toaster.show({ type: "error", title: translate("Storage_SaveFailed") }))
    }

    /** Makes the keychain agree with the switch, as far as that is possible without a prompt. */
    private reconcileTokens(): Promise<void> {
        const { alertNotifier, lockSettingsStore, signal, tokenRefresher } = this.dependencies

        return this.queue
            .add(async () => {
                await (lockSettingsStore.backgroundRefresh ? this.obtainMissingTokens() : tokenRefresher.retireBackgroundTokens())

                // After the session has expired, the notification stays until the next sign-in.
                if (this.status !== "paused" && !signal.aborted) {
                    await alertNotifier.dismiss(PAUSE_NOTIFICATION_ID)
                }
            })
            .catch(logError)
    }

    private async obtainMissingTokens(): Promise<void> {
        const { tokenKeyStore, tokenRefresher } = this.dependencies

        await this.checkTokens()

        if (this.areTokensMissing && (await tokenRefresher.hasTokens("full"))) {
            // An `ApiError` is expected offline, and leaves the status `paused`.
            await tokenRefresher.refreshTokens("full").catch((error) => error instanceof ApiError || logError(error))
            await this.checkTokens()
            await tokenKeyStore.removeUnneededKey()
        }
    }

    private async checkTokens(): Promise<void> {
        const hasTokens = await this.dependencies.tokenRefresher.hasTokens("background")

        runInAction(() => (this.areTokensMissing = !hasTokens))
    }
}
