import { distance as calculateDistanceKm } from "geokdbush"
import { z } from "zod"

export const positionSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
export type Position = z.infer<typeof positionSchema>

/** The great-circle distance. */
export const calculateDistanceM = (from: Position, to: Position): number => calculateDistanceKm(from.lon, from.lat, to.lon, to.lat) * 1000
