import { z } from "zod"

export const vinSchema = z.string().regex(/^[A-Z0-9]{17}$/, "Expected 17 upper-case letters or digits")

/** `null` means that the car did not report the capability, which rules nothing out. */
const capabilitySchema = z.boolean().nullable()

/** A server that does not send such a capability does not offer its feature. */
const optionalCapabilitySchema = capabilitySchema.default(false)

const numberRangeSchema = z.object({ min: z.number(), max: z.number() })
export type NumberRange = z.infer<typeof numberRangeSchema>

export const capabilitiesSchema = z.object({
    canLock: capabilitySchema,
    canUnlock: capabilitySchema,
    canUnlockBoot: capabilitySchema,
    canFlash: capabilitySchema,
    canHeat: capabilitySchema,
    canCool: capabilitySchema,
    canSetTemperature: capabilitySchema,
    canHeatFrontSeats: capabilitySchema,
    canHeatRearSeats: capabilitySchema,
    canHeatSteeringWheel: optionalCapabilitySchema,
    canHonk: optionalCapabilitySchema,
    canHonkWithoutLights: optionalCapabilitySchema,
    canCloseWindows: optionalCapabilitySchema,
    canScheduleCharge: optionalCapabilitySchema,
    canChargeNow: optionalCapabilitySchema,
    canSetCurrentLimit: optionalCapabilitySchema,
    canSetClimateTimers: optionalCapabilitySchema,
    canAddRepeatingTimer: optionalCapabilitySchema,
    canAddOneOffTimer: optionalCapabilitySchema,
    canReportSoftware: optionalCapabilitySchema,
    tempRangeC: numberRangeSchema.nullable().default(null),
    currentRangeAmps: numberRangeSchema.nullable().default(null),
    maxClimateTimerCount: z.int().nullable().default(null)
})
export type Capabilities = z.infer<typeof capabilitiesSchema>

export const carSchema = z.object({
    vin: vinSchema,
    registration: z.string().nullable(),
    modelName: z.string(),
    imageUrl: z.string().nullable(),
    steeringSide: z.enum(["left", "right"]).nullable(),
    /** The gross figure; `getUsableCapacityKwh` estimates the usable one. */
    batteryCapacityKwh: z.number().positive().nullable().default(null),
    /** The installed version. */
    softwareVersion: z.string().nullable().default(null),
    capabilities: capabilitiesSchema
})
export type Car = z.infer<typeof carSchema>

export const carListSchema = z.object({ cars: z.array(carSchema) })

/** A car with the owner's preferences, which stay on the phone. */
export interface OwnedCar extends Car {
    /** Random identifier for widgets and watches, which never receive the VIN. */
    carId: string
    /** The owner's name for the car, or its model name. It adds the registration when another car has the same name. */
    nickname: string
    hidden: boolean
}
