import { advanceTime, createPhone, silenceErrorLog } from "__tests__/support/phone"
import { FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { HOUR_MS, MINUTE_MS } from "models/time"
import { ApiSession } from "services/api/ApiSession"
import { TokenRefresher } from "services/tokens/TokenRefresher"
import { TokenVault } from "services/tokens/TokenVault"

const createSession = async () => {
    const { api, keychain, lifecycle } = createPhone()
    const vault = new TokenVault(keychain)
    const controller = new AbortController()
    const onRefreshRejected = jest.fn()
    const shared = { api, lifecycle, signal: controller.signal, getTime: () => Date.now() }
    const tokenRefresher = new TokenRefresher({ ...shared, vault, isBackgroundRefreshOn: () => true, onRefreshRejected })
    const session = new ApiSession({ ...shared, tokenRefresher })

    /** Resolves "success" or the error's code. */
    const callApi = (type = undefined) =>
        session
            .call((_api, accessToken) => api.getCars(accessToken), type)
            .then(
                () => "success",
                (error) => error.code
            )

    await vault.create(await api.signIn(FAKE_CREDENTIALS))
    api.calls = []

    return { api, keychain, lifecycle, vault, controller, onRefreshRejected, callApi }
}

const listSentTokens = (api) => api.calls.map(({ token }) => token)

test("three 401s at once share one refresh, and each request is retried once", async () => {
    const { api, callApi } = await createSession()
    api.expireAccessTokens()
    api.delayResponses("getCars", 100)

    const calls = Promise.all([callApi(), callApi(), callApi()])
    await advanceTime(200)

    expect(await calls).toEqual(["success", "success", "success"])
    expect(listSentTokens(api)).toEqual(["access-1", "access-1", "access-1", "refresh-1", "access-2", "access-2", "access-2"])
})

test("a 401 that arrives after the refresh uses the new token", async () => {
    const { api, callApi } = await createSession()
    api.expireAccessTokens()
    api.delayResponses("getCars", 3000)
    const lateCall = callApi()
    await advanceTime()

    api.delayResponses("getCars", 0)
    await callApi()
    await advanceTime(3000)

    expect(await lateCall).toBe("success")
    expect(api.getCalls("refreshTokens")).toHaveLength(1)
})

test("a token past its expiry time is refreshed before it is used", async () => {
    const { api, callApi } = await createSession()

    await advanceTime(HOUR_MS)
    await callApi()

    expect(listSentTokens(api)).toEqual(["refresh-1", "access-2"])
})

test.each(["timeout", "noConnection", "makerUnavailable"] as const)("a call that fails with %s is not retried", async (code) => {
    const { api, callApi } = await createSession()
    api.refuseCalls("getCars", code)

    expect(await callApi()).toBe(code)
    expect(api.calls).toHaveLength(1)
})

test("a rejected refresh token ends the session", async () => {
    const { api, callApi, onRefreshRejected } = await createSession()
    api.revokeTokens()

    await callApi()

    expect(onRefreshRejected.mock.calls).toEqual([["full"]])
})

test("a 401 after a successful refresh fails the call and keeps the session", async () => {
    const { api, callApi, onRefreshRejected } = await createSession()
    api.refuseCalls("getCars", "invalidToken")

    expect(await callApi()).toBe("makerUnavailable")
    expect(listSentTokens(api)).toEqual(["access-1", "refresh-1", "access-2"])
    expect(onRefreshRejected).not.toHaveBeenCalled()
})

test("refreshes back off while every token is rejected", async () => {
    const { api, callApi } = await createSession()
    const startTime = Date.now()
    api.refuseCalls("getCars", "invalidToken")

    while (Date.now() < startTime + 10 * MINUTE_MS) {
        await callApi()
        await advanceTime(10_000)
    }

    expect(api.getCalls("refreshTokens").map(({ time }) => (time - startTime) / 1000)).toEqual([0, 10, 40, 100, 220, 400, 580])
})

test("a refresh holds background time from before its request", async () => {
    const { api, lifecycle, callApi } = await createSession()
    api.expireAccessTokens()
    api.delayResponses("refreshTokens", 1000)

    callApi()
    await advanceTime()

    expect(lifecycle.isBackgroundTimeExtended).toBe(true)
})

test.each([
    { type: "read", isForeground: true, expectedToken: "access-1" },
    { type: "read", isForeground: false, expectedToken: "background-access-1" },
    { type: "live", isForeground: false, expectedToken: "access-1" },
    { type: "command", isForeground: false, expectedToken: "access-1" }
])("a $type call with isForeground $isForeground uses $expectedToken", async ({ type, isForeground, expectedToken }) => {
    const { api, lifecycle, callApi } = await createSession()
    lifecycle.setForeground(isForeground)

    await callApi(type)

    expect(listSentTokens(api)).toEqual([expectedToken])
})

describe.each(["makerRateLimited", "tooManyRequests"] as const)("after a read fails with %s", (code) => {
    test.each([
        ["read", code],
        ["live", code],
        ["command", "success"]
    ])("a %s call gives %s", async (type, expected) => {
        const { api, callApi } = await createSession()
        api.refuseCalls("getCars", code, HOUR_MS)
        await callApi()
        api.acceptCalls("getCars")

        expect(await callApi(type)).toBe(expected)
    })
})

test.each(["timeout", "noConnection", "invalidResponse", "makerUnavailable"] as const)(
    "a refresh that fails with %s keeps the session",
    async (code) => {
        const { api, callApi, onRefreshRejected } = await createSession()
        api.expireAccessTokens()
        api.refuseCalls("refreshTokens", code)
        expect(await callApi()).toBe(code)

        api.acceptCalls("refreshTokens")

        expect(await callApi()).toBe("success")
        expect(onRefreshRejected).not.toHaveBeenCalled()
    }
)

test("a call succeeds when the keychain cannot store the refreshed tokens", async () => {
    const { api, keychain, callApi } = await createSession()
    silenceErrorLog()
    jest.spyOn(keychain, "write").mockRejectedValue(new Error("Keystore failure"))
    api.expireAccessTokens()

    expect(await callApi()).toBe("success")
})

test("a rate limit without Retry-After does not shorten an earlier one", async () => {
    const { api, callApi } = await createSession()
    api.refuseCalls("getCars", "makerRateLimited")
    api.delayResponses("getCars", 1000)
    callApi()
    await advanceTime()
    api.refuseCalls("getCars", "makerRateLimited", 120_000)
    api.delayResponses("getCars", 0)
    await callApi()

    await advanceTime(2000)
    await callApi()

    expect(api.calls).toHaveLength(2)
})

test.each(["getCars", "refreshTokens"] as const)("a response to %s that arrives after the abort has no effect", async (method) => {
    const { api, vault, controller, callApi } = await createSession()
    api.expireAccessTokens()
    api.delayResponses(method, 1000)
    const call = callApi()
    await advanceTime()

    controller.abort()
    await advanceTime(1000)

    expect(await call).toBe("sessionEnded")
    expect(await vault.loadFullTokens()).toMatchObject({ accessToken: "access-1" })
})
