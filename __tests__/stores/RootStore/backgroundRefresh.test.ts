import { CHARGING } from "__tests__/support/carState"
import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    silenceErrorLog,
    startHeadless,
    startSignedIn
} from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

/** Leaves the app with live updates on. Car A's level then rises to 70%. */
const leaveApp = async ({ hasPasscode = false, watchActions = false, backgroundRefresh = true } = {}) => {
    const app = await startSignedIn(createPhone({ hasPasscode }))

    await app.account.tokenKeyStore.setWatchActions(watchActions)
    await app.account.backgroundRefreshStore.setEnabled(backgroundRefresh)
    app.root.settingsStore.setLiveUpdates(true)
    await setForeground(app.phone, false)
    app.api.reportReadings(CAR_A.vin, { batteryPct: 70 })
    app.api.calls = []
    app.phone.keychain.promptCount = 0

    return app
}

test.each([
    { title: "the lock off", hasPasscode: false },
    { title: "the default settings", hasPasscode: true },
    { title: "the lock and Watch actions on", hasPasscode: true, watchActions: true }
])("a cold start with $title refreshes without a prompt, a stream or a command", async (options) => {
    const { phone, api } = await leaveApp(options)

    await startHeadless(phone).refreshInBackground()
    expect(getSnapshotCar(phone).timeline[0].batteryPct).toBe(70)

    await advanceTime(60_000)
    expect(api.calls).toMatchObject([
        { method: "getCarState", vin: CAR_A.vin },
        { method: "getCarState", vin: CAR_B.vin },
        // Car A's level has changed, so it may have moved.
        { method: "getCarState", vin: CAR_A.vin, groups: ["health", "odometer", "location"] }
    ])
    expect(phone.keychain.promptCount).toBe(0)
})

test.each([true, false])("with Background refresh off and hasPasscode %s, a cold start neither prompts nor refreshes", async (hasPasscode) => {
    const { phone, api } = await leaveApp({ hasPasscode, backgroundRefresh: false })

    await startHeadless(phone).refreshInBackground()
    await advanceTime(60_000)

    expect(getSnapshotCar(phone).timeline[0].batteryPct).toBe(64)
    expect(api.calls).toEqual([])
    expect(phone.keychain.promptCount).toBe(0)
})

test("a process that has passed the prompt refreshes after the app locks again", async () => {
    const { phone, root } = await leaveApp({ hasPasscode: true })

    await root.refreshInBackground()

    expect(getSnapshotCar(phone).timeline[0].batteryPct).toBe(70)
    expect(phone.keychain.promptCount).toBe(0)
})

test("opening the app after a background refresh still needs the prompt", async () => {
    const { phone } = await leaveApp({ hasPasscode: true })
    const root = startHeadless(phone)
    await root.refreshInBackground()

    phone.keychain.isPromptAccepted = false
    await setForeground(phone, true)

    expect(root.authStore.accountStore.appLockStore.isLocked).toBe(true)
})

test.each([
    { title: "keeps", readings: { batteryPct: 40 }, expectedTimes: [getTimeAfter(30)] },
    { title: "moves", readings: { minutesToTarget: 90 }, expectedTimes: [getTimeAfter(80)] },
    { title: "cancels", readings: { chargeState: "done" }, expectedTimes: [] }
])("a refresh that reads $readings $title the reminder of a car that is not selected", async ({ readings, expectedTimes }) => {
    const { phone, api } = await leaveApp()
    api.reportReadings(CAR_B.vin, CHARGING)
    await startHeadless(phone).refreshInBackground()

    api.reportReadings(CAR_B.vin, readings)
    await startHeadless(phone).refreshInBackground()

    expect(phone.reminderScheduler.pendingReminders.map(({ fireAt }) => fireAt)).toEqual(expectedTimes)
})

test("a refresh publishes a car that is not selected", async () => {
    const { phone, api } = await leaveApp()
    api.reportReadings(CAR_B.vin, CHARGING)

    await startHeadless(phone).refreshInBackground()

    expect(phone.recorded.snapshots.at(-1).cars.find(({ nickname }) => nickname === CAR_B.modelName).timeline[0].isCharging).toBe(true)
})

test("two cold starts raise one alert for one event", async () => {
    const { phone, api } = await leaveApp()
    api.reportReadings(CAR_B.vin, { chargeState: "fault" })

    await startHeadless(phone).refreshInBackground()
    await startHeadless(phone).refreshInBackground()

    expect(phone.recorded.alerts).toMatchObject([{ title: "Polestar 3 stopped charging" }])
})

test("a hidden car is not refreshed", async () => {
    const { api, root, account } = await leaveApp()
    account.carListStore.setCarHidden(CAR_B.vin, true)

    await root.refreshInBackground()

    expect(new Set(api.calls.map(({ vin }) => vin))).toEqual(new Set([CAR_A.vin]))
})

test("tokens that a background refresh rotates serve the next launch", async () => {
    const { phone, api } = await leaveApp({ hasPasscode: true })
    api.expireAccessTokens()
    await startHeadless(phone).refreshInBackground()

    const { car } = await restartSignedIn(phone)
    await setForeground(phone, true)

    expect(api.getCalls("refreshTokens").map(({ token }) => token)).toEqual(["background-refresh-1", "refresh-1"])
    expect(car.liveStreamStore.status).toBe("connected")
})

test("a keychain that cannot be read does not end the session", async () => {
    const { phone } = await leaveApp()
    silenceErrorLog()
    jest.spyOn(phone.keychain, "read").mockRejectedValue(new Error("Interaction not allowed"))

    await startHeadless(phone).refreshInBackground()
    await advanceTime()

    expect(getSnapshotCar(phone).timeline[0].batteryPct).toBe(64)
    expect(phone.keychain.storage.items.has("tokens")).toBe(true)
})
