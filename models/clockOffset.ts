import { EpochMs, SECOND_MS } from "models/time"

/** Above the `Date` header's resolution of one second, so that a correct clock is never adjusted. */
const TOLERANCE_MS = 1.5 * SECOND_MS
/** A request that seems longer spans a suspension of the process, or a change of the device's clock. */
const MAX_ROUND_TRIP_MS = 15 * SECOND_MS

/** One response's `Date` header, with the device's times at which the request started and ended. */
export interface ServerTimeSample {
    serverTime: EpochMs
    requestedAt: EpochMs
    respondedAt: EpochMs
}

/** Returns the server's time minus the device's. `offsetMs`, the previous result, stays unless `sample` contradicts it. */
export const calculateClockOffset = (offsetMs: number, { serverTime, requestedAt, respondedAt }: ServerTimeSample): number => {
    const roundTripMs = respondedAt - requestedAt
    const minOffsetMs = serverTime - respondedAt
    const maxOffsetMs = serverTime + SECOND_MS - requestedAt
    const isConsistent = (candidateMs: number): boolean => candidateMs >= minOffsetMs - TOLERANCE_MS && candidateMs <= maxOffsetMs + TOLERANCE_MS

    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS || isConsistent(offsetMs)) {
        return offsetMs
    }

    // The server writes the header at the end of a request, and truncates it by half a second on average.
    return isConsistent(0) ? 0 : minOffsetMs + SECOND_MS / 2
}
