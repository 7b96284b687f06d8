import { AppRegistry } from "react-native"
import { HEADLESS_TASK_NAMES } from "services/platformBridge/constants"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"
import { WatchLink } from "services/watch/WatchLink"

interface WatchRequestTaskData {
    nodeId: string
    requestJson: string
}

/** The Wear OS link. iOS uses deviceWatchLink.ios.ts. */
export const deviceWatchLink: WatchLink = {
    registerRequestHandler: (handleRequest) => {
        const runTask = ({ nodeId, requestJson }: WatchRequestTaskData): Promise<void> =>
            handleRequest(requestJson, (reply) => PlatformBridge.sendWatchReply(nodeId, JSON.stringify(reply)))

        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAMES.watchRequest, () => runTask)
    },
    sendSnapshot: (snapshotJson) => PlatformBridge.sendWatchSnapshot(snapshotJson)
}
