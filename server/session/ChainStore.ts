import { EncryptJWT, jwtDecrypt } from "jose"
import { EpochMs, SECOND_MS } from "models/time"
import { STORED_LINK_TTL_MS } from "models/tokenChain"
import { hkdfSync, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { JWE_HEADER, JWE_OPTIONS, RefreshClaims, sessionClaimsSchema } from "server/session/TokenCipher"
import { createKey, ignoreOutage, SharedState, StateKey } from "server/sharedState/SharedState"
import { z } from "zod"

/** Longer than the slowest refresh: discovery, the token request and the image token request. */
const LOCK_TTL_MS = 80 * SECOND_MS
const LOCK_POLL_INTERVAL_MS = 25
const WRITE_RETRY_DELAY_MS = 250
const KEY_LENGTH_BYTES = 32

const storedLinkSchema = sessionClaimsSchema.extend({ refreshedAt: z.number() })
export type StoredLink = z.infer<typeof storedLinkSchema>

const getLinkKey = ({ sessionSecret }: RefreshClaims): StateKey => createKey("chainLink", sessionSecret)

const deriveEncryptionKey = ({ sessionSecret }: RefreshClaims): Uint8Array =>
    new Uint8Array(hkdfSync("sha256", sessionSecret, "", "ursa-chain-link", KEY_LENGTH_BYTES))

/** Resolves after the first attempt. An outage is retried until `deadline`. */
const runAndRetryInBackground = async (deadline: EpochMs, writeState: () => Promise<void>): Promise<void> => {
    try {
        await writeState()
    } catch (error) {
        ignoreOutage(error)

        if (Date.now() + WRITE_RETRY_DELAY_MS < deadline) {
            setTimeout(() => runAndRetryInBackground(deadline, writeState), WRITE_RETRY_DELAY_MS).unref()
        }
    }
}

/** Keeps each session's newest maker tokens for a phone that missed them. Only a refresh token of that session locates and decrypts them. */
export class ChainStore {
    constructor(private readonly state: SharedState) {}

    /** Stores the result of `getNextLink`, which runs while no other process or request uses the chain. `signal` ends only the wait for the lock. */
    async updateLink<Link extends StoredLink | undefined>(
        claims: RefreshClaims,
        getNextLink: (storedLink: StoredLink | undefined) => Promise<Link>,
        signal?: AbortSignal
    ): Promise<Link> {
        const lockKey = createKey("chainLock", claims.sessionId)
        const lockId = randomUUID()
        const retryDeadline = Date.now() + LOCK_TTL_MS
        let nextLink: Link | undefined

        try {
            while (!(await this.state.claimKey(lockKey, lockId, LOCK_TTL_MS))) {
                await sleep(LOCK_POLL_INTERVAL_MS, undefined, { signal })
            }

            nextLink = await getNextLink(await this.loadLink(claims))

            return nextLink
        } finally {
            // The maker has spent the previous token, so an outage must neither withhold `nextLink` nor free the lock before it is stored.
            await runAndRetryInBackground(retryDeadline, async () => {
                if (nextLink !== undefined) {
                    await this.saveLink(nextLink)
                }

                await this.state.releaseKey(lockKey, lockId)
            })
        }
    }

    async deleteLink(claims: RefreshClaims): Promise<void> {
        await this.state.deleteValue(getLinkKey(claims))
    }

    private async saveLink(link: StoredLink): Promise<void> {
        const ciphertext = await new EncryptJWT(link).setProtectedHeader(JWE_HEADER).encrypt(deriveEncryptionKey(link))

        await this.state.setValue(getLinkKey(link), ciphertext, STORED_LINK_TTL_MS)
    }

    private async loadLink(claims: RefreshClaims): Promise<StoredLink | undefined> {
        const ciphertext = await this.state.getValue(getLinkKey(claims))

        return ciphertext === undefined
            ? undefined
            : storedLinkSchema.parse((await jwtDecrypt(ciphertext, deriveEncryptionKey(claims), JWE_OPTIONS)).payload)
    }
}
