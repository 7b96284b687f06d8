import { chargeScheduleParamsSchema } from "models/chargeSchedule"
import { climateParamsSchema } from "models/climate"
import { climateTimerParamsSchema, timerIdSchema } from "models/climateTimer"
import { errorCodeSchema } from "models/errorCode"
import { IsoTime, isoTimeSchema, MINUTE_MS, SECOND_MS } from "models/time"
import { z } from "zod"

export const HOLD_DURATION_MS = 1500
export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS
/** How long a command is followed. A car can take over a minute to show a climate start. */
export const LATE_OUTCOME_WINDOW_MS = 3 * MINUTE_MS
/** The server refuses an older command. */
export const MAX_COMMAND_AGE_MS = 30 * SECOND_MS
/** How long the server keeps a result. Far longer than `MAX_COMMAND_AGE_MS`, so a repeat of an evicted command is refused as expired. */
export const RESULT_RETENTION_MS = 15 * MINUTE_MS
export const MAX_RESULT_WAIT_MS = 10 * SECOND_MS

export const CHARGE_LIMITS_PCT = [50, 60, 70, 80, 90, 100] as const
export type ChargeLimitPct = (typeof CHARGE_LIMITS_PCT)[number]

export const QUICK_ACTION_TYPES = ["lock", "unlock", "boot", "flash"] as const

const identityShape = { id: z.guid(), createdAt: isoTimeSchema }

export const commandRequestSchema = z.discriminatedUnion("type", [
    z.object({
        ...identityShape,
        type: z.enum([...QUICK_ACTION_TYPES, "honk", "closeWindows", "stopClimate", "chargeNow", "resumeSchedule"]),
        params: z.strictObject({}).optional()
    }),
    z.object({ ...identityShape, type: z.enum(["heat", "cool"]), params: climateParamsSchema.optional() }),
    z.object({
        ...identityShape,
        type: z.literal("seatToggle"),
        params: climateParamsSchema.refine(({ heatedSeats, seatLevels }) => heatedSeats ?? seatLevels, {
            path: ["heatedSeats"],
            error: "Required without seatLevels"
        })
    }),
    z.object({ ...identityShape, type: z.literal("saveClimateTimer"), params: climateTimerParamsSchema }),
    z.object({ ...identityShape, type: z.literal("deleteClimateTimer"), params: z.strictObject({ timerId: timerIdSchema }) }),
    z.object({ ...identityShape, type: z.literal("setChargeSchedule"), params: chargeScheduleParamsSchema }),
    z.object({ ...identityShape, type: z.literal("setCurrentLimit"), params: z.strictObject({ amps: z.int().positive() }) }),
    z.object({ ...identityShape, type: z.literal("setChargeLimit"), params: z.strictObject({ targetPct: z.literal(CHARGE_LIMITS_PCT) }) })
])
export type CommandRequest = z.infer<typeof commandRequestSchema>
export type CommandType = CommandRequest["type"]

type OmitFromEach<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never

/** What the owner asks the car to do: a command's `type` and `params`. */
export type CommandAction = OmitFromEach<CommandRequest, keyof typeof identityShape>

/** The server's record of a command. `sentAt` is when the server passed it to the maker; `pending` means that the maker has not answered. */
export const commandResultSchema = z.object({
    id: z.guid(),
    status: z.enum(["pending", "sent", "confirmed", "failed"]),
    sentAt: isoTimeSchema,
    isDelivered: z.boolean(),
    error: errorCodeSchema.nullable()
})
export type CommandResult = z.infer<typeof commandResultSchema>

/**
 * The app's statuses. `unchanged` means that the car was already in the requested state, and `waiting` that the maker holds a setting for the car.
 * Later evidence can still turn those two, and `timedOut`, into `confirmed` or `failed`.
 */
export const commandStatusSchema = z.enum([...commandResultSchema.shape.status.options, "timedOut", "unchanged", "waiting"])
export type CommandStatus = z.infer<typeof commandStatusSchema>

/** The app's record of a command. */
export type Command = CommandRequest & {
    vin: string
    status: CommandStatus
    sentAt: IsoTime | null
    /** The reason for a failure or a timeout, in the owner's words. */
    error: string | null
}

export const isCommandUnfinished = ({ status }: Pick<Command, "status">): boolean => status === "pending" || status === "sent"
