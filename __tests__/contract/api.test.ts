import { BACKENDS, startSession, UNKNOWN_VIN, VIN } from "__tests__/contract/backends"
import { waitForAssertion, waitUntil } from "__tests__/support/backend"
import { HORN_AND_LIGHTS_ONLY_TOGETHER, POLESTAR_2_CAPABILITIES, POLESTAR_3_CAPABILITIES, POLESTAR_4_CAPABILITIES } from "dev/car/capabilities"
import { DEFAULT_READINGS, TWO_CAR_ACCOUNT } from "dev/car/fixtures"
import { CAR_A, CAR_B, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { ALL_GROUPS, STATE_GROUPS } from "models/carState"

describe.each(BACKENDS)("%s", (_name, startBackend) => {
    describe("car list", () => {
        it("holds the account's cars", async () => {
            const { api } = await startBackend(TWO_CAR_ACCOUNT)
            const { accessToken } = await api.signIn(FAKE_CREDENTIALS)

            expect(await api.getCars(accessToken)).toEqual([CAR_A, CAR_B])
        })

        it.each([
            ["a Polestar 2", POLESTAR_2_CAPABILITIES],
            ["a Polestar 3", POLESTAR_3_CAPABILITIES],
            ["a Polestar 4", POLESTAR_4_CAPABILITIES],
            ["a car that cannot flash without the horn", HORN_AND_LIGHTS_ONLY_TOGETHER]
        ])("lists the equipment of %s", async (_car, capabilities) => {
            const equipment = { capabilities, batteryCapacityKwh: 82, softwareVersion: "4.2.9" }
            const { api, accessToken } = await startSession(startBackend, equipment)

            expect(await api.getCars(accessToken)).toMatchObject([equipment])
        })
    })

    describe("state", () => {
        it("carries every reading when all groups are requested", async () => {
            const readings = { ...DEFAULT_READINGS, chargeState: "charging", minutesToTarget: 40 }
            const { getState } = await startSession(startBackend, { readings })

            expect(await getState(ALL_GROUPS)).toMatchObject({ ...readings, vin: VIN, source: "sync" })
        })

        it("rounds the battery level", async () => {
            const { getState } = await startSession(startBackend, { readings: { ...DEFAULT_READINGS, batteryPct: 63.7 } })

            expect((await getState()).batteryPct).toBe(64)
        })

        it("leaves the groups on request out of a full sync", async () => {
            const { getState } = await startSession(startBackend)

            expect(new Set(Object.keys((await getState()).reportedAtByGroup))).toEqual(new Set(STATE_GROUPS))
        })

        it("leaves out a group that the car does not support, without a failure", async () => {
            const { getState } = await startSession(startBackend, { capabilities: POLESTAR_4_CAPABILITIES })
            const state = await getState(["currentLimit"])

            expect(state.reportedAtByGroup).toEqual({})
            expect(state.failedGroups).toEqual([])
        })

        it.each([
            { chargeState: "connected", isChargeScheduled: true, isScheduleTooShort: true, chargingType: "ac" },
            { isServiceDueSoon: true, isServiceDue: false, daysToService: 0 },
            { isServiceOverdue: true, isServiceDue: true, daysToService: -12 },
            { brakeFluidWarning: "veryLow", coolantWarning: null, failedLights: [{ type: "brake", position: "center" }] },
            { failedLights: null },
            { softwareUpdate: { status: "scheduled", version: "4.3.0", scheduledAt: "2027-01-02T01:00:00.000Z" } }
        ])("carries %j", async (readings) => {
            const { getState } = await startSession(startBackend, { readings })

            expect(await getState(ALL_GROUPS)).toMatchObject(readings)
        })

        it("carries only the requested group, with the time of the car's report", async () => {
            const reportedAt = "2026-03-01T08:00:00.000Z"
            const { getState, reportReadings } = await startSession(startBackend)

            reportReadings({ odometerKm: 20_000 }, Date.parse(reportedAt))

            expect(await getState(["odometer"])).toEqual({
                manualTripKm: 312,
                automaticTripKm: 24.5,
                vin: VIN,
                source: "sync",
                failedGroups: [],
                odometerKm: 20_000,
                updatedAt: reportedAt,
                reportedAtByGroup: { odometer: reportedAt }
            })
        })

        it("omits only the group whose read fails", async () => {
            const { getState, failGroup } = await startSession(startBackend)

            failGroup("health")
            const { reportedAtByGroup } = await getState()

            expect(STATE_GROUPS.filter((group) => !(group in reportedAtByGroup))).toEqual(["health"])
        })

        it("is not found for a car outside the account", async () => {
            const { api, accessToken } = await startSession(startBackend)

            await expect(api.getCarState(accessToken, UNKNOWN_VIN)).rejects.toMatchObject({ code: "carNotFound" })
        })
    })

    describe("live stream", () => {
        it("starts with the last report of each group", async () => {
            const { openStream } = await startSession(startBackend)
            const { updates } = await openStream()
            const getReceivedGroups = () => new Set(updates.flatMap((update) => Object.keys(update.reportedAtByGroup)))

            await waitForAssertion(() => expect(getReceivedGroups()).toEqual(new Set(STATE_GROUPS)))
        })

        it("sends a new report as an update of its group", async () => {
            const { openStream, reportReadings } = await startSession(startBackend)
            const { updates } = await openStream()

            reportReadings({ bootOpen: true })
            const update = await waitUntil(() => updates.find(({ bootOpen }) => bootOpen))

            expect(update.source).toBe("live")
            expect(Object.keys(update.reportedAtByGroup)).toEqual(["exterior"])
        })

        it("does not open for a car outside the account", async () => {
            const { openStream } = await startSession(startBackend)

            await expect(openStream(UNKNOWN_VIN)).rejects.toMatchObject({ code: "noConnection" })
        })
    })
})
