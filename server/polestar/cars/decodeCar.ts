import { Car } from "models/car"
import { decodeCapabilities } from "server/polestar/cars/decodeCapabilities"
import { CarDetails, driver_side, DriverSide, propulsion_features, PropulsionFeaturesSchema } from "server/polestar/generated/car_information_pb"
import { EnumMapping, readMeasurement, readNestedMessage, sanitizeNumber } from "server/polestar/state/decoders/fields"

const CAPACITY_RANGE_KWH = [10, 300] as const

const STEERING_SIDES: EnumMapping<Car["steeringSide"]> = { [DriverSide.LEFT]: "left", [DriverSide.RIGHT]: "right" }

/** The maker spells a model both "Polestar 4" and "Polestar4". */
const normalizeModelName = (modelName: string): string => modelName.trim().replace(/^Polestar(?=\d)/, "Polestar ") || "Polestar"

export const decodeCar = (details: CarDetails, registrationPlate: string): Car => {
    const propulsion = readNestedMessage(details, propulsion_features, PropulsionFeaturesSchema)

    return {
        vin: details.vin,
        registration: registrationPlate.trim() || null,
        modelName: normalizeModelName(details.modelName),
        imageUrl: null,
        steeringSide: STEERING_SIDES[readMeasurement(details, driver_side) ?? DriverSide.UNSPECIFIED] ?? null,
        batteryCapacityKwh: sanitizeNumber(propulsion?.batteryCapacityKwh, ...CAPACITY_RANGE_KWH, 1) ?? null,
        softwareVersion: details.installedSoftwareVersion.trim() || null,
        capabilities: decodeCapabilities(details)
    }
}
