import { distance as calculateDistanceKm } from "geokdbush"
import { makeAutoObservable, observableShallow } from "mobx"
import { Position } from "models/position"
import { ChargingStation, StationList } from "models/station"
import { EpochMs, MINUTE_MS } from "models/time"
import { ApiErrorCode, getErrorCode } from "services/api/ApiError"
import type { AccountStore } from "stores/AccountStore"

const CACHE_DURATION_MS = 15 * MINUTE_MS
/** A car that has moved further than this has other stations nearest to it. */
const CACHE_RADIUS_M = 2000

interface StationQuery {
    result: (StationList & { centre: Position; fetchedAt: EpochMs }) | null
    isLoading: boolean
    errorCode: ApiErrorCode | null
}

const EMPTY_QUERY: StationQuery = { result: null, isLoading: false, errorCode: null }

const calculateDistanceM = (from: Position, to: Position): number => calculateDistanceKm(from.lon, from.lat, to.lon, to.lat) * 1000

/** The charging stations around the selected car. */
export class StationStore {
    queryByVin: Record<string, StationQuery> = {}
    private selectedStationIdByVin: Record<string, string | null> = {}

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { queryByVin: observableShallow })
    }

    get query(): StationQuery {
        const { selectedVin } = this.account.carListStore

        return selectedVin === null ? EMPTY_QUERY : (this.queryByVin[selectedVin] ?? EMPTY_QUERY)
    }

    /** Nearest first, with distances from where the car is now. */
    get stations(): ChargingStation[] {
        const { position } = this.account.carStateStore

        if (position === null || this.query.result === null) {
            return []
        }

        return this.query.result.stations
            .map((station) => ({ ...station, distanceM: calculateDistanceM(position, station) }))
            .sort((first, second) => first.distanceM - second.distanceM)
    }

    get selectedStation(): ChargingStation | null {
        const { selectedVin } = this.account.carListStore

        return this.stations.find(({ id }) => selectedVin !== null && id === this.selectedStationIdByVin[selectedVin]) ?? null
    }

    selectStation(vin: string, stationId: string | null): void {
        this.selectedStationIdByVin[vin] = stationId
    }

    /** Fetches the stations around `carPosition`, unless the cached ones still apply. */
    async loadStations(vin: string, carPosition: Position): Promise<void> {
        const { result, isLoading, errorCode } = this.queryByVin[vin] ?? EMPTY_QUERY
        const isCached =
            result !== null && Date.now() - result.fetchedAt < CACHE_DURATION_MS && calculateDistanceM(result.centre, carPosition) < CACHE_RADIUS_M

        if (isLoading || isCached) {
            return
        }

        this.setQuery(vin, { result, isLoading: true, errorCode })

        try {
            const stationList = await this.account.apiSession.call((api, accessToken) => api.getStations(accessToken, vin, carPosition))

            this.setQuery(vin, { result: { ...stationList, centre: carPosition, fetchedAt: Date.now() }, isLoading: false, errorCode: null })
        } catch (error) {
            this.setQuery(vin, { result, isLoading: false, errorCode: getErrorCode(error) })
        }
    }

    private setQuery(vin: string, query: StationQuery): void {
        this.queryByVin[vin] = query
    }
}
