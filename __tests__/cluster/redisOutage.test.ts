import { createClient, createCommand, matchError, requestSignIn, sendRequest, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { startCluster, VIN } from "__tests__/support/cluster"

const SERVICE_UNAVAILABLE = matchError(503, "serviceUnavailable")

describe("while Redis is down", () => {
    it.each(["reset", "ignore"])("a read succeeds (connection mode %s)", async (mode) => {
        const { redis, first } = await startCluster()

        redis.setMode(mode)

        expect((await first.getState(VIN)).status).toBe(200)
    })

    it("a process stays in service and reports that it is degraded", async () => {
        const { redis, first } = await startCluster()

        redis.setMode("reset")

        await waitForAssertion(async () =>
            expect(await sendRequest("GET", `${first.serverUrl}/ready`)).toMatchObject({ status: 200, body: { status: "degraded" } })
        )
    })

    it("a process starts, and relays live state", async () => {
        const { control, redis, first } = await startCluster()

        redis.setMode("reset")
        await first.restartServer()

        const live = await first.openLiveStream(VIN)

        control.updateCar(VIN, { rangeKm: 123 })

        await waitForAssertion(() => expect(live.getStates().at(-1).rangeKm).toBe(123))
    })

    it.each([
        ["a command", ({ first }) => first.sendCommand(VIN, createCommand("unlock"))],
        ["a refresh", ({ first }) => first.refreshTokens()],
        ["a sign-in", ({ first, credentials }) => requestSignIn(first.serverUrl, credentials)]
    ])("%s is refused without a maker call", async (_description, callApi) => {
        const cluster = await startCluster()
        const callCount = cluster.control.countCalls()

        cluster.redis.setMode("reset")

        expect(await callApi(cluster)).toMatchObject(SERVICE_UNAVAILABLE)
        expect(cluster.control.countCalls()).toBe(callCount)
    })

    it("a sign-out still revokes the session at the maker", async () => {
        const { redis, first, second } = await startCluster()

        redis.setMode("reset")

        expect(await first.signOut()).toMatchObject(SERVICE_UNAVAILABLE)
        await waitForAssertion(async () => expect((await second.getCars()).status).toBe(401))
    })

    it("an earlier sign-out still holds", async () => {
        const { control, redis, first, second } = await startCluster()
        const live = await second.openLiveStream(VIN)

        control.addFault({ targets: ["revoke"], response: "unavailable" })
        await first.signOut()
        await live.closeEvent
        redis.setMode("reset")

        expect((await second.getCars()).status).toBe(401)
    })

    it("the outage is logged once", async () => {
        const logLines = []
        const { redis, first } = await startCluster({ logStream: { write: (line) => logLines.push(line) } })

        redis.setMode("reset")
        await first.getCars()
        await first.getCars()

        expect(logLines.filter((line) => line.includes("Redis unavailable"))).toHaveLength(1)
    })
})

describe("when Redis fails during a maker call", () => {
    it("the refresh still returns its tokens", async () => {
        const { control, redis, first, second } = await startCluster()

        control.addFault({ targets: ["refresh"], delayMs: 200 })

        const response = first.refreshTokens()

        await waitUntil(() => control.countCalls("refresh") === 1)
        redis.setMode("reset")

        expect((await createClient(second.serverUrl, (await response).body).getCars()).status).toBe(200)
    })

    it("a lost refresh response is recovered once Redis is back", async () => {
        const { control, redis, first, second } = await startCluster()

        control.addFault({ targets: ["refresh"], delayMs: 200, count: 1 })

        const response = first.refreshTokens()

        await waitUntil(() => control.countCalls("refresh") === 1)
        redis.setMode("reset")
        await response
        redis.setMode("relay")

        await waitForAssertion(async () => expect((await second.refreshTokens()).status).toBe(200))
    })

    it("the command is still reported as sent", async () => {
        const { control, redis, first } = await startCluster()

        control.addFault({ targets: ["command"], delayMs: 200 })

        const response = first.sendCommand(VIN, createCommand("unlock"))

        await waitUntil(() => control.countCalls("command") === 1)
        redis.setMode("reset")

        expect((await response).status).toBe(202)
    })
})

describe("when the reply to a claim is lost", () => {
    it("the refused command can be sent", async () => {
        const { control, redis, first, second } = await startCluster()
        const command = createCommand("unlock")

        redis.loseReplyTo("\r\nNX\r\n")

        expect(await first.sendCommand(VIN, command)).toMatchObject(SERVICE_UNAVAILABLE)
        await waitForAssertion(async () => expect((await second.sendCommand(VIN, command)).status).toBe(202))
        expect(control.countCalls("command")).toBe(1)
    })

    it("the refused refresh can be repeated", async () => {
        const { redis, first, second } = await startCluster()

        redis.loseReplyTo("\r\nNX\r\n")

        expect(await first.refreshTokens()).toMatchObject(SERVICE_UNAVAILABLE)
        expect((await second.refreshTokens()).status).toBe(200)
    })
})

describe("when Redis is back", () => {
    it("a command result from the outage reaches another process", async () => {
        const { control, redis, first, second } = await startCluster()
        const live = await first.openLiveStream(VIN)
        const command = createCommand("unlock")

        control.setCommandBehavior({ delayMs: 300 })
        await first.sendCommand(VIN, command)
        redis.setMode("reset")
        await waitUntil(() => live.messages.some((message) => message.command?.status === "confirmed"))
        redis.setMode("relay")

        await waitForAssertion(async () => expect((await second.getCommandResult(VIN, command.id)).body.status).toBe("confirmed"))
    })

    it("a refused command can be sent", async () => {
        const { control, redis, first } = await startCluster()
        const command = createCommand("unlock")

        redis.setMode("reset")
        await first.sendCommand(VIN, command)
        redis.setMode("relay")

        await waitForAssertion(async () => expect((await first.sendCommand(VIN, command)).status).toBe(202))
        expect(control.countCalls("command")).toBe(1)
    })

    it("a sign-out from the outage closes a live stream on another process", async () => {
        const { control, redis, first, second } = await startCluster({ timings: { signOutRetryDelayMs: 100 } })
        const live = await second.openLiveStream(VIN)

        control.addFault({ targets: ["revoke"], response: "unavailable" })
        redis.setMode("reset")
        await first.signOut()
        redis.setMode("relay")

        expect((await live.closeEvent).code).toBe(4401)
    })
})
