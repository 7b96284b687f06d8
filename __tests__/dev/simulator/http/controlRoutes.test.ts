import { createCommand, matchError, sendRequest, startSignedIn, waitForAssertion } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.charging

const startWithControl = async () => {
    const backend = await startSignedIn({ timings: { resubscribeDelayMs: 10 } })

    return { ...backend, callControl: (method, path, body) => sendRequest(method, `${backend.simulatorUrl}/control${path}`, { body }) }
}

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

    it("adds a fault", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("POST", "/faults", { response: "unavailable" })

        expect(await owner.getCars()).toMatchObject(matchError(502, "makerUnavailable"))
    })

    it("removes the faults", async () => {
        const { owner, control, callControl } = await startWithControl()

        control.addFault({ response: "unavailable" })
        await callControl("DELETE", "/faults")

        expect((await owner.getCars()).status).toBe(200)
    })

    it("scripts the answer to commands", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("PUT", "/command-behavior", { statuses: ["carOffline"] })

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(409, "carOffline"))
    })

    it("resets the open streams, so the server subscribes again", async () => {
        const { owner, control, callControl } = await startWithControl()

        await owner.openLiveStream(VIN)
        await callControl("DELETE", "/streams")

        await waitForAssertion(() => expect(control.countCalls("battery")).toBe(2))
    })

    it("expires the access tokens", async () => {
        const { owner, callControl } = await startWithControl()

        await callControl("DELETE", "/tokens/access")

        expect(await owner.getCars()).toMatchObject(matchError(401, "invalidToken"))
    })
})
