import { create } from "@bufbuild/protobuf"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { decodeCar } from "server/polestar/cars/decodeCar"
import { CarDetailsSchema, ClimateSupport, GetMyCarsResponseSchema, UnlockSupport } from "server/polestar/generated/car_information_pb"

const decodeVectorCars = () =>
    decodeHex(GetMyCarsResponseSchema, WIRE_VECTORS.myCarsSecondWithoutRegistrationResponse).cars.map(({ details, registrationPlate }) =>
        decodeCar(details, registrationPlate)
    )

describe("decodeCar", () => {
    it("decodes cars with and without a registration", () => {
        expect(decodeVectorCars()).toMatchObject([
            { vin: "YSMTEST0000000001", modelName: "Polestar 4", registration: "TEST 001" },
            { vin: "YSMTEST0000000002", modelName: "Polestar 3", registration: null }
        ])
    })

    it("rules nothing out for a car that reports no capabilities", () => {
        expect(new Set(Object.values(decodeVectorCars()[0].capabilities))).toEqual(new Set([null]))
    })

    it.each([
        [{ locks: { unlockSupport: UnlockSupport.BOOT_ONLY } }, { canUnlock: false, canUnlockBoot: true }],
        [{ locks: { unlockSupport: UnlockSupport.WHOLE_CAR } }, { canUnlock: true, canUnlockBoot: null }],
        [{ climate: { climateSupport: ClimateSupport.HEATING } }, { canHeat: true, canCool: false }],
        [{ climate: { rearSeatsSelectable: false } }, { canHeatFrontSeats: null, canHeatRearSeats: false }]
    ])("reads %j as %j", (details, capabilities) => {
        expect(decodeCar(create(CarDetailsSchema, details), "").capabilities).toMatchObject(capabilities)
    })
})
