import { EpochMs, SECOND_MS } from "models/time"
import { Api, ServerTimeListener } from "services/api/Api"
import { ApiError } from "services/api/ApiError"
import { readErrorCode } from "services/api/readErrorCode"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS

/** The part of `fetch` that the client uses. */
export type FetchFunction = (
    url: string,
    init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal }
) => Promise<Response>

/** A request with a `body` is a POST; any other is a GET. */
interface RequestOptions {
    accessToken?: string
    body?: object
}

/** Each request method resolves the body of a successful response, and rejects with an `ApiError` otherwise. */
interface HttpClient extends Pick<Api, "subscribeToServerTime"> {
    requestText(path: string, options: RequestOptions): Promise<string>
    requestJson<Body>(path: string, schema: z.ZodType<Body>, options: RequestOptions): Promise<Body>
}

export const createHttpClient = (baseUrl: string, fetchFunction: FetchFunction): HttpClient => {
    const timeListeners = new Set<ServerTimeListener>()

    const subscribeToServerTime: HttpClient["subscribeToServerTime"] = (listener) => {
        timeListeners.add(listener)

        return () => timeListeners.delete(listener)
    }

    const reportServerTime = (response: Response, requestedAt: EpochMs): void => {
        const serverTime = Date.parse(response.headers.get("Date") ?? "")

        if (!Number.isNaN(serverTime)) {
            timeListeners.forEach((listener) => listener({ serverTime, requestedAt, respondedAt: Date.now() }))
        }
    }

    const fetchWithTimeout = async (path: string, { accessToken, body }: RequestOptions): Promise<{ response: Response; text: string }> => {
        const controller = new AbortController()
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)

        try {
            const response = await fetchFunction(baseUrl + path, {
                method: body ? "POST" : "GET",
                headers: { ...(body && { "Content-Type": "application/json" }), ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
                body: body && JSON.stringify(body),
                signal: controller.signal
            })

            return { response, text: await response.text() }
        } catch {
            throw new ApiError(controller.signal.aborted ? "timeout" : "noConnection")
        } finally {
            clearTimeout(timer)
        }
    }

    const requestText: HttpClient["requestText"] = async (path, options) => {
        const requestedAt = Date.now()
        const { response, text } = await fetchWithTimeout(path, options)

        reportServerTime(response, requestedAt)

        if (!response.ok) {
            const retryAfterMs = Number(response.headers.get("Retry-After")) * SECOND_MS

            throw new ApiError(readErrorCode(response.status, text), retryAfterMs || undefined)
        }

        return text
    }

    const requestJson: HttpClient["requestJson"] = async (path, schema, options) => {
        const body = parseJson(await requestText(path, options), schema)

        if (body === null) {
            throw new ApiError("invalidResponse")
        }

        return body
    }

    return { requestText, requestJson, subscribeToServerTime }
}
