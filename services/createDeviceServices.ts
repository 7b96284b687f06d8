import AsyncStorage from "@react-native-async-storage/async-storage"
import { Platform } from "react-native"
import { createHttpApi } from "services/api/httpApi"
import { deviceRefreshScheduler } from "services/backgroundRefresh/deviceRefreshScheduler"
import { deviceBluetooth } from "services/bluetooth/deviceBluetooth"
import { getBackendUrl } from "services/config/backendUrl"
import { liveActivityDisplay } from "services/countdown/liveActivityDisplay"
import { ongoingNotificationDisplay } from "services/countdown/ongoingNotificationDisplay"
import { deviceFileService } from "services/files/deviceFileService"
import { deviceHaptics } from "services/haptics/deviceHaptics"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"
import { deviceLinkService } from "services/links/deviceLinkService"
import { deviceLocationService } from "services/location/deviceLocationService"
import { deviceMapsApp } from "services/map/deviceMapsApp"
import { createNetInfoNetworkMonitor } from "services/network/netInfoNetworkMonitor"
import { xhrFetch } from "services/network/xhrFetch"
import { notifeeAlertNotifier } from "services/notifications/notifeeAlertNotifier"
import { notifeeReminderScheduler } from "services/notifications/notifeeReminderScheduler"
import { deviceRegion } from "services/region/deviceRegion"
import { Services } from "services/Services"
import { createDeviceSnapshotPublisher } from "services/snapshot/deviceSnapshotPublisher"
import { toaster } from "services/toast/toastMessageToaster"
import { deviceKeychain } from "services/tokens/deviceKeychain"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

export const createDeviceServices = (renderWidget: WidgetRenderer): Services => ({
    alertNotifier: notifeeAlertNotifier,
    api: createHttpApi(getBackendUrl(), WebSocket, xhrFetch),
    bluetooth: deviceBluetooth,
    countdownDisplay: Platform.OS === "ios" ? liveActivityDisplay : ongoingNotificationDisplay,
    files: deviceFileService,
    haptics: deviceHaptics,
    keychain: deviceKeychain,
    lifecycle: deviceAppLifecycle,
    links: deviceLinkService,
    location: deviceLocationService,
    mapsApp: deviceMapsApp,
    network: createNetInfoNetworkMonitor(),
    refreshScheduler: deviceRefreshScheduler,
    region: deviceRegion,
    reminderScheduler: notifeeReminderScheduler,
    snapshotPublisher: createDeviceSnapshotPublisher(renderWidget),
    storage: AsyncStorage,
    toaster
})
