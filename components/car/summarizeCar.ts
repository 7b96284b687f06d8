import { CarState, StateGroup } from "models/carState"
import { getMotion, getReportedAt, isStale } from "models/carStatus"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { ColorName } from "utils/theme"

interface SummaryInput {
    state: CarState | null
    completeAt: EpochMs | null
    isReading: boolean
    hasReadFailed: boolean
}

interface CarSummary {
    text: string
    color: ColorName
}

interface Headline extends CarSummary {
    /** The group whose readings support `text`. */
    group: StateGroup
}

/** Returns the most important fact about the car. */
const getHeadline = (state: CarState): Headline => {
    const motion = getMotion(state)

    if (state.chargeState === "fault") {
        return { text: translate("ChargeState_fault"), color: "warning", group: "battery" }
    }

    if (motion === "charging") {
        return { text: translate("ChargeState_charging"), color: "charging", group: "battery" }
    }

    if (motion === "driving") {
        return { text: translate("CarStatus_Driving"), color: "textSecondary", group: "availability" }
    }

    if (state.locked === null) {
        return { text: translate("Summary_LockUnknown"), color: "textSecondary", group: "battery" }
    }

    return state.locked
        ? { text: translate("Lock_Locked"), color: "textSecondary", group: "exterior" }
        : { text: translate("Lock_Unlocked"), color: "warning", group: "exterior" }
}

const appendChargeState = (status: string, { chargeState }: CarState): string =>
    chargeState === null || chargeState === "charging" || chargeState === "fault" ? status : translate(`Summary_${chargeState}`, { status })

const summarizeMissingState = ({ hasReadFailed, isReading }: SummaryInput): CarSummary =>
    hasReadFailed
        ? { text: translate("CarState_FailedTitle"), color: "warning" }
        : { text: translate(isReading ? "CarState_Loading" : "CarState_EmptyTitle"), color: "textSecondary" }

/** Returns a car's status line in the switcher. Readings that may no longer hold carry their report time. */
export const summarizeCar = (input: SummaryInput, now: EpochMs, units: Units): CarSummary => {
    const { completeAt, hasReadFailed, state } = input

    if (state === null) {
        return summarizeMissingState(input)
    }

    const { text, color, group } = getHeadline(state)
    // The row also shows the battery level, so the older of the two reports dates it.
    const reportedAt = Math.min(getReportedAt(state, group) ?? Date.parse(state.updatedAt), getReportedAt(state, "battery") ?? Infinity)
    const hasEstimatePassed = completeAt !== null && completeAt <= now

    if (hasReadFailed || hasEstimatePassed || isStale(reportedAt, now)) {
        return {
            text: translate("Summary_AsOf", { status: text, time: formatTime(reportedAt, now, units) }),
            color: color === "warning" ? "warning" : "textSecondary"
        }
    }

    if (completeAt !== null) {
        return { text: translate("Summary_ChargingUntil", { time: formatTime(completeAt, now, units) }), color }
    }

    return { text: getMotion(state) === "driving" ? text : appendChargeState(text, state), color }
}
