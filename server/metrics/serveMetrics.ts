import fastify, { FastifyInstance } from "fastify"
import { collectDefaultMetrics, Registry } from "prom-client"
import { ListenAddress } from "server/config"

/** Serves `registry` on a port of its own while `server` runs, so that the public proxy cannot expose it. */
export const serveMetrics = (server: FastifyInstance, registry: Registry, address: ListenAddress): void => {
    const metricsServer = fastify({ forceCloseConnections: true })

    collectDefaultMetrics({ register: registry })
    metricsServer.get("/metrics", async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()))
    server.addHook("onReady", async () => server.log.info(`Metrics at ${await metricsServer.listen(address)}/metrics`))
    server.addHook("onClose", () => metricsServer.close())
}
