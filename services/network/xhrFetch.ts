import { FetchFunction } from "services/api/httpClient"

const parseHeaders = (headerLines: string): [string, string][] =>
    [...headerLines.matchAll(/^([^:\s]+): (.*)$/gm)].map(([, name = "", value = ""]) => [name, value])

/**
 * React Native's `fetch` settles in a timer. While CarPlay keeps the app active, timers follow the phone's display
 * and stop when its screen is off. XMLHttpRequest events need no timer.
 */
export const xhrFetch: FetchFunction = (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
        const request = new XMLHttpRequest()

        request.open(method, url)
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value))

        request.onload = () =>
            resolve(new Response(request.responseText || null, { status: request.status, headers: parseHeaders(request.getAllResponseHeaders()) }))
        request.onerror = () => reject(new Error("XMLHttpRequest failed"))
        request.onabort = () => reject(new Error("XMLHttpRequest was aborted"))
        request.ontimeout = () => reject(new Error("XMLHttpRequest timed out"))
        signal.addEventListener("abort", () => request.abort())

        request.send(body)
    })
