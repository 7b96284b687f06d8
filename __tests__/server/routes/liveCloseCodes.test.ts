import { createClient, openSocket, signIn, startSignedIn, startTestBackend, startWithShortTimeouts } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"

const VIN = TEST_VINS.parked
const FAST_RESUBSCRIPTION = { timings: { resubscribeDelayMs: 10 } }

describe("close codes", () => {
    it("is 4401 for a refresh token", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const live = await createClient(serverUrl, { accessToken: owner.tokens.refreshToken }).connectLiveSocket(VIN)

        expect((await live.closeEvent).code).toBe(4401)
    })

    it("is 4401 when the token expires during the stream", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.tokens.accessTokenLifetimeS = 2

        const live = await (await signIn(serverUrl)).connectLiveSocket(VIN)

        expect((await live.closeEvent).code).toBe(4401)
    })

    it("is 4401 when the maker rejects the token at a resubscription", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)
        const live = await owner.openLiveStream(VIN)

        control.expireTokens("access")
        control.dropStreams()

        expect((await live.closeEvent).code).toBe(4401)
    })

    it.each(["{", '{"type":"subscribe"}'])("is 4400 for the first message %s", async (message) => {
        const { serverUrl } = await startTestBackend()
        const live = await openSocket(`${serverUrl}/cars/${VIN}/live`)

        live.socket.send(message)

        expect((await live.closeEvent).code).toBe(4400)
    })

    it("is 4400 when no auth message arrives in time", async () => {
        const { serverUrl } = await startTestBackend({ timings: { liveAuthTimeoutMs: 50 } })

        const live = await openSocket(`${serverUrl}/cars/${VIN}/live`)

        expect((await live.closeEvent).code).toBe(4400)
    })

    it("is 1009 for a message over 16 KiB", async () => {
        const { serverUrl } = await startTestBackend()
        const live = await createClient(serverUrl, { accessToken: "a".repeat(17_000) }).connectLiveSocket(VIN)

        expect((await live.closeEvent).code).toBe(1009)
    })

    it.each([
        ["unavailable", 4502, "makerUnavailable"],
        ["rateLimit", 4429, "makerRateLimited"]
    ])("follows the fault %s of every maker stream with %i, and no ready", async (response, code, reason) => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: STATE_GROUPS, response })

        const live = await owner.connectLiveSocket(VIN)

        expect(await live.closeEvent).toEqual({ code, reason })
        expect(live.messages).toEqual([])
    })

    it("is 4504 when no maker stream sends a first message", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 100 })

        control.addFault({ targets: STATE_GROUPS, response: "ignore" })

        const live = await owner.connectLiveSocket(VIN)

        expect(await live.closeEvent).toEqual({ code: 4504, reason: "makerTimeout" })
    })
})
