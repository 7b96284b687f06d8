import { Platform } from "react-native"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"
import { SnapshotPublisher } from "services/snapshot/SnapshotPublisher"
import { deviceWatchLink } from "services/watch/deviceWatchLink"
import { updateAndroidWidgets } from "services/widgets/androidWidgets"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

export const createDeviceSnapshotPublisher = (renderWidget: WidgetRenderer): SnapshotPublisher => ({
    publish: async (snapshot) => {
        // A watch shows only the selected car, and its transport limits the payload size.
        const watchSnapshot = { ...snapshot, cars: snapshot.cars.filter(({ carId }) => carId === snapshot.selectedCarId) }

        PlatformBridge.publishSnapshot(JSON.stringify(snapshot))
        deviceWatchLink.sendSnapshot(JSON.stringify(watchSnapshot))

        if (Platform.OS === "android") {
            await updateAndroidWidgets(snapshot, renderWidget)
        }
    }
})
