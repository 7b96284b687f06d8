import { getMotion, getReportedAt } from "models/carStatus"
import { CarKnowledge } from "models/freshness"
import { EpochMs, HOUR_MS, MINUTE_MS } from "models/time"

/** WidgetKit expects timeline entries to be at least this far apart. */
const MIN_STEP_MS = 5 * MINUTE_MS
const MAX_STEP_COUNT = 24
/** This long after its end, the car has probably been driven, and the last reading says more than the estimate. */
const ESTIMATE_LIFETIME_MS = 12 * HOUR_MS

/** A charge, carried forward from its last reading at a constant rate. */
export interface ChargeEstimate {
    isComplete: boolean
    /** `null` without a level or a limit. */
    batteryPct: number | null
    rangeKm: number | null
}

interface ChargeInterval {
    reportedAt: EpochMs
    completeAt: EpochMs
    stepMs: number
}

const getChargeInterval = ({ state, completeAt }: CarKnowledge): ChargeInterval | null => {
    const reportedAt = getReportedAt(state, "battery")

    if (getMotion(state) !== "charging" || reportedAt === null || completeAt === null || completeAt <= reportedAt) {
        return null
    }

    return { reportedAt, completeAt, stepMs: Math.max(MIN_STEP_MS, Math.ceil((completeAt - reportedAt) / MAX_STEP_COUNT)) }
}

/** Returns the times at which the result of `estimateCharge` changes. */
export const listEstimateTimes = (knowledge: CarKnowledge): EpochMs[] => {
    const interval = getChargeInterval(knowledge)

    if (interval === null) {
        return []
    }

    const { reportedAt, completeAt, stepMs } = interval
    const stepTimes = Array.from({ length: Math.floor((completeAt - reportedAt) / stepMs) }, (_, index) => reportedAt + (index + 1) * stepMs)

    return [...stepTimes, completeAt, completeAt + ESTIMATE_LIFETIME_MS]
}

/** Returns `null` when the reading itself is to be shown at `time`. */
export const estimateCharge = (knowledge: CarKnowledge, time: EpochMs): ChargeEstimate | null => {
    const interval = getChargeInterval(knowledge)

    if (interval === null || time >= interval.completeAt + ESTIMATE_LIFETIME_MS) {
        return null
    }

    const { reportedAt, completeAt, stepMs } = interval
    const { batteryPct, rangeKm, targetPct } = knowledge.state
    const isComplete = time >= completeAt
    const progress = isComplete ? 1 : (Math.floor((time - reportedAt) / stepMs) * stepMs) / (completeAt - reportedAt)

    if (progress <= 0) {
        return null
    }

    if (batteryPct === null || targetPct === null || targetPct <= batteryPct) {
        return { isComplete, batteryPct: null, rangeKm: null }
    }

    const estimatedPct = Math.round(batteryPct + (targetPct - batteryPct) * progress)

    return { isComplete, batteryPct: estimatedPct, rangeKm: rangeKm && batteryPct ? (rangeKm * estimatedPct) / batteryPct : null }
}
