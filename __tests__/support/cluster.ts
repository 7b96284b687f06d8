import { cleanUpAfterTest, createClient, signIn } from "__tests__/support/backend"
import { DEFAULT_READINGS } from "dev/car/fixtures"
import { startServer } from "dev/server/startBackend"
import { startSimulator } from "dev/simulator/startSimulator"
import { randomBytes, randomUUID } from "node:crypto"
import { once } from "node:events"
import { connect, createServer } from "node:net"

const DEFAULT_REDIS_PORT = 6379
/** A test can end during an outage, with writes that a stopping server waits for. */
const SHUTDOWN_TIMEOUT_MS = 3000

export const VIN = "YSMTEST0000000099"

/** Relays TCP to `REDIS_URL`, so that a test can read what the servers send, and cause an outage without stopping Redis. */
const startRedisProxy = async () => {
    const redisUrl = new URL(process.env.REDIS_URL)
    const proxyUrl = new URL(redisUrl)
    const sockets = new Set()
    const sentChunks = []
    let mode = "relay"
    let lostReplyText

    const server = createServer((client) => {
        const upstream = connect(redisUrl.port || DEFAULT_REDIS_PORT, redisUrl.hostname)

        const relayData = (source, destination) => {
            sockets.add(source)
            source.on("data", (chunk) => (mode === "reset" ? source.destroy() : mode === "relay" && destination.write(chunk)))
            source.on("error", () => destination.destroy()).on("close", () => destination.destroy())
        }

        client.on("data", (chunk) => {
            sentChunks.push(chunk)

            if (lostReplyText !== undefined && chunk.includes(lostReplyText)) {
                lostReplyText = undefined
                upstream.prependListener("data", () => client.destroy())
            }
        })
        relayData(client, upstream)
        relayData(upstream, client)
    })

    /** `reset` breaks every connection, `ignore` discards its data, and `relay` ends the outage. */
    const setMode = (newMode) => {
        mode = newMode

        if (mode === "reset") {
            sockets.forEach((socket) => socket.destroy())
        }
    }

    /** Redis executes the next command that contains `text`, and the connection breaks before the reply. */
    const loseReplyTo = (text) => {
        lostReplyText = text
    }

    await once(server.listen(0, "127.0.0.1"), "listening")
    proxyUrl.host = `127.0.0.1:${server.address().port}`
    cleanUpAfterTest(() => {
        setMode("reset")
        server.close()
    })

    return { url: proxyUrl.href, setMode, loseReplyTo, getSentText: () => Buffer.concat(sentChunks).toString() }
}

/**
 * Starts the simulator and two servers that share only Redis. `first` and `second` each have a client of the same session.
 * The account and the key are new each time, so tests share no Redis key and need no empty database.
 * `timings` and `logStream` apply to `first`.
 */
export const startCluster = async ({ timings: timingOverrides, logStream } = {}) => {
    const timings = { clusterShutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS, ...timingOverrides }
    const { control, serverEnvironment, close } = await startSimulator()
    const redis = await startRedisProxy()
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() }
    const environment = { ...serverEnvironment, REDIS_URL: redis.url, TOKEN_ENCRYPTION_KEY: randomBytes(32).toString("base64") }
    const servers = [
        await startServer({ environment, timings, logStream }),
        await startServer({ environment, timings: { clusterShutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS } })
    ]

    cleanUpAfterTest(close)
    servers.forEach((server) => cleanUpAfterTest(server.close))
    control.setAccount({ ...credentials, cars: [{ vin: VIN, modelName: "Polestar 4", readings: DEFAULT_READINGS }] })
    control.setCommandBehavior({ delayMs: 0 })

    const { tokens } = await signIn(servers[1].serverUrl, credentials)
    const [first, second] = servers.map((server) => ({ ...server, ...createClient(server.serverUrl, tokens) }))

    return { control, redis, credentials, first, second }
}
