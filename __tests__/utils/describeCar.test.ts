import { createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { describeCarStatus, describeChargeState, describeLock } from "utils/describeCar"

const UNITS = { clock: "24h" }

test.each([
    [{ chargeState: "disconnected", isChargeScheduled: true }, "Not plugged in."],
    [{ chargeState: "connected", isChargeScheduled: true }, "Waiting for schedule"],
    [{ chargeState: "connected", isChargeScheduled: false }, "Plugged in · not charging"],
    [{ chargeState: null }, "–"]
])("the charge state %j reads %j", (readings, expected) => {
    expect(describeChargeState(createState(readings))).toBe(expected)
})

test.each([
    ["Charging · complete at 10:40", { chargeState: "charging" }, getTimeAfter(40)],
    ["Charging", { chargeState: "charging" }, null],
    ["Driving", { chargeState: "disconnected", isDriving: true }, null],
    ["Parked", { chargeState: "disconnected" }, null]
])("the status reads %j", (expected, readings, completeAt) => {
    expect(describeCarStatus({ state: createState(readings), completeAt, failedGroups: [] }, START_TIME, UNITS)).toBe(expected)
})

test.each([
    ["Expected to finish 12:00", { chargeState: "charging" }, getTimeAfter(120)],
    ["Was charging · 10:00", { chargeState: "charging" }, getTimeAfter(40)],
    ["Was driving · 10:00", { chargeState: "disconnected", isDriving: true }, null],
    ["Parked", { chargeState: "disconnected" }, null]
])("an hour after the report, the status reads %j", (expected, readings, completeAt) => {
    expect(describeCarStatus({ state: createState(readings), completeAt, failedGroups: [] }, getTimeAfter(60), UNITS)).toBe(expected)
})

test.each([
    ["Parked · as of 10:00", { chargeState: "disconnected" }],
    ["Status unknown", { locked: true }]
])("after a failed battery read, the status reads %j", (expected, readings) => {
    expect(describeCarStatus({ state: createState(readings), completeAt: null, failedGroups: ["battery"] }, START_TIME, UNITS)).toBe(expected)
})

test.each([
    ["Unlocked", false, null],
    ["Lock –", null, null],
    ["Locked as of Thursday 10:00", true, getTimeAfter(-1440)]
])("the lock state reads %j", (expected, locked, outdatedAt) => {
    expect(describeLock(locked, outdatedAt, START_TIME, UNITS)).toBe(expected)
})
