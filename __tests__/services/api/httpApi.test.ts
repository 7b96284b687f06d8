import { createUpdate } from "__tests__/support/carState"
import { CAR_A, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { createHttpApi } from "services/api/httpApi"

const TOKENS = { accountId: "account-1", accessToken: "token-1", refreshToken: "refresh-1", expiresAt: "2027-01-08T11:00:00.000Z" }

const fetchMock = jest.fn()
const api = createHttpApi("https://ursa.test", jest.fn(), fetchMock)

const setResponse = (status, body, headers = {}) =>
    fetchMock.mockResolvedValue(new Response(typeof body === "string" ? body : JSON.stringify(body), { status, headers }))

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
    fetchMock.mockClear().mockRejectedValue(new TypeError("Network request failed"))
})

test("a targeted refresh is a GET with its groups and the bearer token", async () => {
    setResponse(200, createUpdate({ targetPct: 90 }))

    await api.getCarState("token-1", CAR_A.vin, ["chargeLimit", "battery"])

    expect(fetchMock).toHaveBeenCalledWith(
        `https://ursa.test/cars/${CAR_A.vin}/state?groups=chargeLimit,battery`,
        expect.objectContaining({ method: "GET", headers: { Authorization: "Bearer token-1" } })
    )
})

test.each([200, 502])("the Date header of a %d response reaches the clock's listener", async (status) => {
    const listener = jest.fn()
    const unsubscribe = api.subscribeToServerTime(listener)
    setResponse(status, { cars: [] }, { Date: "Fri, 08 Jan 2027 10:00:00 GMT" })

    await Promise.allSettled([api.getCars("token-1")])
    unsubscribe()

    expect(listener).toHaveBeenCalledWith({ serverTime: Date.parse("2027-01-08T10:00:00Z"), requestedAt: Date.now(), respondedAt: Date.now() })
})

test("credentials travel only in the body of a POST", async () => {
    setResponse(200, TOKENS)

    await api.signIn(FAKE_CREDENTIALS)

    expect(fetchMock).toHaveBeenCalledWith(
        "https://ursa.test/auth/sign-in",
        expect.objectContaining({ method: "POST", body: JSON.stringify(FAKE_CREDENTIALS) })
    )
})

test.each([
    ["the server's error", 401, { code: "invalidToken", message: "" }, "invalidToken"],
    ["a proxy's error page", 503, "<html>Unavailable</html>", "invalidResponse"],
    ["a proxy's 401", 401, "<html>Log in to this network</html>", "invalidResponse"],
    ["a gateway's JSON 401 without a code", 401, { message: "Unauthorized" }, "invalidResponse"],
    ["a gateway's JSON 401 with a numeric code", 401, { code: 401, message: "Unauthorized" }, "invalidResponse"],
    ["a gateway's JSON 401 with an upper-case code", 401, { code: "UNAUTHORIZED", message: "Unauthorized" }, "invalidResponse"],
    ["a captive portal's page", 200, "<html>Welcome</html>", "invalidResponse"],
    ["a body of the wrong shape", 200, { cars: [{ vin: "short" }] }, "invalidResponse"]
])("%s gives the matching error code", async (_title, status, body, code) => {
    setResponse(status, body)

    await expect(api.getCars("token-1")).rejects.toMatchObject({ code })
})

test("a rate limit carries its Retry-After", async () => {
    setResponse(429, { code: "makerRateLimited", message: "" }, { "Retry-After": "120" })

    await expect(api.getCars("token-1")).rejects.toMatchObject({ retryAfterMs: 120_000 })
})

test("a network failure is noConnection", async () => {
    await expect(api.getCars("token-1")).rejects.toMatchObject({ code: "noConnection" })
})

test("a slow call times out at 15 s", async () => {
    const handleError = jest.fn()
    fetchMock.mockImplementation((_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)))

    api.getCars("token-1").catch(handleError)
    await jest.advanceTimersByTimeAsync(14_999)
    expect(handleError).not.toHaveBeenCalled()

    await jest.advanceTimersByTimeAsync(1)
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }))
})
