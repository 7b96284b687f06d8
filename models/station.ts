import { positionSchema } from "models/position"
import { z } from "zod"

const chargingStationSchema = positionSchema.extend({
    id: z.string(),
    /** `null` for a site that has no name, brand, network or operator. */
    name: z.string().nullable(),
    distanceM: z.number().nonnegative(),
    maxPowerKw: z.number().positive().nullable()
})
export type ChargingStation = z.infer<typeof chargingStationSchema>

export const stationListSchema = z.object({ stations: z.array(chargingStationSchema), attribution: z.string() })
export type StationList = z.infer<typeof stationListSchema>
