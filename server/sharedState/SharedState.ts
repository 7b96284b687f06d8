import { EpochMs } from "models/time"
import { createHash } from "node:crypto"
import { hasErrorCode } from "server/ServerError"

/** `namespace:digest`, from `createKey`. */
export type StateKey = `${string}:${string}`

export interface Counter {
    count: number
    /** The time until the counter's window ends. */
    remainingMs: number
}

/** The short-lived state that all server processes see. A method that returns a promise rejects with `serviceUnavailable` during an outage. */
export interface SharedState {
    /** False during a known outage. It makes no call, so it never waits. */
    isAvailable(): boolean
    getValue(key: StateKey): Promise<string | undefined>
    setValue(key: StateKey, value: string, ttlMs: number): Promise<void>
    deleteValue(key: StateKey): Promise<void>
    /** Sets `key` only if it has no value. Of concurrent callers, one receives `true`. */
    claimKey(key: StateKey, value: string, ttlMs: number): Promise<boolean>
    /** Deletes `key` only if it holds `value`, and resolves with whether it did. */
    releaseKey(key: StateKey, value: string): Promise<boolean>
    /** Adds `amount`, which can be 0 or negative. A window starts when the count rises above 0, and the count never falls below 0. */
    addToCounter(key: StateKey, amount: number, windowMs: number): Promise<Counter>
    /** Values written before this time may have been lost in a restart. */
    getStartTime(): Promise<EpochMs>
    /** Reaches this process's listeners at once. Other processes miss an event that is published during an outage. */
    publishEvent(topic: string, message: string): void
    /** Returns a function that ends the subscription. */
    subscribe(topic: string, listener: (message: string) => void): () => void
    close(): Promise<void>
}

export const hashValues = (...values: unknown[]): string => createHash("sha256").update(JSON.stringify(values)).digest("base64url")

/** A guessable identifier, such as a VIN, stays private only beside one that cannot be guessed, such as an `accountId`. */
export const createKey = (namespace: string, ...identifiers: string[]): StateKey => `${namespace}:${hashValues(...identifiers)}`

/** A rejection handler for work that continues without the shared state. */
export const ignoreOutage = (error: unknown): undefined => {
    if (!hasErrorCode(error, "serviceUnavailable")) {
        throw error
    }
}
