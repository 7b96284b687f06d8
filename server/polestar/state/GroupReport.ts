import { Timestamp, timestampMs } from "@bufbuild/protobuf/wkt"
import { CarReadings, CarStateUpdate, READING_SCHEMAS_BY_GROUP } from "models/carState"
import { buildReportTimes, GroupTimestamp } from "models/reportTimes"
import { EpochMs } from "models/time"

const MAX_ISO_TIME = Date.parse("9999-12-31T23:59:59Z")

/** In decoded readings, `undefined` means that the message lacks the field, and `null` that its value is unknown or implausible. */
export type Readings = Partial<CarReadings>

/** One group's readings from one message of the maker. */
export interface GroupReport extends GroupTimestamp {
    readings: Readings
}

/** An empty timestamp decodes as the epoch. */
export const decodeCarTime = (timestamp: Timestamp | undefined): EpochMs | null => {
    const carTime = timestamp ? timestampMs(timestamp) : 0

    return carTime > 0 && carTime <= MAX_ISO_TIME ? carTime : null
}

const fillAbsentReadings = ({ group, readings }: GroupReport): Readings =>
    Object.fromEntries(Object.keys(READING_SCHEMAS_BY_GROUP[group]).map((field) => [field, readings[field as keyof Readings] ?? null]))

/**
 * A read returns a whole group, so in a sync an absent field becomes `null`. A stream message can be partial, so there it stays absent.
 * Of two reports for one group, the newer applies.
 */
export const buildStateUpdate = (vin: string, source: CarStateUpdate["source"], reports: GroupReport[]): CarStateUpdate => {
    const receivedAt = Date.now()
    const sortedReports = reports.toSorted((left, right) => (left.carTime ?? receivedAt) - (right.carTime ?? receivedAt))
    const newestReports = [...new Map(sortedReports.map((report) => [report.group, report])).values()]
    const readings: Readings = Object.assign({}, ...newestReports.map((report) => (source === "sync" ? fillAbsentReadings(report) : report.readings)))

    return { ...readings, ...buildReportTimes(newestReports, receivedAt), vin, source }
}
