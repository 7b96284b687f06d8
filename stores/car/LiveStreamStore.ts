import { makeAutoObservable, observableRef, reaction } from "mobx"
import { STATE_GROUPS, StateGroup } from "models/carState"
import { CommandResult } from "models/command"
import { SECOND_MS } from "models/time"
import { LiveStreamListener } from "services/api/Api"
import { ApiSession } from "services/api/ApiSession"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"

const RETRY_DELAYS_MS = [2, 4, 8, 16].map((seconds) => seconds * SECOND_MS)
/** A token that is rejected sooner continues the retries instead of restarting them, because each such retry costs a token refresh. */
const EARLY_REJECTION_MS = 30 * SECOND_MS

type LiveStatus = "disconnected" | "connected" | "retrying"

interface LiveStreamStoreDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    settingsStore: SettingsStore
    signal: AbortSignal
    stateStore: CarStateStore
    vin: string
    visibilityStore: VisibilityStore
    isSelected(): boolean
}

/** Keeps a car's live stream open while the setting is on, the car is selected and the owner can see the app. */
export class LiveStreamStore {
    status: LiveStatus = "disconnected"
    /** The groups that the server last named as streaming on this connection. */
    private announcedGroups: StateGroup[] = STATE_GROUPS
    private abortController: AbortController | null = null
    private retryTimer: ReturnType<typeof setTimeout> | undefined = undefined
    private readonly resultListeners: ((result: CommandResult) => void)[] = []

    constructor(private readonly dependencies: LiveStreamStoreDependencies) {
        makeAutoObservable<this, "announcedGroups" | "dependencies" | "resultListeners">(this, {
            announcedGroups: observableRef,
            dependencies: false,
            resultListeners: false
        })
    }

    get isConnected(): boolean {
        return this.status === "connected"
    }

    get streamingGroups(): StateGroup[] {
        return this.isConnected ? this.announcedGroups : []
    }

    get interruptedGroups(): StateGroup[] {
        return STATE_GROUPS.filter((group) => !this.streamingGroups.includes(group))
    }

    private get shouldStream(): boolean {
        const { isSelected, settingsStore, visibilityStore } = this.dependencies

        return settingsStore.liveUpdates && visibilityStore.isVisibleAndOnline && isSelected()
    }

    start(): void {
        const { signal } = this.dependencies

        reaction(
            () => this.shouldStream,
            () => this.restartStream(),
            { fireImmediately: true, signal }
        )
        signal.addEventListener("abort", () => this.closeStream())
    }

    subscribeToCommandResults(listener: (result: CommandResult) => void): void {
        this.resultListeners.push(listener)
    }

    /** Starts the retries again unless the stream is connected. */
    reconnect(): void {
        if (!this.isConnected) {
            this.restartStream()
        }
    }

    private restartStream(): void {
        this.closeStream()

        if (this.shouldStream) {
            this.abortController = new AbortController()
            this.openStream(this.abortController.signal, 0)
        }
    }

    private closeStream(): void {
        this.abortController?.abort()
        clearTimeout(this.retryTimer)
        this.status = "disconnected"
    }

    private openStream(signal: AbortSignal, nextRetryIndex: number): void {
        const { apiSession, vin } = this.dependencies

        this.setAnnouncedGroups(STATE_GROUPS)
        apiSession
            .call(
                (api, accessToken) => api.openLiveStream(accessToken, vin, this.createListener(accessToken, signal, nextRetryIndex), signal),
                "live"
            )
            .then(
                () => this.markConnected(signal),
                () => this.scheduleRetry(signal, nextRetryIndex)
            )
    }

    private createListener(accessToken: string, signal: AbortSignal, nextRetryIndex: number): LiveStreamListener {
        const { apiSession, clockStore, stateStore } = this.dependencies
        const openedAt = clockStore.getTime()

        return {
            onState: (update) => stateStore.applyUpdate(update),
            onStreamingGroups: (groups) => this.setAnnouncedGroups(groups),
            onCommandResult: (result) => this.resultListeners.forEach((listener) => listener(result)),
            onClose: ({ code }) => {
                const isRejectedEarly = code === "invalidToken" && clockStore.getTime() - openedAt < EARLY_REJECTION_MS

                if (code === "invalidToken") {
                    apiSession.markTokenRejected(accessToken)
                }

                this.scheduleRetry(signal, isRejectedEarly ? nextRetryIndex : 0)
            }
        }
    }

    private setAnnouncedGroups(groups: StateGroup[]): void {
        this.announcedGroups = groups
    }

    private markConnected(signal: AbortSignal): void {
        if (!signal.aborted) {
            this.status = "connected"
        }
    }

    private scheduleRetry(signal: AbortSignal, retryIndex: number): void {
        const delayMs = RETRY_DELAYS_MS[retryIndex]

        if (signal.aborted) {
            return
        }

        if (delayMs === undefined) {
            this.status = "disconnected"
        } else {
            this.status = "retrying"
            this.retryTimer = setTimeout(() => this.openStream(signal, retryIndex + 1), delayMs)
        }
    }
}
