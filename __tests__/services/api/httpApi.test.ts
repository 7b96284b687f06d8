import { createUpdate } from "__tests__/support/carState"
import { CAR_A, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { createHttpApi } from "services/api/httpApi"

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

    expect(fetchMock.mock.calls).toMatchObject([
        [`https://ursa.test/cars/${CAR_A.vin}/state?groups=chargeLimit,battery`, { method: "GET", headers: { Authorization: "Bearer token-1" } }]
    ])
})

test("credentials travel only in the body of a POST", async () => {
    await Promise.allSettled([api.signIn(FAKE_CREDENTIALS)])

    expect(fetchMock.mock.calls).toMatchObject([["https://ursa.test/auth/sign-in", { method: "POST", body: JSON.stringify(FAKE_CREDENTIALS) }]])
})

test.each([
    ["the server's error", 401, { code: "invalidToken", message: "" }, "invalidToken"],
    ["a code from a newer server", 409, { code: "newCode", message: "" }, "internalError"],
    ["a proxy's error page", 503, "<html>Unavailable</html>", "invalidResponse"],
    ["a proxy's 401", 401, "<html>Log in to this network</html>", "invalidResponse"],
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
    expect(handleError.mock.calls[0][0].code).toBe("timeout")
})
