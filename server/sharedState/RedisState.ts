import { FastifyBaseLogger } from "fastify"
import { Redis, RedisOptions } from "ioredis"
import { EpochMs, SECOND_MS } from "models/time"
import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import { ServerError } from "server/ServerError"
import { Counter, SharedState, StateKey } from "server/sharedState/SharedState"
import { z } from "zod"

const EVENT_CHANNEL = "ursa:events"
const RESPONSE_TIMEOUT_MS = 2 * SECOND_MS
const RECONNECT_DELAY_MS = 250

/** Without a connection a command fails at once, and none is repeated: a repeated claim would find its own key. */
const CLIENT_OPTIONS = {
    keyPrefix: "ursa:",
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    connectTimeout: RESPONSE_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS
} satisfies RedisOptions

const RELEASE_KEY_SCRIPT = `if redis.call("GET", KEYS[1]) == ARGV[1] then return redis.call("DEL", KEYS[1]) end`

const ADD_TO_COUNTER_SCRIPT = `
    local count = redis.call("INCRBY", KEYS[1], ARGV[1])
    if count <= 0 then
        redis.call("DEL", KEYS[1])
        return {0, 0}
    end
    if redis.call("PTTL", KEYS[1]) < 0 then redis.call("PEXPIRE", KEYS[1], ARGV[2]) end
    return {count, redis.call("PTTL", KEYS[1])}`

const counterReplySchema = z.tuple([z.number(), z.number()])

interface PublishedEvent {
    processId: string
    topic: string
    message: string
}

const throwOutageError = (cause: unknown): never => {
    throw new ServerError("serviceUnavailable", "Redis is unavailable, so the request was not carried out", { cause })
}

/** The state of several processes. One RESP3 connection carries both the commands and the events, which keeps them in order. */
export class RedisState implements SharedState {
    private readonly client: Redis
    private readonly events = new EventEmitter().setMaxListeners(0)
    private readonly processId = randomUUID()
    private isOutageLogged = false

    private constructor(
        url: string,
        private readonly log: FastifyBaseLogger
    ) {
        this.client = new Redis(url, CLIENT_OPTIONS)
            .on("ready", () => this.handleReady())
            .on("error", (error) => this.logOutage(error))
            .on("reconnecting", () => this.logOutage(new Error("The connection closed")))
            .on("message", (_channel, text) => this.handleEvent(JSON.parse(text)))
    }

    /** Resolves after the first connection attempt. If that fails, the server starts in an outage and the client keeps trying. */
    static async connect(url: string, log: FastifyBaseLogger): Promise<RedisState> {
        const state = new RedisState(url, log)

        // The reply to the ping follows that to the subscription, so no later event is missed.
        await state.client
            .connect()
            .then(() => state.client.ping())
            .catch((error: Error) => state.logOutage(error))

        return state
    }

    isAvailable(): boolean {
        return this.client.status === "ready"
    }

    async getValue(key: StateKey): Promise<string | undefined> {
        return (await this.client.get(key).catch(throwOutageError)) ?? undefined
    }

    async setValue(key: StateKey, value: string, ttlMs: number): Promise<void> {
        await this.client.set(key, value, "PX", ttlMs).catch(throwOutageError)
    }

    async deleteValue(key: StateKey): Promise<void> {
        await this.client.del(key).catch(throwOutageError)
    }

    async claimKey(key: StateKey, value: string, ttlMs: number): Promise<boolean> {
        return (await this.client.set(key, value, "PX", ttlMs, "NX").catch(throwOutageError)) === "OK"
    }

    async releaseKey(key: StateKey, value: string): Promise<boolean> {
        return (await this.client.eval(RELEASE_KEY_SCRIPT, 1, key, value).catch(throwOutageError)) === 1
    }

    async addToCounter(key: StateKey, amount: number, windowMs: number): Promise<Counter> {
        const [count, remainingMs] = counterReplySchema.parse(
            await this.client.eval(ADD_TO_COUNTER_SCRIPT, 1, key, amount, windowMs).catch(throwOutageError)
        )

        return { count, remainingMs }
    }

    async getStartTime(): Promise<EpochMs> {
        const serverInfo = await this.client.info("server").catch(throwOutageError)
        const uptimeS = Number(serverInfo.match(/uptime_in_seconds:(\d+)/)?.[1])

        // The uptime is a difference of whole seconds, so it can be up to 1 s too high.
        return Date.now() - Math.max(uptimeS - 1, 0) * SECOND_MS
    }

    publishEvent(topic: string, message: string): void {
        const event: PublishedEvent = { processId: this.processId, topic, message }

        this.events.emit(topic, message)
        this.client.publish(EVENT_CHANNEL, JSON.stringify(event)).catch((error: Error) => this.logOutage(error))
    }

    subscribe(topic: string, listener: (message: string) => void): () => void {
        this.events.on(topic, listener)

        return () => this.events.off(topic, listener)
    }

    async close(): Promise<void> {
        this.client.disconnect()
    }

    private handleReady(): void {
        this.isOutageLogged = false
        this.log.info("Redis connected")
        this.client.subscribe(EVENT_CHANNEL).catch((error: Error) => this.logOutage(error))
    }

    private handleEvent({ processId, topic, message }: PublishedEvent): void {
        if (processId !== this.processId) {
            this.events.emit(topic, message)
        }
    }

    /** Logs one line per outage. */
    private logOutage({ message }: Error): void {
        if (!this.isOutageLogged) {
            this.isOutageLogged = true
            this.log.error(`Redis unavailable: ${message}`)
        }
    }
}
