import { DescMessage, DescMethodServerStreaming, DescMethodUnary, MessageInitShape, MessageShape } from "@bufbuild/protobuf"
import { ConnectionPool } from "server/polestar/grpc/ConnectionPool"
import { convertGrpcError, isTransientError } from "server/polestar/grpc/grpcErrors"
import { RateLimitTracker } from "server/polestar/RateLimitTracker"
import { ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

export type GrpcMethod<Input extends DescMessage, Output extends DescMessage> =
    DescMethodUnary<Input, Output> | DescMethodServerStreaming<Input, Output>

export interface CallContext {
    session: Session
    vin?: string
    signal: AbortSignal
}

const yieldOnce = async function* <Value>(value: Value): AsyncGenerator<Value> {
    yield value
}

/** Calls the maker's gRPC methods on behalf of an account. Calls fail with a `ServerError`. */
export class GrpcClient {
    constructor(
        private readonly connectionPool: ConnectionPool,
        private readonly rateLimits: RateLimitTracker,
        private readonly userAgent: string
    ) {}

    /** Makes exactly one call and yields its responses. Leaving the iteration, or aborting `signal`, cancels the call. */
    async *callMethod<Input extends DescMessage, Output extends DescMessage>(
        method: GrpcMethod<Input, Output>,
        request: MessageInitShape<Input>,
        { session, vin, signal }: CallContext
    ): AsyncGenerator<MessageShape<Output>> {
        this.rateLimits.assertNotLimited(session.accountId)

        const headers = { authorization: `Bearer ${session.makerAccessToken}`, "user-agent": this.userAgent, ...(vin && { vin }) }
        const { transport, release } = await this.connectionPool.acquireLease()
        // Connect does not cancel a stream when its iteration ends early.
        const controller = new AbortController()
        const cancelCall = (): void => controller.abort()

        signal.addEventListener("abort", cancelCall)

        try {
            signal.throwIfAborted()

            if (method.methodKind === "unary") {
                yield (await transport.unary(method, controller.signal, undefined, headers, request)).message
            } else {
                yield* (await transport.stream(method, controller.signal, undefined, headers, yieldOnce(request))).message
            }
        } catch (reason) {
            const error = convertGrpcError(reason)

            this.rateLimits.recordFailure(session.accountId, error)
            throw error
        } finally {
            signal.removeEventListener("abort", cancelCall)
            cancelCall()
            release()
        }
    }

    /** Returns the first response, because some reads exist only as streams that never end. Retries once, so it is not for commands. */
    async readResponse<Input extends DescMessage, Output extends DescMessage>(
        method: GrpcMethod<Input, Output>,
        request: MessageInitShape<Input>,
        context: CallContext
    ): Promise<MessageShape<Output>> {
        const attemptRead = async (): Promise<MessageShape<Output>> => {
            for await (const response of this.callMethod(method, request, context)) {
                return response
            }

            throw new ServerError("makerUnavailable", `${method.name} ended without a response`)
        }

        return attemptRead().catch((error: unknown) => (isTransientError(error) && !context.signal.aborted ? attemptRead() : Promise.reject(error)))
    }
}
