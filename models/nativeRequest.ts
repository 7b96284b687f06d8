import { z } from "zod"

/** An entry of the native queue, which holds links and intents until JavaScript collects them. */
export const nativeRequestSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("link"), url: z.string() }),
    z.object({ type: z.literal("refreshCar"), requestId: z.string() })
])
