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
