import { createClient, createCommand, matchError, startSignedIn, startWithShortTimeouts, waitUntil } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"
import { randomUUID } from "node:crypto"

const VIN = TEST_VINS.parked

const isFinished = ({ status }) => status === "confirmed" || status === "failed"

const sendWithBehavior = async (behavior, type = "lock", params = undefined) => {
    const { owner, control } = await startSignedIn()
    const command = createCommand(type, params)

    control.setCommandBehavior({ delayMs: 0, ...behavior })

    const response = await owner.sendCommand(VIN, command)

    return { owner, control, command, response, waitForResult: (isExpected) => owner.waitForResult(VIN, command.id, isExpected) }
}

describe("command result", () => {
    it("is sent when the maker accepts the command", async () => {
        const { response, command } = await sendWithBehavior({ statuses: ["accepted"] })

        expect(response).toMatchObject({ status: 202, body: { id: command.id, status: "sent", isDelivered: false, error: null } })
    })

    it.each(["lock", "boot", "flash"])("is confirmed by the maker's success for %s, although no reading changes", async (type) => {
        const { waitForResult } = await sendWithBehavior({ hasEffect: false }, type)

        expect(await waitForResult(isFinished)).toMatchObject({ status: "confirmed", isDelivered: true })
    })

    it("releases the maker's stream when it is final", async () => {
        const { control } = await sendWithBehavior({})

        await waitUntil(() => control.openStreams.size === 0)
    })

    it("releases the maker's stream when no final status arrives in time", async () => {
        const { owner, control } = await startSignedIn({ timings: { commandResultTimeoutMs: 500 } })

        control.setCommandBehavior({ statuses: ["accepted"] })
        await owner.sendCommand(VIN, createCommand("lock"))

        await waitUntil(() => control.openStreams.size === 0)
    })

    it("stays sent after a response timeout, because the car may have acted", async () => {
        const { response } = await sendWithBehavior({ statuses: ["responseTimeout"] })

        expect(response).toMatchObject({ status: 202, body: { status: "sent", error: null } })
    })

    it("stays sent and delivered when the car is already as requested", async () => {
        const { waitForResult } = await sendWithBehavior({ endsStream: true }, "unlock")

        expect((await waitForResult(({ isDelivered }) => isDelivered)).status).toBe("sent")
    })

    it("is confirmed for flash by delivery and a clean end of the stream", async () => {
        const { waitForResult } = await sendWithBehavior({ statuses: ["accepted", "delivered"], endsStream: true }, "flash")

        expect((await waitForResult(isFinished)).status).toBe("confirmed")
    })

    it("leaves the confirmation of setChargeLimit to the new reading", async () => {
        const { owner, waitForResult } = await sendWithBehavior({}, "setChargeLimit", { targetPct: 70 })

        await waitUntil(async () => (await owner.getState(VIN, "?groups=chargeLimit")).body.targetPct === 70)

        expect((await waitForResult(({ isDelivered }) => isDelivered)).status).toBe("sent")
    })

    it("fails with the reason when the maker accepts and then reports the car offline", async () => {
        const { waitForResult } = await sendWithBehavior({ statuses: ["accepted", "carOffline"] })

        expect(await waitForResult(isFinished)).toMatchObject({ status: "failed", error: "carOffline" })
    })

    it("stays sent when the stream is reset after acceptance", async () => {
        const { owner, control, command } = await sendWithBehavior({ statuses: ["accepted"] })

        control.dropStreams("command")
        // This read follows the reset on the same connection.
        await owner.getState(VIN, "?groups=exterior")

        expect((await owner.getResult(VIN, command.id)).body.status).toBe("sent")
    })

    it("is not found for an unknown id", async () => {
        const { owner } = await startSignedIn()

        expect(await owner.getResult(VIN, randomUUID())).toMatchObject(matchError(404, "commandNotFound"))
    })

    it("is not found under another car", async () => {
        const { owner, command } = await sendWithBehavior({})

        expect(await owner.getResult(TEST_VINS.charging, command.id)).toMatchObject(matchError(404, "commandNotFound"))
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
        expect((await sendWithBehavior({ statuses: [status] })).response).toMatchObject(matchError(409, code))
    })

    it.each([
        ["refuse", 409, "commandRejected"],
        ["rateLimit", 429, "makerRateLimited"]
    ])("reports the fault %s as %i %s", async (response, status, code) => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        control.addFault({ targets: ["command"], response })

        expect(await owner.sendCommand(VIN, command)).toMatchObject(matchError(status, code))
        expect((await owner.getResult(VIN, command.id)).body).toMatchObject({ status: "failed", error: code })
    })

    it.each(["unavailable", "ignore"])("reports the fault %s of the ownership check as makerUnavailable", async (response) => {
        const { owner, control } = await startSignedIn({ timings: { secondaryCallTimeoutMs: 300 } })

        control.addFault({ targets: ["cars"], response })

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(502, "makerUnavailable"))
        expect(control.countCalls("command")).toBe(0)
    })
})

describe("command with an unknown outcome", () => {
    it.each(["unavailable", "reset"])("is makerTimeout, pending and not retried after the fault %s", async (response) => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")

        control.addFault({ targets: ["command"], response })

        expect(await owner.sendCommand(VIN, command)).toMatchObject(matchError(504, "makerTimeout"))
        expect((await owner.getResult(VIN, command.id)).body.status).toBe("pending")
        expect(control.countCalls("command")).toBe(1)
    })

    it("is makerTimeout when the stream ends without a status", async () => {
        expect((await sendWithBehavior({ statuses: [], endsStream: true })).response).toMatchObject(matchError(504, "makerTimeout"))
    })

    it("gets its result from an answer that arrives after the timeout", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 100 })
        const command = createCommand("lock")

        control.addFault({ targets: ["command"], delayMs: 300 })

        expect(await owner.sendCommand(VIN, command)).toMatchObject(matchError(504, "makerTimeout"))
        expect((await owner.waitForResult(VIN, command.id, isFinished)).status).toBe("confirmed")
    })
})

describe("repeated id", () => {
    it("returns the current result without a second maker call", async () => {
        const { owner, control, command, waitForResult } = await sendWithBehavior({})

        await waitForResult(isFinished)

        expect(await owner.sendCommand(VIN, command)).toMatchObject({ status: 202, body: { status: "confirmed" } })
        expect(control.countCalls("command")).toBe(1)
    })

    it("reaches the maker once when the repeats are concurrent", async () => {
        const { owner, control } = await startSignedIn()
        const command = createCommand("lock")
        const responses = await Promise.all(Array.from({ length: 5 }, () => owner.sendCommand(VIN, command)))

        expect(responses.map(({ status }) => status)).toEqual([202, 202, 202, 202, 202])
        expect(control.countCalls("command")).toBe(1)
    })

    it("is recognized in upper case", async () => {
        const { owner, control, command } = await sendWithBehavior({})

        expect((await owner.sendCommand(VIN, { ...command, id: command.id.toUpperCase() })).status).toBe(202)
        expect(control.countCalls("command")).toBe(1)
    })

    it("is not sent again after an unknown outcome", async () => {
        const { owner, control, command } = await sendWithBehavior({ statuses: [], endsStream: true })

        await owner.sendCommand(VIN, command)

        expect(control.countCalls("command")).toBe(1)
    })

    it("is refused for a different command", async () => {
        const { owner, command } = await sendWithBehavior({})

        expect(await owner.sendCommand(VIN, { ...command, type: "unlock" })).toMatchObject(matchError(400, "invalidRequest"))
    })

    it("is sent when the first attempt ended in a rejected token", async () => {
        const { serverUrl, owner, control } = await startSignedIn()
        const command = createCommand("lock")

        control.expireTokens("access")

        expect((await owner.sendCommand(VIN, command)).status).toBe(401)
        expect((await createClient(serverUrl, (await owner.refresh()).body).sendCommand(VIN, command)).status).toBe(202)
        expect(control.countCalls("command")).toBe(1)
    })
})
