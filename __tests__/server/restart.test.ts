import { createCommand, matchError, startSignedIn, waitUntil } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.parked

describe("server restart", () => {
    it("signs nobody out", async () => {
        const { owner, restartServer } = await startSignedIn()

        await restartServer()

        expect((await owner.getCars()).status).toBe(200)
        expect((await owner.refresh()).status).toBe(200)
    })

    it("ends a live stream, which the same token reopens", async () => {
        const { owner, restartServer } = await startSignedIn()
        const live = await owner.openLive(VIN)

        await restartServer()

        expect((await live.closure).code).toBe(1001)
        expect((await owner.openLive(VIN)).messages[0]).toEqual({ type: "ready" })
    })

    it("releases the maker streams of live connections and unfinished commands", async () => {
        const { owner, control, restartServer } = await startSignedIn()

        control.setCommandBehavior({ statuses: ["accepted"] })
        await owner.openLive(VIN)
        await owner.sendCommand(VIN, createCommand("lock"))
        await restartServer()

        await waitUntil(() => control.openStreams.size === 0)
    })

    it("does not send a command again when its POST is repeated afterwards", async () => {
        const { owner, control, restartServer } = await startSignedIn()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)
        await restartServer()

        expect(await owner.sendCommand(VIN, command)).toMatchObject(matchError(504, "makerTimeout"))
        expect(control.countCalls("command")).toBe(1)
    })
})
