import { editFile } from "__tests__/scripts/native/editFile"
import { checkAndroidManifest } from "scripts/native/androidManifest"

const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml"

test.each([".bluetooth.DisconnectionReceiver", ".widget.CarPickerActivity", ".widget.WidgetConfigurationActivity", ".widget.SmallWidget"])(
    "reports a missing %s",
    (componentName) => {
        const files = editFile(MANIFEST_PATH, componentName, ".Other")

        expect(checkAndroidManifest(files)).toEqual([expect.stringContaining(`expected component ${componentName}`)])
    }
)

test("reports an action that only another component declares", () => {
    const files = editFile(MANIFEST_PATH, "APPWIDGET_UPDATE", "APPWIDGET_ENABLED")

    expect(checkAndroidManifest(files)).toEqual([
        expect.stringContaining(".widget.SmallWidget with action android.appwidget.action.APPWIDGET_UPDATE")
    ])
})

test("reports a missing permission", () => {
    const files = editFile(MANIFEST_PATH, "BLUETOOTH_CONNECT", "BLUETOOTH_SCAN")

    expect(checkAndroidManifest(files)).toEqual([`${MANIFEST_PATH}: expected permission BLUETOOTH_CONNECT`])
})
