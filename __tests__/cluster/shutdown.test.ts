import { createCommand, matchError, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { startCluster, VIN } from "__tests__/support/cluster"

const SHORT_REQUEST_TIMINGS = { makerCallTimeoutMs: 100, secondaryCallTimeoutMs: 500 }

it("a stopping process closes its live streams one after another, each with code 1001", async () => {
    const { first } = await startCluster()
    const streams = await Promise.all(Array.from({ length: 10 }, () => first.openLiveStream(VIN)))
    const startedAt = performance.now()
    const restart = first.restartServer()
    const closeEvents = await Promise.all(streams.map(({ closeEvent }) => closeEvent))

    expect(closeEvents).toEqual(Array(10).fill({ code: 1001, reason: "serverShutdown" }))
    expect(performance.now() - startedAt).toBeGreaterThan(200)

    await restart
})

describe("a stopping process stores", () => {
    it("a refresh that outlasts its request", async () => {
        const { control, first, second } = await startCluster({ timings: SHORT_REQUEST_TIMINGS })

        control.addFault({ targets: ["refresh"], delayMs: 1200, count: 1 })

        expect(await first.refreshTokens()).toMatchObject(matchError(504, "makerTimeout"))
        await first.restartServer()

        expect((await second.refreshTokens()).status).toBe(200)
    })

    it("a command result that takes longer than a request", async () => {
        const { control, first, second } = await startCluster({ timings: SHORT_REQUEST_TIMINGS })
        const command = createCommand("unlock")

        control.setCommandBehavior({ delayMs: 1200 })
        await first.sendCommand(VIN, command)
        await first.restartServer()

        expect((await second.getCommandResult(VIN, command.id)).body.status).toBe("confirmed")
    })

    it("a refresh that ended during an outage", async () => {
        const { control, redis, first, second } = await startCluster()

        control.addFault({ targets: ["refresh"], delayMs: 200, count: 1 })

        const response = first.refreshTokens()

        await waitUntil(() => control.countCalls("refresh") === 1)
        redis.setMode("reset")
        await response
        redis.setMode("relay")
        await first.restartServer()

        await waitForAssertion(async () => expect((await second.refreshTokens()).status).toBe(200))
    })
})
