import { FastifyInstance } from "fastify"
import { ServerError } from "server/ServerError"
import { SessionService } from "server/session/SessionService"
import { Session } from "server/session/TokenCipher"

declare module "fastify" {
    interface FastifyRequest {
        /** Set on the routes of a scope that `requireSession` guards. */
        session: Session
    }

    interface FastifyContextConfig {
        /** A route refuses a background token unless it sets this. */
        allowsBackgroundToken?: boolean
    }
}

/** Refuses every request to `scope` that has no valid access token. */
export const requireSession = (scope: FastifyInstance, sessions: SessionService): void => {
    scope.decorateRequest("session")
    scope.addHook("preParsing", async (request) => {
        const accessToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]

        if (accessToken === undefined) {
            throw new ServerError("invalidToken", "The Authorization header holds no bearer token")
        }

        request.session = await sessions.verifyAccessToken(accessToken, request.routeOptions.config)
    })
}
