import pLimit from "p-limit"
import { KeyValueStorage } from "services/storage/KeyValueStorage"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

/** Stored with every record. A change that an older record does not satisfy needs a new version and a migration in `read`. */
const FORMAT_VERSION = 1

/** Versioned, validated JSON records under one key prefix. Writes and removals run in the order of their calls. */
export class RecordStorage {
    private readonly enqueue = pLimit(1)

    /** After `signal` aborts, new writes are ignored. */
    constructor(
        private readonly storage: KeyValueStorage,
        private readonly prefix: string,
        readonly signal: AbortSignal
    ) {}

    /** Resolves `null` for an absent or unreadable record. Rejects when the storage itself fails. */
    async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
        const text = await this.storage.getItem(this.prefix + key)

        return text === null ? null : (parseJson(text, z.object({ version: z.literal(FORMAT_VERSION), data: schema }))?.data ?? null)
    }

    async write(key: string, data: unknown): Promise<void> {
        if (!this.signal.aborted) {
            const text = JSON.stringify({ version: FORMAT_VERSION, data })

            await this.enqueue(() => this.storage.setItem(this.prefix + key, text))
        }
    }

    remove(keys: string[]): Promise<void> {
        return this.enqueue(() => this.storage.removeMany(keys.map((key) => this.prefix + key)))
    }

    async listKeys(keyPrefix: string): Promise<string[]> {
        const allKeys = await this.enqueue(() => this.storage.getAllKeys())

        return allKeys.filter((key) => key.startsWith(this.prefix + keyPrefix)).map((key) => key.slice(this.prefix.length))
    }

    /** Resolves when every earlier write has finished. */
    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }
}
