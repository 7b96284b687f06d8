import { FastifyBaseLogger } from "fastify"
import { Credentials } from "models/auth"
import { PolestarConfig } from "server/config"
import { Timings } from "server/limits"
import { logFailure } from "server/logging"
import { LoginFlow } from "server/polestar/identity/LoginFlow"
import { MakerTokens, OAuthClient } from "server/polestar/identity/OAuthClient"
import { RateLimitTracker } from "server/polestar/RateLimitTracker"
import { withTimeout } from "server/polestar/withTimeout"
import { toServerError } from "server/ServerError"
import { RefreshClaims } from "server/session/TokenCipher"

/** The maker's app client covers everything except car images, which need the tokens of its web client. */
export interface Authorization {
    app: MakerTokens
    image: Partial<MakerTokens>
}

export class IdentityService {
    private readonly appClient: OAuthClient
    private readonly webClient: OAuthClient | undefined
    private readonly trustedOrigins: string[]

    constructor(
        config: PolestarConfig,
        private readonly rateLimits: RateLimitTracker,
        private readonly timings: Timings,
        private readonly log: FastifyBaseLogger
    ) {
        this.appClient = new OAuthClient(config.issuerUrl, config.appClient)
        this.webClient = config.images && new OAuthClient(config.issuerUrl, config.images.webClient)
        this.trustedOrigins = [config.issuerUrl, config.loginUrl].map((url) => new URL(url).origin)
    }

    async signIn(credentials: Credentials): Promise<Authorization> {
        const flow = new LoginFlow(this.trustedOrigins)
        const app = await this.rateLimits.guardCall(credentials.email, () =>
            withTimeout(this.timings.makerCallMs, (signal) => this.appClient.authorize((url) => flow.authorize(url, signal, credentials)))
        )
        const image = await this.tryWebClient((client, signal) => client.authorize((url) => flow.authorize(url, signal)))

        return { app, image: image ?? {} }
    }

    async refresh({ accountId, makerRefreshToken, imageRefreshToken }: RefreshClaims): Promise<Authorization> {
        // In sequence: if the first refresh fails, the app keeps a token in which the second is still unused.
        const app = await this.rateLimits.guardCall(accountId, () => this.appClient.refresh(makerRefreshToken))
        const image = imageRefreshToken ? await this.tryWebClient((client) => client.refresh(imageRefreshToken)) : undefined

        return { app, image: image ?? { refreshToken: imageRefreshToken } }
    }

    /** A rate limit does not suspend this call, because the app discards its tokens and cannot repeat it. */
    async revoke({ makerRefreshToken, imageRefreshToken }: RefreshClaims): Promise<void> {
        await Promise.all([
            this.appClient.revoke(makerRefreshToken),
            imageRefreshToken && this.tryWebClient((client) => client.revoke(imageRefreshToken))
        ])
    }

    /** A failure of the web client costs only the car images. */
    private async tryWebClient<Result>(call: (client: OAuthClient, signal: AbortSignal) => Promise<Result>): Promise<Result | undefined> {
        const { webClient } = this

        try {
            return webClient && (await withTimeout(this.timings.secondaryCallMs, (signal) => call(webClient, signal)))
        } catch (error) {
            logFailure(this.log, toServerError(error), "Car image authorization failed")

            return undefined
        }
    }
}
