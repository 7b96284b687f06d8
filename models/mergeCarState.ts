import {
    ALL_GROUPS,
    CarReadings,
    CarState,
    CarStateUpdate,
    READING_SCHEMAS_BY_GROUP,
    STATE_GROUPS,
    StateGroup,
    UNKNOWN_READINGS
} from "models/carState"
import { getReportedAt } from "models/carStatus"
import { IsoTime, MINUTE_MS } from "models/time"

/**
 * Selects a state's `updatedAt`: the battery's timestamp, or that of the first other group.
 * The newest timestamp would be wrong, because a group without one of its own carries its time of receipt.
 */
export const selectUpdatedAt = (reportedAtByGroup: CarState["reportedAtByGroup"]): IsoTime | undefined =>
    STATE_GROUPS.map((group) => reportedAtByGroup[group]).find((reportedAt) => reportedAt !== undefined)

/** Returns the groups that `update` carries, except those that are older than in `stored`. */
export const getCurrentGroups = (stored: CarState | undefined, update: CarStateUpdate): StateGroup[] =>
    ALL_GROUPS.filter((group) => {
        const reportedAt = update.reportedAtByGroup[group]
        const storedReportedAt = stored?.reportedAtByGroup[group]

        return reportedAt !== undefined && (storedReportedAt === undefined || Date.parse(reportedAt) >= Date.parse(storedReportedAt))
    })

/** A remaining time counts from its group's timestamp, so it must not start again with a partial message that lacks it. */
const ageRemainingTimes = (stored: CarState, update: CarStateUpdate): CarState => {
    const { climateMinutesLeft, minutesToTarget } = stored
    const getElapsedMinutes = (group: StateGroup): number =>
        Math.max(0, (getReportedAt(update, group) ?? 0) - (getReportedAt(stored, group) ?? 0)) / MINUTE_MS

    return {
        ...stored,
        // Whole minutes cannot be aged exactly. Without an estimate, the stored completion time stays.
        minutesToTarget: getElapsedMinutes("battery") > 0 ? null : minutesToTarget,
        climateMinutesLeft: climateMinutesLeft && Math.max(0, climateMinutesLeft - getElapsedMinutes("climate"))
    }
}

/** Applies the current groups of `update` to a copy of `stored`. An absent field keeps its stored value. */
export const mergeCarState = (stored: CarState | undefined, update: CarStateUpdate): CarState => {
    const readings: Partial<CarReadings> = {}
    const reportedAtByGroup = { ...stored?.reportedAtByGroup }
    const carTimeByGroup = { ...stored?.carTimeByGroup }

    for (const group of getCurrentGroups(stored, update)) {
        const groupEntries = Object.entries(update).filter(([field, value]) => field in READING_SCHEMAS_BY_GROUP[group] && value !== undefined)

        Object.assign(readings, Object.fromEntries(groupEntries))
        reportedAtByGroup[group] = update.reportedAtByGroup[group]
        carTimeByGroup[group] = update.carTimeByGroup?.[group]
    }

    return {
        ...(stored ? ageRemainingTimes(stored, update) : UNKNOWN_READINGS),
        ...readings,
        vin: update.vin,
        source: update.source,
        updatedAt: selectUpdatedAt(reportedAtByGroup) ?? update.updatedAt,
        reportedAtByGroup,
        carTimeByGroup: Object.fromEntries(Object.entries(carTimeByGroup).filter(([, carTime]) => carTime !== undefined))
    }
}
