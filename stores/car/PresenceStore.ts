import { makeAutoObservable, observableStruct } from "mobx"
import { getPositionStatus, positionEvidenceSchema, PositionStatus, trackPositionEvidence } from "models/positionEvidence"
import { MOVEMENT_GROUPS } from "models/refreshPlan"
import { SavedLocation } from "models/savedLocation"
import { defineRecord } from "services/storage/StoredRecord"
import { SavedLocationStore } from "stores/account/SavedLocationStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { SyncStore } from "stores/car/SyncStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const PRESENCE_RECORD = defineRecord({
    key: "cache/presence",
    kind: "cache",
    schema: z.object({ evidence: positionEvidenceSchema.prefault({}) }).prefault({})
})

interface PresenceStoreDependencies extends PersistenceDependencies {
    liveStreamStore: LiveStreamStore
    savedLocationStore: SavedLocationStore
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
}

/** Which saved location a car is at. */
export class PresenceStore {
    evidence = PRESENCE_RECORD.defaults.evidence

    constructor(private readonly dependencies: PresenceStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, evidence: observableStruct })
    }

    get positionStatus(): PositionStatus {
        const { state } = this.dependencies.stateStore

        return state ? getPositionStatus(this.evidence, state) : "unconfirmed"
    }

    /** Where the car is parked now. `null` whenever it may have left. */
    get currentLocation(): SavedLocation | null {
        return this.positionStatus === "confirmed" ? this.lastLocation : null
    }

    /** Where the car was last seen, unless it is known to have left. */
    get lastLocation(): SavedLocation | null {
        const { savedLocationStore, stateStore } = this.dependencies

        return this.positionStatus === "outdated" ? null : savedLocationStore.findLocationAt(stateStore.position)
    }

    get isReminderSilent(): boolean {
        return this.currentLocation?.isReminderSilent === true
    }

    /** Whether a read of the position could change `currentLocation`. */
    get needsPosition(): boolean {
        return this.positionStatus !== "confirmed" && this.dependencies.savedLocationStore.locations.length > 0
    }

    load(): Promise<void> {
        return persistStore(this, PRESENCE_RECORD, this.dependencies)
    }

    start(): void {
        this.dependencies.stateStore.subscribe((change) => this.handleStateChange(change))
    }

    /** Never rejects. A read that has failed is left to `RefreshStore`, because a second timeout could outlast a background task. */
    async confirmPosition(): Promise<void> {
        const { syncStore } = this.dependencies

        if (this.needsPosition && !syncStore.failedGroups.includes("location")) {
            await syncStore.readGroups(MOVEMENT_GROUPS)
        }
    }

    private handleStateChange({ previousState, state, update }: CarStateChange): void {
        const { liveStreamStore, visibilityStore } = this.dependencies
        const includesPosition = "location" in update.reportedAtByGroup || liveStreamStore.streamingGroups.includes("location")
        const wasRead = this.evidence.isRead

        this.evidence = trackPositionEvidence(this.evidence, previousState ?? state, state, includesPosition)

        // The owner may close the app before the next poll.
        if (wasRead && !this.evidence.isRead && visibilityStore.isVisibleAndOnline) {
            this.confirmPosition()
        }
    }
}
