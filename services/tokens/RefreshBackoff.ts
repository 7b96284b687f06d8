import { EpochMs, MINUTE_MS, SECOND_MS } from "models/time"

/** The minimum time since the previous refresh, by the number of consecutive refreshes so far. */
const INITIAL_DELAYS_MS = [0, 0, 30 * SECOND_MS, MINUTE_MS, 2 * MINUTE_MS]
const MAX_DELAY_MS = 3 * MINUTE_MS
/** A refresh this long after the previous one is an ordinary expiry, and starts a new count. */
const RESET_INTERVAL_MS = 4 * MINUTE_MS

/** Spaces out refreshes whose tokens keep being rejected, as when one maker service refuses every token. */
export class RefreshBackoff {
    private refreshCount = 0
    private lastRefreshAt: EpochMs = 0

    isRefreshAllowed(now: EpochMs): boolean {
        return this.getElapsedMs(now) >= (INITIAL_DELAYS_MS[this.refreshCount] ?? MAX_DELAY_MS)
    }

    recordRefresh(now: EpochMs): void {
        this.refreshCount = this.getElapsedMs(now) >= RESET_INTERVAL_MS ? 1 : this.refreshCount + 1
        this.lastRefreshAt = now
    }

    /** The clock can be set back. */
    private getElapsedMs(now: EpochMs): number {
        return Math.abs(now - this.lastRefreshAt)
    }
}
