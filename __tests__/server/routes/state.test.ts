import { startSignedIn, waitForAssertion } from "__tests__/support/backend"
import { DEFAULT_READINGS } from "dev/car/fixtures"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { READING_SCHEMAS_BY_GROUP, STATE_GROUPS } from "models/carState"
import { DAY_MS, toIsoTime } from "models/time"

const VIN = TEST_VINS.charging

describe("full sync", () => {
    it("returns every reading of the synced groups", async () => {
        const { owner, control } = await startSignedIn()
        const readings = { ...DEFAULT_READINGS, chargeState: "charging", minutesToTarget: 40, rearLeftDoorOpen: true }

        control.updateCar(VIN, readings)

        const syncedEntries = Object.entries(readings).filter(([field]) => STATE_GROUPS.some((group) => field in READING_SCHEMAS_BY_GROUP[group]))

        expect((await owner.getState(VIN)).body).toMatchObject({ ...Object.fromEntries(syncedEntries), vin: VIN, source: "sync" })
    })

    it("returns null for readings that the car does not report", async () => {
        const { owner } = await startSignedIn()

        expect((await owner.getState(TEST_VINS.driving)).body).toMatchObject({ isDriving: true, tyres: null, cabinTempC: null })
    })

    it("has all its maker calls in flight before the first answer", async () => {
        const { owner, control } = await startSignedIn()
        const getOpenTargets = () => [...control.openStreams].map(({ target }) => target)

        control.addFault({ targets: STATE_GROUPS, response: "ignore" })

        const response = owner.getState(VIN)

        await waitForAssertion(() => expect(getOpenTargets()).toEqual(expect.arrayContaining(STATE_GROUPS)))

        control.clearFaults()
        control.dropStreams()

        expect((await response).status).toBe(200)
    })

    it("cancels the maker streams that it reads once", async () => {
        const { owner, control } = await startSignedIn()

        expect((await owner.getState(VIN)).status).toBe(200)
        await waitForAssertion(() => expect(control.openStreams.size).toBe(0))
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

    it("also returns the car's own timestamp when it is in the future", async () => {
        const { owner, control } = await startSignedIn()
        const carTime = "2999-01-01T00:00:00.000Z"

        control.updateCar(VIN, { locked: false }, Date.parse(carTime))

        expect((await owner.getState(VIN)).body.carTimeByGroup.exterior).toBe(carTime)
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

describe("targeted refresh", () => {
    it.each(STATE_GROUPS.filter((group) => group !== "location"))("reads %s with exactly one maker call", async (group) => {
        const { owner, control } = await startSignedIn()

        await owner.getCars()

        const callCount = control.countCalls()
        const { body } = await owner.getState(VIN, `?groups=${group}`)

        expect(Object.keys(body.reportedAtByGroup)).toEqual([group])
        expect(control.countCalls()).toBe(callCount + 1)
    })

    it("follows the parked position of a car whose last known position is frozen", async () => {
        const { owner, control } = await startSignedIn()
        const parkedPosition = { lat: 48, lon: 2, reportedAt: Date.now() - DAY_MS }

        control.setAccount({ ...TEST_LOGINS.owner, cars: [{ vin: VIN, modelName: "Polestar 2", parkedPosition }] })
        control.updateCar(VIN, { lat: 50, lon: 1 }, Date.now() - 2 * DAY_MS)

        expect((await owner.getState(VIN, "?groups=location")).body.lat).toBe(48)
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
