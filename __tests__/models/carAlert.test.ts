import { createTyres, createUpdate } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { NORMAL_TYRES } from "dev/fakes/cannedData"
import { evaluateAlerts, INITIAL_ALERT_STATUS } from "models/carAlert"
import { getCurrentGroups, mergeCarState } from "models/mergeCarState"

/** Applies the readings that arrive at each minute, and returns the minute of each alert. `ageMinutes` is a reading's age on arrival. */
const listAlertMinutes = (readingsByMinute) => {
    let status = INITIAL_ALERT_STATUS
    let state

    return Object.entries(readingsByMinute).flatMap(([key, { ageMinutes = 0, ...readings }]) => {
        const minute = Number(key)
        const update = createUpdate(readings, getTimeAfter(minute - ageMinutes))
        const groups = getCurrentGroups(state, update)

        state = mergeCarState(state, update)
        const evaluation = evaluateAlerts(status, state, groups, getTimeAfter(minute))
        status = evaluation.status

        return evaluation.alerts.map(() => minute)
    })
}

const FAULT = { chargeState: "fault" }
const UNLOCKED = { locked: false, isDriving: false }
const LOCKED = { locked: true, isDriving: false }
const NORMAL = { tyres: NORMAL_TYRES }
const LOW = { tyres: createTyres("rl", "low") }

test.each([
    ["a charging fault alerts once", { 0: FAULT, 5: FAULT }, [0]],
    ["a second charging fault alerts again", { 0: FAULT, 5: { chargeState: "charging" }, 10: FAULT }, [0, 10]],
    ["an unknown charge state does not end a fault", { 0: FAULT, 5: { chargeState: null }, 10: FAULT }, [0]],
    ["an old charging fault waits for a fresh reading", { 0: { ...FAULT, ageMinutes: 61 }, 5: FAULT }, [5]],

    ["an unlocked car alerts once, after 10 minutes", { 0: UNLOCKED, 9: UNLOCKED, 10: UNLOCKED, 25: UNLOCKED, 90: UNLOCKED, 105: UNLOCKED }, [10]],
    ["an open window of a locked car alerts", { 0: { ...LOCKED, rearLeftWindowOpen: true }, 10: LOCKED }, [10]],
    ["locking restarts the 10 minutes", { 0: UNLOCKED, 5: LOCKED, 6: UNLOCKED, 15: UNLOCKED, 16: UNLOCKED }, [16]],
    ["the 10 minutes start when the drive ends", { 0: { ...UNLOCKED, isDriving: true }, 20: UNLOCKED, 30: UNLOCKED }, [30]],
    ["a car that is left unlocked again alerts again", { 0: UNLOCKED, 10: UNLOCKED, 11: LOCKED, 12: UNLOCKED, 22: UNLOCKED }, [10, 22]],
    ["a car that may be driving does not alert", { 0: { locked: false }, 10: { locked: false } }, []],
    ["another group's event is no evidence that the car is still unlocked", { 0: UNLOCKED, 15: { batteryPct: 60 } }, []],
    ["a lock reading that is days old does not alert", { 0: { ...UNLOCKED, ageMinutes: 4320 } }, []],
    ["two unlocked readings an hour apart do not prove 10 minutes", { 0: UNLOCKED, 60: UNLOCKED }, []],
    ["an unknown lock state does not alert", { 0: UNLOCKED, 10: { locked: null } }, []],
    ["an unknown lock state does not end the event", { 0: UNLOCKED, 10: UNLOCKED, 11: { locked: null }, 12: UNLOCKED, 22: UNLOCKED }, [10]],

    ["a new low tyre alerts once", { 0: NORMAL, 5: LOW, 10: LOW, 15: { tyres: createTyres("rl", "veryLow") } }, [5]],
    ["a tyre that is low in the first reading is not new", { 0: LOW, 5: LOW }, []],
    ["another low tyre alerts", { 0: LOW, 5: { tyres: { ...LOW.tyres, fr: LOW.tyres.rl } } }, [5]],
    ["a tyre that is inflated and falls again alerts again", { 0: NORMAL, 5: LOW, 10: NORMAL, 15: LOW }, [5, 15]],
    [
        "a sensor dropout does not repeat the alert",
        { 0: NORMAL, 5: LOW, 6: { tyres: createTyres("rl", "unknown") }, 7: { tyres: null }, 8: LOW },
        [5]
    ],
    ["an old low reading waits for a fresh one", { 0: NORMAL, 200: { ...LOW, ageMinutes: 100 }, 210: LOW }, [210]]
])("%s", (_title, readingsByMinute, expectedMinutes) => {
    expect(listAlertMinutes(readingsByMinute)).toEqual(expectedMinutes)
})

test("an unlocked car raises no alert without a new reading that it is parked", () => {
    expect(listAlertMinutes({ 0: UNLOCKED, 15: { locked: false } })).toEqual([])
})
