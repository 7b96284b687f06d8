import { Code } from "@connectrpc/connect"
import { connectNodeAdapter } from "@connectrpc/connect-node"
import { CallTarget, DEFAULT_RETRY_AFTER_S } from "dev/simulator/faults"
import { addCarListService } from "dev/simulator/grpc/carListService"
import { addCommandServices } from "dev/simulator/grpc/commandServices"
import { addStateServices } from "dev/simulator/grpc/stateServices"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { once } from "node:events"
import { constants, createServer, Http2ServerRequest, Http2ServerResponse, Http2Session } from "node:http2"
import { AddressInfo } from "node:net"

/** Any other method is a command. */
const TARGET_BY_METHOD: Record<string, CallTarget> = {
    GetMyCars: "cars",
    GetLatestBattery: "battery",
    GetBattery: "battery",
    GetTargetSoc: "chargeLimit",
    GetLatestExterior: "exterior",
    GetExterior: "exterior",
    GetLatestParkingClimatization: "climate",
    GetParkingClimatization: "climate",
    GetHealth: "health",
    GetOdometer: "odometer",
    GetLastKnownLocation: "location",
    GetLastParkedLocation: "location",
    StreamLastKnownLocations: "location",
    GetLatestAvailability: "availability",
    GetAvailability: "availability"
}

interface GrpcServer {
    port: number
    close(): Promise<void>
}

/** An immediate refusal carries its status in the headers of an HTTP 200. */
const sendStatus = ({ stream }: Http2ServerResponse, code: Code): void =>
    stream.respond({ ":status": 200, "content-type": "application/grpc", "grpc-status": code }, { endStream: true })

export const startGrpcServer = async (host: string, control: SimulatorControl): Promise<GrpcServer> => {
    const sessions = new Set<Http2Session>()
    const handleCall = connectNodeAdapter({
        connect: false,
        grpcWeb: false,
        routes: (router) => [addCarListService, addStateServices, addCommandServices].forEach((addServices) => addServices(router, control))
    })

    const handleRequest = async (request: Http2ServerRequest, response: Http2ServerResponse): Promise<unknown> => {
        const { stream } = request
        const method = request.url.slice(request.url.lastIndexOf("/") + 1)
        const openStream = { target: TARGET_BY_METHOD[method] ?? "command", reset: () => stream.close(constants.NGHTTP2_INTERNAL_ERROR) }

        control.openStreams.add(openStream)
        stream.once("close", () => control.openStreams.delete(openStream))

        const fault = await control.admitCall({ target: openStream.target, method })

        switch (stream.closed ? "ignore" : fault?.response) {
            case "unavailable":
                return sendStatus(response, Code.Unavailable)
            case "refuse":
                return sendStatus(response, Code.PermissionDenied)
            case "rateLimit":
                return response.writeHead(429, { "retry-after": String(fault?.retryAfterS ?? DEFAULT_RETRY_AFTER_S) }).end()
            case "reset":
                return openStream.reset()
            case "ignore":
                return undefined
            case undefined:
                return handleCall(request, response)
        }
    }

    const server = createServer({ settings: { maxConcurrentStreams: 100 } }, handleRequest)

    server.on("session", (session) => {
        sessions.add(session)
        session.once("close", () => sessions.delete(session))
    })
    await once(server.listen(0, host), "listening")

    return {
        port: (server.address() as AddressInfo).port,
        close: async () => {
            sessions.forEach((session) => session.destroy())
            await once(server.close(), "close")
        }
    }
}
