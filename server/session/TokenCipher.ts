import { CryptoKey, EncryptJWT, jwtDecrypt } from "jose"
import { ServerError } from "server/ServerError"
import { z } from "zod"

const ACCESS_TOKEN_TYPE = "ursa-access+jwt"
const REFRESH_TOKEN_TYPE = "ursa-refresh+jwt"

/** The content of an access token. `imageAccessToken` belongs to the second authorization, which only car images need. */
const sessionSchema = z.object({
    accountId: z.string(),
    makerAccessToken: z.string(),
    imageAccessToken: z.string().optional(),
    expiresAt: z.number()
})
export type Session = z.infer<typeof sessionSchema>

/** The content of a refresh token, which lasts as long as the maker accepts `makerRefreshToken`. `sessionId` survives each rotation. */
const refreshClaimsSchema = z.object({
    accountId: z.string(),
    sessionId: z.string(),
    tokenId: z.string(),
    makerRefreshToken: z.string(),
    imageRefreshToken: z.string().optional()
})
export type RefreshClaims = z.infer<typeof refreshClaimsSchema>

/** Encrypts the maker's tokens into Ursa's own (JWE), so the server stores no session. */
export class TokenCipher {
    private readonly key: Promise<CryptoKey>

    constructor(keyBytes: Uint8Array) {
        this.key = crypto.subtle.importKey("raw", keyBytes, "AES-GCM", false, ["encrypt", "decrypt"])
    }

    encryptAccessToken(session: Session): Promise<string> {
        return this.encryptToken(session, ACCESS_TOKEN_TYPE)
    }

    encryptRefreshToken(claims: RefreshClaims): Promise<string> {
        return this.encryptToken(claims, REFRESH_TOKEN_TYPE)
    }

    async decryptAccessToken(token: string): Promise<Session> {
        const session = await this.decryptToken(token, ACCESS_TOKEN_TYPE, sessionSchema)

        if (session.expiresAt <= Date.now()) {
            throw new ServerError("invalidToken", "The token expired")
        }

        return session
    }

    decryptRefreshToken(token: string): Promise<RefreshClaims> {
        return this.decryptToken(token, REFRESH_TOKEN_TYPE, refreshClaimsSchema)
    }

    private async encryptToken(claims: Session | RefreshClaims, typ: string): Promise<string> {
        return new EncryptJWT(claims).setProtectedHeader({ alg: "dir", enc: "A256GCM", typ }).encrypt(await this.key)
    }

    private async decryptToken<Claims>(token: string, typ: string, schema: z.ZodType<Claims>): Promise<Claims> {
        try {
            const { payload } = await jwtDecrypt(token, await this.key, {
                typ,
                keyManagementAlgorithms: ["dir"],
                contentEncryptionAlgorithms: ["A256GCM"]
            })

            return schema.parse(payload)
        } catch (error) {
            throw new ServerError("invalidToken", `The token is not a valid token of type ${typ}`, { cause: error })
        }
    }
}
