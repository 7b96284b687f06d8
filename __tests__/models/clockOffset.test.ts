import { calculateClockOffset } from "models/clockOffset"
import { HOUR_MS, MINUTE_MS } from "models/time"

const SERVER_TIME = Date.parse("2027-01-08T10:00:00Z")

const createSample = (clockErrorMs, roundTripMs = 200) => {
    const respondedAt = SERVER_TIME + 500 + clockErrorMs

    return { serverTime: SERVER_TIME, requestedAt: respondedAt - roundTripMs, respondedAt }
}

test.each([-1000, 0, 1000])("a clock error of %d ms is ignored", (clockErrorMs) => {
    expect(calculateClockOffset(0, createSample(clockErrorMs))).toBe(0)
})

test.each([-45_000, 5 * MINUTE_MS, HOUR_MS])("a clock error of %d ms is compensated", (clockErrorMs) => {
    expect(calculateClockOffset(0, createSample(clockErrorMs))).toBe(-clockErrorMs)
})

test("the header's rounding does not move an offset", () => {
    expect(calculateClockOffset(-HOUR_MS, createSample(HOUR_MS + 900))).toBe(-HOUR_MS)
})

test("the offset returns to exactly 0 when the device's clock is corrected", () => {
    expect(calculateClockOffset(-HOUR_MS, createSample(400))).toBe(0)
})

test("a response that takes 10 s to arrive is no clock error", () => {
    expect(calculateClockOffset(0, { serverTime: SERVER_TIME, requestedAt: SERVER_TIME, respondedAt: SERVER_TIME + 10_000 })).toBe(0)
})

test.each([
    ["a suspension", HOUR_MS],
    ["a clock that was set back", -HOUR_MS]
])("a request that spans %s changes nothing", (_title, roundTripMs) => {
    expect(calculateClockOffset(45_000, createSample(2 * HOUR_MS, roundTripMs))).toBe(45_000)
})
