import { computedStruct, makeAutoObservable, observableStruct, runInAction } from "mobx"
import { getUsableCapacityKwh } from "models/batteryCapacity"
import { Car, OwnedCar } from "models/car"
import { defineRecord } from "services/storage/StoredRecord"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { v4 as generateUuid } from "uuid"
import { z } from "zod"

export const PREFERENCES_RECORD = defineRecord({
    key: "preferences",
    kind: "ownerData",
    schema: z
        .object({
            carId: z.string().default(""),
            nickname: z.string().default(""),
            hidden: z.boolean().default(false),
            enteredCapacityKwh: z.number().positive().nullable().default(null),
            /** Kept for the energy and cost of a car that has left the list. */
            reportedCapacityKwh: z.number().positive().nullable().default(null)
        })
        .prefault({})
})

interface CarProfileStoreDependencies extends PersistenceDependencies {
    /** Whether another car of the account has the same `name`. */
    isNameShared(): boolean
}

/** The maker's details of a car, and the owner's preferences for it. */
export class CarProfileStore {
    /** `load` generates it for a new car. */
    carId = PREFERENCES_RECORD.defaults.carId
    nickname = PREFERENCES_RECORD.defaults.nickname
    hidden = PREFERENCES_RECORD.defaults.hidden
    enteredCapacityKwh = PREFERENCES_RECORD.defaults.enteredCapacityKwh
    reportedCapacityKwh = PREFERENCES_RECORD.defaults.reportedCapacityKwh

    constructor(
        private details: Car,
        private readonly dependencies: CarProfileStoreDependencies
    ) {
        makeAutoObservable<this, "dependencies" | "details">(this, { dependencies: false, details: observableStruct, profile: computedStruct })
    }

    get name(): string {
        return this.nickname || this.details.modelName
    }

    get profile(): OwnedCar {
        const { registration } = this.details
        const nickname = registration && this.dependencies.isNameShared() ? `${this.name} (${registration})` : this.name

        return { ...this.details, carId: this.carId, nickname, hidden: this.hidden }
    }

    /** The battery's usable capacity. */
    get capacityKwh(): number | null {
        return this.enteredCapacityKwh ?? this.reportedCapacityKwh
    }

    async load(): Promise<void> {
        await persistStore(this, PREFERENCES_RECORD, this.dependencies)

        runInAction(() => {
            this.carId ||= generateUuid()
            this.setDetails(this.details)
        })
    }

    setDetails(details: Car): void {
        this.details = details
        this.reportedCapacityKwh = getUsableCapacityKwh(details)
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
