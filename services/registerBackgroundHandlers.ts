import notifee from "@notifee/react-native"
import { AppRegistry, Platform } from "react-native"
import { RefreshHandler, registerRefreshHandler } from "services/backgroundRefresh/registerRefreshHandler"
import { HEADLESS_TASK_NAMES } from "services/platformBridge/constants"
import { deviceWatchLink } from "services/watch/deviceWatchLink"
import { WatchRequestHandler } from "services/watch/WatchLink"
import { registerAndroidWidgetTask } from "services/widgets/androidWidgets"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

interface BackgroundHandlers {
    refresh: RefreshHandler
    handleWatchRequest: WatchRequestHandler
    renderWidget: WidgetRenderer
}

/** Call this from the entry point: a background launch mounts no component. */
export const registerBackgroundHandlers = ({ refresh, handleWatchRequest, renderWidget }: BackgroundHandlers): void => {
    deviceWatchLink.registerRequestHandler(handleWatchRequest)
    registerRefreshHandler(refresh)

    // Notifee requires a handler. Ursa's notifications have no actions, and a tap opens the app without it.
    notifee.onBackgroundEvent(() => Promise.resolve())

    if (Platform.OS === "android") {
        registerAndroidWidgetTask(renderWidget)
        // PlatformBridge.extendBackgroundTime starts this task. It keeps timers running until its native timeout ends it.
        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAMES.keepAlive, () => () => new Promise(() => {}))
    }
}
