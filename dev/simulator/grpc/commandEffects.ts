import { calculateChargeReadings } from "dev/simulator/physics"
import { SimulatedCar } from "dev/simulator/SimulatedCar"
import { CarReadings } from "models/carState"
import { Seat, SEATS } from "models/climate"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { ClimatizationStartRequest, UnlockRequest, UnlockType } from "server/polestar/generated/invocation_pb"
import { SetTargetSocRequest, SettingType } from "server/polestar/generated/target_soc_pb"

/** Returns the readings that a command changes. */
export type CommandEffect<Request> = (request: Request, car: SimulatedCar) => Partial<CarReadings>

const getSeatReadings = (isHeated: (seat: Seat) => boolean): Partial<CarReadings> =>
    Object.fromEntries(SEATS.map((seat) => [`${seat}SeatHeated`, isHeated(seat)]))

export const getLockEffect: CommandEffect<unknown> = () => ({ locked: true, bootLocked: true })

export const getUnlockEffect: CommandEffect<UnlockRequest> = ({ unlockType }) =>
    unlockType === UnlockType.BOOT_ONLY ? { bootLocked: false } : { locked: false, bootLocked: false }

export const getFlashEffect: CommandEffect<unknown> = () => ({})

export const getClimateStartEffect: CommandEffect<ClimatizationStartRequest> = (request, { definition }) => ({
    climateOn: true,
    requestedTempC: request.temperatureCelsius,
    ...getSeatReadings((seat) => definition.hasSeatHeating !== false && request[`${seat}Seat`] > HeatingLevel.OFF)
})

export const getClimateStopEffect: CommandEffect<unknown> = () => ({ climateOn: false, requestedTempC: null, ...getSeatReadings(() => false) })

export const getChargeLimitEffect: CommandEffect<SetTargetSocRequest> = ({ level, settingType }, { readings }) => {
    const { chargeState, batteryPct, chargeKw } = readings

    // With a preset, the maker reports success and ignores the level.
    if (settingType !== SettingType.CUSTOM) {
        return {}
    }

    const isSupplied = (chargeState === "charging" || chargeState === "done") && batteryPct != null && chargeKw

    return { targetPct: level, ...(isSupplied ? calculateChargeReadings(batteryPct, level, chargeKw) : {}) }
}
