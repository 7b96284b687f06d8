import { computedStruct, makeAutoObservable } from "mobx"
import { ALERT_TYPES, AlertType } from "models/carAlert"
import { Units, unitsSchema } from "models/units"
import type { RootStore } from "stores/RootStore"
import { z } from "zod"

const settingsSchema = z.object({
    introSeen: z.boolean(),
    liveUpdates: z.boolean(),
    reminderOn: z.boolean(),
    isAlertOnByType: z.record(z.enum(ALERT_TYPES), z.boolean()),
    chosenUnits: unitsSchema.partial()
})

/** The settings of this phone. They hold nothing about an account, so they outlive a sign-out. */
export class SettingsStore {
    introSeen = false
    liveUpdates = false
    reminderOn = true
    isAlertOnByType: Record<AlertType, boolean> = { chargeFault: true, unsecured: true, lowTyre: true }
    chosenUnits: Partial<Units> = {}

    constructor(private readonly root: RootStore) {
        makeAutoObservable(this, { units: computedStruct })
    }

    /** A unit follows the phone's region until the owner chooses one. */
    get units(): Units {
        return { ...this.root.deviceStore.regionUnits, ...this.chosenUnits }
    }

    load(): Promise<void> {
        return this.root.persistence.persistProperties(this, "settings", settingsSchema)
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

    setAlertOn(type: AlertType, isOn: boolean): void {
        this.isAlertOnByType[type] = isOn
    }

    setUnit<Quantity extends keyof Units>(quantity: Quantity, unit: Units[Quantity]): void {
        this.chosenUnits[quantity] = unit
    }
}
