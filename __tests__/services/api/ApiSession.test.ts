import { advanceTime, createPhone, silenceErrorLog } from "__tests__/support/phone"
import { FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { HOUR_MS } from "models/time"
import { ApiSession } from "services/api/ApiSession"
import { TokenVault } from "services/tokens/TokenVault"

const createSession = async () => {
    const { api, keychain } = createPhone()
    const vault = new TokenVault(keychain)
    const controller = new AbortController()
    const onSessionExpired = jest.fn()
    const session = new ApiSession(api, vault, controller.signal, onSessionExpired)

    /** Resolves "success" or the error's code. */
    const callApi = () =>
        session
            .call((_api, accessToken) => api.getCars(accessToken))
            .then(
                () => "success",
                (error) => error.code
            )

    await vault.create(await api.signIn(FAKE_CREDENTIALS))
    api.calls = []

    return { api, keychain, vault, controller, onSessionExpired, callApi }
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
    const { api, callApi, onSessionExpired } = await createSession()
    api.revokeTokens()

    await callApi()

    expect(onSessionExpired).toHaveBeenCalledTimes(1)
})

test("a 401 after the refresh ends the session without a second refresh", async () => {
    const { api, callApi, onSessionExpired } = await createSession()
    api.refuseCalls("getCars", "invalidToken")

    await callApi()

    expect(listSentTokens(api)).toEqual(["access-1", "refresh-1", "access-2"])
    expect(onSessionExpired).toHaveBeenCalledTimes(1)
})

test.each(["timeout", "noConnection", "invalidResponse", "makerUnavailable"] as const)(
    "a refresh that fails with %s keeps the session",
    async (code) => {
        const { api, callApi, onSessionExpired } = await createSession()
        api.expireAccessTokens()
        api.refuseCalls("refreshTokens", code)
        expect(await callApi()).toBe(code)

        api.acceptCalls("refreshTokens")

        expect(await callApi()).toBe("success")
        expect(onSessionExpired).not.toHaveBeenCalled()
    }
)

test("a refresh whose response is lost is repeated once, while the server still has its result", async () => {
    const { api, callApi } = await createSession()
    api.expireAccessTokens()
    api.delayResponses("refreshTokens", 15_000)
    silenceErrorLog()

    callApi()
    await advanceTime(59_000)
    expect(listSentTokens(api)).toEqual(["access-1", "refresh-1", "refresh-1"])

    await advanceTime(HOUR_MS)
    expect(api.calls).toHaveLength(3)
})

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
    expect(await vault.loadTokens()).toMatchObject({ accessToken: "access-1" })
})
