import { getMonthStart, Month } from "models/month"
import { EpochMs } from "models/time"
import { i18n } from "utils/i18n"

/** Returns "January" in the year of `now`, and otherwise "January 2026". */
export const formatMonth = (month: Month, now: EpochMs): string => {
    const date = new Date(getMonthStart(month))

    return i18n.strftime(date, date.getFullYear() === new Date(now).getFullYear() ? "%B" : "%B %Y")
}

export const formatShortMonth = (month: Month): string => i18n.strftime(new Date(getMonthStart(month)), "%b")
