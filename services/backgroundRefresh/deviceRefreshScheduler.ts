import { Linking } from "react-native"
import BackgroundFetch from "react-native-background-fetch"
import { RefreshScheduler } from "services/backgroundRefresh/RefreshScheduler"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

export const deviceRefreshScheduler: RefreshScheduler = {
    scheduleRefresh: (refreshAt) => (refreshAt === null ? PlatformBridge.cancelRefreshAlarm() : PlatformBridge.setRefreshAlarm(refreshAt)),
    isRefreshAllowed: async () => (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
    openRefreshSettings: () => Linking.openSettings()
}
