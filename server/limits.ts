import { LATE_OUTCOME_WINDOW_MS } from "models/command"
import { ErrorCode } from "models/errorCode"
import { HEARTBEAT_INTERVAL_MS } from "models/liveMessage"
import { MINUTE_MS, SECOND_MS } from "models/time"

/** Applies to a request body and to a WebSocket message. */
export const MAX_PAYLOAD_BYTES = 16 * 1024
export const MAX_LIVE_CONNECTIONS_PER_ACCOUNT = 10
/** Longer than the slowest refresh: discovery, the token request and the image token request. */
export const MAX_REFRESH_DURATION_MS = 80 * SECOND_MS

export interface RateLimit {
    /** Names the counter in the shared state and in the error message. */
    name: string
    maxCount: number
    windowMs: number
    errorCode: ErrorCode
}

const SIGN_IN_LIMIT = { windowMs: 15 * MINUTE_MS, errorCode: "tooManySignInAttempts" } as const
const COMMAND_LIMIT = { windowMs: MINUTE_MS, errorCode: "tooManyCommands" } as const
const REQUEST_LIMIT = { windowMs: MINUTE_MS, errorCode: "tooManyRequests" } as const

export const FAILED_SIGN_INS_PER_ACCOUNT_AND_ADDRESS: RateLimit = { ...SIGN_IN_LIMIT, name: "failedSignInsPerAccountAndAddress", maxCount: 5 }
export const FAILED_SIGN_INS_PER_ACCOUNT: RateLimit = { ...SIGN_IN_LIMIT, name: "failedSignInsPerAccount", maxCount: 100 }
export const FAILED_SIGN_INS_PER_ADDRESS: RateLimit = { ...SIGN_IN_LIMIT, name: "failedSignInsPerAddress", maxCount: 200 }
export const COMMANDS_PER_CAR: RateLimit = { ...COMMAND_LIMIT, name: "commandsPerCar", maxCount: 20 }
export const COMMANDS_PER_ACCOUNT: RateLimit = { ...COMMAND_LIMIT, name: "commandsPerAccount", maxCount: 40 }
/** Above a pull to refresh each second that also reopens the live stream, while five commands are polled. */
export const READS_PER_SESSION_AND_CAR: RateLimit = { ...REQUEST_LIMIT, name: "readsPerSessionAndCar", maxCount: 180 }
/** Each opening of the app, on each phone, reads every car. */
export const READS_PER_ACCOUNT: RateLimit = { ...REQUEST_LIMIT, name: "readsPerAccount", maxCount: 600 }
/** Full refreshes, background refreshes and sign-outs each have a counter. */
export const TOKEN_CALLS_PER_SESSION: RateLimit = { ...REQUEST_LIMIT, name: "tokenCallsPerSession", maxCount: 60 }

export const DEFAULT_TIMINGS = {
    makerCallTimeoutMs: 9 * SECOND_MS,
    /** An ownership check or a car image call. */
    secondaryCallTimeoutMs: 4 * SECOND_MS,
    commandResultTimeoutMs: LATE_OUTCOME_WINDOW_MS,
    /** How long commands are checked against an account's last car list. */
    carListLifetimeMs: 15 * MINUTE_MS,
    signOutRetryDelayMs: SECOND_MS,
    /** How long a stopping process waits for results that other processes need. */
    clusterShutdownTimeoutMs: MAX_REFRESH_DURATION_MS,
    liveAuthTimeoutMs: 5 * SECOND_MS,
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    resubscribeDelayMs: SECOND_MS
}
export type Timings = typeof DEFAULT_TIMINGS

/** The longest that a request waits for the maker. It ends before the app's 15 s timeout. */
export const getRequestTimeoutMs = (timings: Timings): number => timings.makerCallTimeoutMs + timings.secondaryCallTimeoutMs
