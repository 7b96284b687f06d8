import { Backup, CarBackup } from "stores/account/backup/backupFile"
import { listStoredCars, OwnerDataDependencies, StoredCar } from "stores/account/backup/storedCars"
import { PREFERENCES_RECORD } from "stores/car/CarProfileStore"
import { CLIMATE_RECORD } from "stores/car/climateRecord"

const createCarBackup = async ({ vin, recordStorage, chargeHistoryStore }: StoredCar): Promise<CarBackup> => {
    const { nickname, hidden, enteredCapacityKwh, reportedCapacityKwh } = await recordStorage.read(PREFERENCES_RECORD)

    return {
        vin,
        preferences: { nickname, hidden, enteredCapacityKwh, reportedCapacityKwh },
        climate: await recordStorage.read(CLIMATE_RECORD),
        charges: await chargeHistoryStore.readCharges()
    }
}

/** Names each value that it takes, so that no token or security setting can reach the file. */
export const createBackup = async (dependencies: OwnerDataDependencies): Promise<Backup> => {
    const { chosenUnits, liveUpdates, reminderOn, isCountdownOn, isAlertOnByType } = dependencies.settingsStore
    const { currency, elsewhereTariff, locations } = dependencies.savedLocationStore

    return {
        createdAt: new Date(dependencies.clockStore.getTime()).toISOString(),
        settings: { chosenUnits, liveUpdates, reminderOn, isCountdownOn, isAlertOnByType },
        currency,
        elsewhereTariff,
        locations,
        cars: await Promise.all((await listStoredCars(dependencies)).map(createCarBackup))
    }
}
