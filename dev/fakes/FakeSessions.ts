import { Tokens, TokenScope } from "models/auth"
import { EpochMs, HOUR_MS, toIsoTime } from "models/time"
import { ChainLink, planTokenRefresh, STORED_LINK_TTL_MS } from "models/tokenChain"
import { Api } from "services/api/Api"
import { ApiError } from "services/api/ApiError"

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS
const BACKGROUND_METHODS: (keyof Api)[] = ["getCars", "getCarState"]

interface Link extends ChainLink {
    refreshedAt: EpochMs
}

interface Session {
    /** The generation of the one refresh token that the maker accepts. */
    makerGeneration: number
    /** What the server remembers of the latest refresh. */
    storedLink: Link | undefined
    isEnded: boolean
}

interface TokenClaims {
    session: Session
    scope: TokenScope
    link: Link
}

/** `FakeApi`'s sessions, by the server's rules. The nth response holds `access-n` and `refresh-n`, or those names after `background-`. */
export class FakeSessions {
    private readonly claimsByAccessToken = new Map<string, TokenClaims & { expiresAt: EpochMs }>()
    private readonly claimsByRefreshToken = new Map<string, TokenClaims>()
    private responseCount = 0

    constructor(private readonly server: { accountId: string; getServerTime(): EpochMs }) {}

    startSession(): Tokens {
        return this.issueTokens({
            session: { makerGeneration: 0, storedLink: undefined, isEnded: false },
            scope: "full",
            link: { generation: 0, minFullGeneration: 0, refreshedAt: this.server.getServerTime() }
        })
    }

    findRefusal(accessToken: string, method: keyof Api): ApiError | null {
        const claims = this.claimsByAccessToken.get(accessToken)

        if (claims === undefined || claims.session.isEnded || claims.expiresAt <= this.server.getServerTime()) {
            return new ApiError("invalidToken")
        }

        return claims.scope === "full" || BACKGROUND_METHODS.includes(method) ? null : new ApiError("insufficientScope")
    }

    refreshTokens(refreshToken: string, backgroundRefreshToken = ""): Tokens | ApiError {
        const claims = this.claimsByRefreshToken.get(refreshToken)

        if (claims === undefined || claims.session.isEnded) {
            return new ApiError("invalidToken")
        }

        const { session, scope, link } = claims
        const now = this.server.getServerTime()
        const backgroundClaims = this.claimsByRefreshToken.get(backgroundRefreshToken)
        const backgroundLink = backgroundClaims?.session === session ? backgroundClaims.link : undefined
        const storedLink = session.storedLink && now - session.storedLink.refreshedAt < STORED_LINK_TTL_MS ? session.storedLink : undefined
        const { action, newestLink, minFullGeneration } = planTokenRefresh({ scope, link, backgroundLink, storedLink }, now)

        if (action === "refuse" || newestLink.generation !== session.makerGeneration) {
            return new ApiError("invalidToken")
        }

        if (action === "rotate") {
            session.makerGeneration += 1
            session.storedLink = { generation: session.makerGeneration, minFullGeneration, refreshedAt: now }
        } else {
            session.storedLink = { ...newestLink, minFullGeneration }
        }

        return this.issueTokens({ session, scope, link: session.storedLink })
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
    clearStoredLinks(): void {
        this.claimsByRefreshToken.forEach(({ session }) => (session.storedLink = undefined))
    }

    private issueTokens({ session, scope, link }: TokenClaims): Tokens {
        const expiresAt = link.refreshedAt + ACCESS_TOKEN_LIFETIME_MS

        const issuePair = (pairScope: TokenScope): Pick<Tokens, "accessToken" | "refreshToken"> => {
            const prefix = pairScope === "background" ? "background-" : ""
            const [accessToken, refreshToken] = [`${prefix}access-${this.responseCount}`, `${prefix}refresh-${this.responseCount}`]
            const claims = { session, scope: pairScope, link }

            this.claimsByAccessToken.set(accessToken, { ...claims, expiresAt })
            this.claimsByRefreshToken.set(refreshToken, claims)

            return { accessToken, refreshToken }
        }

        this.responseCount += 1

        return {
            accountId: this.server.accountId,
            expiresAt: toIsoTime(expiresAt),
            ...issuePair(scope),
            ...(scope === "full" && { background: issuePair("background") })
        }
    }
}
