import { CHARGING } from "__tests__/support/carState"
import { advanceTime, getTimeAfter, setForeground, startSignedIn } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"

/** Each command is requested a minute after the car's last report. */
const REQUEST_TIME = getTimeAfter(1)

let phone, api, root, account

beforeEach(async () => {
    ;({ phone, api, root, account } = await startSignedIn())
    await advanceTime(60_000)
})

const requestAction = (type, params = undefined) => {
    account.commandStore.requestAction(CAR_A.vin, { type, params })

    return advanceTime()
}

const getStatusAt = async (seconds) => {
    await advanceTime(REQUEST_TIME + seconds * 1000 - Date.now())

    return account.commandStore.getTracker(CAR_A.vin).command.status
}

const listCallSeconds = (method) => api.getCalls(method).map(({ time }) => (time - REQUEST_TIME) / 1000)

const syncEarlierReadings = (readings) => {
    api.reportReadings(CAR_A.vin, readings, getTimeAfter(0.5))

    return account.syncStore.refresh()
}

test("a command is pending, sent when it is accepted, and confirmed by the next state", async () => {
    api.delayResponses("sendCommand", 1000)
    await requestAction("lock")

    expect([await getStatusAt(0), await getStatusAt(1), await getStatusAt(6)]).toEqual(["pending", "sent", "confirmed"])
    expect(phone.recorded.toasts).toEqual([{ type: "success", title: "Car locked" }])
})

test("the lock state changes with one targeted refresh at 5 s, and not before", async () => {
    await requestAction("lock")
    await advanceTime(4999)
    expect(account.carStateStore.state.locked).toBe(false)

    await advanceTime(60_000)
    expect(account.carStateStore.state.locked).toBe(true)
    expect(api.getCalls("getCarState")).toMatchObject([{ groups: ["exterior"], time: REQUEST_TIME + 5000 }])
})

test("a slow command stays sent until a read shows its effect", async () => {
    api.commandOutcome = "ignored"
    await requestAction("lock")
    expect(await getStatusAt(12)).toBe("sent")

    api.reportReadings(CAR_A.vin, { locked: true })
    expect(await getStatusAt(15)).toBe("confirmed")
})

test("an unconfirmed command is polled every 5 s and times out at 60 s", async () => {
    const expectedSeconds = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55]
    api.commandOutcome = "ignored"
    await requestAction("lock")

    expect([await getStatusAt(59), await getStatusAt(60), await getStatusAt(120)]).toEqual(["sent", "timedOut", "timedOut"])
    expect(["sendCommand", "getCarState", "getCommandResult"].map(listCallSeconds)).toEqual([[0], expectedSeconds, expectedSeconds])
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

    expect(listCallSeconds("getCarState")).toEqual([5, 10, 15])
})

test("the refreshes after a confirmation end before 60 s", async () => {
    api.commandOutcome = "confirmed"
    await requestAction("lock")

    await advanceTime(300_000)

    expect(listCallSeconds("getCarState").at(-1)).toBe(55)
})

test.each([
    ["delivered", "confirmed"],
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

    expect([await getStatusAt(15), await getStatusAt(20)]).toEqual(["pending", "confirmed"])
    expect(phone.recorded.toasts.map(({ type }) => type)).toEqual(["info", "success"])
    expect(listCallSeconds("sendCommand")).toEqual([0])
})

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

    expect([await getStatusAt(600), account.commandStore.getRefusal(CAR_A.vin, "lock")]).toEqual(["timedOut", null])
    expect([await getStatusAt(700), listCallSeconds("sendCommand")]).toEqual(["timedOut", [0]])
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

        expect([await getStatusAt(2), await getStatusAt(90)]).toEqual(["confirmed", "confirmed"])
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
