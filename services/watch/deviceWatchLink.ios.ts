import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity"
import { WATCH_PAYLOAD_KEYS } from "services/platformBridge/constants"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"
import { WatchLink } from "services/watch/WatchLink"

let latestSnapshotJson: string | null = null

const sendLatestSnapshot = (): void => {
    if (latestSnapshotJson !== null) {
        updateApplicationContext({ [WATCH_PAYLOAD_KEYS.snapshot]: latestSnapshotJson })
    }
}

/** The watchOS link. */
export const deviceWatchLink: WatchLink = {
    registerRequestHandler: (handleRequest) => {
        // This listener must be the first: the library flushes its buffered events when a listener of any type attaches.
        watchEvents.on("message", (payload, sendPayload) => {
            const requestJson = payload[WATCH_PAYLOAD_KEYS.request]

            if (typeof requestJson === "string") {
                PlatformBridge.extendBackgroundTime()
                void handleRequest(requestJson, (reply) => sendPayload?.({ [WATCH_PAYLOAD_KEYS.reply]: JSON.stringify(reply) }))
            }
        })

        // An update fails before the session is activated and while the watch app is not installed.
        watchEvents.on("installed", sendLatestSnapshot)
        watchEvents.on("reachability", sendLatestSnapshot)
    },
    sendSnapshot: (snapshotJson) => {
        latestSnapshotJson = snapshotJson
        sendLatestSnapshot()
    }
}
