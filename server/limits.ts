import { LATE_OUTCOME_WINDOW_MS } from "models/command"
import { HEARTBEAT_INTERVAL_MS } from "models/liveMessage"
import { MINUTE_MS, SECOND_MS } from "models/time"

/** Applies to a request body and to a WebSocket message. */
export const MAX_PAYLOAD_BYTES = 16 * 1024
export const MAX_LIVE_CONNECTIONS_PER_ACCOUNT = 10

export interface RateLimit {
    maxCount: number
    windowMs: number
}

export const FAILED_SIGN_INS_PER_ADDRESS: RateLimit = { maxCount: 20, windowMs: 15 * MINUTE_MS }
export const FAILED_SIGN_INS_PER_ACCOUNT: RateLimit = { maxCount: 5, windowMs: 15 * MINUTE_MS }
export const COMMANDS_PER_CAR: RateLimit = { maxCount: 20, windowMs: MINUTE_MS }

/** A request waits for at most one `makerCallTimeoutMs` and one `secondaryCallTimeoutMs`, so it ends before the app's 15 s timeout. */
export const DEFAULT_TIMINGS = {
    makerCallTimeoutMs: 9 * SECOND_MS,
    /** An ownership check or a car image call. */
    secondaryCallTimeoutMs: 4 * SECOND_MS,
    commandResultTimeoutMs: LATE_OUTCOME_WINDOW_MS,
    /** How long commands are checked against an account's last car list. */
    carListLifetimeMs: 15 * MINUTE_MS,
    liveAuthTimeoutMs: 5 * SECOND_MS,
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    resubscribeDelayMs: SECOND_MS
}
export type Timings = typeof DEFAULT_TIMINGS
