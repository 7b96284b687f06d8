import { addDays } from "date-fns/addDays"
import { ChargeCorrection } from "models/charges/chargeChanges"
import { getDailyTime } from "models/dailyTime"
import { Period, setTimeOfDay } from "models/dailyWindow"
import { parseAmount, parseDecimal } from "models/parseAmount"

export const MIN_CAPACITY_KWH = 30
export const MAX_CAPACITY_KWH = 150

const parseQuantity = (text: string, unitPattern: RegExp, min: number, max: number): number | null => {
    const value = parseDecimal(text.normalize("NFKC").trim().replace(unitPattern, ""))

    return value !== null && value >= min && value <= max ? value : null
}

/** Reads "80" or "80 %". Returns `null` for anything but a level. */
export const parseLevelPct = (text: string): number | null => parseQuantity(text, /\s*%$/, 0, 100)

/** Reads "94", "78,5" or "75 kWh". Returns `null` for anything but a plausible capacity. */
export const parseCapacityKwh = (text: string): number | null => parseQuantity(text, /\s*kwh$/i, MIN_CAPACITY_KWH, MAX_CAPACITY_KWH)

/** Uses only the times of day of `start` and `end`. An end before the start is on the day after `day`. */
export const createPeriod = (day: Date, start: Date, end: Date): Period => {
    const getTimeOn = (date: Date, time: Date): number => setTimeOfDay(date, getDailyTime(time))
    const endDay = getTimeOn(day, end) < getTimeOn(day, start) ? addDays(day, 1) : day

    return { start: getTimeOn(day, start), end: getTimeOn(endDay, end) }
}

/** The fields that the forms for a correction and for a missed charge share, as typed. */
export interface ChargeDraft {
    startLevelText: string
    endLevelText: string
    costText: string
    currency: string
    /** `null` is none of the saved locations, and `undefined` is unknown. */
    locationId: string | null | undefined
}

/** Returns `null` while a field is invalid. */
export const parseChargeDraft = (draft: ChargeDraft): Required<ChargeCorrection> | null => {
    const startPct = parseLevelPct(draft.startLevelText)
    const endPct = parseLevelPct(draft.endLevelText)
    const { amount } = parseAmount(draft.costText, "cost", draft.currency)

    if (startPct === null || endPct === null || endPct < startPct || amount === undefined) {
        return null
    }

    return { startPct, endPct, enteredCost: amount === null ? null : { amount, currency: draft.currency }, locationId: draft.locationId ?? null }
}
