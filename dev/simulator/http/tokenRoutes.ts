import { applyFaults } from "dev/simulator/http/applyFaults"
import { AUTHORIZATION_PATH, AuthorizationCodes, FormRoute, selectTarget } from "dev/simulator/http/loginRoutes"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { Grant } from "dev/simulator/TokenIssuer"
import { FastifyInstance } from "fastify"
import { generateKeyPair, SignJWT } from "jose"
import { createHash, randomUUID } from "node:crypto"

const TOKEN_PATH = "/as/token.oauth2"
const REVOCATION_PATH = "/as/revoke_token.oauth2"
const ID_TOKEN_ALGORITHM = "ES256"

const hashText = (text: string): string => createHash("sha256").update(text).digest("base64url")

/** The issuer's metadata, token and revocation endpoints. */
export const addTokenRoutes = (server: FastifyInstance, control: SimulatorControl, codes: AuthorizationCodes): void => {
    const { tokens } = control
    const keyPair = generateKeyPair(ID_TOKEN_ALGORITHM)

    const signIdToken = async ({ email, clientId }: Grant): Promise<string> =>
        new SignJWT({ iss: server.listeningOrigin, aud: clientId, sub: hashText(email) })
            .setProtectedHeader({ alg: ID_TOKEN_ALGORITHM })
            .setIssuedAt()
            .setExpirationTime("5m")
            .sign((await keyPair).privateKey)

    const redeemCode = ({ code = "", code_verifier = "", redirect_uri }: FormRoute["Body"]): Grant | undefined => {
        const authorization = codes.get(code)

        codes.delete(code)

        return authorization?.query.code_challenge === hashText(code_verifier) && authorization.query.redirect_uri === redirect_uri
            ? { grantId: randomUUID(), email: authorization.email, clientId: authorization.query.client_id ?? "" }
            : undefined
    }

    server.get("/.well-known/openid-configuration", { preHandler: applyFaults(control, () => "discovery") }, async () => ({
        issuer: server.listeningOrigin,
        authorization_endpoint: server.listeningOrigin + AUTHORIZATION_PATH,
        token_endpoint: server.listeningOrigin + TOKEN_PATH,
        revocation_endpoint: server.listeningOrigin + REVOCATION_PATH,
        id_token_signing_alg_values_supported: [ID_TOKEN_ALGORITHM]
    }))

    server.post<FormRoute>(
        TOKEN_PATH,
        { preHandler: applyFaults<FormRoute>(control, ({ body }) => selectTarget(body.client_id, body.refresh_token ? "refresh" : "signIn")) },
        async ({ body }, reply) => {
            const grant = body.grant_type === "refresh_token" ? tokens.redeemRefreshToken(body.refresh_token ?? "") : redeemCode(body)

            if (grant === undefined || grant.clientId !== body.client_id) {
                return reply.status(400).send({ error: "invalid_grant" })
            }

            return {
                access_token: tokens.issueToken("access", grant),
                refresh_token: tokens.issueToken("refresh", grant),
                id_token: await signIdToken(grant),
                token_type: "Bearer",
                expires_in: tokens.accessTokenLifetimeS
            }
        }
    )

    server.post<FormRoute>(
        REVOCATION_PATH,
        { preHandler: applyFaults<FormRoute>(control, ({ body }) => selectTarget(body.client_id, "revoke")) },
        async ({ body }, reply) => {
            tokens.revokeGrant(body.token ?? "")

            return reply.send()
        }
    )
}
