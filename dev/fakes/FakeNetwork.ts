import { NetworkMonitor } from "services/network/NetworkMonitor"
import { Disposer } from "utils/types"

export class FakeNetwork implements NetworkMonitor {
    isOnline = true
    private readonly listeners = new Set<(isOnline: boolean) => void>()

    setOnline(isOnline: boolean): void {
        this.isOnline = isOnline
        this.refresh()
    }

    refresh(): void {
        this.listeners.forEach((listener) => listener(this.isOnline))
    }

    subscribe(listener: (isOnline: boolean) => void): Disposer {
        this.listeners.add(listener)
        listener(this.isOnline)

        return () => this.listeners.delete(listener)
    }
}
