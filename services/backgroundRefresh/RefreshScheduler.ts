import { EpochMs } from "models/time"

export interface RefreshScheduler {
    /** Requests one background refresh at `refreshAt` on the phone's clock, replacing the previous request. `null` cancels it. iOS ignores it. */
    scheduleRefresh(refreshAt: EpochMs | null): void
    /** Resolves false while iOS's Background App Refresh is off for Ursa, as it is in Low Power Mode. */
    isRefreshAllowed(): Promise<boolean>
    openRefreshSettings(): Promise<void>
}
