import { CarReadings, CarState, CarStateUpdate } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { EpochMs, MINUTE_MS } from "models/time"

const COMPLETE_AT_TOLERANCE_MS = 3 * MINUTE_MS
/** For this long after a limit change, a car can still repeat its estimate for the old limit. */
const ESTIMATE_LAG_MS = 3 * MINUTE_MS
const REMINDER_LEAD_MS = 10 * MINUTE_MS
export const MAX_HOME_CHARGER_KW = 22
/** A finished charge can report a level just below its limit. */
const LIMIT_TOLERANCE_PCT = 2

export interface Completion {
    completeAt: EpochMs | null
    /** The completion time when the limit was last read, which therefore belongs to that limit. */
    completeAtOnLimitRead: EpochMs | null
    /** When Ursa read a changed limit for which the car has given no estimate yet. */
    limitChangedAt: EpochMs | null
}

const getEstimatedEnd = (state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")

    return state.chargeState === "charging" && state.minutesToTarget && reportedAt !== null ? reportedAt + state.minutesToTarget * MINUTE_MS : null
}

const isSameEnd = (first: EpochMs | null, second: EpochMs | null): boolean =>
    first !== null && second !== null && Math.abs(first - second) <= COMPLETE_AT_TOLERANCE_MS

/** Returns the steady completion time: `storedCompleteAt` changes only when the estimate differs by more than 3 minutes. */
export const calculateCompleteAt = (storedCompleteAt: EpochMs | null, state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")
    const estimate = getEstimatedEnd(state)

    if (state.chargeState !== "charging" || reportedAt === null) {
        return null
    }

    // Cars report a transient 0 or no estimate during a charge. A stored time that has already passed may belong to an earlier charge.
    if (estimate === null) {
        return storedCompleteAt !== null && storedCompleteAt >= reportedAt ? storedCompleteAt : null
    }

    return isSameEnd(estimate, storedCompleteAt) ? storedCompleteAt : estimate
}

const isAwaitingEstimate = ({ completeAtOnLimitRead, limitChangedAt }: Completion, state: CarState): boolean => {
    if (limitChangedAt === null || state.chargeState !== "charging") {
        return false
    }

    const estimate = getEstimatedEnd(state)

    return (
        estimate === null || (isSameEnd(estimate, completeAtOnLimitRead) && (getReportedAt(state, "battery") ?? 0) < limitChangedAt + ESTIMATE_LAG_MS)
    )
}

/**
 * Applies `calculateCompleteAt`, but a changed limit clears the time until the car's next estimate. The limit has no timestamp,
 * so a time that has moved since the old limit was last read counts as the new limit's.
 */
export const trackCompletion = (stored: Completion, previousState: CarState | undefined, state: CarState, update: CarStateUpdate): Completion => {
    const hasLimitChanged = Boolean(previousState?.targetPct && state.targetPct && previousState.targetPct !== state.targetPct)
    const isTimeOutdated = hasLimitChanged && stored.completeAt !== null && stored.completeAt === stored.completeAtOnLimitRead
    const cleared = {
        completeAt: null,
        completeAtOnLimitRead: stored.completeAtOnLimitRead,
        limitChangedAt: isTimeOutdated ? getReportedAt(state, "chargeLimit") : stored.limitChangedAt
    }

    if (isAwaitingEstimate(cleared, state)) {
        return cleared
    }

    const completeAt = calculateCompleteAt(stored.completeAt, state)

    return {
        completeAt,
        completeAtOnLimitRead: update.reportedAtByGroup.chargeLimit ? completeAt : stored.completeAtOnLimitRead,
        limitChangedAt: null
    }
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
