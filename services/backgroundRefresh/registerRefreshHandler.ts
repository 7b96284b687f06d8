import { SECOND_MS } from "models/time"
import { AppRegistry, Platform } from "react-native"
import BackgroundFetch, { BackgroundFetchConfig } from "react-native-background-fetch"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"
import { HEADLESS_TASK_NAMES, NATIVE_EVENT_NAMES } from "services/platformBridge/constants"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

/** Syncs the car without the user interface. It never rejects. */
export type RefreshHandler = () => Promise<void>

/** Leaves 8 of the 25 seconds of background time for the read and the reminder. */
const FINAL_READ_DELAY_MS = 17 * SECOND_MS

const FETCH_CONFIG: BackgroundFetchConfig = {
    // In minutes; the shortest interval that either system allows.
    minimumFetchInterval: 15,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false
}

const configureBackgroundFetch = (refresh: RefreshHandler): void => {
    const runTask = async (taskId: string): Promise<void> => {
        // Android delivers this event outside a headless task, where timers, and therefore request timeouts, are paused.
        PlatformBridge.extendBackgroundTime()
        await refresh()
        BackgroundFetch.finish(taskId)
    }

    BackgroundFetch.configure(FETCH_CONFIG, runTask, (taskId) => BackgroundFetch.finish(taskId)).catch((error: unknown) => {
        // iOS rejects when Background App Refresh is off.
        console.info("BackgroundFetch.configure failed, so periodic refresh is unavailable.", error)
    })
}

const runOnceInForeground = (callback: () => void): void => {
    if (deviceAppLifecycle.isForeground()) {
        callback()
        return
    }

    const unsubscribe = deviceAppLifecycle.subscribe((isForeground) => {
        if (isForeground) {
            unsubscribe()
            callback()
        }
    })
}

const registerPeriodicRefresh = (refresh: RefreshHandler): void => {
    if (Platform.OS === "ios") {
        configureBackgroundFetch(refresh)
        return
    }

    // On Android, `configure` finishes the running job, so in a headless start the refresh would lose its wake lock and network access.
    runOnceInForeground(() => configureBackgroundFetch(refresh))

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: isTimedOut }) => {
        if (!isTimedOut) {
            await refresh()
        }
        BackgroundFetch.finish(taskId)
    })
}

const registerCarDisplayRefresh = (refresh: RefreshHandler): void => {
    if (Platform.OS === "android") {
        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAMES.refresh, () => refresh)
        return
    }

    PlatformBridge.onNativeEvent((eventName) => {
        if (eventName === NATIVE_EVENT_NAMES.refreshRequested) {
            PlatformBridge.extendBackgroundTime()
            void refresh()
        }
    })
}

/** iOS cannot wake Ursa at a chosen time, so the time that is left after the owner leaves the app is used for one more read. */
const registerFinalRead = (refresh: RefreshHandler): void => {
    let timer: ReturnType<typeof setTimeout> | undefined

    deviceAppLifecycle.subscribe((isForeground) => {
        clearTimeout(timer)

        if (!isForeground) {
            PlatformBridge.extendBackgroundTime()
            timer = setTimeout(refresh, FINAL_READ_DELAY_MS)
        }
    })
}

export const registerRefreshHandler = (refresh: RefreshHandler): void => {
    registerPeriodicRefresh(refresh)
    registerCarDisplayRefresh(refresh)

    if (Platform.OS === "ios") {
        registerFinalRead(refresh)
    }
}
