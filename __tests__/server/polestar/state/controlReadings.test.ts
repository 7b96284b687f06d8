import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { CONTROL_VECTORS } from "__tests__/support/controlVectors"
import { TEST_VINS } from "dev/testLogins"
import { ParkingTimerSchema } from "server/polestar/generated/climate_timer_pb"
import { STATE_SOURCES } from "server/polestar/state/stateSources"

const readVector = async (group, hex) => {
    const grpc = { readResponse: async (method) => decodeHex(method.output, hex) }

    return (await STATE_SOURCES[group].readReport(grpc, { vin: TEST_VINS.charging })).readings
}

describe("charging settings", () => {
    it("reads a pending charge limit beside the active one", async () => {
        expect(await readVector("chargeLimit", WIRE_VECTORS.targetSocWithPendingResponse)).toEqual({ targetPct: 90, pendingTargetPct: 80 })
    })

    it("reads a schedule's times unconverted, and an empty pending schedule as none", async () => {
        expect(await readVector("chargeSchedule", CONTROL_VECTORS.chargeTimerZerosOmittedEmptyPendingResponse)).toEqual({
            chargeSchedule: { isOn: false, start: "23:00", stop: "06:00" },
            pendingChargeSchedule: null
        })
    })

    it("reads a pending schedule", async () => {
        const { pendingChargeSchedule } = await readVector("chargeSchedule", CONTROL_VECTORS.chargeTimerWithPendingResponse)

        expect(pendingChargeSchedule).toEqual({ isOn: true, start: "23:30", stop: "06:15" })
    })

    it.each([
        ["times of zero", CONTROL_VECTORS.chargeTimerUnsetResponse],
        ["no timer", ""]
    ])("reads %s as a schedule that was never set", async (_form, hex) => {
        expect((await readVector("chargeSchedule", hex)).chargeSchedule).toEqual({ isOn: false, start: "00:00", stop: "00:00" })
    })

    it("reads a pending current limit", async () => {
        expect(await readVector("currentLimit", CONTROL_VECTORS.ampLimitWithPendingResponse)).toEqual({
            currentLimitAmps: 32,
            pendingCurrentLimitAmps: 10
        })
    })

    it("ignores a pending current limit that equals the active one", async () => {
        expect(await readVector("currentLimit", CONTROL_VECTORS.ampLimitPendingEqualsActiveResponse)).toEqual({
            currentLimitAmps: 20,
            pendingCurrentLimitAmps: null
        })
    })
})

describe("climate timers", () => {
    it("reads a one-off timer whose zeros are omitted", async () => {
        expect(await readVector("climateTimers", CONTROL_VECTORS.climateTimersOneOffZerosOmittedResponse)).toMatchObject({
            climateTimers: [{ readyAt: "14:00", weekdays: [7], isRepeating: false, isOn: false }],
            pendingClimateTimers: null
        })
    })

    it("applies a pending edit and a pending deletion only to the pending list", async () => {
        const { climateTimers, pendingClimateTimers } = await readVector("climateTimers", CONTROL_VECTORS.climateTimersPendingEditAndDeleteResponse)

        expect(climateTimers.map(({ readyAt }) => readyAt)).toEqual(["07:30", "09:00", "17:05"])
        expect(pendingClimateTimers.map(({ readyAt }) => readyAt)).toEqual(["06:45", "17:05"])
    })

    it("reads an empty response as no timers", async () => {
        expect((await readVector("climateTimers", CONTROL_VECTORS.climateTimersEmptyResponse)).climateTimers).toEqual([])
    })

    it.each([
        ["packed", "32020107"],
        ["unpacked", "30013007"]
    ])("accepts %s weekdays", (_form, hex) => {
        expect(decodeHex(ParkingTimerSchema, hex).weekdays).toEqual([1, 7])
    })
})

describe("climate", () => {
    it("reads the mode, the seat levels and the steering wheel", async () => {
        expect(await readVector("climate", CONTROL_VECTORS.climateStaleMinutesLeftResponse)).toMatchObject({
            climateMode: "heating",
            frontLeftSeatLevel: 1,
            frontRightSeatLevel: 2,
            rearLeftSeatLevel: undefined,
            steeringWheelHeated: true
        })
    })

    it("takes the minutes left from the end time, although the car still reports 30", async () => {
        expect((await readVector("climate", CONTROL_VECTORS.climateStaleMinutesLeftResponse)).climateMinutesLeft).toBe(18)
    })
})

describe("health", () => {
    it("reads fluid, light and 12 V warnings", async () => {
        expect(await readVector("health", CONTROL_VECTORS.healthFluidLightAndLowVoltageWarningsResponse)).toMatchObject({
            brakeFluidWarning: "veryLow",
            coolantWarning: "none",
            washerFluidWarning: "low",
            lowVoltageBatteryWarning: "low",
            failedLights: [{ type: "lowBeam", position: "left" }]
        })
    })

    it.each([
        ["healthFluidLightAndLowVoltageWarningsResponse", { isServiceDueSoon: false, isServiceDue: true, daysToService: 0, kmToService: 4150 }],
        ["healthServiceApproachingOtherWarningsAbsentResponse", { isServiceDueSoon: true, isServiceDue: false, daysToService: 28 }]
    ])("reads the service of %s as %j", async (vector, expected) => {
        expect(await readVector("health", CONTROL_VECTORS[vector])).toMatchObject(expected)
    })

    it("has no reading for an item that the car does not report", async () => {
        expect(await readVector("health", CONTROL_VECTORS.healthServiceApproachingOtherWarningsAbsentResponse)).toMatchObject({
            coolantWarning: undefined,
            lowVoltageBatteryWarning: undefined,
            failedLights: undefined
        })
    })
})

test.each([
    ["odometer", "odometerFloatTripMetersResponse", { manualTripKm: 2863.3, automaticTripKm: 136.5 }],
    ["battery", "batteryConsumptionResponse", { manualTripKwhPer100Km: 20.1, automaticTripKwhPer100Km: 23.5 }],
    ["software", "softwareInfoNoUpdateResponse", { softwareUpdate: null }],
    [
        "software",
        "softwareInfoScheduledResponse",
        { softwareUpdate: { status: "scheduled", version: "4.3.0", scheduledAt: "2027-01-02T00:00:00.000Z" } }
    ]
])("reads %s from %s", async (group, vector, expected) => {
    expect(await readVector(group, CONTROL_VECTORS[vector])).toMatchObject(expected)
})
