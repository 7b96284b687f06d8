import { SECOND_MS } from "models/time"
import { randomUUID } from "node:crypto"

/** One sign-in of one OAuth client. */
export interface Grant {
    grantId: string
    email: string
    clientId: string
}

export type TokenKind = "access" | "refresh"

const decodeToken = (token: string): Record<string, string> => Object.fromEntries(new URLSearchParams(Buffer.from(token, "base64url").toString()))

/** Tokens describe themselves and only their invalidation is stored, so a restart of `npm run dev` signs nobody out. They are not signed. */
export class TokenIssuer {
    accessTokenLifetimeS = 1800
    private readonly issuedTokens: Record<TokenKind, string[]> = { access: [], refresh: [] }
    private readonly invalidTokens = new Set<string>()
    private readonly revokedGrantIds = new Set<string>()

    issueToken(kind: TokenKind, grant: Grant): string {
        const expiresAt = kind === "access" ? Date.now() + this.accessTokenLifetimeS * SECOND_MS : Infinity
        const fields = new URLSearchParams({ tokenId: randomUUID(), kind, expiresAt: String(expiresAt), ...grant })
        const token = Buffer.from(fields.toString()).toString("base64url")

        this.issuedTokens[kind].push(token)

        return token
    }

    private findGrant(kind: TokenKind, token: string): Grant | undefined {
        const { kind: tokenKind, expiresAt, grantId = "", email = "", clientId = "" } = decodeToken(token)
        const isValid = tokenKind === kind && Number(expiresAt) > Date.now() && !this.invalidTokens.has(token) && !this.revokedGrantIds.has(grantId)

        return isValid ? { grantId, email, clientId } : undefined
    }

    findBearerGrant(authorizationHeader: string | null | undefined): Grant | undefined {
        return this.findGrant("access", authorizationHeader?.match(/^Bearer (.+)$/)?.[1] ?? "")
    }

    /** A refresh token is single-use. */
    redeemRefreshToken(token: string): Grant | undefined {
        const grant = this.findGrant("refresh", token)

        this.invalidTokens.add(token)

        return grant
    }

    revokeGrant(refreshToken: string): void {
        const grant = this.findGrant("refresh", refreshToken)

        if (grant) {
            this.revokedGrantIds.add(grant.grantId)
        }
    }

    expireTokens(kind: TokenKind): void {
        this.issuedTokens[kind].splice(0).forEach((token) => this.invalidTokens.add(token))
    }
}
