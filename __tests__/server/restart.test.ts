import { createCommand, matchError, startSignedIn, waitForAssertion } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.parked

describe("server restart", () => {
    it("keeps an access token valid", async () => {
        const { owner, restartServer } = await startSignedIn()

        await restartServer()

        expect((await owner.getCars()).status).toBe(200)
    })

    it("keeps a refresh token valid", async () => {
        const { owner, restartServer } = await startSignedIn()

        await restartServer()

        expect((await owner.refreshTokens()).status).toBe(200)
    })

    it("closes a live stream with code 1001", async () => {
        const { owner, restartServer } = await startSignedIn()
        const live = await owner.openLiveStream(VIN)

        await restartServer()

        expect((await live.closeEvent).code).toBe(1001)
    })

    it("lets the same token reopen a live stream", async () => {
        const { owner, restartServer } = await startSignedIn()

        await owner.openLiveStream(VIN)
        await restartServer()

        expect((await owner.openLiveStream(VIN)).messages[0]).toEqual({ type: "ready" })
    })

    it("releases the maker streams of a live connection", async () => {
        const { owner, control, restartServer } = await startSignedIn()

        await owner.openLiveStream(VIN)
        expect(control.openStreams.size).toBeGreaterThan(0)

        await restartServer()

        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
    })

    it("releases the maker stream of an unfinished command", async () => {
        const { owner, control, restartServer } = await startSignedIn()

        control.setCommandBehavior({ statuses: ["accepted"] })
        await owner.sendCommand(VIN, createCommand("lock"))
        expect(control.openStreams.size).toBeGreaterThan(0)

        await restartServer()

        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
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
