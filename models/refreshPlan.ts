import { CarReadings, isOnRequestGroup, STATE_GROUPS, StateGroup } from "models/carState"
import { getOpenParts } from "models/carStatus"
import { EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from "models/time"

/** What reminders and alerts need. */
const CORE_GROUPS: StateGroup[] = ["battery", "exterior", "availability"]
export const MOVEMENT_GROUPS: StateGroup[] = ["odometer", "location"]
/** The schedule explains a charge that Ursa did not see. */
const BACKGROUND_GROUPS: StateGroup[] = [...STATE_GROUPS, "chargeSchedule"]

const PLUGGED_IN_BATTERY_INTERVAL_MS = 20 * SECOND_MS
/** An owner who plugs in with the app open sees the charge start within this time. */
const UNPLUGGED_BATTERY_INTERVAL_MS = 30 * SECOND_MS
const DISPLAYED_INTERVAL_MS = MINUTE_MS
const UNDISPLAYED_INTERVAL_MS = 5 * MINUTE_MS
const BACKGROUND_INTERVAL_MS = 6 * HOUR_MS
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS
/** A group that falls due this soon after another joins its request. */
const BATCH_WINDOW_MS = 5 * SECOND_MS

export interface RefreshFailure {
    /** The number of consecutive failed requests. */
    failureCount: number
    failedAt: EpochMs
}

/** One car's situation. */
export interface RefreshSituation {
    /**
     * `open`: the app, the network or this car has just become available to the owner.
     * `manual`: pull to refresh, or Retry. `visible`: the app stays in view.
     */
    trigger: "open" | "manual" | "visible" | "background"
    now: EpochMs
    isSelected: boolean
    isPluggedIn: boolean
    /** Whether the readings have shown activity since the movement groups were read. */
    mayHaveMoved: boolean
    supportedGroups: StateGroup[]
    /** The groups that the visible screen shows of the selected car. */
    displayedGroups: StateGroup[]
    streamingGroups: StateGroup[]
    /** When each group was last requested, whether or not the read succeeded. */
    readAtByGroup: Partial<Record<StateGroup, EpochMs>>
    /** The groups whose last request failed. */
    failedGroups: StateGroup[]
    /** The number of requests that have failed in whole or in part since no group was failed. */
    incompleteCount: number
    failure: RefreshFailure | null
}

export interface RefreshPlan {
    groups: StateGroup[]
    refreshAt: EpochMs
}

const ACTIVITY_FIELDS = ["batteryPct", "chargeState", "locked", "isDriving"] as const

export const hasActivity = (previous: CarReadings, current: CarReadings): boolean =>
    ACTIVITY_FIELDS.some((field) => previous[field] !== current[field]) || getOpenParts(previous).join() !== getOpenParts(current).join()

/** Returns `Infinity` for a group that is not polled. */
const getRegularInterval = (group: StateGroup, situation: RefreshSituation): number => {
    const { displayedGroups, isPluggedIn, isSelected, mayHaveMoved, streamingGroups } = situation

    if (streamingGroups.includes(group)) {
        return Infinity
    }

    if (isSelected && group === "battery") {
        return isPluggedIn ? PLUGGED_IN_BATTERY_INTERVAL_MS : UNPLUGGED_BATTERY_INTERVAL_MS
    }

    if (isSelected && displayedGroups.includes(group)) {
        return DISPLAYED_INTERVAL_MS
    }

    // Background refresh may be off.
    if (group === "chargeSchedule" && isPluggedIn) {
        return BACKGROUND_INTERVAL_MS
    }

    return isMonitored(group, mayHaveMoved) ? UNDISPLAYED_INTERVAL_MS : Infinity
}

/** After a failed request, its groups wait only for the retry time. A group that failed within a successful request backs off alone. */
const getPollInterval = (group: StateGroup, situation: RefreshSituation): number => {
    const { failedGroups, failure, incompleteCount } = situation
    const intervalMs = getRegularInterval(group, situation)

    if (!failedGroups.includes(group)) {
        return intervalMs
    }

    if (failure) {
        return 0
    }

    // A group on request that has left the screen is read when it is next displayed.
    return isOnRequestGroup(group) && intervalMs === Infinity ? Infinity : Math.min(intervalMs, getRetryDelay(incompleteCount, situation))
}

const isMonitored = (group: StateGroup, mayHaveMoved: boolean): boolean =>
    CORE_GROUPS.includes(group) || (mayHaveMoved && MOVEMENT_GROUPS.includes(group))

/** A read time in the future means that the clock was set back, and counts as no read. */
const getDueTime = (group: StateGroup, intervalMs: number, { now, readAtByGroup }: RefreshSituation): EpochMs => {
    const readAt = readAtByGroup[group]

    return readAt === undefined || readAt > now ? now : readAt + intervalMs
}

const getRetryDelay = (failureCount: number, { isSelected }: RefreshSituation): number =>
    Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), isSelected ? DISPLAYED_INTERVAL_MS : UNDISPLAYED_INTERVAL_MS)

/** `failedAt` is later than `now` after the clock was set back. */
const getRetryTime = ({ failedAt, failureCount }: RefreshFailure, situation: RefreshSituation): EpochMs =>
    Math.min(failedAt, situation.now) + getRetryDelay(failureCount, situation)

const planPoll = (situation: RefreshSituation): RefreshPlan | null => {
    const { failure, now, supportedGroups } = situation
    const polls = supportedGroups
        .map((group) => ({ group, intervalMs: getPollInterval(group, situation) }))
        .filter(({ intervalMs }) => intervalMs !== Infinity)
        .map(({ group, intervalMs }) => ({ group, dueAt: getDueTime(group, intervalMs, situation) }))

    const refreshAt = Math.max(now, failure ? getRetryTime(failure, situation) : Math.min(...polls.map(({ dueAt }) => dueAt)))
    const groups = polls.filter(({ dueAt }) => dueAt <= refreshAt + BATCH_WINDOW_MS).map(({ group }) => group)

    return groups.length === 0 ? null : { groups, refreshAt }
}

/** Decides which groups of a car to read next, and when. Returns `null` while a live stream delivers all that is needed. */
export const planRefresh = (situation: RefreshSituation): RefreshPlan | null => {
    const { displayedGroups, failedGroups, isSelected, mayHaveMoved, now, supportedGroups } = situation

    switch (situation.trigger) {
        case "open":
            return { groups: isSelected ? STATE_GROUPS : CORE_GROUPS, refreshAt: now }
        case "manual":
            return { groups: supportedGroups.filter((group) => !isOnRequestGroup(group) || displayedGroups.includes(group)), refreshAt: now }
        case "visible":
            return planPoll(situation)
        case "background":
            // Tyre sensors report during a drive, so health is read after one.
            return {
                groups: BACKGROUND_GROUPS.filter((group) => supportedGroups.includes(group)).filter(
                    (group) =>
                        isMonitored(group, mayHaveMoved) ||
                        (mayHaveMoved && group === "health") ||
                        failedGroups.includes(group) ||
                        getDueTime(group, BACKGROUND_INTERVAL_MS, situation) <= now
                ),
                refreshAt: now
            }
    }
}
