import { runInAction } from "mobx"
import { ChargeMerge } from "models/charges/mergeCharges"
import { findLocationAt, SavedLocation, savedLocationSchema } from "models/savedLocation"
import { RecordStorage } from "services/storage/RecordStorage"
import { StoredRecord } from "services/storage/StoredRecord"
import { Backup, CarBackup } from "stores/account/backup/backupFile"
import { SettingMerger } from "stores/account/backup/SettingMerger"
import { getStoredCar, OwnerDataDependencies } from "stores/account/backup/storedCars"
import { SAVED_LOCATIONS_RECORD } from "stores/account/SavedLocationStore"
import { PREFERENCES_RECORD } from "stores/car/CarProfileStore"
import { CLIMATE_RECORD } from "stores/car/climateRecord"
import { SETTINGS_RECORD } from "stores/SettingsStore"

export interface RestoreSummary {
    addedChargeCount: number
    updatedChargeCount: number
    addedLocationCount: number
    restoredSettingCount: number
    /** Charges that keep this phone's values although the backup has a different correction. */
    keptChargeCount: number
    /** Settings that keep this phone's value although the backup has another. */
    keptSettingCount: number
    /** Cars with charges that no screen shows, because they are not in the account's list. */
    unlistedCarCount: number
}

interface RestoreContext extends OwnerDataDependencies {
    merger: SettingMerger
}

/** Saves the changes, so that a failed write rejects, and then gives them to `store`, which holds the fields of `record` in memory. */
const updateRecord = async <Data extends object>(
    recordStorage: RecordStorage,
    record: StoredRecord<Data>,
    store: NoInfer<Data> | undefined,
    getChanges: (stored: Data) => NoInfer<Partial<Data>>
): Promise<void> => {
    const stored = await recordStorage.read(record)
    const changes = getChanges(stored)

    await recordStorage.write(record, { ...stored, ...changes })
    runInAction(() => store && Object.assign(store, changes))
}

const restoreSettings = ({ chosenUnits, isAlertOnByType, ...switches }: Backup["settings"], { merger, settingsStore }: RestoreContext): void => {
    const { defaults } = SETTINGS_RECORD
    const unitChanges = merger.selectChanges(settingsStore.chosenUnits, chosenUnits, defaults.chosenUnits)
    const alertChanges = merger.selectChanges(settingsStore.isAlertOnByType, isAlertOnByType, defaults.isAlertOnByType)

    runInAction(() => {
        Object.assign(settingsStore, merger.selectChanges(settingsStore, switches, defaults))
        Object.assign(settingsStore.chosenUnits, unitChanges)
        Object.assign(settingsStore.isAlertOnByType, alertChanges)
    })
}

/** Maps the id of each imported location that this phone has to its id here. Two phones give one location different ids. */
const matchLocationIds = (storedLocations: SavedLocation[], importedLocations: SavedLocation[]): Map<string, string> => {
    const storedIdByImportedId = new Map(storedLocations.map(({ id }) => [id, id]))

    for (const stored of storedLocations.filter(({ id }) => !importedLocations.some((imported) => imported.id === id))) {
        const unmatchedLocations = importedLocations.filter(({ id }) => !storedIdByImportedId.has(id))
        const imported = findLocationAt(unmatchedLocations, stored.position)

        if (imported) {
            storedIdByImportedId.set(imported.id, stored.id)
        }
    }

    return storedIdByImportedId
}

const replaceLocationIds = (backup: Backup, storedIdByImportedId: Map<string, string>): Backup => {
    const getId = (id: string): string => storedIdByImportedId.get(id) ?? id

    return {
        ...backup,
        locations: backup.locations.map((location) => ({ ...location, id: getId(location.id) })),
        cars: backup.cars.map((car) => ({
            ...car,
            charges: car.charges.map((charge) => ({ ...charge, locationId: charge.locationId && getId(charge.locationId) }))
        }))
    }
}

/** `stored` keeps its name and position. */
const mergeLocation = (stored: SavedLocation, importedLocations: SavedLocation[], merger: SettingMerger): SavedLocation => {
    const { id, name, position } = stored
    const imported = importedLocations.find((location) => location.id === id)

    return { ...stored, ...merger.selectChanges(stored, { ...imported, name, position }, savedLocationSchema.parse({ id, name, position })) }
}

/** Resolves the number of added locations. */
const restoreLocations = async ({ currency, elsewhereTariff, locations }: Backup, context: RestoreContext): Promise<number> => {
    const { merger, recordStorage, savedLocationStore } = context
    const newLocations = locations.filter(({ id }) => savedLocationStore.findLocation(id) === null)

    await updateRecord(recordStorage, SAVED_LOCATIONS_RECORD, savedLocationStore, (stored) => {
        // Entering a price in the region's currency counts as choosing it.
        const hasPrice = stored.elsewhereTariff !== null || stored.locations.some(({ tariff }) => tariff !== null)
        const chosenCurrency = hasPrice ? savedLocationStore.currency : stored.chosenCurrency
        const imported = { elsewhereTariff, ...(currency !== savedLocationStore.currency && { chosenCurrency: currency }) }

        return {
            ...merger.selectChanges({ ...stored, chosenCurrency }, imported, SAVED_LOCATIONS_RECORD.defaults),
            locations: [...stored.locations.map((location) => mergeLocation(location, locations, merger)), ...newLocations]
        }
    })

    return newLocations.length
}

const restoreCar = async ({ vin, preferences, climate, charges }: CarBackup, context: RestoreContext): Promise<ChargeMerge> => {
    const { carListStore, merger } = context
    const { listedCar, recordStorage, chargeHistoryStore } = getStoredCar(vin, context)
    const hidden = preferences.hidden && (listedCar === undefined || carListStore.canHideCar)

    await updateRecord(recordStorage, PREFERENCES_RECORD, listedCar?.profileStore, (stored) =>
        merger.selectChanges(stored, { ...preferences, hidden }, PREFERENCES_RECORD.defaults)
    )
    await updateRecord(recordStorage, CLIMATE_RECORD, listedCar?.climateStore, (stored) =>
        merger.selectChanges(stored, climate, CLIMATE_RECORD.defaults)
    )

    return chargeHistoryStore.restoreCharges(charges)
}

/** Merges `fileBackup` into the account and removes nothing. Every step can be repeated, so a second run completes an interrupted one. */
export const restoreBackup = async (fileBackup: Backup, dependencies: OwnerDataDependencies): Promise<RestoreSummary> => {
    const { carListStore, savedLocationStore } = dependencies
    const context = { ...dependencies, merger: new SettingMerger() }
    const backup = replaceLocationIds(fileBackup, matchLocationIds(savedLocationStore.locations, fileBackup.locations))
    const merges: ChargeMerge[] = []

    restoreSettings(backup.settings, context)

    // Locations come first: a charge without its location would take the price for everywhere else.
    const addedLocationCount = await restoreLocations(backup, context)

    for (const car of backup.cars) {
        merges.push(await restoreCar(car, context))
    }

    return {
        addedChargeCount: merges.flatMap(({ addedCharges }) => addedCharges).length,
        updatedChargeCount: merges.flatMap(({ updatedCharges }) => updatedCharges).length,
        addedLocationCount,
        restoredSettingCount: context.merger.restoredCount,
        keptChargeCount: merges.reduce((total, { conflictCount }) => total + conflictCount, 0),
        keptSettingCount: context.merger.conflictCount,
        unlistedCarCount: backup.cars.filter(({ vin, charges }) => charges.length > 0 && !carListStore.findCar(vin)).length
    }
}
