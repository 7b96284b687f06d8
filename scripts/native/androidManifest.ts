import { DOMParser, Element } from "@xmldom/xmldom"
import { checkEachFile, NativeFiles } from "scripts/native/nativeFiles"
import { WIDGET_NAMES } from "services/platformBridge/constants"

/** The system starts each component only through an intent filter with this action. */
const ACTIONS_BY_COMPONENT: Record<string, string> = {
    ".MainActivity": "android.intent.action.VIEW",
    ".bluetooth.DisconnectionReceiver": "android.bluetooth.device.action.ACL_DISCONNECTED",
    ".car.CarDisplayService": "androidx.car.app.CarAppService",
    ".refresh.RefreshAlarmReceiver": "android.intent.action.BOOT_COMPLETED",
    ".watch.WatchRequestService": "com.google.android.gms.wearable.MESSAGE_RECEIVED",
    ".widget.WidgetConfigurationActivity": "android.appwidget.action.APPWIDGET_CONFIGURE",
    [`.widget.${WIDGET_NAMES.small}`]: "android.appwidget.action.APPWIDGET_UPDATE",
    [`.widget.${WIDGET_NAMES.medium}`]: "android.appwidget.action.APPWIDGET_UPDATE"
}

/** The app starts this activity by its class, so it has no intent filter. */
const CAR_PICKER_ACTIVITY = ".widget.CarPickerActivity"

const REQUIRED_PERMISSIONS = [
    "ACCESS_FINE_LOCATION",
    "BLUETOOTH",
    "BLUETOOTH_CONNECT",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM"
]

const findElement = (parent: Element, tagName: string, name: string): Element | undefined =>
    Array.from(parent.getElementsByTagName(tagName)).find((element) => element.getAttribute("android:name") === name)

const checkComponents = (manifest: Element): string[] =>
    Object.entries(ACTIONS_BY_COMPONENT).flatMap(([componentName, action]) => {
        const component = findElement(manifest, "*", componentName)

        return component && findElement(component, "action", action) ? [] : [`expected component ${componentName} with action ${action}`]
    })

const checkCarPicker = (manifest: Element): string[] =>
    findElement(manifest, "activity", CAR_PICKER_ACTIVITY) ? [] : [`expected component ${CAR_PICKER_ACTIVITY}`]

const checkPermissions = (manifest: Element): string[] =>
    REQUIRED_PERMISSIONS.filter((name) => !findElement(manifest, "uses-permission", `android.permission.${name}`)).map(
        (name) => `expected permission ${name}`
    )

/** Gradle builds an app that lacks one of these entries, and the feature then fails without an error. */
export const checkAndroidManifest = (files: NativeFiles): string[] =>
    checkEachFile(files, /^android\/app\/src\/main\/AndroidManifest\.xml$/, (source) => {
        const manifest = new DOMParser().parseFromString(source, "text/xml").documentElement

        return manifest ? [...checkComponents(manifest), ...checkCarPicker(manifest), ...checkPermissions(manifest)] : ["expected a root element"]
    })
