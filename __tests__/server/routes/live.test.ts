import { createCommand, matchError, signIn, startSignedIn, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"
import { liveMessageSchema } from "models/liveMessage"

const VIN = TEST_VINS.parked
const FAST_RESUBSCRIPTION = { timings: { resubscribeDelayMs: 10 } }

const openLiveConnections = (client, vin, connectionCount) => Promise.all(Array.from({ length: connectionCount }, () => client.openLiveStream(vin)))

/** `index` counts the states that follow the initial report of each group. */
const waitForStateUpdate = (live, index = 0) => waitUntil(() => live.getStates()[STATE_GROUPS.length + index])

describe("live stream", () => {
    it("sends ready first", async () => {
        const { owner } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)

        expect(live.messages[0]).toEqual({ type: "ready" })
    })

    it("sends the current state of each group after ready", async () => {
        const { owner } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)
        const states = live.messages.slice(1).map((message) => liveMessageSchema.parse(message).state)
        const reportedGroups = states.flatMap((state) => Object.keys(state.reportedAtByGroup))

        expect(reportedGroups.toSorted()).toEqual(STATE_GROUPS.toSorted())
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
        const live = await owner.openLiveStream(VIN)

        control.updateCar(VIN, { [field]: value })

        expect(await waitForStateUpdate(live)).toMatchObject({ vin: VIN, source: "live", [field]: value })
    })

    it("leaves out a field that a stream message lacks", async () => {
        const { owner, control } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)

        control.updateCar(VIN, { locked: null })

        expect(await waitForStateUpdate(live)).not.toHaveProperty("locked")
    })

    it("relays the results of this car's commands only", async () => {
        const { owner } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)
        const command = createCommand("lock")

        await owner.sendCommand(TEST_VINS.charging, createCommand("flash"))
        await owner.sendCommand(VIN, command)
        await waitUntil(() => live.messages.some((message) => message.command?.status === "confirmed"))

        const relayedResults = live.messages.filter(({ type }) => type === "command").map((message) => message.command)

        expect(relayedResults).toMatchObject([
            { id: command.id, status: "sent", isDelivered: false },
            { id: command.id, status: "sent", isDelivered: true },
            { id: command.id, status: "confirmed" }
        ])
    })

    it("relays changes again after a maker stream ends", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)
        const live = await owner.openLiveStream(VIN)

        control.dropStreams("battery")
        await waitForStateUpdate(live)
        control.updateCar(VIN, { batteryPct: 42 })

        expect((await waitForStateUpdate(live, 1)).batteryPct).toBe(42)
    })

    it("resubscribes only to the maker stream that ends", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)
        const live = await owner.openLiveStream(VIN)

        control.dropStreams("battery")
        await waitForStateUpdate(live)

        expect(control.countCalls("exterior")).toBe(1)
    })

    it("does not resubscribe to a group that the maker refuses", async () => {
        const { owner, control } = await startSignedIn(FAST_RESUBSCRIPTION)

        control.addFault({ targets: ["chargeLimit"], response: "refuse" })
        control.addFault({ targets: ["health"], response: "unavailable" })
        await owner.connectLiveSocket(VIN)
        await waitUntil(() => control.countCalls("health") >= 4)

        expect(control.countCalls("chargeLimit")).toBe(1)
    })

    it("releases every maker stream when the phone disconnects", async () => {
        const { owner, control } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)

        expect(control.openStreams.size).toBe(STATE_GROUPS.length)

        live.socket.terminate()

        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
    })

    it("refuses a request without a WebSocket upgrade", async () => {
        const { owner } = await startSignedIn()

        expect(await owner.callApi("GET", `/cars/${VIN}/live`)).toMatchObject(matchError(400, "invalidRequest"))
    })

    it("disconnects a phone that answers no ping", async () => {
        const { owner } = await startSignedIn({ timings: { heartbeatIntervalMs: 100 } })
        const live = await owner.connectLiveSocket(VIN, { autoPong: false })

        expect((await live.closeEvent).code).toBe(1006)
    })

    it("serves more maker streams than one connection allows", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await openLiveConnections(owner, VIN, 10)
        await openLiveConnections(await signIn(serverUrl, TEST_LOGINS.secondOwner), TEST_VINS.secondOwner, 4)

        expect(Object.keys((await owner.getState(VIN)).body.reportedAtByGroup)).toHaveLength(STATE_GROUPS.length)
    })
})

describe("live connection limit", () => {
    it("closes an account's 11th connection with code 4429", async () => {
        const { owner } = await startSignedIn()

        await openLiveConnections(owner, VIN, 10)

        const live = await owner.connectLiveSocket(VIN)

        expect(await live.closeEvent).toEqual({ code: 4429, reason: "tooManyLiveConnections" })
    })

    it("does not count a closed connection", async () => {
        const { owner, control } = await startSignedIn()
        const [first] = await openLiveConnections(owner, VIN, 10)

        first.socket.close()
        await waitUntil(() => control.openStreams.size === 9 * STATE_GROUPS.length)

        expect((await owner.openLiveStream(VIN)).messages[0]).toEqual({ type: "ready" })
    })
})
