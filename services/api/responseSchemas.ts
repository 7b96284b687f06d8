/**
 * What the app accepts from a server that may be newer than it. The schemas in `models/` stay strict, because the server validates with them.
 * `z.object` already drops an unknown field; each enum and record key needs a fallback here.
 */
import { carListSchema, carSchema } from "models/car"
import { carReadingsSchema, carStateUpdateSchema, stateGroupSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { chargingStationSchema, connectorSchema, stationListSchema } from "models/station"
import { isoTimeSchema } from "models/time"
import { tyreSchema } from "models/tyres"
import { z } from "zod"

const tolerantCarSchema = carSchema.extend({ steeringSide: carSchema.shape.steeringSide.catch(null) })

export const tolerantCarListSchema = carListSchema.extend({ cars: z.array(tolerantCarSchema) })

/** A value that the app cannot interpret is an unknown reading, and does not affect the other readings. */
const tolerantReadingsShape = Object.fromEntries(
    Object.entries<z.ZodType>(carReadingsSchema.shape).map(([field, schema]) => [field, schema.optional().catch(null)])
)

const tolerantTyreSchema = tyreSchema.extend({ warning: tyreSchema.shape.warning.catch("unknown") })
const tolerantTyresSchema = z.object({ fl: tolerantTyreSchema, fr: tolerantTyreSchema, rl: tolerantTyreSchema, rr: tolerantTyreSchema })

const tolerantGroupListSchema = z.array(z.string()).transform((names) => stateGroupSchema.options.filter((group) => names.includes(group)))

const createGroupRecordSchema = <Value>(valueSchema: z.ZodType<Value>): z.ZodType<Record<string, Value | undefined>> =>
    z.object(Object.fromEntries(stateGroupSchema.options.map((group) => [group, valueSchema.optional()])))

export const tolerantStateUpdateSchema = carStateUpdateSchema.extend({
    ...tolerantReadingsShape,
    tyres: tolerantTyresSchema.nullish().catch(null),
    source: carStateUpdateSchema.shape.source.catch("sync"),
    reportedAtByGroup: createGroupRecordSchema(isoTimeSchema),
    carTimeByGroup: createGroupRecordSchema(isoTimeSchema.nullable()).optional(),
    failedGroups: tolerantGroupListSchema.optional()
})

/** An unknown `status` is no outcome, so the app keeps following the command. */
export const tolerantCommandResultSchema = commandResultSchema.extend({
    status: commandResultSchema.shape.status.catch("pending"),
    error: commandResultSchema.shape.error.catch("internalError")
})

/** An older server sends none of these fields. A connector of an unknown type is left out. */
const tolerantStationSchema = chargingStationSchema.extend({
    connectors: z
        .array(connectorSchema.nullable().catch(null))
        .transform((connectors) => connectors.filter((connector) => connector !== null))
        .default([]),
    operator: chargingStationSchema.shape.operator.default(null),
    fee: chargingStationSchema.shape.fee.default(null).catch(null),
    openingHours: chargingStationSchema.shape.openingHours.default(null),
    access: chargingStationSchema.shape.access.default(null).catch(null)
})

export const tolerantStationListSchema = stationListSchema.extend({ stations: z.array(tolerantStationSchema) })

/** The messages that the app acts on. Any other message only proves that the connection is open. */
export const tolerantLiveMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("ready") }),
    z.object({ type: z.literal("streaming"), groups: tolerantGroupListSchema }),
    z.object({ type: z.literal("state"), state: tolerantStateUpdateSchema }),
    z.object({ type: z.literal("command"), command: tolerantCommandResultSchema })
])
