import { openCar, startConnectedApp } from "__tests__/support/connectedApp"
import { TEST_VINS } from "dev/testLogins"

const loadStations = async (environment = {}) => {
    const { car } = await openCar(TEST_VINS.charging, { app: await startConnectedApp({ environment }) })

    await car.stationStore.loadStations()

    return car.stationStore
}

test("the app and the server agree on the station nearest to the car", async () => {
    const { stations, list } = await loadStations()
    const [{ id, distanceM }] = list.stations

    expect(stations[0]).toMatchObject({ id, distanceM: expect.closeTo(distanceM, -1) })
})

test("a server without a station file says so", async () => {
    expect((await loadStations({ STATIONS_FILE: "" })).errorCode).toBe("stationsNotConfigured")
})

test("the server applies the app's filter", async () => {
    const stationStore = await loadStations()

    await stationStore.setFilter("ultraRapid")

    expect(Math.min(...stationStore.list.stations.map(({ maxPowerKw }) => maxPowerKw))).toBe(150)
})
