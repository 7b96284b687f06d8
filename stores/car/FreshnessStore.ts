import { compareStructural, computed, computedStruct, makeAutoObservable } from "mobx"
import { StateGroup } from "models/carState"
import { Motion } from "models/carStatus"
import { Activity, CarKnowledge, Freshness, getActivity, getFreshness, getOutdatedTime, isClimateRunning } from "models/freshness"
import { EpochMs } from "models/time"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"

const UNKNOWN_ACTIVITY: Activity = { motion: "parked", isCurrent: false, completeAt: null, scheduledStopAt: null }

interface FreshnessStoreDependencies {
    clockStore: ClockStore
    liveStreamStore: LiveStreamStore
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
}

/** What may be stated about a car now: the rules of `models/freshness.ts` as observable values. */
export class FreshnessStore {
    constructor(private readonly dependencies: FreshnessStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, {
            dependencies: false,
            activity: computedStruct,
            failedDisplayedGroups: computedStruct,
            getFreshness: false,
            getOutdatedTime: false
        })
    }

    get knowledge(): CarKnowledge | null {
        const { stateStore, syncStore } = this.dependencies
        const { correctedState, scheduledStopAt } = stateStore
        const completeAt = scheduledStopAt === null ? stateStore.completeAt : null

        return correctedState && { state: correctedState, completeAt, scheduledStopAt, failedGroups: syncStore.failedGroups }
    }

    get activity(): Activity {
        return this.knowledge ? getActivity(this.knowledge, this.dependencies.clockStore.now) : UNKNOWN_ACTIVITY
    }

    /** `parked` unless a charge or a drive is under way. */
    get currentMotion(): Motion {
        return this.activity.isCurrent ? this.activity.motion : "parked"
    }

    get isClimateRunning(): boolean {
        const { clockStore, stateStore } = this.dependencies

        return isClimateRunning(stateStore.state, clockStore.now)
    }

    get failedDisplayedGroups(): StateGroup[] {
        return this.dependencies.visibilityStore.displayedGroups.filter((group) => this.getFreshness(group).status === "failed")
    }

    /** Whether the stream delivers every group on screen, apart from those that no stream carries or that the car does not have. */
    get isLive(): boolean {
        const { liveStreamStore, visibilityStore } = this.dependencies
        const isRequired = (group: StateGroup): boolean =>
            visibilityStore.displayedGroups.includes(group) && this.getFreshness(group).status !== "neverReported"

        return liveStreamStore.isConnected && !liveStreamStore.interruptedGroups.some(isRequired)
    }

    /** Computed, so that a report of another group causes no render. */
    getFreshness(group: StateGroup): Freshness {
        const { clockStore, stateStore, syncStore } = this.dependencies

        return computed(() => getFreshness({ state: stateStore.correctedState, failedGroups: syncStore.failedGroups }, group, clockStore.now), {
            equals: compareStructural
        }).get()
    }

    getOutdatedTime(group: StateGroup): EpochMs | null {
        return computed(() => this.knowledge && getOutdatedTime(this.knowledge, group, this.dependencies.clockStore.now)).get()
    }
}
