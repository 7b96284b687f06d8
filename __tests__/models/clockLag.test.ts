import { CHARGING, createState } from "__tests__/support/carState"
import { getTimeAfter } from "__tests__/support/phone"
import { getReportedAt } from "models/carStatus"
import { correctBatteryTime, trackClockLag } from "models/clockLag"
import { MINUTE_MS } from "models/time"

/** Reports arrive 30 minutes apart, each stamped its entry of `lagsMinutes` earlier, and are read `readDelaysMinutes` after they arrive. */
const getCorrectionMinutes = (lagsMinutes, readDelaysMinutes = [0, 29]) => {
    let clockLag = null
    let state

    lagsMinutes.forEach((lagMinutes, index) => {
        state = createState(CHARGING, getTimeAfter(30 * index - lagMinutes))
        readDelaysMinutes.forEach((delayMinutes) => (clockLag = trackClockLag(clockLag, state, getTimeAfter(30 * index + delayMinutes))))
    })

    return (getReportedAt(correctBatteryTime(state, clockLag), "battery") - getReportedAt(state, "battery")) / MINUTE_MS
}

test("three new reports with the same lag are corrected by its lower bound", () => {
    expect(getCorrectionMinutes([20, 20, 20, 20])).toBe(19)
})

test.each([
    ["two new reports with the same lag", [20, 20, 20]],
    ["late deliveries with different lags", [20, 8, 25, 12, 18]],
    ["a punctual report after late ones", [20, 20, 20, 20, 0]]
])("there is no correction after %s", (_title, lagsMinutes) => {
    expect(getCorrectionMinutes(lagsMinutes)).toBe(0)
})

test("punctual reports that are always read 20 minutes later are not corrected", () => {
    expect(getCorrectionMinutes([0, 0, 0, 0, 0], [20])).toBe(0)
})
