import { ChargeSchedule, chargeScheduleSchema, isSameSchedule } from "models/chargeSchedule"
import { ClimateTimer, climateTimerSchema, isSameTimerList, normalizeWeekdays } from "models/climateTimer"
import { createDailyTime, DailyTime } from "models/dailyTime"
import { GetAmpLimitResponse } from "server/polestar/generated/amp_limit_pb"
import { ChargeTimer, GetChargeTimerResponse } from "server/polestar/generated/charge_timer_pb"
import { TimeOfDay } from "server/polestar/generated/chronos_pb"
import { GetTimersResponse, ParkingTimer } from "server/polestar/generated/climate_timer_pb"
import { GetTargetSocResponse } from "server/polestar/generated/target_soc_pb"
import { sanitizeNumber } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const LIMIT_RANGE_PCT = [1, 100] as const
const LIMIT_RANGE_AMPS = [1, 100] as const

/** The maker can keep a pending value for weeks after the car has accepted it, so only one that differs from `active` is waiting. */
const selectPending = <Value>(
    active: Value | null | undefined,
    pending: Value | null | undefined,
    isSame: (left: Value, right: Value) => boolean = Object.is
): Value | null => (pending == null || (active != null && isSame(active, pending)) ? null : pending)

/** The maker omits zeros, so an absent time is midnight. */
export const decodeTimeOfDay = (time: TimeOfDay | undefined): DailyTime => createDailyTime(time?.hour ?? 0, time?.minute ?? 0)

export const decodeChargeLimit = ({ targetSoc, pendingTargetSoc }: GetTargetSocResponse): Readings => {
    const targetPct = sanitizeNumber(targetSoc?.level || undefined, ...LIMIT_RANGE_PCT)

    return { targetPct, pendingTargetPct: selectPending(targetPct, sanitizeNumber(pendingTargetSoc?.level, ...LIMIT_RANGE_PCT)) }
}

export const decodeCurrentLimit = ({ ampLimit, pendingAmpLimit }: GetAmpLimitResponse): Readings => {
    const currentLimitAmps = sanitizeNumber(ampLimit?.amps, ...LIMIT_RANGE_AMPS)

    return { currentLimitAmps, pendingCurrentLimitAmps: selectPending(currentLimitAmps, sanitizeNumber(pendingAmpLimit?.amps, ...LIMIT_RANGE_AMPS)) }
}

const decodeChargeTimer = (timer: ChargeTimer | undefined): ChargeSchedule | null =>
    chargeScheduleSchema.safeParse({ isOn: timer?.activated ?? false, start: decodeTimeOfDay(timer?.start), stop: decodeTimeOfDay(timer?.stop) })
        .data ?? null

export const decodeChargeSchedule = ({ timer, pendingTimer }: GetChargeTimerResponse): Readings => {
    const chargeSchedule = decodeChargeTimer(timer)
    // With nothing queued, the pending timer can be present with only metadata.
    const pendingSchedule = pendingTimer?.start || pendingTimer?.stop ? decodeChargeTimer(pendingTimer) : null

    return { chargeSchedule, pendingChargeSchedule: selectPending(chargeSchedule, pendingSchedule, isSameSchedule) }
}

export const decodeParkingTimer = ({ timerId, readyAt, weekdays, repeat, activated }: ParkingTimer): ClimateTimer => ({
    timerId,
    readyAt: decodeTimeOfDay(readyAt),
    weekdays: normalizeWeekdays(weekdays),
    isRepeating: repeat,
    isOn: activated
})

/** Returns the timers as they will be once the car has accepted every pending change. A timer without an id is identified by its index. */
export const mergePendingTimers = ({ timers, pendingTimers, pendingDeleteTimers }: GetTimersResponse): ParkingTimer[] => {
    const getKey = ({ timerId, index }: ParkingTimer): string | number => timerId || index
    const timersByKey = new Map(
        [...timers, ...pendingTimers].filter(({ timerId, readyAt }) => timerId || readyAt).map((timer) => [getKey(timer), timer])
    )

    pendingDeleteTimers.forEach(({ timerId }) => timersByKey.delete(timerId))

    return [...timersByKey.values()]
}

/** No command can address a timer without an id. */
const decodeTimerList = (timers: ParkingTimer[]): ClimateTimer[] =>
    timers.map(decodeParkingTimer).filter((timer) => timer.timerId !== "" && climateTimerSchema.safeParse(timer).success)

export const decodeClimateTimers = (response: GetTimersResponse): Readings => {
    const climateTimers = decodeTimerList(response.timers)

    return { climateTimers, pendingClimateTimers: selectPending(climateTimers, decodeTimerList(mergePendingTimers(response)), isSameTimerList) }
}
