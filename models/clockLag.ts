import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { EpochMs, MINUTE_MS, toIsoTime } from "models/time"
import { z } from "zod"

/** A smaller lag is an ordinary delivery time. */
const MIN_LAG_MS = 3 * MINUTE_MS
const DELIVERY_JITTER_MS = MINUTE_MS
/** One late report is a late delivery. This many with the same lag show a clock that is behind. */
const MIN_LATE_REPORT_COUNT = 3

/** What the battery reports of one charge show about how far the car's clock is behind. */
export const clockLagSchema = z.object({
    /** The latest report's timestamp, and when that report was last read. */
    reportedAt: z.number(),
    readAt: z.number(),
    /** The bounds on which the latest consecutive reports agree. */
    minLagMs: z.number(),
    maxLagMs: z.number(),
    lateReportCount: z.number()
})
export type ClockLag = z.infer<typeof clockLagSchema>

/** A new report reached the maker between the previous read and `readAt`, which bounds its lag. Returns `null` outside a charge. */
export const trackClockLag = (stored: ClockLag | null, state: CarState, readAt: EpochMs): ClockLag | null => {
    const reportedAt = getReportedAt(state, "battery")

    if (state.chargeState !== "charging" || reportedAt === null) {
        return null
    }

    if (stored?.reportedAt === reportedAt) {
        return { ...stored, readAt }
    }

    const minLagMs = stored ? stored.readAt - reportedAt : 0
    const maxLagMs = readAt - reportedAt
    const lateReportCount = minLagMs >= MIN_LAG_MS ? 1 : 0

    if (stored === null || minLagMs > stored.maxLagMs + DELIVERY_JITTER_MS || maxLagMs < stored.minLagMs - DELIVERY_JITTER_MS) {
        return { reportedAt, readAt, minLagMs, maxLagMs, lateReportCount }
    }

    return {
        reportedAt,
        readAt,
        minLagMs: Math.max(stored.minLagMs, minLagMs),
        maxLagMs: Math.min(stored.maxLagMs, maxLagMs),
        lateReportCount: stored.lateReportCount + lateReportCount
    }
}

/** Moves the battery's time in `state` by a proven lag. It takes the lower bound, because an early reminder does less harm than a late one. */
export const correctBatteryTime = (state: CarState, lag: ClockLag | null): CarState =>
    lag === null || lag.lateReportCount < MIN_LATE_REPORT_COUNT
        ? state
        : { ...state, reportedAtByGroup: { ...state.reportedAtByGroup, battery: toIsoTime(lag.reportedAt + lag.minLagMs) } }
