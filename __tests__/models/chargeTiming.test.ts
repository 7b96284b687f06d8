import { CHARGING, createState, createUpdate } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { calculateCompleteAt, trackCompletion } from "models/chargeTiming"
import { mergeCarState } from "models/mergeCarState"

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

describe("a charge to 80% that is to end at minute 40", () => {
    const trackReadings = (readingsByMinute) => {
        let completion = { completeAt: null, completeAtOnLimitRead: null, limitChangedAt: null }
        let state

        for (const [minute, readings] of Object.entries({ 0: { ...CHARGING, targetPct: 80 }, ...readingsByMinute })) {
            const update = createUpdate(readings, getTimeAfter(Number(minute)))
            const previousState = state

            state = mergeCarState(previousState, update)
            completion = trackCompletion(completion, previousState, state, update)
        }

        return completion.completeAt
    }
    const NEW_LIMIT = { targetPct: 100 }

    test.each([
        ["has no time after a limit change", { 5: NEW_LIMIT }, null],
        ["ignores the old estimate a minute after the change", { 5: NEW_LIMIT, 6: { minutesToTarget: 34 } }, null],
        ["takes a different estimate a minute after the change", { 5: NEW_LIMIT, 6: { minutesToTarget: 70 } }, 76],
        ["takes an unchanged estimate 3 minutes after the first read of the change", { 5: NEW_LIMIT, 7: NEW_LIMIT, 8: { minutesToTarget: 32 } }, 40],
        ["keeps a new estimate that was read before the new limit", { 6: { minutesToTarget: 70 }, 20: NEW_LIMIT }, 76]
    ])("%s", (_title, readingsByMinute, expectedMinute) => {
        expect(trackReadings(readingsByMinute)).toBe(expectedMinute && getTimeAfter(expectedMinute))
    })
})
