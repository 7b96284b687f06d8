import { createUpdate } from "__tests__/support/carState"
import { advanceTime, setForeground, setOnline, START_TIME, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const startLive = async () => {
    const app = await startSignedIn()

    app.root.settingsStore.setLiveUpdates(true)
    await advanceTime()
    app.api.calls = []

    return app
}

const startOutage = (api) => {
    api.refuseCalls("openLiveStream", "noConnection")
    api.dropStreams()
}

test("live updates are off by default", async () => {
    expect((await startSignedIn()).api.streams.size).toBe(0)
})

test("an event changes the state without a request", async () => {
    const { api, car } = await startLive()

    api.reportReadings(CAR_A.vin, { batteryPct: 65 })

    expect(car.stateStore.state.batteryPct).toBe(65)
    expect(api.calls).toEqual([])
})

test("an event with another car's vin is discarded", async () => {
    const { api, account } = await startLive()

    api.streams.forEach(({ listener }) => listener.onState({ ...createUpdate({ batteryPct: 99 }), vin: CAR_B.vin }))

    expect(account.carListStore.cars.map(({ stateStore }) => stateStore.state)).toMatchObject([
        { vin: CAR_A.vin, batteryPct: 64 },
        { vin: CAR_B.vin, batteryPct: 37 }
    ])
})

test.each([
    ["the background", ({ phone }) => setForeground(phone, false)],
    ["network loss", ({ phone }) => setOnline(phone, false)],
    ["the setting", ({ root }) => root.settingsStore.setLiveUpdates(false)],
    ["sign-out", ({ root }) => root.authStore.signOut()]
])("%s closes the stream without a retry", async (_title, closeStream) => {
    const app = await startLive()

    await closeStream(app)
    await advanceTime(60_000)

    expect(app.car.liveStreamStore.status).toBe("disconnected")
    expect(app.api.streams.size).toBe(0)
    expect(app.api.getCalls("openLiveStream")).toEqual([])
})

test("a car switch moves the stream", async () => {
    const { api, account } = await startLive()

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect([...api.streams]).toMatchObject([{ vin: CAR_B.vin }])
})

test("a dropped stream is retried after 2, 4, 8 and 16 s", async () => {
    const { api } = await startLive()

    startOutage(api)
    await advanceTime(300_000)

    expect(api.getCalls("openLiveStream").map(({ time }) => (time - START_TIME) / 1000)).toEqual([2, 6, 14, 30])
})

test("the status is retrying until the last retry fails", async () => {
    const { api, car } = await startLive()

    startOutage(api)
    await advanceTime(29_999)
    expect(car.liveStreamStore.status).toBe("retrying")

    await advanceTime(1)
    expect(car.liveStreamStore.status).toBe("disconnected")
})

test("a successful retry resets the backoff", async () => {
    const { api, car } = await startLive()
    startOutage(api)
    await advanceTime(6000)
    api.acceptCalls("openLiveStream")
    await advanceTime(8000)

    api.dropStreams()
    await advanceTime(2000)

    expect(car.liveStreamStore.status).toBe("connected")
})

describe.each([3000, 30_000])("%d ms into an outage", (outageMs) => {
    test.each([
        ["a pull to refresh", ({ car }) => car.refreshStore.refreshNow()],
        ["a return to the foreground", ({ phone }) => setForeground(phone, false).then(() => setForeground(phone, true))],
        ["network recovery", ({ phone }) => setOnline(phone, false).then(() => setOnline(phone, true))]
    ])("%s opens one stream at once", async (_title, triggerRetry) => {
        const app = await startLive()
        startOutage(app.api)
        await advanceTime(outageMs)
        app.api.acceptCalls("openLiveStream")

        await triggerRetry(app)
        await advanceTime(60_000)

        expect(app.api.getCalls("openLiveStream").filter(({ isAccepted }) => isAccepted)).toMatchObject([{ time: START_TIME + outageMs }])
    })
})

test("an expired token causes one refresh, then a reconnect with the new token", async () => {
    const { api } = await startLive()

    api.expireAccessTokens()
    await advanceTime(2000)

    expect(api.calls).toMatchObject([{ method: "refreshTokens" }, { method: "openLiveStream", token: "access-2", isAccepted: true }])
})
