import { LRUCache } from "lru-cache"
import { clampNumber } from "models/clampNumber"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "models/time"
import { ServerError } from "server/ServerError"
import { createKey, SharedState } from "server/sharedState/SharedState"

const DEFAULT_RETRY_AFTER_MS = MINUTE_MS
const MAX_RETRY_AFTER_MS = HOUR_MS
const MAX_SUSPENDED_KEY_COUNT = 10_000
const SUSPENSION_TOPIC = "makerRateLimited"

const createRateLimitError = (retryAfterMs: number): ServerError =>
    new ServerError("makerRateLimited", "The maker is rate limiting requests", { retryAfterMs })

/** `retryAfter` is the header of the maker's 429 response: a number of seconds, an HTTP date, or empty. */
export const toRateLimitError = (retryAfter: string): ServerError => {
    const delayMs = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - Date.now()

    return createRateLimitError(Number.isNaN(delayMs) ? DEFAULT_RETRY_AFTER_MS : clampNumber(delayMs, SECOND_MS, MAX_RETRY_AFTER_MS))
}

interface Suspension {
    key: string
    durationMs: number
}

type CallKind = "signIn" | "refresh" | "read" | "command"

/**
 * Suspends one kind of an account's maker calls from a 429 until its `Retry-After` has elapsed, in every running process.
 * The other kinds continue, so that a limit on reads never keeps the owner from locking the car.
 */
export class RateLimitTracker {
    private readonly suspendedKeys = new LRUCache<string, true>({ max: MAX_SUSPENDED_KEY_COUNT, ttl: DEFAULT_RETRY_AFTER_MS })

    constructor(private readonly state: SharedState) {
        state.subscribe(SUSPENSION_TOPIC, (text) => {
            const { key, durationMs }: Suspension = JSON.parse(text)

            this.suspendedKeys.set(key, true, { ttl: durationMs })
        })
    }

    recordFailure(kind: CallKind, accountKey: string, error: unknown): void {
        if (error instanceof ServerError && error.retryAfterMs !== undefined) {
            const suspension: Suspension = { key: createKey(kind, accountKey), durationMs: Math.ceil(error.retryAfterMs) }

            this.state.publishEvent(SUSPENSION_TOPIC, JSON.stringify(suspension))
        }
    }

    async runUnlessRateLimited<Result>(kind: CallKind, accountKey: string, callMaker: () => Promise<Result>): Promise<Result> {
        const remainingMs = this.suspendedKeys.getRemainingTTL(createKey(kind, accountKey))

        if (remainingMs > 0) {
            throw createRateLimitError(remainingMs)
        }

        try {
            return await callMaker()
        } catch (error) {
            this.recordFailure(kind, accountKey, error)
            throw error
        }
    }
}
