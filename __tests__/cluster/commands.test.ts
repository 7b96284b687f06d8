import { createClient, createCommand, matchError, waitForAssertion } from "__tests__/support/backend"
import { startCluster, VIN } from "__tests__/support/cluster"

describe("a command id that reaches two processes", () => {
    it("is sent once, and both accept it", async () => {
        const { control, first, second } = await startCluster()
        const command = createCommand("unlock")
        const responses = await Promise.all([first, second, first, second].map((server) => server.sendCommand(VIN, command)))

        expect(responses.map(({ status }) => status)).toEqual(Array(4).fill(202))
        expect(control.countCalls("command")).toBe(1)
    })

    it("gets the maker's rejection from both", async () => {
        const { control, first, second } = await startCluster()
        const command = createCommand("unlock")

        control.setCommandBehavior({ statuses: ["carOffline"] })

        expect(await Promise.all([first.sendCommand(VIN, command), second.sendCommand(VIN, command)])).toMatchObject(
            Array(2).fill(matchError(409, "carOffline"))
        )
    })

    it("is sent by the second after the first met a rejected token", async () => {
        const { control, first, second } = await startCluster()
        const command = createCommand("unlock")

        control.expireTokens("access")
        await first.sendCommand(VIN, command)

        expect((await createClient(second.serverUrl, (await first.refreshTokens()).body).sendCommand(VIN, command)).status).toBe(202)
    })
})

describe("a command's result", () => {
    it("ends a wait on another process", async () => {
        const { control, first, second } = await startCluster()
        const command = createCommand("unlock")

        control.setCommandBehavior({ delayMs: 200 })
        await first.sendCommand(VIN, command)

        expect((await second.callApi("GET", `/cars/${VIN}/commands/${command.id}?waitMs=10000`)).body.status).toBe("confirmed")
    })

    it("reaches a live stream on another process", async () => {
        const { first, second } = await startCluster()
        const live = await second.openLiveStream(VIN)

        await first.sendCommand(VIN, createCommand("unlock"))

        await waitForAssertion(() => expect(live.messages.map(({ command }) => command?.status)).toContain("confirmed"))
    })

    it("is stored by a process that is told to stop before the car answers", async () => {
        const { control, first, second } = await startCluster()
        const command = createCommand("unlock")

        control.setCommandBehavior({ delayMs: 300 })
        await first.sendCommand(VIN, command)
        await first.restartServer()

        expect((await second.getCommandResult(VIN, command.id)).body.status).toBe("confirmed")
    })
})

it("a process sends a command that was created before its own start", async () => {
    const { first } = await startCluster()
    const command = createCommand("unlock")

    await first.restartServer()

    expect((await first.sendCommand(VIN, command)).status).toBe(202)
})
