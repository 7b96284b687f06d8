import { vinSchema } from "models/car"
import { healthWarningSchema, lightSchema } from "models/carHealth"
import { chargeScheduleSchema } from "models/chargeSchedule"
import { climateTimerSchema } from "models/climateTimer"
import { positionSchema } from "models/position"
import { softwareUpdateSchema } from "models/softwareUpdate"
import { isoTimeSchema } from "models/time"
import { tyresSchema } from "models/tyres"
import { z } from "zod"

const booleanReadingSchema = z.boolean().nullable()
const percentageReadingSchema = z.int().min(0).max(100).nullable()
const quantityReadingSchema = z.number().nonnegative().nullable()
const temperatureReadingSchema = z.number().nullable()
const healthReadingSchema = healthWarningSchema.nullable()

/** 0 is off and 3 is the highest. */
export const seatLevelSchema = z.literal([0, 1, 2, 3])

/** The car reports each group of readings separately. `null` means that the car has no plausible reading. */
export const READING_SCHEMAS_BY_GROUP = {
    battery: {
        batteryPct: percentageReadingSchema,
        rangeKm: quantityReadingSchema,
        chargeState: z.enum(["disconnected", "connected", "charging", "done", "fault"]).nullable(),
        chargeAmps: quantityReadingSchema,
        chargeKw: quantityReadingSchema,
        minutesToTarget: z.int().nonnegative().nullable(),
        isChargeScheduled: booleanReadingSchema,
        /** The car expects its schedule to end before it reaches the charge limit. */
        isScheduleTooShort: booleanReadingSchema,
        chargingType: z.enum(["ac", "dc", "wireless"]).nullable(),
        manualTripKwhPer100Km: quantityReadingSchema,
        automaticTripKwhPer100Km: quantityReadingSchema
    },
    chargeLimit: { targetPct: percentageReadingSchema, pendingTargetPct: percentageReadingSchema },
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
        rearRightSeatHeated: booleanReadingSchema,
        frontLeftSeatLevel: seatLevelSchema.nullable(),
        frontRightSeatLevel: seatLevelSchema.nullable(),
        rearLeftSeatLevel: seatLevelSchema.nullable(),
        rearRightSeatLevel: seatLevelSchema.nullable(),
        steeringWheelHeated: booleanReadingSchema,
        climateMode: z.enum(["heating", "cooling", "ventilating"]).nullable(),
        /** Counted from the group's timestamp. */
        climateMinutesLeft: quantityReadingSchema
    },
    health: {
        tyres: tyresSchema.nullable(),
        isServiceDueSoon: booleanReadingSchema,
        /** Also true when the service is overdue. */
        isServiceDue: booleanReadingSchema,
        isServiceOverdue: booleanReadingSchema,
        /** Both can be negative when the service is overdue. */
        daysToService: z.int().nullable(),
        kmToService: z.int().nullable(),
        brakeFluidWarning: healthReadingSchema,
        coolantWarning: healthReadingSchema,
        washerFluidWarning: healthReadingSchema,
        oilWarning: healthReadingSchema,
        lowVoltageBatteryWarning: healthReadingSchema,
        /** Empty when every light that the car monitors works. */
        failedLights: z.array(lightSchema).nullable()
    },
    odometer: { odometerKm: quantityReadingSchema, manualTripKm: quantityReadingSchema, automaticTripKm: quantityReadingSchema },
    location: { lat: positionSchema.shape.lat.nullable(), lon: positionSchema.shape.lon.nullable() },
    availability: { isDriving: booleanReadingSchema },
    chargeSchedule: { chargeSchedule: chargeScheduleSchema.nullable(), pendingChargeSchedule: chargeScheduleSchema.nullable() },
    currentLimit: { currentLimitAmps: quantityReadingSchema, pendingCurrentLimitAmps: quantityReadingSchema },
    /** `pendingClimateTimers` is the whole list as it will be once the car has accepted the changes. */
    climateTimers: { climateTimers: z.array(climateTimerSchema).nullable(), pendingClimateTimers: z.array(climateTimerSchema).nullable() },
    /** `null` in a reported group means that no update is on offer. */
    software: { softwareUpdate: softwareUpdateSchema.nullable() }
}

export type StateGroup = keyof typeof READING_SCHEMAS_BY_GROUP
export const ALL_GROUPS = Object.keys(READING_SCHEMAS_BY_GROUP) as StateGroup[]
export const stateGroupSchema = z.enum(ALL_GROUPS)

/** The groups that are read only when a request names them. */
export const ON_REQUEST_GROUPS = ["chargeSchedule", "currentLimit", "climateTimers", "software"] as const satisfies StateGroup[]
export type OnRequestGroup = (typeof ON_REQUEST_GROUPS)[number]

export const isOnRequestGroup = (group: StateGroup): boolean => ON_REQUEST_GROUPS.some((onRequestGroup) => onRequestGroup === group)

/** The groups that a sync and the live stream carry. */
export const STATE_GROUPS = ALL_GROUPS.filter((group) => !isOnRequestGroup(group))

export const isFullSync = (groups: StateGroup[]): boolean => STATE_GROUPS.every((group) => groups.includes(group))

export const carReadingsSchema = z.object({
    ...READING_SCHEMAS_BY_GROUP.battery,
    ...READING_SCHEMAS_BY_GROUP.chargeLimit,
    ...READING_SCHEMAS_BY_GROUP.exterior,
    ...READING_SCHEMAS_BY_GROUP.climate,
    ...READING_SCHEMAS_BY_GROUP.health,
    ...READING_SCHEMAS_BY_GROUP.odometer,
    ...READING_SCHEMAS_BY_GROUP.location,
    ...READING_SCHEMAS_BY_GROUP.availability,
    ...READING_SCHEMAS_BY_GROUP.chargeSchedule,
    ...READING_SCHEMAS_BY_GROUP.currentLimit,
    ...READING_SCHEMAS_BY_GROUP.climateTimers,
    ...READING_SCHEMAS_BY_GROUP.software
})
export type CarReadings = z.infer<typeof carReadingsSchema>
export type ChargeState = NonNullable<CarReadings["chargeState"]>

export const UNKNOWN_READINGS = Object.fromEntries(Object.keys(carReadingsSchema.shape).map((field) => [field, null])) as CarReadings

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

/** The result of merging updates. A reading that no update has carried, or that a stored state lacks, is `null`. */
export const carStateSchema = z.preprocess((state) => Object.assign({}, UNKNOWN_READINGS, state), carReadingsSchema.extend(metadataShape))
export type CarState = z.infer<typeof carStateSchema>
