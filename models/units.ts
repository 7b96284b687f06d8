import { z } from "zod"

export const unitsSchema = z.object({
    distance: z.enum(["km", "mi"]),
    pressure: z.enum(["bar", "psi", "kPa"]),
    temperature: z.enum(["celsius", "fahrenheit"]),
    clock: z.enum(["24h", "12h"])
})
export type Units = z.infer<typeof unitsSchema>
