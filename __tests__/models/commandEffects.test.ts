import { addUtcOffset, NIGHT_SCHEDULE, SUNDAY_TIMER, WORKDAY_TIMER, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { showsEffect } from "models/commandDefinitions"

const RUNNING = { climateOn: true, requestedTempC: 22, frontLeftSeatLevel: 1, steeringWheelHeated: false }
const CLOSED_WINDOWS = { frontLeftWindowOpen: false, frontRightWindowOpen: false, rearLeftWindowOpen: false, rearRightWindowOpen: false }

describe.each([
    {
        name: "closing a window whose state is unknown",
        type: "closeWindows",
        before: { ...CLOSED_WINDOWS, rearLeftWindowOpen: null },
        after: CLOSED_WINDOWS
    },
    {
        name: "a higher seat level",
        type: "seatToggle",
        params: { seatLevels: { frontLeft: 2 } },
        before: RUNNING,
        after: { ...RUNNING, frontLeftSeatLevel: 2 }
    },
    {
        name: "a new temperature with the same seats",
        type: "seatToggle",
        params: { tempC: 24, seatLevels: { frontLeft: 1 } },
        before: RUNNING,
        after: { ...RUNNING, requestedTempC: 24 }
    },
    {
        name: "heating the wheel during a run",
        type: "heat",
        params: { tempC: 22, seatLevels: { frontLeft: 1 }, isSteeringWheelHeated: true },
        before: RUNNING,
        after: { ...RUNNING, steeringWheelHeated: true }
    },
    {
        name: "switching the schedule on",
        type: "setChargeSchedule",
        params: addUtcOffset(NIGHT_SCHEDULE),
        before: { chargeSchedule: { ...NIGHT_SCHEDULE, isOn: false } },
        after: { chargeSchedule: NIGHT_SCHEDULE }
    },
    {
        name: "a current limit",
        type: "setCurrentLimit",
        params: { amps: 13 },
        before: { currentLimitAmps: 16, pendingCurrentLimitAmps: 13 },
        after: { currentLimitAmps: 13 }
    },
    {
        name: "adding a copy of a timer",
        type: "saveClimateTimer",
        params: addUtcOffset(WORKDAY_VALUES),
        before: { climateTimers: [WORKDAY_TIMER] },
        after: { climateTimers: [WORKDAY_TIMER, { ...WORKDAY_TIMER, timerId: "copy" }] }
    },
    {
        name: "editing a timer to the values of another",
        type: "saveClimateTimer",
        params: addUtcOffset({ ...SUNDAY_TIMER, ...WORKDAY_VALUES }),
        before: { climateTimers: [WORKDAY_TIMER, SUNDAY_TIMER] },
        after: { climateTimers: [WORKDAY_TIMER, { ...SUNDAY_TIMER, ...WORKDAY_VALUES }] }
    },
    {
        name: "deleting a timer from an unknown list",
        type: "deleteClimateTimer",
        params: { timerId: WORKDAY_TIMER.timerId },
        before: { climateTimers: null },
        after: { climateTimers: [] }
    }
])("$name", ({ type, params, before, after }) => {
    const command = { type, params, initialReadings: before }

    it("is not shown by the unchanged readings", () => {
        expect(showsEffect(command, before)).toBe(false)
    })

    it("is shown by the changed readings", () => {
        expect(showsEffect(command, after)).toBe(true)
    })
})
