import { makeAutoObservable, observableRef } from "mobx"
import { calculateDistanceM, Position } from "models/position"
import { MIN_POWER_KW_BY_FILTER, StationFilter, StationList } from "models/station"
import { EpochMs, MINUTE_MS } from "models/time"
import { ApiErrorCode, getErrorCode } from "services/api/ApiError"
import { ApiSession } from "services/api/ApiSession"
import { ClockStore } from "stores/ClockStore"

const CACHE_DURATION_MS = 15 * MINUTE_MS
/** A search further than this from the previous one has other stations nearest to it. */
const CACHE_RADIUS_M = 2000
/** Larger than `CACHE_RADIUS_M`, so that a moving car keeps its pins during a reload. */
const DISPLAY_RADIUS_M = 5000

interface StationRequest extends Position {
    sentAt: EpochMs
}

export interface StationQueryDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    vin: string
}

/** The cached search for one filter, with its progress and failure. Only the latest request's outcome counts. */
export class StationQuery {
    isLoading = false
    errorCode: ApiErrorCode | null = null
    private latestRequest: StationRequest | null = null
    private response: { request: StationRequest; list: StationList } | null = null

    constructor(
        private readonly filter: StationFilter,
        private readonly dependencies: StationQueryDependencies
    ) {
        makeAutoObservable<this, "dependencies" | "latestRequest" | "response">(this, {
            dependencies: false,
            latestRequest: false,
            response: observableRef
        })
    }

    /** Returns `null` unless the last response was for the surroundings of `center`. */
    getListNear(center: Position | null): StationList | null {
        return center && this.response && calculateDistanceM(this.response.request, center) < DISPLAY_RADIUS_M ? this.response.list : null
    }

    async load(center: Position): Promise<void> {
        const { apiSession, clockStore, vin } = this.dependencies
        const search = { ...center, minPowerKw: MIN_POWER_KW_BY_FILTER[this.filter] }
        const request = { ...center, sentAt: clockStore.getTime() }

        if (this.isRepeatedRequest(request)) {
            return
        }

        this.latestRequest = request
        this.isLoading = true
        this.errorCode = null

        try {
            this.finishRequest(request, { list: await apiSession.call((api, accessToken) => api.getStations(accessToken, vin, search)) })
        } catch (error) {
            this.finishRequest(request, { errorCode: getErrorCode(error) })
        }
    }

    private isRepeatedRequest(request: StationRequest): boolean {
        const { latestRequest } = this

        return (
            latestRequest !== null &&
            this.errorCode === null &&
            request.sentAt - latestRequest.sentAt < CACHE_DURATION_MS &&
            calculateDistanceM(latestRequest, request) < CACHE_RADIUS_M
        )
    }

    private finishRequest(request: StationRequest, outcome: { list: StationList } | { errorCode: ApiErrorCode }): void {
        if (request !== this.latestRequest) {
            return
        }

        this.isLoading = false

        if ("list" in outcome) {
            this.response = { request, list: outcome.list }
        } else {
            this.errorCode = outcome.errorCode
        }
    }
}
