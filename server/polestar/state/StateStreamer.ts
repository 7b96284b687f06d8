import { CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { MINUTE_MS } from "models/time"
import { setTimeout as sleep } from "node:timers/promises"
import { Timings } from "server/limits"
import { CallContext, GrpcClient } from "server/polestar/grpc/GrpcClient"
import { isTransientError, MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { buildStateUpdate, GroupReport } from "server/polestar/state/GroupReport"
import { STATE_SOURCES } from "server/polestar/state/stateSources"
import { ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

const MAX_RESUBSCRIBE_DELAY_MS = MINUTE_MS

interface StateListener {
    /** Called once, at the maker's first message and before any update. */
    onConnect(): void
    onUpdate(update: CarStateUpdate): void
}

interface Subscription {
    context: Required<CallContext>
    onMessage(report: GroupReport | undefined): void
    /** The groups whose latest stream ended without a message. */
    unavailableGroups: Set<StateGroup>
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
        const subscription: Subscription = { context: { session, vin, signal }, onMessage, unavailableGroups: new Set() }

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
            const outcome = await this.relayStream(group, subscription)

            if (subscription.unavailableGroups.size === STATE_GROUPS.length) {
                throw new ServerError("makerUnavailable", "No state stream of the maker is available")
            }

            if (outcome === "refused") {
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

    private async relayStream(group: StateGroup, { context, onMessage, unavailableGroups }: Subscription): Promise<"ended" | "refused"> {
        let hasReceivedMessage = false

        try {
            await STATE_SOURCES[group].streamReports(this.grpc, context, (report) => {
                hasReceivedMessage = true
                unavailableGroups.delete(group)
                onMessage(report)
            })
        } catch (error) {
            if (error instanceof MakerRefusalError) {
                unavailableGroups.add(group)

                return "refused"
            }

            if (!isTransientError(error)) {
                throw error
            }
        }

        if (!hasReceivedMessage) {
            unavailableGroups.add(group)
        }

        return "ended"
    }
}
