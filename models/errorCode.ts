import { z } from "zod"

/** Reasons for which the maker or the car rejects a command. */
const COMMAND_REJECTION_CODES = [
    "carOffline",
    "carInUse",
    "doorOpen",
    "blockedByPrivacySetting",
    "commandConflict",
    "commandUnsupported",
    "commandRejected"
] as const
export type CommandRejectionCode = (typeof COMMAND_REJECTION_CODES)[number]

const ERROR_CODES = [
    "invalidRequest",
    "payloadTooLarge",
    "routeNotFound",
    "invalidCredentials",
    "invalidToken",
    "accountActionRequired",
    "insufficientScope",
    "carNotFound",
    "commandNotFound",
    "commandExpired",
    "stationsNotConfigured",
    "tooManySignInAttempts",
    "tooManyCommands",
    "tooManyRequests",
    "makerRateLimited",
    "makerUnavailable",
    "makerTimeout",
    "internalError",
    "serviceUnavailable",
    ...COMMAND_REJECTION_CODES
] as const

export const errorCodeSchema = z.enum(ERROR_CODES)
export type ErrorCode = z.infer<typeof errorCodeSchema>

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() })
export type ErrorResponse = z.infer<typeof errorResponseSchema>
