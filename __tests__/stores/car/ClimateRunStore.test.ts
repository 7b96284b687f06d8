import { advanceTime, setForeground, setOnline, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"
import { SEND_DELAY_MS } from "stores/car/ClimateRunStore"

const OUTCOME_DELAY_MS = 10_000

const startWithRun = async () => {
    const app = await startSignedIn()
    await syncReadings(app, { climateOn: true, climateMode: "heating", climateMinutesLeft: 5, requestedTempC: 21, rearLeftSeatLevel: 1 })

    return { ...app, climateStore: app.car.climateStore, climateRunStore: app.car.climateRunStore }
}

const getSentParams = (api) => api.getCalls("sendCommand").map(({ request }) => request.params)

test("quick edits go out together, 2 s after the last one", async () => {
    const { api, climateStore } = await startWithRun()

    climateStore.setSeatLevel("frontRight", 3)
    await advanceTime(1500)
    climateStore.setSeatLevel("frontLeft", 2)
    climateStore.setTemperature("heat", 22)
    await advanceTime(1999)
    expect(getSentParams(api)).toEqual([])

    await advanceTime(1)
    expect(getSentParams(api)).toMatchObject([{ tempC: 22, seatLevels: { frontLeft: 2, frontRight: 3 } }])
})

test("an edit keeps the run's other settings", async () => {
    const { api, climateStore } = await startWithRun()

    climateStore.setSteeringWheelHeated(true)
    await advanceTime(SEND_DELAY_MS)

    expect(getSentParams(api)).toMatchObject([{ tempC: 21, seatLevels: { rearLeft: 1 }, isSteeringWheelHeated: true }])
})

test("a seat is active only once the car reports it", async () => {
    const { climateStore } = await startWithRun()

    climateStore.setSeatLevel("frontRight", 3)
    await advanceTime(SEND_DELAY_MS)
    expect(climateStore.getSeatControl("frontRight")).toEqual({ value: 3, status: "sending" })

    await advanceTime(OUTCOME_DELAY_MS)
    expect(climateStore.getSeatControl("frontRight")).toEqual({ value: 3, status: "active" })
})

test("a second edit keeps a confirmed one that the readings do not show yet", async () => {
    const { api, climateStore } = await startWithRun()
    api.delayResponses("getCarState", MINUTE_MS)

    climateStore.setSeatLevel("frontRight", 3)
    await advanceTime(OUTCOME_DELAY_MS)
    climateStore.setSeatLevel("frontLeft", 2)
    await advanceTime(SEND_DELAY_MS)

    expect(getSentParams(api)[1]).toMatchObject({ seatLevels: { frontLeft: 2, frontRight: 3 } })
})

test("an edit that is undone sends nothing", async () => {
    const { api, climateStore } = await startWithRun()

    climateStore.setTemperature("heat", 21.5)
    climateStore.setTemperature("heat", 21)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(getSentParams(api)).toEqual([])
})

test("an edit does not restart a run whose minutes have passed", async () => {
    const { api, climateStore } = await startWithRun()
    await advanceTime(6 * MINUTE_MS)

    climateStore.setSeatLevel("frontRight", 3)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(getSentParams(api)).toEqual([])
})

describe("an edit made while a command is unfinished", () => {
    const startWithDraft = async () => {
        const app = await startSignedIn()

        await app.car.actionStore.requestAction(app.car.climateStore.quickHeatAction)
        app.car.climateStore.setSeatLevel("frontRight", 3)
        await advanceTime(OUTCOME_DELAY_MS)

        return app
    }

    test("stays a draft", async () => {
        const { api, car } = await startWithDraft()

        expect(getSentParams(api)).toHaveLength(1)
        expect(car.climateStore.getSeatControl("frontRight")).toEqual({ value: 3, status: "unsent" })
    })

    test("reaches the car on Apply", async () => {
        const { car } = await startWithDraft()

        await car.climateRunStore.applyDraft()
        await advanceTime(OUTCOME_DELAY_MS)

        expect(car.stateStore.state).toMatchObject({ requestedTempC: 26, frontRightSeatLevel: 3 })
        expect(car.climateRunStore.needsApply).toBe(false)
    })

    test("does not carry over to a later run", async () => {
        const app = await startWithDraft()

        await syncReadings(app, { climateOn: false })
        await advanceTime(MINUTE_MS)
        await syncReadings(app, { climateOn: true })

        expect(app.car.climateRunStore.needsApply).toBe(false)
    })
})

test("an edit that an offline car refuses is offered again, and not repeated", async () => {
    const { api, climateStore, climateRunStore } = await startWithRun()
    api.getCar(CAR_A.vin).setOnline(false)

    climateStore.setSeatLevel("frontRight", 3)
    await advanceTime(MINUTE_MS)

    expect(climateRunStore.needsApply).toBe(true)
    expect(getSentParams(api)).toHaveLength(1)
})

test.each([
    ["leaves the app", ({ phone }) => setForeground(phone, false)],
    ["loses the connection", ({ phone }) => setOnline(phone, false)],
    ["switches cars", ({ account }) => account.carListStore.selectCar(CAR_B.vin)]
])("an edit stays a draft if the owner %s within the delay", async (_description, interruptSend) => {
    const app = await startWithRun()

    app.climateStore.setSeatLevel("frontRight", 3)
    await interruptSend(app)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(getSentParams(app.api)).toEqual([])
    expect(app.climateRunStore.needsApply).toBe(true)
})
