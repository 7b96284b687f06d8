import { Metadata, ServiceError, status } from "@grpc/grpc-js"
import { toRateLimitError } from "server/polestar/RateLimitTracker"
import { hasErrorCode, ServerError } from "server/ServerError"

const REFUSAL_STATUSES = [status.INVALID_ARGUMENT, status.NOT_FOUND, status.PERMISSION_DENIED, status.FAILED_PRECONDITION, status.UNIMPLEMENTED]
/** With these texts, status 16 and status 14 mean that a service refuses the client, not that a token expired or that the service is down. */
const CLIENT_REFUSAL_PATTERN = /access denied|is not a required client id|authorization failed/i
/** grpc-js derives statuses of its own from transport failures, such as PERMISSION_DENIED from a CDN's HTTP 403. Only the text marks them. */
const TRANSPORT_FAILURE_PATTERN = /^(Received |Bandwidth exhausted|Protocol not secure)/
/** These texts of grpc-js name a cause, such as a bad certificate. The maker's own texts are never quoted: they can hold an email or a VIN. */
const QUOTABLE_DETAILS_PATTERN = /^(No connection established|Name resolution failed|Received HTTP status code|Response message parsing error)/

/** The maker answered, and refuses this method for this car or client. Repeating the call cannot succeed. */
export class MakerRefusalError extends ServerError {
    readonly isUnsupported: boolean

    constructor(code: status) {
        super("makerUnavailable", `The maker refused a call with gRPC status ${status[code]}`)
        this.isUnsupported = code === status.UNIMPLEMENTED || code === status.NOT_FOUND
    }
}

/** `responseHeaders` is absent for a response without a body, whose headers are in `metadata`. */
export const convertGrpcError = ({ code, details, metadata }: ServiceError, responseHeaders: Metadata = metadata): ServerError => {
    const isMakerStatus = !TRANSPORT_FAILURE_PATTERN.test(details)

    if (details === "Received HTTP status code 429" || (isMakerStatus && code === status.RESOURCE_EXHAUSTED)) {
        return toRateLimitError(responseHeaders.get("retry-after").join(", "))
    }

    if (isMakerStatus && (REFUSAL_STATUSES.includes(code) || CLIENT_REFUSAL_PATTERN.test(details))) {
        return new MakerRefusalError(code)
    }

    if (code === status.UNAUTHENTICATED) {
        return new ServerError("invalidToken", "The maker rejected the access token")
    }

    return new ServerError(
        code === status.DEADLINE_EXCEEDED ? "makerTimeout" : "makerUnavailable",
        `A maker call failed with gRPC status ${status[code]}${QUOTABLE_DETAILS_PATTERN.test(details) ? `: ${details}` : ""}`
    )
}

export const isTransientError = (error: unknown): boolean =>
    hasErrorCode(error, "makerUnavailable", "makerTimeout") && !(error instanceof MakerRefusalError)
