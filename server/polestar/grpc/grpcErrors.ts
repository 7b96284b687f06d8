import { Code, ConnectError } from "@connectrpc/connect"
import { toRateLimitError } from "server/polestar/RateLimitTracker"
import { ServerError } from "server/ServerError"

const REFUSAL_CODES = [Code.InvalidArgument, Code.NotFound, Code.PermissionDenied, Code.FailedPrecondition, Code.Unimplemented]
/** With these texts, status 16 and status 14 mean that a service refuses the client, not that a token expired or that the service is down. */
const CLIENT_REFUSAL_PATTERN = /access denied|is not a required client id|authorization failed/i

/** The maker answered, and refuses this method for this car or client. Repeating the call cannot succeed. */
export class MakerRefusalError extends ServerError {
    readonly isUnsupported: boolean

    constructor(cause: ConnectError) {
        super("makerUnavailable", `The maker refused a call with gRPC status ${Code[cause.code]}`, { cause })
        this.isUnsupported = cause.code === Code.Unimplemented || cause.code === Code.NotFound
    }
}

export const convertGrpcError = (reason: unknown): ServerError => {
    const error = ConnectError.from(reason)
    // Connect also derives codes from HTTP statuses and transport failures, such as PermissionDenied from a CDN's HTTP 403.
    const isMakerStatus = error.metadata.has("grpc-status")

    if (error.rawMessage === "HTTP 429" || (isMakerStatus && error.code === Code.ResourceExhausted)) {
        return toRateLimitError(error.metadata)
    }

    if (isMakerStatus && (REFUSAL_CODES.includes(error.code) || CLIENT_REFUSAL_PATTERN.test(error.rawMessage))) {
        return new MakerRefusalError(error)
    }

    if (error.code === Code.Unauthenticated) {
        return new ServerError("invalidToken", "The maker rejected the access token")
    }

    const code = error.code === Code.DeadlineExceeded ? "makerTimeout" : "makerUnavailable"

    return new ServerError(code, `A maker call failed with gRPC status ${Code[error.code]}`, { cause: error })
}

export const isTransientError = (error: unknown): boolean =>
    error instanceof ServerError && !(error instanceof MakerRefusalError) && (error.code === "makerUnavailable" || error.code === "makerTimeout")
