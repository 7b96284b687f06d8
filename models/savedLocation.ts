import { dailyTimeSchema } from "models/dailyTime"
import { normalizeName } from "models/normalizeName"
import { calculateDistanceM, Position, positionSchema } from "models/position"
import { tariffSchema } from "models/tariff"
import { z } from "zod"

export const LOCATION_RADIUS_M = 150
export const MAX_LOCATION_NAME_LENGTH = 40

/** The limit counts code points, so an emoji is one character. */
export const locationNameSchema = z
    .string()
    .transform(normalizeName)
    .refine((name) => name !== "" && Array.from(name).length <= MAX_LOCATION_NAME_LENGTH)

/** A "place" on screen. All cars of the account share it. */
export const savedLocationSchema = z.object({
    id: z.string().min(1),
    name: locationNameSchema,
    position: positionSchema,
    tariff: tariffSchema.nullable().default(null),
    isReminderSilent: z.boolean().default(false),
    isUnlockedAlertOn: z.boolean().default(true),
    plugInReminder: z
        .object({ isOn: z.boolean().default(false), time: dailyTimeSchema.default("21:00"), belowPct: z.int().min(1).max(100).default(40) })
        .prefault({})
})
export type SavedLocation = z.infer<typeof savedLocationSchema>
export type NewSavedLocation = Omit<z.input<typeof savedLocationSchema>, "id">

/** What applies while a car is at the location. */
export const locationSettingsSchema = savedLocationSchema.pick({ isReminderSilent: true, isUnlockedAlertOn: true, plugInReminder: true })
export type LocationSettings = z.infer<typeof locationSettingsSchema>

/** Returns the nearest of `locations` within `LOCATION_RADIUS_M` of `position`. */
export const findLocationAt = (locations: SavedLocation[], position: Position | null): SavedLocation | null => {
    if (position === null) {
        return null
    }

    const [nearest] = locations
        .map((location) => ({ location, distanceM: calculateDistanceM(location.position, position) }))
        .filter(({ distanceM }) => distanceM <= LOCATION_RADIUS_M)
        .sort((first, second) => first.distanceM - second.distanceM)

    return nearest?.location ?? null
}
