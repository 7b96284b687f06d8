import { toRateLimitError } from "server/polestar/RateLimitTracker"
import { ServerError } from "server/ServerError"
import { z } from "zod"

/** Reports any failure that has no more specific code as the maker's fault. */
export const toMakerError = (error: unknown, message: string): ServerError =>
    error instanceof ServerError ? error : new ServerError("makerUnavailable", message, { cause: error })

/** `fetch` that rejects on a rate limit or an outage. */
export const fetchFromMaker = async (url: string | URL, init: RequestInit): Promise<Response> => {
    const response = await fetch(url, init).catch((error: unknown) => {
        throw toMakerError(error, `The request to ${new URL(url).host} failed`)
    })

    if (response.status !== 429 && response.status < 500) {
        return response
    }

    await response.body?.cancel()
    throw response.status === 429
        ? toRateLimitError(response.headers.get("retry-after") ?? "")
        : new ServerError("makerUnavailable", `${new URL(url).host} answered with HTTP ${response.status}`)
}

export const fetchJsonFromMaker = async <Body>(url: string, init: RequestInit, schema: z.ZodType<Body>): Promise<Body> => {
    const response = await fetchFromMaker(url, { ...init, redirect: "error" })

    try {
        return schema.parse(await response.json())
    } catch (error) {
        throw toMakerError(error, `${new URL(url).host} answered with HTTP ${response.status} and an unexpected body`)
    }
}
