import { EncryptJWT, jwtDecrypt } from "jose"
import { STORED_LINK_TTL_MS } from "models/tokenChain"
import { hkdfSync, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { MAX_REFRESH_DURATION_MS } from "server/limits"
import { JWE_HEADER, JWE_OPTIONS, RefreshClaims, sessionClaimsSchema } from "server/session/TokenCipher"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { createKey, SharedState, StateKey } from "server/sharedState/SharedState"
import { z } from "zod"

const LOCK_POLL_INTERVAL_MS = 25
const KEY_LENGTH_BYTES = 32

const storedLinkSchema = sessionClaimsSchema.extend({ refreshedAt: z.number() })
export type StoredLink = z.infer<typeof storedLinkSchema>

const getLinkKey = ({ tokenId }: RefreshClaims): StateKey => createKey("chainLink", tokenId)

const deriveEncryptionKey = ({ tokenId }: RefreshClaims): Uint8Array =>
    new Uint8Array(hkdfSync("sha256", tokenId, "", "ursa-chain-link", KEY_LENGTH_BYTES))

/** Keeps each session's newest maker tokens for a phone that missed them. Only a refresh token of that session locates and decrypts them. */
export class ChainStore {
    constructor(
        private readonly state: SharedState,
        private readonly tasks: BackgroundTasks
    ) {}

    /** Stores the result of `getNextLink`, which runs while no other process or request uses the chain. `signal` ends only the wait for the lock. */
    async updateLink<Link extends StoredLink | undefined>(
        claims: RefreshClaims,
        getNextLink: (storedLink: StoredLink | undefined) => Promise<Link>,
        signal?: AbortSignal
    ): Promise<Link> {
        const lockKey = createKey("chainLock", claims.sessionId)
        const lockId = randomUUID()
        let nextLink: Link | undefined

        try {
            while (!(await this.state.claimKey(lockKey, lockId, MAX_REFRESH_DURATION_MS))) {
                await sleep(LOCK_POLL_INTERVAL_MS, undefined, { signal })
            }

            nextLink = await getNextLink(await this.loadLink(claims))

            return nextLink
        } finally {
            // The maker has spent the previous token, so an outage must neither withhold `nextLink` nor free the lock before it is stored.
            await this.tasks.writeWithRetry(async () => {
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
        const storedLink = await this.loadLink(link)

        // A retry can come after the lock has passed to a later refresh.
        if (storedLink !== undefined && storedLink.generation > link.generation) {
            return
        }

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
