import { createClient, createCommand, matchError, startSignedIn } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.parked

describe("repeated id", () => {
    it("returns the current result without a second maker call", async () => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)
        await owner.waitForCommandResult(VIN, command.id, ({ status }) => status === "confirmed")

        expect(await owner.sendCommand(VIN, command)).toMatchObject({ status: 202, body: { status: "confirmed" } })
        expect(control.countCalls("command")).toBe(1)
    })

    it("reaches the maker once when the repeats are concurrent", async () => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        await Promise.all(Array.from({ length: 5 }, () => owner.sendCommand(VIN, command)))

        expect(control.countCalls("command")).toBe(1)
    })

    it("is accepted in each of the concurrent requests", async () => {
        const { owner } = await startSignedIn()
        const command = createCommand("lock")
        const responses = await Promise.all(Array.from({ length: 5 }, () => owner.sendCommand(VIN, command)))

        for (const response of responses) {
            expect(response.status).toBe(202)
        }
    })

    it("is recognized in upper case", async () => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)

        expect((await owner.sendCommand(VIN, { ...command, id: command.id.toUpperCase() })).status).toBe(202)
        expect(control.countCalls("command")).toBe(1)
    })

    it("is not sent again after an unknown outcome", async () => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        control.setCommandBehavior({ delayMs: 0, statuses: [], endsStream: true })
        await owner.sendCommand(VIN, command)
        await owner.sendCommand(VIN, command)

        expect(control.countCalls("command")).toBe(1)
    })

    it("is refused for a different command", async () => {
        const { owner } = await startSignedIn()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)

        expect(await owner.sendCommand(VIN, { ...command, type: "unlock" })).toMatchObject(matchError(400, "invalidRequest"))
    })

    it("is sent when the first attempt ended in a rejected token", async () => {
        const { serverUrl, owner, control } = await startSignedIn()
        const command = createCommand("lock")

        control.expireTokens("access")

        expect((await owner.sendCommand(VIN, command)).status).toBe(401)
        expect((await createClient(serverUrl, (await owner.refreshTokens()).body).sendCommand(VIN, command)).status).toBe(202)
        expect(control.countCalls("command")).toBe(1)
    })
})
