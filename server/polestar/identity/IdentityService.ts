import { Credentials } from "models/auth"
import { EpochMs } from "models/time"
import { PolestarConfig } from "server/config"
import { Timings } from "server/limits"
import { FailureLog, logFailure } from "server/logging"
import { LoginFlow } from "server/polestar/identity/LoginFlow"
import { MakerTokens, OAuthClient } from "server/polestar/identity/OAuthClient"
import { MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { RateLimitTracker } from "server/polestar/RateLimitTracker"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { toServerError } from "server/ServerError"
import { RefreshClaims } from "server/session/TokenCipher"

/** The maker's app client covers everything except car images, which need the tokens of its web client. */
interface Authorization {
    makerAccessToken: string
    makerRefreshToken: string
    expiresAt: EpochMs
    imageAccessToken: string | undefined
    imageRefreshToken: string | undefined
}

type RefreshTokens = Pick<RefreshClaims, "accountId" | "makerRefreshToken" | "imageRefreshToken">

const toAuthorization = (app: MakerTokens, image: Partial<MakerTokens> = {}): Authorization => ({
    makerAccessToken: app.accessToken,
    makerRefreshToken: app.refreshToken,
    expiresAt: app.expiresAt,
    imageAccessToken: image.accessToken,
    imageRefreshToken: image.refreshToken
})

export class IdentityService {
    private readonly appClient: OAuthClient
    private readonly webClient: OAuthClient | undefined
    private readonly trustedOrigins: string[]

    constructor(
        config: PolestarConfig,
        private readonly rateLimits: RateLimitTracker,
        private readonly monitor: MakerCallMonitor,
        private readonly timings: Timings,
        private readonly log: FailureLog
    ) {
        this.appClient = new OAuthClient(config.issuerUrl, config.appClient)
        this.webClient = config.images && new OAuthClient(config.issuerUrl, config.images.webClient)
        this.trustedOrigins = [config.issuerUrl, config.loginUrl].map((url) => new URL(url).origin)
    }

    /** The login takes about seven requests in sequence and may use all the time until `deadline`. The image authorization gets what is left. */
    async signIn(credentials: Credentials, deadline: EpochMs): Promise<{ subject: string | undefined; authorization: Authorization }> {
        const flow = new LoginFlow(this.trustedOrigins)
        const getRemainingMs = (): number => Math.max(deadline - Date.now(), 0)
        const app = await this.rateLimits.runUnlessRateLimited("signIn", credentials.email, () =>
            this.monitor.runCall("SignIn", () =>
                runWithTimeout(getRemainingMs(), (signal) => this.appClient.requestTokens((url) => flow.fetchCallbackUrl(url, signal, credentials)))
            )
        )
        const image = await this.callWebClient(
            "SignInForImages",
            (client, signal) => client.requestTokens((url) => flow.fetchCallbackUrl(url, signal)),
            Math.min(this.timings.secondaryCallTimeoutMs, getRemainingMs())
        )

        return { subject: app.subject, authorization: toAuthorization(app, image) }
    }

    async refreshAuthorization({ accountId, makerRefreshToken, imageRefreshToken }: RefreshTokens): Promise<Authorization> {
        // In sequence: if the first refresh fails, the app keeps a token in which the second is still unused.
        const app = await this.rateLimits.runUnlessRateLimited("refresh", accountId, () =>
            this.monitor.runCall("RefreshToken", () => this.appClient.refreshTokens(makerRefreshToken))
        )
        const image = imageRefreshToken
            ? await this.callWebClient("RefreshImageToken", (client) => client.refreshTokens(imageRefreshToken))
            : undefined

        return toAuthorization(app, image ?? { refreshToken: imageRefreshToken })
    }

    /** A rate limit does not suspend this call, because the app discards its tokens and cannot repeat it. */
    async revokeAuthorization({ makerRefreshToken, imageRefreshToken }: RefreshTokens): Promise<void> {
        await Promise.all([
            this.monitor.runCall("RevokeToken", () => this.appClient.revokeRefreshToken(makerRefreshToken)),
            imageRefreshToken && this.callWebClient("RevokeImageToken", (client) => client.revokeRefreshToken(imageRefreshToken))
        ])
    }

    /** A failure of the web client costs only the car images. */
    private async callWebClient<Result>(
        method: string,
        call: (client: OAuthClient, signal: AbortSignal) => Promise<Result>,
        timeoutMs = this.timings.secondaryCallTimeoutMs
    ): Promise<Result | undefined> {
        const { webClient } = this

        try {
            return webClient && (await this.monitor.runCall(method, () => runWithTimeout(timeoutMs, (signal) => call(webClient, signal))))
        } catch (error) {
            logFailure(this.log, toServerError(error), "Car image authorization failed")

            return undefined
        }
    }
}
