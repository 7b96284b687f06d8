import { Platform } from "react-native"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"
import { SnapshotPublisher } from "services/snapshot/SnapshotPublisher"
import { deviceWatchLink } from "services/watch/deviceWatchLink"
import { updateAndroidWidgets } from "services/widgets/androidWidgets"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

export const createDeviceSnapshotPublisher = (renderWidget: WidgetRenderer): SnapshotPublisher => ({
    publish: async (snapshot) => {
        const snapshotJson = JSON.stringify(snapshot)

        PlatformBridge.publishSnapshot(snapshotJson)
        deviceWatchLink.sendSnapshot(snapshotJson)

        if (Platform.OS === "android") {
            await updateAndroidWidgets(snapshot, renderWidget)
        }
    }
})
