import { action, computed, makeObservable, observableRef, reaction } from "mobx"
import { CarStateUpdate } from "models/carState"
import { Command, COMMAND_TIMEOUT_MS, CommandRequest, CommandResult, isCommandUnfinished } from "models/command"
import { isCommandConfirmed, isRedundantCommandDelivered, isStateCurrent } from "models/commandConfirmation"
import { getAffectedGroups } from "models/commandDefinitions"
import { EpochMs, SECOND_MS } from "models/time"
import { ApiErrorCode, getErrorCode, isOutcomeUnknown } from "services/api/ApiError"
import { ApiSession } from "services/api/ApiSession"
import { CarStateStore } from "stores/car/CarStateStore"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { createChildController } from "utils/createChildController"
import { translate } from "utils/i18n"

const POLL_INTERVAL_MS = 5 * SECOND_MS
const LIVE_CONFIRMATION_TIMEOUT_MS = 15 * SECOND_MS

export interface CommandTrackerDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    deviceStore: DeviceStore
    liveStreamStore: LiveStreamStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
    vin: string
}

/** Sends one command, exactly once, and follows it to `confirmed`, `failed` or `timedOut`. */
export class CommandTracker {
    command: Command
    private readonly startedAt: EpochMs
    private readonly pollingController: AbortController
    /** The updates that arrive during the POST, which may still reject the command. `null` once it has ended. */
    private deferredUpdates: CarStateUpdate[] | null = []
    private isPolling = false

    constructor(
        private readonly request: CommandRequest,
        private readonly dependencies: CommandTrackerDependencies
    ) {
        const { clockStore, signal, stateStore, vin } = dependencies

        this.startedAt = clockStore.getTime()
        this.pollingController = createChildController(signal)
        this.command = { ...request, vin, status: "pending", sentAt: null, error: null, initialReadings: { ...stateStore.state } }
        makeObservable<this, "updateCommand">(this, { command: observableRef, isFinished: computed, updateCommand: action })
    }

    get isFinished(): boolean {
        return !isCommandUnfinished(this.command)
    }

    private get elapsedMs(): number {
        return this.dependencies.clockStore.getTime() - this.startedAt
    }

    /** Resolves when the POST has ended. A command that is still `pending` then has an unknown outcome. */
    async sendCommand(): Promise<void> {
        try {
            await this.dependencies.apiSession.call(async (api, accessToken) => {
                try {
                    this.handleResult(await api.sendCommand(accessToken, this.command.vin, this.request))
                } catch (error) {
                    if (!isOutcomeUnknown(error)) {
                        throw error
                    }
                }
            }, "command")
            this.startPolling()
        } catch (error) {
            this.markFailed(getErrorCode(error))
        }

        this.applyDeferredUpdates()
    }

    handleUpdate(update: CarStateUpdate): void {
        if (this.deferredUpdates) {
            this.deferredUpdates.push(update)
        } else if (isCommandConfirmed(this.command, update)) {
            this.updateCommand({ status: "confirmed" })
        }
    }

    handleResult({ id, status, sentAt, error }: CommandResult): void {
        if (id !== this.command.id || status === "pending") {
            return
        }

        if (status === "failed") {
            this.markFailed(error ?? "commandRejected")
        } else {
            this.updateCommand({ status, sentAt })
        }
    }

    stopPolling(): void {
        this.pollingController.abort()
    }

    private applyDeferredUpdates(): void {
        const updates = this.deferredUpdates

        this.deferredUpdates = null
        updates?.forEach((update) => this.handleUpdate(update))
    }

    private startPolling(): void {
        const { signal } = this.pollingController

        const timer = setInterval(() => {
            this.timeOutIfDue()

            if (!this.isFinished) {
                this.pollOutcome()
            } else if (this.isAwaitingReadings()) {
                this.refreshAffectedGroups()
            } else {
                this.stopPolling()
            }
        }, POLL_INTERVAL_MS)
        signal.addEventListener("abort", () => clearInterval(timer))

        // Timers do not run while the app is suspended.
        reaction(
            () => this.dependencies.deviceStore.isForeground,
            () => this.timeOutIfDue(),
            { fireImmediately: true, signal }
        )
    }

    private timeOutIfDue(): void {
        if (this.elapsedMs >= COMMAND_TIMEOUT_MS) {
            this.updateCommand({ status: "timedOut", error: translate("Command_TimedOutDetail") })
        }
    }

    private async pollOutcome(): Promise<void> {
        const { apiSession, liveStreamStore, stateStore } = this.dependencies
        const { id, vin } = this.command
        const isAwaitingLiveEvent = liveStreamStore.isConnected && this.elapsedMs < LIVE_CONFIRMATION_TIMEOUT_MS

        if (this.isPolling || isAwaitingLiveEvent) {
            return
        }

        this.isPolling = true
        // A failed query is no evidence: the server forgets its results when it restarts.
        const resultQuery = apiSession.call((api, accessToken) => api.getCommandResult(accessToken, vin, id), "command").catch(() => null)
        const [result] = await Promise.all([resultQuery, this.refreshAffectedGroups()])
        this.isPolling = false

        if (result && isRedundantCommandDelivered(this.command, result, stateStore.state ?? {})) {
            this.updateCommand({ status: "confirmed" })
        } else if (result) {
            this.handleResult(result)
        }
    }

    /** Whether the displayed state is still behind a confirmed command. A live stream ends the wait. */
    private isAwaitingReadings(): boolean {
        const { liveStreamStore, stateStore } = this.dependencies

        if (this.command.status !== "confirmed" || this.elapsedMs >= COMMAND_TIMEOUT_MS || liveStreamStore.isConnected) {
            return false
        }

        return stateStore.state === null || !isStateCurrent(this.command, stateStore.state)
    }

    private async refreshAffectedGroups(): Promise<void> {
        const groups = getAffectedGroups(this.command.type)

        if (groups.length > 0) {
            await this.dependencies.syncStore.readGroups(groups)
        }
    }

    private markFailed(errorCode: ApiErrorCode): void {
        this.updateCommand({ status: "failed", error: translate(`Error_${errorCode}`) })
    }

    /** A finished command never changes again. */
    private updateCommand(changes: Partial<Pick<Command, "status" | "sentAt" | "error">>): void {
        if (!this.isFinished) {
            this.command = { ...this.command, ...changes }
        }
    }
}
