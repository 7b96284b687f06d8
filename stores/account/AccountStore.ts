import { EpochMs } from "models/time"
import { ApiSession } from "services/api/ApiSession"
import { Services } from "services/Services"
import { getAccountKeyPrefix } from "services/storage/keyPrefixes"
import { migrateChargeSessions } from "services/storage/migrateChargeSessions"
import { RecordStorage } from "services/storage/RecordStorage"
import { splitRecordsByCar } from "services/storage/splitRecordsByCar"
import { TokenRefresher } from "services/tokens/TokenRefresher"
import { TokenVault } from "services/tokens/TokenVault"
import { AppLockStore } from "stores/account/AppLockStore"
import { BackgroundRefreshStore } from "stores/account/BackgroundRefreshStore"
import { BackupStore } from "stores/account/BackupStore"
import { CarListStore } from "stores/account/CarListStore"
import { ChargeExportStore } from "stores/account/ChargeExportStore"
import { CountdownStore } from "stores/account/CountdownStore"
import { FileTransferStore } from "stores/account/FileTransferStore"
import { LeavingCarStore } from "stores/account/LeavingCarStore"
import { LocationStore } from "stores/account/LocationStore"
import { LockSettingsStore } from "stores/account/LockSettingsStore"
import { SetUpStore } from "stores/account/SetUpStore"
import { SavedLocationStore } from "stores/account/SavedLocationStore"
import { TokenKeyStore } from "stores/account/TokenKeyStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { WakeUpStore } from "stores/account/WakeUpStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { SettingsStore } from "stores/SettingsStore"
import { createChildController } from "utils/createChildController"

export interface AccountStoreDependencies extends Services {
    clockStore: ClockStore
    deviceStore: DeviceStore
    notificationPermissionStore: NotificationPermissionStore
    recordStorage: RecordStorage
    settingsStore: SettingsStore
    signal: AbortSignal
    vault: TokenVault
    onSessionExpired(): void
}

/**
 * The stores of the signed-in account. Sign-out disposes of the whole object, which stops its reactions, timers,
 * API calls and storage writes, so no late response writes anything back and the next account starts empty.
 */
export class AccountStore {
    readonly apiSession: ApiSession
    readonly appLockStore: AppLockStore
    readonly backgroundRefreshStore: BackgroundRefreshStore
    readonly backupStore: BackupStore
    readonly carListStore: CarListStore
    readonly chargeExportStore: ChargeExportStore
    readonly fileTransferStore: FileTransferStore
    readonly countdownStore: CountdownStore
    readonly leavingCarStore: LeavingCarStore
    readonly locationStore: LocationStore
    readonly lockSettingsStore: LockSettingsStore
    readonly setUpStore: SetUpStore
    readonly savedLocationStore: SavedLocationStore
    readonly tokenKeyStore: TokenKeyStore
    readonly visibilityStore: VisibilityStore
    readonly wakeUpStore: WakeUpStore

    private readonly abortController: AbortController
    private readonly recordStorage: RecordStorage
    private readonly tokenRefresher: TokenRefresher

    constructor(
        accountId: string,
        private readonly dependencies: AccountStoreDependencies
    ) {
        this.abortController = createChildController(dependencies.signal)
        const { signal } = this.abortController
        const getTime = (): EpochMs => dependencies.clockStore.getTime()

        this.recordStorage = dependencies.recordStorage.createScope(getAccountKeyPrefix(accountId), signal)
        this.tokenRefresher = new TokenRefresher({
            ...dependencies,
            signal,
            getTime,
            isBackgroundRefreshOn: () => this.lockSettingsStore.backgroundRefresh,
            onRefreshRejected: (scope) => this.backgroundRefreshStore.handleRejectedRefresh(scope)
        })
        this.apiSession = new ApiSession({ ...dependencies, signal, getTime, tokenRefresher: this.tokenRefresher })

        const shared = { ...dependencies, signal, recordStorage: this.recordStorage, apiSession: this.apiSession }

        this.locationStore = new LocationStore(shared)
        this.savedLocationStore = new SavedLocationStore(shared)
        this.lockSettingsStore = new LockSettingsStore(shared)
        this.appLockStore = new AppLockStore({ ...shared, lockSettingsStore: this.lockSettingsStore })
        this.visibilityStore = new VisibilityStore({ ...shared, appLockStore: this.appLockStore })

        const lockStores = { appLockStore: this.appLockStore, lockSettingsStore: this.lockSettingsStore, visibilityStore: this.visibilityStore }

        this.tokenKeyStore = new TokenKeyStore({ ...shared, ...lockStores })
        this.backgroundRefreshStore = new BackgroundRefreshStore({
            ...shared,
            ...lockStores,
            tokenKeyStore: this.tokenKeyStore,
            tokenRefresher: this.tokenRefresher
        })
        this.carListStore = new CarListStore({
            ...shared,
            savedLocationStore: this.savedLocationStore,
            appLockStore: this.appLockStore,
            visibilityStore: this.visibilityStore
        })
        this.setUpStore = new SetUpStore(shared)
        this.wakeUpStore = new WakeUpStore({ ...shared, backgroundRefreshStore: this.backgroundRefreshStore, carListStore: this.carListStore })
        this.countdownStore = new CountdownStore({ ...shared, carListStore: this.carListStore })
        this.leavingCarStore = new LeavingCarStore({ ...shared, wakeUpStore: this.wakeUpStore })
        this.fileTransferStore = new FileTransferStore({ ...shared, visibilityStore: this.visibilityStore })

        const fileStores = { carListStore: this.carListStore, fileTransferStore: this.fileTransferStore, savedLocationStore: this.savedLocationStore }

        this.backupStore = new BackupStore({ ...shared, ...fileStores })
        this.chargeExportStore = new ChargeExportStore({ ...shared, ...fileStores })
    }

    async load(): Promise<void> {
        await splitRecordsByCar(this.recordStorage)
        await migrateChargeSessions(this.recordStorage)
        await Promise.all([
            this.carListStore.load(),
            this.savedLocationStore.load(),
            this.lockSettingsStore.load(),
            this.countdownStore.load(),
            this.leavingCarStore.load(),
            this.setUpStore.load(),
            this.wakeUpStore.load()
        ])
    }

    start(): void {
        this.tokenKeyStore.start()
        this.appLockStore.start()
        this.backgroundRefreshStore.start()
        this.carListStore.start()
        this.fileTransferStore.start()
        this.setUpStore.start()
        this.wakeUpStore.start()
        this.countdownStore.start()
        this.leavingCarStore.start()
    }

    /** Refreshes every visible car, unless Background refresh is off or paused. */
    async refreshInBackground(): Promise<void> {
        if (await this.backgroundRefreshStore.prepareRefresh()) {
            await this.wakeUpStore.handleWakeUp()
        }
    }

    /** Resolves when the pending notifications are done and every pending write is queued. */
    async flush(): Promise<void> {
        await Promise.all([this.carListStore.flush(), this.tokenRefresher.flush()])
        // A countdown names the time of the reminder.
        await this.countdownStore.flush()
    }

    dispose(): void {
        this.abortController.abort()
    }
}
