import { ErrorCode } from "models/errorCode"

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
    invalidRequest: 400,
    commandExpired: 400,
    invalidCredentials: 401,
    invalidToken: 401,
    accountActionRequired: 403,
    insufficientScope: 403,
    routeNotFound: 404,
    carNotFound: 404,
    commandNotFound: 404,
    carOffline: 409,
    carInUse: 409,
    doorOpen: 409,
    blockedByPrivacySetting: 409,
    commandConflict: 409,
    commandUnsupported: 409,
    commandRejected: 409,
    payloadTooLarge: 413,
    tooManySignInAttempts: 429,
    tooManyCommands: 429,
    tooManyRequests: 429,
    makerRateLimited: 429,
    internalError: 500,
    stationsNotConfigured: 501,
    makerUnavailable: 502,
    serviceUnavailable: 503,
    makerTimeout: 504
}

interface ServerErrorOptions {
    cause?: unknown
    retryAfterMs?: number
}

/** A failure that the API reports to the app. `message` is sent and may be logged, so it must hold no personal data. */
export class ServerError extends Error {
    readonly code: ErrorCode
    readonly httpStatus: number
    readonly retryAfterMs: number | undefined

    constructor(code: ErrorCode, message: string, { cause, retryAfterMs }: ServerErrorOptions = {}) {
        super(message, { cause })
        this.name = "ServerError"
        this.code = code
        this.httpStatus = HTTP_STATUS_BY_CODE[code]
        this.retryAfterMs = retryAfterMs
    }
}

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]): boolean => error instanceof ServerError && codes.includes(error.code)

export const toServerError = (error: unknown): ServerError =>
    error instanceof ServerError ? error : new ServerError("internalError", "Unexpected server error", { cause: error })
