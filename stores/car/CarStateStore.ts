import { computedStruct, makeAutoObservable, observableRef } from "mobx"
import { CarState, carStateSchema, CarStateUpdate } from "models/carState"
import { getPosition } from "models/carStatus"
import { trackCompletion } from "models/chargeTiming"
import { clockLagSchema, correctBatteryTime, trackClockLag } from "models/clockLag"
import { filterUpdate } from "models/filterUpdate"
import { mergeCarState } from "models/mergeCarState"
import { Position } from "models/position"
import { getScheduledStop, trackScheduleOverride } from "models/scheduledStop"
import { EpochMs } from "models/time"
import { defineRecord } from "services/storage/StoredRecord"
import { ClockStore } from "stores/ClockStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { createFieldView } from "utils/createFieldView"
import { z } from "zod"

const STATE_RECORD = defineRecord({
    key: "cache/state",
    kind: "cache",
    schema: z
        .object({
            state: carStateSchema.nullable().default(null),
            completeAt: z.number().nullable().default(null),
            completeAtOnLimitRead: z.number().nullable().default(null),
            limitChangedAt: z.number().nullable().default(null),
            isScheduleOverridden: z.boolean().default(false),
            clockLag: clockLagSchema.nullable().default(null),
            withheldReport: z.object({ carTime: z.number().nullable() }).nullable().default(null)
        })
        .prefault({})
})

export interface CarStateChange {
    previousState: CarState | undefined
    state: CarState
    /** Only the accepted groups, each with the time that `state` has for it. */
    update: CarStateUpdate
}

interface CarStateStoreDependencies extends PersistenceDependencies {
    clockStore: ClockStore
    vin: string
}

/** The one writer of a car's last known state and completion time. */
export class CarStateStore {
    /** A plain object, which each update replaces. Components read `stateView`. */
    state = STATE_RECORD.defaults.state
    completeAt = STATE_RECORD.defaults.completeAt
    completeAtOnLimitRead = STATE_RECORD.defaults.completeAtOnLimitRead
    limitChangedAt = STATE_RECORD.defaults.limitChangedAt
    isScheduleOverridden = STATE_RECORD.defaults.isScheduleOverridden
    clockLag = STATE_RECORD.defaults.clockLag
    withheldReport = STATE_RECORD.defaults.withheldReport
    /** `false` while the battery readings come from the cache. */
    hasReceivedBattery = false
    private readonly listeners: ((change: CarStateChange) => void)[] = []

    constructor(private readonly dependencies: CarStateStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "listeners">(this, {
            dependencies: false,
            listeners: false,
            state: observableRef,
            clockLag: observableRef,
            withheldReport: observableRef,
            position: computedStruct
        })
    }

    /** `state`, observable field by field, so that an update renders only the components whose readings changed. */
    get stateView(): CarState | null {
        return this.hasState ? createFieldView(() => this.state as CarState) : null
    }

    get hasState(): boolean {
        return this.state !== null
    }

    get position(): Position | null {
        return this.state && getPosition(this.state)
    }

    /** `state`, with the battery's time corrected while a charging car's clock is known to be behind. */
    get correctedState(): CarState | null {
        return this.state && correctBatteryTime(this.state, this.clockLag)
    }

    /** When the car's schedule will stop the charge, if that is before `completeAt`. */
    get scheduledStopAt(): EpochMs | null {
        return this.state && this.completeAt && !this.isScheduleOverridden ? getScheduledStop(this.state, this.completeAt) : null
    }

    load(): Promise<void> {
        return persistStore(this, STATE_RECORD, this.dependencies)
    }

    /** Calls `listener` after each stored update, for the lifetime of the car's stores. */
    subscribe(listener: (change: CarStateChange) => void): void {
        this.listeners.push(listener)
    }

    /** The one path for every sync, targeted refresh and live event. An update for another car is discarded. */
    applyUpdate(receivedUpdate: CarStateUpdate): void {
        if (receivedUpdate.vin !== this.dependencies.vin) {
            return
        }

        const previousState = this.state ?? undefined
        const { update, withheldReport } = filterUpdate(previousState, receivedUpdate, this.withheldReport)

        this.withheldReport = withheldReport

        if (update === null) {
            return
        }

        const state = mergeCarState(previousState, update)

        this.state = state

        if ("battery" in update.reportedAtByGroup) {
            this.hasReceivedBattery = true
            this.clockLag = trackClockLag(this.clockLag, state, this.dependencies.clockStore.getTime())
        }

        const completion = trackCompletion(this, previousState, correctBatteryTime(state, this.clockLag), update)

        this.isScheduleOverridden = trackScheduleOverride(this, state, completion.completeAt)
        Object.assign(this, completion)
        this.listeners.forEach((listener) => listener({ previousState, state, update }))
    }
}
