import { NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { createState } from "__tests__/support/carState"
import { START_TIME } from "__tests__/support/phone"
import { describeOverviewStatus } from "components/overview/describeOverviewStatus"

test.each([
    ["Parked at Home · charges at 23:30", { chargeState: "connected", isChargeScheduled: true, chargeSchedule: NIGHT_SCHEDULE }, []],
    ["Parked at Home · plugged in", { chargeState: "connected", chargeSchedule: NIGHT_SCHEDULE }, []],
    ["Parked at Home · not plugged in · as of 10:00", { chargeState: "disconnected" }, ["battery"]],
    ["Driving", { chargeState: "disconnected", isDriving: true }, []]
])("the status is %j for %j with the failed groups %j", (expected, readings, failedGroups) => {
    const knowledge = { state: createState(readings), completeAt: null, failedGroups }

    expect(describeOverviewStatus(knowledge, "Home", START_TIME, { clock: "24h" })).toBe(expected)
})
