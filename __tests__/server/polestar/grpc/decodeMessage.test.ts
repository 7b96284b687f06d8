import { decodeHex } from "__tests__/support/backendWireVectors"
import { BatteryResponseSchema } from "server/polestar/generated/battery_pb"
import { ExteriorResponseSchema } from "server/polestar/generated/exterior_pb"

describe("decodeMessage", () => {
    it("rejects an unlocked car in the maker's older, nested exterior layout instead of reading it as locked", () => {
        expect(() => decodeHex(ExteriorResponseSchema, "1a080a02080112020a00")).toThrow("Exterior.central_lock has wire type LengthDelimited")
    })

    it("rejects a double in an integer field", () => {
        expect(() => decodeHex(BatteryResponseSchema, "1a09210000000000e07340")).toThrow("Battery.range_km has wire type Bit64, expected Varint")
    })
})
