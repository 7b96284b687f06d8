import { CHARGING } from "__tests__/support/carState"
import { advanceTime, createPhone, getTimeAfter, restartSignedIn, setForeground, startHeadless, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

/** Leaves the app with live updates on. Car A's level then rises to 70%. */
const leaveApp = async ({ hasPasscode = false, optIn = null } = {}) => {
    const app = await startSignedIn(createPhone({ hasPasscode }))

    if (optIn) {
        await app.account.lockSettingsStore.setOptIn(optIn, true)
    }
    app.root.settingsStore.setLiveUpdates(true)
    await setForeground(app.phone, false)
    app.api.reportReadings(CAR_A.vin, { batteryPct: 70 })
    app.api.calls = []
    app.phone.keychain.promptCount = 0

    return app
}

const getSnapshotCar = (phone) => phone.recorded.snapshots.at(-1).car

test.each([
    { title: "the lock off", hasPasscode: false, isRefreshed: true },
    { title: "the lock on", hasPasscode: true, isRefreshed: false },
    { title: "the lock and Background refresh on", hasPasscode: true, optIn: "backgroundRefresh", isRefreshed: true },
    { title: "the lock and only Watch actions on", hasPasscode: true, optIn: "watchActions", isRefreshed: true }
])("a cold start with $title never prompts, streams or commands, and refreshes: $isRefreshed", async ({ isRefreshed, ...options }) => {
    const { phone, api } = await leaveApp(options)

    await startHeadless(phone).refreshInBackground()
    expect(getSnapshotCar(phone).batteryPct).toBe(isRefreshed ? 70 : 64)

    await advanceTime(60_000)
    expect(api.calls.map(({ method }) => method)).toEqual(isRefreshed ? ["getCarState", "getCarState"] : [])
    expect(phone.keychain.promptCount).toBe(0)
})

test("a process that has passed the gate refreshes after the app locks again", async () => {
    const { phone, root } = await leaveApp({ hasPasscode: true })

    await root.refreshInBackground()

    expect([getSnapshotCar(phone).batteryPct, phone.keychain.promptCount]).toEqual([70, 0])
})

test("opening the app after a background refresh still needs the gate", async () => {
    const { phone } = await leaveApp({ hasPasscode: true, optIn: "backgroundRefresh" })
    const root = startHeadless(phone)
    await root.refreshInBackground()

    phone.keychain.isPromptAccepted = false
    await setForeground(phone, true)

    expect(root.authStore.accountStore.appLockStore.isLocked).toBe(true)
})

test("refreshes create, move and cancel another car's reminder without showing that car", async () => {
    const { phone, api } = await leaveApp()
    const reminderTimes = []

    for (const readings of [CHARGING, { minutesToTarget: 90 }, { chargeState: "done" }]) {
        api.reportReadings(CAR_B.vin, readings)
        await startHeadless(phone).refreshInBackground()
        reminderTimes.push(phone.reminderScheduler.pendingReminders.map(({ fireAt }) => fireAt))
    }

    expect(reminderTimes).toEqual([[getTimeAfter(30)], [getTimeAfter(80)], []])
    expect(JSON.stringify(phone.recorded.snapshots)).not.toContain(CAR_B.modelName)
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

    expect(api.calls).toMatchObject([{ vin: CAR_A.vin }])
})

test("tokens that a background refresh rotates serve the next launch", async () => {
    const { phone, api } = await leaveApp({ hasPasscode: true, optIn: "backgroundRefresh" })
    api.expireAccessTokens()
    await startHeadless(phone).refreshInBackground()

    const { account } = await restartSignedIn(phone)
    await setForeground(phone, true)

    expect([api.getCalls("refreshTokens").length, account.liveStreamStore.status]).toEqual([1, "connected"])
})

test("a keychain that cannot be read does not end the session", async () => {
    const { phone } = await leaveApp()
    jest.spyOn(phone.keychain, "read").mockRejectedValue(new Error("Interaction not allowed"))

    await startHeadless(phone).refreshInBackground()
    await advanceTime()

    expect([getSnapshotCar(phone).batteryPct, phone.keychain.storage.items.has("tokens")]).toEqual([64, true])
})
