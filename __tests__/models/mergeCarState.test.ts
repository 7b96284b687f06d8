import { createState, createUpdate } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { calculateCompleteAt } from "models/chargeTiming"
import { getClimateEndTime } from "models/freshness"
import { mergeCarState } from "models/mergeCarState"
import { toIsoTime } from "models/time"

const storedState = createState({ batteryPct: 88, rangeKm: 400, locked: true })

test("a response without a battery payload keeps the level and its age", () => {
    expect(createState({ locked: false }, getTimeAfter(60), storedState)).toMatchObject({ batteryPct: 88, updatedAt: toIsoTime(START_TIME) })
})

test("a real fall through 2, 1 and 0 gives 0%", () => {
    const state = [2, 1, 0].reduce((previous, batteryPct, index) => createState({ batteryPct }, getTimeAfter(index + 1), previous), storedState)

    expect(state.batteryPct).toBe(0)
})

test("a reading that no update has carried is unknown", () => {
    expect(storedState).toMatchObject({ odometerKm: null, targetPct: null, climateOn: null, tyres: null })
})

test("an absent field of a current group keeps its stored value", () => {
    expect(createState({ batteryPct: 87 }, getTimeAfter(1), storedState).rangeKm).toBe(400)
})

describe("a partial message without the remaining time", () => {
    test("does not move the end of a charge", () => {
        const state = createState({ batteryPct: 70 }, getTimeAfter(20), createState({ chargeState: "charging", minutesToTarget: 40 }))

        expect(calculateCompleteAt(getTimeAfter(40), state)).toBe(getTimeAfter(40))
    })

    test("does not move the end of a climate run", () => {
        const state = createState({ cabinTempC: 19 }, getTimeAfter(20), createState({ climateOn: true, climateMinutesLeft: 30 }))

        expect(getClimateEndTime(state)).toBe(getTimeAfter(30))
    })
})

test("null replaces a stored value", () => {
    expect(createState({ locked: null }, getTimeAfter(1), storedState).locked).toBeNull()
})

test("only the group that is older than the stored one is skipped", () => {
    const reportedAtByGroup = { battery: toIsoTime(getTimeAfter(-1)), exterior: toIsoTime(getTimeAfter(1)) }
    const update = { ...createUpdate({ batteryPct: 50, locked: false }), reportedAtByGroup }

    expect(mergeCarState(storedState, update)).toMatchObject({ batteryPct: 88, locked: false })
})

test("a group with an unchanged timestamp is applied", () => {
    expect(createState({ locked: false }, START_TIME, storedState).locked).toBe(false)
})
