import { TokenScope } from "models/auth"
import { EpochMs } from "models/time"
import { Api } from "services/api/Api"
import { ApiError, ApiErrorCode, getErrorCode } from "services/api/ApiError"
import { assertSessionActive } from "services/api/assertSessionActive"
import { Services } from "services/Services"
import { TokenRefresher } from "services/tokens/TokenRefresher"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("ApiSession")

const READ_LIMIT_CODES: ApiErrorCode[] = ["makerRateLimited", "tooManyRequests"]

/** Only a `read` can use the background tokens, and only a `command` is attempted during a rate limit. A command's result query is a `command`. */
type CallType = "read" | "live" | "command"

type AuthorizedRequest<Result> = (api: Api, accessToken: string) => Promise<Result>

interface ApiSessionDependencies extends Pick<Services, "api" | "lifecycle"> {
    signal: AbortSignal
    tokenRefresher: TokenRefresher
    getTime(): EpochMs
}

/** Makes one account's API calls: chooses the access token, retries once when it is rejected, and honours rate limits. */
export class ApiSession {
    rateLimit: { code: ApiErrorCode; endsAt: EpochMs } = { code: "makerRateLimited", endsAt: 0 }

    constructor(private readonly dependencies: ApiSessionDependencies) {}

    /** After `signal` aborts, no result reaches the caller. */
    async call<Result>(request: AuthorizedRequest<Result>, type: CallType = "read"): Promise<Result> {
        const { getTime, signal } = this.dependencies

        if (type !== "command" && getTime() < this.rateLimit.endsAt) {
            throw new ApiError(this.rateLimit.code, this.rateLimit.endsAt - getTime())
        }

        try {
            const result = await this.callWithRetry(request, type === "read" ? await this.chooseReadScope() : "full")
            assertSessionActive(signal)

            return result
        } catch (error) {
            assertSessionActive(signal)

            if (error instanceof ApiError) {
                this.recordRateLimit(error)
            }

            throw error
        }
    }

    /** Refreshes an expired token ahead of a command. A failure is left for the command to report. */
    async prepareAccessToken(): Promise<void> {
        await this.dependencies.tokenRefresher.getAccessToken("full").catch(logError)
    }

    /** Makes the next call refresh `accessToken` instead of using it. Repeated refreshes back off. */
    markTokenRejected(accessToken: string): void {
        this.dependencies.tokenRefresher.markTokenRejected(accessToken)
    }

    private recordRateLimit({ code, retryAfterMs = 0 }: ApiError): void {
        const endsAt = this.dependencies.getTime() + retryAfterMs

        if (READ_LIMIT_CODES.includes(code) && endsAt > this.rateLimit.endsAt) {
            this.rateLimit = { code, endsAt }
        }
    }

    private async chooseReadScope(): Promise<TokenScope> {
        const { lifecycle, tokenRefresher } = this.dependencies

        return !lifecycle.isForeground() && (await tokenRefresher.hasTokens("background")) ? "background" : "full"
    }

    private async callWithRetry<Result>(request: AuthorizedRequest<Result>, scope: TokenScope): Promise<Result> {
        const { api, tokenRefresher } = this.dependencies
        const accessToken = await tokenRefresher.getAccessToken(scope)

        try {
            return await request(api, accessToken)
        } catch (error) {
            if (getErrorCode(error) !== "invalidToken") {
                throw error
            }
        }

        this.markTokenRejected(accessToken)
        const newAccessToken = await tokenRefresher.getAccessToken(scope)

        // Refreshes succeed, so the session is valid and the fault is that of the service that rejects its tokens.
        if (newAccessToken === accessToken) {
            throw new ApiError("makerUnavailable")
        }

        return request(api, newAccessToken).catch((error) => {
            throw getErrorCode(error) === "invalidToken" ? new ApiError("makerUnavailable") : error
        })
    }
}
