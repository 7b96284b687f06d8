import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { EpochMs, MINUTE_MS } from "models/time"

const COMPLETE_AT_TOLERANCE_MS = 3 * MINUTE_MS
const REMINDER_LEAD_MS = 10 * MINUTE_MS
const MAX_HOME_CHARGER_KW = 22

/** Returns the steady completion time: `storedCompleteAt` changes only when the estimate differs by more than 3 minutes. */
export const calculateCompleteAt = (storedCompleteAt: EpochMs | null, state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")

    if (state.chargeState !== "charging" || reportedAt === null) {
        return null
    }

    // Cars report a transient 0 or no estimate during a charge. A stored time that has already passed may belong to an earlier charge.
    if (!state.minutesToTarget) {
        return storedCompleteAt !== null && storedCompleteAt >= reportedAt ? storedCompleteAt : null
    }

    const estimate = reportedAt + state.minutesToTarget * MINUTE_MS

    return storedCompleteAt !== null && Math.abs(estimate - storedCompleteAt) <= COMPLETE_AT_TOLERANCE_MS ? storedCompleteAt : estimate
}

export const calculateReminderTime = (completeAt: EpochMs): EpochMs => completeAt - REMINDER_LEAD_MS

/** Only a rapid charger's reminder breaks through sleep mode; a home charge that ends at 03:00 does not. */
export const isReminderTimeSensitive = (chargeKw: number | null): boolean => chargeKw !== null && chargeKw > MAX_HOME_CHARGER_KW
