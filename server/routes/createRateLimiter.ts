import { FastifyInstance, FastifyRequest } from "fastify"
import { ErrorCode } from "models/errorCode"
import { SECOND_MS } from "models/time"
import { RateLimit } from "server/limits"
import { ServerError } from "server/ServerError"

interface RateLimiterOptions {
    limit: RateLimit
    errorCode: ErrorCode
    /** What is counted, for the error message. */
    counterName: string
    getKey(request: FastifyRequest): string
}

export interface RateLimiter {
    /** Counts `request`, and rejects when it exceeds the limit. */
    incrementCount(request: FastifyRequest): Promise<void>
    /** Reverts one `incrementCount` for the key of `request`. */
    decrementCount(request: FastifyRequest): Promise<void>
}

export const createRateLimiter = (server: FastifyInstance, { limit, errorCode, counterName, getKey }: RateLimiterOptions): RateLimiter => {
    const updateCount = server.createRateLimit({ max: limit.maxCount, timeWindow: limit.windowMs, keyGenerator: getKey })
    const message = `The limit is ${limit.maxCount} ${counterName} in ${limit.windowMs / SECOND_MS} s`

    const decrementCount = async (request: FastifyRequest): Promise<void> => {
        await updateCount(request, { refund: true })
    }

    const incrementCount = async (request: FastifyRequest): Promise<void> => {
        const usage = await updateCount(request)

        if (!usage.isAllowed && usage.isExceeded) {
            await decrementCount(request)
            throw new ServerError(errorCode, message, { retryAfterMs: usage.ttl })
        }
    }

    return { incrementCount, decrementCount }
}
