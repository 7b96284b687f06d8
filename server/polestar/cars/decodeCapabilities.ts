import { Capabilities, capabilitiesSchema, NumberRange } from "models/car"
import { MAX_TEMP_C, MIN_TEMP_C } from "models/climate"
import {
    CarDetails,
    charging_features,
    ChargingFeatures,
    ChargingFeaturesSchema,
    ChargeTimerType,
    climate_features,
    ClimateFeatures,
    ClimateFeaturesSchema,
    ClimateSupport,
    honk_flash_support,
    HonkFlashSupport,
    lock_features,
    LockFeatures,
    LockFeaturesSchema,
    LockSupport,
    reports_software_status,
    UnlockSupport
} from "server/polestar/generated/car_information_pb"
import { EnumMapping, readMeasurement, readNestedMessage } from "server/polestar/state/decoders/fields"

type CapabilityMapping = EnumMapping<Partial<Capabilities>>

const UNKNOWN_CAPABILITIES = Object.fromEntries(Object.keys(capabilitiesSchema.shape).map((name) => [name, null])) as Capabilities

const LOCK_CAPABILITIES: CapabilityMapping = {
    [LockSupport.NONE]: { canLock: false },
    [LockSupport.NORMAL]: { canLock: true },
    [LockSupport.NORMAL_AND_REDUCED_GUARD]: { canLock: true }
}

const UNLOCK_CAPABILITIES: CapabilityMapping = {
    [UnlockSupport.NONE]: { canUnlock: false, canUnlockBoot: false },
    [UnlockSupport.BOOT_ONLY]: { canUnlock: false, canUnlockBoot: true },
    [UnlockSupport.WHOLE_CAR]: { canUnlock: true }
}

const HONK_FLASH_CAPABILITIES: CapabilityMapping = {
    [HonkFlashSupport.NONE]: { canFlash: false, canHonk: false, canHonkWithoutLights: false },
    [HonkFlashSupport.ONLY_TOGETHER]: { canFlash: false, canHonk: true, canHonkWithoutLights: false },
    [HonkFlashSupport.INDEPENDENT]: { canFlash: true, canHonk: true, canHonkWithoutLights: true },
    [HonkFlashSupport.FLASH_ONLY]: { canFlash: true, canHonk: false, canHonkWithoutLights: false },
    [HonkFlashSupport.HORN_ONLY]: { canFlash: false, canHonk: true, canHonkWithoutLights: true }
}

const CLIMATE_CAPABILITIES: CapabilityMapping = {
    [ClimateSupport.NONE]: { canHeat: false, canCool: false },
    [ClimateSupport.HEATING]: { canHeat: true, canCool: false },
    [ClimateSupport.HEATING_AND_COOLING]: { canHeat: true, canCool: true }
}

const createRange = (min = 0, max = 0): NumberRange | null => (min > 0 && min <= max ? { min, max } : null)

const decodeLockFeatures = (locks: LockFeatures): Partial<Capabilities> => ({
    canUnlockBoot: locks.supportsBootUnlock,
    canCloseWindows: locks.supportsWindowControl,
    ...LOCK_CAPABILITIES[locks.lockSupport],
    ...UNLOCK_CAPABILITIES[locks.unlockSupport]
})

const decodeClimateFeatures = (climate: ClimateFeatures): Partial<Capabilities> => {
    const { temperature, timers } = climate

    return {
        ...CLIMATE_CAPABILITIES[climate.climateSupport],
        canSetTemperature: temperature?.selectable ?? false,
        tempRangeC: temperature?.minCelsius
            ? createRange(Math.max(temperature.minCelsius, MIN_TEMP_C), Math.min(temperature.maxCelsius, MAX_TEMP_C))
            : null,
        canHeatFrontSeats: climate.frontSeatsSelectable,
        canHeatRearSeats: climate.rearSeatsSelectable,
        canHeatSteeringWheel: climate.steeringWheelSelectable,
        canSetClimateTimers: timers !== undefined && (timers.supportsRepeat || timers.supportsOneOff),
        canAddRepeatingTimer: timers?.supportsRepeat ?? false,
        canAddOneOffTimer: timers?.supportsOneOff ?? false,
        maxClimateTimerCount: timers && timers.maxTimerCount > 0 ? timers.maxTimerCount : null
    }
}

const decodeChargingFeatures = ({
    ampLimit,
    chargeTimerType,
    supportsChargeSchedule,
    supportsOverride
}: ChargingFeatures): Partial<Capabilities> => ({
    // No known method edits the schedule of a saved location.
    canScheduleCharge: supportsChargeSchedule && chargeTimerType !== ChargeTimerType.NONE && chargeTimerType !== ChargeTimerType.PER_LOCATION,
    canChargeNow: supportsOverride,
    canSetCurrentLimit: ampLimit?.isGlobal ?? false,
    currentRangeAmps: createRange(ampLimit?.minAmps, ampLimit?.maxAmps)
})

/** The maker omits false flags. A flag that is absent from a present message is therefore false, and only those of an absent message are unknown. */
export const decodeCapabilities = (details: CarDetails): Capabilities => {
    const locks = readNestedMessage(details, lock_features, LockFeaturesSchema)
    const climate = readNestedMessage(details, climate_features, ClimateFeaturesSchema)
    const charging = readNestedMessage(details, charging_features, ChargingFeaturesSchema)

    return {
        ...UNKNOWN_CAPABILITIES,
        ...(locks && decodeLockFeatures(locks)),
        ...(climate && decodeClimateFeatures(climate)),
        ...(charging && decodeChargingFeatures(charging)),
        ...HONK_FLASH_CAPABILITIES[readMeasurement(details, honk_flash_support) ?? HonkFlashSupport.UNSPECIFIED],
        // A reading can arrive although its flag is absent.
        canReportSoftware: readMeasurement(details, reports_software_status) ? true : null
    }
}
