import { alertStatusSchema } from "models/carAlert"
import { OPENING_FIELDS } from "models/carStatus"
import { defineRecord } from "services/storage/StoredRecord"
import { z } from "zod"

const version1Schema = z.object({
    status: z.object({
        isChargeFaultNotified: z.boolean(),
        knownLowWheels: z.array(z.string()).nullable(),
        unsecured: z.object({ since: z.number(), isNotified: z.boolean() }).nullable()
    })
})

/** Version 1 did not store which part or tyre warning had been alerted, so all count as alerted until a reading ends their event. */
const convertToEvents = (data: unknown): unknown => {
    const { isChargeFaultNotified, knownLowWheels, unsecured } = version1Schema.parse(data).status
    const alertedIds = [
        ...(isChargeFaultNotified ? ["chargeFault"] : []),
        ...(unsecured?.isNotified ? ["lock", ...OPENING_FIELDS] : []),
        ...(knownLowWheels ?? []).flatMap((wheel) => [`low-${wheel}`, `veryLow-${wheel}`])
    ]
    const pendingEvents = unsecured && { lock: { since: unsecured.since, alertedAt: null } }

    return { status: { eventByProblemId: { ...pendingEvents, ...Object.fromEntries(alertedIds.map((id) => [id, { since: 0, alertedAt: 0 }])) } } }
}

export const ALERTS_RECORD = defineRecord({
    key: "cache/alerts",
    kind: "cache",
    schema: z.object({ status: alertStatusSchema.prefault({}) }).prefault({}),
    migrations: [convertToEvents]
})
