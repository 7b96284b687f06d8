import { makeAutoObservable, observableRef, observableShallow } from "mobx"
import { CarStateUpdate, STATE_GROUPS, StateGroup, stateGroupSchema } from "models/carState"
import { hasActivity, MOVEMENT_GROUPS, RefreshFailure } from "models/refreshPlan"
import { EpochMs } from "models/time"
import { ApiError, ApiErrorCode, getErrorCode } from "services/api/ApiError"
import { ApiSession } from "services/api/ApiSession"
import { defineRecord } from "services/storage/StoredRecord"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const SYNC_RECORD = defineRecord({
    key: "cache/sync",
    kind: "cache",
    schema: z
        .object({ readAtByGroup: z.partialRecord(stateGroupSchema, z.number()).default({}), mayHaveMoved: z.boolean().default(false) })
        .prefault({})
})

interface StateRequest {
    groups: StateGroup[]
    startedAt: EpochMs
}

const isFullSync = ({ groups }: StateRequest): boolean => groups.length === STATE_GROUPS.length

interface SyncStoreDependencies extends PersistenceDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    deviceStore: DeviceStore
    stateStore: CarStateStore
    vin: string
    visibilityStore: VisibilityStore
}

/** Requests a car's state, and records when each group was read and why a request failed. `RefreshStore` decides when. */
export class SyncStore {
    readAtByGroup = SYNC_RECORD.defaults.readAtByGroup
    mayHaveMoved = SYNC_RECORD.defaults.mayHaveMoved
    failedGroups: StateGroup[] = []
    failure: (RefreshFailure & { errorCode: ApiErrorCode }) | null = null
    /** Oldest first. A request leaves the list when it or a later one ends. */
    private pendingRequests: StateRequest[] = []

    constructor(private readonly dependencies: SyncStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "pendingRequests">(this, {
            dependencies: false,
            failedGroups: observableRef,
            failure: observableRef,
            pendingRequests: observableShallow
        })
    }

    get isReading(): boolean {
        return this.pendingRequests.length > 0
    }

    get isSyncing(): boolean {
        return this.pendingRequests.some(isFullSync)
    }

    /** Why the displayed state may be out of date. In the background a failure may be hours old, so it does not count. */
    get errorCode(): ApiErrorCode | null {
        if (!this.dependencies.deviceStore.isOnline) {
            return "noConnection"
        }

        return this.dependencies.visibilityStore.isVisible && this.failure ? this.failure.errorCode : null
    }

    get isOffline(): boolean {
        return this.errorCode === "noConnection"
    }

    load(): Promise<void> {
        return persistStore(this, SYNC_RECORD, this.dependencies)
    }

    start(): void {
        this.dependencies.stateStore.subscribe((change) => this.handleStateChange(change))
    }

    /** Never rejects: a failure leaves the stored state as it is and sets `failure`. */
    async readGroups(groups: StateGroup[]): Promise<void> {
        const request = { groups, startedAt: this.dependencies.clockStore.getTime() }

        this.pendingRequests.push(request)
        await this.fetchState(request).then(
            (update) => this.handleResponse(request, update),
            (error) => this.handleFailure(request, getErrorCode(error))
        )
    }

    clearFailure(): void {
        this.failure = null
        this.failedGroups = []
    }

    private async fetchState(request: StateRequest): Promise<CarStateUpdate> {
        const { apiSession, vin } = this.dependencies
        const update = await apiSession.call((api, accessToken) =>
            api.getCarState(accessToken, vin, isFullSync(request) ? undefined : request.groups)
        )

        if (update.vin !== vin) {
            throw new ApiError("invalidResponse")
        }

        return update
    }

    private handleResponse(request: StateRequest, update: CarStateUpdate): void {
        this.dependencies.stateStore.applyUpdate(update)
        request.groups.forEach((group) => (this.readAtByGroup[group] = request.startedAt))
        this.failedGroups = this.failedGroups.filter((group) => !request.groups.includes(group))

        if (MOVEMENT_GROUPS.every((group) => update.reportedAtByGroup[group] !== undefined)) {
            this.mayHaveMoved = false
        }

        this.finishRequest(request, null)
    }

    private handleFailure(request: StateRequest, errorCode: ApiErrorCode): void {
        this.failedGroups = [...new Set([...this.failedGroups, ...request.groups])]
        this.finishRequest(request, {
            errorCode,
            failureCount: (this.failure?.failureCount ?? 0) + 1,
            failedAt: this.dependencies.clockStore.getTime()
        })
    }

    /** A request that ends after a later one says nothing about the connection, so it leaves `failure` as it is. */
    private finishRequest(request: StateRequest, failure: SyncStore["failure"]): void {
        const requestIndex = this.pendingRequests.indexOf(request)

        if (requestIndex !== -1) {
            this.pendingRequests = this.pendingRequests.slice(requestIndex + 1)
            this.failure = failure
        }
    }

    private handleStateChange({ previousState, state, update }: CarStateChange): void {
        this.mayHaveMoved ||= previousState !== undefined && hasActivity(previousState, state)

        // A live event proves that the connection works again.
        if (update.source === "live") {
            this.clearFailure()
        }
    }
}
