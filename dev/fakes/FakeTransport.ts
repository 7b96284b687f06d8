import { StateGroup } from "models/carState"
import { CommandRequest } from "models/command"
import { StationSearch } from "models/station"
import { EpochMs, SECOND_MS } from "models/time"
import { Api, ServerTimeListener } from "services/api/Api"
import { ApiError, ApiErrorCode } from "services/api/ApiError"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"
import { Disposer } from "utils/types"

type Method = keyof Api

export interface ApiCall {
    method: Method
    token?: string
    vin?: string
    /** Absent in a full sync. */
    groups?: StateGroup[]
    request?: CommandRequest
    search?: StationSearch
}

type RecordedCall = ApiCall & { time: EpochMs; isAccepted: boolean }

/** The connection to `FakeApi`. It records each call, and can delay or refuse the calls of a method. */
export class FakeTransport {
    /** Oldest first. */
    calls: RecordedCall[] = []
    /** How far `Date.now()`, the phone's clock, is ahead of the server's. */
    phoneClockErrorMs = 0
    private readonly timeListeners = new Set<ServerTimeListener>()
    private readonly delayMsByMethod = new Map<Method, number>()
    private readonly refusalByMethod = new Map<Method, ApiError>()

    constructor(private readonly network: { isOnline: boolean }) {}

    getServerTime(): EpochMs {
        return Date.now() - this.phoneClockErrorMs
    }

    subscribeToServerTime(listener: ServerTimeListener): Disposer {
        this.timeListeners.add(listener)

        return () => this.timeListeners.delete(listener)
    }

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
        const requestedAt = Date.now()
        const { isOnline } = this.network
        const response = isOnline ? (this.refusalByMethod.get(call.method) ?? respond()) : new ApiError("noConnection")
        const delayMs = this.delayMsByMethod.get(call.method) ?? 0

        this.calls.push({ ...call, time: requestedAt, isAccepted: !(response instanceof ApiError) })

        if (delayMs > 0) {
            await new Promise<void>((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)))
        }

        if (delayMs >= REQUEST_TIMEOUT_MS) {
            throw new ApiError("timeout")
        }

        if (isOnline) {
            const serverTime = Math.floor(this.getServerTime() / SECOND_MS) * SECOND_MS

            this.timeListeners.forEach((listener) => listener({ serverTime, requestedAt, respondedAt: Date.now() }))
        }

        if (response instanceof ApiError) {
            throw response
        }

        return response
    }
}
