import { compareStructural, reaction } from "mobx"
import { getSupportedGroups } from "models/capabilities"
import { STATE_GROUPS, StateGroup } from "models/carState"
import { isPluggedIn } from "models/carStatus"
import { planRefresh, RefreshPlan, RefreshSituation } from "models/refreshPlan"
import { Services } from "services/Services"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { PresenceStore } from "stores/car/PresenceStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"

interface RefreshStoreDependencies extends Pick<Services, "network"> {
    clockStore: ClockStore
    liveStreamStore: LiveStreamStore
    presenceStore: PresenceStore
    profileStore: CarProfileStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
    isSelected(): boolean
}

/** Keeps a car current by making the reads that `planRefresh` decides. */
export class RefreshStore {
    private timer: ReturnType<typeof setTimeout> | undefined = undefined

    constructor(private readonly dependencies: RefreshStoreDependencies) {}

    private get canPoll(): boolean {
        return this.dependencies.visibilityStore.isVisibleAndOnline && !this.dependencies.profileStore.hidden
    }

    start(): void {
        const { isSelected, signal, syncStore } = this.dependencies

        reaction(
            () => ({ canPoll: this.canPoll, isSelected: isSelected() }),
            (current, previous) => current.canPoll && (current.isSelected || !previous?.canPoll) && this.refreshOnOpen(),
            { equals: compareStructural, fireImmediately: true, signal }
        )

        reaction(
            () => (this.canPoll && !syncStore.isReading ? this.createPlan("visible") : null),
            (plan) => this.schedulePoll(plan),
            { fireImmediately: true, signal }
        )
        signal.addEventListener("abort", () => this.schedulePoll(null))
    }

    /** Pull to refresh, and Retry. */
    refreshNow(): Promise<void> {
        const { liveStreamStore, network, syncStore } = this.dependencies

        network.refresh()
        liveStreamStore.reconnect()

        return syncStore.readGroups(this.getPlannedGroups("manual"))
    }

    async refreshInBackground(): Promise<void> {
        const firstGroups = this.getPlannedGroups("background")

        await this.dependencies.syncStore.readGroups(firstGroups)

        // The first read can show a change that makes further groups due.
        const furtherGroups = this.getPlannedGroups("background").filter((group) => !firstGroups.includes(group))

        if (furtherGroups.length > 0) {
            await this.dependencies.syncStore.readGroups(furtherGroups)
        }
    }

    private refreshOnOpen(): void {
        this.dependencies.syncStore.clearFailure()
        this.dependencies.syncStore.readGroups(this.getPlannedGroups("open"))
    }

    private schedulePoll(plan: RefreshPlan | null): void {
        const { clockStore, syncStore } = this.dependencies

        clearTimeout(this.timer)

        if (plan) {
            this.timer = setTimeout(() => syncStore.readGroups(plan.groups), Math.max(0, plan.refreshAt - clockStore.getTime()))
        }
    }

    private getPlannedGroups(trigger: RefreshSituation["trigger"]): StateGroup[] {
        return this.createPlan(trigger)?.groups ?? []
    }

    private createPlan(trigger: RefreshSituation["trigger"]): RefreshPlan | null {
        const { clockStore, isSelected, liveStreamStore, presenceStore, profileStore, stateStore, syncStore, visibilityStore } = this.dependencies

        return planRefresh({
            trigger,
            now: clockStore.getTime(),
            isSelected: isSelected(),
            isPluggedIn: stateStore.state !== null && isPluggedIn(stateStore.state),
            mayHaveMoved: syncStore.mayHaveMoved || presenceStore.needsPosition,
            // The maker's cloud may answer for the settings of a car on order, which must keep its empty state.
            supportedGroups: stateStore.state ? getSupportedGroups(profileStore.profile.capabilities) : STATE_GROUPS,
            displayedGroups: visibilityStore.displayedGroups,
            streamingGroups: liveStreamStore.streamingGroups,
            readAtByGroup: { ...syncStore.readAtByGroup, ...syncStore.failedAtByGroup },
            failedGroups: syncStore.failedGroups,
            incompleteCount: syncStore.incompleteCount,
            failure: syncStore.failure
        })
    }
}
