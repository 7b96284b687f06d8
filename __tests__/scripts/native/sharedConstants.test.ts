import { editFile } from "__tests__/scripts/native/editFile"
import { PHONE_PACKAGE } from "scripts/native/nativeFiles"
import { checkSharedConstants } from "scripts/native/sharedConstants"

test.each([
    ["App Group", "ios/UrsaWidgets/UrsaWidgets.entitlements", "group.app.ursa.companion", "group.other"],
    ["iOS URL scheme", "ios/Ursa/Info.plist", "<string>ursa</string>", "<string>other</string>"],
    ["event name", "ios/Shared/BridgeConstants.swift", "phoneSceneActive", "sceneActive"],
    ["hold duration", "ios/Shared/BridgeConstants.swift", "1500", "15000"],
    ["intent link", "ios/Shared/BridgeConstants.swift", "ursa://heat", "ursa://climate"],
    ["spoken age placeholder", "ios/Shared/BridgeConstants.swift", "{age}", "{time}"],
    ["watch action list", "ios/Shared/DisplaySnapshot.swift", "flash, heat", "flash"],
    ["quick action id", "ios/Ursa/LauncherShortcut.swift", "heat, lock", "heat, unlock"],
    ["queued request type", "ios/Ursa/RequestQueue.swift", "link, refreshCar", "link, refresh"],
    ["Android URL scheme", "android/app/src/main/AndroidManifest.xml", 'scheme="ursa"', 'scheme="other"'],
    ["Wear message path", "android/app/src/main/AndroidManifest.xml", "/ursa/request", "/ursa/command"],
    ["headless task name", "android/app/src/main/java/app/ursa/companion/bridge/HeadlessTask.kt", "UrsaRefresh", "Refresh"],
    ["Android event name", `${PHONE_PACKAGE}/bridge/NativeEventEmitter.kt`, "requestQueued", "linkQueued"],
    ["Android request type", `${PHONE_PACKAGE}/bridge/RequestQueue.kt`, '"link"', '"url"'],
    ["launcher shortcut id", `${PHONE_PACKAGE}/shortcuts/LauncherShortcuts.kt`, '"heat"', '"climate"'],
    ["widget configuration activity", "android/app/src/main/res/xml/widget_small.xml", "WidgetConfigurationActivity", "OtherActivity"],
    ["snapshot version", "android/common/kotlin/app/ursa/companion/common/DisplaySnapshot.kt", "VERSION = ", "VERSION = 9"]
])("reports a different %s", (_description, path, expectedText, replacement) => {
    expect(checkSharedConstants(editFile(path, expectedText, replacement))).toEqual([expect.stringMatching(`^${path}: expected .*${expectedText}`)])
})
