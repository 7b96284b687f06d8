import { carStateUpdateSchema, stateGroupSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { SECOND_MS } from "models/time"
import { z } from "zod"

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS
export const INVALID_TOKEN_CLOSE_CODE = 4401

/** The first and only message from the phone. */
export const liveAuthMessageSchema = z.object({ type: z.literal("auth"), accessToken: z.string() })
export type LiveAuthMessage = z.infer<typeof liveAuthMessageSchema>

export const liveMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("ready") }),
    z.object({ type: z.literal("heartbeat") }),
    z.object({ type: z.literal("streaming"), groups: z.array(stateGroupSchema) }),
    z.object({ type: z.literal("state"), state: carStateUpdateSchema }),
    z.object({ type: z.literal("command"), command: commandResultSchema })
])
export type LiveMessage = z.infer<typeof liveMessageSchema>
