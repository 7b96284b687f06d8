import { makePersistable } from "mobx-persist-store"
import { RecordStorage } from "services/storage/RecordStorage"
import { Toaster } from "services/toast/Toaster"
import { translate } from "utils/i18n"
import { z } from "zod"

/** Connects store properties to stored records. */
export class Persistence {
    constructor(
        private readonly storage: RecordStorage,
        private readonly toaster: Toaster
    ) {}

    /** Loads the properties that `schema` names from the record `key`, then saves them on each change until the storage's signal aborts. */
    async persistProperties<Schema extends z.ZodObject>(store: z.infer<Schema>, key: string, schema: Schema): Promise<void> {
        const { storage, toaster } = this
        const showSaveError = (): void => toaster.show({ type: "error", title: translate("Storage_SaveFailed") })

        const persistedStore = await makePersistable(
            store,
            {
                name: key,
                properties: Object.keys(schema.shape),
                stringify: false,
                storage: {
                    getItem: <Data>() => storage.read(key, schema) as Promise<Data | null>,
                    setItem: (_name, data) => storage.write(key, data).catch(showSaveError),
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
