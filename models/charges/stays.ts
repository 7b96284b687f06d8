import { hasCable, MAX_CONTINUOUS_GAP_MS, MAX_DRIFT_PCT, Observation } from "models/charges/observation"
import { calculateDistanceM, Position } from "models/position"
import { DAY_MS, HOUR_MS } from "models/time"

const MAX_PARKED_DISTANCE_KM = 0.5

/** Consecutive observations of a car that did not move. */
export interface Stay {
    observations: Observation[]
    first: Observation
    last: Observation
    peakPct: number
    isRapid: boolean | null
    odometerKm: number | null
    position: Position | null
}

const isSameConnection = (earlier: Observation, later: Observation, maxGapMs: number): boolean =>
    hasCable(earlier) && hasCable(later) && later.time - earlier.time <= maxGapMs && earlier.batteryPct - later.batteryPct <= MAX_DRIFT_PCT

/** An observation whose odometer or position was not read takes that of the next one on the same cable. */
const fillMissingReadings = (observations: Observation[]): Observation[] => {
    const filled: Observation[] = []

    for (const observation of [...observations].reverse()) {
        const next = filled.at(-1)

        filled.push(
            next && isSameConnection(observation, next, HOUR_MS)
                ? { ...observation, odometerKm: observation.odometerKm ?? next.odometerKm, position: observation.position ?? next.position }
                : observation
        )
    }

    return filled.reverse()
}

/** Returns `null` when neither the odometer nor the position is known on both sides. The odometer decides, because a position can jump. */
const measureMovementKm = (stay: Stay, { odometerKm, position }: Observation): number | null => {
    if (stay.odometerKm !== null && odometerKm !== null) {
        return Math.abs(odometerKm - stay.odometerKm)
    }

    return stay.position && position && calculateDistanceM(stay.position, position) / 1000
}

const continuesStay = (stay: Stay, observation: Observation): boolean => {
    const hasChangedCharger = stay.isRapid !== null && observation.isRapid !== null && stay.isRapid !== observation.isRapid
    const movementKm = measureMovementKm(stay, observation)

    if (stay.last.isSettledStay || stay.peakPct - observation.batteryPct > MAX_DRIFT_PCT || hasChangedCharger) {
        return false
    }

    // The car can report the odometer of its arrival after it has started to charge.
    if (isSameConnection(stay.last, observation, MAX_CONTINUOUS_GAP_MS)) {
        return true
    }

    if (movementKm !== null) {
        return movementKm <= MAX_PARKED_DISTANCE_KM
    }

    const isDriving = stay.last.status === "driving" || observation.status === "driving"

    return isSameConnection(stay.last, observation, DAY_MS) || (!isDriving && observation.time - stay.last.time <= MAX_CONTINUOUS_GAP_MS)
}

const extendStay = (stay: Stay | undefined, observation: Observation): Stay => ({
    observations: [...(stay?.observations ?? []), observation],
    first: stay?.first ?? observation,
    last: observation,
    peakPct: Math.max(stay?.peakPct ?? 0, observation.batteryPct),
    isRapid: observation.isRapid ?? stay?.isRapid ?? null,
    odometerKm: observation.odometerKm ?? stay?.odometerKm ?? null,
    position: observation.position ?? stay?.position ?? null
})

/** A fall in level also ends a stay, so a stay holds at most one charge. */
export const splitIntoStays = (observations: Observation[]): Stay[] => {
    const stays: Stay[] = []

    for (const observation of fillMissingReadings(observations)) {
        const currentStay = stays.at(-1)
        const continuedStay = currentStay && continuesStay(currentStay, observation) ? stays.pop() : undefined

        stays.push(extendStay(continuedStay, observation))
    }

    return stays
}
