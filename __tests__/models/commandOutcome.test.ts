import { calculateCommandStatus, createEvidence } from "models/commandOutcome"
import { DAY_MS, toIsoTime } from "models/time"

const SENT_AT = Date.parse("2027-01-08T10:00:00Z")
const LOCK = { type: "lock" }
const SET_LIMIT = { type: "setChargeLimit", params: { targetPct: 70 } }
const DELIVERED = { deliveredAt: SENT_AT + 1000, resultReceivedAt: SENT_AT + 1000 }

const createCached = (readings) => ({ readings, reportedAt: SENT_AT - DAY_MS, isDatedByReceipt: false, isCached: true })
const createOldRead = (readings) => ({ ...createCached(readings), isCached: false })
const createNewRead = (readings, delayMs = 2000) => ({ ...createOldRead(readings), reportedAt: SENT_AT + delayMs })

const getStatus = (action, observations, changes = {}) =>
    calculateCommandStatus({
        ...createEvidence({ ...action, createdAt: toIsoTime(SENT_AT) }),
        serverStatus: "sent",
        observations,
        ...changes
    })

describe.each([
    [LOCK, { locked: false }, { locked: true }],
    [{ type: "unlock" }, { locked: true }, { locked: false }],
    [{ type: "boot" }, { locked: true, bootLocked: true }, { locked: true, bootLocked: false }],
    [{ type: "boot" }, { locked: true, bootOpen: false }, { locked: true, bootOpen: true }],
    [{ type: "heat", params: { heatedSeats: [] } }, { climateOn: false }, { climateOn: true }],
    [{ type: "cool", params: {} }, { climateOn: false }, { climateOn: true }],
    [{ type: "stopClimate" }, { climateOn: true }, { climateOn: false }],
    [
        { type: "seatToggle", params: { heatedSeats: ["rearLeft"] } },
        { climateOn: true, rearLeftSeatHeated: false },
        { climateOn: true, rearLeftSeatHeated: true }
    ]
])("%j, from %j to %j", (action, before, after) => {
    test("is confirmed by the change", () => {
        expect(getStatus(action, [createCached(before), createNewRead(after)])).toBe("confirmed")
    })

    test("is not confirmed by a new report of the old value", () => {
        expect(getStatus(action, [createCached(before), createNewRead(before)])).toBe("sent")
    })

    test("is not confirmed by a new report of a value that it already had", () => {
        expect(getStatus(action, [createCached(after), createNewRead(after)])).toBe("sent")
    })
})

test.each([
    [-2000, "confirmed"],
    [-2001, "sent"],
    [180_000, "confirmed"],
    [180_001, "sent"]
])("a change reported %d ms after sending leaves the command %s", (delayMs, expected) => {
    expect(getStatus(LOCK, [createCached({ locked: false }), createNewRead({ locked: true }, delayMs)])).toBe(expected)
})

test("a new report shows no change without an earlier reading", () => {
    expect(getStatus(LOCK, [createNewRead({ locked: true })])).toBe("sent")
})

describe("a change that is dated by its receipt", () => {
    const change = { ...createNewRead({ locked: true }), isDatedByReceipt: true }

    test("confirms nothing against the cache", () => {
        expect(getStatus(LOCK, [createCached({ locked: false }), change])).toBe("sent")
    })

    test("confirms against a read after sending", () => {
        expect(getStatus(LOCK, [createOldRead({ locked: false }), change])).toBe("confirmed")
    })
})

test("a refusal outranks a change", () => {
    expect(getStatus(LOCK, [createCached({ locked: false }), createNewRead({ locked: true })], { serverStatus: "failed" })).toBe("failed")
})

test("unlocking the whole car does not confirm Boot", () => {
    const observations = [createCached({ locked: true, bootLocked: true }), createNewRead({ locked: false, bootLocked: false })]

    expect(getStatus({ type: "boot" }, observations)).toBe("sent")
})

test.each([
    [26, "sent"],
    [18, "confirmed"]
])("Quick Cool during a heating run, with a new report of %d °C, is %s", (requestedTempC, expected) => {
    const observations = [createCached({ climateOn: true, requestedTempC: 26 }), createNewRead({ climateOn: true, requestedTempC })]

    expect(getStatus({ type: "cool", params: {} }, observations)).toBe(expected)
})

describe("a car that is already locked", () => {
    test("is unchanged after the delivery and a read", () => {
        expect(getStatus(LOCK, [createOldRead({ locked: true })], DELIVERED)).toBe("unchanged")
    })

    test("is not assumed from the cache", () => {
        expect(getStatus(LOCK, [createCached({ locked: true })], DELIVERED)).toBe("sent")
    })

    test("is not assumed without the delivery", () => {
        expect(getStatus(LOCK, [createOldRead({ locked: true })])).toBe("sent")
    })

    test("is not assumed when a read contradicts the cache", () => {
        expect(getStatus(LOCK, [createCached({ locked: true }), createNewRead({ locked: false })], DELIVERED)).toBe("sent")
    })
})

test.each([
    ["flash", 0, "sent"],
    ["flash", 5000, "confirmed"],
    ["honk", 5000, "confirmed"],
    ["boot", 5000, "sent"]
])("%s, without a refusal %d ms after its delivery, is %s", (type, delayMs, expected) => {
    expect(getStatus({ type }, [], { ...DELIVERED, resultReceivedAt: DELIVERED.deliveredAt + delayMs })).toBe(expected)
})

describe("a setting", () => {
    test.each([
        [{ targetPct: 70, pendingTargetPct: null }, "confirmed"],
        [{ targetPct: 80, pendingTargetPct: 70 }, "waiting"],
        [{ targetPct: 70, pendingTargetPct: 90 }, "sent"],
        [{ targetPct: 80, pendingTargetPct: null }, "sent"]
    ])("with the read %j is %s", (readings, expected) => {
        expect(getStatus(SET_LIMIT, [createNewRead(readings)])).toBe(expected)
    })

    test("does not time out while it is pending", () => {
        expect(getStatus(SET_LIMIT, [createNewRead({ targetPct: 80, pendingTargetPct: 70 })], { isOverdue: true })).toBe("waiting")
    })

    test("is not confirmed by the maker's success and the cache", () => {
        expect(getStatus(SET_LIMIT, [createCached({ targetPct: 70 })], { serverStatus: "confirmed" })).toBe("sent")
    })
})

test.each([
    ["pending", 29_999, "pending"],
    ["pending", 30_000, "timedOut"],
    ["sent", 30_000, "sent"]
])("a %s command that the server does not know after %d ms is %s", (serverStatus, ageMs, expected) => {
    expect(getStatus(LOCK, [], { serverStatus, notFoundAt: SENT_AT + ageMs })).toBe(expected)
})
