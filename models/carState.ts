import { vinSchema } from "models/car"
import { positionSchema } from "models/position"
import { isoTimeSchema } from "models/time"
import { tyresSchema } from "models/tyres"
import { z } from "zod"

const booleanReadingSchema = z.boolean().nullable()
const percentageReadingSchema = z.int().min(0).max(100).nullable()
const quantityReadingSchema = z.number().nonnegative().nullable()
const temperatureReadingSchema = z.number().nullable()

/** The car reports each group of readings separately. `null` means that the car has no plausible reading. */
export const READING_SCHEMAS_BY_GROUP = {
    battery: {
        batteryPct: percentageReadingSchema,
        rangeKm: quantityReadingSchema,
        chargeState: z.enum(["disconnected", "connected", "charging", "done", "fault"]).nullable(),
        chargeAmps: quantityReadingSchema,
        chargeKw: quantityReadingSchema,
        minutesToTarget: z.int().nonnegative().nullable(),
        isChargeScheduled: booleanReadingSchema
    },
    chargeLimit: { targetPct: percentageReadingSchema },
    exterior: {
        locked: booleanReadingSchema,
        bootLocked: booleanReadingSchema,
        bootOpen: booleanReadingSchema,
        bonnetOpen: booleanReadingSchema,
        frontLeftDoorOpen: booleanReadingSchema,
        frontRightDoorOpen: booleanReadingSchema,
        rearLeftDoorOpen: booleanReadingSchema,
        rearRightDoorOpen: booleanReadingSchema,
        frontLeftWindowOpen: booleanReadingSchema,
        frontRightWindowOpen: booleanReadingSchema,
        rearLeftWindowOpen: booleanReadingSchema,
        rearRightWindowOpen: booleanReadingSchema
    },
    climate: {
        climateOn: booleanReadingSchema,
        cabinTempC: temperatureReadingSchema,
        requestedTempC: temperatureReadingSchema,
        frontLeftSeatHeated: booleanReadingSchema,
        frontRightSeatHeated: booleanReadingSchema,
        rearLeftSeatHeated: booleanReadingSchema,
        rearRightSeatHeated: booleanReadingSchema
    },
    health: { tyres: tyresSchema.nullable(), isServiceDue: booleanReadingSchema },
    odometer: { odometerKm: quantityReadingSchema },
    location: { lat: positionSchema.shape.lat.nullable(), lon: positionSchema.shape.lon.nullable() },
    availability: { isDriving: booleanReadingSchema }
}

export type StateGroup = keyof typeof READING_SCHEMAS_BY_GROUP
export const STATE_GROUPS = Object.keys(READING_SCHEMAS_BY_GROUP) as StateGroup[]
export const stateGroupSchema = z.enum(STATE_GROUPS)

const { battery, chargeLimit, exterior, climate, health, odometer, location, availability } = READING_SCHEMAS_BY_GROUP
export const carReadingsSchema = z.object({
    ...battery,
    ...chargeLimit,
    ...exterior,
    ...climate,
    ...health,
    ...odometer,
    ...location,
    ...availability
})
export type CarReadings = z.infer<typeof carReadingsSchema>
export type ChargeState = NonNullable<CarReadings["chargeState"]>

const metadataShape = {
    vin: vinSchema,
    updatedAt: isoTimeSchema,
    source: z.enum(["sync", "live"]),
    reportedAtByGroup: z.partialRecord(stateGroupSchema, isoTimeSchema),
    /** The groups that are dated by their time of receipt, each with the car's own timestamp: a future time, or `null` for none. */
    carTimeByGroup: z.partialRecord(stateGroupSchema, isoTimeSchema.nullable()).optional()
}

/** A sync, a targeted refresh or a live event. It carries only the groups named in `reportedAtByGroup`. */
export const carStateUpdateSchema = carReadingsSchema.partial().extend({
    ...metadataShape,
    /** The requested groups that could not be read, as opposed to those that the car does not have. Absent in a live event. */
    failedGroups: z.array(stateGroupSchema).optional()
})
export type CarStateUpdate = z.infer<typeof carStateUpdateSchema>

/** The result of merging updates. A reading that no update has carried is `null`. */
export const carStateSchema = carReadingsSchema.extend(metadataShape)
export type CarState = z.infer<typeof carStateSchema>
