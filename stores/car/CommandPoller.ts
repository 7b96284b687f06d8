import { reaction, when } from "mobx"
import { COMMAND_TIMEOUT_MS, LATE_OUTCOME_WINDOW_MS } from "models/command"
import { getAffectedGroups } from "models/commandDefinitions"
import { isEffectContradicted, isStateCurrent } from "models/commandOutcome"
import { SECOND_MS } from "models/time"
import { getErrorCode } from "services/api/ApiError"
import { ApiSession } from "services/api/ApiSession"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { CommandTracker } from "stores/car/CommandTracker"
import { LiveStreamStore } from "stores/car/LiveStreamStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"
import { createChildController } from "utils/createChildController"

const POLL_INTERVAL_MS = 5 * SECOND_MS
/** Applies after `COMMAND_TIMEOUT_MS`. A read costs maker calls, unlike a result query. */
const LATE_READ_INTERVAL_MS = 15 * SECOND_MS
const LIVE_CONFIRMATION_TIMEOUT_MS = 15 * SECOND_MS
/** How long a slow last query can keep the buttons disabled. */
const CHECK_TIMEOUT_MS = 4 * SECOND_MS

export interface CommandPollerDependencies {
    apiSession: ApiSession
    clockStore: ClockStore
    liveStreamStore: LiveStreamStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
}

/** Fetches the evidence for a command that was sent. It only reads, so following a stored command cannot repeat it. */
export class CommandPoller {
    private timer: ReturnType<typeof setInterval> | undefined = undefined
    private lastReadElapsedMs = 0
    private pendingReadCount = 0

    constructor(
        private readonly tracker: CommandTracker,
        private readonly dependencies: CommandPollerDependencies
    ) {}

    private get elapsedMs(): number {
        return this.dependencies.clockStore.getTime() - this.tracker.record.startedAt
    }

    private get isEffectStreaming(): boolean {
        return this.dependencies.liveStreamStore.streamingGroups.some((group) => group === this.tracker.effectGroup)
    }

    /** Whether a read could decide the outcome, or bring the displayed state up to a confirmation. */
    private get needsRead(): boolean {
        const { status, evidence } = this.tracker.record
        const { state } = this.dependencies.stateStore

        if (this.tracker.effectGroup === undefined || status === "failed" || status === "unchanged") {
            return false
        }

        return status !== "confirmed" || !(this.isEffectStreaming || (state !== null && isStateCurrent(evidence, state)))
    }

    private get isPollingDone(): boolean {
        return this.tracker.isFinal
            ? !this.needsRead || this.elapsedMs >= COMMAND_TIMEOUT_MS
            : this.tracker.isFinished && this.elapsedMs > LATE_OUTCOME_WINDOW_MS
    }

    start(): void {
        const { liveStreamStore, visibilityStore } = this.dependencies
        const controller = createChildController(this.dependencies.signal)
        const { signal } = controller

        if (signal.aborted) {
            return
        }

        this.timer = setInterval(() => this.pollEvidence(), POLL_INTERVAL_MS)
        signal.addEventListener("abort", () => clearInterval(this.timer))

        when(
            () => !this.tracker.isFollowed,
            () => controller.abort(),
            { signal }
        )
        when(
            () => this.tracker.isResultReady,
            () => !this.isEffectStreaming && this.readState(),
            { signal }
        )
        reaction(
            () => visibilityStore.isVisible,
            (isVisible) => (isVisible ? this.recheckOnReturn() : this.tracker.setNeedsRecheck(true)),
            { fireImmediately: true, signal }
        )

        if (!liveStreamStore.isConnected) {
            this.queryResult(POLL_INTERVAL_MS)
        }
    }

    private pollEvidence(): void {
        const isLate = this.elapsedMs >= COMMAND_TIMEOUT_MS
        // A car that is already in the requested state sends no live event after the delivery.
        const expectsLiveEvent = this.elapsedMs < LIVE_CONFIRMATION_TIMEOUT_MS && !this.tracker.isDelivered
        const isReadDue = isLate ? this.elapsedMs - this.lastReadElapsedMs >= LATE_READ_INTERVAL_MS : !(expectsLiveEvent && this.isEffectStreaming)

        if (this.isPollingDone) {
            this.stopPolling()

            return
        }

        if (isLate && !this.tracker.isFinished) {
            this.checkOutcome()
        } else if (isReadDue && this.pendingReadCount === 0) {
            this.readState()
        }

        if (!(expectsLiveEvent && this.dependencies.liveStreamStore.isConnected)) {
            this.queryResult(POLL_INTERVAL_MS)
        }
    }

    private stopPolling(): void {
        clearInterval(this.timer)

        if (!this.tracker.needsRecheck) {
            this.tracker.stopFollowing()
        }
    }

    /** No timer runs while the app is suspended, and no query while it is locked, so the evidence may be incomplete. */
    private async recheckOnReturn(): Promise<void> {
        if (!this.tracker.needsRecheck) {
            return
        }

        await this.checkOutcome()

        if (this.isSuccessOutdated()) {
            this.tracker.markAnnounced()
        }

        this.tracker.setNeedsRecheck(!this.dependencies.visibilityStore.isVisible)

        if (this.isPollingDone) {
            this.stopPolling()
        }
    }

    /** "Car locked" reads as the present state, so it is not announced long afterwards or over a newer reading. */
    private isSuccessOutdated(): boolean {
        const { state } = this.dependencies.stateStore
        const { command, isFinished, record } = this.tracker
        const isOutdated = this.elapsedMs > LATE_OUTCOME_WINDOW_MS || (state !== null && isEffectContradicted(record.evidence, state))

        return isFinished && command.error === null && isOutdated
    }

    /** Fetches all the evidence at once, and only then lets the command time out. */
    private async checkOutcome(): Promise<void> {
        const isOverdue = this.elapsedMs >= COMMAND_TIMEOUT_MS

        await new Promise<unknown>((resolve) => {
            const timer = setTimeout(() => resolve(undefined), CHECK_TIMEOUT_MS)

            Promise.all([this.queryResult(0), this.readState()])
                .then(resolve)
                .finally(() => clearTimeout(timer))
        })

        if (isOverdue) {
            this.tracker.addEvidence({ isOverdue })
        }
    }

    private async queryResult(waitMs: number): Promise<void> {
        const { apiSession, clockStore } = this.dependencies
        const { id, vin } = this.tracker.command
        const queriedAt = clockStore.getTime()

        if (this.tracker.isFinal) {
            return
        }

        try {
            const result = await apiSession.call((api, accessToken) => api.getCommandResult(accessToken, vin, id, waitMs), "command")

            this.tracker.addResult(result, clockStore.getTime())
        } catch (error) {
            // Any other failure is no evidence, and the next poll asks again.
            if (getErrorCode(error) === "commandNotFound") {
                this.tracker.addEvidence({ notFoundAt: queriedAt })
            }
        }
    }

    private async readState(): Promise<void> {
        if (this.needsRead) {
            this.lastReadElapsedMs = this.elapsedMs
            this.pendingReadCount += 1
            await this.dependencies.syncStore.readGroups(getAffectedGroups(this.tracker.command.type))
            this.pendingReadCount -= 1
        }
    }
}
