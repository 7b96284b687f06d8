import { action, makeObservable, observable, reaction } from "mobx"
import { Services } from "services/Services"
import { RecordStorage } from "services/storage/RecordStorage"
import { TokenVault } from "services/tokens/TokenVault"
import { AuthStore } from "stores/AuthStore"
import { DeviceStore } from "stores/DeviceStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { Persistence } from "stores/Persistence"
import { SettingsStore } from "stores/SettingsStore"
import { SnapshotStore } from "stores/SnapshotStore"
import { WatchRelayStore } from "stores/WatchRelayStore"
import { logError } from "utils/logError"

type StartupStatus = "loading" | "ready" | "failed"

/** The stores that exist without an account. Those of the signed-in account are under `authStore.accountStore`. */
export class RootStore {
    status: StartupStatus = "loading"

    readonly signal: AbortSignal
    readonly storage: RecordStorage
    readonly persistence: Persistence
    readonly vault: TokenVault
    readonly deviceStore: DeviceStore
    readonly settingsStore = new SettingsStore(this)
    readonly notificationPermissionStore = new NotificationPermissionStore(this)
    readonly authStore = new AuthStore(this)
    readonly watchRelayStore = new WatchRelayStore(this)
    readonly snapshotStore = new SnapshotStore(this)

    private readonly abortController = new AbortController()
    private initialization: Promise<void> | null = null

    constructor(readonly services: Services) {
        this.signal = this.abortController.signal
        this.storage = new RecordStorage(services.storage, "", this.signal)
        this.persistence = new Persistence(this.storage, services.toaster)
        this.vault = new TokenVault(services.keychain)
        this.deviceStore = new DeviceStore(services, this.signal)
        makeObservable<this, "setStatus">(this, { status: observable, setStatus: action })

        // A background launch before the phone's first unlock cannot read the storage; the first foreground can.
        reaction(
            () => this.deviceStore.isForeground,
            () => this.initialize(),
            { signal: this.signal }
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

    /** Resolves when pending writes, notifications and snapshots are done, after which the system may suspend the process. */
    async flush(): Promise<void> {
        await Promise.all([this.authStore.accountStore?.flush(), this.snapshotStore.flush(), this.storage.flush()])
    }

    /** Stops every reaction, timer and subscription. */
    dispose(): void {
        this.abortController.abort()
    }

    private async load(): Promise<void> {
        try {
            await Promise.all([this.settingsStore.load(), this.notificationPermissionStore.load()])
            await this.authStore.load()
            this.snapshotStore.start()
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
