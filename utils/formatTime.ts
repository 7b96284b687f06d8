import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { lightFormat } from "date-fns/lightFormat"
import { DailyTime, toReferenceDate } from "models/dailyTime"
import { EpochMs, MINUTE_MS } from "models/time"
import { Units } from "models/units"
import { Figure } from "utils/formatMeasurement"
import { i18n, translate } from "utils/i18n"

/** A weekday identifies a day only within this distance of today. */
export const MAX_WEEKDAY_DISTANCE = 6

/** Keeps "am" and "pm" on the line of their digits. */
const NO_BREAK_SPACE = "\u00a0"

export const formatClockTime = (time: EpochMs, { clock }: Units): string => lightFormat(time, clock === "24h" ? "HH:mm" : `h:mm${NO_BREAK_SPACE}aaa`)

export const formatDailyTime = (time: DailyTime, units: Units): string => formatClockTime(toReferenceDate(time).getTime(), units)

/** Formats a full hour for an axis: "18:00" or "6 pm". */
export const formatHour = (time: DailyTime, { clock }: Units): string => (clock === "24h" ? time : i18n.strftime(toReferenceDate(time), "%-I %P"))

/** Splits a formatted time such as "7:30 am" into its digits and its day period. */
export const getClockFigure = (clockText: string): Figure => {
    const [value = "", unit = ""] = clockText.split(NO_BREAK_SPACE)

    return { value, unit }
}

/** Returns "Sunday" for a day within a week of `now`, otherwise "4 Jan" or "4 Jan 2026". */
const formatDay = (time: EpochMs, now: EpochMs): string => {
    const date = new Date(time)

    if (Math.abs(differenceInCalendarDays(time, now)) <= MAX_WEEKDAY_DISTANCE) {
        return i18n.strftime(date, "%A")
    }

    return i18n.strftime(date, date.getFullYear() === new Date(now).getFullYear() ? "%-d %b" : "%-d %b %Y")
}

export const formatDayUnlessToday = (time: EpochMs, now: EpochMs): string | null =>
    differenceInCalendarDays(time, now) === 0 ? null : formatDay(time, now)

/** Returns "15:40" for today, and otherwise the time with its day: "Sunday 07:00". */
export const formatTime = (time: EpochMs, now: EpochMs, units: Units): string => {
    const day = formatDayUnlessToday(time, now)
    const clockTime = formatClockTime(time, units)

    return day ? `${day} ${clockTime}` : clockTime
}

export const formatDuration = (durationMs: number): string => {
    const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS))
    const hours = Math.floor(totalMinutes / 60)
    const minutes = totalMinutes % 60

    if (hours === 0) {
        return translate("Duration_Minutes", { minutes })
    }

    return translate(minutes === 0 ? "Duration_Hours" : "Duration_HoursMinutes", { hours, minutes })
}
