import { UNDESCRIBED_STATION } from "dev/fakes/cannedData"
import { stationListSchema } from "models/station"
import { StationIndex } from "server/stations/StationIndex"

const ORIGIN = { lat: 51, lon: -2 }
const KM_PER_DEGREE = 111.195

const createSite = (id, position) => ({ ...UNDESCRIBED_STATION, id, ...position })
const createSiteAtDistance = (distanceKm) => createSite(`${distanceKm} km`, { ...ORIGIN, lat: ORIGIN.lat + distanceKm / KM_PER_DEGREE })
const findIds = (sites, position = ORIGIN, minPowerKw = 0) =>
    new StationIndex(sites).findNearestStations(position, minPowerKw).stations.map(({ id }) => id)

test("lists stations nearest first", () => {
    expect(findIds([3, 1, 2].map(createSiteAtDistance))).toEqual(["1 km", "2 km", "3 km"])
})

test("gives the distance in whole metres", () => {
    const { stations } = new StationIndex([createSiteAtDistance(0.4503)]).findNearestStations(ORIGIN)

    expect(stations[0].distanceM).toBe(450)
})

test("leaves out stations beyond 50 km", () => {
    expect(findIds([49.9, 50.1].map(createSiteAtDistance))).toEqual(["49.9 km"])
})

test("returns only the nearest 50 stations", () => {
    const sites = Array.from({ length: 200 }, (_, index) => createSiteAtDistance(index / 10))

    expect(findIds(sites.toReversed())).toEqual(sites.slice(0, 50).map(({ id }) => id))
})

test("finds a station across the antimeridian", () => {
    expect(findIds([createSite("east", { lat: -16.8, lon: -179.99 })], { lat: -16.8, lon: 179.99 })).toEqual(["east"])
})

test("credits OpenStreetMap, also when no station is in range", () => {
    const stationList = new StationIndex([createSiteAtDistance(100)]).findNearestStations(ORIGIN)

    expect(stationList).toEqual({ stations: [], attribution: "© OpenStreetMap contributors" })
})

test("returns a list that satisfies the app's schema", () => {
    const stationList = new StationIndex([createSiteAtDistance(0)]).findNearestStations(ORIGIN)

    expect(stationListSchema.parse(stationList)).toEqual(stationList)
})

test.each([1, 50, 150, 151, 188, 198, 200, 201])("applies minPowerKw=%i before taking the nearest 50", (minPowerKw) => {
    const sites = Array.from({ length: 200 }, (_, index) => ({ ...createSiteAtDistance(index / 10), maxPowerKw: index + 1 }))
    const expectedSites = sites.filter(({ maxPowerKw }) => maxPowerKw >= minPowerKw).slice(0, 50)

    expect(findIds(sites, ORIGIN, minPowerKw)).toEqual(expectedSites.map(({ id }) => id))
})

test.each([
    { type: "ccs2", maxPowerKw: null, minPowerKw: 50, expectedCount: 1 },
    { type: "ccs2", maxPowerKw: null, minPowerKw: 150, expectedCount: 0 },
    { type: "ccs2", maxPowerKw: 30, minPowerKw: 50, expectedCount: 0 },
    { type: "type2", maxPowerKw: null, minPowerKw: 50, expectedCount: 0 }
])("minPowerKw=$minPowerKw finds $expectedCount $type site of $maxPowerKw kW", ({ type, maxPowerKw, minPowerKw, expectedCount }) => {
    const site = { ...createSiteAtDistance(1), maxPowerKw, connectors: [{ type, count: 1, maxPowerKw }] }

    expect(findIds([site], ORIGIN, minPowerKw)).toHaveLength(expectedCount)
})
