import { isoTimeSchema } from "models/time"
import { z } from "zod"

/** An update on offer. Its `version` is not the installed one, which is the car's `softwareVersion`. */
export const softwareUpdateSchema = z.object({
    status: z.enum(["announced", "available", "downloading", "downloaded", "scheduled", "deferred", "installing", "installed", "failed", "unknown"]),
    version: z.string().nullable(),
    scheduledAt: isoTimeSchema.nullable()
})
export type SoftwareUpdate = z.infer<typeof softwareUpdateSchema>
