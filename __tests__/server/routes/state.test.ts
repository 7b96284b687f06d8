import { createCommand, matchError, signIn, startSignedIn, waitUntil } from "__tests__/support/backend"
import { DEFAULT_READINGS } from "dev/simulator/testAccounts"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"
import { DAY_MS, toIsoTime } from "models/time"

const VIN = TEST_VINS.charging

const getMissingGroups = ({ body }) => STATE_GROUPS.filter((group) => !(group in body.reportedAtByGroup))

describe("full sync", () => {
    it("returns every reading", async () => {
        const { owner, control } = await startSignedIn()
        const readings = { ...DEFAULT_READINGS, chargeState: "charging", minutesToTarget: 40, rearLeftDoorOpen: true }

        control.updateCar(VIN, readings)

        expect((await owner.getState(VIN)).body).toMatchObject({ ...readings, vin: VIN, source: "sync" })
    })

    it("returns null for readings that the car does not report", async () => {
        const { owner } = await startSignedIn()

        expect((await owner.getState(TEST_VINS.driving)).body).toMatchObject({ isDriving: true, tyres: null, cabinTempC: null })
    })

    it("has all its maker calls in flight before the first answer", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: STATE_GROUPS, response: "ignore" })

        const response = owner.getState(VIN)

        await waitUntil(() => STATE_GROUPS.every((group) => [...control.openStreams].some(({ target }) => target === group)))
        control.clearFaults()
        control.dropStreams()

        expect((await response).status).toBe(200)
    })

    it("cancels the maker streams that it reads once", async () => {
        const { owner, control } = await startSignedIn()

        await owner.getState(VIN)

        await waitUntil(() => control.openStreams.size === 0)
    })

    it("takes updatedAt from the battery's timestamp, however old", async () => {
        const { owner, control } = await startSignedIn()
        const reportedAt = Date.now() - 3 * DAY_MS

        control.updateCar(VIN, { batteryPct: 50 }, reportedAt)

        expect((await owner.getState(VIN)).body.updatedAt).toBe(toIsoTime(reportedAt))
    })

    it("clamps a timestamp in the future to the time of receipt", async () => {
        const { owner, control } = await startSignedIn()

        control.updateCar(VIN, { locked: false }, Date.now() + DAY_MS)

        expect(Date.parse((await owner.getState(VIN)).body.reportedAtByGroup.exterior)).toBeLessThanOrEqual(Date.now())
    })

    it("returns no position for latitude 0 and longitude 0", async () => {
        const { owner, control } = await startSignedIn()

        control.updateCar(VIN, { lat: 0, lon: 0 })

        expect((await owner.getState(VIN)).body).toMatchObject({ lat: null, lon: null })
    })

    it.each([
        ["batteryPct", 255],
        ["rangeKm", -1],
        ["targetPct", 101],
        ["cabinTempC", NaN],
        ["odometerKm", -5],
        ["lat", 91]
    ])("replaces an implausible %s of %d with null", async (field, value) => {
        const { owner, control } = await startSignedIn()

        control.updateCar(VIN, { [field]: value })

        expect((await owner.getState(VIN)).body).toMatchObject({ [field]: null, chargeKw: 11, climateOn: false })
    })

    it.each([
        ["parked", 1, 48],
        ["last known", 3, 50]
    ])("uses the %s position when it is the newer", async (_source, parkedAgeDays, expectedLat) => {
        const { owner, control } = await startSignedIn()
        const parkedPosition = { lat: 48, lon: 2, reportedAt: Date.now() - parkedAgeDays * DAY_MS }

        control.setAccount({ ...TEST_LOGINS.owner, cars: [{ vin: VIN, modelName: "Polestar 2", parkedPosition }] })
        control.updateCar(VIN, { lat: 50, lon: 1 }, Date.now() - 2 * DAY_MS)

        expect((await owner.getState(VIN)).body.lat).toBe(expectedLat)
    })
})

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

    it("leaves out a group that never answers, and cancels its call", async () => {
        const { owner, control } = await startSignedIn({ timings: { makerCallTimeoutMs: 2000 } })

        control.addFault({ targets: ["health"], response: "ignore" })

        expect(getMissingGroups(await owner.getState(VIN))).toEqual(["health"])
        await waitUntil(() => control.openStreams.size === 0)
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

describe("targeted refresh", () => {
    it.each(STATE_GROUPS)("reads %s with exactly one maker call", async (group) => {
        const { owner, control } = await startSignedIn()

        await owner.getCars()

        const callCount = control.countCalls()
        const { body } = await owner.getState(VIN, `?groups=${group}`)

        expect(Object.keys(body.reportedAtByGroup)).toEqual([group])
        expect(control.countCalls()).toBe(callCount + 1)
    })

    it.each(["?groups=climate,exterior", "?groups=climate&groups=exterior"])("accepts %s", async (query) => {
        const { owner } = await startSignedIn()

        expect(Object.keys((await owner.getState(VIN, query)).body.reportedAtByGroup).sort()).toEqual(["climate", "exterior"])
    })

    it("refuses an unknown group and names the parameter", async () => {
        const { owner } = await startSignedIn()

        expect(await owner.getState(VIN, "?groups=engine")).toMatchObject({ status: 400, body: { message: expect.stringMatching(/^groups/) } })
    })
})

describe("maker rate limit", () => {
    const startRateLimited = async (retryAfterS) => {
        const backend = await startSignedIn()

        backend.control.addFault({ targets: ["battery"], response: "rateLimit", retryAfterS, count: 1 })

        return { ...backend, response: await backend.owner.getState(VIN, "?groups=battery") }
    }

    it("passes on Retry-After", async () => {
        const { response } = await startRateLimited(120)

        expect(response).toMatchObject(matchError(429, "makerRateLimited"))
        expect(response.headers.get("retry-after")).toBe("120")
    })

    it("makes no maker call for the account while it lasts", async () => {
        const { owner, control } = await startRateLimited(120)
        const callCount = control.countCalls()
        const syncs = Array.from({ length: 10 }, () => owner.getState(VIN))
        const responses = await Promise.all([...syncs, owner.getCars(), owner.refresh(), owner.sendCommand(VIN, createCommand("lock"))])

        expect(responses).toMatchObject(responses.map(() => matchError(429, "makerRateLimited")))
        expect(control.countCalls()).toBe(callCount)
    })

    it("also suspends the discovery of the gRPC host", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["discovery"], response: "rateLimit", count: 1 })
        await owner.getState(VIN)

        expect(await owner.getState(VIN)).toMatchObject(matchError(429, "makerRateLimited"))
    })

    it("does not affect another account", async () => {
        const { serverUrl } = await startRateLimited(120)
        const secondOwner = await signIn(serverUrl, TEST_LOGINS.secondOwner)

        expect((await secondOwner.getState(TEST_VINS.secondOwner)).status).toBe(200)
    })

    it("ends after Retry-After", async () => {
        const { owner } = await startRateLimited(1)

        await waitUntil(async () => (await owner.getState(VIN)).status === 200)
    })
})
