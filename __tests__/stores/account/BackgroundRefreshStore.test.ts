import { getAccount } from "__tests__/support/appProcess"
import { advanceTime, createPhone, setOnline, silenceErrorLog, startHeadless, startSignedIn } from "__tests__/support/phone"
import { openApp, tryBackgroundRefresh } from "__tests__/support/session"
import { CAR_A } from "dev/fakes/cannedData"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "models/time"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"

const startWithLock = () => startSignedIn(createPhone({ hasPasscode: true }))

/** Ends the process, and lets `durationMs` pass. */
const closeAppFor = (phone, durationMs) => {
    startHeadless(phone)

    return advanceTime(durationMs)
}

test("with default settings, a cold start reads the cars and can reach no token that commands them", async () => {
    const { phone, api } = await startWithLock()

    expect(await tryBackgroundRefresh(phone)).toBe(true)
    expect(new Set(api.calls.map(({ token }) => token))).toEqual(new Set(["background-access-1"]))
    expect([...phone.keychain.storage.items.keys()].sort()).toEqual(["backgroundTokens", "protectedKey", "tokens"])
})

test.each(["command", "live"] as const)("a %s call from a cold start makes no request and keeps the session", async (type) => {
    const { phone } = await startWithLock()
    const root = startHeadless(phone)
    await root.refreshInBackground()
    const request = jest.fn()

    await expect(getAccount(root).apiSession.call(request, type)).rejects.toMatchObject({ code: "insufficientScope" })

    expect(request).not.toHaveBeenCalled()
    expect(root.authStore.accountStore).not.toBeNull()
})

test("the app opens after a month of background refreshes and a server restart", async () => {
    const { phone, api } = await startWithLock()

    for (let day = 0; day < 30; day++) {
        await closeAppFor(phone, DAY_MS)
        await tryBackgroundRefresh(phone)
    }
    api.sessions.clearStoredLinks()

    expect((await openApp(phone)).car.syncStore.errorCode).toBeNull()
})

describe("15 minutes after a background run whose refresh", () => {
    const interruptRefresh = async (runDurationMs) => {
        const { phone, api } = await startWithLock()

        await closeAppFor(phone, HOUR_MS)
        api.delayResponses("refreshTokens", REQUEST_TIMEOUT_MS)
        startHeadless(phone).refreshInBackground()
        await advanceTime(runDurationMs)
        api.delayResponses("refreshTokens", 0)
        await closeAppFor(phone, 15 * MINUTE_MS)

        return phone
    }

    describe.each([
        ["lost its response", REQUEST_TIMEOUT_MS],
        ["was ended with the process", 100]
    ])("%s", (_title, runDurationMs) => {
        test("the next run reads the cars", async () => {
            expect(await tryBackgroundRefresh(await interruptRefresh(runDurationMs))).toBe(true)
        })

        test("the owner is still signed in", async () => {
            expect((await openApp(await interruptRefresh(runDurationMs))).car.syncStore.errorCode).toBeNull()
        })
    })
})

describe("keychain writes that fail after a refresh", () => {
    const failWrites = (phone, failureCount) => {
        const writeSpy = jest.spyOn(phone.keychain, "write")

        silenceErrorLog()
        Array.from({ length: failureCount }, () => writeSpy.mockRejectedValueOnce(new Error("Keystore failure")))
    }

    test.each([1, 3])("are retried after %d failures, so the next launch needs nothing that the server has stored", async (failureCount) => {
        const { phone, api, car } = await startWithLock()
        failWrites(phone, failureCount)
        api.expireAccessTokens()
        await car.refreshStore.refreshNow()
        await advanceTime(5000)

        await closeAppFor(phone, 8 * DAY_MS)

        expect((await openApp(phone)).car.syncStore.errorCode).toBeNull()
    })

    test("are retried before a background run ends", async () => {
        const { phone } = await startWithLock()
        await closeAppFor(phone, HOUR_MS)
        failWrites(phone, 2)
        await tryBackgroundRefresh(phone)

        await closeAppFor(phone, 8 * DAY_MS)

        expect(await tryBackgroundRefresh(phone)).toBe(true)
    })
})

describe("the switch", () => {
    test("removes the background tokens when it is turned off", async () => {
        const { phone, account } = await startWithLock()

        await account.backgroundRefreshStore.setEnabled(false)

        expect([...phone.keychain.storage.items.values()].join()).not.toContain("background-")
    })

    test("keeps later background tokens out of the keychain while it is off", async () => {
        const { phone, api, account, car } = await startWithLock()
        await account.backgroundRefreshStore.setEnabled(false)
        api.expireAccessTokens()

        await car.refreshStore.refreshNow()

        expect(phone.keychain.storage.items.has("backgroundTokens")).toBe(false)
    })

    test("keeps the session when it is turned off while only the background token holds the live maker token", async () => {
        const { phone } = await startWithLock()
        await closeAppFor(phone, HOUR_MS)
        await tryBackgroundRefresh(phone)
        await setOnline(phone, false)

        await (await openApp(phone)).account.backgroundRefreshStore.setEnabled(false)
        await closeAppFor(phone, 8 * DAY_MS)
        await setOnline(phone, true)

        expect((await openApp(phone)).car.syncStore.errorCode).toBeNull()
    })

    test("is paused when it is turned on offline, until the network returns", async () => {
        const { phone, account } = await startWithLock()
        await account.backgroundRefreshStore.setEnabled(false)
        await setOnline(phone, false)

        await account.backgroundRefreshStore.setEnabled(true)
        expect(account.backgroundRefreshStore.status).toBe("paused")

        await setOnline(phone, true)
        expect(account.backgroundRefreshStore.status).toBe("on")
    })
})

describe("a rejected background token", () => {
    const rejectBackgroundToken = async () => {
        const { phone, api } = await startWithLock()
        const root = startHeadless(phone)

        api.expireAccessTokens()
        api.refuseCalls("refreshTokens", "invalidToken")
        await root.refreshInBackground()
        api.acceptCalls("refreshTokens")

        return { phone, root }
    }

    test("pauses background refresh without signing the owner out", async () => {
        const { root } = await rejectBackgroundToken()

        expect(getAccount(root).backgroundRefreshStore.status).toBe("paused")
    })

    test("posts one notification, however many runs follow", async () => {
        const { phone } = await rejectBackgroundToken()

        await tryBackgroundRefresh(phone)
        await tryBackgroundRefresh(phone)

        expect(phone.recorded.alerts).toMatchObject([{ title: "Reminders and alerts are paused" }])
    })

    test("has its notification dismissed when background refresh resumes", async () => {
        const { phone } = await rejectBackgroundToken()

        await openApp(phone)

        expect(phone.recorded.alerts).toEqual([])
    })

    test("keeps its notification while the app is opened offline", async () => {
        const { phone } = await rejectBackgroundToken()
        await setOnline(phone, false)

        await openApp(phone)

        expect(phone.recorded.alerts).toHaveLength(1)
    })

    test("is replaced at the next unlock", async () => {
        const { phone } = await rejectBackgroundToken()

        await openApp(phone)

        expect(await tryBackgroundRefresh(phone)).toBe(true)
    })
})

test.each([-2, 2])("with a phone clock %d hours wrong, each token is refreshed once, when it expires", async (errorHours) => {
    const phone = createPhone({ hasPasscode: true })
    phone.api.phoneClockErrorMs = errorHours * HOUR_MS
    await startSignedIn(phone)

    for (let runIndex = 0; runIndex < 12; runIndex++) {
        await closeAppFor(phone, 15 * MINUTE_MS)
        await tryBackgroundRefresh(phone)
    }

    expect(phone.api.getCalls("refreshTokens")).toHaveLength(3)
    expect(phone.api.calls.filter(({ isAccepted }) => !isAccepted)).toEqual([])
})

test("a rate limit on a background read does not block Lock", async () => {
    const { api, root, car } = await startWithLock()
    api.refuseCalls("getCarState", "makerRateLimited", HOUR_MS)
    await root.refreshInBackground()

    await car.actionStore.requestAction({ type: "lock" })

    expect(api.getCalls("sendCommand")).toMatchObject([{ vin: CAR_A.vin, isAccepted: true }])
})
