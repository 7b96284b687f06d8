import { computedStruct, makeAutoObservable } from "mobx"
import { ALERT_TYPES, AlertType } from "models/carAlert"
import { STATION_FILTERS, StationFilter } from "models/station"
import { Units, unitsSchema } from "models/units"
import { defineRecord } from "services/storage/StoredRecord"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const ALL_ALERTS_ON = { chargeStopped: true, chargeFault: true, scheduleTooShort: true, unsecured: true, lowTyre: true }

export const SETTINGS_RECORD = defineRecord({
    key: "settings",
    kind: "ownerData",
    schema: z
        .object({
            introSeen: z.boolean().default(false),
            liveUpdates: z.boolean().default(false),
            reminderOn: z.boolean().default(true),
            isCountdownOn: z.boolean().default(true),
            isAlertOnByType: z.record(z.enum(ALERT_TYPES), z.boolean().default(true)).prefault(ALL_ALERTS_ON),
            stationFilter: z.enum(STATION_FILTERS).default("all"),
            chosenUnits: unitsSchema.partial().default({})
        })
        .prefault({})
})

interface SettingsStoreDependencies extends PersistenceDependencies {
    deviceStore: DeviceStore
}

/** The settings of this phone. They outlive a sign-out, except for the switches that `resetAccountSwitches` names. */
export class SettingsStore {
    introSeen = SETTINGS_RECORD.defaults.introSeen
    liveUpdates = SETTINGS_RECORD.defaults.liveUpdates
    reminderOn = SETTINGS_RECORD.defaults.reminderOn
    isCountdownOn = SETTINGS_RECORD.defaults.isCountdownOn
    isAlertOnByType = SETTINGS_RECORD.defaults.isAlertOnByType
    stationFilter = SETTINGS_RECORD.defaults.stationFilter
    chosenUnits = SETTINGS_RECORD.defaults.chosenUnits

    constructor(private readonly dependencies: SettingsStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, units: computedStruct })
    }

    /** A unit follows the phone's region until the owner chooses one. */
    get units(): Units {
        return { ...this.dependencies.deviceStore.regionUnits, ...this.chosenUnits }
    }

    load(): Promise<void> {
        return persistStore(this, SETTINGS_RECORD, this.dependencies)
    }

    markIntroSeen(): void {
        this.introSeen = true
    }

    setLiveUpdates(isOn: boolean): void {
        this.liveUpdates = isOn
    }

    setReminderOn(isOn: boolean): void {
        this.reminderOn = isOn
    }

    setCountdownOn(isOn: boolean): void {
        this.isCountdownOn = isOn
    }

    setAlertOn(type: AlertType, isOn: boolean): void {
        this.isAlertOnByType[type] = isOn
    }

    /** The next owner to sign in must not inherit reminders and alerts that are off. */
    resetAccountSwitches(): void {
        this.liveUpdates = SETTINGS_RECORD.defaults.liveUpdates
        this.reminderOn = SETTINGS_RECORD.defaults.reminderOn
        this.isCountdownOn = SETTINGS_RECORD.defaults.isCountdownOn
        this.isAlertOnByType = SETTINGS_RECORD.defaults.isAlertOnByType
    }

    setStationFilter(filter: StationFilter): void {
        this.stationFilter = filter
    }

    setUnit<Quantity extends keyof Units>(quantity: Quantity, unit: Units[Quantity]): void {
        this.chosenUnits[quantity] = unit
    }
}
