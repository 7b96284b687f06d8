import { EpochMs } from "models/time"
import { z } from "zod"

/** A calendar month, such as "2027-01". Months sort as text. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)
export type Month = string

/** Uses the phone's time zone. */
export const getMonth = (time: EpochMs): Month => {
    const date = new Date(time)

    return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, "0")}`
}

/** Returns the start of the month that is `offset` months after `month`. */
export const getMonthStart = (month: Month, offset = 0): EpochMs => new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + offset).getTime()

export const shiftMonth = (month: Month, offset: number): Month => getMonth(getMonthStart(month, offset))

/** Returns `monthCount` consecutive months, oldest first. */
export const listMonthsUntil = (lastMonth: Month, monthCount: number): Month[] =>
    Array.from({ length: monthCount }, (_, index) => shiftMonth(lastMonth, index + 1 - monthCount))
