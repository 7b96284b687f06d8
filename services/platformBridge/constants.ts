// The native code in android/ and ios/ uses the same values.

/** The Android headless tasks. `watchRequest` receives `{ nodeId, requestJson }`. */
export const HEADLESS_TASK_NAMES = {
    carLeft: "UrsaCarLeft",
    keepAlive: "UrsaKeepAlive",
    refresh: "UrsaRefresh",
    watchRequest: "UrsaWatchRequest"
} as const

/** The values of `onNativeEvent`. Only iOS emits `refreshRequested`. */
export const NATIVE_EVENT_NAMES = {
    refreshRequested: "refreshRequested",
    phoneSceneActive: "phoneSceneActive",
    phoneSceneBackground: "phoneSceneBackground",
    requestQueued: "requestQueued"
} as const

/** The class names of the Android widget providers. */
export const WIDGET_NAMES = { small: "SmallWidget", medium: "MediumWidget" } as const

/** A watchOS payload has one of these keys, and its value is a JSON string. */
export const WATCH_PAYLOAD_KEYS = { snapshot: "snapshot", request: "request", reply: "reply" } as const
