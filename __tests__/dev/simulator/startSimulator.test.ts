import { createCommand, matchError, sendRequest, startSignedIn, waitUntil } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.charging

const startWithControl = async () => {
    const backend = await startSignedIn({ timings: { resubscribeDelayMs: 10 } })

    return { ...backend, callControl: (method, path, body) => sendRequest(method, `${backend.simulatorUrl}/control${path}`, { body }) }
}

describe("simulator", () => {
    it("serves a car's image", async () => {
        const { owner } = await startSignedIn()
        const response = await fetch((await owner.getCars()).body.cars[0].imageUrl)

        expect(Buffer.from(await response.arrayBuffer()).toString("ascii", 1, 4)).toBe("PNG")
    })

    it("accepts a refresh token once", async () => {
        const { owner, restartServer } = await startSignedIn()

        await owner.refreshTokens()
        await restartServer()

        expect(await owner.refreshTokens()).toMatchObject(matchError(401, "invalidToken"))
    })

    it("rejects a command while the car executes another", async () => {
        const { owner, control } = await startSignedIn()

        control.setCommandBehavior({ delayMs: 60_000 })
        await owner.sendCommand(VIN, createCommand("unlock"))

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(409, "commandConflict"))
    })

    it.each([
        ["unlock", undefined, { locked: false }],
        ["boot", undefined, { locked: true, bootLocked: false }],
        ["heat", { heatedSeats: ["frontRight"] }, { climateOn: true, requestedTempC: 26, frontRightSeatHeated: true, frontLeftSeatHeated: false }],
        ["setChargeLimit", { targetPct: 100 }, { targetPct: 100, minutesToTarget: 156 }],
        ["setChargeLimit", { targetPct: 60 }, { targetPct: 60, chargeState: "done", batteryPct: 64 }]
    ])("applies %s with %j to the car", async (type, params, expected) => {
        const { owner } = await startSignedIn()
        const command = createCommand(type, params)

        await owner.sendCommand(VIN, command)
        await owner.waitForCommandResult(VIN, command.id, ({ isDelivered }) => isDelivered)

        expect((await owner.getState(VIN)).body).toMatchObject(expected)
    })
})

describe("control endpoint", () => {
    it("changes a car", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("PATCH", `/cars/${VIN}`, { batteryPct: 5, reportedAt: "2020-01-01T00:00:00.000Z" })

        expect((await owner.getState(VIN)).body).toMatchObject({ batteryPct: 5, updatedAt: "2020-01-01T00:00:00.000Z" })
    })

    it("refuses an unknown reading", async () => {
        const { callControl } = await startWithControl()

        expect((await callControl("PATCH", `/cars/${VIN}`, { battery: 5 })).status).toBe(400)
    })

    it("adds and removes a fault", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("POST", "/faults", { response: "unavailable" })
        expect((await owner.getCars()).status).toBe(502)
        await callControl("DELETE", "/faults")
        expect((await owner.getCars()).status).toBe(200)
    })

    it("scripts the answer to commands", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("PUT", "/command-behavior", { statuses: ["carOffline"] })

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(409, "carOffline"))
    })

    it("drops the streams", async () => {
        const { owner, control, callControl } = await startWithControl()

        await owner.openLiveStream(VIN)
        await callControl("DELETE", "/streams")

        await waitUntil(() => control.countCalls("battery") === 2)
    })

    it("expires the access tokens", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("DELETE", "/tokens/access")

        expect((await owner.getCars()).status).toBe(401)
    })
})
