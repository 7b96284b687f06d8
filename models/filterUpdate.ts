import { CarReadings, CarState, CarStateUpdate, ON_REQUEST_GROUPS, READING_SCHEMAS_BY_GROUP, StateGroup } from "models/carState"
import { getReportedAt, isStale } from "models/carStatus"
import { getCurrentGroups, selectUpdatedAt } from "models/mergeCarState"
import { getCarTime } from "models/reportTimes"
import { EpochMs, MINUTE_MS } from "models/time"

const SETTING_GROUPS: StateGroup[] = ["chargeLimit", ...ON_REQUEST_GROUPS]
/** From above this level, a reading of 0% is more often a sensor that has not started than a flat battery. */
const NEARLY_EMPTY_PCT = 5
/** More than any drive uses before a report becomes old. */
const MAX_RECENT_DROP_PCT = 70
/** Longer than any response can be overtaken by a later one. */
const REORDER_WINDOW_MS = 2 * MINUTE_MS

/** An implausible battery report that waits for a second one. */
export interface WithheldReport {
    carTime: EpochMs | null
}

export interface FilterResult {
    /** `null` when no group is accepted. */
    update: CarStateUpdate | null
    withheldReport: WithheldReport | null
}

const listFields = (group: StateGroup): (keyof CarReadings)[] => Object.keys(READING_SCHEMAS_BY_GROUP[group]) as (keyof CarReadings)[]

const hasSameReadings = (stored: CarState, update: CarStateUpdate, group: StateGroup): boolean =>
    listFields(group).every((field) => update[field] === undefined || JSON.stringify(update[field]) === JSON.stringify(stored[field]))

/** A report without a timestamp is identified by its readings. A setting is held by the maker, so each read of it is new. */
const isRepeated = (stored: CarState, update: CarStateUpdate, group: StateGroup): boolean => {
    const carTime = getCarTime(update, group)

    return carTime === null ? !SETTING_GROUPS.includes(group) && hasSameReadings(stored, update, group) : carTime === getCarTime(stored, group)
}

/**
 * Times of receipt do not order the reports of a car whose clock is far ahead; its own timestamps do.
 * An earlier timestamp that the maker still serves after `REORDER_WINDOW_MS` means that the clock was set back.
 * The location is the exception: it has two sources, and one of them can stay frozen.
 */
const isEarlierByCarClock = (stored: CarState, update: CarStateUpdate, group: StateGroup): boolean => {
    const carTime = getCarTime(update, group) ?? 0
    const receivedAt = getReportedAt(update, group) ?? 0
    const isClockAhead = carTime - receivedAt >= MINUTE_MS
    const mayBeOvertaken = group === "location" || receivedAt - (getReportedAt(stored, group) ?? 0) < REORDER_WINDOW_MS

    return isClockAhead && mayBeOvertaken && carTime < (getCarTime(stored, group) ?? 0)
}

const isBatteryImplausible = (stored: CarState, update: CarStateUpdate): boolean => {
    if (stored.batteryPct === null || typeof update.batteryPct !== "number") {
        return false
    }

    const isStoredRecent = !isStale(getReportedAt(stored, "battery") ?? 0, getReportedAt(update, "battery") ?? 0)

    return (
        (update.batteryPct === 0 && stored.batteryPct > NEARLY_EMPTY_PCT) ||
        (isStoredRecent && stored.batteryPct - update.batteryPct > MAX_RECENT_DROP_PCT)
    )
}

/** Returns `update` with only `groups`. A repeated report keeps its stored time, so it never becomes newer by being read again. */
const selectGroups = (stored: CarState | undefined, update: CarStateUpdate, groups: StateGroup[]): CarStateUpdate | null => {
    const selection: CarStateUpdate = { vin: update.vin, source: update.source, updatedAt: update.updatedAt, reportedAtByGroup: {} }

    for (const group of groups) {
        const times = stored?.reportedAtByGroup[group] && isRepeated(stored, update, group) ? stored : update

        Object.assign(selection, Object.fromEntries(listFields(group).map((field) => [field, update[field]])))
        selection.reportedAtByGroup[group] = times.reportedAtByGroup[group]
        selection.carTimeByGroup = { ...selection.carTimeByGroup, [group]: times.carTimeByGroup?.[group] }
    }

    const updatedAt = selectUpdatedAt(selection.reportedAtByGroup) ?? update.updatedAt

    return groups.length === 0 ? null : { ...selection, updatedAt, failedGroups: update.failedGroups }
}

/** Reduces `update` to what may change `stored`: no older report, and no implausible battery report until a second report agrees. */
export const filterUpdate = (stored: CarState | undefined, update: CarStateUpdate, withheldReport: WithheldReport | null): FilterResult => {
    const groups = getCurrentGroups(stored, update).filter((group) => !(stored && isEarlierByCarClock(stored, update, group)))

    if (stored === undefined || !groups.includes("battery")) {
        return { update: selectGroups(stored, update, groups), withheldReport }
    }

    const carTime = getCarTime(update, "battery")
    const isSecondReport = withheldReport !== null && (carTime === null || carTime !== withheldReport.carTime)

    if (isBatteryImplausible(stored, update) && !isSecondReport) {
        const otherGroups = groups.filter((group) => group !== "battery")

        return { update: selectGroups(stored, update, otherGroups), withheldReport: { carTime } }
    }

    return { update: selectGroups(stored, update, groups), withheldReport: null }
}
