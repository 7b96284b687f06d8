import { CHARGING } from "__tests__/support/carState"
import { advanceTime, restartSignedIn, silenceErrorLog, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const syncLevel = async (app, batteryPct, chargeState = "charging") => {
    await advanceTime(MINUTE_MS)
    await syncReadings(app, { ...CHARGING, batteryPct, chargeState })
}

const recordCharge = async (app, startPct, endPct) => {
    await syncLevel(app, startPct)
    await syncLevel(app, endPct, "done")
}

const getLevels = (session) => session.samples.map(({ batteryPct }) => batteryPct)

const loadLevels = async ({ car }) => {
    await car.chargeHistoryStore.loadHistory()

    return car.chargeHistoryStore.sessions.map(getLevels)
}

test("finished charges survive a restart and are listed newest first", async () => {
    const app = await startSignedIn()
    await recordCharge(app, 64, 70)
    await recordCharge(app, 71, 80)

    expect(await loadLevels(await restartSignedIn(app.phone))).toEqual([
        [71, 80],
        [64, 70]
    ])
})

test("a charge in progress continues across a restart", async () => {
    const app = await startSignedIn()
    await syncLevel(app, 65)

    const restartedApp = await restartSignedIn(app.phone)
    await syncLevel(restartedApp, 66)

    expect(getLevels(restartedApp.car.chargeHistoryStore.activeSession)).toEqual([65, 66])
})

test("an open history gains a charge when it ends", async () => {
    const app = await startSignedIn()
    await loadLevels(app)

    await recordCharge(app, 64, 70)

    expect(app.car.chargeHistoryStore.sessions.map(getLevels)).toEqual([[64, 70]])
})

test("a car switch shows neither the history nor the chart of the previous car", async () => {
    const app = await startSignedIn()
    await recordCharge(app, 64, 70)
    await syncLevel(app, 71)
    await loadLevels(app)

    app.account.carListStore.selectCar(CAR_B.vin)

    expect(app.account.carListStore.selectedCar.chargeHistoryStore).toMatchObject({ sessions: null, activeSession: null })
})

test("a launch neither reads nor writes the archive", async () => {
    const app = await startSignedIn()
    await recordCharge(app, 64, 70)
    const spies = [jest.spyOn(app.phone.storage, "getItem"), jest.spyOn(app.phone.storage, "setItem")]

    await restartSignedIn(app.phone)

    expect([...app.phone.storage.items.keys()].join()).toContain("chargeHistory/")
    expect(spies.flatMap((spy) => spy.mock.calls.map(([key]) => key)).join()).not.toContain("chargeHistory/")
})

test("a cleared history stays empty after a restart", async () => {
    const app = await startSignedIn()
    await recordCharge(app, 64, 70)

    await app.car.chargeHistoryStore.clearHistory()

    expect(app.car.chargeHistoryStore.sessions).toEqual([])
    expect(await loadLevels(await restartSignedIn(app.phone))).toEqual([])
})

test.each(["getItem", "setItem"] as const)("a charge that ends while %s fails is archived later, beside the earlier ones", async (method) => {
    const app = await startSignedIn()
    await recordCharge(app, 64, 70)
    silenceErrorLog()

    const failingMethod = jest.spyOn(app.phone.storage, method).mockRejectedValue(new Error("I/O error"))
    await recordCharge(app, 71, 80)
    failingMethod.mockRestore()

    expect(await loadLevels(app)).toEqual([
        [71, 80],
        [64, 70]
    ])
})

test("an archive that cannot be read is reported as failed, not as empty", async () => {
    const { phone, car } = await startSignedIn()
    jest.spyOn(phone.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))

    await car.chargeHistoryStore.loadHistory()

    expect(car.chargeHistoryStore).toMatchObject({ hasLoadFailed: true, sessions: null })
})

test("a cached battery reading that is older than the history does not start the charge again", async () => {
    const app = await startSignedIn()
    const cacheKey = `accounts/account-1/cars/${CAR_A.vin}/cache/state`
    await syncLevel(app, 64)
    const outdatedCache = app.phone.storage.items.get(cacheKey)
    await syncLevel(app, 70, "done")

    app.phone.storage.items.set(cacheKey, outdatedCache)
    app.api.failingGroups = ["battery"]
    const { car } = await restartSignedIn(app.phone)

    expect(car.stateStore.state.chargeState).toBe("charging")
    expect(car.chargeHistoryStore.activeSession).toBeNull()
})
