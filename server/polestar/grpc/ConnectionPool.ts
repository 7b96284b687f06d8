import { Transport } from "@connectrpc/connect"
import { compressionGzip, createGrpcTransport, Http2SessionManager } from "@connectrpc/connect-node"
import { MINUTE_MS, SECOND_MS } from "models/time"
import { cacheDiscovery, DISCOVERY_TIMEOUT_MS } from "server/polestar/cacheDiscovery"
import { fetchJsonFromMaker } from "server/polestar/fetchFromMaker"
import { z } from "zod"

/** The maker allows 100 concurrent streams per connection; a further call would wait behind live streams that never end. */
const MAX_CALLS_PER_CONNECTION = 100
const MAX_MESSAGE_BYTES = 1024 * 1024
/** Streams of a sleeping car are silent, so only a PING detects a lost connection. */
const KEEPALIVE_OPTIONS = { pingIntervalMs: 30 * SECOND_MS, pingTimeoutMs: 5 * SECOND_MS, idleConnectionTimeoutMs: 5 * MINUTE_MS }

const discoverySchema = z.object({ c3: z.object({ grpcHost: z.string().min(1), grpcPort: z.int() }) })

interface Connection {
    baseUrl: string
    sessionManager: Http2SessionManager
    transport: Transport
    callCount: number
}

export interface Lease {
    transport: Transport
    release(): void
}

/** The gRPC host uses TLS exactly when the discovery service does. */
const discoverBaseUrl = async (discoveryUrl: string): Promise<string> => {
    const init = { headers: { accept: "application/volvo.cloud.cnepmob.v1+json" }, signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) }
    const { c3 } = await fetchJsonFromMaker(discoveryUrl, init, discoverySchema)

    return `${new URL(discoveryUrl).protocol}//${c3.grpcHost}:${c3.grpcPort}`
}

/** HTTP/2 connections to the maker's gRPC host, shared by all accounts. An idle connection closes itself and reopens on demand. */
export class ConnectionPool {
    private readonly connections: Connection[] = []
    private readonly getBaseUrl: () => Promise<string>

    constructor(discoveryUrl: string) {
        this.getBaseUrl = cacheDiscovery(() => discoverBaseUrl(discoveryUrl))
    }

    /** Reserves capacity for one call. */
    async acquireLease(): Promise<Lease> {
        const baseUrl = await this.getBaseUrl()
        const connection =
            this.connections.find((candidate) => candidate.baseUrl === baseUrl && candidate.callCount < MAX_CALLS_PER_CONNECTION) ??
            this.addConnection(baseUrl)

        connection.callCount++

        return { transport: connection.transport, release: () => connection.callCount-- }
    }

    close(): void {
        this.connections.forEach(({ sessionManager }) => sessionManager.abort())
    }

    private addConnection(baseUrl: string): Connection {
        const sessionManager = new Http2SessionManager(baseUrl, KEEPALIVE_OPTIONS)
        const transport = createGrpcTransport({ baseUrl, sessionManager, acceptCompression: [compressionGzip], readMaxBytes: MAX_MESSAGE_BYTES })
        const connection = { baseUrl, sessionManager, transport, callCount: 0 }

        this.connections.push(connection)

        return connection
    }
}
