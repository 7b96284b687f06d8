import { CarState, StateGroup } from "models/carState"
import { Motion } from "models/carStatus"
import { CarKnowledge, getActivity, getFreshness } from "models/freshness"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { appendChargeState, describeCarStatus } from "utils/describeCar"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { ColorName } from "utils/theme"

export const SUMMARY_GROUPS: StateGroup[] = ["battery", "exterior"]

interface SummaryInput {
    knowledge: CarKnowledge | null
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
const getHeadline = (state: CarState, motion: Motion): Headline => {
    if (state.chargeState === "fault") {
        return { text: translate("ChargeState_fault"), color: "warning", group: "battery" }
    }

    if (motion === "charging") {
        return { text: translate("ChargeState_charging"), color: "charging", group: "battery" }
    }

    if (motion === "driving") {
        return { text: translate("CarStatus_driving"), color: "textSecondary", group: "availability" }
    }

    if (state.locked === null) {
        return { text: translate("Summary_LockUnknown"), color: "textSecondary", group: "battery" }
    }

    return state.locked
        ? { text: translate("Lock_Locked"), color: "textSecondary", group: "exterior" }
        : { text: translate("Lock_Unlocked"), color: "warning", group: "exterior" }
}

const summarizeMissingState = ({ hasReadFailed, isReading }: SummaryInput): CarSummary =>
    hasReadFailed
        ? { text: translate("CarState_FailedTitle"), color: "warning" }
        : { text: translate(isReading ? "CarState_Loading" : "CarState_EmptyTitle"), color: "textSecondary" }

/** Returns a car's status line in the switcher. Readings that may no longer hold carry their report time. */
export const summarizeCar = (input: SummaryInput, now: EpochMs, units: Units): CarSummary => {
    const { hasReadFailed, knowledge } = input

    if (knowledge === null) {
        return summarizeMissingState(input)
    }

    const { state } = knowledge
    const { motion, isCurrent, completeAt, scheduledStopAt } = getActivity(knowledge, now)
    const endAt = completeAt ?? scheduledStopAt
    const { text, color, group } = getHeadline(state, motion)
    // The row also shows the battery level, so the older of the two reports dates it.
    const reports = [group, "battery" as const].map((shownGroup) => getFreshness(knowledge, shownGroup, now))
    const reportedAt = Math.min(...reports.map((report) => report.reportedAt ?? Date.parse(state.updatedAt)))

    if (!isCurrent) {
        return { text: describeCarStatus(knowledge, now, units), color: "textSecondary" }
    }

    if (hasReadFailed || reports.some(({ status }) => status === "old" || status === "failed")) {
        return {
            text: translate("Summary_AsOf", { status: text, time: formatTime(reportedAt, now, units) }),
            color: color === "warning" ? "warning" : "textSecondary"
        }
    }

    if (endAt) {
        return { text: translate("Summary_ChargingUntil", { time: formatTime(endAt, now, units) }), color }
    }

    return { text: motion === "driving" ? text : appendChargeState(text, state), color }
}
