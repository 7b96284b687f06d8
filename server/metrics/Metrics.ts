import { FastifyReply } from "fastify"
import { SECOND_MS } from "models/time"
import { Counter, Gauge, Histogram, Registry } from "prom-client"
import { CommandRecord } from "server/commands/CommandRecordStore"
import { MakerCall } from "server/polestar/MakerCallMonitor"
import { SharedState } from "server/sharedState/SharedState"

const DURATION_BUCKETS_S = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 15]

const getCommandOutcome = ({ result, response }: CommandRecord): string => {
    if (result.status === "pending" && typeof response === "object") {
        return response.code
    }

    return result.error ?? (result.status === "sent" && result.isDelivered ? "delivered" : result.status)
}

/** One server's Prometheus metrics. Every label value comes from a fixed set, never from a request or a response. */
export class Metrics {
    readonly registry = new Registry()
    readonly liveConnections = new Gauge({ name: "ursa_live_connections", help: "Open live streams", registers: [this.registry] })
    private readonly requestDurations = new Histogram({
        name: "ursa_http_request_duration_seconds",
        help: "Answered HTTP requests",
        labelNames: ["method", "route", "status"],
        buckets: DURATION_BUCKETS_S,
        registers: [this.registry]
    })
    private readonly makerCallDurations = new Histogram({
        name: "ursa_maker_call_duration_seconds",
        help: "Maker calls, until their first response or failure",
        labelNames: ["method", "outcome"],
        buckets: DURATION_BUCKETS_S,
        registers: [this.registry]
    })
    private readonly commands = new Counter({
        name: "ursa_commands_total",
        help: "Commands by outcome",
        labelNames: ["type", "outcome"],
        registers: [this.registry]
    })

    constructor(sharedState: SharedState) {
        const availability: Gauge = new Gauge({
            name: "ursa_shared_state_up",
            help: "0 while Redis is unavailable, otherwise 1",
            registers: [this.registry],
            collect: () => availability.set(Number(sharedState.isAvailable()))
        })
    }

    recordResponse({ request, statusCode, elapsedTime }: FastifyReply): void {
        const route = request.routeOptions.url ?? "unmatched"

        this.requestDurations.observe({ method: request.method, route, status: statusCode }, elapsedTime / SECOND_MS)
    }

    recordMakerCall({ method, outcome, durationMs }: MakerCall): void {
        this.makerCallDurations.observe({ method, outcome }, durationMs / SECOND_MS)
    }

    recordCommand(record: CommandRecord): void {
        this.commands.inc({ type: record.type, outcome: getCommandOutcome(record) })
    }
}
