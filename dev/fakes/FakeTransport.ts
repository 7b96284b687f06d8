import { StateGroup } from "models/carState"
import { CommandRequest } from "models/command"
import { Position } from "models/position"
import { EpochMs } from "models/time"
import { Api } from "services/api/Api"
import { ApiError, ApiErrorCode } from "services/api/ApiError"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"

type Method = keyof Api

export interface ApiCall {
    method: Method
    token?: string
    vin?: string
    /** Absent in a full sync. */
    groups?: StateGroup[]
    request?: CommandRequest
    position?: Position
}

type RecordedCall = ApiCall & { time: EpochMs; isAccepted: boolean }

/** The connection to `FakeApi`. It records each call, and can delay or refuse the calls of a method. */
export class FakeTransport {
    /** Oldest first. */
    calls: RecordedCall[] = []
    private readonly delayMsByMethod = new Map<Method, number>()
    private readonly refusalByMethod = new Map<Method, ApiError>()

    constructor(private readonly network: { isOnline: boolean }) {}

    getCalls(method: Method): RecordedCall[] {
        return this.calls.filter((call) => call.method === method)
    }

    /** The backend handles each call at once and its response is late. From the client's timeout on, the response is lost. */
    delayResponses(method: Method, delayMs: number): void {
        this.delayMsByMethod.set(method, delayMs)
    }

    refuseCalls(method: Method, code: ApiErrorCode, retryAfterMs?: number): void {
        this.refusalByMethod.set(method, new ApiError(code, retryAfterMs))
    }

    acceptCalls(method: Method): void {
        this.refusalByMethod.delete(method)
    }

    protected async handleCall<Result>(call: ApiCall, respond: () => Result | ApiError): Promise<Result> {
        const response = this.network.isOnline ? (this.refusalByMethod.get(call.method) ?? respond()) : new ApiError("noConnection")
        const delayMs = this.delayMsByMethod.get(call.method) ?? 0

        this.calls.push({ ...call, time: Date.now(), isAccepted: !(response instanceof ApiError) })

        if (delayMs > 0) {
            await new Promise<void>((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)))
        }

        if (delayMs >= REQUEST_TIMEOUT_MS) {
            throw new ApiError("timeout")
        }

        if (response instanceof ApiError) {
            throw response
        }

        return response
    }
}
