import { CarState, StateGroup } from "models/carState"
import { getMotion, getPosition, getReportedAt, isPluggedIn, isStale } from "models/carStatus"
import { isRapidCharging } from "models/chargeTiming"
import { calculateDistanceM } from "models/position"
import { hasActivity } from "models/refreshPlan"
import { LOCATION_RADIUS_M } from "models/savedLocation"
import { EpochMs, MINUTE_MS } from "models/time"
import { z } from "zod"

/** The groups that a car reports on arrival can be dated this far apart. */
const ARRIVAL_TOLERANCE_MS = 5 * MINUTE_MS

/** What a car's other readings say about its stored position. */
export const positionEvidenceSchema = z.object({
    /** Whether the position has been read since the car last showed activity. */
    isRead: z.boolean().default(false),
    /** A position report from before this time is from before the car's last drive. */
    minReportedAt: z.number().default(0)
})
export type PositionEvidence = z.infer<typeof positionEvidenceSchema>

/** `unconfirmed`: the car may have left the stored position. `outdated`: it has. */
export type PositionStatus = "confirmed" | "unconfirmed" | "outdated"

const getReportTime = (state: CarState, group: StateGroup): EpochMs => getReportedAt(state, group) ?? 0

const hasChangedPosition = (previous: CarState, state: CarState): boolean => {
    const from = getPosition(previous)
    const to = getPosition(state)

    return from !== null && to !== null && calculateDistanceM(from, to) > LOCATION_RADIUS_M
}

const hasStayedPluggedIn = (previous: CarState, state: CarState): boolean =>
    isPluggedIn(previous) &&
    isPluggedIn(state) &&
    (state.batteryPct ?? 0) >= (previous.batteryPct ?? 0) &&
    !isStale(getReportTime(previous, "battery"), getReportTime(state, "battery"))

/** A short drive can leave every reading as it was, but its doors cause a new exterior report. */
const mayHaveLeft = (previous: CarState, state: CarState): boolean =>
    getReportTime(state, "exterior") > getReportTime(previous, "exterior") || (hasActivity(previous, state) && !hasStayedPluggedIn(previous, state))

/** Returns the time of a reading that shows an arrival which the position may not, or 0. */
const getArrivalTime = (previous: CarState, state: CarState): EpochMs => {
    if (isRapidCharging(state) && !isRapidCharging(previous)) {
        return getReportTime(state, "battery")
    }

    const hasOdometerRisen = (state.odometerKm ?? 0) > (previous.odometerKm ?? Infinity)

    return hasOdometerRisen && !hasChangedPosition(previous, state) ? getReportTime(state, "odometer") : 0
}

/** `includesPosition`: whether `state` has the newest position that the maker holds. */
export const trackPositionEvidence = (
    evidence: PositionEvidence,
    previous: CarState,
    state: CarState,
    includesPosition: boolean
): PositionEvidence => ({
    isRead: includesPosition || (evidence.isRead && !mayHaveLeft(previous, state)),
    minReportedAt: Math.max(evidence.minReportedAt, getArrivalTime(previous, state) - ARRIVAL_TOLERANCE_MS)
})

export const getPositionStatus = ({ isRead, minReportedAt }: PositionEvidence, state: CarState): PositionStatus => {
    if (getMotion(state) === "driving" || getReportTime(state, "location") < minReportedAt) {
        return "outdated"
    }

    return isRead ? "confirmed" : "unconfirmed"
}
