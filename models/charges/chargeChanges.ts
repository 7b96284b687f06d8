import { Charge, ChargeLevel, createCharge, DetectedCharge } from "models/charges/charge"
import { Period } from "models/dailyWindow"
import { Money } from "models/money"
import { getMonth } from "models/month"
import { calculateAveragePrice } from "models/tariff"

/** What the owner changed. An absent field stays as it is. */
export interface ChargeCorrection {
    startPct?: number
    endPct?: number
    /** `null` returns to the estimate. */
    enteredCost?: Money | null
    /** `null` is none of the saved locations. */
    locationId?: string | null
}

export interface MissedCharge extends Required<ChargeCorrection> {
    period: Period
    isRapid: boolean
}

/** A new location removes the price, so that `applyPricing` gives the charge that of its location. */
export const applyCorrection = (charge: Charge, { startPct, endPct, enteredCost, locationId }: ChargeCorrection): Charge => ({
    ...charge,
    ...(startPct !== undefined && { startLevel: { accuracy: "entered", pct: startPct } }),
    ...(endPct !== undefined && { endLevel: { accuracy: "entered", pct: endPct } }),
    ...(enteredCost !== undefined && { enteredCost }),
    ...(locationId !== undefined && { locationId, isLocationEntered: true, price: locationId === charge.locationId ? charge.price : null })
})

export const createMissedCharge = (id: string, { period, isRapid, startPct, endPct, enteredCost, locationId }: MissedCharge): Charge => ({
    id,
    month: getMonth(period.start),
    startTime: { accuracy: "entered", time: period.start },
    endTime: { accuracy: "entered", time: period.end },
    startLevel: { accuracy: "entered", pct: startPct },
    endLevel: { accuracy: "entered", pct: endPct },
    samples: [],
    chargingPeriods: [period],
    isRapid,
    peakKw: null,
    odometerKm: null,
    position: null,
    locationId,
    isLocationEntered: true,
    price: null,
    enteredCost
})

const selectLevel = (stored: ChargeLevel, detected: ChargeLevel): ChargeLevel => (stored.accuracy === "entered" ? stored : detected)

/** Updates `stored` with what later readings show. Its tariff and the owner's corrections stay. */
export const mergeDetectedCharge = (stored: Charge | undefined, detected: DetectedCharge): Charge =>
    stored === undefined
        ? createCharge(detected)
        : {
              ...stored,
              ...detected,
              startLevel: selectLevel(stored.startLevel, detected.startLevel),
              endLevel: selectLevel(stored.endLevel, detected.endLevel),
              price: stored.price && { ...stored.price, averagePerKwh: calculateAveragePrice(stored.price.tariff, detected.chargingPeriods) }
          }
