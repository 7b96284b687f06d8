import { Disposer } from "utils/types"

export interface NetworkMonitor {
    /** Calls `listener` with the current status as soon as it is known, then on each change. */
    subscribe(listener: (isOnline: boolean) => void): Disposer
}
