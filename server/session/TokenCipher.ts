import { CryptoKey, EncryptJWT, jwtDecrypt, JWTDecryptOptions } from "jose"
import { TokenPair, TokenScope } from "models/auth"
import { ServerError } from "server/ServerError"
import { z } from "zod"

export const JWE_HEADER = { alg: "dir", enc: "A256GCM" }
export const JWE_OPTIONS: JWTDecryptOptions = { keyManagementAlgorithms: [JWE_HEADER.alg], contentEncryptionAlgorithms: [JWE_HEADER.enc] }

type TokenKind = "access" | "refresh"

/** The scope is the JWE type rather than a claim, so a server version that has no scopes refuses a background token. */
const JWE_TYPES: Record<TokenKind, Record<TokenScope, string>> = {
    access: { full: "ursa-access+jwt", background: "ursa-background-access+jwt" },
    refresh: { full: "ursa-refresh+jwt", background: "ursa-background-refresh+jwt" }
}

/** `imageAccessToken` belongs to the second authorization, which only car images need. */
const accessClaimsSchema = z.object({
    accountId: z.string(),
    sessionId: z.string(),
    makerAccessToken: z.string(),
    imageAccessToken: z.string().optional(),
    expiresAt: z.number()
})

export interface Session extends z.infer<typeof accessClaimsSchema> {
    scope: TokenScope
    /** Marks the maker calls that a command needs, which a rate limit on reads does not suspend. */
    isForCommand?: boolean
}

/** A refresh token lasts as long as its session's maker chain. `sessionId` and `tokenId` survive each rotation. */
const refreshClaimsSchema = z.object({
    accountId: z.string(),
    sessionId: z.string(),
    /** A secret: it exists only inside refresh tokens, and encrypts what `ChainStore` keeps. A version 1.0 server requires this name. */
    tokenId: z.string(),
    generation: z.int(),
    minFullGeneration: z.int(),
    makerRefreshToken: z.string(),
    imageRefreshToken: z.string().optional()
})
export type RefreshClaims = z.infer<typeof refreshClaimsSchema>

/** Everything that one generation of a session's tokens holds. */
export const sessionClaimsSchema = accessClaimsSchema.extend(refreshClaimsSchema.shape)
export type SessionClaims = z.infer<typeof sessionClaimsSchema>

interface DecryptedToken<Claims> {
    scope: TokenScope
    claims: Claims
}

/** Fills in the claims that a token of version 1.0 lacks. Its access token names no session, so it counts as a session named after the account. */
const addMissingClaims = (payload: Record<string, unknown>): Record<string, unknown> => ({
    sessionId: payload.accountId,
    generation: 0,
    minFullGeneration: 0,
    ...payload
})

/** Encrypts the maker's tokens into Ursa's own (JWE). The first key encrypts, and every key decrypts. */
export class TokenCipher {
    private readonly keys: [Promise<CryptoKey>, ...Promise<CryptoKey>[]]

    constructor([firstKey, ...otherKeys]: [Uint8Array, ...Uint8Array[]]) {
        const importKey = (bytes: Uint8Array): Promise<CryptoKey> => crypto.subtle.importKey("raw", bytes, "AES-GCM", false, ["encrypt", "decrypt"])

        this.keys = [importKey(firstKey), ...otherKeys.map(importKey)]
    }

    async encryptPair(claims: SessionClaims, scope: TokenScope): Promise<TokenPair> {
        // Each schema removes the claims of the other token.
        return {
            accessToken: await this.encryptToken(accessClaimsSchema.parse(claims), JWE_TYPES.access[scope]),
            refreshToken: await this.encryptToken(refreshClaimsSchema.parse(claims), JWE_TYPES.refresh[scope])
        }
    }

    async decryptAccessToken(token: string): Promise<Session> {
        const { scope, claims } = await this.decryptToken(token, "access", accessClaimsSchema)

        if (claims.expiresAt <= Date.now()) {
            throw new ServerError("invalidToken", "The token expired")
        }

        return { ...claims, scope }
    }

    decryptRefreshToken(token: string): Promise<DecryptedToken<RefreshClaims>> {
        return this.decryptToken(token, "refresh", refreshClaimsSchema)
    }

    private async encryptToken(claims: Record<string, unknown>, typ: string): Promise<string> {
        return new EncryptJWT(claims).setProtectedHeader({ ...JWE_HEADER, typ }).encrypt(await this.keys[0])
    }

    private async decryptToken<Claims>(token: string, kind: TokenKind, schema: z.ZodType<Claims>): Promise<DecryptedToken<Claims>> {
        try {
            const { payload, protectedHeader } = await Promise.any(this.keys.map(async (key) => jwtDecrypt(token, await key, JWE_OPTIONS)))
            const typ = z.enum(JWE_TYPES[kind]).parse(protectedHeader.typ)

            return { scope: typ === JWE_TYPES[kind].full ? "full" : "background", claims: schema.parse(addMissingClaims(payload)) }
        } catch (error) {
            throw new ServerError("invalidToken", `The token is not a valid ${kind} token`, { cause: error })
        }
    }
}
