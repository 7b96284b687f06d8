import AsyncStorage from "@react-native-async-storage/async-storage"
import { createHttpApi } from "services/api/httpApi"
import { deviceRefreshScheduler } from "services/backgroundRefresh/deviceRefreshScheduler"
import { getBackendUrl } from "services/config/backendUrl"
import { deviceHaptics } from "services/haptics/deviceHaptics"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"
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
    haptics: deviceHaptics,
    keychain: deviceKeychain,
    lifecycle: deviceAppLifecycle,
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
