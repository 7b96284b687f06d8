import { startCluster, VIN } from "__tests__/support/cluster"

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
