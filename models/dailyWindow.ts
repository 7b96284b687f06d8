import { addDays } from "date-fns/addDays"
import { DailyTime, dailyTimeSchema, splitDailyTime } from "models/dailyTime"
import { EpochMs } from "models/time"
import { z } from "zod"

/** A `stop` that is not after `start` is on the next day. */
export const dailyWindowSchema = z.object({ start: dailyTimeSchema, stop: dailyTimeSchema })
export type DailyWindow = z.infer<typeof dailyWindowSchema>

export const periodSchema = z.object({ start: z.number(), end: z.number() })
export type Period = z.infer<typeof periodSchema>

export const sumDurations = (periods: Period[]): number => periods.reduce((totalMs, { start, end }) => totalMs + end - start, 0)

/** Returns `timeOfDay` on the calendar day of `day`. */
export const setTimeOfDay = (day: Date | EpochMs, timeOfDay: DailyTime): EpochMs => {
    const { hour, minute } = splitDailyTime(timeOfDay)

    return new Date(day).setHours(hour, minute, 0, 0)
}

/** Returns the first `timeOfDay` after `time`. */
export const getNextTimeOfDay = (time: EpochMs, timeOfDay: DailyTime): EpochMs => {
    const sameDayTime = setTimeOfDay(time, timeOfDay)

    return sameDayTime > time ? sameDayTime : setTimeOfDay(addDays(time, 1), timeOfDay)
}

/** Returns the parts of `period` that are inside `window`, which follows the wall clock across a daylight saving change. */
export const intersectWithWindow = (period: Period, window: DailyWindow): Period[] => {
    const parts: Period[] = []

    for (let day = addDays(period.start, -1); setTimeOfDay(day, window.start) < period.end; day = addDays(day, 1)) {
        const stopDay = window.stop > window.start ? day : addDays(day, 1)

        parts.push({ start: Math.max(period.start, setTimeOfDay(day, window.start)), end: Math.min(period.end, setTimeOfDay(stopDay, window.stop)) })
    }

    return parts.filter(({ start, end }) => end > start)
}
