import { CarReadings, CarState, CarStateUpdate, StateGroup } from "models/carState"
import { Position } from "models/position"
import { EpochMs, MINUTE_MS } from "models/time"

/** A charging car reports about every 5 minutes, with gaps of up to 30. */
export const STALE_AGE_MS = 30 * MINUTE_MS

const LOW_BATTERY_PCT = 20

export const OPENING_FIELDS = [
    "frontLeftDoorOpen",
    "frontRightDoorOpen",
    "rearLeftDoorOpen",
    "rearRightDoorOpen",
    "frontLeftWindowOpen",
    "frontRightWindowOpen",
    "rearLeftWindowOpen",
    "rearRightWindowOpen",
    "bonnetOpen",
    "bootOpen"
] as const
type OpeningField = (typeof OPENING_FIELDS)[number]

export type Motion = "driving" | "parked" | "charging"

export const isPluggedIn = ({ chargeState }: CarReadings): boolean => chargeState !== null && chargeState !== "disconnected"

export const isBatteryLow = (batteryPct: number | null): boolean => batteryPct !== null && batteryPct <= LOW_BATTERY_PCT

export const getOpenParts = (readings: CarReadings): OpeningField[] => OPENING_FIELDS.filter((field) => readings[field])

/** Latitude 0 with longitude 0 is what a car without a position fix reports. */
export const getPosition = ({ lat, lon }: Pick<CarReadings, "lat" | "lon">): Position | null =>
    lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon }

export const getReportedAt = (state: CarStateUpdate, group: StateGroup): EpochMs | null => {
    const reportedAt = state.reportedAtByGroup[group]

    return reportedAt === undefined ? null : Date.parse(reportedAt)
}

export const isStale = (reportedAt: EpochMs, now: EpochMs): boolean => now - reportedAt >= STALE_AGE_MS

/** A car cannot drive while it is plugged in, so where the two groups disagree the newer one decides. */
export const getMotion = (state: CarState): Motion => {
    const isCharging = state.chargeState === "charging"

    if (!state.isDriving) {
        return isCharging ? "charging" : "parked"
    }

    const batteryLeadMs = (getReportedAt(state, "battery") ?? 0) - (getReportedAt(state, "availability") ?? 0)

    if (isCharging && batteryLeadMs >= 0) {
        return "charging"
    }

    return isPluggedIn(state) && batteryLeadMs > 0 ? "parked" : "driving"
}
