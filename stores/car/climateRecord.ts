import { getClimateSettings, heatedSeatsSchema } from "models/climate"
import { climateChoiceSchema } from "models/climateChoice"
import { defineRecord } from "services/storage/StoredRecord"
import { z } from "zod"

/** Version 1 listed the seats to heat, which ran at the highest level. */
const convertSavedSeats = (data: unknown): unknown => {
    const { savedSeats } = z.object({ savedSeats: heatedSeatsSchema }).parse(data)
    const { seatLevels } = getClimateSettings({ type: "heat", params: { heatedSeats: savedSeats } })

    return { choice: { seatLevels } }
}

export const CLIMATE_RECORD = defineRecord({
    key: "climate",
    kind: "ownerData",
    schema: z.object({ choice: climateChoiceSchema.prefault({}) }).prefault({}),
    migrations: [convertSavedSeats]
})
