import { createClient, createCommand, matchError, signIn, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { mockServerClock, refreshTokens, requestRefresh } from "__tests__/support/serverSessions"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import fc from "fast-check"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "models/time"

const INVALID_TOKEN = matchError(401, "invalidToken")

describe("lost refresh response", () => {
    it.each([
        ["15 minutes", 15 * MINUTE_MS],
        ["6 days", 6 * DAY_MS]
    ])("is recovered after %s", async (_description, elapsedMs) => {
        const advanceClock = mockServerClock()
        const { serverUrl, owner } = await startSignedIn()

        await owner.refreshTokens()
        advanceClock(elapsedMs)

        expect((await createClient(serverUrl, await refreshTokens(serverUrl, owner.tokens.refreshToken)).getCars()).status).toBe(200)
    })

    it("is forgotten after 7 days", async () => {
        const advanceClock = mockServerClock()
        const { owner } = await startSignedIn()

        await owner.refreshTokens()
        advanceClock(7 * DAY_MS + MINUTE_MS)

        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })
})

describe("full refresh token", () => {
    it("sends commands again after weeks of background refreshes and a restart", async () => {
        const advanceClock = mockServerClock()
        const { serverUrl, owner, restartServer } = await startSignedIn()
        let { background } = owner.tokens

        for (let weekCount = 0; weekCount < 3; weekCount++) {
            background = await refreshTokens(serverUrl, background.refreshToken)
            advanceClock(8 * DAY_MS)
        }

        await restartServer()

        const tokens = await refreshTokens(serverUrl, owner.tokens.refreshToken, background.refreshToken)

        expect((await createClient(serverUrl, tokens).sendCommand(TEST_VINS.parked, createCommand("lock"))).status).toBe(202)
    })

    it("shares one maker call with a concurrent background refresh", async () => {
        const { serverUrl, owner, control } = await startSignedIn()

        await Promise.all([owner.tokens, owner.tokens.background].map(({ refreshToken }) => refreshTokens(serverUrl, refreshToken)))

        expect(control.countCalls("refresh")).toBe(1)
    })

    it("is refused once its successor has been presented", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await refreshTokens(serverUrl, (await owner.refreshTokens()).body.refreshToken)

        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it("stays refused after a restart, even beside the current background token", async () => {
        const { serverUrl, owner, restartServer } = await startSignedIn()
        const { background } = await refreshTokens(serverUrl, (await owner.refreshTokens()).body.refreshToken)

        await restartServer()

        expect(await requestRefresh(serverUrl, owner.tokens.refreshToken, background.refreshToken)).toMatchObject(INVALID_TOKEN)
    })

    it("ignores a malformed backgroundRefreshToken", async () => {
        const { serverUrl, owner } = await startSignedIn()

        expect((await requestRefresh(serverUrl, owner.tokens.refreshToken, "token")).status).toBe(200)
    })

    it("ignores another account's newer backgroundRefreshToken", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const secondOwner = await signIn(serverUrl, TEST_LOGINS.secondOwner)
        const { background } = (await owner.refreshTokens()).body
        const tokens = await refreshTokens(serverUrl, secondOwner.tokens.refreshToken, background.refreshToken)

        expect((await createClient(serverUrl, tokens).getCars()).body.cars).toMatchObject([{ vin: TEST_VINS.secondOwner }])
    })
})

it("no interleaving of refreshes, lost responses, unsaved background pairs and pauses ends the session", async () => {
    const advanceClock = mockServerClock()
    const { serverUrl } = await startTestBackend()
    const stepArbitrary = fc.record({
        scopes: fc.shuffledSubarray(["full", "background"], { minLength: 1 }),
        savedScopes: fc.subarray(["full", "background"]),
        pauseMs: fc.constantFrom(0, 15 * MINUTE_MS, 20 * HOUR_MS)
    })

    const runSteps = async (steps) => {
        const { tokens } = await signIn(serverUrl)
        const savedTokens = { full: tokens.refreshToken, background: tokens.background.refreshToken }

        const refreshAndSave = async (scope, savedScopes) => {
            const newTokens = await refreshTokens(serverUrl, savedTokens[scope], savedTokens.background)
            const pairByScope = scope === "full" ? { full: newTokens, background: newTokens.background } : { background: newTokens }

            savedScopes.forEach((savedScope) => (savedTokens[savedScope] = pairByScope[savedScope]?.refreshToken ?? savedTokens[savedScope]))
            expect((await createClient(serverUrl, newTokens).getState(TEST_VINS.parked, "?groups=odometer")).status).toBe(200)
        }

        for (const { scopes, savedScopes, pauseMs } of steps) {
            await Promise.all(scopes.map((scope) => refreshAndSave(scope, savedScopes)))
            advanceClock(pauseMs)
        }
    }

    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 8 }), runSteps), { seed: 1, numRuns: 12 })
})
