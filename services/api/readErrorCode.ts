import { ErrorCode, errorCodeSchema, errorResponseSchema } from "models/errorCode"
import { ApiErrorCode } from "services/api/ApiError"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

/** The server's codes are camelCase, unlike a gateway's `401` or `UNAUTHORIZED`. */
const serverErrorSchema = errorResponseSchema.extend({ code: z.string().regex(/^[a-z][a-zA-Z0-9]*$/) })

/** The most general code of each status. 403 has none: `accountActionRequired` would name a cause that the response does not give. */
const FALLBACK_CODE_BY_STATUS: Record<number, ErrorCode> = {
    401: "invalidToken",
    404: "routeNotFound",
    409: "commandRejected",
    413: "payloadTooLarge",
    429: "makerRateLimited",
    502: "makerUnavailable",
    504: "makerTimeout"
}

const getFallbackCode = (status: number): ErrorCode => FALLBACK_CODE_BY_STATUS[status] ?? (status < 500 ? "invalidRequest" : "internalError")

/**
 * Returns the code of a failed response; an unknown code is read by `status`.
 * A body that is not the server's is `invalidResponse` at any status, so a gateway's 401 cannot end the session.
 */
export const readErrorCode = (status: number, bodyText: string): ApiErrorCode => {
    const body = parseJson(bodyText, serverErrorSchema)

    return body === null ? "invalidResponse" : errorCodeSchema.catch(getFallbackCode(status)).parse(body.code)
}
