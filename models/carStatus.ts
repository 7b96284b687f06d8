import { CarReadings, CarStateUpdate, StateGroup } from "models/carState"
import { Position } from "models/position"
import { EpochMs, MINUTE_MS } from "models/time"

/** A charging car reports about every 5 minutes, with gaps of up to 30. */
export const STALE_AGE_MS = 30 * MINUTE_MS

const OPENING_FIELDS = [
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

export const getMotion = (readings: CarReadings): Motion => {
    if (readings.chargeState === "charging") {
        return "charging"
    }

    return readings.isDriving ? "driving" : "parked"
}

export const isPluggedIn = ({ chargeState }: CarReadings): boolean => chargeState !== null && chargeState !== "disconnected"

export const getOpenParts = (readings: CarReadings): OpeningField[] => OPENING_FIELDS.filter((field) => readings[field])

/** Latitude 0 with longitude 0 is what a car without a position fix reports. */
export const getPosition = ({ lat, lon }: Pick<CarReadings, "lat" | "lon">): Position | null =>
    lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon }

export const getReportedAt = (state: CarStateUpdate, group: StateGroup): EpochMs | null => {
    const reportedAt = state.reportedAtByGroup[group]

    return reportedAt === undefined ? null : Date.parse(reportedAt)
}

export const isStale = (reportedAt: EpochMs, now: EpochMs): boolean => now - reportedAt >= STALE_AGE_MS

/** Returns the time of the lock reading if `updatedAt` would misrepresent its age, and otherwise `null`. */
export const getOutdatedLockTime = (state: CarStateUpdate, now: EpochMs): EpochMs | null => {
    const reportedAt = getReportedAt(state, "exterior")

    return reportedAt !== null && isStale(reportedAt, now) && Date.parse(state.updatedAt) - reportedAt >= MINUTE_MS ? reportedAt : null
}
