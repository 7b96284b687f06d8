import { vinSchema } from "models/car"
import { stateGroupSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { stationSearchSchema } from "models/station"
import { z } from "zod"

export const carParamsSchema = z.object({ vin: vinSchema })

export const commandParamsSchema = carParamsSchema.extend({ id: commandResultSchema.shape.id })

/** Accepts `?groups=a,b` and `?groups=a&groups=b`. */
export const stateQuerySchema = z.object({
    groups: z
        .union([z.string(), z.array(z.string())])
        .transform((value) => [...new Set([value].flat().flatMap((text) => text.split(",").map((name) => name.trim())))])
        .pipe(z.array(stateGroupSchema))
        .optional()
})

// `Number("")` is 0, so blank text is refused before the conversion.
const numberTextSchema = z.string().trim().min(1, "Expected a number").transform(Number)

export const stationQuerySchema = z
    .object({ lat: numberTextSchema, lon: numberTextSchema, minPowerKw: numberTextSchema.default(0) })
    .pipe(stationSearchSchema)
