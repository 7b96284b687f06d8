import { CarReadings } from "models/carState"

/** The maker's cloud holds a written value as pending until the car accepts it. A pending reading is `null` while nothing is waiting. */
export const PENDING_FIELD_BY_SETTING = {
    targetPct: "pendingTargetPct",
    chargeSchedule: "pendingChargeSchedule",
    currentLimitAmps: "pendingCurrentLimitAmps",
    climateTimers: "pendingClimateTimers"
} as const satisfies Partial<Record<keyof CarReadings, keyof CarReadings>>

/** Returns `readings` as they will be once the car has accepted every pending setting. */
export const applyPendingSettings = <Readings extends Partial<CarReadings>>(readings: Readings): Readings => {
    const pendingEntries = Object.entries(PENDING_FIELD_BY_SETTING).map(([setting, pendingField]) => [setting, readings[pendingField]])

    return { ...readings, ...Object.fromEntries(pendingEntries.filter(([, value]) => value != null)) }
}
