import { CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { MINUTE_MS } from "models/time"
import { setTimeout as sleep } from "node:timers/promises"
import { Timings } from "server/limits"
import { CallContext, GrpcClient } from "server/polestar/grpc/GrpcClient"
import { isTransientError, MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { createTimeoutError } from "server/polestar/runWithTimeout"
import { buildStateUpdate, GroupReport } from "server/polestar/state/GroupReport"
import { STATE_SOURCES } from "server/polestar/state/stateSources"
import { StreamStatus, StreamStatusTracker } from "server/polestar/state/StreamStatusTracker"
import { hasErrorCode } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

const MAX_RESUBSCRIBE_DELAY_MS = MINUTE_MS

interface StateListener {
    /** Called once, at the maker's first message and before any other call. */
    onConnect(): void
    onUpdate(update: CarStateUpdate): void
    /** Until the first call, every group counts as streaming. */
    onStreamingGroups(groups: StateGroup[]): void
}

interface Subscription {
    context: Required<CallContext>
    statusTracker: StreamStatusTracker
    onMessage(report: GroupReport | undefined): void
}

/** A message without any reading would only make the app's stored readings look newer. */
const hasReadings = ({ readings }: GroupReport): boolean => Object.values(readings).some((value) => value !== undefined)

/** Spreads the retries of the many streams that one lost connection ends together. */
const addJitter = (delayMs: number): number => delayMs * (0.5 + Math.random() / 2)

export class StateStreamer {
    constructor(
        private readonly grpc: GrpcClient,
        private readonly timings: Timings
    ) {}

    /**
     * Relays the maker's stream of each group until `signal` is aborted.
     * Rejects on a rejected token, on a rate limit, and when no group is available; the caller must then abort `signal`.
     */
    async streamState(session: Session, vin: string, listener: StateListener, signal: AbortSignal): Promise<void> {
        let isConnected = false

        const onMessage = (report: GroupReport | undefined): void => {
            if (!isConnected) {
                isConnected = true
                listener.onConnect()
            }

            if (report && hasReadings(report)) {
                listener.onUpdate(buildStateUpdate(vin, "live", [report]))
            }
        }
        // A stream whose first resubscription succeeds is not announced as interrupted.
        const statusTracker = new StreamStatusTracker(2 * this.timings.resubscribeDelayMs, listener.onStreamingGroups, signal)
        const subscription: Subscription = { context: { session, vin, signal }, statusTracker, onMessage }

        try {
            await Promise.all(STATE_GROUPS.map((group) => this.maintainStream(group, subscription)))
        } catch (error) {
            if (!signal.aborted) {
                throw error
            }
        }
    }

    /** Resubscribes with backoff whenever the stream ends, unless the maker refuses the group for this car. */
    private async maintainStream(group: StateGroup, subscription: Subscription): Promise<void> {
        for (let attemptIndex = 0; ; attemptIndex++) {
            const startedAt = Date.now()
            const status = await this.relayStream(group, subscription)

            subscription.statusTracker.setStatus(group, status)
            subscription.statusTracker.assertAvailable()

            if (status === "refused") {
                return
            }

            // A message does not reset the backoff: a stream that answers once and ends would then be polled every second.
            if (Date.now() - startedAt > MAX_RESUBSCRIBE_DELAY_MS) {
                attemptIndex = 0
            }

            const delayMs = Math.min(this.timings.resubscribeDelayMs * 2 ** attemptIndex, MAX_RESUBSCRIBE_DELAY_MS)

            await sleep(addJitter(delayMs), undefined, { signal: subscription.context.signal })
        }
    }

    /** Relays one subscription and returns how it ended. The maker starts each with a message, so one without a message in time is cancelled. */
    private async relayStream(group: StateGroup, { context, onMessage, statusTracker }: Subscription): Promise<StreamStatus> {
        const { makerCallTimeoutMs } = this.timings
        const timeoutController = new AbortController()
        const firstMessageTimer = setTimeout(() => timeoutController.abort(createTimeoutError(makerCallTimeoutMs)), makerCallTimeoutMs)
        const signal = AbortSignal.any([context.signal, timeoutController.signal])
        let hasReceivedMessage = false

        try {
            await STATE_SOURCES[group].streamReports(this.grpc, { ...context, signal }, (report) => {
                hasReceivedMessage = true
                clearTimeout(firstMessageTimer)
                onMessage(report)
                statusTracker.setStatus(group, "streaming")
            })
        } catch (error) {
            if (error instanceof MakerRefusalError) {
                return "refused"
            }

            if (hasErrorCode(error, "invalidToken")) {
                return "unauthenticated"
            }

            if (!isTransientError(error)) {
                throw error
            }
        } finally {
            clearTimeout(firstMessageTimer)
        }

        return hasReceivedMessage ? "connecting" : "failed"
    }
}
