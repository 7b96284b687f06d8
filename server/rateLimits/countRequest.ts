import { SECOND_MS } from "models/time"
import { RateLimit, READS_PER_ACCOUNT, READS_PER_SESSION_AND_CAR } from "server/limits"
import { ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"
import { createKey, ignoreOutage, SharedState } from "server/sharedState/SharedState"

export const createLimitError = ({ name, maxCount, windowMs, errorCode }: RateLimit, retryAfterMs: number): ServerError =>
    new ServerError(errorCode, `The limit ${name} is ${maxCount} in ${windowMs / SECOND_MS} s`, { retryAfterMs })

/** Rejects when the request exceeds `limit` for `identifiers`. During an outage of `state`, it is not counted. */
export const countRequest = async (state: SharedState, limit: RateLimit, ...identifiers: string[]): Promise<void> => {
    const counter = await state.addToCounter(createKey(limit.name, ...identifiers), 1, limit.windowMs).catch(ignoreOutage)

    if (counter !== undefined && counter.count > limit.maxCount) {
        throw createLimitError(limit, counter.remainingMs)
    }
}

/** For each request that reads from the maker. The car list has no `vin`. Each token scope has its own counters. */
export const countRead = async (state: SharedState, { accountId, sessionId, scope }: Session, vin = ""): Promise<void> => {
    // In sequence, so that a read that the narrower limit refuses takes nothing from the other cars and phones.
    await countRequest(state, READS_PER_SESSION_AND_CAR, sessionId, scope, vin)
    await countRequest(state, READS_PER_ACCOUNT, accountId, scope)
}
