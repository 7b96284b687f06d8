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

interface RunningServer {
    serverUrl: string
    /** Replaces the server with a new instance on the same port. */
    restartServer(): Promise<void>
    close(): Promise<void>
}

export interface Backend extends RunningServer {
    simulatorUrl: string
    control: SimulatorControl
}

/** Starts the real server in this process. `environment` must point it at a simulator. The log is discarded by default. */
export const startServer = async ({
    serverPort = 0,
    environment,
    timings,
    logStream = DISCARDING_LOG_STREAM
}: BackendOptions): Promise<RunningServer> => {
    const startInstance = async (port: number): Promise<FastifyInstance> => {
        const config = parseConfig({ TOKEN_ENCRYPTION_KEY: DEV_ENCRYPTION_KEY, STATIONS_FILE, ...environment })
        const instance = await createServer(config, { timings, logStream })

        // Only the browser preview needs CORS.
        await instance.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ["date", "retry-after"] })
        await instance.listen({ host: config.host, port })

        return instance
    }

    let server = await startInstance(serverPort)
    const { port } = server.server.address() as AddressInfo

    return {
        serverUrl: `http://127.0.0.1:${port}`,
        restartServer: async () => {
            await server.close()
            server = await startInstance(port)
        },
        close: () => server.close()
    }
}

/** Starts the simulator and the real server in this process. Cars change only through `control`. */
export const startBackend = async (options: BackendOptions = {}): Promise<Backend> => {
    const simulator = await startSimulator({ port: options.simulatorPort })
    const environment = { ...simulator.serverEnvironment, ...options.environment }
    const server = await startServer({ ...options, environment }).catch(async (error: unknown) => {
        await simulator.close()
        throw error
    })

    return {
        ...server,
        simulatorUrl: simulator.url,
        control: simulator.control,
        close: async () => {
            await Promise.all([server.close(), simulator.close()])
        }
    }
}
