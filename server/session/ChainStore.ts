import { EncryptJWT, jwtDecrypt } from "jose"
import { SECOND_MS } from "models/time"
import { STORED_LINK_TTL_MS } from "models/tokenChain"
import { hkdfSync, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { JWE_HEADER, JWE_OPTIONS, RefreshClaims, sessionClaimsSchema } from "server/session/TokenCipher"
import { createKey, ignoreOutage, SharedState, StateKey } from "server/sharedState/SharedState"
import { z } from "zod"

/** Longer than the slowest refresh: discovery, the token request and the image token request. */
const LOCK_TTL_MS = 80 * SECOND_MS
const LOCK_POLL_INTERVAL_MS = 25
const KEY_LENGTH_BYTES = 32

const storedLinkSchema = sessionClaimsSchema.extend({ refreshedAt: z.number() })
export type StoredLink = z.infer<typeof storedLinkSchema>

const getLinkKey = ({ sessionSecret }: RefreshClaims): StateKey => createKey("chainLink", sessionSecret)

const deriveEncryptionKey = ({ sessionSecret }: RefreshClaims): Uint8Array =>
    new Uint8Array(hkdfSync("sha256", sessionSecret, "", "ursa-chain-link", KEY_LENGTH_BYTES))

/** Keeps each session's newest maker tokens for a phone that missed them. Only a refresh token of that session locates and decrypts them. */
export class ChainStore {
    constructor(private readonly state: SharedState) {}

    /** Runs `useLink` while no other process or request uses the session's chain. `signal` ends only the wait for the lock. */
    async runExclusively<Result>(
        claims: RefreshClaims,
        useLink: (storedLink: StoredLink | undefined) => Promise<Result>,
        signal?: AbortSignal
    ): Promise<Result> {
        const lockKey = createKey("chainLock", claims.sessionId)
        const lockId = randomUUID()

        try {
            while (!(await this.state.claimKey(lockKey, lockId, LOCK_TTL_MS))) {
                await sleep(LOCK_POLL_INTERVAL_MS, undefined, { signal })
            }

            return await useLink(await this.loadLink(claims))
        } finally {
            await this.state.releaseKey(lockKey, lockId).catch(ignoreOutage)
        }
    }

    async saveLink(link: StoredLink): Promise<void> {
        const ciphertext = await new EncryptJWT(link).setProtectedHeader(JWE_HEADER).encrypt(deriveEncryptionKey(link))

        await this.state.setValue(getLinkKey(link), ciphertext, STORED_LINK_TTL_MS)
    }

    async deleteLink(claims: RefreshClaims): Promise<void> {
        await this.state.deleteValue(getLinkKey(claims))
    }

    private async loadLink(claims: RefreshClaims): Promise<StoredLink | undefined> {
        const ciphertext = await this.state.getValue(getLinkKey(claims))

        return ciphertext === undefined
            ? undefined
            : storedLinkSchema.parse((await jwtDecrypt(ciphertext, deriveEncryptionKey(claims), JWE_OPTIONS)).payload)
    }
}
