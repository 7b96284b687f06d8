import { FastifyPluginAsync } from "fastify"
import { RouteDependencies } from "server/routes/RouteDependencies"

export const addHealthRoutes: FastifyPluginAsync<RouteDependencies> = async (server, { sharedState, shutdownSignal }) => {
    server.get("/health", async () => ({ status: "ok" }))

    // All processes share Redis and the maker, so a 503 for an outage of either would leave none in service.
    server.get("/ready", async (_request, reply) =>
        shutdownSignal?.aborted ? reply.status(503).send({ status: "stopping" }) : { status: sharedState.isAvailable() ? "ready" : "degraded" }
    )
}
