import { NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { createState } from "__tests__/support/carState"
import { getOverrideCommandType, getUpcomingStart } from "models/scheduledCharge"

const WAITING = { chargeState: "connected", isChargeScheduled: true, chargeSchedule: NIGHT_SCHEDULE }
const CHARGING = { chargeState: "charging", chargingType: "ac", chargeSchedule: NIGHT_SCHEDULE }

const parseTime = (time, day = "08") => Date.parse(`2027-01-${day}T${time}`)

describe("getUpcomingStart", () => {
    test.each([
        ["23:30", parseTime("23:30")],
        ["00:30", parseTime("00:30", "09")]
    ])("at 21:00, a start of %s is its next occurrence", (start, expected) => {
        const state = createState({ ...WAITING, chargeSchedule: { ...NIGHT_SCHEDULE, start } }, parseTime("21:00"))

        expect(getUpcomingStart(state, parseTime("21:00"))).toBe(expected)
    })

    test("a start that passed while the car was silent does not move to the next night", () => {
        expect(getUpcomingStart(createState(WAITING, parseTime("21:00")), parseTime("07:00", "09"))).toBeNull()
    })

    test("a car that waits inside the window follows another schedule", () => {
        expect(getUpcomingStart(createState(WAITING, parseTime("01:00")), parseTime("01:00"))).toBeNull()
    })
})

describe("getOverrideCommandType", () => {
    const getType = (readings, reportTime, time = reportTime) =>
        getOverrideCommandType({ state: createState(readings, parseTime(reportTime)), completeAt: null, failedGroups: [] }, parseTime(time))

    test.each([
        ["a waiting car", WAITING, "21:00", "chargeNow"],
        ["an unplugged car", { ...WAITING, chargeState: "disconnected" }, "21:00", null],
        ["a charge outside the window", CHARGING, "21:00", "resumeSchedule"],
        ["a charge inside the window", CHARGING, "01:00", null],
        ["a DC charge", { ...CHARGING, chargingType: "dc" }, "21:00", null],
        ["a 150 kW charge without a reported type", { ...CHARGING, chargingType: null, chargeKw: 150 }, "21:00", null],
        ["a charge with the schedule off", { ...CHARGING, chargeSchedule: { ...NIGHT_SCHEDULE, isOn: false } }, "21:00", null]
    ])("%s", (_name, readings, time, expected) => {
        expect(getType(readings, time)).toBe(expected)
    })

    test("a charge that was last reported hours ago cannot be undone", () => {
        expect(getType(CHARGING, "03:00", "09:00")).toBeNull()
    })
})
