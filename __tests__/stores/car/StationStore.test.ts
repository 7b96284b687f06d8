import { advanceTime, restartSignedIn, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_B, STATION_LIST, UNDESCRIBED_STATION } from "dev/fakes/cannedData"
import { reaction } from "mobx"
import { MINUTE_MS } from "models/time"

const MAP_CENTER = { lat: 51.38214, lon: -2.35872 }

const loadStations = ({ car }) => car.stationStore.loadStationsNearCar()
const getUnfilteredSearches = ({ api }) =>
    api
        .getCalls("getStations")
        .map(({ search }) => search)
        .filter(({ minPowerKw }) => minPowerKw === 0)

const startWithStations = async () => {
    const app = await startSignedIn()

    await loadStations(app)

    return { ...app, stationStore: app.car.stationStore }
}

test.each([
    { minutes: 14, lat: 51.46, expectedCount: 1 },
    { minutes: 15, lat: 51.46, expectedCount: 2 },
    { minutes: 1, lat: 51.5, expectedCount: 2 }
])("a second load after $minutes minutes at latitude $lat makes $expectedCount requests in all", async ({ minutes, lat, expectedCount }) => {
    const app = await startWithStations()

    await advanceTime(minutes * MINUTE_MS)
    await syncReadings(app, { lat })
    await loadStations(app)

    expect(getUnfilteredSearches(app)).toHaveLength(expectedCount)
})

test("an update that changes no station does not notify the map", async () => {
    const app = await startWithStations()
    const handleChange = jest.fn()
    reaction(() => [app.stationStore.stations, app.stationStore.nearestRapidStation], handleChange, { signal: app.root.signal })

    await syncReadings(app, { locked: false })

    expect(handleChange).not.toHaveBeenCalled()
})

test("cached stations are measured and sorted from the car's current position", async () => {
    const app = await startWithStations()

    await syncReadings(app, { lat: 51.4437 })

    expect(app.stationStore.stations).toMatchObject([
        { id: "node/2", distanceM: 0 },
        { id: "node/1", distanceM: expect.closeTo(1500, -1) }
    ])
})

test("a car at latitude 0 and longitude 0 has no position and no stations", async () => {
    const app = await startWithStations()

    await syncReadings(app, { lat: 0, lon: 0 })

    expect(app.car.stateStore.position).toBeNull()
    expect(app.stationStore.stations).toEqual([])
})

test("a car switch shows none of the previous car's stations", async () => {
    const { account, stationStore } = await startWithStations()
    expect(stationStore.findStation("node/1").name).toBe("Harbour Car Park")

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect(account.carListStore.selectedCar.stationStore.stations).toEqual([])
    expect(account.carListStore.selectedCar.stationStore.findStation("node/1")).toBeNull()
})

test("a failed load keeps the earlier stations and gives the reason", async () => {
    const app = await startWithStations()
    app.api.refuseCalls("getStations", "stationsNotConfigured")

    await advanceTime(15 * MINUTE_MS)
    await loadStations(app)

    expect(app.stationStore.stations).toHaveLength(2)
    expect(app.stationStore.errorCode).toBe("stationsNotConfigured")
})

test("a failed load after a 150 km drive lists none of the earlier stations", async () => {
    const app = await startWithStations()
    app.api.refuseCalls("getStations", "timeout")

    await syncReadings(app, { lat: 52.8 })
    await loadStations(app)

    expect(app.stationStore.stations).toEqual([])
    expect(app.stationStore.nearestRapidStation).toBeNull()
    expect(app.stationStore.errorCode).toBe("timeout")
})

test("the nearest rapid station is found behind 50 slow ones", async () => {
    const app = await startSignedIn()
    const slowStations = Array.from({ length: 50 }, (_, index) => ({ ...UNDESCRIBED_STATION, id: `slow/${index}` }))
    app.api.stationList = { ...STATION_LIST, stations: [...slowStations, ...STATION_LIST.stations] }

    await loadStations(app)

    expect(app.car.stationStore.nearestRapidStation.name).toBe("Harbour Car Park")
})

test("the filter applies although an older server ignores it", async () => {
    const { api, car } = await startSignedIn()
    jest.spyOn(api, "getStations").mockResolvedValue(STATION_LIST)

    await car.stationStore.setFilter("rapid")

    expect(car.stationStore.stations).toMatchObject([{ name: "Harbour Car Park" }])
})

test("the filter is remembered after a restart", async () => {
    const app = await startWithStations()
    await app.stationStore.setFilter("ultraRapid")
    await advanceTime()

    const { car } = await restartSignedIn(app.phone)

    expect(car.stationStore.filter).toBe("ultraRapid")
})

test.each([
    { rangeKm: 1, expectedIds: ["node/2"] },
    { rangeKm: 2, expectedIds: [] },
    { rangeKm: null, expectedIds: [] }
])("a range of $rangeKm km marks $expectedIds as beyond it", async ({ rangeKm, expectedIds }) => {
    const app = await startWithStations()

    await syncReadings(app, { rangeKm })

    expect(app.stationStore.stations.filter(({ isBeyondRange }) => isBeyondRange).map(({ id }) => id)).toEqual(expectedIds)
})

describe("an area search", () => {
    test("sends the centre rounded to two decimals", async () => {
        const app = await startWithStations()

        await app.stationStore.searchArea(MAP_CENTER)

        expect(getUnfilteredSearches(app).at(-1)).toEqual({ lat: 51.38, lon: -2.36, minPowerKw: 0 })
    })

    test("measures distances from the car", async () => {
        const app = await startWithStations()
        app.api.stationList = { ...STATION_LIST, stations: [{ ...UNDESCRIBED_STATION, ...MAP_CENTER, distanceM: 0 }] }

        await app.stationStore.searchArea(MAP_CENTER)

        expect(app.stationStore.stations[0].distanceM).toBeCloseTo(17_800, -2)
    })

    test("is not sent again by an automatic reload", async () => {
        const app = await startWithStations()
        await app.stationStore.searchArea(MAP_CENTER)

        await advanceTime(15 * MINUTE_MS)
        await loadStations(app)

        expect(getUnfilteredSearches(app).filter(({ lat }) => lat === 51.38)).toHaveLength(1)
    })

    test("that fails lists none of the car's stations", async () => {
        const app = await startWithStations()
        app.api.refuseCalls("getStations", "timeout")

        await app.stationStore.searchArea(MAP_CENTER)

        expect(app.stationStore.stations).toEqual([])
    })
})
