import { cabin_celsius, Climate, RunningStatus } from "server/polestar/generated/climate_pb"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { sanitizeNumber, mapEnum, readMeasurement } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const CABIN_RANGE_C = [-60, 100] as const
const REQUESTED_RANGE_C = [15, 32] as const

const IS_RUNNING_BY_STATUS = { [RunningStatus.ON]: true, [RunningStatus.OFF]: false, [RunningStatus.START_PENDING]: false }
const IS_HEATED_BY_LEVEL = { [HeatingLevel.OFF]: false, [HeatingLevel.LOW]: true, [HeatingLevel.MEDIUM]: true, [HeatingLevel.HIGH]: true }

export const decodeClimate = (climate: Climate): Readings => {
    const climateOn = mapEnum(climate.runningStatus, IS_RUNNING_BY_STATUS)
    // The temperature and the seat levels describe a request, which has no effect while the climate is off.
    const isOff = climateOn === false
    const decodeSeat = (level: HeatingLevel): boolean | null | undefined => (isOff ? false : mapEnum(level, IS_HEATED_BY_LEVEL))

    return {
        climateOn,
        cabinTempC: sanitizeNumber(readMeasurement(climate, cabin_celsius), ...CABIN_RANGE_C, 1),
        requestedTempC: isOff ? null : sanitizeNumber(climate.requestedCelsius || undefined, ...REQUESTED_RANGE_C, 1),
        frontLeftSeatHeated: decodeSeat(climate.frontLeftSeat),
        frontRightSeatHeated: decodeSeat(climate.frontRightSeat),
        rearLeftSeatHeated: decodeSeat(climate.rearLeftSeat),
        rearRightSeatHeated: decodeSeat(climate.rearRightSeat)
    }
}
