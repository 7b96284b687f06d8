import { nativeAndroidWidget } from "__tests__/support/device/nativeAndroidWidget"
import { nativeWatchConnectivity } from "__tests__/support/device/nativeWatchConnectivity"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { platformBridge } from "__tests__/support/device/platformBridge"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { TextWidget } from "react-native-android-widget"
import { createDeviceSnapshotPublisher } from "services/snapshot/deviceSnapshotPublisher"

jest.mock("@react-native-async-storage/async-storage", () => ({ setItem: jest.fn() }))

const SNAPSHOT = { version: 1, car: null, message: "Sign in to Ursa on your phone." }

const publisher = createDeviceSnapshotPublisher((_widgetInfo, snapshot) => <TextWidget text={snapshot.message} />)

beforeEach(() => jest.clearAllMocks())

test("passes the snapshot to the bridge as JSON", async () => {
    await publisher.publish(SNAPSHOT)

    expect(platformBridge.publishSnapshot).toHaveBeenCalledWith(JSON.stringify(SNAPSHOT))
})

describeOnPlatform("ios", () => {
    test("updates the watch's application context", async () => {
        await publisher.publish(SNAPSHOT)

        expect(nativeWatchConnectivity.updateApplicationContext).toHaveBeenCalledWith({ snapshot: JSON.stringify(SNAPSHOT) })
    })
})

describeOnPlatform("android", () => {
    const getDrawnWidgets = () =>
        nativeAndroidWidget.drawWidgetById.mock.calls.map(([{ light }, widgetName]) => ({ widgetName, text: light.props.text }))

    test("redraws both widgets", async () => {
        await publisher.publish(SNAPSHOT)

        expect(getDrawnWidgets()).toEqual([
            { widgetName: "SmallWidget", text: SNAPSHOT.message },
            { widgetName: "MediumWidget", text: SNAPSHOT.message }
        ])
    })

    test("redraws the widgets although the snapshot cannot be stored", async () => {
        AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"))

        await expect(publisher.publish(SNAPSHOT)).rejects.toThrow("disk full")

        expect(getDrawnWidgets()).toHaveLength(2)
    })
})
