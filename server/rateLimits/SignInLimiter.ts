import { Tokens } from "models/auth"
import { EpochMs, MINUTE_MS } from "models/time"
import { createHmac } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { FAILED_SIGN_INS_PER_ACCOUNT, FAILED_SIGN_INS_PER_ACCOUNT_AND_ADDRESS, FAILED_SIGN_INS_PER_ADDRESS, RateLimit } from "server/limits"
import { createLimitError } from "server/rateLimits/countRequest"
import { hasErrorCode, ServerError } from "server/ServerError"
import { createKey, ignoreOutage, SharedState, StateKey } from "server/sharedState/SharedState"

/** Longer than a sign-in. It frees the attempts of a process that crashed. */
const PENDING_WINDOW_MS = MINUTE_MS
const POLL_INTERVAL_MS = 50

interface AttemptCounters {
    limit: RateLimit
    failedKey: StateKey
    pendingKey: StateKey
}

/** Limits failed sign-ins. An attempt waits while the pending ones could reach a limit, so concurrency neither exceeds it nor refuses a correct password. */
export class SignInLimiter {
    /** `secretKey` keeps usernames and addresses from being guessed from their keys. */
    constructor(
        private readonly state: SharedState,
        private readonly secretKey: Uint8Array
    ) {}

    /** `deadline` ends the wait for pending attempts. */
    async runAttempt(username: string, address: string, deadline: EpochMs, signIn: () => Promise<Tokens>): Promise<Tokens> {
        const reservedCounters: AttemptCounters[] = []

        try {
            // The narrowest limit is first, so an attempt that it refuses or delays takes nothing from the shared ones.
            reservedCounters.push(await this.reserveAttempt(FAILED_SIGN_INS_PER_ACCOUNT_AND_ADDRESS, [username, address], deadline))
            reservedCounters.push(await this.reserveAttempt(FAILED_SIGN_INS_PER_ADDRESS, [address], deadline))
            reservedCounters.push(await this.reserveAttempt(FAILED_SIGN_INS_PER_ACCOUNT, [username], deadline))

            return await signIn()
        } catch (error) {
            // Each attempt that ends on a required step can make the maker send the owner a one-time code.
            if (hasErrorCode(error, "invalidCredentials", "accountActionRequired")) {
                await Promise.all(reservedCounters.map(({ limit, failedKey }) => this.state.addToCounter(failedKey, 1, limit.windowMs)))
            }

            throw error
        } finally {
            await Promise.all(
                reservedCounters.map(({ pendingKey }) => this.state.addToCounter(pendingKey, -1, PENDING_WINDOW_MS).catch(ignoreOutage))
            )
        }
    }

    private async reserveAttempt(limit: RateLimit, identifiers: string[], deadline: EpochMs): Promise<AttemptCounters> {
        const failedKey = createKey(limit.name, createHmac("sha256", this.secretKey).update(JSON.stringify(identifiers)).digest("hex"))
        const pendingKey = createKey("pendingSignIns", failedKey)

        while (Date.now() < deadline) {
            const pending = await this.state.addToCounter(pendingKey, 1, PENDING_WINDOW_MS)
            const failed = await this.state.addToCounter(failedKey, 0, limit.windowMs)

            if (failed.count + pending.count <= limit.maxCount) {
                return { limit, failedKey, pendingKey }
            }

            await this.state.addToCounter(pendingKey, -1, PENDING_WINDOW_MS)

            if (failed.count >= limit.maxCount) {
                throw createLimitError(limit, failed.remainingMs)
            }

            await sleep(POLL_INTERVAL_MS)
        }

        throw new ServerError("makerTimeout", "The maker did not answer the earlier sign-in attempts in time")
    }
}
