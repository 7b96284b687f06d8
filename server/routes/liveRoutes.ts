import { WebsocketPluginOptions } from "@fastify/websocket"
import { FastifyRequest } from "fastify"
import { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { CarStateUpdate, StateGroup } from "models/carState"
import { SECOND_MS } from "models/time"
import { MAX_LIVE_CONNECTIONS_PER_ACCOUNT, MAX_PAYLOAD_BYTES } from "server/limits"
import { createTimeoutError } from "server/polestar/runWithTimeout"
import { countRead } from "server/rateLimits/countRequest"
import { LiveConnection } from "server/routes/LiveConnection"
import { carParamsSchema } from "server/routes/parameters"
import { RouteDependencies } from "server/routes/RouteDependencies"
import { ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

const GOING_AWAY_CLOSE_CODE = 1001
const TOO_MANY_CONNECTIONS_CLOSE_CODE = 4429
/** Phones that reconnect all at once would delay the other processes' streams. */
const CLUSTER_CLOSE_DURATION_MS = 60 * SECOND_MS
const MAX_CLOSE_INTERVAL_MS = 60

export const WEBSOCKET_OPTIONS: WebsocketPluginOptions = {
    options: { maxPayload: MAX_PAYLOAD_BYTES },
    // The default handler terminates the socket, which discards the close code that `ws` sends for a protocol error.
    errorHandler: (error, _socket, request) => request.log.info({ name: error.name }, "WebSocket protocol error"),
    // `addLiveRoutes` closes its connections itself, with a close code.
    preClose: async () => undefined
}

/** By default, a request that a proxy has stripped of its `Upgrade` header gets an empty 404. */
const requireUpgrade = async (request: FastifyRequest): Promise<void> => {
    if (!request.ws) {
        throw new ServerError("invalidRequest", "Expected a WebSocket upgrade; a proxy must forward the Upgrade and Connection headers")
    }
}

const closeForShutdown = (connections: LiveConnection[], maxDurationMs: number): void => {
    const intervalMs = Math.min(maxDurationMs / connections.length, MAX_CLOSE_INTERVAL_MS)

    connections.forEach((connection, index) => setTimeout(() => connection.close(GOING_AWAY_CLOSE_CODE, "serverShutdown"), index * intervalMs))
}

export const addLiveRoutes: FastifyPluginAsyncZod<RouteDependencies> = async (server, dependencies) => {
    const { polestar, sessions, commands, sharedState, isClustered, timings, metrics } = dependencies
    const connections = new Set<LiveConnection>()
    const connectionsByAccount = new Map<string, Set<LiveConnection>>()

    const enforceConnectionLimit = (connection: LiveConnection, accountId: string): void => {
        const accountConnections = connectionsByAccount.get(accountId) ?? new Set()

        if (accountConnections.size >= MAX_LIVE_CONNECTIONS_PER_ACCOUNT) {
            connection.close(TOO_MANY_CONNECTIONS_CLOSE_CODE, "tooManyLiveConnections")
            return
        }

        connectionsByAccount.set(accountId, accountConnections.add(connection))
        connection.onClose(() => {
            accountConnections.delete(connection)

            if (accountConnections.size === 0) {
                connectionsByAccount.delete(accountId)
            }
        })
    }

    const relayCarUpdates = async (connection: LiveConnection, session: Session, vin: string): Promise<void> => {
        connection.scheduleCloseWithError(session.expiresAt - Date.now(), new ServerError("invalidToken", "The token expired"))
        connection.onClose(sessions.subscribeToEnd(session.sessionId, (error) => connection.closeWithError(error)))
        await countRead(sharedState, session, vin)
        await polestar.cars.getCar(session, vin)

        const cancelReadyTimeout = connection.scheduleCloseWithError(timings.makerCallTimeoutMs, createTimeoutError(timings.makerCallTimeoutMs))

        const onConnect = (): void => {
            cancelReadyTimeout()
            connection.sendMessage({ type: "ready" })
            connection.onClose(commands.subscribe(session.accountId, vin, (command) => connection.sendMessage({ type: "command", command })))
        }
        const onUpdate = (state: CarStateUpdate): void => connection.sendMessage({ type: "state", state })
        const onStreamingGroups = (groups: StateGroup[]): void => connection.sendMessage({ type: "streaming", groups })

        await polestar.stateStreamer.streamState(session, vin, { onConnect, onUpdate, onStreamingGroups }, connection.signal)
    }

    server.get("/cars/:vin/live", { websocket: true, preHandler: requireUpgrade, schema: { params: carParamsSchema } }, async (socket, request) => {
        const connection = new LiveConnection(socket, timings, request.log)

        connections.add(connection)
        metrics.liveConnections.inc()
        connection.onClose(() => {
            connections.delete(connection)
            metrics.liveConnections.dec()
        })

        try {
            const session = await sessions.verifyAccessToken(await connection.receiveAccessToken())

            enforceConnectionLimit(connection, session.accountId)

            if (!connection.signal.aborted) {
                await relayCarUpdates(connection, session, request.params.vin)
            }
        } catch (error) {
            connection.closeWithError(error)
        }
    })

    server.addHook("preClose", async () => closeForShutdown([...connections], isClustered ? CLUSTER_CLOSE_DURATION_MS : 0))
}
