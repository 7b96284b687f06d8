import { NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { advanceTime, createPhone, restartSignedIn, setForeground, setOnline, startSignedIn } from "__tests__/support/phone"
import { countMakerCalls } from "benchmarks/reminders/countMakerCalls"
import { CAR_A } from "dev/fakes/cannedData"
import { carSchema } from "models/car"
import { ON_REQUEST_GROUPS, STATE_GROUPS } from "models/carState"
import { MINUTE_MS } from "models/time"

const countReads = (api, group) => api.getCalls("getCarState").filter(({ vin, groups }) => vin === CAR_A.vin && groups?.includes(group)).length

const displayGroups = async ({ account }, groups) => {
    const hideGroups = account.visibilityStore.addDisplayedGroups(groups)

    await advanceTime()

    return hideGroups
}

const startWithCar = (car) => {
    const phone = createPhone()

    phone.api.cars = [car]

    return startSignedIn(phone)
}

test("a group is read as soon as a screen displays it", async () => {
    const app = await startSignedIn()

    expect(app.car.stateStore.state.currentLimitAmps).toBeNull()
    await displayGroups(app, ["currentLimit"])

    expect(app.car.stateStore.state.currentLimitAmps).toBe(16)
})

test("a setting shows from the cache after an offline launch", async () => {
    const app = await startSignedIn()

    await displayGroups(app, ["currentLimit"])
    await setOnline(app.phone, false)

    expect((await restartSignedIn(app.phone)).car.stateStore.state.currentLimitAmps).toBe(16)
})

test("a displayed setting becomes active within a minute of the car accepting it", async () => {
    const app = await startSignedIn()

    app.api.reportReadings(CAR_A.vin, { pendingCurrentLimitAmps: 13 })
    await displayGroups(app, ["currentLimit"])
    app.api.getCar(CAR_A.vin).setOnline(true)
    await advanceTime(MINUTE_MS)

    expect(app.car.stateStore.state).toMatchObject({ currentLimitAmps: 13, pendingCurrentLimitAmps: null })
})

test("a group that the car does not support is not read", async () => {
    const app = await startWithCar({ ...CAR_A, capabilities: { ...CAR_A.capabilities, canSetCurrentLimit: false } })

    await displayGroups(app, ["currentLimit"])
    await app.car.refreshStore.refreshNow()

    expect(countReads(app.api, "currentLimit")).toBe(0)
})

test("no group is requested from a server that does not list its capability", async () => {
    const unlisted = { canScheduleCharge: undefined, canSetCurrentLimit: undefined, canSetClimateTimers: undefined, canReportSoftware: undefined }
    const app = await startWithCar(carSchema.parse({ ...CAR_A, capabilities: { ...CAR_A.capabilities, ...unlisted } }))

    await displayGroups(app, ON_REQUEST_GROUPS)

    expect(app.api.getCalls("getCarState")).toEqual([])
})

test("no group is requested for a car on order", async () => {
    const app = await startWithCar({ ...CAR_A, vin: "TESTCARC000000003" })

    await displayGroups(app, ON_REQUEST_GROUPS)

    expect(app.api.getCalls("getCarState")).toEqual([])
})

test("pull to refresh adds only the displayed groups to the sync", async () => {
    const app = await startSignedIn()

    await displayGroups(app, ["battery", "climateTimers"])
    await app.car.refreshStore.refreshNow()

    expect(app.api.getCalls("getCarState").at(-1).groups).toEqual([...STATE_GROUPS, "climateTimers"])
})

test("a failing group is no longer retried after its screen has closed", async () => {
    const app = await startSignedIn()

    app.api.failingGroups = ["climateTimers"]
    const hideGroups = await displayGroups(app, ["climateTimers"])

    hideGroups()
    await advanceTime(MINUTE_MS)
    app.api.calls = []
    await advanceTime(5 * MINUTE_MS)

    expect(countReads(app.api, "climateTimers")).toBe(0)
    expect(app.car.syncStore.errorCode).toBeNull()
})

test("the schedule of a plugged-in car is read once although no screen displays it", async () => {
    const { api } = await startSignedIn()

    api.reportReadings(CAR_A.vin, { chargeState: "connected" })
    await advanceTime(10 * MINUTE_MS)

    expect(countReads(api, "chargeSchedule")).toBe(1)
})

test("a day of background refreshes reads the schedule four times, within 450 maker calls", async () => {
    const { api, car, phone } = await startSignedIn()

    api.reportReadings(CAR_A.vin, { chargeSchedule: NIGHT_SCHEDULE })
    await setForeground(phone, false)

    for (let refreshIndex = 0; refreshIndex < 96; refreshIndex++) {
        jest.setSystemTime(Date.now() + 15 * MINUTE_MS)
        await car.refreshStore.refreshInBackground()
    }

    expect(car.stateStore.state.chargeSchedule).toEqual(NIGHT_SCHEDULE)
    expect(countReads(api, "chargeSchedule")).toBe(4)
    expect(api.calls.reduce((callCount, call) => callCount + countMakerCalls(call), 0)).toBeLessThanOrEqual(450)
})
