import { Disposer } from "utils/types"

export interface NetworkMonitor {
    /** Calls `listener` with the current status as soon as it is known, then on each change. */
    subscribe(listener: (isOnline: boolean) => void): Disposer
    /** Reads the status again. iOS reports no change that happens while the app is in the background. */
    refresh(): void
}
