import { Timestamp, timestampMs } from "@bufbuild/protobuf/wkt"
import { CarReadings, CarStateUpdate, READING_SCHEMAS_BY_GROUP, StateGroup } from "models/carState"
import { selectUpdatedAt } from "models/mergeCarState"
import { EpochMs, toIsoTime } from "models/time"

/** In decoded readings, `undefined` means that the message lacks the field, and `null` that its value is unknown or implausible. */
export type Readings = Partial<CarReadings>

/** One group's readings from one message of the maker. */
export interface GroupReport {
    group: StateGroup
    reportedAt: EpochMs
    readings: Readings
}

/** A timestamp in the future would make the app skip every later reading as older, so the time of receipt is the upper bound. */
export const resolveReportedAt = (timestamp: Timestamp | undefined): EpochMs => {
    const carTime = timestamp ? timestampMs(timestamp) : 0

    return carTime > 0 ? Math.min(carTime, Date.now()) : Date.now()
}

const fillAbsentReadings = ({ group, readings }: GroupReport): Readings =>
    Object.fromEntries(Object.keys(READING_SCHEMAS_BY_GROUP[group]).map((field) => [field, readings[field as keyof Readings] ?? null]))

/**
 * A read returns a whole group, so in a sync an absent field becomes `null`. A stream message can be partial, so there it stays absent.
 * Of two reports for one group, the newer applies.
 */
export const buildStateUpdate = (vin: string, source: CarStateUpdate["source"], reports: GroupReport[]): CarStateUpdate => {
    const readings: Readings = {}
    const reportedAtByGroup: CarStateUpdate["reportedAtByGroup"] = {}

    for (const report of reports.toSorted((left, right) => left.reportedAt - right.reportedAt)) {
        Object.assign(readings, source === "sync" ? fillAbsentReadings(report) : report.readings)
        reportedAtByGroup[report.group] = toIsoTime(report.reportedAt)
    }

    return { ...readings, vin, source, reportedAtByGroup, updatedAt: selectUpdatedAt(reportedAtByGroup) ?? toIsoTime(Date.now()) }
}
