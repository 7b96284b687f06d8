import { ALL_GROUPS } from "models/carState"
import { setTimeout as sleep } from "node:timers/promises"
import { z } from "zod"

/** What a maker call is for. A group covers its read and its stream. */
const callTargetSchema = z.enum(["discovery", "signIn", "refresh", "revoke", "images", "cars", "command", ...ALL_GROUPS])
export type CallTarget = z.infer<typeof callTargetSchema>

export const faultSchema = z.strictObject({
    /** Defaults to every call. */
    targets: z.array(callTargetSchema).optional(),
    delayMs: z.number().nonnegative().optional(),
    /** Without it, the call succeeds after `delayMs`. `ignore` never answers; `reset` breaks the stream or the connection. */
    response: z.enum(["unavailable", "refuse", "rateLimit", "ignore", "reset"]).optional(),
    retryAfterS: z.int().nonnegative().optional(),
    /** The number of calls to affect. Defaults to all of them. */
    count: z.int().positive().optional()
})
export type Fault = z.infer<typeof faultSchema>

export const DEFAULT_RETRY_AFTER_S = 120

export const waitForDelay = async (fault: Fault | undefined): Promise<void> => {
    if (fault?.delayMs) {
        await sleep(fault.delayMs, undefined, { ref: false })
    }
}

const commandStatusSchema = z.enum([
    "accepted",
    "delivered",
    "success",
    "responseTimeout",
    "carOffline",
    "carError",
    "blockedByPrivacy",
    "blockedByUsageMode",
    "conflict"
])
export type SimulatedCommandStatus = z.infer<typeof commandStatusSchema>

export const commandBehaviorSchema = z.strictObject({
    /** The first status is sent at once. After `accepted`, the others follow when `delayMs` has elapsed. */
    statuses: z.array(commandStatusSchema),
    delayMs: z.number().nonnegative(),
    /** Whether the car acts after `delayMs`. It never does when `statuses` holds a rejection. */
    hasEffect: z.boolean(),
    /** Whether an invocation's stream ends after the last status; the maker's can stay open. A setter's always ends. */
    endsStream: z.boolean(),
    /** Accompanies the success of a Lock; 1 means an open door. The car does not act unless it is 0. */
    lockError: z.int().nonnegative()
})
export type CommandBehavior = z.infer<typeof commandBehaviorSchema>

export const DEFAULT_COMMAND_BEHAVIOR: CommandBehavior = {
    statuses: ["accepted", "delivered", "success"],
    delayMs: 1500,
    hasEffect: true,
    endsStream: false,
    lockError: 0
}
