import { DAY_MS } from "models/time"
import { Services } from "services/Services"
import { CARS_KEY_PREFIX, getCarKeyPrefix } from "services/storage/keyPrefixes"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"
import { z } from "zod"

/** The maker's list can omit a car for a while. */
const MAX_MISSING_DURATION_MS = 3 * DAY_MS

const CACHE_KEY_PREFIX = "cache/"
const CACHE_KEY_PATTERN = new RegExp(`^${CARS_KEY_PREFIX}([^/]+)/${CACHE_KEY_PREFIX}`)

const MISSING_SINCE_RECORD = defineRecord({ key: "cache/missingSince", kind: "cache", schema: z.number().nullable().default(null) })

interface MissingCarDependencies extends Pick<Services, "reminderScheduler"> {
    clockStore: ClockStore
    /** The account's scope. */
    recordStorage: RecordStorage
    settingsStore: SettingsStore
}

const removeCarIfExpired = async (vin: string, dependencies: MissingCarDependencies): Promise<void> => {
    const { clockStore, recordStorage, reminderScheduler, settingsStore } = dependencies
    const carStorage = recordStorage.createScope(getCarKeyPrefix(vin))
    const missingSince = await carStorage.read(MISSING_SINCE_RECORD)
    const isExpired = missingSince !== null && clockStore.getTime() - missingSince >= MAX_MISSING_DURATION_MS
    // A missing car has no stores that follow the switch or see a cable.
    const keepsChargeReminder = !isExpired && settingsStore.reminderOn
    const reminders = (await reminderScheduler.listScheduled()).filter((reminder) => reminder.vin === vin)
    const obsoleteReminders = reminders.filter(({ kind }) => kind !== "charge" || !keepsChargeReminder)

    await Promise.all(obsoleteReminders.map(({ id }) => reminderScheduler.cancel(id)))

    if (missingSince === null) {
        await carStorage.write(MISSING_SINCE_RECORD, clockStore.getTime())
    } else if (isExpired) {
        await carStorage.remove(await carStorage.listKeys(CACHE_KEY_PREFIX))
    }
}

/**
 * Cancels the plug-in reminder of each car that is missing from `listedVins`.
 * After three days, its charge reminder and `cache/` records go too. Its owner data stays. Resolves whether a car was missing.
 */
export const removeMissingCars = async (listedVins: string[], dependencies: MissingCarDependencies): Promise<boolean> => {
    const carKeys = await dependencies.recordStorage.listKeys(CARS_KEY_PREFIX)
    const cachedVins = new Set(carKeys.flatMap((key) => CACHE_KEY_PATTERN.exec(key)?.[1] ?? []))

    for (const vin of cachedVins) {
        const missingSinceKey = getCarKeyPrefix(vin) + MISSING_SINCE_RECORD.key

        if (!listedVins.includes(vin)) {
            await removeCarIfExpired(vin, dependencies)
        } else if (carKeys.includes(missingSinceKey)) {
            await dependencies.recordStorage.remove([missingSinceKey])
        }
    }

    return [...cachedVins].some((vin) => !listedVins.includes(vin))
}
