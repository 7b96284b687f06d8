import { ErrorCode } from "models/errorCode"
import { MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { toServerError } from "server/ServerError"

/** `empty` is a stream that ended without a response. */
type CallOutcome = "ok" | "empty" | "refused" | "cancelled" | ErrorCode

/** Holds no personal value. */
export interface MakerCall {
    /** A gRPC method, a GraphQL operation or a step of the authorization. */
    method: string
    outcome: CallOutcome
    /** The time to the first response or the failure. */
    durationMs: number
}

export const getFailureOutcome = (error: unknown): CallOutcome => (error instanceof MakerRefusalError ? "refused" : toServerError(error).code)

/** Reports each maker call to `onCall`, once. */
export class MakerCallMonitor {
    constructor(private readonly onCall: (call: MakerCall) => void) {}

    /** Returns a function that reports the call's outcome. Only its first invocation counts. */
    startCall(method: string): (outcome: CallOutcome) => void {
        const startedAt = performance.now()
        let isReported = false

        return (outcome) => {
            if (!isReported) {
                isReported = true
                this.onCall({ method, outcome, durationMs: performance.now() - startedAt })
            }
        }
    }

    async runCall<Result>(method: string, callMaker: () => Promise<Result>): Promise<Result> {
        const reportOutcome = this.startCall(method)

        try {
            const result = await callMaker()

            reportOutcome("ok")

            return result
        } catch (error) {
            reportOutcome(getFailureOutcome(error))
            throw error
        }
    }
}
