import { CarStateUpdate, StateGroup } from "models/carState"
import { selectUpdatedAt } from "models/mergeCarState"
import { EpochMs, toIsoTime } from "models/time"

export type ReportTimes = Pick<CarStateUpdate, "carTimeByGroup" | "reportedAtByGroup" | "updatedAt">

export interface GroupTimestamp {
    group: StateGroup
    /** By the car's clock; `null` when the report has no timestamp. */
    carTime: EpochMs | null
}

/** Dates the groups of an update. No report is later than its receipt, so `receivedAt` replaces a future timestamp as well as a missing one. */
export const buildReportTimes = (timestamps: GroupTimestamp[], receivedAt: EpochMs): ReportTimes => {
    const reportedAtByGroup = Object.fromEntries(
        timestamps.map(({ group, carTime }) => [group, toIsoTime(Math.min(carTime ?? receivedAt, receivedAt))])
    )
    const replacedEntries = timestamps
        .filter(({ carTime }) => carTime === null || carTime > receivedAt)
        .map(({ group, carTime }) => [group, carTime === null ? null : toIsoTime(carTime)])

    return {
        reportedAtByGroup,
        updatedAt: selectUpdatedAt(reportedAtByGroup) ?? toIsoTime(receivedAt),
        ...(replacedEntries.length > 0 && { carTimeByGroup: Object.fromEntries(replacedEntries) })
    }
}

/** Whether the time of `group` is a time of receipt. The car may then have made the report at any earlier time. */
export const isDatedByReceipt = ({ carTimeByGroup }: ReportTimes, group: StateGroup): boolean => carTimeByGroup?.[group] !== undefined

/** Returns the timestamp of `group` by the car's own clock, which identifies and orders the car's reports even when that clock is wrong. */
export const getCarTime = (times: ReportTimes, group: StateGroup): EpochMs | null => {
    const carTime = isDatedByReceipt(times, group) ? times.carTimeByGroup?.[group] : times.reportedAtByGroup[group]

    return carTime ? Date.parse(carTime) : null
}
