import { ChannelOptions, Client, credentials } from "@grpc/grpc-js"
import { MINUTE_MS, SECOND_MS } from "models/time"
import { cacheDiscovery, DISCOVERY_TIMEOUT_MS } from "server/polestar/cacheDiscovery"
import { fetchJsonFromMaker } from "server/polestar/fetchFromMaker"
import { MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { z } from "zod"

/** HTTP/2 servers commonly allow 100 concurrent streams per connection; a further call would wait behind live streams that never end. */
const MAX_CALLS_PER_CONNECTION = 100

const CHANNEL_OPTIONS: ChannelOptions = {
    // By default, clients with the same address share one connection.
    "grpc.use_local_subchannel_pool": 1,
    // A command must never be sent twice.
    "grpc.enable_retries": 0,
    // A DNS TXT record could otherwise change the timeouts of calls, or queue them during an outage.
    "grpc.service_config_disable_resolution": 1,
    // The streams of a sleeping car are silent, so only a PING detects a lost connection.
    "grpc.keepalive_time_ms": 30 * SECOND_MS,
    "grpc.max_reconnect_backoff_ms": 10 * SECOND_MS,
    "grpc.client_idle_timeout_ms": 2 * MINUTE_MS,
    // `fetch`, which makes the other maker calls, ignores the proxy variables too.
    "grpc.enable_http_proxy": 0,
    "grpc.enable_channelz": 0
}

const discoverySchema = z.object({ c3: z.object({ grpcHost: z.string().min(1), grpcPort: z.int() }) })

interface Connection {
    address: string
    client: Client
    callCount: number
}

interface Lease {
    client: Client
    releaseLease(): void
}

const discoverAddress = async (discoveryUrl: string): Promise<string> => {
    const init = { headers: { accept: "application/volvo.cloud.cnepmob.v1+json" }, signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) }
    const { c3 } = await fetchJsonFromMaker(discoveryUrl, init, discoverySchema)

    return `${c3.grpcHost}:${c3.grpcPort}`
}

/** HTTP/2 connections to the maker's gRPC host, shared by all accounts. An idle connection closes itself and reopens on demand. */
export class ConnectionPool {
    private readonly connections: Connection[] = []
    private readonly getAddress: () => Promise<string>

    constructor(
        private readonly discoveryUrl: string,
        private readonly userAgent: string,
        monitor: MakerCallMonitor
    ) {
        this.getAddress = cacheDiscovery(() => monitor.runCall("DiscoverHost", () => discoverAddress(discoveryUrl)))
    }

    /** Reserves capacity for one call. */
    async acquireLease(): Promise<Lease> {
        const address = await this.getAddress()
        const connection =
            this.connections.find((candidate) => candidate.address === address && candidate.callCount < MAX_CALLS_PER_CONNECTION) ??
            this.addConnection(address)

        connection.callCount++

        return { client: connection.client, releaseLease: () => connection.callCount-- }
    }

    close(): void {
        this.connections.forEach(({ client }) => client.close())
    }

    private addConnection(address: string): Connection {
        // The gRPC host uses TLS unless discovery is plain http, which `parseConfig` accepts only on a loopback address.
        const channelCredentials = new URL(this.discoveryUrl).protocol === "http:" ? credentials.createInsecure() : credentials.createSsl()
        const client = new Client(address, channelCredentials, { ...CHANNEL_OPTIONS, "grpc.primary_user_agent": this.userAgent })
        const connection = { address, client, callCount: 0 }

        this.connections.push(connection)

        return connection
    }
}
