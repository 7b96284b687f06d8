import { FastifyBaseLogger, FastifyReply, FastifyRequest, FastifyServerOptions, LogController } from "fastify"
import { ServerError } from "server/ServerError"

export interface LogStream {
    write(line: string): void
}

export type FailureLog = Pick<FastifyBaseLogger, "warn" | "error">

/** Fastify's own request lines and the WebSocket plugin's `path` hold the URL, and with it a VIN or a position. */
export const createLogOptions = (stream?: LogStream): Pick<FastifyServerOptions, "logger" | "logController"> => ({
    logger: { stream, redact: ["path"] },
    logController: new LogController({ disableRequestLogging: true })
})

export const logResponse = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const { method, routeOptions } = request

    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) }, "Request completed")
}

/** Omits the message of a library's error, which can quote a URL or the maker's response. */
const describeError = (error: unknown): object | undefined =>
    error instanceof Error
        ? {
              name: error.name,
              code: "code" in error ? error.code : undefined,
              frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm),
              cause: describeError(error.cause)
          }
        : undefined

/** Logs a fault of the server or the maker. The client's own errors appear only as a status. */
export const logFailure = (log: FailureLog, error: ServerError, context: string): void => {
    if (error.httpStatus >= 500) {
        log.error({ code: error.code, cause: describeError(error.cause) }, `${context}: ${error.message}`)
    }
}
