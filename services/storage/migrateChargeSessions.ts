import { Charge, chargeSampleSchema, createCharge } from "models/charges/charge"
import { Observation, observationSchema } from "models/charges/observation"
import { MAX_HOME_CHARGER_KW } from "models/chargeTiming"
import { getMonth } from "models/month"
import { ChargeArchive, OPEN_CHARGES_RECORD } from "services/storage/ChargeArchive"
import { getCarKeyPrefix } from "services/storage/keyPrefixes"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("migrateChargeSessions")

// Format 1 kept the observed part of each charge as a session, in pages of 20.

const sessionSchema = z.object({
    samples: z.tuple([chargeSampleSchema], chargeSampleSchema),
    peakKw: z.number().nullable(),
    odometerKm: z.number().nullable(),
    isStartMissed: z.boolean(),
    isEndMissed: z.boolean()
})
type Session = z.infer<typeof sessionSchema>

const pageSchema = z.array(sessionSchema).default([])
const recentSessionsSchema = z
    .object({ activeSession: sessionSchema.nullable().default(null), unarchivedSessions: z.array(sessionSchema).default([]) })
    .prefault({})

const PAGE_KEY_PATTERN = /^chargeHistory\/([^/]+)\/\d+$/
/** `splitRecordsByCar` writes these. */
const RECENT_KEY_PATTERN = /^cars\/([^/]+)\/recentCharges$/

const isRapidSession = ({ peakKw }: Session): boolean => peakKw !== null && peakKw > MAX_HOME_CHARGER_KW

const convertToCharge = (session: Session): Charge => {
    const { samples, peakKw, odometerKm, isStartMissed, isEndMissed } = session
    const [first] = samples
    const last = samples.at(-1) ?? first
    // After a missed end, the last sample can be hours later than the charge.
    const lastChargingTime = isEndMissed ? (samples.at(-2) ?? first).time : last.time

    return createCharge({
        id: String(first.time),
        month: getMonth(first.time),
        startTime: isStartMissed
            ? { accuracy: "bounded", time: first.time, earliest: null, latest: first.time }
            : { accuracy: "known", time: first.time },
        endTime: isEndMissed
            ? { accuracy: "bounded", time: last.time, earliest: lastChargingTime, latest: null }
            : { accuracy: "known", time: last.time },
        startLevel: { accuracy: isStartMissed ? "bounded" : "known", pct: first.batteryPct },
        endLevel: { accuracy: isEndMissed ? "bounded" : "known", pct: last.batteryPct },
        samples,
        chargingPeriods: lastChargingTime > first.time ? [{ start: first.time, end: lastChargingTime }] : [],
        isRapid: isRapidSession(session),
        peakKw,
        odometerKm,
        position: null
    })
}

/** A start that was seen becomes a `connected` observation, from which the start level is known. */
const convertToObservations = (session: Session): Observation[] =>
    session.samples.map((sample, index) =>
        observationSchema.parse({
            ...sample,
            status: index === 0 && !session.isStartMissed ? "connected" : "charging",
            chargeKw: session.peakKw,
            isRapid: isRapidSession(session) || null,
            odometerKm: session.odometerKm
        })
    )

const migratePage = async (storage: RecordStorage, key: string, carStorage: RecordStorage): Promise<void> => {
    const sessions = await storage.read(defineRecord({ key, kind: "ownerData", schema: pageSchema }))

    await new ChargeArchive(carStorage).addCharges(sessions.map(convertToCharge))
}

/** The charge in progress continues as observations, so that its remainder is not a second charge. */
const migrateRecentSessions = async (storage: RecordStorage, key: string, carStorage: RecordStorage): Promise<void> => {
    const { activeSession, unarchivedSessions } = await storage.read(defineRecord({ key, kind: "ownerData", schema: recentSessionsSchema }))
    const { observations } = await carStorage.read(OPEN_CHARGES_RECORD)

    await new ChargeArchive(carStorage).addCharges([unarchivedSessions, activeSession ?? []].flat().map(convertToCharge))

    if (activeSession && observations.length === 0) {
        await carStorage.write(OPEN_CHARGES_RECORD, { observations: convertToObservations(activeSession), savedCharges: [] })
    }
}

/**
 * `storage` is the account's scope. Each old record is removed last and no charge is added twice,
 * so the next launch repeats a record whose migration failed or was interrupted.
 */
export const migrateChargeSessions = async (storage: RecordStorage): Promise<void> => {
    for (const key of await storage.listKeys("")) {
        const vin = (PAGE_KEY_PATTERN.exec(key) ?? RECENT_KEY_PATTERN.exec(key))?.[1]

        if (vin !== undefined) {
            const migrateRecord = PAGE_KEY_PATTERN.test(key) ? migratePage : migrateRecentSessions

            await migrateRecord(storage, key, storage.createScope(getCarKeyPrefix(vin)))
                .then(() => storage.remove([key]))
                .catch(logError)
        }
    }
}
