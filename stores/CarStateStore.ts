import { computedStruct, makeAutoObservable, observable, observableShallow, untracked } from "mobx"
import { CarState, carStateSchema, CarStateUpdate } from "models/carState"
import { getMotion, getOutdatedLockTime, getPosition, Motion } from "models/carStatus"
import { calculateCompleteAt } from "models/chargeTiming"
import { getCurrentGroups, mergeCarState } from "models/mergeCarState"
import { Position } from "models/position"
import { EpochMs } from "models/time"
import type { AccountStore } from "stores/AccountStore"
import { z } from "zod"

const stateCacheSchema = z.object({
    stateByVin: z.record(z.string(), carStateSchema),
    completeAtByVin: z.record(z.string(), z.number().nullable())
})

/** Each car's last known state. The getters read only the selected car's entry, so no other car's values can be visible. */
export class CarStateStore {
    stateByVin: Record<string, CarState> = {}
    completeAtByVin: Record<string, EpochMs | null> = {}

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { stateByVin: observableShallow, position: computedStruct })
    }

    /** The selected car, once it has a state. */
    private get displayedVin(): string | null {
        const { selectedVin } = this.account.carListStore

        return selectedVin !== null && selectedVin in this.stateByVin ? selectedVin : null
    }

    /**
     * A copy of the selected car's state that is observable field by field, which `applyUpdate` keeps current.
     * The stored states stay plain objects, because making each car's observable slows the launch and every save.
     */
    get state(): CarState | null {
        const { displayedVin } = this
        const storedState = displayedVin === null ? undefined : untracked(() => this.stateByVin[displayedVin])

        return storedState ? observable(storedState, {}, { deep: false }) : null
    }

    get completeAt(): EpochMs | null {
        return this.state && (this.completeAtByVin[this.state.vin] ?? null)
    }

    get motion(): Motion {
        return this.state ? getMotion(this.state) : "parked"
    }

    get position(): Position | null {
        return this.state && getPosition(this.state)
    }

    get outdatedLockTime(): EpochMs | null {
        return this.state && getOutdatedLockTime(this.state, this.account.root.deviceStore.now)
    }

    load(): Promise<void> {
        return this.account.persistence.cacheProperties(this, "cache/carStates", stateCacheSchema)
    }

    /** The one path for every sync, targeted refresh and live event. */
    applyUpdate(update: CarStateUpdate): void {
        const { alertStore, chargeHistoryStore, commandStore } = this.account
        const { vin } = update
        const storedState = this.stateByVin[vin]
        const currentGroups = getCurrentGroups(storedState, update)

        if (currentGroups.length === 0) {
            return
        }

        const state = mergeCarState(storedState, update)

        if (currentGroups.includes("battery")) {
            chargeHistoryStore.recordState(storedState, state)
        }

        alertStore.checkState(state, currentGroups)
        commandStore.getTracker(vin)?.handleUpdate(update)

        this.stateByVin[vin] = state
        this.completeAtByVin[vin] = calculateCompleteAt(this.completeAtByVin[vin] ?? null, state)

        // Assigning into the copy notifies only the observers of the fields that changed.
        if (this.state?.vin === vin) {
            Object.assign(this.state, state)
        }
    }
}
