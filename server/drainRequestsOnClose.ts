import { FastifyInstance } from "fastify"
import { SECOND_MS } from "models/time"
import { once } from "node:events"
import { ServerResponse } from "node:http"
import { setTimeout as sleep } from "node:timers/promises"

/** The app's own request timeout. */
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS

/**
 * Makes `server.close()` end every HTTP connection once the requests in flight are answered.
 * By itself, Node.js keeps waiting for a connection that has sent no request, or that becomes idle during the shutdown.
 */
export const drainRequestsOnClose = (server: FastifyInstance): void => {
    const pendingResponses = new Set<ServerResponse>()

    server.server.on("request", (_request, response) => {
        pendingResponses.add(response)
        response.once("close", () => pendingResponses.delete(response))
    })

    server.addHook("preClose", async () => {
        const responsesSent = Promise.allSettled([...pendingResponses].map((response) => once(response, "close")))

        // Not awaited, because the server stops accepting connections only after this hook.
        Promise.race([responsesSent, sleep(DRAIN_TIMEOUT_MS, undefined, { ref: false })]).then(() => server.server.closeAllConnections())
    })
}
