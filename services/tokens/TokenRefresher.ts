import { Tokens, TokenScope } from "models/auth"
import { EpochMs, MINUTE_MS, SECOND_MS } from "models/time"
import PQueue from "p-queue"
import { ApiError, getErrorCode } from "services/api/ApiError"
import { assertSessionActive } from "services/api/assertSessionActive"
import { Services } from "services/Services"
import { RefreshBackoff } from "services/tokens/RefreshBackoff"
import { StoredTokens } from "services/tokens/tokenCipher"
import { TokenVault } from "services/tokens/TokenVault"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("TokenRefresher")

const EXPIRY_MARGIN_MS = 10 * SECOND_MS
const FIRST_WRITE_RETRY_DELAY_MS = SECOND_MS
const MAX_WRITE_RETRY_DELAY_MS = MINUTE_MS

interface TokenRefresherDependencies extends Pick<Services, "api" | "lifecycle"> {
    signal: AbortSignal
    vault: TokenVault
    /** The server's time. */
    getTime(): EpochMs
    isBackgroundRefreshOn(): boolean
    onRefreshRejected(scope: TokenScope): Promise<void>
}

/** Supplies the access token of each scope. Both scopes share the maker's single-use refresh token, so one refresh runs at a time. */
export class TokenRefresher {
    private readonly queue = new PQueue({ concurrency: 1 })
    private readonly pendingRefreshByScope = new Map<TokenScope, Promise<string>>()
    private readonly backoffByScope = { full: new RefreshBackoff(), background: new RefreshBackoff() }
    private readonly rejectedAccessTokens = new Set<string>()
    private writeRetryTimer: ReturnType<typeof setTimeout> | undefined = undefined

    constructor(private readonly dependencies: TokenRefresherDependencies) {
        dependencies.signal.addEventListener("abort", () => clearTimeout(this.writeRetryTimer))
    }

    /** Whether the tokens of `scope` can be read without a prompt. */
    async hasTokens(scope: TokenScope): Promise<boolean> {
        return (await this.loadTokens(scope)) !== null
    }

    /** Refreshes a token that has expired or was rejected. During a backoff it resolves that token, which other calls may still accept. */
    async getAccessToken(scope: TokenScope): Promise<string> {
        const { accessToken, expiresAt } = await this.requireTokens(scope)
        const now = this.dependencies.getTime()
        const isUsable = Date.parse(expiresAt) - EXPIRY_MARGIN_MS > now && !this.rejectedAccessTokens.has(accessToken)

        return isUsable || !this.backoffByScope[scope].isRefreshAllowed(now) ? accessToken : this.refreshTokens(scope)
    }

    markTokenRejected(accessToken: string): void {
        this.rejectedAccessTokens.add(accessToken)
    }

    /** Resolves the new access token. Concurrent calls for one `scope` share a request. */
    refreshTokens(scope: TokenScope): Promise<string> {
        const refresh =
            this.pendingRefreshByScope.get(scope) ??
            this.queue.add(() => this.runRefresh(scope)).finally(() => this.pendingRefreshByScope.delete(scope))

        this.pendingRefreshByScope.set(scope, refresh)

        return refresh
    }

    /** Waits for a running refresh, whose response may hold a newer background pair. */
    retireBackgroundTokens(): Promise<void> {
        return this.queue.add(() => this.dependencies.vault.retireBackgroundTokens().catch(() => this.flush()))
    }

    /** Repeats a failed keychain write now, and then on a timer until it succeeds. Never rejects. */
    async flush(retryDelayMs = FIRST_WRITE_RETRY_DELAY_MS): Promise<void> {
        const { signal, vault } = this.dependencies

        try {
            await vault.flush()
        } catch (error) {
            logError(error)
            clearTimeout(this.writeRetryTimer)

            if (!signal.aborted) {
                this.writeRetryTimer = setTimeout(() => this.flush(Math.min(2 * retryDelayMs, MAX_WRITE_RETRY_DELAY_MS)), retryDelayMs)
            }
        }
    }

    private async runRefresh(scope: TokenScope): Promise<string> {
        const { getTime, lifecycle, signal } = this.dependencies

        // The system must not suspend the app between spending the old refresh token and saving the new one.
        lifecycle.extendBackgroundTime()
        const tokens = await this.requestTokens(scope)
        assertSessionActive(signal)

        await this.saveTokens(scope, tokens).catch(() => this.flush())
        this.backoffByScope[scope].recordRefresh(getTime())
        this.rejectedAccessTokens.clear()

        return tokens.accessToken
    }

    private async requestTokens(scope: TokenScope): Promise<Tokens> {
        const { api, onRefreshRejected, signal } = this.dependencies
        const { refreshToken } = await this.requireTokens(scope)

        try {
            return await (scope === "full" ? this.requestFullTokens(refreshToken) : api.refreshTokens(refreshToken))
        } catch (error) {
            if (getErrorCode(error) === "invalidToken" && !signal.aborted) {
                await onRefreshRejected(scope)
            }

            throw error
        }
    }

    private async requestFullTokens(newestRefreshToken: string): Promise<Tokens> {
        const { api, vault } = this.dependencies
        // Once the server has seen a full token, it refuses older ones. Presenting an unsaved token would thus invalidate the saved one.
        const refreshToken = (await vault.loadStoredFullTokens())?.refreshToken ?? newestRefreshToken

        return api.refreshTokens(refreshToken, await vault.loadBackgroundRefreshToken())
    }

    private saveTokens(scope: TokenScope, tokens: Tokens): Promise<void> {
        const { isBackgroundRefreshOn, vault } = this.dependencies

        if (scope === "background") {
            return vault.saveBackgroundTokens(tokens)
        }

        return vault.saveFullTokens(isBackgroundRefreshOn() ? tokens : { ...tokens, background: undefined })
    }

    private loadTokens(scope: TokenScope): Promise<StoredTokens | null> {
        const { vault } = this.dependencies

        return scope === "full" ? vault.loadFullTokens() : vault.loadBackgroundTokens()
    }

    private async requireTokens(scope: TokenScope): Promise<StoredTokens> {
        const tokens = await this.loadTokens(scope)
        assertSessionActive(this.dependencies.signal)

        if (tokens === null) {
            throw new ApiError("insufficientScope")
        }

        return tokens
    }
}
