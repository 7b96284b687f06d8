import { cleanUpAfterTest } from "__tests__/support/backend"
import { once } from "node:events"
import { createServer } from "node:http"

/** Starts a loopback HTTP server for responses that the simulator never gives. `getResponse` receives the request's URL. */
export const startStubServer = async (getResponse) => {
    const requestedPaths = []
    const server = createServer((request, response) => {
        const url = new URL(request.url, `http://${request.headers.host}`)
        const { status = 200, headers, body = "" } = getResponse(url)
        const isText = typeof body === "string"

        requestedPaths.push(url.pathname)
        response.writeHead(status, { "content-type": isText ? "text/html" : "application/json", connection: "close", ...headers })
        response.end(isText ? body : JSON.stringify(body))
    })

    await once(server.listen(0, "127.0.0.1"), "listening")
    cleanUpAfterTest(() => server.close().closeAllConnections())

    return { origin: `http://127.0.0.1:${server.address().port}`, requestedPaths }
}
