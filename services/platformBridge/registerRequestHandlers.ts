import { nativeRequestSchema } from "models/nativeRequest"
import { NATIVE_EVENT_NAMES } from "services/platformBridge/constants"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"
import { parseJson } from "utils/parseJson"

export interface RequestHandlers {
    handleLink(url: string): void
    /** Refreshes the cars and resolves the reply of the "Refresh my car" intent. It never rejects. */
    handleCarLeft(): Promise<string>
}

/** Collects the links and intents that native code queued before this call, and each later one. */
export const registerRequestHandlers = ({ handleLink, handleCarLeft }: RequestHandlers): void => {
    const handleRequest = async (requestJson: string): Promise<void> => {
        const request = parseJson(requestJson, nativeRequestSchema)

        if (request?.type === "link") {
            handleLink(request.url)
        } else if (request?.type === "refreshCar") {
            PlatformBridge.finishRequest(request.requestId, await handleCarLeft())
        }
    }
    const drainQueue = (): void => PlatformBridge.takePendingRequests().forEach(handleRequest)

    // Subscribe first, so that a request between the two calls is not missed.
    PlatformBridge.onNativeEvent((eventName) => {
        if (eventName === NATIVE_EVENT_NAMES.requestQueued) {
            drainQueue()
        }
    })
    drainQueue()
}
