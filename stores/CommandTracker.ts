import { action, computed, makeObservable, observableRef, reaction } from "mobx"
import { CarStateUpdate, StateGroup } from "models/carState"
import { Command, COMMAND_TIMEOUT_MS, CommandRequest, CommandResult, isCommandUnfinished } from "models/command"
import { AFFECTED_GROUP_BY_TYPE, isCommandConfirmed, isRedundantCommandDelivered, isStateCurrent } from "models/commandConfirmation"
import { EpochMs, SECOND_MS } from "models/time"
import { ApiErrorCode, getErrorCode, isOutcomeUnknown } from "services/api/ApiError"
import type { AccountStore } from "stores/AccountStore"
import { translate } from "utils/i18n"

const POLL_INTERVAL_MS = 5 * SECOND_MS
const LIVE_CONFIRMATION_TIMEOUT_MS = 15 * SECOND_MS

/** Sends one command, exactly once, and follows it to `confirmed`, `failed` or `timedOut`. */
export class CommandTracker {
    command: Command
    private readonly startedAt: EpochMs = Date.now()
    /** The updates that arrive during the POST, which may still reject the command. `null` once it has ended. */
    private deferredUpdates: CarStateUpdate[] | null = []
    private isPolling = false

    constructor(
        private readonly account: AccountStore,
        vin: string,
        private readonly request: CommandRequest
    ) {
        const initialReadings = { ...account.carStateStore.stateByVin[vin] }

        this.command = { ...request, vin, status: "pending", sentAt: null, error: null, initialReadings }
        makeObservable<this, "updateCommand">(this, { command: observableRef, isFinished: computed, updateCommand: action })
    }

    get isFinished(): boolean {
        return !isCommandUnfinished(this.command)
    }

    private get isPastDeadline(): boolean {
        return Date.now() - this.startedAt >= COMMAND_TIMEOUT_MS
    }

    /** Resolves when the POST has ended. A command that is still `pending` then has an unknown outcome. */
    async send(): Promise<void> {
        try {
            await this.account.apiSession.call(async (api, accessToken) => {
                try {
                    this.handleResult(await api.sendCommand(accessToken, this.command.vin, this.request))
                } catch (error) {
                    if (!isOutcomeUnknown(error)) {
                        throw error
                    }
                }
            })
            this.startPolling()
        } catch (error) {
            this.fail(getErrorCode(error))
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
            this.fail(error ?? "commandRejected")
        } else {
            this.updateCommand({ status, sentAt })
        }
    }

    private applyDeferredUpdates(): void {
        const updates = this.deferredUpdates

        this.deferredUpdates = null
        updates?.forEach((update) => this.handleUpdate(update))
    }

    private startPolling(): void {
        const { root, signal } = this.account

        const stopPolling = (): void => {
            clearInterval(timer)
            stopWatchingForeground()
            signal.removeEventListener("abort", stopPolling)
        }

        const timer = setInterval(() => {
            this.checkDeadline()

            if (!this.isFinished) {
                this.poll()
            } else if (this.isAwaitingReadings()) {
                this.refreshAffectedGroups()
            } else {
                stopPolling()
            }
        }, POLL_INTERVAL_MS)

        // Timers do not run while the app is suspended.
        const stopWatchingForeground = reaction(
            () => root.deviceStore.isForeground,
            () => this.checkDeadline(),
            { fireImmediately: true }
        )

        signal.addEventListener("abort", stopPolling)
    }

    private checkDeadline(): void {
        if (this.isPastDeadline) {
            this.updateCommand({ status: "timedOut", error: translate("Command_TimedOutDetail") })
        }
    }

    private async poll(): Promise<void> {
        const { apiSession, carStateStore, liveStreamStore } = this.account
        const { id, vin } = this.command
        const isAwaitingLiveEvent = liveStreamStore.isConnectedTo(vin) && Date.now() - this.startedAt < LIVE_CONFIRMATION_TIMEOUT_MS

        if (this.isPolling || isAwaitingLiveEvent) {
            return
        }

        this.isPolling = true
        // A failed query is no evidence: the server forgets its results when it restarts.
        const resultQuery = apiSession.call((api, accessToken) => api.getCommandResult(accessToken, vin, id)).catch(() => null)
        const [result] = await Promise.all([resultQuery, this.refreshAffectedGroups()])
        this.isPolling = false

        if (result && isRedundantCommandDelivered(this.command, result, carStateStore.stateByVin[vin] ?? {})) {
            this.updateCommand({ status: "confirmed" })
        } else if (result) {
            this.handleResult(result)
        }
    }

    /** Whether the displayed state is still behind a confirmed command. A live stream or a later command ends the wait. */
    private isAwaitingReadings(): boolean {
        const { carStateStore, commandStore, liveStreamStore } = this.account
        const { status, vin } = this.command
        const state = carStateStore.stateByVin[vin]

        if (status !== "confirmed" || this.isPastDeadline || liveStreamStore.isConnectedTo(vin) || commandStore.getTracker(vin) !== this) {
            return false
        }

        return state === undefined || !isStateCurrent(this.command, state)
    }

    private async refreshAffectedGroups(): Promise<void> {
        const { type, vin } = this.command
        const group = AFFECTED_GROUP_BY_TYPE[type]

        if (group) {
            const groups: StateGroup[] = type === "setChargeLimit" ? [group, "battery"] : [group]

            await this.account.syncStore.refreshSilently(vin, groups)
        }
    }

    private fail(errorCode: ApiErrorCode): void {
        this.updateCommand({ status: "failed", error: translate(`Error_${errorCode}`) })
    }

    /** A finished command never changes again. */
    private updateCommand(changes: Partial<Pick<Command, "status" | "sentAt" | "error">>): void {
        if (!this.isFinished) {
            this.command = { ...this.command, ...changes }
        }
    }
}
