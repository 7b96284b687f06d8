import { ErrorCode } from "models/errorCode"

/** The server's codes, and the failures that the client detects itself. */
export type ApiErrorCode = ErrorCode | "noConnection" | "timeout" | "invalidResponse" | "sessionEnded"

export class ApiError extends Error {
    readonly code: ApiErrorCode
    /** The `Retry-After` header of a 429 response. */
    readonly retryAfterMs: number | undefined

    constructor(code: ApiErrorCode, retryAfterMs?: number) {
        super(`API call failed with code ${code}`)
        this.code = code
        this.retryAfterMs = retryAfterMs
    }
}

export const getErrorCode = (error: unknown): ApiErrorCode => (error instanceof ApiError ? error.code : "internalError")

const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = ["timeout", "noConnection", "makerTimeout", "invalidResponse", "internalError"]

/** Whether the call may have taken effect although it failed with `error`. */
export const isOutcomeUnknown = (error: unknown): boolean => UNKNOWN_OUTCOME_CODES.includes(getErrorCode(error))
