import { vinSchema } from "models/car"
import { ALERT_TYPES } from "models/carAlert"
import { chargeSchema } from "models/charges/charge"
import { currencySchema } from "models/money"
import { getMonthStart } from "models/month"
import { nicknameSchema } from "models/nickname"
import { savedLocationSchema } from "models/savedLocation"
import { tariffSchema } from "models/tariff"
import { unitsSchema } from "models/units"
import { CLIMATE_RECORD } from "stores/car/climateRecord"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

export const MAX_BACKUP_MEGABYTES = 50

const BACKUP_FORMAT = "ursa-backup"
const BACKUP_VERSION = 1

/** Between a charge's `month` and its `startTime`. */
const MAX_MONTH_DIFFERENCE = 120

/** What a decoder puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = "\uFFFD"

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() })

const capacitySchema = z.number().positive().nullable()

/** Rejects times in seconds, which would date a charge in 1970. */
const datedChargeSchema = chargeSchema.refine(({ month, startTime }) => startTime.time >= getMonthStart(month, -MAX_MONTH_DIFFERENCE))

const carBackupSchema = z.object({
    vin: vinSchema,
    preferences: z.object({ nickname: nicknameSchema, hidden: z.boolean(), enteredCapacityKwh: capacitySchema, reportedCapacityKwh: capacitySchema }),
    climate: CLIMATE_RECORD.schema,
    charges: z.array(datedChargeSchema)
})
export type CarBackup = z.infer<typeof carBackupSchema>

const backupSchema = z.object({
    createdAt: z.string(),
    settings: z.object({
        chosenUnits: unitsSchema.partial(),
        liveUpdates: z.boolean(),
        reminderOn: z.boolean(),
        isCountdownOn: z.boolean(),
        isAlertOnByType: z.partialRecord(z.enum(ALERT_TYPES), z.boolean())
    }),
    currency: currencySchema,
    elsewhereTariff: tariffSchema.nullable(),
    locations: z.array(savedLocationSchema).refine((locations) => new Set(locations.map(({ id }) => id)).size === locations.length),
    cars: z.array(carBackupSchema)
})
export type Backup = z.infer<typeof backupSchema>

export type BackupFileError = "empty" | "notBackup" | "newerVersion" | "damaged"

/** Escapes a `REPLACEMENT_CHARACTER` in a name, so that an unescaped one always means damage. */
export const serializeBackup = (backup: Backup): string =>
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd")

/** Validates the whole of `fileText`. */
export const parseBackup = (fileText: string): { backup: Backup } | { error: BackupFileError } => {
    // `trim` also removes a byte order mark.
    const text = fileText.trim()

    if (text === "") {
        return { error: "empty" }
    }

    const envelope = parseJson(text, envelopeSchema)

    if (envelope === null) {
        return { error: text.includes(`"${BACKUP_FORMAT}"`) ? "damaged" : "notBackup" }
    }

    if (envelope.version > BACKUP_VERSION) {
        return { error: "newerVersion" }
    }

    const { data: backup } = backupSchema.safeParse(envelope)

    return backup && !text.includes(REPLACEMENT_CHARACTER) ? { backup } : { error: "damaged" }
}
