import { SnapshotCommand, WATCH_ACTION_TYPES } from "models/displaySnapshot"
import { z } from "zod"

/** `sentAt` is the watch's time in milliseconds since the Unix epoch. */
export const watchRequestSchema = z.object({
    requestId: z.guid(),
    type: z.enum(WATCH_ACTION_TYPES),
    carId: z.string(),
    sentAt: z.number()
})
export type WatchRequest = z.infer<typeof watchRequestSchema>

/**
 * The phone's single reply. A refusal is `failed`; `pending` means that the outcome is not known yet.
 * After `pending` or `sent`, the outcome arrives as the snapshot's `command`, with the same `requestId`.
 */
export type WatchReply = SnapshotCommand
