import { createState, createUpdate } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { getReportedAt } from "models/carStatus"
import { filterUpdate } from "models/filterUpdate"
import { mergeCarState } from "models/mergeCarState"
import { buildReportTimes } from "models/reportTimes"

/** Returns the update for a report that the car stamped `carTime` and that the server received at `receivedAt`. */
const createReceivedUpdate = (readings, carTime, receivedAt) => {
    const update = createUpdate(readings)
    const timestamps = Object.keys(update.reportedAtByGroup).map((group) => ({ group, carTime }))

    return { ...update, ...buildReportTimes(timestamps, receivedAt) }
}

const getAcceptedUpdate = (stored, update) => filterUpdate(stored, update, null).update

describe("with a car clock that is an hour ahead", () => {
    const stored = mergeCarState(undefined, createReceivedUpdate({ locked: false }, getTimeAfter(60), START_TIME))

    test("an earlier report that arrives later is rejected", () => {
        expect(getAcceptedUpdate(stored, createReceivedUpdate({ locked: true }, getTimeAfter(50), getTimeAfter(1)))).toBeNull()
    })

    test.each([
        ["a later report", getTimeAfter(61)],
        ["a report after the clock is corrected", getTimeAfter(1)],
        ["a report after the clock is corrected to within seconds", getTimeAfter(1) + 2000]
    ])("%s is accepted", (_title, carTime) => {
        expect(getAcceptedUpdate(stored, createReceivedUpdate({ locked: true }, carTime, getTimeAfter(1))).locked).toBe(true)
    })

    test("a report after the clock is set back by half an hour is accepted", () => {
        expect(getAcceptedUpdate(stored, createReceivedUpdate({ locked: true }, getTimeAfter(35), getTimeAfter(5))).locked).toBe(true)
    })

    test("a frozen position does not replace a later one", () => {
        const parkedState = mergeCarState(undefined, createReceivedUpdate({ lat: 51 }, getTimeAfter(60), START_TIME))

        expect(getAcceptedUpdate(parkedState, createReceivedUpdate({ lat: 52 }, getTimeAfter(35), getTimeAfter(5)))).toBeNull()
    })
})

describe("without a timestamp", () => {
    const getTimeOfSecondRead = (group, firstReadings, secondReadings) => {
        const stored = mergeCarState(undefined, createReceivedUpdate(firstReadings, null, START_TIME))

        return getReportedAt(getAcceptedUpdate(stored, createReceivedUpdate(secondReadings, null, getTimeAfter(60))), group)
    }

    test("an unchanged reading keeps its first time of receipt", () => {
        expect(getTimeOfSecondRead("exterior", { locked: true }, { locked: true })).toBe(START_TIME)
    })

    test("a changed reading takes its own time of receipt", () => {
        expect(getTimeOfSecondRead("exterior", { locked: true }, { locked: false })).toBe(getTimeAfter(60))
    })

    test("an unchanged setting is as new as its read", () => {
        expect(getTimeOfSecondRead("chargeLimit", { targetPct: 80 }, { targetPct: 80 })).toBe(getTimeAfter(60))
    })
})

test.each([
    { fromPct: 88, toPct: 0, minutes: 600 },
    { fromPct: 88, toPct: 3, minutes: 5 }
])("a fall from $fromPct% to $toPct% in $minutes minutes is withheld", ({ fromPct, toPct, minutes }) => {
    expect(getAcceptedUpdate(createState({ batteryPct: fromPct }), createUpdate({ batteryPct: toPct }, getTimeAfter(minutes)))).toBeNull()
})

test.each([
    { fromPct: 88, toPct: 3, minutes: 300 },
    { fromPct: 4, toPct: 0, minutes: 10 }
])("a fall from $fromPct% to $toPct% in $minutes minutes is accepted", ({ fromPct, toPct, minutes }) => {
    expect(getAcceptedUpdate(createState({ batteryPct: fromPct }), createUpdate({ batteryPct: toPct }, getTimeAfter(minutes))).batteryPct).toBe(toPct)
})
