import { cleanUpAfterTest, sendRequest } from "__tests__/support/backend"

const TIMER_FUNCTION_NAMES = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate", "clearImmediate"]

export const requestRefresh = (serverUrl, refreshToken, backgroundRefreshToken) =>
    sendRequest("POST", `${serverUrl}/auth/refresh`, { body: { refreshToken, backgroundRefreshToken } })

export const requestSignOut = (serverUrl, refreshToken, backgroundRefreshToken) =>
    sendRequest("POST", `${serverUrl}/auth/sign-out`, { body: { refreshToken, backgroundRefreshToken } })

/** Returns the new tokens of a refresh that must succeed. */
export const refreshTokens = async (serverUrl, refreshToken, backgroundRefreshToken) => {
    const response = await requestRefresh(serverUrl, refreshToken, backgroundRefreshToken)

    expect(response).toMatchObject({ status: 200 })

    return response.body
}

/** Returns a function that moves the clocks of a backend in this process forward, until the test ends. Timers stay real. */
export const mockServerClock = () => {
    const readMonotonicTime = performance.now.bind(performance)
    let offsetMs = 0
    const monotonicClock = jest.spyOn(performance, "now").mockImplementation(() => readMonotonicTime() + offsetMs)

    jest.useFakeTimers({ advanceTimers: true, doNotFake: [...TIMER_FUNCTION_NAMES, "nextTick", "queueMicrotask", "hrtime", "performance"] })
    cleanUpAfterTest(() => {
        monotonicClock.mockRestore()
        jest.useRealTimers()
    })

    return (elapsedMs) => {
        offsetMs += elapsedMs
        jest.setSystemTime(Date.now() + elapsedMs)
    }
}
