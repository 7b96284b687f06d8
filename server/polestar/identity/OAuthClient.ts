import { EpochMs, SECOND_MS } from "models/time"
import * as openid from "openid-client"
import { OAuthClientConfig } from "server/config"
import { cacheDiscovery, DISCOVERY_TIMEOUT_MS } from "server/polestar/cacheDiscovery"
import { fetchFromMaker, toMakerError } from "server/polestar/fetchFromMaker"
import { ServerError } from "server/ServerError"

const SCOPE = "openid profile email customer:attributes customer:attributes:write"
const REJECTED_TOKEN_PATTERN = /\b(invalid_grant|expired_token)\b/
const DEFAULT_TOKEN_LIFETIME_S = 300
/** Longer than a request to Ursa: cancelling a refresh that the maker then completes would lose the only valid refresh token. */
const TOKEN_REQUEST_TIMEOUT_S = 60

export interface MakerTokens {
    accessToken: string
    refreshToken: string
    expiresAt: EpochMs
    /** The `sub` claim of the ID token. */
    subject?: string
}

const toMakerTokens = (response: openid.TokenEndpointResponse & openid.TokenEndpointResponseHelpers, previousRefreshToken?: string): MakerTokens => {
    const refreshToken = response.refresh_token ?? previousRefreshToken

    if (refreshToken === undefined) {
        throw new ServerError("makerUnavailable", "The token response has no refresh_token")
    }

    return {
        accessToken: response.access_token,
        refreshToken,
        expiresAt: Date.now() + (response.expires_in ?? DEFAULT_TOKEN_LIFETIME_S) * SECOND_MS,
        subject: response.claims()?.sub
    }
}

/** openid-client wraps the errors of `fetchFromMaker`. */
const convertError = (error: unknown, message: string): ServerError =>
    toMakerError(error instanceof openid.ClientError && error.cause instanceof ServerError ? error.cause : error, message)

/** openid-client leaves the body of a response unread when it has a `WWW-Authenticate` header. */
const isTokenRejection = async (error: unknown): Promise<boolean> =>
    error instanceof openid.WWWAuthenticateChallengeError
        ? REJECTED_TOKEN_PATTERN.test(await error.response.text())
        : error instanceof openid.ResponseBodyError && REJECTED_TOKEN_PATTERN.test(error.error)

/** One of the maker's public OAuth clients: the authorization code flow with PKCE, refresh and revocation. */
export class OAuthClient {
    private readonly getConfiguration: () => Promise<openid.Configuration>
    private readonly redirectUri: string

    constructor(issuerUrl: string, { clientId, redirectUri }: OAuthClientConfig) {
        const issuer = new URL(issuerUrl)

        this.redirectUri = redirectUri
        this.getConfiguration = cacheDiscovery(async () => {
            const options: openid.DiscoveryRequestOptions = {
                [openid.customFetch]: fetchFromMaker,
                timeout: DISCOVERY_TIMEOUT_MS / SECOND_MS,
                // `parseConfig` accepts http only on a loopback address.
                execute: issuer.protocol === "http:" ? [openid.allowInsecureRequests] : []
            }
            const configuration = await openid.discovery(issuer, clientId, undefined, openid.None(), options).catch((error: unknown) => {
                throw convertError(error, "POLESTAR_ISSUER_URL served no valid OpenID configuration")
            })

            configuration.timeout = TOKEN_REQUEST_TIMEOUT_S

            return configuration
        })
    }

    async requestTokens(fetchCallbackUrl: (authorizationUrl: URL) => Promise<URL>): Promise<MakerTokens> {
        try {
            const configuration = await this.getConfiguration()
            const pkceCodeVerifier = openid.randomPKCECodeVerifier()
            const expectedState = openid.randomState()
            const authorizationUrl = openid.buildAuthorizationUrl(configuration, {
                redirect_uri: this.redirectUri,
                scope: SCOPE,
                state: expectedState,
                code_challenge: await openid.calculatePKCECodeChallenge(pkceCodeVerifier),
                code_challenge_method: "S256",
                response_mode: "query"
            })
            // openid-client derives `redirect_uri` from this URL, and the maker's `Location` may add a slash to it.
            const callbackUrl = new URL(this.redirectUri)

            callbackUrl.search = (await fetchCallbackUrl(authorizationUrl)).search

            return toMakerTokens(await openid.authorizationCodeGrant(configuration, callbackUrl, { pkceCodeVerifier, expectedState }))
        } catch (error) {
            throw convertError(error, "The authorization code flow failed")
        }
    }

    async refreshTokens(refreshToken: string): Promise<MakerTokens> {
        try {
            return toMakerTokens(await openid.refreshTokenGrant(await this.getConfiguration(), refreshToken), refreshToken)
        } catch (error) {
            throw (await isTokenRejection(error))
                ? new ServerError("invalidToken", "The maker rejected the refresh token")
                : convertError(error, "The token refresh failed")
        }
    }

    async revokeRefreshToken(refreshToken: string): Promise<void> {
        try {
            await openid.tokenRevocation(await this.getConfiguration(), refreshToken, { token_type_hint: "refresh_token" })
        } catch (error) {
            throw convertError(error, "The token revocation failed")
        }
    }
}
