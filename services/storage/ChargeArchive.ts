import { compareStructural } from "mobx"
import { Charge, chargeSchema, compareByStartTime, detectedChargeSchema } from "models/charges/charge"
import { observationSchema } from "models/charges/observation"
import { Month } from "models/month"
import { RecordStorage, UNREADABLE_KEY_PREFIX } from "services/storage/RecordStorage"
import { defineRecord, StoredRecord } from "services/storage/StoredRecord"
import { z } from "zod"

const MONTH_KEY_PREFIX = "charges/"

/** A car's recent observations, and the charges of those observations that its archive already holds. */
export const OPEN_CHARGES_RECORD = defineRecord({
    key: "cache/openCharges",
    kind: "cache",
    schema: z.object({ observations: z.array(observationSchema).default([]), savedCharges: z.array(detectedChargeSchema).default([]) }).prefault({})
})
export type OpenCharges = typeof OPEN_CHARGES_RECORD.defaults

const monthChargesSchema = z.array(chargeSchema).default([])

const getMonthRecord = (month: Month): StoredRecord<Charge[]> =>
    defineRecord({ key: MONTH_KEY_PREFIX + month, kind: "ownerData", schema: monthChargesSchema })

/** One car's charges, in one record per month, oldest first. Calls that write must not overlap. */
export class ChargeArchive {
    /** `storage` is the car's scope. `onMonthWritten` is called after each successful change. */
    constructor(
        private readonly storage: RecordStorage,
        private readonly onMonthWritten?: (month: Month, charges: Charge[]) => void
    ) {}

    /** Returns the months that have charges, oldest first. */
    async listMonths(): Promise<Month[]> {
        const keys = await this.storage.listKeys(MONTH_KEY_PREFIX)

        return keys.map((key) => key.slice(MONTH_KEY_PREFIX.length)).sort()
    }

    readMonth(month: Month): Promise<Charge[]> {
        return this.storage.read(getMonthRecord(month))
    }

    /** Writes only if `update` changes something. Resolves the change in the number of charges. */
    async updateMonth(month: Month, update: (charges: Charge[]) => Charge[]): Promise<number> {
        const record = getMonthRecord(month)
        const storedCharges = await this.storage.read(record)
        const charges = [...update(storedCharges)].sort(compareByStartTime)

        if (!compareStructural(charges, storedCharges)) {
            await (charges.length === 0 ? this.storage.remove([record.key]) : this.storage.write(record, charges))
            this.onMonthWritten?.(month, charges)
        }

        return charges.length - storedCharges.length
    }

    /** Adds those of `charges` whose id is new in their month, and resolves their number. */
    async addCharges(charges: Charge[]): Promise<number> {
        const chargesByMonth = new Map<Month, Map<string, Charge>>()
        let addedCount = 0

        for (const charge of charges) {
            chargesByMonth.set(charge.month, (chargesByMonth.get(charge.month) ?? new Map<string, Charge>()).set(charge.id, charge))
        }

        for (const [month, chargeById] of chargesByMonth) {
            addedCount += await this.updateMonth(month, (storedCharges) => {
                storedCharges.forEach((stored) => chargeById.set(stored.id, stored))

                return [...chargeById.values()]
            })
        }

        return addedCount
    }

    /** Removes the months that were set aside as unreadable. */
    async removeUnreadableMonths(): Promise<void> {
        await this.storage.remove(await this.storage.listKeys(UNREADABLE_KEY_PREFIX + MONTH_KEY_PREFIX))
    }
}
