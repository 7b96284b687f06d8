import { buildCharges } from "models/charges/buildCharges"
import { Charge } from "models/charges/charge"
import { createMissedCharge } from "models/charges/chargeChanges"
import { Observation, observationSchema } from "models/charges/observation"
import { savedLocationSchema } from "models/savedLocation"

/** Reads "21:00", on 8 January 2027, "01-09 07:00" or "2026-12-31 23:00" as a local time. */
export const parseTime = (text: string) => new Date(("2027-01-08 ".slice(0, 16 - text.length) + text).replace(" ", "T")).getTime()

/** Car A's position. */
export const HOME_POSITION = { lat: 51.4545, lon: -2.5879 }
export const AWAY_POSITION = { lat: 52.2, lon: -1.5 }

export const FLAT_TARIFF = { currency: "GBP", pricePerKwh: 0.28, offPeak: null }
export const OFF_PEAK_TARIFF = { ...FLAT_TARIFF, offPeak: { start: "23:30", stop: "05:30", pricePerKwh: 0.07 } }
export const HOME = savedLocationSchema.parse({ id: "home", name: "Home", position: HOME_POSITION, tariff: OFF_PEAK_TARIFF })

/** By default the car is at 1,000 km, has a limit of 80% and drives 4 km on 1%. */
export const createObservation = (timeText: string, batteryPct: number, status: Observation["status"], fields: Partial<Observation> = {}) =>
    observationSchema.parse({ time: parseTime(timeText), batteryPct, status, odometerKm: 1000, targetPct: 80, kmPerPct: 4, ...fields })

export const buildFromRows = (...rows: Parameters<typeof createObservation>[]) => buildCharges(rows.map((row) => createObservation(...row)))

/** Returns a charge from 38% to 80% at `HOME_POSITION`, without a location or a price. */
export const createTestCharge = (startText = "01-07 23:30", endText = "03:30", fields: Partial<Charge> = {}): Charge => {
    const period = { start: parseTime(startText), end: parseTime(endText) }
    const charge = createMissedCharge(startText, { period, isRapid: false, startPct: 38, endPct: 80, enteredCost: null, locationId: null })
    const levels = { startLevel: { accuracy: "known", pct: 38 }, endLevel: { accuracy: "known", pct: 80 } } as const

    return { ...charge, ...levels, position: HOME_POSITION, isLocationEntered: false, ...fields }
}

export const listLevels = (charges) => charges.map(({ startLevel, endLevel }) => `${startLevel.pct} to ${endLevel.pct}`)
