import { createCommand, matchError, startSignedIn, startWithShortTimeouts, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"
import { randomUUID } from "node:crypto"

const VIN = TEST_VINS.parked

const isFinished = ({ status }) => status === "confirmed" || status === "failed"

const sendCommandWithBehavior = async (behavior, type = "lock", params = undefined) => {
    const { owner, control } = await startSignedIn()
    const command = createCommand(type, params)

    control.setCommandBehavior({ delayMs: 0, ...behavior })

    const response = await owner.sendCommand(VIN, command)

    return { owner, control, command, response, waitForCommandResult: (isExpected) => owner.waitForCommandResult(VIN, command.id, isExpected) }
}

const sendCommandWithFault = async (faultResponse) => {
    const { owner, control } = await startSignedIn()
    const command = createCommand("lock")

    control.addFault({ targets: ["command"], response: faultResponse })

    return { owner, control, command, response: await owner.sendCommand(VIN, command) }
}

describe("command result", () => {
    it("is sent when the maker accepts the command", async () => {
        const { response, command } = await sendCommandWithBehavior({ statuses: ["accepted"] })

        expect(response).toMatchObject({ status: 202, body: { id: command.id, status: "sent", isDelivered: false, error: null } })
    })

    it.each(["lock", "boot", "flash"])("is confirmed by the maker's success for %s, although no reading changes", async (type) => {
        const { waitForCommandResult } = await sendCommandWithBehavior({ hasEffect: false }, type)

        expect(await waitForCommandResult(isFinished)).toMatchObject({ status: "confirmed", isDelivered: true })
    })

    it("releases the maker's stream when it is final", async () => {
        const { control, waitForCommandResult } = await sendCommandWithBehavior({ endsStream: false })

        await waitForCommandResult(isFinished)

        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
    })

    it("releases the maker's stream when no final status arrives in time", async () => {
        const { owner, control } = await startSignedIn({ timings: { commandResultTimeoutMs: 500 } })

        control.setCommandBehavior({ statuses: ["accepted"] })
        await owner.sendCommand(VIN, createCommand("lock"))

        expect(control.countCalls("command")).toBe(1)
        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
    })

    it("stays sent after a response timeout, because the car may have acted", async () => {
        const { response } = await sendCommandWithBehavior({ statuses: ["responseTimeout"] })

        expect(response).toMatchObject({ status: 202, body: { status: "sent", error: null } })
    })

    it("stays sent and delivered when the car is already as requested", async () => {
        const { waitForCommandResult } = await sendCommandWithBehavior({ endsStream: true }, "unlock")

        expect((await waitForCommandResult(({ isDelivered }) => isDelivered)).status).toBe("sent")
    })

    it("is confirmed for flash by delivery and a clean end of the stream", async () => {
        const { waitForCommandResult } = await sendCommandWithBehavior({ statuses: ["accepted", "delivered"], endsStream: true }, "flash")

        expect((await waitForCommandResult(isFinished)).status).toBe("confirmed")
    })

    it("leaves the confirmation of setChargeLimit to the new reading", async () => {
        const { owner, waitForCommandResult } = await sendCommandWithBehavior({}, "setChargeLimit", { targetPct: 70 })

        await waitUntil(async () => (await owner.getState(VIN, "?groups=chargeLimit")).body.targetPct === 70)

        expect((await waitForCommandResult(({ isDelivered }) => isDelivered)).status).toBe("sent")
    })

    it("fails with the reason when the maker accepts and then reports the car offline", async () => {
        const { waitForCommandResult } = await sendCommandWithBehavior({ statuses: ["accepted", "carOffline"] })

        expect(await waitForCommandResult(isFinished)).toMatchObject({ status: "failed", error: "carOffline" })
    })

    it.each([
        [1, "doorOpen"],
        [7, "commandRejected"]
    ])("fails when a success carries lockError %i, with the error %s", async (lockError, error) => {
        const { waitForCommandResult } = await sendCommandWithBehavior({ lockError })

        expect(await waitForCommandResult(isFinished)).toMatchObject({ status: "failed", error })
    })

    it("stays sent when the stream is reset after acceptance", async () => {
        const { owner, control, command } = await sendCommandWithBehavior({ statuses: ["accepted"] })

        control.dropStreams("command")
        // This read follows the reset on the same connection.
        await owner.getState(VIN, "?groups=exterior")

        expect((await owner.getCommandResult(VIN, command.id)).body.status).toBe("sent")
    })

    it("is not found for an unknown id", async () => {
        const { owner } = await startSignedIn()

        expect(await owner.getCommandResult(VIN, randomUUID())).toMatchObject(matchError(404, "commandNotFound"))
    })

    it("is not found under another car", async () => {
        const { owner, command } = await sendCommandWithBehavior({})

        expect(await owner.getCommandResult(TEST_VINS.charging, command.id)).toMatchObject(matchError(404, "commandNotFound"))
    })
})

describe("command that certainly had no effect", () => {
    it.each([
        ["carOffline", "carOffline"],
        ["blockedByUsageMode", "carInUse"],
        ["blockedByPrivacy", "blockedByPrivacySetting"],
        ["conflict", "commandConflict"],
        ["carError", "commandRejected"]
    ])("reports the immediate status %s as 409 %s", async (status, code) => {
        expect((await sendCommandWithBehavior({ statuses: [status] })).response).toMatchObject(matchError(409, code))
    })

    it.each([
        ["refuse", 409, "commandRejected"],
        ["rateLimit", 429, "makerRateLimited"]
    ])("reports the fault %s as %i %s", async (fault, status, code) => {
        const { response } = await sendCommandWithFault(fault)

        expect(response).toMatchObject(matchError(status, code))
    })

    it.each([
        ["refuse", "commandRejected"],
        ["rateLimit", "makerRateLimited"]
    ])("has a failed result after the fault %s, with the error %s", async (fault, error) => {
        const { owner, command } = await sendCommandWithFault(fault)

        expect((await owner.getCommandResult(VIN, command.id)).body).toMatchObject({ status: "failed", error })
    })

    it.each(["unavailable", "ignore"])("reports the fault %s of the ownership check as makerUnavailable", async (response) => {
        const { owner, control } = await startSignedIn({ timings: { secondaryCallTimeoutMs: 300 } })

        control.addFault({ targets: ["cars"], response })

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(502, "makerUnavailable"))
        expect(control.countCalls("command")).toBe(0)
    })
})

describe("command with an unknown outcome", () => {
    describe.each(["unavailable", "reset"])("after the fault %s", (fault) => {
        it("is answered with makerTimeout", async () => {
            const { response } = await sendCommandWithFault(fault)

            expect(response).toMatchObject(matchError(504, "makerTimeout"))
        })

        it("stays pending", async () => {
            const { owner, command } = await sendCommandWithFault(fault)

            expect((await owner.getCommandResult(VIN, command.id)).body.status).toBe("pending")
        })

        it("is not retried", async () => {
            const { control } = await sendCommandWithFault(fault)

            expect(control.countCalls("command")).toBe(1)
        })
    })

    it("is makerTimeout when the stream ends without a status", async () => {
        expect((await sendCommandWithBehavior({ statuses: [], endsStream: true })).response).toMatchObject(matchError(504, "makerTimeout"))
    })

    it("gets its result from an answer that arrives after the timeout", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 100 })
        const command = createCommand("lock")

        control.addFault({ targets: ["command"], delayMs: 300 })

        expect(await owner.sendCommand(VIN, command)).toMatchObject(matchError(504, "makerTimeout"))
        expect((await owner.waitForCommandResult(VIN, command.id, isFinished)).status).toBe("confirmed")
    })
})
