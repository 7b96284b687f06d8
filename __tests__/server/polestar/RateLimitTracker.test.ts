import { toRateLimitError } from "server/polestar/RateLimitTracker"

describe("toRateLimitError", () => {
    beforeAll(() => jest.useFakeTimers({ now: Date.parse("2027-01-01T12:00:00Z") }))
    afterAll(() => jest.useRealTimers())

    it.each([
        ["120", 120_000],
        ["Fri, 01 Jan 2027 12:05:00 GMT", 300_000],
        ["Fri, 01 Jan 2027 11:00:00 GMT", 1000],
        ["", 60_000],
        ["999999", 3_600_000]
    ])("converts Retry-After '%s' to %i ms", (retryAfter, retryAfterMs) => {
        expect(toRateLimitError(retryAfter).retryAfterMs).toBe(retryAfterMs)
    })
})
