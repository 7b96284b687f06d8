import { create, setExtension } from "@bufbuild/protobuf"
import { ConnectRouter } from "@connectrpc/connect"
import { getCapabilities } from "dev/car/capabilities"
import { CarDefinition } from "dev/car/definitions"
import { authorizeAccount } from "dev/simulator/grpc/authorization"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { Capabilities } from "models/car"
import * as information from "server/polestar/generated/car_information_pb"

const { ChargeTimerType, ClimateSupport, DriverSide, HonkFlashSupport, LockSupport, UnlockSupport } = information

/** The maker omits a false flag. */
const encodeFlag = (flag: boolean | null): true | undefined => flag || undefined

const encodeHonkFlashSupport = ({ canFlash, canHonk, canHonkWithoutLights }: Capabilities): information.HonkFlashSupport => {
    if (!canHonk) {
        return canFlash ? HonkFlashSupport.FLASH_ONLY : HonkFlashSupport.NONE
    }

    if (!canHonkWithoutLights) {
        return HonkFlashSupport.ONLY_TOGETHER
    }

    return canFlash ? HonkFlashSupport.INDEPENDENT : HonkFlashSupport.HORN_ONLY
}

const encodeLockFeatures = (capabilities: Capabilities): information.LockFeatures =>
    create(information.LockFeaturesSchema, {
        lockSupport: capabilities.canLock ? LockSupport.NORMAL : LockSupport.NONE,
        unlockSupport: capabilities.canUnlock ? UnlockSupport.WHOLE_CAR : UnlockSupport.NONE,
        supportsBootUnlock: encodeFlag(capabilities.canUnlockBoot),
        supportsWindowControl: encodeFlag(capabilities.canCloseWindows)
    })

const encodeClimateFeatures = ({ tempRangeC, ...capabilities }: Capabilities): information.ClimateFeatures =>
    create(information.ClimateFeaturesSchema, {
        climateSupport: capabilities.canCool ? ClimateSupport.HEATING_AND_COOLING : ClimateSupport.HEATING,
        temperature: capabilities.canSetTemperature ? { selectable: true, minCelsius: tempRangeC?.min, maxCelsius: tempRangeC?.max } : undefined,
        frontSeatsSelectable: encodeFlag(capabilities.canHeatFrontSeats),
        rearSeatsSelectable: encodeFlag(capabilities.canHeatRearSeats),
        steeringWheelSelectable: encodeFlag(capabilities.canHeatSteeringWheel),
        timers: {
            supportsRepeat: encodeFlag(capabilities.canSetClimateTimers && capabilities.canAddRepeatingTimer),
            supportsOneOff: encodeFlag(capabilities.canSetClimateTimers && capabilities.canAddOneOffTimer),
            maxTimerCount: capabilities.maxClimateTimerCount ?? undefined
        }
    })

const encodeChargingFeatures = ({ currentRangeAmps, ...capabilities }: Capabilities): information.ChargingFeatures =>
    create(information.ChargingFeaturesSchema, {
        ampLimit: capabilities.canSetCurrentLimit ? { isGlobal: true, minAmps: currentRangeAmps?.min, maxAmps: currentRangeAmps?.max } : undefined,
        chargeTimerType: capabilities.canScheduleCharge ? ChargeTimerType.GLOBAL : ChargeTimerType.PER_LOCATION,
        supportsChargeSchedule: encodeFlag(capabilities.canScheduleCharge),
        supportsOverride: encodeFlag(capabilities.canChargeNow)
    })

const encodeCarDetails = (definition: CarDefinition): information.CarDetails => {
    const { vin, modelName, softwareVersion, batteryCapacityKwh, isLeftHandDrive } = definition
    const capabilities = getCapabilities(definition)
    const details = create(information.CarDetailsSchema, { vin, modelName, installedSoftwareVersion: softwareVersion })

    setExtension(details, information.driver_side, isLeftHandDrive ? DriverSide.LEFT : DriverSide.RIGHT)
    setExtension(details, information.reports_software_status, true)
    setExtension(details, information.honk_flash_support, encodeHonkFlashSupport(capabilities))
    setExtension(details, information.lock_features, encodeLockFeatures(capabilities))
    setExtension(details, information.climate_features, encodeClimateFeatures(capabilities))
    setExtension(details, information.charging_features, encodeChargingFeatures(capabilities))
    setExtension(details, information.propulsion_features, create(information.PropulsionFeaturesSchema, { batteryCapacityKwh }))

    return details
}

export const addCarListService = (router: ConnectRouter, control: SimulatorControl): void => {
    router.rpc(information.CarInformation.method.getMyCars, (_request, context) => ({
        cars: authorizeAccount(control, context).cars.map((definition) => ({
            registrationPlate: definition.registration,
            details: encodeCarDetails(definition)
        }))
    }))
}
