import { createState, createTyres } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { NORMAL_TYRES } from "dev/fakes/cannedData"
import { ALERT_TYPES, alertStatusSchema, listDueProblems, listProblems, markAlerted, trackEvents } from "models/carAlert"

/** Applies the readings that arrive at each minute, and returns the minute of each alert. `ageMinutes` is a reading's age on arrival. */
const listAlertMinutes = (readingsByMinute) => {
    let status = alertStatusSchema.parse({})
    let state

    return Object.entries(readingsByMinute).flatMap(([key, { ageMinutes = 0, ...readings }]) => {
        const minute = Number(key)
        const now = getTimeAfter(minute)
        const previousState = state

        state = createState(readings, getTimeAfter(minute - ageMinutes), previousState)
        status = trackEvents(status, previousState, state, now)
        const alerts = ALERT_TYPES.map((type) => listDueProblems(status, listProblems(type), now)).filter((problems) => problems.length > 0)
        status = markAlerted(status, alerts.flat(), now)

        return alerts.map(() => minute)
    })
}

const RAPID = { chargeState: "charging", chargeKw: 120, batteryPct: 30, targetPct: 80, odometerKm: 1000 }
const STOPPED = { chargeState: "connected", chargeKw: null, batteryPct: 41 }
const TOO_SHORT = { chargeState: "connected", isChargeScheduled: true, isScheduleTooShort: true }
const FAULT = { chargeState: "fault" }
const UNLOCKED = { locked: false, isDriving: false }
const LOCKED = { locked: true, isDriving: false }
const NORMAL = { tyres: NORMAL_TYRES }
const LOW = { tyres: createTyres("rl", "low") }

test.each([
    ["a charging fault alerts once", { 0: FAULT, 5: FAULT }, [0]],
    ["a second charging fault alerts again", { 0: FAULT, 5: { chargeState: "charging" }, 10: FAULT }, [0, 10]],
    ["an unknown charge state does not end a fault", { 0: FAULT, 5: { chargeState: null }, 10: FAULT }, [0]],
    ["a charging fault that is read late alerts once", { 0: { ...FAULT, ageMinutes: 61 }, 5: FAULT }, [0]],
    ["a drive alone does not repeat the alert of an old reading", { 0: { ...FAULT, odometerKm: 1000 }, 60: { odometerKm: 1060 } }, [0]],
    [
        "a late odometer reading of the drive before the fault does not repeat its alert",
        { 0: { odometerKm: 1000 }, 60: FAULT, 75: { odometerKm: 1060, ageMinutes: 20 }, 80: FAULT },
        [60]
    ],

    ["a rapid charge that stops below its limit alerts once", { 0: RAPID, 5: STOPPED, 10: STOPPED }, [5]],
    ["a rapid charge that is reported as done below its limit alerts", { 0: RAPID, 5: { ...STOPPED, chargeState: "done" } }, [5]],
    ["a rapid charge that stops after the owner has got out alerts", { 0: { ...RAPID, isDriving: true }, 5: { ...STOPPED, isDriving: false } }, [5]],
    ["a slow DC charge that stops alerts", { 0: { ...RAPID, chargeKw: 18, chargingType: "dc" }, 5: STOPPED }, [5]],
    ["a restarted rapid charge that stops again alerts again", { 0: RAPID, 5: STOPPED, 10: RAPID, 15: STOPPED }, [5, 15]],
    ["a rapid charge that ends 1% below its limit does not alert", { 0: RAPID, 5: { ...STOPPED, batteryPct: 79 } }, []],
    ["a home charger's pause does not alert", { 0: { ...RAPID, chargeKw: 11 }, 5: STOPPED }, []],
    ["a schedule does not alert", { 0: RAPID, 5: { ...STOPPED, isChargeScheduled: true } }, []],
    ["an unplug does not alert, nor does the next connection", { 0: RAPID, 5: { ...STOPPED, chargeState: "disconnected" }, 7: STOPPED }, []],
    ["a pause at home after an unseen drive from a rapid charger does not alert", { 0: RAPID, 45: { ...STOPPED, odometerKm: 1022 } }, []],
    ["a fault that clears is no second stop", { 0: RAPID, 5: FAULT, 10: STOPPED }, [5]],

    ["a schedule that cannot complete alerts once", { 0: TOO_SHORT, 15: TOO_SHORT }, [0]],
    [
        "the end of that schedule's window does not repeat the alert",
        { 0: TOO_SHORT, 400: { chargeState: "charging", isChargeScheduled: false, isScheduleTooShort: false }, 630: TOO_SHORT },
        [0]
    ],
    ["an unplugged car's schedule does not alert", { 0: { ...TOO_SHORT, chargeState: "disconnected" } }, []],

    ["an unlocked car alerts once, after 10 minutes", { 0: UNLOCKED, 9: UNLOCKED, 10: UNLOCKED, 25: UNLOCKED, 90: UNLOCKED, 105: UNLOCKED }, [10]],
    ["an open window of a locked car alerts", { 0: { ...LOCKED, rearLeftWindowOpen: true }, 10: LOCKED }, [10]],
    ["locking restarts the 10 minutes", { 0: UNLOCKED, 5: LOCKED, 6: UNLOCKED, 15: UNLOCKED, 16: UNLOCKED }, [16]],
    ["the 10 minutes start when the drive ends", { 0: { ...UNLOCKED, isDriving: true }, 20: UNLOCKED, 30: UNLOCKED }, [30]],
    ["a car that is left unlocked again alerts again", { 0: UNLOCKED, 10: UNLOCKED, 11: LOCKED, 12: UNLOCKED, 22: UNLOCKED }, [10, 22]],
    ["a car that may be driving does not alert", { 0: { locked: false }, 10: { locked: false } }, []],
    ["a latest lock reading that is days old alerts", { 0: { ...UNLOCKED, ageMinutes: 4320 } }, [0]],
    ["two unlocked readings an hour apart do not prove 10 minutes", { 0: UNLOCKED, 60: UNLOCKED }, []],
    ["an unknown lock state does not alert", { 0: UNLOCKED, 10: { locked: null } }, []],
    ["an unknown lock state does not end the event", { 0: UNLOCKED, 10: UNLOCKED, 11: { locked: null }, 12: UNLOCKED, 22: UNLOCKED }, [10]],

    ["a new low tyre alerts once", { 0: NORMAL, 5: LOW, 10: LOW }, [5]],
    ["a very low tyre that rises to low does not alert again", { 0: NORMAL, 5: { tyres: createTyres("rl", "veryLow") }, 10: LOW }, [5]],
    ["a drive does not repeat a low tyre's alert", { 0: { ...NORMAL, odometerKm: 1000 }, 5: LOW, 60: { ...LOW, odometerKm: 1060 } }, [5]],
    ["a tyre that is low in the first reading is not new", { 0: LOW, 5: LOW }, []],
    ["another low tyre alerts", { 0: LOW, 5: { tyres: { ...LOW.tyres, fr: LOW.tyres.rl } } }, [5]],
    ["a tyre that is inflated and falls again alerts again", { 0: NORMAL, 5: LOW, 10: NORMAL, 15: LOW }, [5, 15]],
    [
        "a sensor dropout does not repeat the alert",
        { 0: NORMAL, 5: LOW, 6: { tyres: createTyres("rl", "unknown") }, 7: { tyres: null }, 8: LOW },
        [5]
    ],
    ["a low tyre that is read late alerts once", { 0: NORMAL, 200: { ...LOW, ageMinutes: 100 }, 210: LOW }, [200]]
])("%s", (_title, readingsByMinute, expectedMinutes) => {
    expect(listAlertMinutes(readingsByMinute)).toEqual(expectedMinutes)
})
