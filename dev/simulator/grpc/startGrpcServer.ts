import { Code, ConnectRouter, createConnectRouter } from "@connectrpc/connect"
import { universalRequestFromNodeRequest, universalResponseToNodeResponse } from "@connectrpc/connect-node"
import { CallTarget, DEFAULT_RETRY_AFTER_S, Fault, waitForDelay } from "dev/simulator/faults"
import { addCarListService } from "dev/simulator/grpc/carListService"
import { addCommandServices } from "dev/simulator/grpc/commandServices"
import { addStateService } from "dev/simulator/grpc/stateServices"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { ALL_GROUPS } from "models/carState"
import { once } from "node:events"
import {
    constants,
    createSecureServer,
    createServer,
    Http2ServerRequest,
    Http2ServerResponse,
    Http2Session,
    OutgoingHttpHeaders,
    ServerHttp2Stream
} from "node:http2"
import { AddressInfo } from "node:net"
import { setImmediate } from "node:timers/promises"
import { SecureContextOptions } from "node:tls"

interface GrpcServer {
    port: number
    close(): Promise<void>
}

/** An immediate refusal carries its status in the headers of an HTTP 200. */
const createStatusHeaders = (code: Code): OutgoingHttpHeaders => ({ ":status": 200, "content-type": "application/grpc", "grpc-status": code })

const resetStream = (stream: ServerHttp2Stream): void => stream.close(constants.NGHTTP2_INTERNAL_ERROR)

const sendFault = (stream: ServerHttp2Stream, { response, retryAfterS = DEFAULT_RETRY_AFTER_S }: Fault): void => {
    switch (response) {
        case "unavailable":
            return stream.respond(createStatusHeaders(Code.Unavailable), { endStream: true })
        case "refuse":
            return stream.respond(createStatusHeaders(Code.PermissionDenied), { endStream: true })
        case "rateLimit":
            stream.respond({ ":status": 429, "retry-after": String(retryAfterS) })
            stream.end("<html>Too Many Requests</html>")
            return
        case "reset":
            return resetStream(stream)
    }
}

/** Pairs each method that `addMethods` adds with the `target` that faults select it by. */
const createRoutes = (target: CallTarget, addMethods: (router: ConnectRouter) => void) => {
    const router = createConnectRouter({ connect: false, grpcWeb: false })

    addMethods(router)

    return router.handlers.map((handler) => ({ target, handler }))
}

export const startGrpcServer = async (host: string, control: SimulatorControl, tls?: SecureContextOptions): Promise<GrpcServer> => {
    const sessions = new Set<Http2Session>()
    const routes = [
        ...createRoutes("cars", (router) => addCarListService(router, control)),
        ...createRoutes("command", (router) => addCommandServices(router, control)),
        ...ALL_GROUPS.flatMap((group) => createRoutes(group, (router) => addStateService(router, control, group)))
    ]

    /** A delay applies to the response, as network latency does: the maker has already read the state or started the command. */
    const handleCall = async (request: Http2ServerRequest, response: Http2ServerResponse): Promise<void> => {
        const { stream } = request
        const route = routes.find(({ handler }) => handler.requestPath === request.url)

        if (route === undefined) {
            return stream.respond(createStatusHeaders(Code.Unimplemented), { endStream: true })
        }

        const { target, handler } = route
        const openStream = { target, reset: () => resetStream(stream) }
        const fault = control.recordCall({ target, method: handler.method.name })
        const delay = waitForDelay(fault)

        control.openStreams.add(openStream)
        stream.once("close", () => control.openStreams.delete(openStream))

        if (fault?.response) {
            request.resume()
            await delay

            return sendFault(stream, fault)
        }

        // Calls that arrive together start their delays before any of them is processed.
        await setImmediate()

        const result = await handler(universalRequestFromNodeRequest(request, response, undefined, undefined))

        await delay
        await universalResponseToNodeResponse(result, response)
    }

    const settings = { maxConcurrentStreams: 100 }
    const server = tls ? createSecureServer({ ...tls, settings }) : createServer({ settings })

    server.on("request", (request, response) => {
        // Writing fails when the client has already cancelled the call.
        handleCall(request, response).catch(() => resetStream(request.stream))
    })
    server.on("session", (session) => {
        sessions.add(session)
        session.once("close", () => sessions.delete(session))
    })
    await once(server.listen(0, host), "listening")

    return {
        port: (server.address() as AddressInfo).port,
        close: async () => {
            sessions.forEach((session) => session.destroy())
            await new Promise((resolve) => server.close(resolve))
        }
    }
}
