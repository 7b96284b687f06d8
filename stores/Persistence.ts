import { makePersistable } from "mobx-persist-store"
import { RecordStorage } from "services/storage/RecordStorage"
import { Toaster } from "services/toast/Toaster"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"
import { z } from "zod"

interface PersistedRecord {
    key: string
    schema: z.ZodObject
    storedData: unknown
    onSaveError(error: unknown): void
}

/** Connects store properties to stored records. */
export class Persistence {
    constructor(
        private readonly storage: RecordStorage,
        private readonly toaster: Toaster
    ) {}

    /**
     * Loads the properties that `schema` names from the record `key`, then saves them on each change until the storage's signal aborts.
     * Rejects when the storage fails to read, so that defaults never overwrite the record.
     */
    async persistProperties<Schema extends z.ZodObject>(store: z.infer<Schema>, key: string, schema: Schema): Promise<void> {
        const storedData = await this.storage.read(key, schema)
        const onSaveError = (): void => this.toaster.show({ type: "error", title: translate("Storage_SaveFailed") })

        await this.connectStore(store, { key, schema, storedData, onSaveError })
    }

    /** Like `persistProperties`, for data that the next sync restores: a failed read or write is only logged. */
    async cacheProperties<Schema extends z.ZodObject>(store: z.infer<Schema>, key: string, schema: Schema): Promise<void> {
        const storedData = await this.storage.read(key, schema).catch(logError)

        await this.connectStore(store, { key, schema, storedData, onSaveError: logError })
    }

    private async connectStore(store: Record<string, unknown>, { key, schema, storedData, onSaveError }: PersistedRecord): Promise<void> {
        const { storage } = this

        const persistedStore = await makePersistable(
            store,
            {
                name: key,
                properties: Object.keys(schema.shape),
                stringify: false,
                storage: {
                    getItem: <Data>() => storedData as Data | null,
                    setItem: (_name, data) => storage.write(key, data).catch(onSaveError),
                    removeItem: () => storage.remove([key])
                }
            },
            { fireImmediately: false }
        )

        if (storage.signal.aborted) {
            persistedStore.stopPersisting()
        } else {
            storage.signal.addEventListener("abort", () => persistedStore.stopPersisting())
        }
    }
}
