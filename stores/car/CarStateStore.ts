import { computedStruct, makeAutoObservable, observableShallow } from "mobx"
import { CarState, carStateSchema, CarStateUpdate } from "models/carState"
import { getMotion, getOutdatedLockTime, getPosition, Motion } from "models/carStatus"
import { calculateCompleteAt } from "models/chargeTiming"
import { getCurrentGroups, mergeCarState } from "models/mergeCarState"
import { Position } from "models/position"
import { EpochMs } from "models/time"
import { defineRecord } from "services/storage/StoredRecord"
import { ClockStore } from "stores/ClockStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const STATE_RECORD = defineRecord({
    key: "cache/state",
    kind: "cache",
    schema: z.object({ state: carStateSchema.nullable().default(null), completeAt: z.number().nullable().default(null) }).prefault({})
})

/** The states are plain objects that never change. */
export interface CarStateChange {
    previousState: CarState | undefined
    state: CarState
    update: CarStateUpdate
}

interface CarStateStoreDependencies extends PersistenceDependencies {
    clockStore: ClockStore
    vin: string
}

/** The one writer of a car's last known state and completion time. */
export class CarStateStore {
    /** Observable field by field, so that an update renders only the components whose readings changed. */
    state = STATE_RECORD.defaults.state
    completeAt = STATE_RECORD.defaults.completeAt
    /** `false` while the battery readings come from the cache. */
    hasReceivedBattery = false
    private readonly listeners: ((change: CarStateChange) => void)[] = []

    constructor(private readonly dependencies: CarStateStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "listeners">(this, {
            dependencies: false,
            listeners: false,
            state: observableShallow,
            position: computedStruct
        })
    }

    get motion(): Motion {
        return this.state ? getMotion(this.state) : "parked"
    }

    get position(): Position | null {
        return this.state && getPosition(this.state)
    }

    get outdatedLockTime(): EpochMs | null {
        return this.state && getOutdatedLockTime(this.state, this.dependencies.clockStore.now)
    }

    load(): Promise<void> {
        return persistStore(this, STATE_RECORD, this.dependencies)
    }

    /** Calls `listener` after each stored update, for the lifetime of the car's stores. */
    subscribe(listener: (change: CarStateChange) => void): void {
        this.listeners.push(listener)
    }

    /** The one path for every sync, targeted refresh and live event. An update for another car is discarded. */
    applyUpdate(update: CarStateUpdate): void {
        const previousState = this.state ? { ...this.state } : undefined
        const currentGroups = getCurrentGroups(previousState, update)

        if (update.vin !== this.dependencies.vin || currentGroups.length === 0) {
            return
        }

        const state = mergeCarState(previousState, update)

        this.state = Object.assign(this.state ?? {}, state)
        this.completeAt = calculateCompleteAt(this.completeAt, state)
        this.hasReceivedBattery ||= currentGroups.includes("battery")
        this.listeners.forEach((listener) => listener({ previousState, state, update }))
    }
}
