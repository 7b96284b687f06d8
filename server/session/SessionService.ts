import { Credentials, Tokens } from "models/auth"
import { SECOND_MS, toIsoTime } from "models/time"
import { createHash, randomUUID } from "node:crypto"
import { Timings } from "server/limits"
import { Authorization, IdentityService } from "server/polestar/identity/IdentityService"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { RefreshClaims, Session, TokenCipher } from "server/session/TokenCipher"

const REFRESH_RETENTION_MS = 60 * SECOND_MS

interface Refresh {
    sessionId: string
    result: Promise<Tokens>
}

export class SessionService {
    /** The maker's refresh token is single-use, so a concurrent or repeated refresh gets the result of the first. */
    private readonly refreshesByTokenId = new Map<string, Refresh>()

    constructor(
        private readonly identity: IdentityService,
        private readonly cipher: TokenCipher,
        private readonly timings: Timings
    ) {}

    verifyAccessToken(accessToken: string): Promise<Session> {
        return this.cipher.decryptAccessToken(accessToken)
    }

    async signIn(credentials: Credentials): Promise<Tokens> {
        const authorization = await this.identity.signIn(credentials)
        // No source confirms that the maker issues an ID token; without one, the email identifies the account.
        const subject = authorization.app.subject ?? credentials.email
        const accountId = createHash("sha256").update(`ursa-account:${subject}`).digest("hex")

        return this.issueTokens(accountId, randomUUID(), authorization)
    }

    async refreshTokens(refreshToken: string): Promise<Tokens> {
        const claims = await this.cipher.decryptRefreshToken(refreshToken)
        const { result } = this.refreshesByTokenId.get(claims.tokenId) ?? this.startRefresh(claims)

        // The maker call continues after this timeout, so the app's next attempt receives its result.
        return runWithTimeout(this.timings.makerCallTimeoutMs + this.timings.secondaryCallTimeoutMs, () => result)
    }

    async signOut(refreshToken: string): Promise<void> {
        const claims = await this.cipher.decryptRefreshToken(refreshToken)

        await runWithTimeout(this.timings.makerCallTimeoutMs, async () => {
            // The app may have missed a refresh, whose tokens are then the ones that the maker still accepts.
            const results = await Promise.allSettled(this.removeRefreshes(claims.sessionId))
            const latestTokens = results.findLast((result) => result.status === "fulfilled")?.value

            await this.identity.revokeAuthorization(latestTokens ? await this.cipher.decryptRefreshToken(latestTokens.refreshToken) : claims)
        })
    }

    private startRefresh(claims: RefreshClaims): Refresh {
        const { accountId, sessionId, tokenId } = claims
        const result = this.identity.refreshAuthorization(claims).then((authorization) => this.issueTokens(accountId, sessionId, authorization))
        const refresh = { sessionId, result }
        const removeRefresh = (): boolean => this.refreshesByTokenId.delete(tokenId)

        this.refreshesByTokenId.set(tokenId, refresh)
        result.then(() => setTimeout(removeRefresh, REFRESH_RETENTION_MS).unref(), removeRefresh)

        return refresh
    }

    /** Returns the results of the removed refreshes, oldest first. */
    private removeRefreshes(sessionId: string): Promise<Tokens>[] {
        const entries = [...this.refreshesByTokenId].filter(([, refresh]) => refresh.sessionId === sessionId)

        entries.forEach(([tokenId]) => this.refreshesByTokenId.delete(tokenId))

        return entries.map(([, refresh]) => refresh.result)
    }

    private async issueTokens(accountId: string, sessionId: string, { app, image }: Authorization): Promise<Tokens> {
        const { expiresAt } = app
        const session: Session = { accountId, expiresAt, makerAccessToken: app.accessToken, imageAccessToken: image.accessToken }
        const claims: RefreshClaims = {
            accountId,
            sessionId,
            tokenId: randomUUID(),
            makerRefreshToken: app.refreshToken,
            imageRefreshToken: image.refreshToken
        }

        return {
            accountId,
            accessToken: await this.cipher.encryptAccessToken(session),
            refreshToken: await this.cipher.encryptRefreshToken(claims),
            expiresAt: toIsoTime(expiresAt)
        }
    }
}
