import { CarReadings, CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { EpochMs, MINUTE_MS } from "models/time"

const COMPLETE_AT_TOLERANCE_MS = 3 * MINUTE_MS
/** For this long after a limit change, a car can still repeat its estimate for the old limit. */
const ESTIMATE_LAG_MS = 3 * MINUTE_MS
const REMINDER_LEAD_MS = 10 * MINUTE_MS
const MAX_HOME_CHARGER_KW = 22
/** A finished charge can report a level just below its limit. */
const LIMIT_TOLERANCE_PCT = 2

const getEstimatedEnd = (state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")

    return state.chargeState === "charging" && state.minutesToTarget && reportedAt !== null ? reportedAt + state.minutesToTarget * MINUTE_MS : null
}

const isSameEnd = (first: EpochMs | null, second: EpochMs | null): boolean =>
    first !== null && second !== null && Math.abs(first - second) <= COMPLETE_AT_TOLERANCE_MS

const getTimeSinceLimit = (batteryState: CarState, limitState: CarState): number =>
    (getReportedAt(batteryState, "battery") ?? 0) - (getReportedAt(limitState, "chargeLimit") ?? 0)

/** Whether the limit changed during the charge, after the battery reading that gave the stored time. */
const hasLimitChanged = (previousState: CarState, state: CarState): boolean =>
    previousState.chargeState === "charging" &&
    previousState.targetPct !== null &&
    state.targetPct !== null &&
    previousState.targetPct !== state.targetPct &&
    getTimeSinceLimit(previousState, state) <= 0

/** Whether the limit has changed and the car has not yet estimated the time to the new one. */
const isAwaitingEstimate = (storedCompleteAt: EpochMs | null, state: CarState, previousState: CarState): boolean => {
    const estimate = getEstimatedEnd(state)
    const previousEstimate = getEstimatedEnd(previousState)
    const wasAwaitingEstimate = storedCompleteAt === null && previousEstimate !== null
    const isEstimateNew = estimate !== null && getTimeSinceLimit(state, state) >= (isSameEnd(estimate, previousEstimate) ? ESTIMATE_LAG_MS : 0)

    return (hasLimitChanged(previousState, state) || wasAwaitingEstimate) && !isEstimateNew
}

/** Returns the steady completion time: `storedCompleteAt` changes only when the estimate differs by more than 3 minutes. */
export const calculateCompleteAt = (storedCompleteAt: EpochMs | null, state: CarState, previousState?: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")
    const estimate = getEstimatedEnd(state)

    if (state.chargeState !== "charging" || reportedAt === null || (previousState && isAwaitingEstimate(storedCompleteAt, state, previousState))) {
        return null
    }

    // Cars report a transient 0 or no estimate during a charge. A stored time that has already passed may belong to an earlier charge.
    if (estimate === null) {
        return storedCompleteAt !== null && storedCompleteAt >= reportedAt ? storedCompleteAt : null
    }

    return isSameEnd(estimate, storedCompleteAt) ? storedCompleteAt : estimate
}

export const calculateReminderTime = (completeAt: EpochMs): EpochMs => completeAt - REMINDER_LEAD_MS

/** Only a rapid charger's reminder breaks through sleep mode; a home charge that ends at 03:00 does not. */
export const isReminderTimeSensitive = (chargeKw: number | null): boolean => chargeKw !== null && chargeKw > MAX_HOME_CHARGER_KW

export const isRapidCharging = ({ chargeKw, chargeState, chargingType }: CarReadings): boolean =>
    chargeState === "charging" && (chargingType === "dc" || (chargeKw ?? 0) > MAX_HOME_CHARGER_KW)

/** Whether the cable is in and no current flows, without a fault or a schedule as the reason. */
export const isChargeIdle = ({ chargeState, isChargeScheduled }: CarReadings): boolean =>
    chargeState === "done" || (chargeState === "connected" && !isChargeScheduled)

/** Without a level or a limit, only the car's own "done" counts. */
export const hasReachedLimit = ({ batteryPct, chargeState, targetPct }: CarReadings): boolean =>
    batteryPct === null || targetPct === null ? chargeState === "done" : batteryPct >= targetPct - LIMIT_TOLERANCE_PCT
