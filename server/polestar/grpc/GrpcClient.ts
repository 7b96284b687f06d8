import { create, DescMessage, DescMethodServerStreaming, DescMethodUnary, MessageInitShape, MessageShape, toBinary } from "@bufbuild/protobuf"
import { ClientReadableStream, Metadata, ServiceError } from "@grpc/grpc-js"
import { FailureLog } from "server/logging"
import { ConnectionPool } from "server/polestar/grpc/ConnectionPool"
import { decodeMessage } from "server/polestar/grpc/decodeMessage"
import { convertGrpcError, isTransientError } from "server/polestar/grpc/grpcErrors"
import { getFailureOutcome, MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { RateLimitTracker } from "server/polestar/RateLimitTracker"
import { ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

/** A cancellation costs as much CPU time as the call. After this delay, a sync has been answered and its unary calls have ended by themselves. */
const CANCELLATION_DELAY_MS = 25

export type GrpcMethod<Input extends DescMessage, Output extends DescMessage> =
    DescMethodUnary<Input, Output> | DescMethodServerStreaming<Input, Output>

export interface CallContext {
    session: Session
    vin?: string
    signal: AbortSignal
}

/** Calls the maker's gRPC methods on behalf of an account. Calls fail with a `ServerError`. */
export class GrpcClient {
    private readonly activeCalls = new Set<ClientReadableStream<unknown>>()

    constructor(
        private readonly connectionPool: ConnectionPool,
        private readonly rateLimits: RateLimitTracker,
        private readonly monitor: MakerCallMonitor,
        private readonly log: FailureLog,
        private readonly retriesReads: boolean
    ) {}

    /** Makes exactly one call and yields its responses. Leaving the iteration, or aborting `signal`, cancels the call. */
    async *callMethod<Input extends DescMessage, Output extends DescMessage>(
        method: GrpcMethod<Input, Output>,
        request: MessageInitShape<Input>,
        { session, vin, signal }: CallContext
    ): AsyncGenerator<MessageShape<Output>> {
        const kind = session.isForCommand ? "command" : "read"
        const { client, releaseLease } = await this.rateLimits.runUnlessRateLimited(kind, session.accountId, () => this.connectionPool.acquireLease())

        if (signal.aborted) {
            releaseLease()
            throw new ServerError("makerTimeout", `${method.name} was cancelled before it started`)
        }

        const reportOutcome = this.monitor.startCall(method.name)
        // On the wire, a unary call is a stream with one response.
        const call = client.makeServerStreamRequest(
            `/${method.parent.typeName}/${method.name}`,
            (message: MessageShape<Input>) => Buffer.from(toBinary(method.input, message)),
            (bytes) => decodeMessage(method.output, bytes),
            create(method.input, request),
            Metadata.fromHttp2Headers({ authorization: `Bearer ${session.makerAccessToken}`, vin })
        )
        const cancelCall = (): void => call.cancel()
        let responseHeaders: Metadata | undefined

        this.activeCalls.add(call)
        signal.addEventListener("abort", cancelCall)
        call.on("metadata", (metadata) => {
            responseHeaders = metadata
        })
        call.on("status", () => {
            this.activeCalls.delete(call)
            signal.removeEventListener("abort", cancelCall)
            releaseLease()
        })

        try {
            for await (const response of call) {
                reportOutcome("ok")
                yield response
            }

            reportOutcome("empty")
        } catch (reason) {
            const error = convertGrpcError(reason as ServiceError, responseHeaders)
            const cause: unknown = signal.aborted ? signal.reason : error

            this.rateLimits.recordFailure(kind, session.accountId, error)
            this.logCallFailure(method.name, cause)
            reportOutcome(cause instanceof ServerError ? getFailureOutcome(cause) : "cancelled")
            throw error
        } finally {
            setTimeout(cancelCall, CANCELLATION_DELAY_MS).unref()
        }
    }

    /** Returns the first response, because some reads exist only as streams that never end. It can retry, so it is not for commands. */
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

        return attemptRead().catch((error: unknown) =>
            this.retriesReads && isTransientError(error) && !context.signal.aborted ? attemptRead() : Promise.reject(error)
        )
    }

    /** Closing a connection does not end its calls. */
    close(): void {
        this.activeCalls.forEach((call) => call.cancel())
        this.connectionPool.close()
    }

    /** A request can succeed without one of its calls, so this line may be the failure's only trace. A cancellation is no `ServerError`. */
    private logCallFailure(makerMethod: string, reason: unknown): void {
        if (reason instanceof ServerError) {
            this.log.warn({ code: reason.code, makerMethod }, reason.message)
        }
    }
}
