import { makeAutoObservable, observableStruct, runInAction } from "mobx"
import { getUsableCapacityKwh } from "models/batteryCapacity"
import { Car, OwnedCar } from "models/car"
import { defineRecord } from "services/storage/StoredRecord"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { v4 as generateUuid } from "uuid"
import { z } from "zod"

const PREFERENCES_RECORD = defineRecord({
    key: "preferences",
    kind: "ownerData",
    schema: z
        .object({
            carId: z.string().default(""),
            nickname: z.string().default(""),
            hidden: z.boolean().default(false),
            enteredCapacityKwh: z.number().positive().nullable().default(null)
        })
        .prefault({})
})

/** The maker's details of a car, and the owner's preferences for it. */
export class CarProfileStore {
    /** `load` generates it for a new car. */
    carId = PREFERENCES_RECORD.defaults.carId
    nickname = PREFERENCES_RECORD.defaults.nickname
    hidden = PREFERENCES_RECORD.defaults.hidden
    enteredCapacityKwh = PREFERENCES_RECORD.defaults.enteredCapacityKwh

    constructor(
        private details: Car,
        private readonly dependencies: PersistenceDependencies
    ) {
        makeAutoObservable<this, "dependencies" | "details">(this, { dependencies: false, details: observableStruct })
    }

    get profile(): OwnedCar {
        return { ...this.details, carId: this.carId, nickname: this.nickname || this.details.modelName, hidden: this.hidden }
    }

    /** The battery's usable capacity. */
    get capacityKwh(): number | null {
        return this.enteredCapacityKwh ?? getUsableCapacityKwh(this.details)
    }

    async load(): Promise<void> {
        await persistStore(this, PREFERENCES_RECORD, this.dependencies)

        runInAction(() => (this.carId ||= generateUuid()))
    }

    setDetails(details: Car): void {
        this.details = details
    }

    /** `nickname` has passed `nicknameSchema`. */
    setNickname(nickname: string): void {
        this.nickname = nickname
    }

    /** `null` returns to the car's own figure. */
    setEnteredCapacity(capacityKwh: number | null): void {
        this.enteredCapacityKwh = capacityKwh
    }

    /** Screens call `CarListStore.setCarHidden`, which keeps one car visible. */
    setHidden(hidden: boolean): void {
        this.hidden = hidden
    }
}
