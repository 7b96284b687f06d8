import {
    createClient,
    createCommand,
    matchError,
    openSocket,
    signIn,
    startSignedIn,
    startTestBackend,
    startWithShortTimeouts,
    waitUntil
} from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"
import { liveMessageSchema } from "models/liveMessage"

const VIN = TEST_VINS.parked
const FAST_RESUBSCRIPTION = { timings: { resubscribeDelayMs: 10 } }

const openLiveConnections = (client, vin, connectionCount) => Promise.all(Array.from({ length: connectionCount }, () => client.openLive(vin)))

describe("live stream", () => {
    it("sends ready, then the current state of each group", async () => {
        const { owner } = await startSignedIn()
        const [first, ...others] = (await owner.openLive(VIN)).messages.map((message) => liveMessageSchema.parse(message))

        expect(first).toEqual({ type: "ready" })
        expect(others.flatMap(({ state }) => Object.keys(state.reportedAtByGroup)).sort()).toEqual([...STATE_GROUPS].sort())
    })

    it.each([
        ["batteryPct", 0],
        ["targetPct", 60],
        ["locked", true],
        ["climateOn", true],
        ["isServiceDue", true],
        ["odometerKm", 40000],
        ["lat", 50],
        ["isDriving", true]
    ])("relays a change of %s to %j", async (field, value) => {
        const { owner, control } = await startSignedIn()
        const live = await owner.openLive(VIN)

        control.updateCar(VIN, { [field]: value })

        expect(await waitUntil(() => live.getStates()[8])).toMatchObject({ vin: VIN, source: "live", [field]: value })
    })

    it("leaves out a field that a stream message lacks", async () => {
        const { owner, control } = await startSignedIn()
        const live = await owner.openLive(VIN)

        control.updateCar(VIN, { locked: null })

        expect(await waitUntil(() => live.getStates()[8])).not.toHaveProperty("locked")
    })

    it("relays the results of this car's commands only", async () => {
        const { owner } = await startSignedIn()
        const live = await owner.openLive(VIN)
        const command = createCommand("lock")

        await owner.sendCommand(TEST_VINS.charging, createCommand("flash"))
        await owner.sendCommand(VIN, command)
        await waitUntil(() => live.messages.some((message) => message.command?.status === "confirmed"))

        expect(live.messages.flatMap((message) => message.command?.id ?? [])).toEqual([command.id, command.id, command.id])
    })

    it("resubscribes to the one maker stream that ends", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)
        const live = await owner.openLive(VIN)

        control.dropStreams("battery")
        await waitUntil(() => live.getStates()[8])
        control.updateCar(VIN, { batteryPct: 42 })

        expect((await waitUntil(() => live.getStates()[9])).batteryPct).toBe(42)
        expect(control.countCalls("exterior")).toBe(1)
    })

    it("does not resubscribe to a group that the maker refuses", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)

        control.addFault({ targets: ["chargeLimit"], response: "refuse" })
        control.addFault({ targets: ["health"], response: "unavailable" })
        await owner.connectLive(VIN)
        await waitUntil(() => control.countCalls("health") >= 4)

        expect(control.countCalls("chargeLimit")).toBe(1)
    })

    it("releases every maker stream when the phone leaves", async () => {
        const { owner, control } = await startSignedIn()
        const live = await owner.openLive(VIN)

        live.socket.terminate()

        await waitUntil(() => control.openStreams.size === 0)
    })

    it("refuses a request without a WebSocket upgrade", async () => {
        const { owner } = await startSignedIn()

        expect(await owner.call("GET", `/cars/${VIN}/live`)).toMatchObject(matchError(400, "invalidRequest"))
    })

    it("disconnects a phone that answers no ping", async () => {
        const { owner } = await startSignedIn({ timings: { heartbeatIntervalMs: 100 } })
        const live = await owner.connectLive(VIN, { autoPong: false })

        expect((await live.closure).code).toBe(1006)
    })

    it("serves more maker streams than one connection allows", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await openLiveConnections(owner, VIN, 10)
        await openLiveConnections(await signIn(serverUrl, TEST_LOGINS.secondOwner), TEST_VINS.secondOwner, 4)

        expect(Object.keys((await owner.getState(VIN)).body.reportedAtByGroup)).toHaveLength(8)
    })
})

describe("close codes", () => {
    it("is 4401 for a refresh token", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const live = await createClient(serverUrl, { accessToken: owner.tokens.refreshToken }).connectLive(VIN)

        expect((await live.closure).code).toBe(4401)
    })

    it("is 4401 when the token expires during the stream", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.tokens.accessTokenLifetimeS = 2

        const live = await (await signIn(serverUrl)).connectLive(VIN)

        expect((await live.closure).code).toBe(4401)
    })

    it("is 4401 when the maker rejects the token at a resubscription", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)
        const live = await owner.openLive(VIN)

        control.expireTokens("access")
        control.dropStreams("battery")

        expect((await live.closure).code).toBe(4401)
    })

    it.each(["{", '{"type":"subscribe"}'])("is 4400 for the first message %s", async (message) => {
        const { serverUrl } = await startTestBackend()
        const live = await openSocket(`${serverUrl}/cars/${VIN}/live`)

        live.socket.send(message)

        expect((await live.closure).code).toBe(4400)
    })

    it("is 4400 when no auth message arrives in time", async () => {
        const { serverUrl } = await startTestBackend({ timings: { liveAuthTimeoutMs: 50 } })

        expect((await (await openSocket(`${serverUrl}/cars/${VIN}/live`)).closure).code).toBe(4400)
    })

    it("is 1009 for a message over 16 KiB", async () => {
        const { serverUrl } = await startTestBackend()
        const live = await createClient(serverUrl, { accessToken: "a".repeat(17_000) }).connectLive(VIN)

        expect((await live.closure).code).toBe(1009)
    })

    it.each([
        ["unavailable", 4502, "makerUnavailable"],
        ["rateLimit", 4429, "makerRateLimited"]
    ])("follows the fault %s of every maker stream with %i, and no ready", async (response, code, reason) => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: STATE_GROUPS, response })

        const live = await owner.connectLive(VIN)

        expect(await live.closure).toEqual({ code, reason })
        expect(live.messages).toEqual([])
    })

    it("is 4504 when no maker stream sends a first message", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 100 })

        control.addFault({ targets: STATE_GROUPS, response: "ignore" })

        expect(await (await owner.connectLive(VIN)).closure).toEqual({ code: 4504, reason: "makerTimeout" })
    })

    it("is 4429 for an account's 11th connection", async () => {
        const { owner } = await startSignedIn()

        await openLiveConnections(owner, VIN, 10)

        expect(await (await owner.connectLive(VIN)).closure).toEqual({ code: 4429, reason: "tooManyLiveConnections" })
    })

    it("does not count a closed connection towards the limit", async () => {
        const { owner, control } = await startSignedIn()
        const [first] = await openLiveConnections(owner, VIN, 10)

        first.socket.close()
        await waitUntil(() => control.openStreams.size === 9 * STATE_GROUPS.length)

        expect((await owner.openLive(VIN)).messages[0]).toEqual({ type: "ready" })
    })
})
