import { z } from "zod"

export const WHEELS = ["fl", "fr", "rl", "rr"] as const
export type Wheel = (typeof WHEELS)[number]

export const tyreSchema = z.object({
    kpa: z.number().positive().nullable(),
    warning: z.enum(["none", "low", "veryLow", "high", "unknown"])
})
export type Tyre = z.infer<typeof tyreSchema>

export const tyresSchema = z.object({ fl: tyreSchema, fr: tyreSchema, rl: tyreSchema, rr: tyreSchema })
export type Tyres = z.infer<typeof tyresSchema>

/** Returns the wheels with any warning other than `none`, `unknown` included. */
export const getFlaggedWheels = (tyres: Tyres | null): Wheel[] => (tyres ? WHEELS.filter((wheel) => tyres[wheel].warning !== "none") : [])
