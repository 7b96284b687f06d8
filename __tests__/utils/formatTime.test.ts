import { START_TIME } from "__tests__/support/phone"
import { MINUTE_MS } from "models/time"
import { formatDuration, formatTime } from "utils/formatTime"

test.each([
    ["2027-01-08T15:40", "24h", "15:40"],
    ["2027-01-08T00:05", "24h", "00:05"],
    ["2027-01-08T15:40", "12h", "3:40\u00a0pm"],
    ["2027-01-08T00:05", "12h", "12:05\u00a0am"],
    ["2027-01-08T12:05", "12h", "12:05\u00a0pm"],
    ["2027-01-07T23:59", "24h", "Thursday 23:59"],
    ["2027-01-10T07:00", "24h", "Sunday 07:00"],
    ["2027-01-02T10:00", "24h", "Saturday 10:00"],
    ["2027-01-01T10:00", "24h", "1 Jan 10:00"],
    ["2026-12-24T10:00", "24h", "24 Dec 2026 10:00"],
    ["2027-07-01T09:00Z", "24h", "1 Jul 10:00"]
])("on Friday 8 January, %s in %s time reads %s", (time, clock, expected) => {
    expect(formatTime(Date.parse(time), START_TIME, { clock })).toBe(expected)
})

test.each([
    [0.2, "1 min"],
    [40, "40 min"],
    [59.7, "1 h"],
    [2105, "35 h 5 min"]
])("%d minutes read %s", (minutes, expected) => {
    expect(formatDuration(minutes * MINUTE_MS)).toBe(expected)
})
