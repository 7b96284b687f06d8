import { CarState } from "models/carState"
import { getMotion } from "models/carStatus"
import { CarKnowledge, getOutdatedTime } from "models/freshness"
import { getUpcomingStart } from "models/scheduledCharge"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { appendChargeState, describeCarStatus } from "utils/describeCar"
import { formatClockTime, formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const describeParkedCar = (state: CarState, locationName: string | null, now: EpochMs, units: Units): string => {
    const status = locationName === null ? translate("CarStatus_Parked") : translate("CarStatus_ParkedAt", { locationName })
    const startAt = getUpcomingStart(state, now)

    return startAt === null ? appendChargeState(status, state) : translate("Summary_ChargesAt", { status, time: formatClockTime(startAt, units) })
}

/** Extends `describeCarStatus` for a parked car: "Parked at Home · not plugged in" or "Parked · charges at 23:30". */
export const describeOverviewStatus = (knowledge: CarKnowledge, locationName: string | null, now: EpochMs, units: Units): string => {
    const { state } = knowledge

    if (getMotion(state) !== "parked" || state.chargeState === null) {
        return describeCarStatus(knowledge, now, units)
    }

    const status = describeParkedCar(state, locationName, now, units)
    const outdatedAt = getOutdatedTime(knowledge, "battery", now)

    return outdatedAt === null ? status : translate("Summary_AsOf", { status, time: formatTime(outdatedAt, now, units) })
}
