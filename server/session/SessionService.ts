import { FastifyBaseLogger } from "fastify"
import { Credentials, RefreshRequest, Tokens, TokenScope } from "models/auth"
import { EpochMs, toIsoTime } from "models/time"
import { findNewestLink, planTokenRefresh } from "models/tokenChain"
import { createHash, randomBytes, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { getRequestTimeoutMs, Timings, TOKEN_CALLS_PER_SESSION } from "server/limits"
import { logFailure } from "server/logging"
import { IdentityService } from "server/polestar/identity/IdentityService"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { countRequest } from "server/rateLimits/countRequest"
import { hasErrorCode, ServerError, toServerError } from "server/ServerError"
import { ChainStore, StoredLink } from "server/session/ChainStore"
import { EndedSessions } from "server/session/EndedSessions"
import { RefreshClaims, Session, SessionClaims, TokenCipher } from "server/session/TokenCipher"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { ignoreOutage, SharedState } from "server/sharedState/SharedState"

const TOKEN_ID_BYTES = 32
/** The delay doubles from `signOutRetryDelayMs`, so the retries span about an hour. */
const MAX_SIGN_OUT_RETRY_COUNT = 12

interface PresentedTokens {
    scope: TokenScope
    link: RefreshClaims
    backgroundLink: RefreshClaims | undefined
}

const createSignedOutError = (): ServerError => new ServerError("invalidToken", "The session was signed out")

export class SessionService {
    private readonly chains: ChainStore
    private readonly endedSessions: EndedSessions
    private isClosed = false

    constructor(
        private readonly identity: IdentityService,
        private readonly cipher: TokenCipher,
        private readonly state: SharedState,
        private readonly tasks: BackgroundTasks,
        private readonly timings: Timings,
        private readonly log: FastifyBaseLogger
    ) {
        this.chains = new ChainStore(state, tasks)
        this.endedSessions = new EndedSessions(state, timings.heartbeatIntervalMs)
    }

    /** During an outage of the shared state, it refuses only the ended sessions that this process knows. */
    async verifyAccessToken(accessToken: string, { allowsBackgroundToken = false } = {}): Promise<Session> {
        const session = await this.cipher.decryptAccessToken(accessToken)

        await this.assertNotEnded(session.sessionId).catch(ignoreOutage)

        if (session.scope !== "full" && !allowsBackgroundToken) {
            throw new ServerError("insufficientScope", "A background token reads only cars and their state")
        }

        return session
    }

    async assertNotEnded(sessionId: string): Promise<void> {
        if (await this.endedSessions.hasEnded(sessionId)) {
            throw createSignedOutError()
        }
    }

    /** Returns a function that ends the subscription. */
    subscribeToEnd(sessionId: string, listener: (error: ServerError) => void): () => void {
        return this.endedSessions.subscribe(sessionId, () => listener(createSignedOutError()))
    }

    async signIn(credentials: Credentials, deadline: EpochMs): Promise<Tokens> {
        // No source confirms that the maker always issues an ID token; without one, the username identifies the account.
        const { subject = credentials.email, authorization } = await this.identity.signIn(credentials, deadline)
        const accountId = createHash("sha256").update(`ursa-account:${subject}`).digest("hex")
        const tokenId = randomBytes(TOKEN_ID_BYTES).toString("base64url")

        return this.issueTokens({ accountId, sessionId: randomUUID(), tokenId, generation: 0, minFullGeneration: 0, ...authorization }, "full")
    }

    async refreshTokens(request: RefreshRequest): Promise<Tokens> {
        const tokens = await this.decryptRequest(request)

        // Fails at once during an outage, when each attempt on the lock would leave a release to retry.
        await this.assertNotEnded(tokens.link.sessionId)

        // A maker call that has started continues after this timeout, so the app's next attempt finds its result.
        const link = await runWithTimeout(getRequestTimeoutMs(this.timings), (signal) =>
            this.tasks.trackTask(this.chains.updateLink(tokens.link, (storedLink) => this.advanceChain(tokens, storedLink), signal))
        )

        return this.issueTokens(link, tokens.scope)
    }

    /** Resolves once the session has ended here, whatever the maker answers. The app discards its tokens, so the retries are the server's. */
    async signOut(request: RefreshRequest): Promise<void> {
        const tokens = await this.decryptRequest(request)

        await countRequest(this.state, TOKEN_CALLS_PER_SESSION, tokens.link.sessionId, "signOut")

        const firstAttempt = this.endSession(tokens)

        this.retrySignOut(tokens, firstAttempt)
        await runWithTimeout(this.timings.makerCallTimeoutMs, () => firstAttempt).catch((error: unknown) => {
            if (!hasErrorCode(error, "makerUnavailable", "makerTimeout", "makerRateLimited")) {
                throw error
            }
        })
    }

    /** Ends the sign-out retries. */
    close(): void {
        this.isClosed = true
    }

    /** Ignores an unusable `backgroundRefreshToken`: a 401 for it would sign the owner out. */
    private async decryptRequest({ refreshToken, backgroundRefreshToken = "" }: RefreshRequest): Promise<PresentedTokens> {
        const { scope, claims: link } = await this.cipher.decryptRefreshToken(refreshToken)
        const background = await this.cipher.decryptRefreshToken(backgroundRefreshToken).catch(() => undefined)

        return { scope, link, backgroundLink: background?.claims.tokenId === link.tokenId ? background.claims : undefined }
    }

    private async advanceChain(tokens: PresentedTokens, storedLink: StoredLink | undefined): Promise<StoredLink> {
        await this.assertNotEnded(tokens.link.sessionId)

        const { action, newestLink, minFullGeneration } = planTokenRefresh({ ...tokens, storedLink }, Date.now())

        if (action === "refuse") {
            throw new ServerError("invalidToken", "A newer refresh token of this session has been used")
        }

        const link = action === "reuse" && storedLink ? storedLink : await this.rotateLink(newestLink, tokens.scope)

        return { ...link, minFullGeneration }
    }

    private async rotateLink(link: RefreshClaims, scope: TokenScope): Promise<StoredLink> {
        await countRequest(this.state, TOKEN_CALLS_PER_SESSION, link.sessionId, scope)

        const authorization = await this.identity.refreshAuthorization(link)

        return { ...link, ...authorization, generation: link.generation + 1, refreshedAt: Date.now() }
    }

    private async endSession({ link, backgroundLink }: PresentedTokens): Promise<void> {
        const storedLink = this.markAsEnded(link)
        const revocation = storedLink
            .catch(ignoreOutage)
            .then((knownLink) => this.identity.revokeAuthorization(findNewestLink(link, backgroundLink, knownLink)))

        // An outage of the shared state rejects at once, and the revocation continues with the presented tokens.
        await Promise.all([storedLink, revocation])
        await this.chains.deleteLink(link)
    }

    /** Returns the session's final stored link. */
    private async markAsEnded(link: RefreshClaims): Promise<StoredLink | undefined> {
        // `accountId` stands for the session of an access token that names none.
        await Promise.all([link.sessionId, link.accountId].map((sessionId) => this.endedSessions.endSession(sessionId)))

        // The lock waits for a refresh in progress, whose tokens are then the ones that the maker accepts.
        return this.chains.updateLink(link, async (storedLink) => storedLink)
    }

    private async retrySignOut(tokens: PresentedTokens, attempt: Promise<void>, retryCount = 0): Promise<void> {
        try {
            await attempt
        } catch (error) {
            logFailure(this.log, toServerError(error), "Sign-out incomplete")
            await sleep(this.timings.signOutRetryDelayMs * 2 ** retryCount, undefined, { ref: false })

            if (!this.isClosed && retryCount < MAX_SIGN_OUT_RETRY_COUNT) {
                await this.retrySignOut(tokens, this.endSession(tokens), retryCount + 1)
            }
        }
    }

    private async issueTokens(claims: SessionClaims, scope: TokenScope): Promise<Tokens> {
        return {
            accountId: claims.accountId,
            ...(await this.cipher.encryptPair(claims, scope)),
            expiresAt: toIsoTime(claims.expiresAt),
            background: scope === "full" ? await this.cipher.encryptPair(claims, "background") : undefined
        }
    }
}
