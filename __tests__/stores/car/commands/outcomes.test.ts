import { stopProcess } from "__tests__/support/appProcess"
import { advanceTime, createPhone, restartSignedIn, setForeground, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"
import { HOUR_MS, MINUTE_MS } from "models/time"

const LOCK = { type: "lock" }
const HEAT = { type: "heat", params: { heatedSeats: [] } }
const SET_LIMIT = { type: "setChargeLimit", params: { targetPct: 70 } }

let app, api, phone

const startApp = async (options = {}) => {
    app = await startSignedIn(createPhone(options))
    ;({ api, phone } = app)
    await advanceTime(10_000)
}

const requestAction = (action, commandOutcome = "applied", commandDelayMs = 2000) => {
    Object.assign(api, { commandOutcome, commandDelayMs })

    return app.car.actionStore.requestAction(action)
}

const getToastTitles = () => phone.recorded.toasts.map(({ title }) => title)

/** The backend keeps running, and no response reaches the app. */
const suspendApp = async (durationMs, duringSuspension = () => undefined) => {
    const methods = ["getCommandResult", "getCarState"]
    const spies = methods.map((method) => jest.spyOn(api, method).mockReturnValue(new Promise(() => undefined)))

    await setForeground(phone, false)
    await advanceTime(durationMs)
    duringSuspension()
    spies.forEach((spy) => spy.mockRestore())
    methods.forEach((method) => api.delayResponses(method, 300))
    await setForeground(phone, true)
    await advanceTime(300)
}

beforeEach(() => startApp())

describe("no confirmation", () => {
    test("when the cache says locked, exterior reads fail and Lock is delivered without effect", async () => {
        await syncReadings(app, { locked: true })
        api.reportReadings(CAR_A.vin, { locked: false })
        api.failingGroups = ["exterior"]

        await requestAction(LOCK, "delivered")
        await advanceTime(5 * MINUTE_MS)

        expect(getToastTitles()).toEqual(["Request to lock not confirmed"])
    })

    test("when Boot on an unlocked car is delivered and never answered", async () => {
        await requestAction({ type: "boot" }, "delivered")
        await advanceTime(5 * MINUTE_MS)

        expect(getToastTitles()).toEqual(["Request to unlatch the boot not confirmed"])
    })

    test("when a door of an unlocked car opens and the car then refuses Boot", async () => {
        await requestAction({ type: "boot" }, "commandRejected", 12_000)
        await advanceTime(1000)

        api.reportReadings(CAR_A.vin, { frontLeftDoorOpen: true })
        await advanceTime(MINUTE_MS)

        expect(getToastTitles()).toEqual(["Could not unlatch the boot"])
    })

    test("when the car's clock is 1 h ahead, an old reading says locked and Lock is never delivered", async () => {
        api.setCarClockError(CAR_A.vin, HOUR_MS)
        api.reportReadings(CAR_A.vin, { locked: true })
        await advanceTime(10_000)

        await requestAction(LOCK, "ignored")
        await advanceTime(5 * MINUTE_MS)

        expect(getToastTitles()).toEqual(["Request to lock not confirmed"])
    })
})

test("Lock on a locked car says so, with the time of the reading", async () => {
    await syncReadings(app, { locked: true, bootLocked: true })
    await advanceTime(MINUTE_MS)

    await requestAction(LOCK)
    await advanceTime(5000)

    expect(phone.recorded.toasts).toEqual([{ type: "info", title: "Already locked", detail: "Last reported by the car: 10:00" }])
})

test.each([
    [{ type: "unlock" }, LOCK, ["Car unlocked", "Request to lock not confirmed"]],
    [HEAT, { type: "stopClimate" }, ["Climate started", "Request to turn the climate off not confirmed"]]
])("while the readings lag behind %j, they do not prove that %j was unnecessary", async (firstAction, secondAction, expectedTitles) => {
    await syncReadings(app, { locked: true, climateOn: false })
    await advanceTime(MINUTE_MS)
    await requestAction(firstAction, "confirmed")
    await advanceTime(5000)

    await requestAction(secondAction, "delivered")
    await advanceTime(MINUTE_MS)

    expect(getToastTitles()).toEqual(expectedTitles)
})

test("a POST that never arrives frees the buttons once the server would refuse it as too old", async () => {
    api.refuseCalls("sendCommand", "timeout")
    await requestAction(LOCK)

    await advanceTime(29_000)
    expect(app.car.commandStore.getRefusal("lock")).toBe("busy")

    await advanceTime(1000)
    expect(app.car.commandStore.getRefusal("lock")).toBeNull()
})

describe("after a suspension", () => {
    test("of 64 s, a success at 35 s is announced without a timeout", async () => {
        await requestAction(LOCK, "applied", 35_000)

        await suspendApp(64_000)

        expect(getToastTitles()).toEqual(["Car locked"])
    })

    test("a success is not announced over a newer reading", async () => {
        await requestAction(LOCK, "applied", 35_000)

        await suspendApp(64_000, () => api.reportReadings(CAR_A.vin, { locked: false }))

        expect(getToastTitles()).toEqual([])
    })

    test.each([
        ["applied", []],
        ["carInUse", ["Could not lock"]],
        ["ignored", ["Request to lock not confirmed"]]
    ])("of 10 minutes, the outcome %s gives the toasts %j", async (outcome, expectedTitles) => {
        await requestAction(LOCK, outcome, 35_000)

        await suspendApp(10 * MINUTE_MS)

        expect(getToastTitles()).toEqual(expectedTitles)
    })
})

describe("after the timeout", () => {
    test.each([
        ["applied", "Climate started"],
        ["carOffline", "Could not start the climate"]
    ])("the outcome %s at 170 s is announced", async (outcome, expectedTitle) => {
        await requestAction(HEAT, outcome, 170_000)
        await advanceTime(170_000)

        expect(getToastTitles()).toEqual(["Request to heat the cabin not confirmed", expectedTitle])
    })

    test("an effect is announced although another command has followed", async () => {
        await requestAction(HEAT, "ignored")
        await advanceTime(MINUTE_MS)
        await requestAction(LOCK)
        await advanceTime(20_000)

        api.reportReadings(CAR_A.vin, { climateOn: true })
        await advanceTime(15_000)

        expect(getToastTitles()).toEqual(["Request to heat the cabin not confirmed", "Car locked", "Climate started"])
    })

    test("the effect of a newer command is not credited to the older one", async () => {
        await requestAction(HEAT, "ignored")
        await advanceTime(MINUTE_MS)

        await requestAction({ type: "cool", params: {} })
        await advanceTime(MINUTE_MS)

        expect(app.car.commandStore.trackers.map(({ command }) => command)).toMatchObject([
            { type: "heat", status: "timedOut" },
            { type: "cool", status: "confirmed" }
        ])
    })

    test("a change after 3 minutes is not announced", async () => {
        await requestAction(LOCK, "ignored")
        await advanceTime(4 * MINUTE_MS)

        await syncReadings(app, { locked: true })

        expect(getToastTitles()).toEqual(["Request to lock not confirmed"])
    })
})

describe("after a restart", () => {
    const restartAfter = async (durationMs) => {
        await advanceTime()
        stopProcess()
        await advanceTime(durationMs)
        app = await restartSignedIn(phone)
    }

    test.each([
        ["carInUse", 1000, "Could not lock"],
        ["carInUse", 100_000, "Could not lock"],
        ["applied", 1000, "Car locked"],
        ["applied", 100_000, "Car locked"]
    ])("the outcome %s is announced when the app was closed for %d ms", async (outcome, closedMs, expectedTitle) => {
        await requestAction(LOCK, outcome, 20_000)

        await restartAfter(closedMs)
        await advanceTime(MINUTE_MS)

        expect(getToastTitles()).toEqual([expectedTitle])
    })

    test("a refusal is announced with the app lock on", async () => {
        await startApp({ hasPasscode: true })
        await requestAction(LOCK, "carInUse", 20_000)

        await restartAfter(100_000)

        expect(getToastTitles()).toEqual(["Could not lock"])
    })

    test("a command that had timed out announces only its late outcome", async () => {
        await requestAction(HEAT, "applied", 100_000)
        await advanceTime(70_000)

        await restartAfter(1000)
        await advanceTime(MINUTE_MS)

        expect(getToastTitles()).toEqual(["Request to heat the cabin not confirmed", "Climate started"])
    })

    test("an announced outcome is not repeated", async () => {
        await requestAction(LOCK)
        await advanceTime(2000)

        await restartAfter(1000)
        await advanceTime(MINUTE_MS)

        expect(getToastTitles()).toEqual(["Car locked"])
    })

    test("an unfinished command still blocks another", async () => {
        await requestAction(LOCK, "ignored")

        await restartAfter(1000)

        expect(app.car.commandStore.getRefusal("unlock")).toBe("busy")
    })

    test("a command whose POST never arrived is not sent again", async () => {
        api.refuseCalls("sendCommand", "timeout")
        await requestAction(LOCK)
        api.acceptCalls("sendCommand")

        await restartAfter(1000)
        await advanceTime(5 * MINUTE_MS)

        expect(api.getCalls("sendCommand")).toHaveLength(1)
    })

    test("a command from an hour ago is forgotten", async () => {
        await requestAction(LOCK, "ignored")

        await restartAfter(HOUR_MS)

        expect(app.car.commandStore.latestCommand).toBeNull()
    })
})

describe("a setting that stays pending", () => {
    beforeEach(async () => {
        await requestAction(SET_LIMIT, "ignored")
        api.reportReadings(CAR_A.vin, { pendingTargetPct: 70 })
    })

    test("waits for the car and never times out", async () => {
        await advanceTime(5 * MINUTE_MS)

        expect(phone.recorded.toasts).toMatchObject([{ type: "info", title: "Charge limit waiting for the car" }])
    })

    test("frees the buttons", async () => {
        await advanceTime(5000)

        expect(app.car.commandStore.getRefusal("lock")).toBeNull()
    })

    test("is confirmed when it becomes active", async () => {
        await advanceTime(MINUTE_MS)

        api.reportReadings(CAR_A.vin, { targetPct: 70, pendingTargetPct: null })
        await advanceTime(15_000)

        expect(getToastTitles().at(-1)).toBe("Charge limit set")
    })
})

test("a timeout is no longer the last failure once the car shows the value", async () => {
    await requestAction(SET_LIMIT, "ignored")
    await advanceTime(10 * MINUTE_MS)

    await syncReadings(app, { targetPct: 70 })

    expect(app.car.commandStore.getLastFailure("setChargeLimit")).toBeNull()
})

test("a timeout does not return when the value is later changed elsewhere", async () => {
    await requestAction(SET_LIMIT, "ignored")
    await advanceTime(10 * MINUTE_MS)
    await syncReadings(app, { targetPct: 70 })

    await syncReadings(app, { targetPct: 90 })

    expect(app.car.commandStore.getLastFailure("setChargeLimit")).toBeNull()
})

test("a command that a rate limit refuses says when to try again", async () => {
    api.refuseCalls("sendCommand", "makerRateLimited", 15 * MINUTE_MS)

    await requestAction(LOCK)

    expect(phone.recorded.toasts).toMatchObject([{ detail: expect.stringContaining("15 min") }])
})

describe("the last failure of a type", () => {
    beforeEach(async () => {
        await requestAction(SET_LIMIT, "carOffline")
        await advanceTime(5000)
    })

    test("outlasts a command for other readings", async () => {
        await requestAction(LOCK)

        expect(app.car.commandStore.getLastFailure("setChargeLimit").error).toBe("The car is offline. It may have no signal.")
    })

    test.each([{ pendingTargetPct: 70 }, { targetPct: 70 }])("is cleared when a read shows %j", async (readings) => {
        await syncReadings(app, readings)

        expect(app.car.commandStore.getLastFailure("setChargeLimit")).toBeNull()
    })

    test("is cleared by the next attempt", async () => {
        await requestAction(SET_LIMIT)

        expect(app.car.commandStore.getLastFailure("setChargeLimit")).toBeNull()
    })
})
