import { Tokens } from "models/auth"
import { EpochMs, SECOND_MS } from "models/time"
import { Api } from "services/api/Api"
import { ApiError, getErrorCode, isOutcomeUnknown } from "services/api/ApiError"
import { TokenVault } from "services/tokens/TokenVault"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("ApiSession")

const EXPIRY_MARGIN_MS = 10 * SECOND_MS
/** Falls within the 60 s for which the server repeats a refresh's result. */
const REFRESH_RECOVERY_DELAY_MS = 20 * SECOND_MS

type AuthorizedRequest<Result> = (api: Api, accessToken: string) => Promise<Result>

/** Makes one account's API calls: supplies the access token, refreshes it silently, and honours the maker's rate limit. */
export class ApiSession {
    private pendingRefresh: Promise<Tokens> | null = null
    private isRecoveringRefresh = false
    private rejectedAccessTokens = new Set<string>()
    private rateLimitEndsAt: EpochMs = 0

    constructor(
        private readonly api: Api,
        private readonly vault: TokenVault,
        private readonly signal: AbortSignal,
        private readonly onSessionExpired: () => void
    ) {}

    /** Runs `request`, and once more if its token is rejected. After `signal` aborts, no result reaches the caller. */
    async call<Result>(request: AuthorizedRequest<Result>): Promise<Result> {
        if (Date.now() < this.rateLimitEndsAt) {
            throw new ApiError("makerRateLimited")
        }

        try {
            const result = await this.callWithRetry(request)
            this.assertActive()

            return result
        } catch (error) {
            this.assertActive()

            if (error instanceof ApiError && error.code === "makerRateLimited") {
                this.rateLimitEndsAt = Math.max(this.rateLimitEndsAt, Date.now() + (error.retryAfterMs ?? 0))
            } else if (getErrorCode(error) === "invalidToken") {
                this.onSessionExpired()
            }

            throw error
        }
    }

    /** Refreshes an expired token ahead of a call. A failure is left for that call to report. */
    async prepareAccessToken(): Promise<void> {
        await this.getAccessToken().catch(logError)
    }

    /** Makes the next call refresh `accessToken` instead of using it. */
    markTokenRejected(accessToken: string): void {
        this.rejectedAccessTokens.add(accessToken)
    }

    private async callWithRetry<Result>(request: AuthorizedRequest<Result>): Promise<Result> {
        const accessToken = await this.getAccessToken()

        try {
            return await request(this.api, accessToken)
        } catch (error) {
            if (getErrorCode(error) !== "invalidToken") {
                throw error
            }

            this.markTokenRejected(accessToken)

            return request(this.api, await this.getAccessToken())
        }
    }

    private async getAccessToken(): Promise<string> {
        const tokens = await this.vault.loadTokens()
        this.assertActive()

        if (tokens === null) {
            throw new ApiError("invalidToken")
        }

        if (Date.parse(tokens.expiresAt) - EXPIRY_MARGIN_MS > Date.now() && !this.rejectedAccessTokens.has(tokens.accessToken)) {
            return tokens.accessToken
        }

        // A refresh token is single-use, so concurrent calls share one refresh.
        this.pendingRefresh ??= this.refreshTokens(tokens.refreshToken).finally(() => {
            this.pendingRefresh = null
        })

        return (await this.pendingRefresh).accessToken
    }

    private async refreshTokens(refreshToken: string): Promise<Tokens> {
        try {
            const tokens = await this.api.refreshTokens(refreshToken)
            this.assertActive()

            await this.vault.saveTokens(tokens).catch(logError)
            this.rejectedAccessTokens.clear()

            return tokens
        } catch (error) {
            if (isOutcomeUnknown(error) && !this.isRecoveringRefresh) {
                this.scheduleRefreshRecovery()
            }

            throw error
        }
    }

    /** A refresh whose response was lost has spent its token, and the next call may come too late to fetch the result. */
    private scheduleRefreshRecovery(): void {
        this.isRecoveringRefresh = true

        setTimeout(async () => {
            await this.prepareAccessToken()
            this.isRecoveringRefresh = false
        }, REFRESH_RECOVERY_DELAY_MS)
    }

    private assertActive(): void {
        if (this.signal.aborted) {
            throw new ApiError("sessionEnded")
        }
    }
}
