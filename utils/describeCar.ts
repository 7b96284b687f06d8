import { CarState } from "models/carState"
import { getReportedAt, isPluggedIn } from "models/carStatus"
import { CarKnowledge, getActivity, getOutdatedTime, GROUP_BY_MOTION } from "models/freshness"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

export const describeChargeState = ({ chargeState, isChargeScheduled }: CarState): string => {
    if (chargeState === null) {
        return UNKNOWN_VALUE
    }

    return translate(chargeState === "connected" && isChargeScheduled ? "ChargeState_scheduled" : `ChargeState_${chargeState}`)
}

export const appendChargeState = (status: string, { chargeState }: CarState): string =>
    chargeState === null || chargeState === "charging" || chargeState === "fault" ? status : translate(`Summary_${chargeState}`, { status })

/** Says in one line what the car is doing: "Parked", "Charging · complete at 15:40" or "Was charging · Friday 10:00". */
export const describeCarStatus = (knowledge: CarKnowledge, now: EpochMs, units: Units): string => {
    const { state } = knowledge
    const { motion, isCurrent, completeAt, scheduledStopAt } = getActivity(knowledge, now)

    if (completeAt !== null) {
        return translate(isCurrent ? "CarStatus_ChargingUntil" : "CarStatus_ChargeExpected", { time: formatTime(completeAt, now, units) })
    }

    if (scheduledStopAt) {
        return translate(isCurrent ? "CarStatus_StopsAt" : "CarStatus_StopExpected", { time: formatTime(scheduledStopAt, now, units) })
    }

    const reportedAt = getReportedAt(state, GROUP_BY_MOTION[motion])

    if (reportedAt === null) {
        return translate("CarStatus_Unknown")
    }

    const time = formatTime(reportedAt, now, units)

    if (motion !== "parked") {
        return isCurrent ? translate(`CarStatus_${motion}`) : translate(`CarStatus_Was_${motion}`, { time })
    }

    const status = isPluggedIn(state) ? describeChargeState(state) : translate("CarStatus_Parked")

    return getOutdatedTime(knowledge, "battery", now) === null ? status : translate("Summary_AsOf", { status, time })
}

/** `outdatedAt` is the time of the lock reading, when that is older than the rest of the state. */
export const describeLock = (locked: boolean | null, outdatedAt: EpochMs | null, now: EpochMs, units: Units): string => {
    if (locked === null) {
        return translate("Lock_Unknown")
    }

    const lockState = translate(locked ? "Lock_Locked" : "Lock_Unlocked")

    return outdatedAt === null ? lockState : translate("Lock_AsOf", { lockState, time: formatTime(outdatedAt, now, units) })
}
