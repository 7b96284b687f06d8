import { DescField, isFieldSet, Message } from "@bufbuild/protobuf"
import { Capabilities, Car } from "models/car"
import {
    CarDetails,
    ClimateFeaturesSchema,
    ClimateSupport,
    DriverSide,
    HonkFlashSupport,
    LockFeaturesSchema,
    LockSupport,
    TemperatureFeaturesSchema,
    UnlockSupport
} from "server/polestar/generated/car_information_pb"

const STEERING_SIDES: Partial<Record<DriverSide, Car["steeringSide"]>> = { [DriverSide.LEFT]: "left", [DriverSide.RIGHT]: "right" }

const LOCK_CAPABILITIES: Partial<Record<LockSupport, Partial<Capabilities>>> = {
    [LockSupport.NONE]: { canLock: false },
    [LockSupport.NORMAL]: { canLock: true },
    [LockSupport.NORMAL_AND_REDUCED_GUARD]: { canLock: true }
}

const UNLOCK_CAPABILITIES: Partial<Record<UnlockSupport, Partial<Capabilities>>> = {
    [UnlockSupport.NONE]: { canUnlock: false, canUnlockBoot: false },
    [UnlockSupport.BOOT_ONLY]: { canUnlock: false, canUnlockBoot: true },
    [UnlockSupport.WHOLE_CAR]: { canUnlock: true }
}

const FLASH_CAPABILITIES: Partial<Record<HonkFlashSupport, Partial<Capabilities>>> = {
    [HonkFlashSupport.NONE]: { canFlash: false },
    // This car cannot flash without sounding the horn.
    [HonkFlashSupport.ONLY_TOGETHER]: { canFlash: false },
    [HonkFlashSupport.INDEPENDENT]: { canFlash: true },
    [HonkFlashSupport.FLASH_ONLY]: { canFlash: true },
    [HonkFlashSupport.HORN_ONLY]: { canFlash: false }
}

const CLIMATE_CAPABILITIES: Partial<Record<ClimateSupport, Partial<Capabilities>>> = {
    [ClimateSupport.NONE]: { canHeat: false, canCool: false },
    [ClimateSupport.HEATING]: { canHeat: true, canCool: false },
    [ClimateSupport.HEATING_AND_COOLING]: { canHeat: true, canCool: true }
}

const isReported = <Features extends Message>(features: Features | undefined, field: DescField): features is Features =>
    features !== undefined && isFieldSet(features, field)

const decodeCapabilities = ({ locks, climate, honkFlashSupport }: CarDetails): Capabilities => {
    const temperature = climate?.temperature

    return {
        canLock: null,
        canUnlock: null,
        canFlash: null,
        canHeat: null,
        canCool: null,
        canUnlockBoot: isReported(locks, LockFeaturesSchema.field.supportsBootUnlock) ? locks.supportsBootUnlock : null,
        canSetTemperature: isReported(temperature, TemperatureFeaturesSchema.field.selectable) ? temperature.selectable : null,
        canHeatFrontSeats: isReported(climate, ClimateFeaturesSchema.field.frontSeatsSelectable) ? climate.frontSeatsSelectable : null,
        canHeatRearSeats: isReported(climate, ClimateFeaturesSchema.field.rearSeatsSelectable) ? climate.rearSeatsSelectable : null,
        ...(locks && LOCK_CAPABILITIES[locks.lockSupport]),
        ...(locks && UNLOCK_CAPABILITIES[locks.unlockSupport]),
        ...(climate && CLIMATE_CAPABILITIES[climate.climateSupport]),
        ...FLASH_CAPABILITIES[honkFlashSupport]
    }
}

/** The maker spells a model both "Polestar 4" and "Polestar4". */
const normalizeModelName = (modelName: string): string => modelName.trim().replace(/^Polestar(?=\d)/, "Polestar ") || "Polestar"

export const decodeCar = (details: CarDetails, registrationPlate: string): Car => ({
    vin: details.vin,
    registration: registrationPlate.trim() || null,
    modelName: normalizeModelName(details.modelName),
    imageUrl: null,
    steeringSide: STEERING_SIDES[details.driverSide] ?? null,
    capabilities: decodeCapabilities(details)
})
