import { getCarKeyPrefix } from "services/storage/keyPrefixes"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord, StoredRecord } from "services/storage/StoredRecord"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("splitRecordsByCar")

// Format 1 kept all cars' values in shared records. This migration writes version 1 of each car's own records, so its keys are literals.

/** The key and the data of a new record. */
type RecordEntry = [string, unknown]

const valueByVinSchema = z.record(z.string(), z.unknown())

const createCarEntry = (vin: string, key: string, data: unknown): RecordEntry => [getCarKeyPrefix(vin) + key, data]

/** The shared record is removed last and no existing record is replaced, so an interrupted split can run again. */
const splitRecord = async <Data>(
    storage: RecordStorage,
    { key, kind, schema }: Pick<StoredRecord<Data>, "key" | "kind" | "schema">,
    listEntries: (data: Data) => RecordEntry[]
): Promise<void> => {
    const sharedData = await storage.read(defineRecord<Data | null>({ key, kind, schema: schema.nullable().default(null) }))

    if (sharedData === null) {
        return
    }

    const existingKeys = await storage.listKeys("")

    for (const [newKey, data] of listEntries(sharedData)) {
        if (!existingKeys.includes(newKey)) {
            await storage.write(defineRecord({ key: newKey, kind, schema: z.unknown().default(null) }), data)
        }
    }

    await storage.remove([key])
}

/** `storage` is the account's scope. A storage failure of a cache is only logged, so it cannot stop the launch. */
export const splitRecordsByCar = async (storage: RecordStorage): Promise<void> => {
    const preferencesSchema = z.object({ preferencesByVin: valueByVinSchema, preferredVin: z.string().nullable() })
    const statesSchema = z.object({ stateByVin: valueByVinSchema, completeAtByVin: valueByVinSchema })
    const chargesSchema = z.object({
        activeSessionByVin: valueByVinSchema,
        unarchivedCharges: z.array(z.object({ vin: z.string(), session: z.unknown() }))
    })

    await Promise.all([
        splitRecord(storage, { key: "carPreferences", kind: "ownerData", schema: preferencesSchema }, ({ preferencesByVin, preferredVin }) => [
            ["selectedCar", { preferredVin }],
            ...Object.entries(preferencesByVin).map(([vin, preferences]) => createCarEntry(vin, "preferences", preferences))
        ]),
        splitRecord(storage, { key: "cache/carStates", kind: "cache", schema: statesSchema }, ({ stateByVin, completeAtByVin }) =>
            Object.entries(stateByVin).map(([vin, state]) => createCarEntry(vin, "cache/state", { state, completeAt: completeAtByVin[vin] }))
        ).catch(logError),
        splitRecord(storage, { key: "alerts", kind: "cache", schema: z.object({ statusByVin: valueByVinSchema }) }, ({ statusByVin }) =>
            Object.entries(statusByVin).map(([vin, status]) => createCarEntry(vin, "cache/alerts", { status }))
        ).catch(logError),
        splitRecord(
            storage,
            { key: "savedSeats", kind: "ownerData", schema: z.object({ savedSeatsByVin: valueByVinSchema }) },
            ({ savedSeatsByVin }) => Object.entries(savedSeatsByVin).map(([vin, savedSeats]) => createCarEntry(vin, "climate", { savedSeats }))
        ),
        splitRecord(storage, { key: "recentCharges", kind: "ownerData", schema: chargesSchema }, ({ activeSessionByVin, unarchivedCharges }) =>
            [...new Set([...Object.keys(activeSessionByVin), ...unarchivedCharges.map(({ vin }) => vin)])].map((vin) =>
                createCarEntry(vin, "recentCharges", {
                    activeSession: activeSessionByVin[vin],
                    unarchivedSessions: unarchivedCharges.filter((charge) => charge.vin === vin).map(({ session }) => session)
                })
            )
        )
    ])
}
