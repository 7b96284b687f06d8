import { buildLinkUrl, LinkDestination, SHORTCUT_IDS, URL_PREFIX } from "models/appLink"
import { COMMAND_TIMEOUT_MS, commandResultSchema, CommandStatus, HOLD_DURATION_MS } from "models/command"
import { SNAPSHOT_VERSION, SPOKEN_AGE_PLACEHOLDER, WATCH_ACTION_TYPES } from "models/displaySnapshot"
import { nativeRequestSchema } from "models/nativeRequest"
import { findCaptures, getSource, NativeFiles, PHONE_PACKAGE, COMMON_PACKAGE, WEAR_PACKAGE } from "scripts/native/nativeFiles"
import { HEADLESS_TASK_NAMES, NATIVE_EVENT_NAMES, WATCH_PAYLOAD_KEYS } from "services/platformBridge/constants"

const SWIFT_CONSTANTS_PATH = "ios/Shared/BridgeConstants.swift"

const URL_SCHEME = URL_PREFIX.replace("://", "")
const COMMAND_STATUSES: CommandStatus[] = [...commandResultSchema.shape.status.options, "timedOut"]
const NATIVE_REQUEST_TYPES = nativeRequestSchema.options.map(({ shape }) => shape.type.value)
const SWIFT_LINK_DESTINATIONS: LinkDestination[] = ["overview", "heat", "lock"]
const WIDGET_CONFIGURATION_ATTRIBUTES = [
    'android:configure="app.ursa.companion.widget.WidgetConfigurationActivity"',
    'android:widgetFeatures="reconfigurable|configuration_optional"'
]

const quoteValue = (value: string): string => `"${value}"`
const formatSwiftCases = (values: readonly string[]): string => `case ${values.join(", ")}\n`
const removeDigitSeparators = (source: string): string => source.replaceAll(/(?<=\d)_(?=\d)/g, "")

const getStringConstant = (files: NativeFiles, path: string, name: string): string => {
    const [value] = findCaptures(getSource(files, path), new RegExp(`\\b${name} = "(.*)"`, "g"))

    if (value === undefined) {
        throw new Error(`${path} does not declare ${name}`)
    }

    return value
}

/** The source text that each file must contain. A line break ends a number, so that 1500 does not match 15000. */
const buildExpectedSnippets = (files: NativeFiles): Record<string, string[]> => {
    const appGroupElement = `<string>${getStringConstant(files, SWIFT_CONSTANTS_PATH, "appGroup")}</string>`
    const requestPath = getStringConstant(files, `${COMMON_PACKAGE}/WatchMessage.kt`, "REQUEST_PATH")
    const phoneCapability = getStringConstant(files, `${COMMON_PACKAGE}/WatchMessage.kt`, "PHONE_CAPABILITY")
    const [linkRequestSchema] = nativeRequestSchema.options

    return {
        [SWIFT_CONSTANTS_PATH]: [
            ...SWIFT_LINK_DESTINATIONS.map((destination) => `${destination}Url = "${buildLinkUrl({ destination, carId: null })}"`),
            `spokenAgePlaceholder = "${SPOKEN_AGE_PLACEHOLDER}"`,
            `snapshotVersion = ${SNAPSHOT_VERSION}\n`,
            `holdDurationMs: Double = ${HOLD_DURATION_MS}\n`,
            `commandTimeoutMs: Double = ${COMMAND_TIMEOUT_MS}\n`,
            formatSwiftCases(Object.values(NATIVE_EVENT_NAMES)),
            formatSwiftCases(Object.values(WATCH_PAYLOAD_KEYS))
        ],
        "ios/Shared/DisplaySnapshot.swift": [formatSwiftCases(WATCH_ACTION_TYPES), formatSwiftCases(COMMAND_STATUSES)],
        "ios/Ursa/Info.plist": [`<string>${URL_SCHEME}</string>`],
        "ios/Ursa/LauncherShortcut.swift": [formatSwiftCases(SHORTCUT_IDS)],
        "ios/Ursa/RequestQueue.swift": [formatSwiftCases(NATIVE_REQUEST_TYPES)],
        "ios/Ursa/Ursa.entitlements": [appGroupElement],
        "ios/Ursa/UrsaCarPlay.entitlements": [appGroupElement],
        "ios/UrsaWidgets/UrsaWidgets.entitlements": [appGroupElement],
        "android/app/src/main/AndroidManifest.xml": [`android:scheme="${URL_SCHEME}"`, `android:pathPrefix="${requestPath}"`],
        "android/app/src/main/res/values/wear.xml": [`<item>${phoneCapability}</item>`],
        "android/app/src/main/res/xml/widget_small.xml": WIDGET_CONFIGURATION_ATTRIBUTES,
        "android/app/src/main/res/xml/widget_medium.xml": WIDGET_CONFIGURATION_ATTRIBUTES,
        [`${PHONE_PACKAGE}/bridge/HeadlessTask.kt`]: Object.values(HEADLESS_TASK_NAMES).map(quoteValue),
        [`${PHONE_PACKAGE}/bridge/NativeEventEmitter.kt`]: [
            NATIVE_EVENT_NAMES.phoneSceneActive,
            NATIVE_EVENT_NAMES.phoneSceneBackground,
            NATIVE_EVENT_NAMES.requestQueued
        ].map(quoteValue),
        [`${PHONE_PACKAGE}/bridge/RequestQueue.kt`]: [`type = "${linkRequestSchema.shape.type.value}"`],
        [`${PHONE_PACKAGE}/shortcuts/LauncherShortcuts.kt`]: SHORTCUT_IDS.map((id) => `"${id}" to R.drawable`),
        [`${COMMON_PACKAGE}/DisplaySnapshot.kt`]: [
            `SNAPSHOT_VERSION = ${SNAPSHOT_VERSION}\n`,
            ...[...WATCH_ACTION_TYPES, ...COMMAND_STATUSES].map((value) => `@SerialName("${value}")`)
        ],
        [`${WEAR_PACKAGE}/HoldButton.kt`]: [`HOLD_DURATION_MS = ${HOLD_DURATION_MS}\n`],
        [`${WEAR_PACKAGE}/WatchViewModel.kt`]: [`COMMAND_TIMEOUT_MS = ${COMMAND_TIMEOUT_MS}L`]
    }
}

export const checkSharedConstants = (files: NativeFiles): string[] =>
    Object.entries(buildExpectedSnippets(files)).flatMap(([path, snippets]) => {
        const source = removeDigitSeparators(getSource(files, path))

        return snippets.filter((snippet) => !source.includes(snippet)).map((snippet) => `${path}: expected ${snippet.trim()}`)
    })
