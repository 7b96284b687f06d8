import { APP_CLIENT, WEB_CLIENT } from "dev/simulator/clients"
import { CallTarget } from "dev/simulator/faults"
import { applyFaults } from "dev/simulator/http/applyFaults"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import { randomUUID } from "node:crypto"

export const AUTHORIZATION_PATH = "/as/authorization.oauth2"
const FORM_PATH = "/realms/polestar/protocol/openid-connect/auth"
const LOGIN_ACTION_PATH = "/realms/polestar/login-actions/authenticate"
const BROKER_CALLBACK_PATH = "/sp/simulator/cb.openid"
const RESUME_PATH = "/as/simulator/resume/as/authorization.ping"

type Fields = Record<string, string | undefined>

export interface FormRoute {
    Querystring: Fields
    Body: Fields
}

/** Each unredeemed code, with its account and the query of its authorization request. */
export type AuthorizationCodes = Map<string, { email: string; query: Fields }>

/** A browser's session at the issuer. `email` is set once the password is accepted. */
interface LoginSession {
    query: Fields
    email?: string
}

/** The web client's calls count as `images`, which is all that Ursa uses it for. */
export const selectTarget = (clientId: string | undefined, appTarget: CallTarget): CallTarget =>
    clientId === WEB_CLIENT.clientId ? "images" : appTarget

const readCookie = (request: FastifyRequest, name: string): string =>
    new URLSearchParams(request.headers.cookie?.replaceAll("; ", "&")).get(name) ?? ""

/** Like the maker's page, it holds a JavaScript literal with trailing commas and escaped URLs. */
const sendPage = (reply: FastifyReply, pageId: string, errorSummary?: string): FastifyReply => {
    const loginAction = `${reply.server.listeningOrigin}${LOGIN_ACTION_PATH}?session_code=${randomUUID()}&amp;execution=password`
    const message = errorSummary ? `"message": { "summary": "${errorSummary}", "type": "error", },` : ""

    return reply.type("text/html").send(`<!doctype html><script>
        const kcContext = { "pageId": "${pageId}", ${message} "url": { "loginAction": "${loginAction.replaceAll("/", "\\/")}", }, };
    </script>`)
}

/** The browser's part of a sign-in: the issuer delegates the password form to Keycloak, then redirects to the client with a code. */
export const addLoginRoutes = (server: FastifyInstance, control: SimulatorControl, codes: AuthorizationCodes): void => {
    const sessionsById = new Map<string, LoginSession>()
    const options = { preHandler: applyFaults<FormRoute>(control, ({ query }) => selectTarget(query.client_id, "signIn")) }

    const redirectToClient = (reply: FastifyReply, email: string, query: Fields): FastifyReply => {
        if (control.findAccount(email)?.requiredStep === "issuerTerms") {
            return reply.redirect(`${query.redirect_uri}?uid=${randomUUID()}`)
        }

        const code = randomUUID()

        codes.set(code, { email, query })

        return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state ?? "" })}`)
    }

    server.get<FormRoute>(AUTHORIZATION_PATH, options, async (request, reply) => {
        const { query } = request
        const client = [APP_CLIENT, WEB_CLIENT].find(({ clientId }) => clientId === query.client_id)
        const signedInEmail = sessionsById.get(readCookie(request, "PF"))?.email

        if (!client || client.redirectUri !== query.redirect_uri || query.response_type !== "code" || query.code_challenge_method !== "S256") {
            return reply.status(400).send("Invalid client_id, redirect_uri, response_type or code_challenge_method")
        }

        if (signedInEmail) {
            return redirectToClient(reply, signedInEmail, query)
        }

        const sessionId = randomUUID()

        sessionsById.set(sessionId, { query })

        return reply.header("set-cookie", `PF=${sessionId}; Path=/as; HttpOnly`).redirect(`${server.listeningOrigin}${FORM_PATH}?state=${sessionId}`)
    })

    server.get<FormRoute>(FORM_PATH, options, async ({ query }, reply) =>
        sendPage(reply.header("set-cookie", `AUTH_SESSION_ID=${query.state}; Path=/realms/polestar/; HttpOnly`), "login")
    )

    server.post<FormRoute>(LOGIN_ACTION_PATH, options, async (request, reply) => {
        const session = sessionsById.get(readCookie(request, "AUTH_SESSION_ID"))
        const account = control.findAccount(request.body.username ?? "")

        if (session === undefined || request.query.execution !== "password") {
            return sendPage(reply, "login-page-expired")
        }

        if (account === undefined || account.password !== request.body.password) {
            return sendPage(reply, "login", "Invalid username or password.")
        }

        if (account.requiredStep !== undefined && account.requiredStep !== "issuerTerms") {
            return sendPage(reply, account.requiredStep)
        }

        session.email = account.email

        // This code and state belong to the exchange between the two servers, not to the client.
        return reply.redirect(`${server.listeningOrigin}${BROKER_CALLBACK_PATH}?code=${randomUUID()}&state=${randomUUID()}`)
    })

    server.get<FormRoute>(BROKER_CALLBACK_PATH, options, async (_request, reply) => reply.redirect(RESUME_PATH))

    server.get<FormRoute>(RESUME_PATH, options, async (request, reply) => {
        const session = sessionsById.get(readCookie(request, "PF"))

        return session?.email ? redirectToClient(reply, session.email, session.query) : reply.status(400).send("No authenticated session")
    })
}
