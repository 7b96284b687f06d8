import { distance as calculateDistanceKm } from "geokdbush"
import { makeAutoObservable, observableRef } from "mobx"
import { Position } from "models/position"
import { ChargingStation, StationList } from "models/station"
import { EpochMs, MINUTE_MS } from "models/time"
import { ApiErrorCode, getErrorCode } from "services/api/ApiError"
import { ApiSession } from "services/api/ApiSession"
import { CarStateStore } from "stores/car/CarStateStore"
import { ClockStore } from "stores/ClockStore"

const CACHE_DURATION_MS = 15 * MINUTE_MS
/** A car that has moved further than this has other stations nearest to it. */
const CACHE_RADIUS_M = 2000

interface StationQuery {
    result: (StationList & { centre: Position; fetchedAt: EpochMs }) | null
    isLoading: boolean
    errorCode: ApiErrorCode | null
}

const calculateDistanceM = (from: Position, to: Position): number => calculateDistanceKm(from.lon, from.lat, to.lon, to.lat) * 1000

interface StationStoreDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    stateStore: CarStateStore
    vin: string
}

/** The charging stations around a car. */
export class StationStore {
    query: StationQuery = { result: null, isLoading: false, errorCode: null }
    private selectedStationId: string | null = null

    constructor(private readonly dependencies: StationStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, query: observableRef })
    }

    /** Nearest first, with distances from where the car is now. */
    get stations(): ChargingStation[] {
        const { position } = this.dependencies.stateStore

        if (position === null || this.query.result === null) {
            return []
        }

        return this.query.result.stations
            .map((station) => ({ ...station, distanceM: calculateDistanceM(position, station) }))
            .sort((first, second) => first.distanceM - second.distanceM)
    }

    get selectedStation(): ChargingStation | null {
        return this.stations.find(({ id }) => id === this.selectedStationId) ?? null
    }

    selectStation(stationId: string | null): void {
        this.selectedStationId = stationId
    }

    /** Fetches the stations around `carPosition`, unless the cached ones still apply. */
    async loadStations(carPosition: Position): Promise<void> {
        const { apiSession, clockStore, vin } = this.dependencies
        const { result, isLoading, errorCode } = this.query
        const isCached =
            result !== null &&
            clockStore.getTime() - result.fetchedAt < CACHE_DURATION_MS &&
            calculateDistanceM(result.centre, carPosition) < CACHE_RADIUS_M

        if (isLoading || isCached) {
            return
        }

        this.setQuery({ result, isLoading: true, errorCode })

        try {
            const stationList = await apiSession.call((api, accessToken) => api.getStations(accessToken, vin, carPosition))

            this.setQuery({ result: { ...stationList, centre: carPosition, fetchedAt: clockStore.getTime() }, isLoading: false, errorCode: null })
        } catch (error) {
            this.setQuery({ result, isLoading: false, errorCode: getErrorCode(error) })
        }
    }

    private setQuery(query: StationQuery): void {
        this.query = query
    }
}
