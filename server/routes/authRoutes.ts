import { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { credentialsSchema, refreshRequestSchema, tokensSchema } from "models/auth"
import { getRequestTimeoutMs } from "server/limits"
import { getAddressKey } from "server/rateLimits/getAddressKey"
import { RouteDependencies } from "server/routes/RouteDependencies"

export const addAuthRoutes: FastifyPluginAsyncZod<RouteDependencies> = async (server, { sessions, signInLimiter, timings }) => {
    server.post("/auth/sign-in", { schema: { body: credentialsSchema, response: { 200: tokensSchema } } }, ({ body, ip }) => {
        const deadline = Date.now() + getRequestTimeoutMs(timings)

        return signInLimiter.runAttempt(body.email, getAddressKey(ip), deadline, () => sessions.signIn(body, deadline))
    })

    server.post("/auth/refresh", { schema: { body: refreshRequestSchema, response: { 200: tokensSchema } } }, ({ body }) =>
        sessions.refreshTokens(body)
    )

    server.post("/auth/sign-out", { schema: { body: refreshRequestSchema } }, async ({ body }, reply) => {
        await sessions.signOut(body)

        return reply.status(204).send()
    })
}
