import { computed, makeObservable } from "mobx"
import { ApiSession } from "services/api/ApiSession"
import { RecordStorage } from "services/storage/RecordStorage"
import { AlertStore } from "stores/AlertStore"
import { AppLockStore } from "stores/AppLockStore"
import { CarListStore } from "stores/CarListStore"
import { CarStateStore } from "stores/CarStateStore"
import { ChargeHistoryStore } from "stores/ChargeHistoryStore"
import { ClimateStore } from "stores/ClimateStore"
import { CommandStore } from "stores/CommandStore"
import { LiveStreamStore } from "stores/LiveStreamStore"
import { LocationStore } from "stores/LocationStore"
import { LockSettingsStore } from "stores/LockSettingsStore"
import { Persistence } from "stores/Persistence"
import { ReminderStore } from "stores/ReminderStore"
import type { RootStore } from "stores/RootStore"
import { StationStore } from "stores/StationStore"
import { SyncStore } from "stores/SyncStore"

export const ACCOUNT_KEY_PREFIX = "accounts/"

export const getAccountKeyPrefix = (accountId: string): string => `${ACCOUNT_KEY_PREFIX}${encodeURIComponent(accountId)}/`

/**
 * The stores of the signed-in account. Sign-out disposes of the whole object: `signal` then stops its reactions, timers,
 * API calls and storage writes, so no late response writes anything back and the next account starts empty.
 */
export class AccountStore {
    readonly signal: AbortSignal
    readonly storage: RecordStorage
    readonly persistence: Persistence
    readonly apiSession: ApiSession

    readonly alertStore = new AlertStore(this)
    readonly appLockStore = new AppLockStore(this)
    readonly carListStore = new CarListStore(this)
    readonly carStateStore = new CarStateStore(this)
    readonly chargeHistoryStore = new ChargeHistoryStore(this)
    readonly climateStore = new ClimateStore(this)
    readonly commandStore = new CommandStore(this)
    readonly liveStreamStore = new LiveStreamStore(this)
    readonly locationStore = new LocationStore(this)
    readonly lockSettingsStore = new LockSettingsStore(this)
    readonly reminderStore = new ReminderStore(this)
    readonly stationStore = new StationStore(this)
    readonly syncStore = new SyncStore(this)

    private readonly abortController = new AbortController()

    constructor(
        readonly root: RootStore,
        accountId: string
    ) {
        const { services, vault } = root

        this.signal = this.abortController.signal
        this.storage = new RecordStorage(services.storage, getAccountKeyPrefix(accountId), this.signal)
        this.persistence = new Persistence(this.storage, services.toaster)
        this.apiSession = new ApiSession(services.api, vault, this.signal, () => root.authStore.expireSession())
        makeObservable(this, { isVisible: computed, isVisibleAndOnline: computed })
        root.signal.addEventListener("abort", this.dispose)
    }

    /** Whether the owner can see the account's screens. */
    get isVisible(): boolean {
        return this.root.deviceStore.isForeground && !this.appLockStore.isLocked
    }

    get isVisibleAndOnline(): boolean {
        return this.isVisible && this.root.deviceStore.isOnline
    }

    async load(): Promise<void> {
        await Promise.all([
            this.alertStore.load(),
            this.carListStore.load(),
            this.carStateStore.load(),
            this.chargeHistoryStore.load(),
            this.climateStore.load(),
            this.lockSettingsStore.load(),
            this.reminderStore.load()
        ])
    }

    start(): void {
        this.lockSettingsStore.start()
        this.appLockStore.start()
        this.carListStore.start()
        this.syncStore.start()
        this.liveStreamStore.start()
        this.reminderStore.start()
        this.alertStore.start()
    }

    /** Syncs every visible car, unless that would need the biometric prompt. */
    async refreshInBackground(): Promise<void> {
        if (this.root.vault.isKeyLoaded || this.lockSettingsStore.needsUnprotectedKey) {
            await Promise.all(this.carListStore.visibleCars.map(({ vin }) => this.syncStore.refreshSilently(vin)))
        }
    }

    async flush(): Promise<void> {
        await Promise.all([this.alertStore.flush(), this.chargeHistoryStore.flush(), this.reminderStore.flush()])
        await this.storage.flush()
    }

    readonly dispose = (): void => {
        this.root.signal.removeEventListener("abort", this.dispose)
        this.abortController.abort()
    }
}
