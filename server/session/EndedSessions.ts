import { LRUCache } from "lru-cache"
import { DAY_MS } from "models/time"
import { EventEmitter } from "node:events"
import { createKey, ignoreOutage, SharedState, StateKey } from "server/sharedState/SharedState"

/** The maker's revocation normally ends the tokens much sooner. This covers one that never succeeded. */
const RETENTION_MS = 90 * DAY_MS
const MAX_KNOWN_KEY_COUNT = 10_000
const END_TOPIC = "sessionEnded"

const getSessionKey = (sessionId: string): StateKey => createKey("endedSession", sessionId)

/** The sessions that were signed out, in any process. */
export class EndedSessions {
    /** The ends that this process has seen, which hold during an outage of the shared state. */
    private readonly knownKeys = new LRUCache<string, true>({ max: MAX_KNOWN_KEY_COUNT })
    private readonly events = new EventEmitter().setMaxListeners(0)

    constructor(
        private readonly state: SharedState,
        private readonly pollIntervalMs: number
    ) {
        state.subscribe(END_TOPIC, (key) => this.recordEnd(key))
    }

    async endSession(sessionId: string): Promise<void> {
        const key = getSessionKey(sessionId)

        this.state.publishEvent(END_TOPIC, key)
        await this.state.setValue(key, "ended", RETENTION_MS)
    }

    async hasEnded(sessionId: string): Promise<boolean> {
        const key = getSessionKey(sessionId)

        if (this.knownKeys.has(key) || (await this.state.getValue(key)) !== undefined) {
            this.recordEnd(key)
        }

        return this.knownKeys.has(key)
    }

    /** Calls `listener` once, when the session has ended. Returns a function that ends the subscription. */
    subscribe(sessionId: string, listener: () => void): () => void {
        const key = getSessionKey(sessionId)
        // Polling finds an end whose event was lost in an outage.
        const pollForEnd = (): Promise<unknown> => this.hasEnded(sessionId).catch(ignoreOutage)
        const pollTimer = setInterval(pollForEnd, this.pollIntervalMs)

        this.events.once(key, listener)
        pollForEnd()

        return () => {
            clearInterval(pollTimer)
            this.events.off(key, listener)
        }
    }

    private recordEnd(key: string): void {
        this.knownKeys.set(key, true)
        this.events.emit(key)
    }
}
