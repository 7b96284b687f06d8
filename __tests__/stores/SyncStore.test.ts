import { CHARGING, createUpdate } from "__tests__/support/carState"
import { advanceTime, createPhone, restartSignedIn, setForeground, setOnline, START_TIME, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { HOUR_MS, toIsoTime } from "models/time"

test.each([
    ["a pull to refresh", ({ account }) => account.syncStore.refresh()],
    ["a launch", ({ phone }) => restartSignedIn(phone)],
    ["a return to the foreground", ({ phone }) => setForeground(phone, false).then(() => setForeground(phone, true))],
    ["network recovery", ({ phone }) => setOnline(phone, false).then(() => setOnline(phone, true))]
])("%s makes one full sync of the selected car", async (_title, triggerSync) => {
    const app = await startSignedIn()

    await triggerSync(app)

    expect(app.api.getCalls("getCarState")).toMatchObject([{ vin: CAR_A.vin, groups: undefined }])
})

test("a car switch clears the visible state before the new car's arrives", async () => {
    const { api, account } = await startSignedIn()
    const { carStateStore } = account
    api.reportReadings(CAR_A.vin, CHARGING)
    await account.syncStore.refresh()

    account.carListStore.selectCar(CAR_B.vin)
    expect([carStateStore.state, carStateStore.completeAt, carStateStore.position]).toEqual([null, null, null])

    await advanceTime()
    expect(carStateStore.state.batteryPct).toBe(37)
})

test("the previous car's late response is discarded", async () => {
    const { api, account } = await startSignedIn()
    api.reportReadings(CAR_A.vin, { batteryPct: 99 })
    api.delayResponses("getCarState", 3000)
    account.syncStore.refresh()
    await advanceTime(1000)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(2000)

    expect([account.carStateStore.state, account.syncStore.isSyncing]).toEqual([null, true])
    expect(account.carStateStore.stateByVin[CAR_A.vin].batteryPct).toBe(64)
})

test("a response with another vin is discarded", async () => {
    const { api, account } = await startSignedIn()
    jest.spyOn(api, "getCarState").mockResolvedValue({ ...createUpdate({ batteryPct: 99 }), vin: CAR_B.vin })

    await account.syncStore.refresh()

    expect(Object.values(account.carStateStore.stateByVin)).toMatchObject([{ vin: CAR_A.vin, batteryPct: 64 }])
})

test("a partial failure leaves only the failed readings unknown", async () => {
    const phone = createPhone()
    phone.api.failingGroups = ["odometer", "chargeLimit"]

    const { account } = await startSignedIn(phone)

    expect(account.carStateStore.state).toMatchObject({ batteryPct: 64, locked: false, odometerKm: null, targetPct: null })
    expect(account.syncStore.errorCode).toBeNull()
})

test("a launch shows the cached state without waiting for the network", async () => {
    const { phone, api } = await startSignedIn()
    api.delayResponses("getCars", 10_000)
    api.delayResponses("getCarState", 10_000)

    expect((await restartSignedIn(phone)).account.carStateStore.state.batteryPct).toBe(64)
})

test("an offline launch has the cached state with the car's time, and refuses actions", async () => {
    const { phone } = await startSignedIn()
    await advanceTime(HOUR_MS)
    await setOnline(phone, false)

    const { account } = await restartSignedIn(phone)

    expect(account.carStateStore.state).toMatchObject({ batteryPct: 64, updatedAt: toIsoTime(START_TIME) })
    expect(account.commandStore.getRefusal(CAR_A.vin, "lock")).toBe("offline")
})

test("an unreachable server counts as offline until a sync succeeds", async () => {
    const { api, account } = await startSignedIn()

    api.refuseCalls("getCarState", "noConnection")
    await account.syncStore.refresh()
    expect(account.syncStore.isOffline).toBe(true)

    api.acceptCalls("getCarState")
    await account.syncStore.refresh()
    expect(account.syncStore.isOffline).toBe(false)
})

test("a refresh outage keeps the session and the cached state", async () => {
    const { api, root, account } = await startSignedIn()
    api.expireAccessTokens()
    api.refuseCalls("refreshTokens", "timeout")

    await account.syncStore.refresh()

    expect(root.authStore.accountStore.carStateStore.state.batteryPct).toBe(64)
})

test("a rate limit stops requests for its Retry-After, keeps the state and gives the reason", async () => {
    const { api, account } = await startSignedIn()
    api.refuseCalls("getCarState", "makerRateLimited", 120_000)
    await account.syncStore.refresh()
    api.acceptCalls("getCarState")

    for (let pullCount = 0; pullCount < 10; pullCount++) {
        await advanceTime(11_999)
        await account.syncStore.refresh()
    }
    expect([api.calls.length, account.carStateStore.state.batteryPct, account.syncStore.errorCode]).toEqual([1, 64, "makerRateLimited"])

    await advanceTime(10)
    await account.syncStore.refresh()
    expect(account.syncStore.errorCode).toBeNull()
})

test("a return to the foreground cancels the reminder of another car that was unplugged", async () => {
    const { phone, api, account } = await startSignedIn()
    api.reportReadings(CAR_A.vin, CHARGING)
    await account.syncStore.refresh()
    account.carListStore.selectCar(CAR_B.vin)
    await setForeground(phone, false)

    api.reportReadings(CAR_A.vin, { chargeState: "disconnected" })
    await setForeground(phone, true)

    expect(phone.reminderScheduler.pendingReminders).toEqual([])
})

test("the offline state after one dropped request ends without a pull", async () => {
    const { api, account } = await startSignedIn()
    api.refuseCalls("getCarState", "noConnection")
    await account.syncStore.refresh()

    api.acceptCalls("getCarState")
    await advanceTime(20_000)

    expect(account.syncStore.isOffline).toBe(false)
})

test("a network that returned unreported in the background counts on the next foreground", async () => {
    const { phone, account } = await startSignedIn()
    await setOnline(phone, false)
    await setForeground(phone, false)

    phone.network.isOnline = true
    await setForeground(phone, true)

    expect(account.syncStore.isOffline).toBe(false)
})
