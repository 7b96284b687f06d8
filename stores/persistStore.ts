import { runInAction } from "mobx"
import { makePersistable } from "mobx-persist-store"
import { RecordStorage } from "services/storage/RecordStorage"
import { StoredRecord } from "services/storage/StoredRecord"
import { Toaster } from "services/toast/Toaster"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("persistStore")

export interface PersistenceDependencies {
    recordStorage: RecordStorage
    toaster: Toaster
}

/**
 * Loads the fields of `record` into the properties of `store` with the same names, then saves them on each change until the storage's signal aborts.
 * A storage failure of a cache is only logged. For owner data, a failed read rejects, so that defaults never overwrite the record.
 */
export const persistStore = async <Data extends object>(
    store: NoInfer<Data>,
    record: StoredRecord<Data>,
    { recordStorage, toaster }: PersistenceDependencies
): Promise<void> => {
    const isCache = record.kind === "cache"
    const pendingRead = recordStorage.read(record)
    const storedData = await (isCache ? pendingRead.catch(logError) : pendingRead)
    const reportSaveError = isCache ? logError : () => toaster.show({ type: "error", title: translate("Storage_SaveFailed") })

    // The library would run `JSON.parse` on the parsed data, and catch one error for each record.
    runInAction(() => Object.assign(store, storedData))

    const persistedStore = await makePersistable(
        store,
        {
            name: recordStorage.prefix + record.key,
            properties: Object.keys(record.defaults) as (keyof Data)[],
            stringify: false,
            storage: {
                getItem: () => null,
                setItem: (_name, data) => recordStorage.write(record, data).catch(reportSaveError),
                removeItem: () => recordStorage.remove([record.key])
            }
        },
        { fireImmediately: false }
    )

    if (recordStorage.signal.aborted) {
        persistedStore.stopPersisting()
    } else {
        recordStorage.signal.addEventListener("abort", () => persistedStore.stopPersisting())
    }
}
