import { EpochMs } from "models/time"
import { z } from "zod"

export const MINUTES_PER_DAY = 24 * 60

/** A wall-clock time such as "23:30". It is displayed as it is, never converted between time zones. */
export const dailyTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from "00:00" to "23:59"')
export type DailyTime = string

/** East of UTC is positive. */
export const utcOffsetMinutesSchema = z.int().min(-720).max(840)

/** Returns the offset of this device's time zone at `time`. The subtraction from 0 avoids the value -0. */
export const getUtcOffsetMinutes = (time: EpochMs): number => 0 - new Date(time).getTimezoneOffset()

export const createDailyTime = (hour: number, minute: number): DailyTime => [hour, minute].map((part) => String(part).padStart(2, "0")).join(":")

export const splitDailyTime = (time: DailyTime): { hour: number; minute: number } => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3))
})

export const getDailyTime = (date: Date): DailyTime => createDailyTime(date.getHours(), date.getMinutes())

/** Returns `time` on a fixed day without a daylight saving change, on which every wall-clock time exists. */
export const toReferenceDate = (time: DailyTime): Date => {
    const { hour, minute } = splitDailyTime(time)

    return new Date(2025, 0, 15, hour, minute)
}

/** Returns the minutes from `start` to the next occurrence of `end`, which may be on the next day. Equal times give 0. */
export const countMinutesBetween = (start: DailyTime, end: DailyTime): number => {
    const from = splitDailyTime(start)
    const to = splitDailyTime(end)

    return ((to.hour - from.hour) * 60 + to.minute - from.minute + MINUTES_PER_DAY) % MINUTES_PER_DAY
}
