import { create, fromBinary } from "@bufbuild/protobuf"
import { BinaryWriter, WireType } from "@bufbuild/protobuf/wire"
import { BatterySchema, ChargingStatusV2, ConnectionStatus } from "server/polestar/generated/battery_pb"
import { ClimateSchema } from "server/polestar/generated/climate_pb"
import { ExteriorSchema } from "server/polestar/generated/exterior_pb"
import { HealthSchema, TyreWarning } from "server/polestar/generated/health_pb"
import { LastKnownLocationSchema } from "server/polestar/generated/location_pb"
import { decodeBattery } from "server/polestar/state/decoders/decodeBattery"
import { decodeClimate } from "server/polestar/state/decoders/decodeClimate"
import { decodeExterior } from "server/polestar/state/decoders/decodeExterior"
import { decodeHealth } from "server/polestar/state/decoders/decodeHealth"
import { selectLastKnownPosition } from "server/polestar/state/decoders/decodePosition"

const CABIN_TEMPERATURE_FIELD_NUMBER = 7

describe("decodeBattery", () => {
    const decodeConnectedBattery = (fields) => decodeBattery(create(BatterySchema, { connectionStatus: ConnectionStatus.CONNECTED, ...fields }))

    it.each([
        ["scheduled", ChargingStatusV2.SCHEDULED, true],
        ["paused", ChargingStatusV2.SMART_CHARGING_PAUSED, false],
        ["unknown", 42, false]
    ])("reads a connected car whose status is %s as plugged in and not charging", (_description, chargingStatusV2, isChargeScheduled) => {
        expect(decodeConnectedBattery({ chargingStatusV2, minutesToFull: 90 })).toMatchObject({
            chargeState: "connected",
            isChargeScheduled,
            minutesToTarget: null
        })
    })

    it("discards the figures of the last charge when the car is unplugged", () => {
        const fields = {
            connectionStatus: ConnectionStatus.DISCONNECTED,
            chargingStatusV2: ChargingStatusV2.CHARGING,
            minutesToFull: 640,
            powerWatts: 7000
        }

        expect(decodeBattery(create(BatterySchema, fields))).toMatchObject({ chargeState: "disconnected", minutesToTarget: null, chargeKw: 0 })
    })

    it("reads an estimate of 0 during a charge as no estimate", () => {
        expect(decodeConnectedBattery({ chargingStatusV2: ChargingStatusV2.CHARGING, minutesToFull: 0 }).minutesToTarget).toBeNull()
    })

    it("reads absent power and current during a charge as unknown", () => {
        expect(decodeConnectedBattery({ chargingStatusV2: ChargingStatusV2.CHARGING })).toMatchObject({ chargeKw: null, chargeAmps: null })
    })

    it.each([
        [0, "done"],
        [7000, "charging"]
    ])("reads a sufficient level with %i W as %s", (powerWatts, chargeState) => {
        expect(decodeConnectedBattery({ chargingStatusV2: ChargingStatusV2.LEVEL_SUFFICIENT, powerWatts }).chargeState).toBe(chargeState)
    })

    it("invents no zeros for a message without a status", () => {
        expect(decodeBattery(create(BatterySchema, { powerWatts: 7400 }))).toEqual({ chargeKw: 7.4 })
    })
})

describe("decodeExterior", () => {
    it("reads an unknown enum value as neither locked nor closed", () => {
        expect(decodeExterior(create(ExteriorSchema, { centralLock: 42, tailgate: 42 }))).toEqual({ locked: null, bootOpen: null })
    })
})

describe("decodeClimate", () => {
    it.each([
        [0, "float", WireType.Bit32],
        [21.3, "float", WireType.Bit32],
        [21.3, "double", WireType.Bit64],
        [-4, "int32", WireType.Varint]
    ])("reads a cabin temperature of %d sent as %s", (tempC, type, wireType) => {
        const writer = new BinaryWriter().tag(CABIN_TEMPERATURE_FIELD_NUMBER, wireType)

        expect(decodeClimate(fromBinary(ClimateSchema, writer[type](tempC).finish()))).toEqual({ cabinTempC: tempC })
    })
})

describe("decodeHealth", () => {
    it("keeps the warnings of a car that reports no pressures", () => {
        expect(decodeHealth(create(HealthSchema, { rearLeftWarning: TyreWarning.LOW })).tyres.rl).toEqual({ kpa: null, warning: "low" })
    })

    it("reads any service reason as a due service", () => {
        expect(decodeHealth(create(HealthSchema, { serviceWarning: 7 })).isServiceDue).toBe(true)
    })
})

describe("selectLastKnownPosition", () => {
    it("uses the flat fields, with their time in milliseconds, when the nested position is absent", () => {
        const location = create(LastKnownLocationSchema, { latitude: 51, longitude: -2, timestampMs: 1_700_000_000_000n })

        expect(selectLastKnownPosition(location)).toMatchObject({ latitude: 51, longitude: -2, timestamp: { seconds: 1_700_000_000n } })
    })
})
