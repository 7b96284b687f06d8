import { buildFromRows, parseTime } from "__tests__/support/charges"
import { describeChargeDate, describeLevels, describeTime } from "components/history/describeCharge"

const NOW = parseTime("10:00")
const UNITS = { clock: "24h" }

test.each([
    ["known", "38% to 80%"],
    ["bounded", "at most 38% to at least 80%"],
    ["estimated", "about 38% to about 80%"]
])("%s levels read %j", (accuracy, expectedText) => {
    expect(describeLevels({ startLevel: { accuracy, pct: 38 }, endLevel: { accuracy, pct: 80 } })).toBe(expectedText)
})

test.each([
    ["08:00", { accuracy: "known" }],
    ["about 08:00", { accuracy: "estimated" }],
    ["before 08:00", { accuracy: "bounded", earliest: null, latest: parseTime("08:00") }],
    ["after 08:00", { accuracy: "bounded", earliest: parseTime("08:00"), latest: null }],
    ["between 08:00 and 09:00", { accuracy: "bounded", earliest: parseTime("08:00"), latest: parseTime("09:00") }]
])("a time reads %j", (expectedText, fields) => {
    expect(describeTime({ time: parseTime("08:00"), ...fields }, NOW, UNITS)).toBe(expectedText)
})

test.each([
    ["01-07 21:00", "01-08 07:00", "Last night"],
    ["01-03 21:00", "01-04 07:00", "Sunday night"],
    ["01-07 07:00", "01-07 21:00", "Yesterday"],
    ["01-03 21:00", "01-06 07:00", "Sunday – Wednesday"],
    ["2026-12-20 21:00", "2026-12-21 07:00", "20 December"]
])("an unseen charge between %s and %s is dated %j", (firstTime, secondTime, expectedText) => {
    const [charge] = buildFromRows([firstTime, 38, "unplugged"], [secondTime, 80, "unplugged"])

    expect(describeChargeDate(charge, NOW, UNITS)).toBe(expectedText)
})

test("a date marks an estimated start", () => {
    expect(describeChargeDate({ startTime: { accuracy: "estimated", time: parseTime("08:05") } }, NOW, UNITS)).toBe("Today about 08:05")
})
