import { nativeAndroidWidget } from "__tests__/support/device/nativeAndroidWidget"
import { nativeWatchConnectivity } from "__tests__/support/device/nativeWatchConnectivity"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { platformBridge } from "__tests__/support/device/platformBridge"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { TextWidget } from "react-native-android-widget"
import { createDeviceSnapshotPublisher } from "services/snapshot/deviceSnapshotPublisher"

jest.mock("@react-native-async-storage/async-storage", () => ({ getItem: async () => null, setItem: jest.fn() }))

const SNAPSHOT = { version: 2, cars: [{ carId: "first" }, { carId: "second" }], selectedCarId: "second" }
const WATCH_SNAPSHOT_JSON = JSON.stringify({ ...SNAPSHOT, cars: [{ carId: "second" }] })

const publisher = createDeviceSnapshotPublisher((_widgetInfo, { snapshot }) => <TextWidget text={snapshot.selectedCarId} />)

/** The widget library does not await the renderer. */
const waitForRedraws = () => new Promise(setImmediate)

beforeEach(() => jest.clearAllMocks())
afterEach(waitForRedraws)

test("passes the snapshot to the bridge as JSON", async () => {
    await publisher.publish(SNAPSHOT)

    expect(platformBridge.publishSnapshot).toHaveBeenCalledWith(JSON.stringify(SNAPSHOT))
})

describeOnPlatform("ios", () => {
    test("sends the selected car to the Apple Watch", async () => {
        await publisher.publish(SNAPSHOT)

        expect(nativeWatchConnectivity.updateApplicationContext).toHaveBeenCalledWith({ snapshot: WATCH_SNAPSHOT_JSON })
    })
})

describeOnPlatform("android", () => {
    const getDrawnWidgets = async () => {
        await waitForRedraws()

        return nativeAndroidWidget.drawWidgetById.mock.calls.map(([{ light }, widgetName]) => ({ widgetName, text: light.props.text }))
    }

    test("sends the selected car to the Wear OS watch", async () => {
        await publisher.publish(SNAPSHOT)

        expect(platformBridge.sendWatchSnapshot).toHaveBeenCalledWith(WATCH_SNAPSHOT_JSON)
    })

    test("redraws both widgets", async () => {
        await publisher.publish(SNAPSHOT)

        expect(await getDrawnWidgets()).toEqual([
            { widgetName: "SmallWidget", text: SNAPSHOT.selectedCarId },
            { widgetName: "MediumWidget", text: SNAPSHOT.selectedCarId }
        ])
    })

    test("redraws the widgets although the snapshot cannot be stored", async () => {
        AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"))

        await expect(publisher.publish(SNAPSHOT)).rejects.toThrow("disk full")

        expect(await getDrawnWidgets()).toHaveLength(2)
    })
})
