import { openCar, startConnectedApp, waitUntil } from "__tests__/support/connectedApp"
import { TEST_VINS } from "dev/testLogins"
import { getClimateEndTime } from "models/freshness"

const reportLevel = async ({ control, vin, state }, batteryPct) => {
    control.updateCar(vin, { batteryPct })
    await waitUntil(() => state.batteryPct === batteryPct)
}

test("an event of each group reaches the store without a sync", async () => {
    const { control, phone, vin, state } = await openCar(TEST_VINS.parked, { isLive: true })
    const getCarState = jest.spyOn(phone.api, "getCarState")
    const changes = { batteryPct: 40, targetPct: 70, locked: true, cabinTempC: 15, isServiceDue: true, odometerKm: 32200, lat: 51.5, isDriving: true }

    control.updateCar(vin, changes)
    await waitUntil(() => Object.entries(changes).every(([field, value]) => state[field] === value))

    expect(getCarState).not.toHaveBeenCalled()
})

test("a partial climate message does not extend the run", async () => {
    const { control, vin, state } = await openCar(TEST_VINS.parked, { isLive: true })

    control.updateCar(vin, { climateOn: true, climateMinutesLeft: 30 })
    await waitUntil(() => state.climateOn)
    const endTime = getClimateEndTime(state)

    control.updateCar(vin, { climateOn: null, climateMinutesLeft: null, cabinTempC: 15 })
    await waitUntil(() => state.cabinTempC === 15)

    expect(getClimateEndTime(state)).toBeCloseTo(endTime, 0)
})

test("an expired token causes one refresh, and the stream resumes", async () => {
    const app = await openCar(TEST_VINS.parked, { isLive: true })
    await reportLevel(app, 40)

    app.control.expireTokens("access")
    app.control.dropStreams()
    await waitUntil(() => app.car.liveStreamStore.status === "retrying")
    await reportLevel(app, 39)

    expect(app.control.countCalls("refresh")).toBe(1)
})

test("the app learns which groups have stopped streaming", async () => {
    const app = await startConnectedApp({ timings: { resubscribeDelayMs: 10 } })
    const { control, car } = await openCar(TEST_VINS.parked, { isLive: true, app })

    control.addFault({ targets: ["battery", "exterior"], response: "ignore" })
    control.dropStreams()
    await waitUntil(() => car.liveStreamStore.interruptedGroups.join() === "battery,exterior")

    expect(car.liveStreamStore.isConnected).toBe(true)
})

test("the stream resumes after a server restart, with the same session", async () => {
    const app = await openCar(TEST_VINS.parked, { isLive: true })

    await app.backend.restartServer()
    await reportLevel(app, 39)

    expect(app.root.authStore.accountStore).toBe(app.account)
    expect(app.control.countCalls("refresh")).toBe(0)
})
