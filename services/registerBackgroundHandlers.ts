import { AppRegistry, Platform } from "react-native"
import { RefreshHandler, registerRefreshHandler } from "services/backgroundRefresh/registerRefreshHandler"
import { NotificationHandlers, registerNotificationHandlers } from "services/notifications/registerNotificationHandlers"
import { HEADLESS_TASK_NAMES } from "services/platformBridge/constants"
import { registerRequestHandlers, RequestHandlers } from "services/platformBridge/registerRequestHandlers"
import { deviceWatchLink } from "services/watch/deviceWatchLink"
import { WatchRequestHandler } from "services/watch/WatchLink"
import { registerAndroidWidgetTask } from "services/widgets/androidWidgets"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

interface BackgroundHandlers extends NotificationHandlers, RequestHandlers {
    refresh: RefreshHandler
    handleWatchRequest: WatchRequestHandler
    renderWidget: WidgetRenderer
}

/** Call this from the entry point: a background launch mounts no component. */
export const registerBackgroundHandlers = (handlers: BackgroundHandlers): void => {
    const { refresh, handleCarLeft, handleWatchRequest, renderWidget } = handlers

    deviceWatchLink.registerRequestHandler(handleWatchRequest)
    registerRefreshHandler(refresh)
    registerRequestHandlers(handlers)
    registerNotificationHandlers(handlers)

    if (Platform.OS === "android") {
        registerAndroidWidgetTask(renderWidget)
        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAMES.carLeft, () => async () => {
            await handleCarLeft()
        })
        // PlatformBridge.extendBackgroundTime starts this task. It keeps timers running until its native timeout ends it.
        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAMES.keepAlive, () => () => new Promise(() => {}))
    }
}
