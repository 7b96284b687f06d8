import { TimestampSchema } from "@bufbuild/protobuf/wkt"
import { CarReadings } from "models/carState"
import { MAX_TEMP_C, MIN_TEMP_C, SeatLevel, SEATS } from "models/climate"
import { MINUTE_MS } from "models/time"
import { cabin_celsius, Climate, ending_at, RunningStatus, Ventilation } from "server/polestar/generated/climate_pb"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { EnumMapping, mapEnum, readMeasurement, readNestedMessage, sanitizeNumber } from "server/polestar/state/decoders/fields"
import { decodeCarTime, Readings } from "server/polestar/state/GroupReport"

const CABIN_RANGE_C = [-60, 100] as const
const MAX_RUN_MINUTES = 24 * 60

const IS_RUNNING_BY_STATUS = { [RunningStatus.ON]: true, [RunningStatus.OFF]: false, [RunningStatus.START_PENDING]: false }
const IS_HEATED_BY_LEVEL = { [HeatingLevel.OFF]: false, [HeatingLevel.LOW]: true, [HeatingLevel.MEDIUM]: true, [HeatingLevel.HIGH]: true }
export const SEAT_LEVEL_BY_HEATING_LEVEL: EnumMapping<SeatLevel> = {
    [HeatingLevel.OFF]: 0,
    [HeatingLevel.LOW]: 1,
    [HeatingLevel.MEDIUM]: 2,
    [HeatingLevel.HIGH]: 3
}
const MODE_BY_VENTILATION: EnumMapping<CarReadings["climateMode"]> = {
    [Ventilation.COOLING]: "cooling",
    [Ventilation.HEATING]: "heating",
    [Ventilation.NEUTRAL]: "ventilating"
}

/** `minutesLeft` can stay at the full duration, so the end time takes precedence. */
const decodeMinutesLeft = (climate: Climate): number | undefined => {
    const endingAt = decodeCarTime(readNestedMessage(climate, ending_at, TimestampSchema))

    if (endingAt === null) {
        return climate.minutesLeft || undefined
    }

    return Math.max(0, endingAt - (decodeCarTime(climate.timestamp) ?? Date.now())) / MINUTE_MS
}

export const decodeClimate = (climate: Climate): Readings => {
    const climateOn = mapEnum(climate.runningStatus, IS_RUNNING_BY_STATUS)
    // The other fields describe a request, which has no effect while the climate is off.
    const isOff = climateOn === false
    const readings: Readings = {
        climateOn,
        cabinTempC: sanitizeNumber(readMeasurement(climate, cabin_celsius), ...CABIN_RANGE_C, 1),
        requestedTempC: isOff ? null : sanitizeNumber(climate.requestedCelsius || undefined, MIN_TEMP_C, MAX_TEMP_C, 1),
        steeringWheelHeated: isOff ? false : mapEnum(climate.steeringWheel, IS_HEATED_BY_LEVEL),
        climateMode: isOff ? null : mapEnum(climate.ventilation, MODE_BY_VENTILATION),
        climateMinutesLeft: isOff ? null : sanitizeNumber(decodeMinutesLeft(climate), 0, MAX_RUN_MINUTES, 1)
    }

    for (const seat of SEATS) {
        readings[`${seat}SeatHeated`] = isOff ? false : mapEnum(climate[`${seat}Seat`], IS_HEATED_BY_LEVEL)
        readings[`${seat}SeatLevel`] = isOff ? 0 : mapEnum(climate[`${seat}Seat`], SEAT_LEVEL_BY_HEATING_LEVEL)
    }

    return readings
}
