import { CHARGING } from "__tests__/support/carState"
import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    setOnline,
    START_TIME,
    startHeadless,
    startSignedIn,
    syncReadings
} from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { STATE_GROUPS } from "models/carState"
import { HOUR_MS, MINUTE_MS } from "models/time"

const CORE_GROUPS = ["battery", "exterior", "availability"]

const getReads = (api, { vin }) => api.getCalls("getCarState").filter((call) => call.vin === vin)

const listReadSeconds = (api, car) => getReads(api, car).map(({ time }) => (time - START_TIME) / 1000)

const reopenApp = async ({ phone }) => {
    await setForeground(phone, false)
    await setForeground(phone, true)
}

describe.each([
    ["a launch", ({ phone }) => restartSignedIn(phone)],
    ["a return to the foreground", reopenApp],
    ["network recovery", ({ phone }) => setOnline(phone, false).then(() => setOnline(phone, true))]
])("%s", (_title, openApp) => {
    test("makes one full sync of the selected car and one read of the other's core groups", async () => {
        const app = await startSignedIn()

        await openApp(app)

        expect(getReads(app.api, CAR_A)).toMatchObject([{ groups: undefined }])
        expect(getReads(app.api, CAR_B)).toMatchObject([{ groups: CORE_GROUPS }])
    })

    test("sets the reminder of another car that has started a charge", async () => {
        const app = await startSignedIn()
        app.api.reportReadings(CAR_B.vin, CHARGING)

        await openApp(app)

        expect(app.phone.reminderScheduler.pendingReminders).toMatchObject([{ vin: CAR_B.vin, fireAt: getTimeAfter(30) }])
    })

    test("raises the alert of another car that has a charge fault", async () => {
        const app = await startSignedIn()
        app.api.reportReadings(CAR_B.vin, { chargeState: "fault" })

        await openApp(app)

        expect(app.phone.recorded.alerts).toMatchObject([{ title: "Polestar 3 stopped charging" }])
    })
})

describe("another car's reminder", () => {
    const reportAndReopen = async (app, readings) => {
        await advanceTime(MINUTE_MS)
        app.api.reportReadings(CAR_B.vin, readings)
        await reopenApp(app)
    }

    test("is cancelled when the car has been unplugged", async () => {
        const app = await startSignedIn()
        await reportAndReopen(app, CHARGING)

        await reportAndReopen(app, { chargeState: "disconnected" })

        expect(app.phone.reminderScheduler.pendingReminders).toEqual([])
    })

    test("is set again when its charge has resumed", async () => {
        const app = await startSignedIn()
        await reportAndReopen(app, CHARGING)
        await reportAndReopen(app, { chargeState: "connected" })

        await reportAndReopen(app, CHARGING)

        expect(app.phone.reminderScheduler.pendingReminders).toMatchObject([{ fireAt: getTimeAfter(33) }])
    })
})

test.each([
    ["a pull to refresh", ({ car }) => car.refreshStore.refreshNow(), CAR_A.vin],
    ["a car switch", ({ account }) => account.carListStore.selectCar(CAR_B.vin), CAR_B.vin]
])("%s makes one full sync, of the selected car only", async (_title, triggerSync, vin) => {
    const app = await startSignedIn()

    triggerSync(app)
    await advanceTime()

    expect(app.api.getCalls("getCarState")).toMatchObject([{ vin, groups: undefined }])
})

describe("while the app stays open", () => {
    test("the state and the reminder follow the start of a charge within 30 s", async () => {
        const { phone, api, car } = await startSignedIn()

        api.reportReadings(CAR_A.vin, CHARGING)
        await advanceTime(30_000)

        expect(car.stateStore.state.chargeState).toBe("charging")
        expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ fireAt: getTimeAfter(30) }])
    })

    test("the state and the reminder follow the end of a charge within 20 s", async () => {
        const app = await startSignedIn()
        await syncReadings(app, CHARGING)

        app.api.reportReadings(CAR_A.vin, { chargeState: "done" })
        await advanceTime(20_000)

        expect(app.car.stateStore.state.chargeState).toBe("done")
        expect(app.phone.reminderScheduler.pendingReminders).toEqual([])
    })

    test("a displayed position follows the car within 60 s", async () => {
        const { api, account, car } = await startSignedIn()
        account.visibilityStore.addDisplayedGroups(["location"])

        api.reportReadings(CAR_A.vin, { lat: 51.5, lon: -2.5 })
        await advanceTime(MINUTE_MS)

        expect(car.stateStore.position).toEqual({ lat: 51.5, lon: -2.5 })
    })

    test("a group that is no longer displayed is no longer read", async () => {
        const { api, account } = await startSignedIn()
        const removeDisplayedGroups = account.visibilityStore.addDisplayedGroups(["location"])

        removeDisplayedGroups()
        await advanceTime(5 * MINUTE_MS)

        expect(new Set(getReads(api, CAR_A).flatMap(({ groups }) => groups))).toEqual(new Set(CORE_GROUPS))
    })

    test("another car is read every 5 minutes", async () => {
        const { api } = await startSignedIn()

        await advanceTime(11 * MINUTE_MS)

        expect(listReadSeconds(api, CAR_B)).toEqual([300, 600])
    })

    test("a group that every response lacks is requested no more often", async () => {
        const { api } = await startSignedIn()
        api.removeReport(CAR_A.vin, "battery")

        await advanceTime(MINUTE_MS)

        expect(listReadSeconds(api, CAR_A)).toEqual([30, 60])
    })

    test("a live stream replaces the polling of its own car only", async () => {
        const { api, root } = await startSignedIn()

        root.settingsStore.setLiveUpdates(true)
        await advanceTime(5 * MINUTE_MS)

        expect(api.getCalls("getCarState")).toMatchObject([{ vin: CAR_B.vin }])
    })

    test("polling takes over when the live stream drops", async () => {
        const { api, root } = await startSignedIn()
        root.settingsStore.setLiveUpdates(true)
        await advanceTime()

        api.refuseCalls("openLiveStream", "noConnection")
        api.dropStreams()
        await advanceTime(MINUTE_MS)

        expect(listReadSeconds(api, CAR_A)).toEqual([30, 60])
    })
})

test.each([
    ["the app is in the background", ({ phone }) => setForeground(phone, false)],
    ["the phone is offline", ({ phone }) => setOnline(phone, false)],
    ["it is hidden", ({ account }) => account.carListStore.setCarHidden(CAR_A.vin, true)],
    ["the owner is signed out", ({ root }) => root.authStore.signOut()]
])("a car is not polled while %s", async (_title, stopPolling) => {
    const app = await startSignedIn()

    await stopPolling(app)
    await advanceTime(15 * MINUTE_MS)

    expect(getReads(app.api, CAR_A)).toEqual([])
})

describe("when the maker is down as the app opens", () => {
    const startDuringOutage = () => {
        const phone = createPhone()

        phone.api.refuseCalls("getCarState", "makerUnavailable")

        return startSignedIn(phone)
    }

    test("the retries back off to one a minute", async () => {
        const { api } = await startDuringOutage()

        await advanceTime(4 * MINUTE_MS)

        expect(listReadSeconds(api, CAR_A)).toEqual([10, 30, 70, 130, 190])
    })

    test("its recovery clears the notice and completes the full sync", async () => {
        const { api, car } = await startDuringOutage()
        expect(car.syncStore.errorCode).toBe("makerUnavailable")

        api.acceptCalls("getCarState")
        await advanceTime(10_000)

        expect(car.syncStore.errorCode).toBeNull()
        expect(car.stateStore.state).toMatchObject({ batteryPct: 64, cabinTempC: 9, odometerKm: 18420 })
    })

    test("a successful command clears the notice", async () => {
        const { api, car } = await startDuringOutage()
        api.acceptCalls("getCarState")

        await car.actionStore.requestAction({ type: "lock" })
        await advanceTime(5000)

        expect(car.syncStore.errorCode).toBeNull()
    })

    test("a successful read of one group does not cancel the retry of the others", async () => {
        const { api, car } = await startDuringOutage()
        api.acceptCalls("getCarState")

        await car.syncStore.readGroups(["exterior"])
        await advanceTime(10_000)

        expect(car.stateStore.state).toMatchObject({ targetPct: 80, odometerKm: 18420 })
    })
})

describe("a background refresh in a new process", () => {
    // An unlocked car's alert would add a read of its own.
    const startWithLockedCar = (phone = createPhone()) => {
        phone.api.reportReadings(CAR_A.vin, { locked: true })

        return startSignedIn(phone)
    }

    const refreshHeadless = async ({ phone, api }, delayMs) => {
        await setForeground(phone, false)
        await advanceTime(delayMs)
        api.calls = []
        await startHeadless(phone).refreshInBackground()

        return getReads(api, CAR_A)
    }

    test("reads only the core groups of a car that has not changed", async () => {
        const app = await startWithLockedCar()
        await app.car.syncStore.readGroups(["chargeSchedule"])

        expect(await refreshHeadless(app, HOUR_MS)).toMatchObject([{ groups: CORE_GROUPS }])
    })

    test("makes a full sync and reads the schedule after 6 hours", async () => {
        expect(await refreshHeadless(await startWithLockedCar(), 6 * HOUR_MS)).toMatchObject([{ groups: [...STATE_GROUPS, "chargeSchedule"] }])
    })

    test("reads health, odometer and location once after a change", async () => {
        const app = await startWithLockedCar()
        app.api.reportReadings(CAR_A.vin, { batteryPct: 50 })

        expect(await refreshHeadless(app, HOUR_MS)).toMatchObject([
            { groups: [...CORE_GROUPS, "chargeSchedule"] },
            { groups: ["health", "odometer", "location"] }
        ])
        expect(await refreshHeadless(app, HOUR_MS)).toMatchObject([{ groups: CORE_GROUPS }])
    })

    test("reads the location again when the response after a change lacked it", async () => {
        const app = await startWithLockedCar()
        app.api.reportReadings(CAR_A.vin, { batteryPct: 50 })
        app.api.failingGroups = ["location"]
        await refreshHeadless(app, HOUR_MS)

        expect(await refreshHeadless(app, HOUR_MS)).toMatchObject([{ groups: expect.arrayContaining(["location"]) }])
    })
})
