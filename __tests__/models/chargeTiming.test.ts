import { CHARGING, createState } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { calculateCompleteAt } from "models/chargeTiming"

test.each([
    { title: "the first estimate counts from the battery's timestamp", stored: null, reported: -5, estimate: 40, expected: 35 },
    { title: "an estimate 3 minutes later keeps the stored time", stored: 40, reported: 0, estimate: 43, expected: 40 },
    { title: "an estimate 3 minutes earlier keeps the stored time", stored: 40, reported: 0, estimate: 37, expected: 40 },
    { title: "an estimate 4 minutes later moves the time", stored: 40, reported: 0, estimate: 44, expected: 44 },
    { title: "an estimate 4 minutes earlier moves the time", stored: 40, reported: 0, estimate: 36, expected: 36 },
    { title: "a missing estimate keeps the stored time", stored: 40, reported: 5, estimate: null, expected: 40 },
    { title: "an estimate of 0 keeps the stored time", stored: 40, reported: 5, estimate: 0, expected: 40 },
    { title: "a missing estimate drops a stored time that has passed", stored: 40, reported: 41, estimate: null, expected: null }
])("$title", ({ stored, reported, estimate, expected }) => {
    const state = createState({ ...CHARGING, minutesToTarget: estimate }, getTimeAfter(reported))

    expect(calculateCompleteAt(stored && getTimeAfter(stored), state)).toBe(expected && getTimeAfter(expected))
})

test.each(["disconnected", "connected", "done", "fault", null] as const)("a leftover estimate gives no time in charge state %s", (chargeState) => {
    expect(calculateCompleteAt(getTimeAfter(40), createState({ chargeState, minutesToTarget: 640 }))).toBeNull()
})

test("a door event does not move the time", () => {
    const state = createState({ frontLeftDoorOpen: true }, getTimeAfter(20), createState(CHARGING))

    expect(calculateCompleteAt(getTimeAfter(40), state)).toBe(getTimeAfter(40))
})

describe("a limit that goes from 80% to 100% at minute 5", () => {
    const chargingState = createState({ ...CHARGING, targetPct: 80 })
    const changedState = createState({ targetPct: 100 }, getTimeAfter(5), chargingState)

    test("clears the stored time", () => {
        expect(calculateCompleteAt(getTimeAfter(40), changedState, chargingState)).toBeNull()
    })

    test.each([
        { title: "ignores the old estimate a minute later", reported: 6, estimate: 34, expected: null },
        { title: "takes a different estimate a minute later", reported: 6, estimate: 70, expected: 76 },
        { title: "takes an unchanged estimate after 3 minutes", reported: 8, estimate: 32, expected: 40 }
    ])("$title", ({ reported, estimate, expected }) => {
        const state = createState({ ...CHARGING, minutesToTarget: estimate }, getTimeAfter(reported), changedState)

        expect(calculateCompleteAt(null, state, changedState)).toBe(expected && getTimeAfter(expected))
    })

    test("keeps a time that the car estimated after the change, when the limit is read late", () => {
        const estimatedState = createState({ ...CHARGING, minutesToTarget: 70 }, getTimeAfter(6), chargingState)
        const state = createState({ targetPct: 100 }, getTimeAfter(5), estimatedState)

        expect(calculateCompleteAt(getTimeAfter(76), state, estimatedState)).toBe(getTimeAfter(76))
    })
})
