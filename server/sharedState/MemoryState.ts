import { LRUCache } from "lru-cache"
import { EpochMs } from "models/time"
import { EventEmitter } from "node:events"
import { Counter, SharedState, StateKey } from "server/sharedState/SharedState"

/** Approximately bytes: an entry counts as the length of its value plus `ENTRY_OVERHEAD_SIZE`. */
export const MAX_NAMESPACE_SIZE = 32 * 1024 * 1024
const ENTRY_OVERHEAD_SIZE = 200

/** The state of a single process. Each namespace evicts only its own entries, so a flood of counters cannot displace an ended session. */
export class MemoryState implements SharedState {
    private readonly cachesByNamespace = new Map<string, LRUCache<StateKey, string>>()
    private readonly events = new EventEmitter().setMaxListeners(0)
    private readonly startedAt = Date.now()

    isAvailable(): boolean {
        return true
    }

    async getValue(key: StateKey): Promise<string | undefined> {
        return this.getCache(key).get(key)
    }

    async setValue(key: StateKey, value: string, ttlMs: number): Promise<void> {
        this.getCache(key).set(key, value, { ttl: ttlMs })
    }

    async deleteValue(key: StateKey): Promise<void> {
        this.getCache(key).delete(key)
    }

    async claimKey(key: StateKey, value: string, ttlMs: number): Promise<boolean> {
        const cache = this.getCache(key)

        if (cache.has(key)) {
            return false
        }

        cache.set(key, value, { ttl: ttlMs })

        return true
    }

    async releaseKey(key: StateKey, value: string): Promise<boolean> {
        const cache = this.getCache(key)

        return cache.get(key) === value && cache.delete(key)
    }

    async addToCounter(key: StateKey, amount: number, windowMs: number): Promise<Counter> {
        const cache = this.getCache(key)
        const count = Number(cache.get(key) ?? 0) + amount

        if (count <= 0) {
            cache.delete(key)

            return { count: 0, remainingMs: 0 }
        }

        cache.set(key, String(count), { ttl: windowMs, noUpdateTTL: true })

        return { count, remainingMs: cache.getRemainingTTL(key) }
    }

    async getStartTime(): Promise<EpochMs> {
        return this.startedAt
    }

    publishEvent(topic: string, message: string): void {
        this.events.emit(topic, message)
    }

    subscribe(topic: string, listener: (message: string) => void): () => void {
        this.events.on(topic, listener)

        return () => this.events.off(topic, listener)
    }

    async close(): Promise<void> {
        this.cachesByNamespace.clear()
    }

    private getCache(key: StateKey): LRUCache<StateKey, string> {
        const namespace = key.slice(0, key.indexOf(":"))
        const cache =
            this.cachesByNamespace.get(namespace) ??
            new LRUCache<StateKey, string>({ maxSize: MAX_NAMESPACE_SIZE, sizeCalculation: (value) => ENTRY_OVERHEAD_SIZE + value.length })

        this.cachesByNamespace.set(namespace, cache)

        return cache
    }
}
