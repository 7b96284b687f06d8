import { WORKDAY_VALUES } from "__tests__/support/carSettings"
import { describeNextOccurrence, describeTimerDays } from "components/climateTimers/describeTimer"

const THURSDAY_EVENING = new Date(2027, 0, 7, 21, 4).getTime()

test.each([
    [{}, "Monday to Friday"],
    [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, "Every day"],
    [{ weekdays: [3, 1] }, "Every Mon, Wed"],
    [{ weekdays: [7] }, "Every Sunday"],
    [{ isRepeating: false, weekdays: [7] }, "Once, on Sunday"],
    [{ isRepeating: false, weekdays: [] }, "Once, tomorrow"],
    [{ isRepeating: false, weekdays: [3], isOn: false }, "Once"]
])("the days of %j read %j", (values, expected) => {
    expect(describeTimerDays({ ...WORKDAY_VALUES, ...values }, THURSDAY_EVENING)).toBe(expected)
})

test.each([
    [{}, "Next: tomorrow, in 10 h 26 min"],
    [{ readyAt: "21:30" }, "Next: today, in 26 min"],
    [{ weekdays: [1] }, "Next: on Monday"],
    [{ weekdays: [4] }, "Next: on Thursday next week"]
])("the next occurrence of %j reads %j", (values, expected) => {
    expect(describeNextOccurrence({ ...WORKDAY_VALUES, ...values }, THURSDAY_EVENING)).toBe(expected)
})
