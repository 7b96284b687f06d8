import { createState } from "__tests__/support/carState"
import { START_TIME } from "__tests__/support/phone"
import { describeService } from "components/health/describeService"
import { DAY_MS } from "models/time"

const describeCountdowns = (daysToService, kmToService, now = START_TIME) =>
    describeService(createState({ daysToService, kmToService }), now, { distance: "km" })

test.each([
    [41, 11580, { figure: { value: "41", unit: "days" }, detail: "or 11,580 km" }],
    [1, null, { summary: "service in 1 day", detail: null }],
    [null, 900, { summary: "service in 900 km", detail: null }],
    [41, 0, { summary: "service due" }],
    [-3, 900, { label: "Service overdue by", figure: { value: "3", unit: "days" } }],
    [41, -120, { label: "Service overdue by", figure: { value: "120", unit: "km" } }]
])("%s days and %s km give %j", (days, km, expected) => {
    expect(describeCountdowns(days, km)).toMatchObject(expected)
})

test("a car that reports neither has no service", () => {
    expect(describeCountdowns(null, null)).toBeNull()
})

test("the days count down while the car is silent", () => {
    expect(describeCountdowns(41, 900, START_TIME + 10 * DAY_MS).summary).toBe("service in 31 days")
})
