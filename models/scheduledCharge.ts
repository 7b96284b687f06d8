import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { ChargeSchedule, isWithinWindow } from "models/chargeSchedule"
import { isRapidCharging } from "models/chargeTiming"
import { getDailyTime } from "models/dailyTime"
import { getNextTimeOfDay } from "models/dailyWindow"
import { CarKnowledge, getActivity } from "models/freshness"
import { EpochMs } from "models/time"

export const isWaitingForSchedule = ({ chargeState, isChargeScheduled }: CarState): boolean =>
    chargeState === "connected" && isChargeScheduled === true

/** Returns the time until which `schedule` delays a charge that is ready at `time`, or `null` if it does not delay it. */
export const getDelayedStart = (schedule: ChargeSchedule | null, time: EpochMs): EpochMs | null => {
    if (!schedule?.isOn || isWithinWindow(schedule, getDailyTime(new Date(time)))) {
        return null
    }

    return getNextTimeOfDay(time, schedule.start)
}

/** Returns the start that the car was waiting for at its latest battery report. It is in the past if the car has been silent since. */
export const getScheduledStart = (state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "battery")

    return isWaitingForSchedule(state) && reportedAt !== null ? getDelayedStart(state.chargeSchedule, reportedAt) : null
}

export const getUpcomingStart = (state: CarState, now: EpochMs): EpochMs | null => {
    const startAt = getScheduledStart(state)

    return startAt !== null && startAt > now ? startAt : null
}

/** The maker does not report an override, so an AC charge outside the schedule's window stands for one. A DC charge ignores the schedule. */
export const getOverrideCommandType = (knowledge: CarKnowledge, now: EpochMs): "chargeNow" | "resumeSchedule" | null => {
    const { state } = knowledge
    const { motion, isCurrent } = getActivity(knowledge, now)

    if (motion === "parked" && isWaitingForSchedule(state)) {
        return "chargeNow"
    }

    const isChargingOnAc = motion === "charging" && isCurrent && !isRapidCharging(state)

    return isChargingOnAc && getDelayedStart(state.chargeSchedule, now) !== null ? "resumeSchedule" : null
}
