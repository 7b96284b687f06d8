import { HEARTBEAT_INTERVAL_MS, INVALID_TOKEN_CLOSE_CODE, LiveAuthMessage } from "models/liveMessage"
import { LiveStreamListener } from "services/api/Api"
import { ApiError, ApiErrorCode } from "services/api/ApiError"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"
import { tolerantLiveMessageSchema } from "services/api/responseSchemas"
import { parseJson } from "utils/parseJson"

/** A mobile connection can end without a close frame; two missed heartbeats reveal it. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS

/** Authenticates on `socket` and passes its messages to `listener`. See `Api.openLiveStream`. */
export const readLiveStream = (socket: WebSocket, accessToken: string, listener: LiveStreamListener, signal: AbortSignal): Promise<void> =>
    new Promise((resolve, reject) => {
        let status: "connecting" | "ready" | "closed" = "connecting"
        let idleTimer = setTimeout(() => closeStream("timeout"), REQUEST_TIMEOUT_MS)

        const handleAbort = (): void => closeStream("noConnection")

        const closeStream = (code: ApiErrorCode): void => {
            const previousStatus = status

            status = "closed"
            clearTimeout(idleTimer)
            signal.removeEventListener("abort", handleAbort)
            socket.onmessage = null
            socket.close()

            if (previousStatus === "connecting") {
                reject(new ApiError(code))
            } else if (previousStatus === "ready" && !signal.aborted) {
                listener.onClose(new ApiError(code))
            }
        }

        signal.addEventListener("abort", handleAbort)
        socket.onerror = () => closeStream("noConnection")
        socket.onclose = ({ code }) => closeStream(code === INVALID_TOKEN_CLOSE_CODE ? "invalidToken" : "noConnection")

        socket.onopen = () => {
            // On Android, `close` has no effect on a socket that is still connecting. Without authentication the server closes it.
            if (status === "connecting") {
                socket.send(JSON.stringify({ type: "auth", accessToken } satisfies LiveAuthMessage))
            }
        }

        socket.onmessage = ({ data }) => {
            const message = parseJson(data, tolerantLiveMessageSchema)

            clearTimeout(idleTimer)
            idleTimer = setTimeout(() => closeStream("timeout"), IDLE_TIMEOUT_MS)

            if (message?.type === "ready") {
                status = "ready"
                resolve()
            } else if (message?.type === "streaming") {
                listener.onStreamingGroups(message.groups)
            } else if (message?.type === "state") {
                listener.onState(message.state)
            } else if (message?.type === "command") {
                listener.onCommandResult(message.command)
            }
        }
    })
