import { clone, create } from "@bufbuild/protobuf"
import { ClimateTimerParams, hasSameTimerValues, normalizeWeekdays } from "models/climateTimer"
import { ParkingTimer, ParkingTimerSchema } from "server/polestar/generated/climate_timer_pb"
import { createTimeOfDay } from "server/polestar/grpc/createChronosRequest"
import { decodeParkingTimer } from "server/polestar/state/decoders/decodeSettings"

const createTimer = ({ timerId, readyAt, weekdays, isRepeating, isOn, utcOffsetMinutes }: ClimateTimerParams, index: number): ParkingTimer =>
    create(ParkingTimerSchema, {
        timerId,
        index,
        readyAt: createTimeOfDay(readyAt, utcOffsetMinutes),
        activated: isOn,
        repeat: isRepeating,
        weekdays: normalizeWeekdays(weekdays)
    })

/** A timer that is only switched keeps its time zone and the fields that Ursa does not declare. */
const editTimer = (timer: ParkingTimer, params: ClimateTimerParams): ParkingTimer => {
    const switchedTimer = clone(ParkingTimerSchema, timer)

    switchedTimer.activated = params.isOn

    return hasSameTimerValues(decodeParkingTimer(switchedTimer), params) ? switchedTimer : createTimer(params, timer.index)
}

const findFreeIndex = (timers: ParkingTimer[]): number => {
    let index = 0

    while (timers.some((timer) => timer.index === index)) {
        index++
    }

    return index
}

/** Returns the whole list to write, because `SetTimers` may replace the car's list. The other timers stay exactly as they were read. */
export const buildTimerList = (timers: ParkingTimer[], params: ClimateTimerParams): ParkingTimer[] =>
    params.timerId === undefined
        ? [...timers, createTimer(params, findFreeIndex(timers))]
        : timers.map((timer) => (timer.timerId === params.timerId ? editTimer(timer, params) : timer))
