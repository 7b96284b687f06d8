import { addDays } from "date-fns/addDays"
import { buildCharges } from "models/charges/buildCharges"
import { Charge, createCharge } from "models/charges/charge"
import { Observation, observationSchema } from "models/charges/observation"
import { setTimeOfDay } from "models/dailyWindow"
import { Position } from "models/position"
import { savedLocationSchema } from "models/savedLocation"
import { EpochMs, HOUR_MS, MINUTE_MS } from "models/time"

const NIGHT_WINDOW = { start: "23:30", stop: "05:30" }
const MOTORWAY_POSITION: Position = { lat: 51.5107, lon: -2.159 }
const TARGET_PCT = 80
const KM_PER_PCT = 4.6
const DAYS_BETWEEN_CHARGES = 2
const RAPID_COST_PER_PCT = 0.74

/** Where the simulator's charging car stands. */
export const SAMPLE_HOME = savedLocationSchema.parse({
    id: "sample-home",
    name: "Home",
    position: { lat: 51.4545, lon: -2.5879 },
    tariff: { currency: "GBP", pricePerKwh: 0.28, offPeak: { ...NIGHT_WINDOW, pricePerKwh: 0.07 } }
})

/** The lengths of these lists have no common factor, so the months differ. */
const START_LEVELS = [38, 22, 41, 52, 44, 29, 57, 18, 47, 35, 61]
const CHARGE_KINDS = ["unseen", "rapid", "unseen", "seen", "seen", "unseen", "seen"] as const

const CHARGER_BY_KIND = {
    seen: { startTime: NIGHT_WINDOW.start, chargeKw: 7.4, msPerPct: 8.5 * MINUTE_MS, isRapid: false, position: SAMPLE_HOME.position },
    rapid: { startTime: "08:05", chargeKw: 148, msPerPct: 0.55 * MINUTE_MS, isRapid: true, position: MOTORWAY_POSITION }
}

const observeUnseenCharge = (day: Date, startPct: number): Partial<Observation>[] => {
    const time = setTimeOfDay(day, "21:00")

    return [
        { time, batteryPct: startPct, status: "connected", schedule: NIGHT_WINDOW },
        { time: time + 10 * HOUR_MS, batteryPct: TARGET_PCT, status: "done", position: SAMPLE_HOME.position }
    ]
}

/** A rapid charge has a gap in its readings. */
const observeCharge = (kind: keyof typeof CHARGER_BY_KIND, day: Date, startPct: number): Partial<Observation>[] => {
    const { startTime, msPerPct, ...readings } = CHARGER_BY_KIND[kind]
    const getTime = (batteryPct: number): EpochMs => setTimeOfDay(day, startTime) + Math.round((batteryPct - startPct) * msPerPct)
    const levels = Array.from({ length: Math.ceil((TARGET_PCT - startPct - 1) / 3) }, (_, index) => startPct + 1 + 3 * index)

    return [
        { time: getTime(startPct), batteryPct: startPct, status: "connected" },
        ...levels
            .filter((batteryPct) => kind !== "rapid" || batteryPct < startPct + 8 || batteryPct > TARGET_PCT - 8)
            .map((batteryPct) => ({
                ...readings,
                time: getTime(batteryPct),
                batteryPct,
                status: "charging" as const,
                completeAt: getTime(TARGET_PCT)
            })),
        { time: getTime(TARGET_PCT), batteryPct: TARGET_PCT, status: "done" }
    ]
}

/** Invents a charge every other day for the `dayCount` days before `now`, oldest first. `lastOdometerKm` is that of the newest. */
export const createSampleCharges = (now: EpochMs, dayCount: number, lastOdometerKm: number): Charge[] => {
    const charges: Charge[] = []
    let odometerKm = lastOdometerKm

    for (let index = 0; (index + 1) * DAYS_BETWEEN_CHARGES <= dayCount; index++) {
        const day = addDays(now, -(index + 1) * DAYS_BETWEEN_CHARGES)
        const kind = CHARGE_KINDS[index % CHARGE_KINDS.length] ?? "seen"
        const startPct = START_LEVELS[index % START_LEVELS.length] ?? 0
        const readings = kind === "unseen" ? observeUnseenCharge(day, startPct) : observeCharge(kind, day, startPct)
        const observations = readings.map((reading) => observationSchema.parse({ ...reading, targetPct: TARGET_PCT, odometerKm }))
        const enteredCost = kind === "rapid" ? { amount: Number(((TARGET_PCT - startPct) * RAPID_COST_PER_PCT).toFixed(2)), currency: "GBP" } : null

        charges.push(...buildCharges(observations).map((detected) => ({ ...createCharge(detected), enteredCost })))
        odometerKm = Math.max(0, Math.round(odometerKm - (TARGET_PCT - startPct) * KM_PER_PCT))
    }

    return charges.reverse()
}
