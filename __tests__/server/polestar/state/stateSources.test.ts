import { decodeHex, WIRE_VECTOR_TIME, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { readParkedPosition, STATE_SOURCES } from "server/polestar/state/stateSources"

const VIN = "YSMTEST0000000001"

const readVector = (readReport, vectorName, vin = VIN) =>
    readReport({ readResponse: async (method) => decodeHex(method.output, WIRE_VECTORS[vectorName]) }, { vin })

describe("state sources", () => {
    it.each([
        [
            "battery",
            "batteryAcChargingResponse",
            { batteryPct: 63, rangeKm: 318, chargeState: "charging", chargeAmps: 16, chargeKw: 10.95, minutesToTarget: 95 }
        ],
        ["battery", "batteryDoneResponse", { batteryPct: 80, chargeState: "done", chargeKw: 0 }],
        ["battery", "batteryUnpluggedNonzeroEstimateResponse", { chargeState: "disconnected", minutesToTarget: null }],
        ["battery", "batteryZeroLevelOmittedResponse", { batteryPct: 0, rangeKm: 0 }],
        ["battery", "batteryUnknownEnumValueResponse", { batteryPct: 55, chargeState: "charging" }],
        ["chargeLimit", "targetSocWithPendingResponse", { targetPct: 90 }],
        ["exterior", "exteriorLockedResponse", { locked: true, bootLocked: true, bootOpen: false, bonnetOpen: false }],
        ["exterior", "exteriorUnlockedTailgateAjarResponse", { locked: false, bootOpen: true, frontLeftDoorOpen: false, frontRightDoorOpen: true }],
        ["exterior", "exteriorPartialBootUnlockedResponse", { bootLocked: false, locked: undefined, bootOpen: undefined }],
        [
            "climate",
            "climateHeatingDistinctSeatLevelsResponse",
            { climateOn: true, cabinTempC: -3.5, requestedTempC: 24.5, rearLeftSeatHeated: true, rearRightSeatHeated: false }
        ],
        [
            "climate",
            "climateOffWithoutTemperatureResponse",
            { climateOn: false, cabinTempC: undefined, requestedTempC: null, frontLeftSeatHeated: false }
        ],
        [
            "health",
            "healthAllWarningLevelsResponse",
            {
                tyres: {
                    fl: { kpa: 280, warning: "none" },
                    fr: { kpa: 221.5, warning: "low" },
                    rl: { kpa: 150, warning: "veryLow" },
                    rr: { kpa: 352, warning: "high" }
                }
            }
        ],
        ["health", "healthWithoutTyreFieldsResponse", { tyres: undefined, isServiceDue: false }],
        ["odometer", "odometerResponse", { odometerKm: 24790.4 }],
        ["location", "locationFlatAndNestedResponse", { lat: 51.5072, lon: -0.1276 }],
        ["availability", "availabilityDrivingResponse", { isDriving: true }],
        ["availability", "availabilityPowerSavingResponse", { isDriving: false }]
    ])("decodes %s from %s", async (group, vectorName, readings) => {
        expect(await readVector(STATE_SOURCES[group].readReport, vectorName)).toMatchObject({ group, readings })
    })

    it("decodes the parked position", async () => {
        expect((await readVector(readParkedPosition, "parkedLocationStaleResponse")).readings).toEqual({ lat: 51.5072, lon: -0.1276 })
    })

    it("decodes the car's timestamp", async () => {
        jest.spyOn(Date, "now").mockReturnValueOnce(WIRE_VECTOR_TIME + 1000)

        expect((await readVector(STATE_SOURCES.battery.readReport, "batteryDoneResponse")).carTime).toBe(WIRE_VECTOR_TIME)
    })

    it.each([
        ["battery", "batteryPayloadAbsentResponse"],
        ["location", "locationEmptyResponse"]
    ])("has no %s report for %s", async (group, vectorName) => {
        expect(await readVector(STATE_SOURCES[group].readReport, vectorName)).toBeUndefined()
    })

    it("discards a response for another VIN", async () => {
        expect(await readVector(STATE_SOURCES.battery.readReport, "batteryDoneResponse", "YSMTEST0000000002")).toBeUndefined()
    })
})
