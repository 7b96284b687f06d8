import { WebSocket } from "@fastify/websocket"
import { FastifyBaseLogger } from "fastify"
import { liveAuthMessageSchema, LiveMessage } from "models/liveMessage"
import { SECOND_MS } from "models/time"
import { once, setMaxListeners } from "node:events"
import { Timings } from "server/limits"
import { logFailure } from "server/logging"
import { ServerError, toServerError } from "server/ServerError"

/** An error's close code is this plus its HTTP status, for example 4401. */
const ERROR_CLOSE_CODE_OFFSET = 4000
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2 * SECOND_MS

/** One phone's WebSocket: its messages, its heartbeat and its end. */
export class LiveConnection {
    private readonly closeController = new AbortController()
    private isAwaitingPong = false

    constructor(
        private readonly socket: WebSocket,
        private readonly timings: Timings,
        private readonly log: FastifyBaseLogger
    ) {
        const heartbeatTimer = setInterval(() => this.sendHeartbeat(), timings.heartbeatIntervalMs)

        // Each maker stream listens to the signal, which exceeds the default limit of 10 listeners.
        setMaxListeners(0, this.signal)
        this.onClose(() => clearInterval(heartbeatTimer))
        socket.on("pong", () => {
            this.isAwaitingPong = false
        })
        socket.on("close", (closeCode) => {
            this.closeController.abort()
            log.info({ closeCode }, "Live connection closed")
        })
    }

    /** Aborted as soon as either side starts to close the connection. */
    get signal(): AbortSignal {
        return this.closeController.signal
    }

    /** Calls `listener` at once if the connection is already closed. */
    onClose(listener: () => void): void {
        if (this.signal.aborted) {
            listener()
        } else {
            this.signal.addEventListener("abort", listener)
        }
    }

    async receiveAccessToken(): Promise<string> {
        try {
            const [data] = await once(this.socket, "message", { signal: AbortSignal.timeout(this.timings.liveAuthTimeoutMs) })

            return liveAuthMessageSchema.parse(JSON.parse(String(data))).accessToken
        } catch (error) {
            throw new ServerError("invalidRequest", `Expected an auth message within ${this.timings.liveAuthTimeoutMs} ms`, { cause: error })
        }
    }

    sendMessage(message: LiveMessage): void {
        this.socket.send(JSON.stringify(message))
    }

    closeWithError(error: unknown): void {
        const serverError = toServerError(error)

        logFailure(this.log, serverError, "Live connection failed")
        this.close(ERROR_CLOSE_CODE_OFFSET + serverError.httpStatus, serverError.code)
    }

    /** Closes the connection with `error` after `delayMs`. Returns a function that cancels the timer. */
    scheduleCloseWithError(delayMs: number, error: ServerError): () => void {
        const timer = setTimeout(() => this.closeWithError(error), delayMs)
        const cancelTimer = (): void => clearTimeout(timer)

        this.onClose(cancelTimer)

        return cancelTimer
    }

    close(closeCode: number, reason: string): void {
        this.socket.close(closeCode, reason)
        this.closeController.abort()
        // `ws` waits 30 s for an unreachable phone's close frame, which would delay a shutdown.
        setTimeout(() => this.socket.terminate(), CLOSE_HANDSHAKE_TIMEOUT_MS).unref()
    }

    /** The ping detects a lost connection. JavaScript on the phone cannot see pings, so it also gets a message. */
    private sendHeartbeat(): void {
        if (this.isAwaitingPong) {
            this.socket.terminate()
            return
        }

        this.isAwaitingPong = true
        this.socket.ping()
        this.sendMessage({ type: "heartbeat" })
    }
}
