import { CHARGING, createUpdate } from "__tests__/support/carState"
import { advanceTime, createPhone, restartSignedIn, setForeground, setOnline, START_TIME, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { HOUR_MS, toIsoTime } from "models/time"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"

test("a car switch shows nothing of the previous car while the new car's sync is pending", async () => {
    const app = await startSignedIn()
    const { carListStore } = app.account
    await syncReadings(app, CHARGING)

    carListStore.selectCar(CAR_B.vin)

    expect(carListStore.selectedCar.stateStore).toMatchObject({ state: { vin: CAR_B.vin, batteryPct: 37 }, completeAt: null, position: null })
})

test("the previous car's late response changes only its own state", async () => {
    const { api, account, car } = await startSignedIn()
    api.reportReadings(CAR_A.vin, { batteryPct: 99 })
    api.delayResponses("getCarState", 3000)
    car.refreshStore.refreshNow()
    await advanceTime(1000)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(2000)

    const { selectedCar } = account.carListStore
    expect(car.stateStore.state.batteryPct).toBe(99)
    expect(selectedCar.stateStore.state.batteryPct).toBe(37)
    expect(selectedCar.syncStore.isSyncing).toBe(true)
})

test("a request that times out after a later one has succeeded shows no failure", async () => {
    const { api, car } = await startSignedIn()
    api.delayResponses("getCarState", REQUEST_TIMEOUT_MS)
    car.refreshStore.refreshNow()
    await advanceTime()

    api.delayResponses("getCarState", 0)
    await car.refreshStore.refreshNow()
    await advanceTime(REQUEST_TIMEOUT_MS)

    expect(car.syncStore.errorCode).toBeNull()
})

test("a response with another vin is discarded", async () => {
    const { api, car } = await startSignedIn()
    jest.spyOn(api, "getCarState").mockResolvedValue({ ...createUpdate({ batteryPct: 99 }), vin: CAR_B.vin })

    await car.refreshStore.refreshNow()

    expect(car.stateStore.state).toMatchObject({ vin: CAR_A.vin, batteryPct: 64 })
    expect(car.syncStore.errorCode).toBe("invalidResponse")
})

test("a partial failure leaves only the failed readings unknown", async () => {
    const phone = createPhone()
    phone.api.failingGroups = ["odometer", "chargeLimit"]

    const { car } = await startSignedIn(phone)

    expect(car.stateStore.state).toMatchObject({ batteryPct: 64, locked: false, odometerKm: null, targetPct: null })
    expect(car.syncStore.errorCode).toBeNull()
})

test("a launch shows the cached state without waiting for the network", async () => {
    const { phone, api } = await startSignedIn()
    api.delayResponses("getCars", 10_000)
    api.delayResponses("getCarState", 10_000)

    expect((await restartSignedIn(phone)).car.stateStore.state.batteryPct).toBe(64)
})

test("an offline launch has the cached state with the car's time, and refuses actions", async () => {
    const { phone } = await startSignedIn()
    await advanceTime(HOUR_MS)
    await setOnline(phone, false)

    const { car } = await restartSignedIn(phone)

    expect(car.stateStore.state).toMatchObject({ batteryPct: 64, updatedAt: toIsoTime(START_TIME) })
    expect(car.commandStore.getRefusal("lock")).toBe("offline")
})

test("an unreachable server counts as offline until a sync succeeds", async () => {
    const { api, car } = await startSignedIn()

    api.refuseCalls("getCarState", "noConnection")
    await car.refreshStore.refreshNow()
    expect(car.syncStore.isOffline).toBe(true)

    api.acceptCalls("getCarState")
    await car.refreshStore.refreshNow()
    expect(car.syncStore.isOffline).toBe(false)
})

test("a refresh outage keeps the session and the cached state", async () => {
    const { api, root, car } = await startSignedIn()
    api.expireAccessTokens()
    api.refuseCalls("refreshTokens", "timeout")

    await car.refreshStore.refreshNow()

    expect(root.authStore.accountStore.carListStore.selectedCar.stateStore.state.batteryPct).toBe(64)
})

test("a rate limit stops requests for its Retry-After, keeps the state and gives the reason", async () => {
    const { api, car } = await startSignedIn()
    api.refuseCalls("getCarState", "makerRateLimited", 120_000)
    await car.refreshStore.refreshNow()
    api.acceptCalls("getCarState")

    for (let pullCount = 0; pullCount < 10; pullCount++) {
        await advanceTime(11_999)
        await car.refreshStore.refreshNow()
    }
    expect(api.calls).toHaveLength(1)
    expect(car.stateStore.state.batteryPct).toBe(64)
    expect(car.syncStore.errorCode).toBe("makerRateLimited")

    await advanceTime(10)
    await car.refreshStore.refreshNow()
    expect(car.syncStore.errorCode).toBeNull()
})

test("a network that returned unreported in the background counts on the next foreground", async () => {
    const { phone, car } = await startSignedIn()
    await setOnline(phone, false)
    await setForeground(phone, false)

    phone.network.isOnline = true
    await setForeground(phone, true)

    expect(car.syncStore.isOffline).toBe(false)
})
