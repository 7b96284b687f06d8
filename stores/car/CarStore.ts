import { Car, OwnedCar } from "models/car"
import { ApiSession } from "services/api/ApiSession"
import { Services } from "services/Services"
import { getCarKeyPrefix } from "services/storage/keyPrefixes"
import { RecordStorage } from "services/storage/RecordStorage"
import { AppLockStore } from "stores/account/AppLockStore"
import { SavedLocationStore } from "stores/account/SavedLocationStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { ActionStore } from "stores/car/ActionStore"
import { AlertStore } from "stores/car/AlertStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { ChargeHistoryStore } from "stores/car/ChargeHistoryStore"
import { ChargeRecorderStore } from "stores/car/ChargeRecorderStore"
import { ClimateRunStore } from "stores/car/ClimateRunStore"
import { ClimateStore } from "stores/car/ClimateStore"
import { ClimateTimerStore } from "stores/car/ClimateTimerStore"
import { CommandStore } from "stores/car/CommandStore"
import { FreshnessStore } from "stores/car/FreshnessStore"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { PlugInReminderStore } from "stores/car/PlugInReminderStore"
import { PresenceStore } from "stores/car/PresenceStore"
import { RefreshStore } from "stores/car/RefreshStore"
import { ReminderStore } from "stores/car/ReminderStore"
import { StationStore } from "stores/car/StationStore"
import { SyncStore } from "stores/car/SyncStore"
import { TimelineStore } from "stores/car/TimelineStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { SettingsStore } from "stores/SettingsStore"
import { createChildController } from "utils/createChildController"

export interface CarStoreDependencies extends Services {
    apiSession: ApiSession
    appLockStore: AppLockStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    notificationPermissionStore: NotificationPermissionStore
    /** The account's scope. */
    recordStorage: RecordStorage
    savedLocationStore: SavedLocationStore
    settingsStore: SettingsStore
    signal: AbortSignal
    visibilityStore: VisibilityStore
    /** Observable. */
    isSelected(): boolean
    /** Observable. */
    isNameShared(): boolean
}

/** The stores of one car. They live while the car is in the account's list, and a response changes only its own car's. */
export class CarStore {
    readonly vin: string
    readonly actionStore: ActionStore
    readonly alertStore: AlertStore
    readonly chargeHistoryStore: ChargeHistoryStore
    readonly chargeRecorderStore: ChargeRecorderStore
    readonly climateRunStore: ClimateRunStore
    readonly climateStore: ClimateStore
    readonly climateTimerStore: ClimateTimerStore
    readonly commandStore: CommandStore
    readonly freshnessStore: FreshnessStore
    readonly liveStreamStore: LiveStreamStore
    readonly plugInReminderStore: PlugInReminderStore
    readonly presenceStore: PresenceStore
    readonly profileStore: CarProfileStore
    readonly refreshStore: RefreshStore
    readonly reminderStore: ReminderStore
    readonly stateStore: CarStateStore
    readonly stationStore: StationStore
    readonly syncStore: SyncStore
    readonly timelineStore: TimelineStore

    private readonly abortController: AbortController

    constructor(details: Car, dependencies: CarStoreDependencies) {
        this.vin = details.vin
        this.abortController = createChildController(dependencies.signal)

        const { signal } = this.abortController
        const scoped = {
            ...dependencies,
            vin: this.vin,
            signal,
            recordStorage: dependencies.recordStorage.createScope(getCarKeyPrefix(this.vin), signal)
        }

        this.profileStore = new CarProfileStore(details, scoped)
        this.stateStore = new CarStateStore(scoped)

        const shared = { ...scoped, profileStore: this.profileStore, stateStore: this.stateStore }

        this.chargeHistoryStore = new ChargeHistoryStore(shared)
        this.chargeRecorderStore = new ChargeRecorderStore({ ...shared, chargeHistoryStore: this.chargeHistoryStore })
        this.stationStore = new StationStore(shared)
        this.syncStore = new SyncStore(shared)
        this.liveStreamStore = new LiveStreamStore(shared)
        this.freshnessStore = new FreshnessStore({ ...shared, liveStreamStore: this.liveStreamStore, syncStore: this.syncStore })
        this.timelineStore = new TimelineStore({ ...shared, freshnessStore: this.freshnessStore })
        this.presenceStore = new PresenceStore({ ...shared, liveStreamStore: this.liveStreamStore, syncStore: this.syncStore })
        this.reminderStore = new ReminderStore({ ...shared, presenceStore: this.presenceStore })
        this.plugInReminderStore = new PlugInReminderStore({ ...shared, presenceStore: this.presenceStore })
        this.alertStore = new AlertStore({ ...shared, presenceStore: this.presenceStore, syncStore: this.syncStore })
        this.refreshStore = new RefreshStore({
            ...shared,
            liveStreamStore: this.liveStreamStore,
            presenceStore: this.presenceStore,
            syncStore: this.syncStore
        })
        this.commandStore = new CommandStore({ ...shared, liveStreamStore: this.liveStreamStore, syncStore: this.syncStore })
        this.actionStore = new ActionStore({ ...shared, commandStore: this.commandStore })

        const climateDependencies = { ...shared, actionStore: this.actionStore, commandStore: this.commandStore, freshnessStore: this.freshnessStore }

        this.climateRunStore = new ClimateRunStore(climateDependencies)
        this.climateStore = new ClimateStore({ ...climateDependencies, climateRunStore: this.climateRunStore })
        this.climateTimerStore = new ClimateTimerStore({ ...climateDependencies, syncStore: this.syncStore })
    }

    get profile(): OwnedCar {
        return this.profileStore.profile
    }

    async load(): Promise<void> {
        await Promise.all([
            this.alertStore.load(),
            this.climateStore.load(),
            this.plugInReminderStore.load(),
            this.presenceStore.load(),
            this.profileStore.load(),
            this.commandStore.load(),
            this.reminderStore.load(),
            this.stateStore.load(),
            this.syncStore.load()
        ])
    }

    start(): void {
        this.chargeHistoryStore.start()
        this.chargeRecorderStore.start()
        this.syncStore.start()
        this.presenceStore.start()
        this.alertStore.start()
        this.reminderStore.start()
        this.plugInReminderStore.start()
        this.actionStore.start()
        this.commandStore.start()
        this.climateRunStore.start()
        this.climateStore.start()
        this.climateTimerStore.start()
        this.refreshStore.start()
        this.liveStreamStore.start()
    }

    async flush(): Promise<void> {
        await Promise.all([this.alertStore.flush(), this.chargeHistoryStore.flush(), this.chargeRecorderStore.flush()])
        // An alert's read of the limit can change the reminder.
        await this.reminderStore.flush()
        await this.plugInReminderStore.flush()
    }

    dispose(): void {
        this.abortController.abort()
    }
}
