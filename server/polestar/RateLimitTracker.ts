import { LRUCache } from "lru-cache"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "models/time"
import { ServerError } from "server/ServerError"

const DEFAULT_RETRY_AFTER_MS = MINUTE_MS
const MAX_RETRY_AFTER_MS = HOUR_MS

const createRateLimitError = (retryAfterMs: number): ServerError =>
    new ServerError("makerRateLimited", "The maker is rate limiting requests", { retryAfterMs })

/** `retryAfter` is the header of the maker's 429 response: a number of seconds, an HTTP date, or empty. */
export const toRateLimitError = (retryAfter: string): ServerError => {
    const delayMs = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - Date.now()

    return createRateLimitError(Number.isNaN(delayMs) ? DEFAULT_RETRY_AFTER_MS : Math.min(Math.max(delayMs, SECOND_MS), MAX_RETRY_AFTER_MS))
}

/** Suspends an account's maker calls from a 429 until its `Retry-After` has elapsed. */
export class RateLimitTracker {
    private readonly limitedAccounts = new LRUCache<string, true>({ ttl: DEFAULT_RETRY_AFTER_MS, ttlAutopurge: true })

    recordFailure(accountKey: string, error: unknown): void {
        if (error instanceof ServerError && error.retryAfterMs !== undefined) {
            this.limitedAccounts.set(accountKey, true, { ttl: Math.ceil(error.retryAfterMs) })
        }
    }

    async runUnlessRateLimited<Result>(accountKey: string, callMaker: () => Promise<Result>): Promise<Result> {
        const remainingMs = this.limitedAccounts.getRemainingTTL(accountKey)

        if (remainingMs > 0) {
            throw createRateLimitError(remainingMs)
        }

        try {
            return await callMaker()
        } catch (error) {
            this.recordFailure(accountKey, error)
            throw error
        }
    }
}
