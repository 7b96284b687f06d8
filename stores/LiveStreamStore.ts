import { makeAutoObservable, reaction } from "mobx"
import { CarStateUpdate } from "models/carState"
import { SECOND_MS } from "models/time"
import { LiveStreamListener } from "services/api/Api"
import type { AccountStore } from "stores/AccountStore"

const RETRY_DELAYS_MS = [2, 4, 8, 16].map((seconds) => seconds * SECOND_MS)

/** The badge shows while `connected`, and dimmed while `retrying`. */
type LiveStatus = "disconnected" | "connected" | "retrying"

/** Keeps the selected car's live stream open while the setting is on and the owner can see the app. */
export class LiveStreamStore {
    status: LiveStatus = "disconnected"
    private abortController: AbortController | null = null
    private retryTimer: ReturnType<typeof setTimeout> | undefined = undefined

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    /** The car to stream, or `null` while the stream must be closed. */
    private get streamVin(): string | null {
        const { carListStore, isVisibleAndOnline, root } = this.account

        return root.settingsStore.liveUpdates && isVisibleAndOnline ? carListStore.selectedVin : null
    }

    start(): void {
        const { signal } = this.account

        reaction(
            () => this.streamVin,
            () => this.restart(),
            { fireImmediately: true, signal }
        )
        signal.addEventListener("abort", () => this.disconnect())
    }

    isConnectedTo(vin: string): boolean {
        return this.status === "connected" && this.streamVin === vin
    }

    /** Starts the retries again unless the stream is connected. */
    reconnect(): void {
        if (this.status !== "connected") {
            this.restart()
        }
    }

    private restart(): void {
        this.disconnect()

        if (this.streamVin !== null) {
            this.abortController = new AbortController()
            this.connect(this.streamVin, this.abortController.signal, 0)
        }
    }

    private disconnect(): void {
        this.abortController?.abort()
        clearTimeout(this.retryTimer)
        this.status = "disconnected"
    }

    private connect(vin: string, signal: AbortSignal, nextRetryIndex: number): void {
        this.account.apiSession
            .call((api, accessToken) => api.openLiveStream(accessToken, vin, this.createListener(vin, accessToken, signal), signal))
            .then(
                () => this.markConnected(signal),
                () => this.scheduleRetry(vin, signal, nextRetryIndex)
            )
    }

    private createListener(vin: string, accessToken: string, signal: AbortSignal): LiveStreamListener {
        const { apiSession, commandStore } = this.account

        return {
            onState: (update) => this.handleUpdate(update),
            onCommandResult: (result) => commandStore.getTracker(vin)?.handleResult(result),
            onClose: ({ code }) => {
                if (code === "invalidToken") {
                    apiSession.markTokenRejected(accessToken)
                }

                this.scheduleRetry(vin, signal, 0)
            }
        }
    }

    private handleUpdate(update: CarStateUpdate): void {
        const { carListStore, carStateStore, syncStore } = this.account

        if (update.vin === carListStore.selectedVin) {
            carStateStore.applyUpdate(update)
            syncStore.clearError()
        }
    }

    private markConnected(signal: AbortSignal): void {
        if (!signal.aborted) {
            this.status = "connected"
        }
    }

    private scheduleRetry(vin: string, signal: AbortSignal, retryIndex: number): void {
        const delayMs = RETRY_DELAYS_MS[retryIndex]

        if (signal.aborted) {
            return
        }

        if (delayMs === undefined) {
            this.status = "disconnected"
        } else {
            this.status = "retrying"
            this.retryTimer = setTimeout(() => this.connect(vin, signal, retryIndex + 1), delayMs)
        }
    }
}
