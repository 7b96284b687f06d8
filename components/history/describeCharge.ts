import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { Charge, ChargeLevel, ChargeTime, getAddedPct } from "models/charges/charge"
import { SavedLocation } from "models/savedLocation"
import { EpochMs, HOUR_MS } from "models/time"
import { Units } from "models/units"
import { formatPercent } from "utils/formatMeasurement"
import { formatPrice } from "utils/formatMoney"
import { formatClockTime, formatDuration, formatTime, MAX_WEEKDAY_DISTANCE } from "utils/formatTime"
import { i18n, translate } from "utils/i18n"

/** From an evening reading to one in the morning. */
const MAX_NIGHT_MS = 16 * HOUR_MS

export const formatEnergy = (kwh: number): string => `${i18n.numberToDelimited(Number(kwh.toFixed(kwh < 10 ? 1 : 0)))} kWh`

const describeDay = (time: EpochMs, now: EpochMs): string => {
    const dayCount = differenceInCalendarDays(now, time)

    if (dayCount === 0 || dayCount === 1) {
        return translate(dayCount === 0 ? "Charge_Today" : "Charge_Yesterday")
    }

    return i18n.strftime(new Date(time), dayCount <= MAX_WEEKDAY_DISTANCE ? "%A" : "%-d %B")
}

/** Returns "Tuesday 08:05", "Last night" or "6 January". It gives a time of day only if the start was seen or estimated. */
export const describeChargeDate = ({ startTime }: Charge, now: EpochMs, units: Units): string => {
    const day = describeDay(startTime.time, now)
    const dayCount = differenceInCalendarDays(now, startTime.time)
    const isRecent = dayCount <= MAX_WEEKDAY_DISTANCE

    if (startTime.accuracy !== "bounded") {
        const value = formatClockTime(startTime.time, units)

        return isRecent ? `${day} ${startTime.accuracy === "estimated" ? translate("Accuracy_About", { value }) : value}` : day
    }

    const latest = startTime.latest ?? startTime.time

    if (differenceInCalendarDays(latest, startTime.time) === 0) {
        return day
    }

    if (latest - startTime.time > MAX_NIGHT_MS) {
        return `${day} – ${describeDay(latest, now)}`
    }

    return isRecent ? translate(dayCount === 1 ? "Charge_LastNight" : "Charge_Night", { day }) : day
}

const describeLevel = ({ accuracy, pct }: ChargeLevel, boundKey: "Accuracy_AtMost" | "Accuracy_AtLeast"): string => {
    const value = formatPercent(pct)

    return accuracy === "known" || accuracy === "entered" ? value : translate(accuracy === "bounded" ? boundKey : "Accuracy_About", { value })
}

/** Returns "38% to 80%" or "about 12% to at least 96%". */
export const describeLevels = (charge: Charge): string =>
    getAddedPct(charge) === 0
        ? translate("Charge_SingleLevel", { level: formatPercent(charge.startLevel.pct) })
        : translate("Charge_Levels", {
              from: describeLevel(charge.startLevel, "Accuracy_AtMost"),
              to: describeLevel(charge.endLevel, "Accuracy_AtLeast")
          })

export const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

export const getRiseAccuracy = ({ startLevel, endLevel }: Charge): "known" | "bounded" | "estimated" =>
    (["estimated", "bounded"] as const).find((accuracy) => startLevel.accuracy === accuracy || endLevel.accuracy === accuracy) ?? "known"

export const describeTime = (chargeTime: ChargeTime, now: EpochMs, units: Units): string => {
    const value = formatTime(chargeTime.time, now, units)

    if (chargeTime.accuracy !== "bounded") {
        return chargeTime.accuracy === "estimated" ? translate("Accuracy_About", { value }) : value
    }

    const earliest = formatTime(chargeTime.earliest ?? chargeTime.time, now, units)
    const latest = formatTime(chargeTime.latest ?? chargeTime.time, now, units)

    if (chargeTime.earliest === null) {
        return translate("Accuracy_Before", { latest })
    }

    return translate(chargeTime.latest === null ? "Accuracy_After" : "Accuracy_Between", { earliest, latest })
}

/** Returns `null` when the start or the end is only bounded. */
export const describeDuration = ({ startTime, endTime }: Charge): string | null => {
    const accuracies = [startTime.accuracy, endTime.accuracy]
    const value = formatDuration(endTime.time - startTime.time)

    if (accuracies.includes("bounded")) {
        return null
    }

    return accuracies.includes("estimated") ? translate("Accuracy_About", { value }) : value
}

export const describeLocation = ({ position, isLocationEntered }: Charge, location: SavedLocation | null): string => {
    const positionKey = position === null ? "Charge_UnknownLocation" : "Charge_UnsavedLocation"

    return location?.name ?? translate(isLocationEntered ? "Charge_Elsewhere" : positionKey)
}

/** Says where the cost comes from, or why there is none. */
export const describeCostSource = (charge: Charge, capacityKwh: number | null): string => {
    const { chargingPeriods, enteredCost, price } = charge

    if (enteredCost !== null || price === null) {
        return translate(enteredCost ? "Accuracy_Entered" : "Cost_NoPrice")
    }

    if (capacityKwh === null || getAddedPct(charge) === 0) {
        return translate("Cost_NoEnergy")
    }

    const { currency, offPeak, pricePerKwh } = price.tariff
    const isAverage = price.averagePerKwh !== pricePerKwh && price.averagePerKwh !== offPeak?.pricePerKwh
    const values = { price: formatPrice({ amount: isAverage ? Number(price.averagePerKwh.toFixed(3)) : price.averagePerKwh, currency }) }

    if (offPeak !== null && chargingPeriods.length === 0) {
        return translate("Cost_TimeUnseen", values)
    }

    return translate(isAverage ? "Cost_AveragePrice" : "Cost_Price", values)
}
