import { NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { createState } from "__tests__/support/carState"
import { START_TIME } from "__tests__/support/phone"
import { describeNextStep } from "components/charging/describeCharging"
import { DAY_MS } from "models/time"

const describeReadings = (readings, now = START_TIME) =>
    describeNextStep(createState({ batteryPct: 40, targetPct: 80, ...readings }), now, { clock: "24h" })

test.each([
    ["Plug in to reach the 80% limit", { chargeState: "disconnected" }],
    ["Plug in to reach the limit", { chargeState: "disconnected", targetPct: null }],
    ["Plug in to charge at 23:30", { chargeState: "disconnected", chargeSchedule: NIGHT_SCHEDULE }],
    ["Waiting for the charger", { chargeState: "connected" }],
    ["Starts at the time set in the car", { chargeState: "connected", isChargeScheduled: true }],
    ["Charged to the 80% limit", { chargeState: "done", batteryPct: 80 }],
    ["Below the 80% limit", { chargeState: "done" }],
    [undefined, { chargeState: null }]
])("the next step is %j for %j", (expected, readings) => {
    expect(describeReadings(readings)).toBe(expected)
})

test("a start that passed without a report is in the past tense", () => {
    const readings = { chargeState: "connected", isChargeScheduled: true, chargeSchedule: NIGHT_SCHEDULE }

    expect(describeReadings(readings, START_TIME + DAY_MS)).toBe("Was due to start Friday 23:30")
})
