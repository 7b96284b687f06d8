import { create, setExtension } from "@bufbuild/protobuf"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { CONTROL_VECTORS } from "__tests__/support/controlVectors"
import { decodeCar } from "server/polestar/cars/decodeCar"
import {
    CarDetailsSchema,
    ChargeTimerType,
    charging_features,
    climate_features,
    ClimateSupport,
    GetMyCarsResponseSchema,
    lock_features,
    UnlockSupport
} from "server/polestar/generated/car_information_pb"

const decodeVectorCars = (hex = WIRE_VECTORS.myCarsSecondWithoutRegistrationResponse) =>
    decodeHex(GetMyCarsResponseSchema, hex).cars.map(({ details, registrationPlate }) => decodeCar(details, registrationPlate))

describe("decodeCar", () => {
    it("decodes a car with a registration", () => {
        expect(decodeVectorCars()[0]).toMatchObject({ vin: "YSMTEST0000000001", modelName: "Polestar 4", registration: "TEST 001" })
    })

    it("decodes a car without a registration", () => {
        expect(decodeVectorCars()[1]).toMatchObject({ vin: "YSMTEST0000000002", modelName: "Polestar 3", registration: null })
    })

    it("reads each capability as unknown for a car that reports none", () => {
        const [car] = decodeVectorCars()

        expect(new Set(Object.values(car.capabilities))).toEqual(new Set([null]))
    })

    it("reads the battery capacity and the installed software", () => {
        const [car] = decodeVectorCars(CONTROL_VECTORS.myCarsFalseCapabilitiesOmittedResponse)

        expect(car).toMatchObject({ batteryCapacityKwh: 100, softwareVersion: "4.2.11" })
    })

    it("reads a flag that is absent from a present message as false", () => {
        const [car] = decodeVectorCars(CONTROL_VECTORS.myCarsFalseCapabilitiesOmittedResponse)

        expect(car.capabilities).toMatchObject({
            canHeatFrontSeats: true,
            canHeatRearSeats: false,
            canSetTemperature: false,
            canUnlockBoot: true,
            canCloseWindows: false,
            canScheduleCharge: true,
            canSetCurrentLimit: false,
            canAddRepeatingTimer: true,
            canAddOneOffTimer: false,
            maxClimateTimerCount: 1
        })
    })

    it.each([
        [{ unlockSupport: UnlockSupport.BOOT_ONLY }, { canUnlock: false, canUnlockBoot: true }, lock_features],
        [{ climateSupport: ClimateSupport.HEATING }, { canHeat: true, canCool: false }, climate_features],
        [{ temperature: { selectable: true, minCelsius: 17, maxCelsius: 27 } }, { tempRangeC: { min: 17, max: 27 } }, climate_features],
        [{ ampLimit: { isGlobal: true, minAmps: 32, maxAmps: 6 } }, { canSetCurrentLimit: true, currentRangeAmps: null }, charging_features],
        [{ supportsChargeSchedule: true, chargeTimerType: ChargeTimerType.PER_LOCATION }, { canScheduleCharge: false }, charging_features]
    ])("reads %j as %j", (features, expected, extension) => {
        const details = create(CarDetailsSchema)

        setExtension(details, extension, create(extension.message, features))

        expect(decodeCar(details, "").capabilities).toMatchObject(expected)
    })

    it("keeps the other capabilities when the amp limit is a flag instead of a message", () => {
        const chargingWithAmpLimitFlag = "9a02024801"
        const locksWithNormalLock = "a202020802"
        const details = decodeHex(CarDetailsSchema, chargingWithAmpLimitFlag + locksWithNormalLock)

        expect(decodeCar(details, "").capabilities).toMatchObject({ canSetCurrentLimit: null, canLock: true })
    })
})
