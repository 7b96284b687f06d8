import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { ClimateTimerValues, normalizeWeekdays, Weekday } from "models/climateTimer"
import { getNextOccurrence } from "models/climateTimerList"
import { EpochMs } from "models/time"
import { formatDuration } from "utils/formatTime"
import { i18n, translate, TranslationKey } from "utils/i18n"

const KEY_BY_WEEKDAY_SET: Record<string, TranslationKey> = {
    "": "Timer_NoWeekday",
    "1234567": "Timer_EveryDay",
    "12345": "Timer_Workdays",
    "67": "Timer_Weekends"
}
const KEY_BY_DAY_DISTANCE: Record<number, TranslationKey | "Timer_NextWeek"> = { 0: "Timer_Today", 1: "Timer_Tomorrow", 7: "Timer_NextWeek" }

const describeWeekdays = (weekdays: Weekday[]): string => {
    const key = KEY_BY_WEEKDAY_SET[weekdays.join("")]

    if (key) {
        return translate(key)
    }

    const names = weekdays.map((weekday) => translate(weekdays.length === 1 ? `Weekday_${weekday}` : `WeekdayShort_${weekday}`))

    return translate("Timer_Every", { days: names.join(", ") })
}

const describeDay = (time: EpochMs, now: EpochMs): string =>
    translate(KEY_BY_DAY_DISTANCE[differenceInCalendarDays(time, now)] ?? "Timer_OnWeekday", { weekday: i18n.strftime(new Date(time), "%A") })

/** Returns "Monday to Friday", "Every Mon, Wed" or "Once, tomorrow". */
export const describeTimerDays = (timer: ClimateTimerValues, now: EpochMs): string => {
    if (timer.isRepeating) {
        return describeWeekdays(normalizeWeekdays(timer.weekdays))
    }

    return timer.isOn ? translate("Timer_OnceOn", { day: describeDay(getNextOccurrence(timer, now), now) }) : translate("Timer_Once")
}

/** Returns "Next: tomorrow, in 10 h 26 min", or only the day if that is later than tomorrow. */
export const describeNextOccurrence = (timer: ClimateTimerValues, now: EpochMs): string => {
    const time = getNextOccurrence(timer, now)
    const key = differenceInCalendarDays(time, now) <= 1 ? "Timer_NextSoon" : "Timer_Next"

    return translate(key, { day: describeDay(time, now), duration: formatDuration(time - now) })
}
