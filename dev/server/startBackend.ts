import cors from "@fastify/cors"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { startSimulator } from "dev/simulator/startSimulator"
import { FastifyInstance } from "fastify"
import { AddressInfo } from "node:net"
import path from "node:path"
import { parseConfig } from "server/config"
import { createServer, ServerOptions } from "server/createServer"

/** Fixed, so that a restart signs nobody out. It protects only the simulator's tokens. */
export const DEV_ENCRYPTION_KEY = Buffer.alloc(32, "ursa-development").toString("base64")

const STATIONS_FILE = path.join(__dirname, "..", "stations.geojson")
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/
const DISCARDING_LOG_STREAM = { write: () => undefined }

export interface BackendOptions extends ServerOptions {
    /** Each port defaults to 0, a free one. */
    serverPort?: number
    simulatorPort?: number
    /** Overrides the server's environment variables. An empty value unsets one. */
    environment?: Record<string, string>
}

export interface Backend {
    serverUrl: string
    simulatorUrl: string
    control: SimulatorControl
    /** Replaces the server with a new instance on the same port. The simulator keeps running. */
    restartServer(): Promise<void>
    close(): Promise<void>
}

/** Starts the simulator and the real server in this process. The log is discarded by default, and cars change only through `control`. */
export const startBackend = async (options: BackendOptions = {}): Promise<Backend> => {
    const { serverPort = 0, simulatorPort = 0, environment, timings, logStream = DISCARDING_LOG_STREAM } = options
    const simulator = await startSimulator({ port: simulatorPort })

    const startServer = async (port: number): Promise<FastifyInstance> => {
        const config = parseConfig({ ...simulator.serverEnvironment, TOKEN_ENCRYPTION_KEY: DEV_ENCRYPTION_KEY, STATIONS_FILE, ...environment })
        const instance = await createServer(config, { timings, logStream })

        // Only the browser preview needs CORS.
        await instance.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ["date", "retry-after"] })
        await instance.listen({ host: config.host, port })

        return instance
    }

    let server = await startServer(serverPort).catch(async (error: unknown) => {
        await simulator.close()
        throw error
    })
    const { port } = server.server.address() as AddressInfo

    return {
        serverUrl: `http://127.0.0.1:${port}`,
        simulatorUrl: simulator.url,
        control: simulator.control,
        restartServer: async () => {
            await server.close()
            server = await startServer(port)
        },
        close: async () => {
            await Promise.all([server.close(), simulator.close()])
        }
    }
}
