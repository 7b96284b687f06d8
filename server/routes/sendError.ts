import { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { ErrorResponse } from "models/errorCode"
import { SECOND_MS } from "models/time"
import { MAX_PAYLOAD_BYTES } from "server/limits"
import { logFailure } from "server/logging"
import { ServerError, toServerError } from "server/ServerError"

const convertError = (error: FastifyError): ServerError => {
    if (error.validation) {
        const validationMessages = error.validation.map(
            ({ instancePath, message }) => `${instancePath.slice(1).replaceAll("/", ".") || error.validationContext}: ${message}`
        )

        return new ServerError("invalidRequest", validationMessages.join("; "))
    }

    if (error.statusCode === 413) {
        return new ServerError("payloadTooLarge", `The request body exceeds ${MAX_PAYLOAD_BYTES} bytes`)
    }

    if (error.statusCode === 415) {
        return new ServerError("invalidRequest", "Content-Type: Expected application/json")
    }

    return error.statusCode !== undefined && error.statusCode < 500 ? new ServerError("invalidRequest", error.message) : toServerError(error)
}

/** Answers any error as `{code, message}`. */
export const sendError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const serverError = convertError(error)
    const { code, message, httpStatus, retryAfterMs } = serverError

    logFailure(request.log, serverError, "Request failed")

    if (retryAfterMs !== undefined) {
        reply.header("retry-after", Math.ceil(retryAfterMs / SECOND_MS))
    }

    reply.status(httpStatus).send({ code, message } satisfies ErrorResponse)
}
