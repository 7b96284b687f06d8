import websocket from "@fastify/websocket"
import fastify, { FastifyInstance } from "fastify"
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod"
import { SECOND_MS } from "models/time"
import { CommandRegistry } from "server/commands/CommandRegistry"
import { Config } from "server/config"
import { drainRequestsOnClose } from "server/drainRequestsOnClose"
import { DEFAULT_TIMINGS, MAX_PAYLOAD_BYTES, Timings } from "server/limits"
import { createLogOptions, logResponse, LogStream } from "server/logging"
import { Metrics } from "server/metrics/Metrics"
import { serveMetrics } from "server/metrics/serveMetrics"
import { createPolestar } from "server/polestar/createPolestar"
import { SignInLimiter } from "server/rateLimits/SignInLimiter"
import { addAuthRoutes } from "server/routes/authRoutes"
import { requireSession } from "server/routes/authentication"
import { addCarRoutes } from "server/routes/carRoutes"
import { addCommandRoutes } from "server/routes/commandRoutes"
import { addHealthRoutes } from "server/routes/healthRoutes"
import { addLiveRoutes, WEBSOCKET_OPTIONS } from "server/routes/liveRoutes"
import { RouteDependencies } from "server/routes/RouteDependencies"
import { sendError } from "server/routes/sendError"
import { ServerError } from "server/ServerError"
import { SessionService } from "server/session/SessionService"
import { TokenCipher } from "server/session/TokenCipher"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { MemoryState } from "server/sharedState/MemoryState"
import { RedisState } from "server/sharedState/RedisState"
import { loadStationIndex } from "server/stations/loadStationIndex"

const REQUEST_UPLOAD_TIMEOUT_MS = 15 * SECOND_MS

export interface ServerOptions {
    timings?: Partial<Timings>
    /** Defaults to standard output. */
    logStream?: LogStream
    /** Once it aborts, the readiness check fails. */
    shutdownSignal?: AbortSignal
}

const closeDependenciesOnClose = (server: FastifyInstance, dependencies: RouteDependencies): void => {
    const { polestar, sessions, tasks, sharedState, isClustered, timings } = dependencies
    let deadline = 0

    server.addHook("preClose", async () => {
        // Without Redis, no process could read the tasks' results.
        deadline = Date.now() + (isClustered ? timings.clusterShutdownTimeoutMs : 0)
    })
    server.addHook("onClose", async () => {
        await tasks.close(deadline)
        sessions.close()
        polestar.close()
        await sharedState.close()
    })
}

/** Builds the server without listening. Rejects when `config.stationsFile` is not a usable export. */
export const createServer = async (config: Config, options: ServerOptions = {}): Promise<FastifyInstance> => {
    const stationIndex = config.stationsFile === undefined ? undefined : await loadStationIndex(config.stationsFile)
    const timings = { ...DEFAULT_TIMINGS, ...options.timings }
    const server = fastify({
        ...createLogOptions(options.logStream),
        bodyLimit: MAX_PAYLOAD_BYTES,
        requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
        trustProxy: config.trustedProxies,
        frameworkErrors: sendError
    })
    const sharedState = config.redisUrl === undefined ? new MemoryState() : await RedisState.connect(config.redisUrl, server.log)
    const metrics = new Metrics(sharedState)
    const polestar = createPolestar(config.polestar, {
        sharedState,
        timings,
        log: server.log,
        retriesReads: true,
        onCall: (call) => metrics.recordMakerCall(call)
    })
    const tasks = new BackgroundTasks()
    const sessions = new SessionService(polestar.identity, new TokenCipher(config.tokenEncryptionKeys), sharedState, tasks, timings, server.log)
    const signInLimiter = new SignInLimiter(sharedState, config.tokenEncryptionKeys[0])
    const commands = new CommandRegistry(polestar.commands, sharedState, tasks, timings, metrics)
    const isClustered = config.redisUrl !== undefined
    const dependencies: RouteDependencies = {
        polestar,
        sessions,
        signInLimiter,
        sharedState,
        isClustered,
        tasks,
        commands,
        stationIndex,
        timings,
        metrics,
        shutdownSignal: options.shutdownSignal
    }

    if (config.metricsAddress !== undefined) {
        serveMetrics(server, metrics.registry, config.metricsAddress)
    }

    server.removeContentTypeParser("text/plain")
    server.setValidatorCompiler(validatorCompiler)
    server.setSerializerCompiler(serializerCompiler)
    server.setErrorHandler(sendError)
    server.setNotFoundHandler(() => {
        throw new ServerError("routeNotFound", "No route matches this method and path")
    })

    // Fastify's hooks do not run for a malformed URL or during a shutdown.
    server.server.prependListener("request", (_request, response) => response.setHeader("cache-control", "no-store"))
    server.addHook("onResponse", logResponse)
    server.addHook("onResponse", async (_request, reply) => metrics.recordResponse(reply))
    closeDependenciesOnClose(server, dependencies)
    drainRequestsOnClose(server)

    await server.register(websocket, WEBSOCKET_OPTIONS)
    await server.register(addLiveRoutes, dependencies)
    await server.register(addAuthRoutes, dependencies)
    await server.register(async (authenticatedScope) => {
        requireSession(authenticatedScope, sessions)
        await authenticatedScope.register(addCarRoutes, dependencies)
        await authenticatedScope.register(addCommandRoutes, dependencies)
    })
    await server.register(addHealthRoutes, dependencies)

    return server
}
