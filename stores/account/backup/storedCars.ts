import { CARS_KEY_PREFIX, getCarKeyPrefix } from "services/storage/keyPrefixes"
import { RecordStorage } from "services/storage/RecordStorage"
import { CarListStore } from "stores/account/CarListStore"
import { SavedLocationStore } from "stores/account/SavedLocationStore"
import { CarStore } from "stores/car/CarStore"
import { ChargeHistoryStore } from "stores/car/ChargeHistoryStore"
import { ClockStore } from "stores/ClockStore"
import { PersistenceDependencies } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"

/** `recordStorage` is the account's scope. */
export interface OwnerDataDependencies extends PersistenceDependencies {
    carListStore: CarListStore
    clockStore: ClockStore
    savedLocationStore: SavedLocationStore
    settingsStore: SettingsStore
    signal: AbortSignal
}

/** A car's owner data, which outlives its entry in the account's list. */
export interface StoredCar {
    vin: string
    /** `undefined` for a car that is not in the list. */
    listedCar: CarStore | undefined
    recordStorage: RecordStorage
    chargeHistoryStore: ChargeHistoryStore
}

export const getStoredCar = (vin: string, dependencies: OwnerDataDependencies): StoredCar => {
    const listedCar = dependencies.carListStore.findCar(vin)
    const recordStorage = dependencies.recordStorage.createScope(getCarKeyPrefix(vin))
    const chargeHistoryStore = listedCar?.chargeHistoryStore ?? new ChargeHistoryStore({ ...dependencies, recordStorage })

    return { vin, listedCar, recordStorage, chargeHistoryStore }
}

export const listStoredCars = async (dependencies: OwnerDataDependencies): Promise<StoredCar[]> => {
    const keys = await dependencies.recordStorage.listKeys(CARS_KEY_PREFIX)
    const vins = new Set(keys.flatMap((key) => key.slice(CARS_KEY_PREFIX.length).split("/", 1)))

    return [...vins].sort().map((vin) => getStoredCar(vin, dependencies))
}
