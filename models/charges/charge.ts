import { Period, periodSchema } from "models/dailyWindow"
import { moneySchema } from "models/money"
import { monthSchema } from "models/month"
import { positionSchema } from "models/position"
import { tariffSchema } from "models/tariff"
import { MINUTE_MS } from "models/time"
import { z } from "zod"

/** The start of the year 2200, which keeps every stored time a valid date. */
const MAX_TIME = Date.UTC(2200, 0)

const timeSchema = z.number().min(0).max(MAX_TIME)
const percentageSchema = z.number().min(0).max(100)

/** A `bounded` start level is at most `pct`, and a `bounded` end level at least `pct`. The owner typed an `entered` one. */
const chargeLevelSchema = z.object({ accuracy: z.enum(["known", "bounded", "estimated", "entered"]), pct: percentageSchema })
export type ChargeLevel = z.infer<typeof chargeLevelSchema>

/** A `bounded` time is between `earliest` and `latest`, of which one can be unknown. Its `time` serves only to date and sort the charge. */
const chargeTimeSchema = z.discriminatedUnion("accuracy", [
    z.object({ accuracy: z.enum(["known", "estimated", "entered"]), time: timeSchema }),
    z.object({ accuracy: z.literal("bounded"), time: timeSchema, earliest: timeSchema.nullable(), latest: timeSchema.nullable() })
])
export type ChargeTime = z.infer<typeof chargeTimeSchema>

export const chargeSampleSchema = z.object({ time: timeSchema, batteryPct: percentageSchema })
export type ChargeSample = z.infer<typeof chargeSampleSchema>

/** What the car's readings show of a charge. */
export const detectedChargeSchema = z.object({
    /** Unique among one car's charges. */
    id: z.string().min(1),
    /** The month in which the charge started. It names the charge's record, so it stays when the time zone changes. */
    month: monthSchema,
    startTime: chargeTimeSchema,
    endTime: chargeTimeSchema,
    startLevel: chargeLevelSchema,
    endLevel: chargeLevelSchema,
    /** The readings for the chart, oldest first. */
    samples: z.array(chargeSampleSchema),
    /** When energy flowed: the time seen, else the car's schedule. Empty when neither is known. */
    chargingPeriods: z.array(periodSchema),
    isRapid: z.boolean(),
    peakKw: z.number().nonnegative().nullable(),
    odometerKm: z.number().nonnegative().nullable(),
    position: positionSchema.nullable()
})
export type DetectedCharge = z.infer<typeof detectedChargeSchema>

export const chargeSchema = detectedChargeSchema.extend({
    /** It can name a saved location that has since been removed. */
    locationId: z.string().nullable(),
    /** Whether the owner chose `locationId`, which `position` then never changes. */
    isLocationEntered: z.boolean(),
    /** The tariff of the charge's day, and its average over `chargingPeriods`. `isElsewhere` marks the tariff for everywhere else. */
    price: z.object({ tariff: tariffSchema, averagePerKwh: z.number().nonnegative(), isElsewhere: z.boolean() }).nullable(),
    enteredCost: moneySchema.nullable(),
    /** When the owner added or last corrected the charge. A restore keeps the later correction. */
    correctedAt: timeSchema.optional()
})
export type Charge = z.infer<typeof chargeSchema>

export type ChargeKey = Pick<Charge, "id" | "month">

export const createCharge = (detected: DetectedCharge): Charge => ({
    ...detected,
    locationId: null,
    isLocationEntered: false,
    price: null,
    enteredCost: null
})

export const getAddedPct = ({ startLevel, endLevel }: DetectedCharge): number => Math.max(0, endLevel.pct - startLevel.pct)

/** Returns the time from the start to the end, each at its outer bound. */
export const getOuterPeriod = ({ startTime, endTime }: DetectedCharge): Period => ({
    start: (startTime.accuracy === "bounded" ? startTime.earliest : null) ?? startTime.time,
    end: (endTime.accuracy === "bounded" ? endTime.latest : null) ?? endTime.time
})

export const compareByStartTime = (first: DetectedCharge, second: DetectedCharge): number => first.startTime.time - second.startTime.time

/** Samples further apart than this have a gap between them, which the chart dashes. */
export const getMaxSampleIntervalMs = (isRapid: boolean): number => (isRapid ? 8 : 45) * MINUTE_MS
