import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { isRapidCharging } from "models/chargeTiming"
import { intersectWithWindow } from "models/dailyWindow"
import { getDelayedStart } from "models/scheduledCharge"
import { EpochMs, HOUR_MS } from "models/time"

/** A completion time that is this much later than the previous one follows an unseen pause, or belongs to another charge. */
const MAX_ESTIMATE_DRIFT_MS = HOUR_MS

interface ChargeProgress {
    completeAt: EpochMs | null
    isScheduleOverridden: boolean
}

/** The maker does not report an override, so a charge that was seen outside the window counts as one for as long as it continues. */
export const trackScheduleOverride = (stored: ChargeProgress, state: CarState, completeAt: EpochMs | null): boolean => {
    const reportedAt = getReportedAt(state, "battery")

    if (completeAt === null || reportedAt === null) {
        return false
    }

    const isSameCharge = stored.completeAt !== null && completeAt - stored.completeAt < MAX_ESTIMATE_DRIFT_MS

    return (stored.isScheduleOverridden && isSameCharge) || getDelayedStart(state.chargeSchedule, reportedAt) !== null
}

/** Returns when the car's schedule ends its charge, if that is before `completeAt`. A DC charge, or one outside the window, ignores the schedule. */
export const getScheduledStop = (state: CarState, completeAt: EpochMs): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")

    if (!state.chargeSchedule?.isOn || isRapidCharging(state) || reportedAt === null) {
        return null
    }

    const [period] = intersectWithWindow({ start: reportedAt, end: completeAt }, state.chargeSchedule)

    return period?.start === reportedAt && period.end < completeAt ? period.end : null
}
