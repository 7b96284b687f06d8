import { createCommand, matchError, signIn, startSignedIn, waitUntil } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.charging

const startWithTwoAccounts = async () => {
    const backend = await startSignedIn()

    return { ...backend, secondOwner: await signIn(backend.serverUrl, TEST_LOGINS.secondOwner) }
}

describe("another account", () => {
    it.each(["", "?groups=location"])("cannot read the car's state with the query '%s'", async (query) => {
        const { owner, secondOwner } = await startWithTwoAccounts()

        await owner.getState(VIN, query)

        expect(await secondOwner.getState(VIN, query)).toMatchObject(matchError(404, "carNotFound"))
    })

    it("cannot command the car", async () => {
        const { secondOwner, control } = await startWithTwoAccounts()

        expect(await secondOwner.sendCommand(VIN, createCommand("unlock"))).toMatchObject(matchError(404, "carNotFound"))
        expect(control.countCalls("command")).toBe(0)
    })

    it("cannot open the car's live stream", async () => {
        const { owner, secondOwner } = await startWithTwoAccounts()

        await owner.openLiveStream(VIN)

        const live = await secondOwner.connectLiveSocket(VIN)

        expect((await live.closeEvent).code).toBe(4404)
        expect(live.messages).toEqual([])
    })

    it("cannot query a command's result", async () => {
        const { owner, secondOwner } = await startWithTwoAccounts()
        const command = createCommand("flash")

        await owner.sendCommand(VIN, command)

        expect(await secondOwner.getCommandResult(VIN, command.id)).toMatchObject(matchError(404, "commandNotFound"))
    })

    it("cannot obtain a command's result by repeating its id", async () => {
        const { owner, secondOwner } = await startWithTwoAccounts()
        const command = createCommand("flash")

        await owner.sendCommand(VIN, command)

        expect(await secondOwner.sendCommand(VIN, command)).toMatchObject(matchError(404, "carNotFound"))
    })

    it("cannot use up the car's command limit", async () => {
        const { owner, secondOwner } = await startWithTwoAccounts()

        await Promise.all(Array.from({ length: 21 }, () => secondOwner.sendCommand(VIN, createCommand("flash"))))

        expect((await owner.sendCommand(VIN, createCommand("flash"))).status).toBe(202)
    })

    it("receives no command results on the live stream of a shared car", async () => {
        const { owner, secondOwner, control } = await startWithTwoAccounts()

        control.setAccount({ ...TEST_LOGINS.secondOwner, cars: control.findAccount(TEST_LOGINS.owner.email).cars })

        const live = await secondOwner.openLiveStream(VIN)

        await owner.sendCommand(VIN, createCommand("unlock"))
        await waitUntil(() => live.getStates().some(({ locked }) => locked === false))

        expect(live.messages.filter(({ type }) => type === "command")).toEqual([])
    })
})
