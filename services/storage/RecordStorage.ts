import PQueue from "p-queue"
import { KeyValueStorage } from "services/storage/KeyValueStorage"
import { parseRecord, serializeRecord, StoredRecord } from "services/storage/StoredRecord"

export const UNREADABLE_KEY_PREFIX = "unreadable/"

interface RecordStorageOptions {
    storage: KeyValueStorage
    /** After it aborts, new writes and removals are ignored. */
    signal: AbortSignal
    onUnreadableData(): Promise<void>
}

/** Versioned, validated JSON records under one key prefix. Writes and removals run in the order of their calls, across all scopes. */
export class RecordStorage {
    constructor(
        private readonly options: RecordStorageOptions,
        readonly prefix = "",
        private readonly queue = new PQueue({ concurrency: 1 })
    ) {}

    get signal(): AbortSignal {
        return this.options.signal
    }

    /** Returns the storage of the keys under `keyPrefix`, whose writes end with `signal`. */
    createScope(keyPrefix: string, signal: AbortSignal = this.signal): RecordStorage {
        return new RecordStorage({ ...this.options, signal }, this.prefix + keyPrefix, this.queue)
    }

    /** Resolves the defaults for an absent or unreadable record. Rejects when the storage itself fails. */
    async read<Data>(record: StoredRecord<Data>): Promise<Data> {
        await this.flush()
        const text = await this.options.storage.getItem(this.prefix + record.key)

        if (text === null) {
            return record.defaults
        }

        try {
            return parseRecord(record, text)
        } catch {
            if (record.kind === "ownerData") {
                await this.setRecordAside(record.key, text)
            }

            return record.defaults
        }
    }

    write<Data>(record: StoredRecord<Data>, data: NoInfer<Data>): Promise<void> {
        return this.writeText(record.key, serializeRecord(record, data))
    }

    remove(keys: string[]): Promise<void> {
        return this.enqueueChange(() => this.options.storage.removeMany(keys.map((key) => this.prefix + key)))
    }

    async listKeys(keyPrefix: string): Promise<string[]> {
        await this.flush()
        const allKeys = await this.options.storage.getAllKeys()

        return allKeys.filter((key) => key.startsWith(this.prefix + keyPrefix)).map((key) => key.slice(this.prefix.length))
    }

    /** Resolves when every write has finished. */
    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private writeText(key: string, text: string): Promise<void> {
        return this.enqueueChange(() => this.options.storage.setItem(this.prefix + key, text))
    }

    /** Writes and removals end together, so that no original is removed after the write of its copy was ignored. */
    private async enqueueChange(change: () => Promise<void>): Promise<void> {
        if (!this.signal.aborted) {
            await this.queue.add(change)
        }
    }

    /** The original is removed last, so an interruption loses neither the text nor the notice. */
    private async setRecordAside(key: string, text: string): Promise<void> {
        await this.writeText(`${UNREADABLE_KEY_PREFIX}${key}/${Date.now()}`, text)

        if (!this.signal.aborted) {
            await this.options.onUnreadableData()
            await this.remove([key])
        }
    }
}
