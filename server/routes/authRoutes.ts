import { normalizeIP } from "@fastify/rate-limit"
import { FastifyRequest } from "fastify"
import { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { credentialsSchema, refreshRequestSchema, Tokens, tokensSchema } from "models/auth"
import { FAILED_SIGN_INS_PER_ACCOUNT, FAILED_SIGN_INS_PER_ADDRESS } from "server/limits"
import { createRateLimiter, RateLimiter } from "server/routes/createRateLimiter"
import { RouteDependencies } from "server/routes/RouteDependencies"
import { hasErrorCode } from "server/ServerError"

/** Counts the attempt first, so that concurrent attempts cannot exceed the limit. Only a rejected password stays counted. */
const limitFailedSignIns = async (limiter: RateLimiter, request: FastifyRequest, signIn: () => Promise<Tokens>): Promise<Tokens> => {
    let isPasswordRejected = false

    await limiter.incrementCount(request)

    try {
        return await signIn()
    } catch (error) {
        isPasswordRejected = hasErrorCode(error, "invalidCredentials")
        throw error
    } finally {
        if (!isPasswordRejected) {
            await limiter.decrementCount(request)
        }
    }
}

export const addAuthRoutes: FastifyPluginAsyncZod<RouteDependencies> = async (server, { sessions }) => {
    const addressLimiter = createRateLimiter(server, {
        limit: FAILED_SIGN_INS_PER_ADDRESS,
        errorCode: "tooManySignInAttempts",
        counterName: "failed sign-ins per address",
        getKey: (request) => normalizeIP(request.ip)
    })
    const accountLimiter = createRateLimiter(server, {
        limit: FAILED_SIGN_INS_PER_ACCOUNT,
        errorCode: "tooManySignInAttempts",
        counterName: "failed sign-ins per account",
        getKey: (request) => credentialsSchema.parse(request.body).email
    })

    server.post("/auth/sign-in", { schema: { body: credentialsSchema, response: { 200: tokensSchema } } }, (request) =>
        limitFailedSignIns(addressLimiter, request, () => limitFailedSignIns(accountLimiter, request, () => sessions.signIn(request.body)))
    )

    server.post("/auth/refresh", { schema: { body: refreshRequestSchema, response: { 200: tokensSchema } } }, (request) =>
        sessions.refreshTokens(request.body.refreshToken)
    )

    server.post("/auth/sign-out", { schema: { body: refreshRequestSchema } }, async (request, reply) => {
        await sessions.signOut(request.body.refreshToken)

        return reply.status(204).send()
    })
}
