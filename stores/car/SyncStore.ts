import { computedStruct, makeAutoObservable, observableRef, observableStruct } from "mobx"
import { CarStateUpdate, isFullSync, isOnRequestGroup, StateGroup, stateGroupSchema } from "models/carState"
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

const timeByGroupSchema = z.partialRecord(stateGroupSchema, z.number()).default({})

const SYNC_RECORD = defineRecord({
    key: "cache/sync",
    kind: "cache",
    schema: z.object({ readAtByGroup: timeByGroupSchema, failedAtByGroup: timeByGroupSchema, mayHaveMoved: z.boolean().default(false) }).prefault({})
})

interface StateRequest {
    groups: StateGroup[]
    startedAt: EpochMs
}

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
    /** When the latest successful read of each group started. */
    readAtByGroup = SYNC_RECORD.defaults.readAtByGroup
    /** When the latest read started, for the groups that it failed to deliver. */
    failedAtByGroup = SYNC_RECORD.defaults.failedAtByGroup
    mayHaveMoved = SYNC_RECORD.defaults.mayHaveMoved
    /** The number of requests that have failed in whole or in part since no group was failed. While it is 0, `failedGroups` may be hours old. */
    incompleteCount = 0
    failure: (RefreshFailure & { errorCode: ApiErrorCode }) | null = null
    /** Oldest first. A request leaves the list when it or a later one ends. */
    private pendingRequests: StateRequest[] = []

    constructor(private readonly dependencies: SyncStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "pendingRequests">(this, {
            dependencies: false,
            readAtByGroup: observableStruct,
            failedAtByGroup: observableStruct,
            failedGroups: computedStruct,
            failure: observableRef,
            pendingRequests: observableRef
        })
    }

    get failedGroups(): StateGroup[] {
        return stateGroupSchema.options.filter((group) => group in this.failedAtByGroup)
    }

    get isReading(): boolean {
        return this.pendingRequests.length > 0
    }

    get isSyncing(): boolean {
        return this.pendingRequests.some(({ groups }) => isFullSync(groups))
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

        this.pendingRequests = [...this.pendingRequests, request]
        await this.fetchState(request).then(
            (update) => this.handleResponse(request, update),
            (error) => this.handleFailure(request, getErrorCode(error))
        )
    }

    clearFailure(): void {
        this.failure = null
        this.incompleteCount = 0
    }

    private async fetchState(request: StateRequest): Promise<CarStateUpdate> {
        const { apiSession, vin } = this.dependencies
        const groups = isFullSync(request.groups) && !request.groups.some(isOnRequestGroup) ? undefined : request.groups
        const update = await apiSession.call((api, accessToken) => api.getCarState(accessToken, vin, groups))

        if (update.vin !== vin) {
            throw new ApiError("invalidResponse")
        }

        return update
    }

    private handleResponse(request: StateRequest, update: CarStateUpdate): void {
        request.groups.forEach((group) => (update.failedGroups?.includes(group) ? this.markFailed(group, request) : this.markRead(group, request)))
        this.dependencies.stateStore.applyUpdate(update)

        if (MOVEMENT_GROUPS.every((group) => update.reportedAtByGroup[group] !== undefined)) {
            this.mayHaveMoved = false
        }

        this.finishRequest(request, null)
    }

    private handleFailure(request: StateRequest, errorCode: ApiErrorCode): void {
        request.groups.forEach((group) => this.markFailed(group, request))
        this.finishRequest(request, {
            errorCode,
            failureCount: (this.failure?.failureCount ?? 0) + 1,
            failedAt: this.dependencies.clockStore.getTime()
        })
    }

    private markRead(group: StateGroup, { startedAt }: StateRequest): void {
        this.readAtByGroup = { ...this.readAtByGroup, [group]: startedAt }
        this.clearFailedGroup(group)
    }

    private markFailed(group: StateGroup, request: StateRequest): void {
        const isReadSince = !this.pendingRequests.includes(request) && (this.readAtByGroup[group] ?? 0) >= request.startedAt

        if (!isReadSince) {
            this.failedAtByGroup = { ...this.failedAtByGroup, [group]: request.startedAt }
        }
    }

    private clearFailedGroup(group: StateGroup): void {
        this.failedAtByGroup = Object.fromEntries(Object.entries(this.failedAtByGroup).filter(([failedGroup]) => failedGroup !== group))
    }

    /** A request that ends after a later one says nothing about the connection, so it leaves `failure` as it is. */
    private finishRequest(request: StateRequest, failure: SyncStore["failure"]): void {
        const requestIndex = this.pendingRequests.indexOf(request)

        if (requestIndex !== -1) {
            this.pendingRequests = this.pendingRequests.slice(requestIndex + 1)
            this.failure = failure
        }

        if (this.failedGroups.length === 0) {
            this.incompleteCount = 0
        } else if (request.groups.some((group) => this.failedGroups.includes(group))) {
            this.incompleteCount += 1
        }
    }

    private handleStateChange({ previousState, state, update }: CarStateChange): void {
        this.mayHaveMoved ||= previousState !== undefined && hasActivity(previousState, state)

        // A live event proves that the connection works again, and brings its own groups up to date.
        if (update.source === "live") {
            this.failure = null
            this.failedGroups.filter((group) => group in update.reportedAtByGroup).forEach((group) => this.clearFailedGroup(group))
        }
    }
}
