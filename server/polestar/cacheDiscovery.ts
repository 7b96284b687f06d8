import { LRUCache } from "lru-cache"
import { HOUR_MS, SECOND_MS } from "models/time"

export const DISCOVERY_TIMEOUT_MS = 8 * SECOND_MS
const DISCOVERY_TTL_MS = 12 * HOUR_MS

/** Concurrent callers share one `fetchResult` call. An expired result stays in use while it is renewed, and when the renewal fails. */
export const cacheDiscovery = <Result extends object | string>(fetchResult: () => Promise<Result>): (() => Promise<Result>) => {
    const cache = new LRUCache<"result", Result>({
        max: 1,
        ttl: DISCOVERY_TTL_MS,
        allowStale: true,
        noDeleteOnFetchRejection: true,
        fetchMethod: fetchResult
    })

    return () => cache.forceFetch("result")
}
