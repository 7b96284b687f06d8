import { createUpdate } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { isCommandConfirmed, isRedundantCommandDelivered } from "models/commandConfirmation"
import { DAY_MS, toIsoTime } from "models/time"

const createCommand = (action, initialReadings = {}) => ({
    ...action,
    initialReadings,
    createdAt: toIsoTime(getTimeAfter(-0.25)),
    sentAt: toIsoTime(START_TIME)
})

test.each([
    [{ type: "lock" }, { locked: true }, { locked: false }],
    [{ type: "unlock" }, { locked: false }, { locked: null }],
    [{ type: "boot" }, { locked: true, bootLocked: false }, { bootLocked: true, locked: false }],
    [{ type: "boot" }, { locked: true, bootOpen: true }, { bootOpen: false }],
    [{ type: "heat" }, { climateOn: true }, { climateOn: false }],
    [{ type: "cool" }, { climateOn: true }, { climateOn: null }],
    [{ type: "stopClimate" }, { climateOn: false }, { climateOn: null }],
    [{ type: "setChargeLimit", params: { targetPct: 90 } }, { targetPct: 90 }, { targetPct: 80 }],
    [{ type: "seatToggle", params: { heatedSeats: ["rearLeft"] } }, { climateOn: true, rearLeftSeatHeated: true }, { climateOn: true }]
])("%j is confirmed by %j and not by %j", (action, effect, otherReadings) => {
    expect(isCommandConfirmed(createCommand(action), createUpdate(effect))).toBe(true)
    expect(isCommandConfirmed(createCommand(action), createUpdate(otherReadings))).toBe(false)
})

test.each([
    [2000, true],
    [2001, false],
    [3 * DAY_MS, false]
])("a reading from %d ms before sentAt confirms: %s", (ageMs, expected) => {
    expect(isCommandConfirmed(createCommand({ type: "lock" }), createUpdate({ locked: true }, START_TIME - ageMs))).toBe(expected)
})

test("no reading confirms flash", () => {
    expect(isCommandConfirmed(createCommand({ type: "flash" }), createUpdate({ locked: true, batteryPct: 64 }))).toBe(false)
})

test("Quick Cool during a heating run is confirmed only by the new temperature", () => {
    const command = createCommand({ type: "cool" }, { climateOn: true, requestedTempC: 26 })

    expect(isCommandConfirmed(command, createUpdate({ climateOn: true, requestedTempC: 26 }))).toBe(false)
    expect(isCommandConfirmed(command, createUpdate({ climateOn: true, requestedTempC: 18 }))).toBe(true)
})

test.each([
    { wasLocked: true, isLocked: true, status: "sent", isDelivered: true, expected: true },
    { wasLocked: true, isLocked: true, status: "sent", isDelivered: false, expected: false },
    { wasLocked: true, isLocked: true, status: "failed", isDelivered: true, expected: false },
    { wasLocked: true, isLocked: false, status: "sent", isDelivered: true, expected: false },
    { wasLocked: false, isLocked: true, status: "sent", isDelivered: true, expected: false }
])("delivery alone confirms Lock: %j", ({ wasLocked, isLocked, expected, ...result }) => {
    expect(isRedundantCommandDelivered(createCommand({ type: "lock" }, { locked: wasLocked }), result, { locked: isLocked })).toBe(expected)
})
