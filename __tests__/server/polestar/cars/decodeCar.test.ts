import { create } from "@bufbuild/protobuf"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { decodeCar } from "server/polestar/cars/decodeCar"
import { CarDetailsSchema, ClimateSupport, GetMyCarsResponseSchema, UnlockSupport } from "server/polestar/generated/car_information_pb"

const decodeVectorCars = () =>
    decodeHex(GetMyCarsResponseSchema, WIRE_VECTORS.myCarsSecondWithoutRegistrationResponse).cars.map(({ details, registrationPlate }) =>
        decodeCar(details, registrationPlate)
    )

describe("decodeCar", () => {
    it("decodes a car with a registration", () => {
        expect(decodeVectorCars()[0]).toMatchObject({ vin: "YSMTEST0000000001", modelName: "Polestar 4", registration: "TEST 001" })
    })

    it("decodes a car without a registration", () => {
        expect(decodeVectorCars()[1]).toMatchObject({ vin: "YSMTEST0000000002", modelName: "Polestar 3", registration: null })
    })

    it("reads each capability as unknown for a car that reports none", () => {
        const [car] = decodeVectorCars()

        expect(car.capabilities).toEqual({
            canLock: null,
            canUnlock: null,
            canUnlockBoot: null,
            canFlash: null,
            canHeat: null,
            canCool: null,
            canSetTemperature: null,
            canHeatFrontSeats: null,
            canHeatRearSeats: null
        })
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
