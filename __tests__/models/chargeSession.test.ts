import { createState } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { advanceChargeSession } from "models/chargeSession"

/** Applies rows of minute, charge state, level and other readings. Returns the finished sessions, then the active one. */
const recordSessions = (...rows) => {
    const sessions = []
    let activeSession = null
    let previousState

    for (const [minute, chargeState, batteryPct, otherReadings] of rows) {
        const state = createState({ chargeState, batteryPct, ...otherReadings }, getTimeAfter(minute))
        const change = advanceChargeSession(activeSession, previousState, state)

        sessions.push(change.finishedSession)
        activeSession = change.activeSession
        previousState = state
    }

    return [...sessions, activeSession]
        .filter(Boolean)
        .map((session) => ({ ...session, levels: session.samples.map(({ batteryPct }) => batteryPct) }))
}

test("an observed charge has its levels and its peak power", () => {
    const sessions = recordSessions(
        [0, "connected", 20],
        [5, "charging", 21, { chargeKw: 150 }],
        [15, "charging", 60, { chargeKw: 90 }],
        [25, "done", 80]
    )

    expect(sessions).toMatchObject([{ levels: [21, 60, 80], peakKw: 150, isStartMissed: false, isEndMissed: false }])
})

test("no power is invented for a charge that reports none", () => {
    expect(recordSessions([0, "charging", 20], [5, "done", 21, { chargeKw: 0 }])).toMatchObject([{ peakKw: null }])
})

test("the start is missed when the first reading is already charging", () => {
    expect(recordSessions([0, "charging", 40])).toMatchObject([{ isStartMissed: true }])
})

test("the start is missed when the idle reading is more than 15 minutes older", () => {
    expect(recordSessions([0, "disconnected", 20], [16, "charging", 40])).toMatchObject([{ isStartMissed: true, levels: [40] }])
})

test("the end is missed when the car is next seen hours later, still plugged in", () => {
    expect(recordSessions([0, "charging", 40], [480, "done", 80])).toMatchObject([{ isEndMissed: true, levels: [40, 80] }])
})

test("the level of a car that is next seen unplugged hours later is not part of the charge", () => {
    expect(recordSessions([0, "charging", 40], [480, "disconnected", 70])).toMatchObject([{ isEndMissed: true, levels: [40] }])
})

test.each([
    ["a lower level", [120, "charging", 30, { odometerKm: 1000 }]],
    ["a higher odometer", [120, "charging", 60, { odometerKm: 1050 }]],
    ["a gap of more than a day", [1441, "charging", 60, { odometerKm: 1000 }]]
])("%s starts another session", (_title, row) => {
    expect(recordSessions([0, "charging", 40, { odometerKm: 1000 }], row)).toMatchObject([{ isEndMissed: true }, { isStartMissed: true }])
})

test("a fall of 2% during a slow charge stays in the session", () => {
    expect(recordSessions([0, "charging", 40], [60, "charging", 38])).toMatchObject([{ levels: [40, 38] }])
})

test("a run of equal levels keeps its first and last sample", () => {
    const [session] = recordSessions(...[0, 1, 2, 3].map((minute) => [minute, "charging", 40]))

    expect(session.samples.map(({ time }) => time)).toEqual([getTimeAfter(0), getTimeAfter(3)])
})

test.each([
    ["a repeated reading", [5, "charging", 40]],
    ["an unknown charge state", [6, null, 41]],
    ["an unknown level", [6, "charging", null]],
    ["a reading that is older than the last sample", [4, "connected", 39]]
])("%s does not change the session", (_title, row) => {
    expect(recordSessions([5, "charging", 40], row, [7, "charging", 42])).toMatchObject([{ levels: [40, 42] }])
})

test("the level of a car that was unplugged but has not moved ends the charge", () => {
    const sessions = recordSessions([0, "charging", 12, { odometerKm: 1000 }], [30, "disconnected", 80, { odometerKm: 1000 }])

    expect(sessions).toMatchObject([{ isEndMissed: true, levels: [12, 80] }])
})
