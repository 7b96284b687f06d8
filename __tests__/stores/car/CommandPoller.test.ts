import { CHARGING } from "__tests__/support/carState"
import { advanceTime, getTimeAfter, setForeground, startSignedIn } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"

/** Each command is requested a minute after the car's last report. */
const REQUEST_TIME = getTimeAfter(1)

let phone, api, root, car

beforeEach(async () => {
    ;({ phone, api, root, car } = await startSignedIn())
    await advanceTime(60_000)
    api.calls = []
})

const requestAction = (type, params = undefined) => {
    car.actionStore.requestAction({ type, params })

    return advanceTime()
}

const getStatusAt = async (seconds) => {
    await advanceTime(REQUEST_TIME + seconds * 1000 - Date.now())

    return car.commandStore.latestCommand.status
}

const toSeconds = (calls) => calls.map(({ time }) => (time - REQUEST_TIME) / 1000)

/** Excludes the periodic reads, none of which asks for `exterior` alone. */
const getExteriorReads = () => api.getCalls("getCarState").filter(({ groups }) => groups?.join() === "exterior")

const syncEarlierReadings = (readings) => {
    api.reportReadings(CAR_A.vin, readings, getTimeAfter(0.5))

    return car.refreshStore.refreshNow()
}

test("a command is pending, sent when it is accepted, and confirmed by the next state", async () => {
    api.delayResponses("sendCommand", 1000)
    await requestAction("lock")

    expect(await getStatusAt(0)).toBe("pending")
    expect(await getStatusAt(1)).toBe("sent")
    expect(await getStatusAt(6)).toBe("confirmed")
})

test("the lock state changes with one targeted refresh when the result arrives, and not before", async () => {
    await requestAction("lock")
    await advanceTime(1999)
    expect(car.stateStore.state.locked).toBe(false)

    await advanceTime(60_000)
    expect(car.stateStore.state.locked).toBe(true)
    expect(toSeconds(getExteriorReads())).toEqual([2])
})

test.each([1500, 8000])("a car that takes %d ms is confirmed at that moment", async (delayMs) => {
    api.commandDelayMs = delayMs
    await requestAction("lock")

    expect(await getStatusAt(delayMs / 1000)).toBe("confirmed")
})

test("a slow command stays sent until a read shows its effect", async () => {
    api.commandOutcome = "ignored"
    await requestAction("lock")
    expect(await getStatusAt(12)).toBe("sent")

    api.reportReadings(CAR_A.vin, { locked: true })
    expect(await getStatusAt(15)).toBe("confirmed")
})

describe("an unconfirmed command", () => {
    beforeEach(async () => {
        api.commandOutcome = "ignored"
        await requestAction("lock")
    })

    test("times out at 60 s", async () => {
        expect(await getStatusAt(59)).toBe("sent")
        expect(await getStatusAt(60)).toBe("timedOut")
    })

    test("is read every 5 s until it times out, then every 15 s until 3 minutes", async () => {
        await advanceTime(300_000)

        expect(toSeconds(getExteriorReads())).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 75, 90, 105, 120, 135, 150, 165, 180])
    })

    test("is queried for 3 minutes", async () => {
        await advanceTime(300_000)

        expect(toSeconds(api.getCalls("getCommandResult")).at(-1)).toBe(180)
    })

    test("is not sent again", async () => {
        await advanceTime(120_000)

        expect(api.getCalls("sendCommand")).toHaveLength(1)
    })
})

test.each(["flash", "boot"])("%s is confirmed by the maker's result when no field changes", async (type) => {
    api.commandOutcome = "confirmed"
    await requestAction(type)

    expect(await getStatusAt(5)).toBe("confirmed")
})

test("readings that lag behind the maker's confirmation are refreshed until they show the effect", async () => {
    api.commandOutcome = "confirmed"
    await requestAction("lock")
    await advanceTime(12_000)

    api.reportReadings(CAR_A.vin, { locked: true })
    await advanceTime(60_000)

    expect(toSeconds(getExteriorReads())).toEqual([2, 5, 10, 15])
})

test("the refreshes after a confirmation end before 60 s", async () => {
    api.commandOutcome = "confirmed"
    await requestAction("lock")

    await advanceTime(300_000)

    expect(toSeconds(getExteriorReads()).at(-1)).toBe(55)
})

test.each([
    ["delivered", "unchanged"],
    ["ignored", "timedOut"]
])("Lock on a car with an old locked reading, when %s, is %s", async (outcome, expectedStatus) => {
    await syncEarlierReadings({ locked: true })
    api.commandOutcome = outcome
    await requestAction("lock")

    expect(await getStatusAt(60)).toBe(expectedStatus)
})

test.each([
    ["an immediate rejection", () => api.refuseCalls("sendCommand", "carOffline")],
    ["a late rejection", () => (api.commandOutcome = "carOffline")]
])("%s fails the command with a toast that gives the reason", async (_title, causeRejection) => {
    causeRejection()
    await requestAction("lock")

    expect(await getStatusAt(5)).toBe("failed")
    expect(phone.recorded.toasts).toEqual([{ type: "error", title: "Could not lock", detail: "The car is offline. It may have no signal." }])
})

test("a POST that times out is reported as unknown and resolved by id, not sent again", async () => {
    api.delayResponses("sendCommand", 15_000)
    await requestAction("flash")

    expect(await getStatusAt(14)).toBe("pending")
    expect(await getStatusAt(15)).toBe("confirmed")
    expect(phone.recorded.toasts.map(({ type }) => type)).toEqual(["info", "success"])
    expect(api.getCalls("sendCommand")).toHaveLength(1)
})

test.each(["makerTimeout", "timeout", "noConnection", "invalidResponse", "internalError"])(
    "a POST that fails with %s has an unknown outcome, which a later reading confirms",
    async (code) => {
        api.refuseCalls("sendCommand", code)
        await requestAction("lock")
        expect(await getStatusAt(1)).toBe("pending")

        api.reportReadings(CAR_A.vin, { locked: true })
        expect(await getStatusAt(5)).toBe("confirmed")
    }
)

test("a state confirms a command that the server has forgotten", async () => {
    api.delayResponses("sendCommand", 15_000)
    api.refuseCalls("getCommandResult", "commandNotFound")
    await requestAction("lock")

    expect(await getStatusAt(20)).toBe("confirmed")
})

test("after a suspension of 10 minutes the command has timed out, actions are enabled and nothing is sent again", async () => {
    await requestAction("unlock")
    await setForeground(phone, false)

    jest.setSystemTime(getTimeAfter(11))
    await setForeground(phone, true)

    expect(await getStatusAt(600)).toBe("timedOut")
    expect(car.commandStore.getRefusal("lock")).toBeNull()

    await advanceTime(100_000)
    expect(api.getCalls("sendCommand")).toHaveLength(1)
})

test("the reminder follows the estimate that comes 12 s after a new charge limit", async () => {
    await syncEarlierReadings(CHARGING)
    api.commandOutcome = "delivered"
    await requestAction("setChargeLimit", { targetPct: 100 })
    api.reportReadings(CAR_A.vin, { targetPct: 100 })
    await advanceTime(12_000)

    api.reportReadings(CAR_A.vin, { minutesToTarget: 100 })
    await advanceTime(5000)

    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ fireAt: getTimeAfter(91) + 12_000 }])
})

describe("while live", () => {
    beforeEach(async () => {
        root.settingsStore.setLiveUpdates(true)
        await advanceTime()
        api.calls = []
    })

    test.each(["lock", "boot", "flash", "cool"])("the stream confirms %s, and no other request follows", async (type) => {
        await requestAction(type)

        expect(await getStatusAt(2)).toBe("confirmed")

        await advanceTime(90_000)
        expect(api.calls).toMatchObject([{ method: "sendCommand" }])
    })

    test("a targeted refresh starts after 15 s of silence", async () => {
        api.commandOutcome = "ignored"
        await requestAction("lock")

        await advanceTime(15_000)

        expect(api.getCalls("getCarState")).toMatchObject([{ groups: ["exterior"], time: REQUEST_TIME + 15_000 }])
    })

    test.each([
        ["accepts", "confirmed", () => (api.commandOutcome = "ignored")],
        ["rejects", "failed", () => api.refuseCalls("sendCommand", "carInUse")]
    ])("when an event shows the effect and the POST then %s the command, it is %s", async (_title, expectedStatus, setOutcome) => {
        setOutcome()
        api.delayResponses("sendCommand", 1000)
        await requestAction("lock")

        api.reportReadings(CAR_A.vin, { locked: true })

        expect(await getStatusAt(1)).toBe(expectedStatus)
    })
})
