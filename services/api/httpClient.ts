import { errorResponseSchema } from "models/errorCode"
import { SECOND_MS } from "models/time"
import { ApiError } from "services/api/ApiError"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS

/** A request with a `body` is a POST; any other is a GET. */
interface RequestOptions {
    accessToken?: string
    body?: object
}

const fetchWithTimeout = async (url: string, { accessToken, body }: RequestOptions): Promise<{ response: Response; text: string }> => {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)

    try {
        const response = await fetch(url, {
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

/** Resolves the body of a successful response, and rejects with an `ApiError` otherwise. */
export const requestText = async (url: string, options: RequestOptions): Promise<string> => {
    const { response, text } = await fetchWithTimeout(url, options)

    if (!response.ok) {
        const retryAfterMs = Number(response.headers.get("Retry-After")) * SECOND_MS

        throw new ApiError(parseJson(text, errorResponseSchema)?.code ?? "invalidResponse", retryAfterMs || undefined)
    }

    return text
}

export const requestJson = async <Body>(url: string, schema: z.ZodType<Body>, options: RequestOptions): Promise<Body> => {
    const body = parseJson(await requestText(url, options), schema)

    if (body === null) {
        throw new ApiError("invalidResponse")
    }

    return body
}
