import { advanceTime, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_B } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const loadStations = ({ car }) => car.stationStore.loadStations(car.stateStore.position)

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

    expect(app.api.getCalls("getStations")).toHaveLength(expectedCount)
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
    stationStore.selectStation("node/1")
    expect(stationStore.selectedStation.name).toBe("Harbour Car Park")

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect(account.carListStore.selectedCar.stationStore.stations).toEqual([])
    expect(account.carListStore.selectedCar.stationStore.selectedStation).toBeNull()
})

test("a failed load keeps the earlier stations and gives the reason", async () => {
    const app = await startWithStations()
    app.api.refuseCalls("getStations", "stationsNotConfigured")

    await advanceTime(15 * MINUTE_MS)
    await loadStations(app)

    expect(app.stationStore.stations).toHaveLength(2)
    expect(app.stationStore.query.errorCode).toBe("stationsNotConfigured")
})
