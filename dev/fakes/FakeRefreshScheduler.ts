import { EpochMs } from "models/time"
import { RefreshScheduler } from "services/backgroundRefresh/RefreshScheduler"

export class FakeRefreshScheduler implements RefreshScheduler {
    nextRefreshAt: EpochMs | null = null
    isAllowed = true
    hasOpenedSettings = false

    scheduleRefresh(refreshAt: EpochMs | null): void {
        this.nextRefreshAt = refreshAt
    }

    async isRefreshAllowed(): Promise<boolean> {
        return this.isAllowed
    }

    async openRefreshSettings(): Promise<void> {
        this.hasOpenedSettings = true
    }
}
