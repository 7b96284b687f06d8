import { TEST_ACCOUNTS } from "dev/car/fixtures"
import { APP_CLIENT, GRPC_USER_AGENT, IMAGE_API_KEY, WEB_CLIENT } from "dev/simulator/clients"
import { startGrpcServer } from "dev/simulator/grpc/startGrpcServer"
import { applyFaults } from "dev/simulator/http/applyFaults"
import { addControlRoutes } from "dev/simulator/http/controlRoutes"
import { addImageRoutes } from "dev/simulator/http/imageRoutes"
import { addLoginRoutes, AuthorizationCodes } from "dev/simulator/http/loginRoutes"
import { addTokenRoutes } from "dev/simulator/http/tokenRoutes"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import fastify from "fastify"
import { SecureContextOptions } from "node:tls"

const HOST = "127.0.0.1"

interface SimulatorOptions {
    port?: number
    /** A key and a certificate, for 127.0.0.1 (HTTP) and localhost (gRPC). Without them, both interfaces are unencrypted. */
    tls?: SecureContextOptions
}

interface Simulator {
    url: string
    control: SimulatorControl
    /** The environment variables that point the server at this simulator. */
    serverEnvironment: Record<string, string>
    close(): Promise<void>
}

/** Serves the maker's HTTP interfaces on `port`, and its gRPC interface on a free port that discovery announces. Both are on loopback. */
export const startSimulator = async ({ port = 0, tls }: SimulatorOptions = {}): Promise<Simulator> => {
    const control = new SimulatorControl()
    const authorizationCodes: AuthorizationCodes = new Map()
    const grpcServer = await startGrpcServer(HOST, control, tls)
    const httpServer = fastify({ forceCloseConnections: true, https: tls ?? null })
    // grpc-js sends the host as the TLS server name, which cannot be an IP address.
    const grpcHost = tls ? "localhost" : HOST

    TEST_ACCOUNTS.forEach((account) => control.setAccount(account))

    httpServer.addHook("onClose", grpcServer.close)
    httpServer.addContentTypeParser("application/x-www-form-urlencoded", { parseAs: "string" }, (_request, body, done) =>
        done(null, Object.fromEntries(new URLSearchParams(String(body))))
    )
    httpServer.get("/discovery", { preHandler: applyFaults(control, () => "discovery") }, async (request, reply) =>
        request.headers.accept === "application/volvo.cloud.cnepmob.v1+json"
            ? { c3: { grpcHost, grpcPort: grpcServer.port } }
            : reply.status(406).send()
    )
    addLoginRoutes(httpServer, control, authorizationCodes)
    addTokenRoutes(httpServer, control, authorizationCodes)
    addImageRoutes(httpServer, control)
    addControlRoutes(httpServer, control)

    const url = await httpServer.listen({ host: HOST, port })
    const serverEnvironment = {
        POLESTAR_ISSUER_URL: url,
        POLESTAR_LOGIN_URL: url,
        POLESTAR_DISCOVERY_URL: `${url}/discovery`,
        POLESTAR_CLIENT_ID: APP_CLIENT.clientId,
        POLESTAR_REDIRECT_URI: APP_CLIENT.redirectUri,
        POLESTAR_USER_AGENT: GRPC_USER_AGENT,
        POLESTAR_WEB_CLIENT_ID: WEB_CLIENT.clientId,
        POLESTAR_WEB_REDIRECT_URI: WEB_CLIENT.redirectUri,
        POLESTAR_API_URL: url,
        POLESTAR_IMAGE_API_KEY: IMAGE_API_KEY
    }

    return { url, control, serverEnvironment, close: () => httpServer.close() }
}
