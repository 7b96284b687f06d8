import { FastifyInstance, FastifyRequest } from "fastify"
import { ErrorCode } from "models/errorCode"
import { SECOND_MS } from "models/time"
import { RateLimit } from "server/limits"
import { ServerError } from "server/ServerError"

interface RateLimiterOptions {
    limit: RateLimit
    errorCode: ErrorCode
    /** What is counted, for the error message. */
    subject: string
    getKey(request: FastifyRequest): string
}

export interface RateLimiter {
    /** Counts `request`, and rejects when it exceeds the limit. */
    consume(request: FastifyRequest): Promise<void>
    refund(request: FastifyRequest): Promise<void>
}

export const createRateLimiter = (server: FastifyInstance, { limit, errorCode, subject, getKey }: RateLimiterOptions): RateLimiter => {
    const countRequest = server.createRateLimit({ max: limit.maxCount, timeWindow: limit.windowMs, keyGenerator: getKey })
    const message = `The limit is ${limit.maxCount} ${subject} in ${limit.windowMs / SECOND_MS} s`

    const refund = async (request: FastifyRequest): Promise<void> => {
        await countRequest(request, { refund: true })
    }

    const consume = async (request: FastifyRequest): Promise<void> => {
        const usage = await countRequest(request)

        if (!usage.isAllowed && usage.isExceeded) {
            await refund(request)
            throw new ServerError(errorCode, message, { retryAfterMs: usage.ttl })
        }
    }

    return { consume, refund }
}
