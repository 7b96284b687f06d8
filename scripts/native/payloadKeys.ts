import { nativeRequestSchema } from "models/nativeRequest"
import { watchRequestSchema } from "models/watchMessage"
import { findCaptures, getSource, NativeFiles, COMMON_PACKAGE, PHONE_PACKAGE } from "scripts/native/nativeFiles"
import { bluetoothDeviceSchema } from "services/bluetooth/Bluetooth"

const SNAPSHOT_PATHS = ["ios/Shared/DisplaySnapshot.swift", `${COMMON_PACKAGE}/DisplaySnapshot.kt`]
const WATCH_REQUEST_PATHS = ["ios/UrsaWatch/WatchRequest.swift", `${COMMON_PACKAGE}/WatchMessage.kt`]
const COUNTDOWN_PATHS = ["ios/Shared/ChargeCountdown.swift"]
const SHORTCUT_PATHS = ["ios/Ursa/LauncherShortcut.swift", `${PHONE_PACKAGE}/shortcuts/LauncherShortcuts.kt`]
const LINK_REQUEST_PATHS = ["ios/Ursa/RequestQueue.swift", `${PHONE_PACKAGE}/bridge/RequestQueue.kt`]
const REFRESH_CAR_REQUEST_PATHS = ["ios/Ursa/RequestQueue.swift"]
const PAIRED_DEVICE_PATHS = [`${PHONE_PACKAGE}/bluetooth/PairedDevices.kt`]

/** Reads an interface, struct or data class that declares one property per line. A nullable key ends with "?". */
const findKeys = (source: string, typeName: string): string[] => {
    const [body = ""] = findCaptures(source, new RegExp(`(?:interface|struct|class) ${typeName}\\b(.*?)^[})]`, "gms"))

    return [...body.matchAll(/^ +(?:let |val )?(\w+): (.+)$/gm)].map(([, key = "", type = ""]) => (/\?|\| null/.test(type) ? `${key}?` : key))
}

const compareKeys = (files: NativeFiles, paths: string[], typeName: string, expectedKeys: string[]): string[] =>
    paths.flatMap((path) => {
        const actualKeys = findKeys(getSource(files, path), typeName)

        return [
            ...expectedKeys.filter((key) => !actualKeys.includes(key)).map((key) => `${path}: ${typeName} lacks key ${key}`),
            ...actualKeys.filter((key) => !expectedKeys.includes(key)).map((key) => `${path}: ${typeName} has unexpected key ${key}`)
        ]
    })

export const checkPayloadKeys = (files: NativeFiles): string[] => {
    const modelSource = getSource(files, "models/displaySnapshot.ts")
    const snapshotTypeNames = findCaptures(modelSource, /^export interface (\w+)/gm)
    const [linkRequestSchema, refreshCarRequestSchema] = nativeRequestSchema.options

    return [
        ...snapshotTypeNames.flatMap((typeName) => compareKeys(files, SNAPSHOT_PATHS, typeName, findKeys(modelSource, typeName))),
        ...compareKeys(files, WATCH_REQUEST_PATHS, "WatchRequest", Object.keys(watchRequestSchema.shape)),
        ...compareKeys(files, COUNTDOWN_PATHS, "ChargeCountdown", findKeys(getSource(files, "models/chargeCountdown.ts"), "ChargeCountdown")),
        ...compareKeys(files, SHORTCUT_PATHS, "LauncherShortcut", findKeys(getSource(files, "models/appLink.ts"), "LauncherShortcut")),
        ...compareKeys(files, LINK_REQUEST_PATHS, "LinkRequest", Object.keys(linkRequestSchema.shape)),
        ...compareKeys(files, REFRESH_CAR_REQUEST_PATHS, "RefreshCarRequest", Object.keys(refreshCarRequestSchema.shape)),
        ...compareKeys(files, PAIRED_DEVICE_PATHS, "PairedDevice", Object.keys(bluetoothDeviceSchema.shape))
    ]
}
