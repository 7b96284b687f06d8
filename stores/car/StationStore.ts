import { computed, computedStruct, makeAutoObservable, observableRef } from "mobx"
import { calculateDistanceM, Position } from "models/position"
import { getStationRankKw, MeasuredStation, MIN_POWER_KW_BY_FILTER, StationFilter, StationList } from "models/station"
import { ApiErrorCode } from "services/api/ApiError"
import { CarStateStore } from "stores/car/CarStateStore"
import { StationQuery, StationQueryDependencies } from "stores/car/StationQuery"
import { SettingsStore } from "stores/SettingsStore"

/** 0.01° is at most 1.1 km. */
const AREA_CENTER_DECIMALS = 2
/** Just above the largest rounding error of an area's centre. */
const MIN_AREA_DISTANCE_M = 800

const roundDegrees = (degrees: number): number => Number(degrees.toFixed(AREA_CENTER_DECIMALS))

type QueriesByFilter = Record<StationFilter, StationQuery>

const createQueries = (dependencies: StationQueryDependencies): QueriesByFilter => ({
    all: new StationQuery("all", dependencies),
    rapid: new StationQuery("rapid", dependencies),
    ultraRapid: new StationQuery("ultraRapid", dependencies)
})

interface StationStoreDependencies extends StationQueryDependencies {
    settingsStore: SettingsStore
    stateStore: CarStateStore
}

/** The charging stations around a car, or in an area that the owner chose on the map. */
export class StationStore {
    private area: { center: Position; queries: QueriesByFilter } | null = null

    constructor(private readonly dependencies: StationStoreDependencies) {
        makeAutoObservable<this, "area" | "carQueries" | "dependencies">(this, {
            area: observableRef,
            carQueries: computed({ keepAlive: true }),
            dependencies: false,
            nearestRapidStation: computedStruct,
            stations: computedStruct
        })
    }

    get filter(): StationFilter {
        return this.dependencies.settingsStore.stationFilter
    }

    get hasArea(): boolean {
        return this.area !== null
    }

    get isLoading(): boolean {
        return this.query.isLoading
    }

    get errorCode(): ApiErrorCode | null {
        return this.query.errorCode ?? this.carQueries.rapid.errorCode
    }

    /** The response behind `stations`; `null` until there is one for the area or the car's position. */
    get list(): StationList | null {
        return this.query.getListNear(this.center)
    }

    /** Nearest to the car first. */
    get stations(): MeasuredStation[] {
        return this.measureStations(this.list, this.filter)
    }

    /** Has its own query, because the 50 nearest stations of a city may include no rapid one. */
    get nearestRapidStation(): MeasuredStation | null {
        return this.measureStations(this.carQueries.rapid.getListNear(this.dependencies.stateStore.position), "rapid")[0] ?? null
    }

    /** Created on first use, because a launch needs none. */
    private get carQueries(): QueriesByFilter {
        return createQueries(this.dependencies)
    }

    private get center(): Position | null {
        return this.area?.center ?? this.dependencies.stateStore.position
    }

    private get query(): StationQuery {
        return (this.area?.queries ?? this.carQueries)[this.filter]
    }

    /** Whether a search at `mapCenter` would differ from the current one. */
    isOtherArea(mapCenter: Position): boolean {
        return this.center !== null && calculateDistanceM(this.center, mapCenter) > MIN_AREA_DISTANCE_M
    }

    findStation(stationId: string | null): MeasuredStation | null {
        return [...this.stations, this.nearestRapidStation].find((station) => station?.id === stationId) ?? null
    }

    setFilter(filter: StationFilter): Promise<void> {
        this.dependencies.settingsStore.setStationFilter(filter)

        return this.loadStations()
    }

    /** Only the rounded `mapCenter` is kept and sent, because the map may be centred on the owner. */
    searchArea(mapCenter: Position): Promise<void> {
        this.area = { center: { lat: roundDegrees(mapCenter.lat), lon: roundDegrees(mapCenter.lon) }, queries: createQueries(this.dependencies) }

        return this.loadStations()
    }

    clearArea(): void {
        this.area = null
    }

    /** Also sends the area's centre, so only the owner's taps call it. */
    async loadStations(): Promise<void> {
        await Promise.all([this.loadStationsNearCar(), this.area?.queries[this.filter].load(this.area.center)])
    }

    async loadStationsNearCar(): Promise<void> {
        const { position } = this.dependencies.stateStore

        if (position !== null) {
            await Promise.all([this.carQueries[this.filter].load(position), this.carQueries.rapid.load(position)])
        }
    }

    private measureStations(list: StationList | null, filter: StationFilter): MeasuredStation[] {
        const { position, state } = this.dependencies.stateStore
        const rangeM = (state?.rangeKm ?? Infinity) * 1000

        if (position === null || list === null) {
            return []
        }

        // An older server ignores `minPowerKw`.
        const matches = list.stations.filter((station) => getStationRankKw(station) >= MIN_POWER_KW_BY_FILTER[filter])

        return matches
            .map((station) => {
                const distanceM = calculateDistanceM(position, station)

                return { ...station, distanceM, isBeyondRange: distanceM > rangeM }
            })
            .sort((first, second) => first.distanceM - second.distanceM)
    }
}
