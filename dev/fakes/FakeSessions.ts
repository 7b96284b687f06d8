import { Tokens, TokenScope } from "models/auth"
import { DAY_MS, EpochMs, HOUR_MS, toIsoTime } from "models/time"
import { ApiError } from "services/api/ApiError"

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS
const RECORD_LIFETIME_MS = 7 * DAY_MS

interface Session {
    /** The generation of the one refresh token that the maker accepts. */
    makerGeneration: number
    /** What the server remembers of the latest refresh. */
    record: { presentedFullGeneration: number; expiresAt: EpochMs } | null
    isEnded: boolean
}

interface TokenClaims {
    session: Session
    scope: TokenScope
    generation: number
}

/** `FakeApi`'s sessions, by the server's rules. The nth response holds `access-n` and `refresh-n`, or those names after `background-`. */
export class FakeSessions {
    private readonly claimsByAccessToken = new Map<string, TokenClaims & { expiresAt: EpochMs }>()
    private readonly claimsByRefreshToken = new Map<string, TokenClaims>()
    private responseCount = 0

    constructor(private readonly server: { getAccountId(): string; getTime(): EpochMs }) {}

    startSession(): Tokens {
        return this.issueTokens({ makerGeneration: 0, record: null, isEnded: false }, "full")
    }

    /** Returns `null` for a token that the server rejects. */
    getScope(accessToken: string): TokenScope | null {
        const claims = this.claimsByAccessToken.get(accessToken)

        return claims && !claims.session.isEnded && claims.expiresAt > this.server.getTime() ? claims.scope : null
    }

    refreshTokens(refreshToken: string, backgroundRefreshToken = ""): Tokens | ApiError {
        const claims = this.claimsByRefreshToken.get(refreshToken)

        if (claims === undefined || claims.session.isEnded) {
            return new ApiError("invalidToken")
        }

        const { session, scope, generation } = claims
        const record = session.record && session.record.expiresAt > this.server.getTime() ? session.record : null
        const presentedFullGeneration = record?.presentedFullGeneration ?? 0
        const isMakerTokenPresented = [claims, this.claimsByRefreshToken.get(backgroundRefreshToken)].some(
            (presented) => presented?.session === session && presented.generation === session.makerGeneration
        )

        if ((record === null && !isMakerTokenPresented) || (scope === "full" && generation < presentedFullGeneration)) {
            return new ApiError("invalidToken")
        }

        session.makerGeneration += 1
        session.record = {
            presentedFullGeneration: scope === "full" ? generation : presentedFullGeneration,
            expiresAt: this.server.getTime() + RECORD_LIFETIME_MS
        }

        return this.issueTokens(session, scope)
    }

    endSession(refreshToken: string): void {
        const claims = this.claimsByRefreshToken.get(refreshToken)

        if (claims) {
            claims.session.isEnded = true
        }
    }

    endAllSessions(): void {
        this.claimsByRefreshToken.forEach(({ session }) => (session.isEnded = true))
    }

    expireAccessTokens(): void {
        this.claimsByAccessToken.clear()
    }

    /** Acts as a restart of a server without Redis. */
    clearRecords(): void {
        this.claimsByRefreshToken.forEach(({ session }) => (session.record = null))
    }

    private issueTokens(session: Session, scope: TokenScope): Tokens {
        const expiresAt = this.server.getTime() + ACCESS_TOKEN_LIFETIME_MS

        const issuePair = (pairScope: TokenScope): Pick<Tokens, "accessToken" | "refreshToken"> => {
            const prefix = pairScope === "background" ? "background-" : ""
            const [accessToken, refreshToken] = [`${prefix}access-${this.responseCount}`, `${prefix}refresh-${this.responseCount}`]
            const claims = { session, scope: pairScope, generation: session.makerGeneration }

            this.claimsByAccessToken.set(accessToken, { ...claims, expiresAt })
            this.claimsByRefreshToken.set(refreshToken, claims)

            return { accessToken, refreshToken }
        }

        this.responseCount += 1

        return {
            accountId: this.server.getAccountId(),
            expiresAt: toIsoTime(expiresAt),
            ...issuePair(scope),
            ...(scope === "full" && { background: issuePair("background") })
        }
    }
}
