import { CarState, StateGroup } from "models/carState"
import { getMotion, getReportedAt, isStale, Motion } from "models/carStatus"
import { EpochMs, MINUTE_MS } from "models/time"

/** All that the app knows about a car's present condition. */
export interface CarKnowledge {
    state: CarState
    completeAt: EpochMs | null
    /** When the car's schedule stops the charge below its limit. Such a charge has no `completeAt`. */
    scheduledStopAt: EpochMs | null
    /** The groups whose latest read failed. */
    failedGroups: readonly StateGroup[]
}

export interface Freshness {
    /** `old` is normal for a parked car, which reports only when something changes. */
    status: "current" | "old" | "failed" | "neverReported"
    reportedAt: EpochMs | null
}

/** What the car was doing at its latest report. */
export interface Activity {
    motion: Motion
    /** `false` once a charge or a drive may have ended, after which it must not be stated as under way. */
    isCurrent: boolean
    /** The completion time of a charge, until it has passed. */
    completeAt: EpochMs | null
    /** When the schedule stops the charge instead, until that has passed. */
    scheduledStopAt: EpochMs | null
}

export const GROUP_BY_MOTION: Record<Motion, StateGroup> = { charging: "battery", driving: "availability", parked: "battery" }

export const getFreshness = (
    { state, failedGroups }: { state: CarState | null; failedGroups: readonly StateGroup[] },
    group: StateGroup,
    now: EpochMs
): Freshness => {
    const reportedAt = state && getReportedAt(state, group)

    if (failedGroups.includes(group)) {
        return { status: "failed", reportedAt }
    }

    if (reportedAt === null) {
        return { status: "neverReported", reportedAt }
    }

    return { status: isStale(reportedAt, now) ? "old" : "current", reportedAt }
}

/** Whether a condition that cannot last, such as a charge or a climate run, still counts. One failed read does not end it. */
const isReportRecent = (state: CarState, group: StateGroup, now: EpochMs): boolean =>
    getFreshness({ state, failedGroups: [] }, group, now).status === "current"

export const getClimateEndTime = (state: CarState): EpochMs | null => {
    const reportedAt = getReportedAt(state, "climate")

    return reportedAt === null || state.climateMinutesLeft === null ? null : reportedAt + state.climateMinutesLeft * MINUTE_MS
}

export const isClimateRunning = (state: CarState | null, now: EpochMs): boolean =>
    state?.climateOn === true && isReportRecent(state, "climate", now) && now < (getClimateEndTime(state) ?? Infinity)

/** Returns the time of `group` if "Last updated" would misrepresent its readings, and otherwise `null`. */
export const getOutdatedTime = (knowledge: CarKnowledge, group: StateGroup, now: EpochMs): EpochMs | null => {
    const { status, reportedAt } = getFreshness(knowledge, group, now)
    const isOlderThanState = reportedAt !== null && Date.parse(knowledge.state.updatedAt) - reportedAt >= MINUTE_MS

    return status === "failed" || (status === "old" && isOlderThanState) ? reportedAt : null
}

export const getActivity = ({ state, completeAt, scheduledStopAt }: CarKnowledge, now: EpochMs): Activity => {
    const motion = getMotion(state)

    if (motion !== "charging") {
        return { motion, isCurrent: motion === "parked" || isReportRecent(state, "availability", now), completeAt: null, scheduledStopAt: null }
    }

    const endAt = completeAt ?? scheduledStopAt ?? Infinity
    const isRecent = isReportRecent(state, "battery", now)

    if (now < endAt) {
        return { motion, isCurrent: isRecent, completeAt, scheduledStopAt }
    }

    const isReportedAfterEnd = (getReportedAt(state, "battery") ?? 0) >= endAt

    return { motion, isCurrent: isRecent && isReportedAfterEnd, completeAt: null, scheduledStopAt: null }
}
