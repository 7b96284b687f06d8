import { action, makeObservable, observable, reaction } from "mobx"
import { Services } from "services/Services"
import { RecordStorage } from "services/storage/RecordStorage"
import { TokenVault } from "services/tokens/TokenVault"
import { AuthStore } from "stores/AuthStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { LinkStore } from "stores/LinkStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { runLeavingCarRefresh } from "stores/runLeavingCarRefresh"
import { SettingsStore } from "stores/SettingsStore"
import { SnapshotStore } from "stores/SnapshotStore"
import { UnreadableDataStore } from "stores/UnreadableDataStore"
import { WatchRelayStore } from "stores/WatchRelayStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("RootStore")

type StartupStatus = "loading" | "ready" | "failed"

/** The stores that live as long as the process. Those of the signed-in account are under `authStore.accountStore`. */
export class RootStore {
    status: StartupStatus = "loading"

    readonly signal: AbortSignal
    readonly authStore: AuthStore
    readonly clockStore: ClockStore
    readonly deviceStore: DeviceStore
    readonly linkStore: LinkStore
    readonly notificationPermissionStore: NotificationPermissionStore
    readonly settingsStore: SettingsStore
    readonly snapshotStore: SnapshotStore
    readonly unreadableDataStore: UnreadableDataStore
    readonly watchRelayStore: WatchRelayStore

    private readonly abortController = new AbortController()
    private readonly recordStorage: RecordStorage
    private initialization: Promise<void> | null = null

    constructor(readonly services: Services) {
        const { signal } = this.abortController

        this.signal = signal
        this.recordStorage = new RecordStorage({ storage: services.storage, signal, onUnreadableData: () => this.unreadableDataStore.showNotice() })
        this.deviceStore = new DeviceStore({ ...services, signal })
        this.clockStore = new ClockStore({ ...services, deviceStore: this.deviceStore, recordStorage: this.recordStorage, signal })

        const shared = { ...services, signal, recordStorage: this.recordStorage, deviceStore: this.deviceStore, clockStore: this.clockStore }

        this.unreadableDataStore = new UnreadableDataStore(shared)
        this.settingsStore = new SettingsStore(shared)
        this.notificationPermissionStore = new NotificationPermissionStore(shared)
        this.authStore = new AuthStore({
            ...shared,
            notificationPermissionStore: this.notificationPermissionStore,
            settingsStore: this.settingsStore,
            vault: new TokenVault(services.keychain)
        })
        this.watchRelayStore = new WatchRelayStore({
            ...shared,
            authStore: this.authStore,
            initializeStores: () => this.initialize(),
            flushStores: () => this.flush()
        })
        this.snapshotStore = new SnapshotStore({ ...shared, authStore: this.authStore, watchRelayStore: this.watchRelayStore })
        this.linkStore = new LinkStore({ ...shared, authStore: this.authStore })
        makeObservable<this, "setStatus">(this, { status: observable, setStatus: action })

        // A background launch before the phone's first unlock cannot read the storage; the first foreground can.
        reaction(
            () => this.deviceStore.isForeground,
            () => this.initialize(),
            { signal }
        )
    }

    /** Loads the stored data, without waiting for the network. After a failure, the next call tries again. */
    initialize(): Promise<void> {
        return (this.initialization ??= this.load())
    }

    async refreshInBackground(): Promise<void> {
        await this.initialize()
        await this.authStore.accountStore?.refreshInBackground()
        await this.flush()
    }

    /** Runs when the car's Bluetooth disconnects on Android, and for the "Refresh my car" intent on iOS. Resolves the intent's reply. */
    async handleCarLeft(): Promise<string> {
        await this.initialize()
        const reply = this.status === "ready" ? await runLeavingCarRefresh(this) : translate("Snapshot_OpenApp")
        await this.flush()

        return reply
    }

    /** Resolves when pending writes, notifications and snapshots are done, after which the system may suspend the process. */
    async flush(): Promise<void> {
        await Promise.all([this.authStore.accountStore?.flush(), this.snapshotStore.flush()])
        await this.recordStorage.flush()
    }

    /** Stops every reaction, timer and subscription. */
    dispose(): void {
        this.abortController.abort()
    }

    private async load(): Promise<void> {
        try {
            await Promise.all([
                this.clockStore.load(),
                this.unreadableDataStore.load(),
                this.settingsStore.load(),
                this.notificationPermissionStore.load()
            ])
            await this.authStore.load()
            this.snapshotStore.start()
            this.linkStore.start()
            this.setStatus("ready")
        } catch (error) {
            logError(error)
            this.initialization = null
            this.setStatus("failed")
        }
    }

    private setStatus(status: StartupStatus): void {
        this.status = status
    }
}
