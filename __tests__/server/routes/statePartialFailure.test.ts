import { matchError, startSignedIn, startWithShortTimeouts, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"

const VIN = TEST_VINS.charging

const getMissingGroups = ({ body }) => STATE_GROUPS.filter((group) => !(group in body.reportedAtByGroup))

describe("partial failure", () => {
    it("leaves out a group that has no payload", async () => {
        const { owner, control } = await startSignedIn()

        control.removePayload(VIN, "battery")

        const response = await owner.getState(VIN)

        expect(getMissingGroups(response)).toEqual(["battery"])
        expect(response.body).not.toHaveProperty("batteryPct")
    })

    it("returns the battery when the odometer is absent and the charge limit is refused", async () => {
        const { owner, control } = await startSignedIn()

        control.removePayload(VIN, "odometer")
        control.addFault({ targets: ["chargeLimit"], response: "refuse" })

        const response = await owner.getState(VIN)

        expect(response.body.batteryPct).toBe(64)
        expect(getMissingGroups(response)).toEqual(["chargeLimit", "odometer"])
    })

    it("names the groups that fail, and not those that the car lacks", async () => {
        const { owner, control } = await startSignedIn()

        control.removePayload(VIN, "odometer")
        control.addFault({ targets: ["chargeLimit"], response: "refuse" })
        control.addFault({ targets: ["exterior", "location"], response: "unavailable" })

        expect((await owner.getState(VIN)).body.failedGroups).toEqual(["exterior", "location"])
    })

    it("leaves out a group that never answers", async () => {
        const { owner, control } = await startSignedIn({ timings: { makerCallTimeoutMs: 2000 } })

        control.addFault({ targets: ["health"], response: "ignore" })

        expect(getMissingGroups(await owner.getState(VIN))).toEqual(["health"])
    })

    it("cancels the call of a group that never answers", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 300 })

        // A timeout during discovery precedes the call.
        await waitUntil(async () => (await owner.getCars()).status === 200)
        control.addFault({ targets: ["health"], response: "ignore" })
        await owner.getState(VIN, "?groups=health")
        await waitUntil(() => control.countCalls("health") > 0)

        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
    })

    it("retries a read whose stream is reset", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["battery"], response: "reset", count: 1 })

        expect(getMissingGroups(await owner.getState(VIN))).toEqual([])
    })

    it("fails when every group fails", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: STATE_GROUPS, response: "unavailable" })

        expect(await owner.getState(VIN)).toMatchObject(matchError(502, "makerUnavailable"))
    })

    it("reports a rejected token in preference to an outage", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["battery"], response: "unavailable" })
        control.expireTokens("access")

        expect(await owner.getState(VIN)).toMatchObject(matchError(401, "invalidToken"))
    })

    it("answers with no groups for a car on order", async () => {
        const { owner, control } = await startSignedIn()

        control.setAccount({ ...TEST_LOGINS.owner, cars: [{ vin: VIN, modelName: "Polestar 4" }] })

        expect(getMissingGroups(await owner.getState(VIN))).toEqual(STATE_GROUPS)
    })

    it("answers with no groups when the maker lists the car but refuses every read", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: STATE_GROUPS, response: "refuse" })

        expect(getMissingGroups(await owner.getState(VIN))).toEqual(STATE_GROUPS)
    })
})
