import { editFile } from "__tests__/scripts/native/editFile"
import { PHONE_PACKAGE } from "scripts/native/nativeFiles"
import { checkPayloadKeys } from "scripts/native/payloadKeys"

test("reports a new TypeScript key for both Swift and Kotlin", () => {
    const files = editFile("models/displaySnapshot.ts", "    carId: string\n", "    carId: string\n    colour: string\n")

    expect(checkPayloadKeys(files)).toEqual([
        expect.stringContaining("DisplaySnapshot.swift: SnapshotCar lacks key colour"),
        expect.stringContaining("DisplaySnapshot.kt: SnapshotCar lacks key colour")
    ])
})

test("reports a nullable key that native code requires", () => {
    const files = editFile("ios/Shared/DisplaySnapshot.swift", "let locked: Bool?", "let locked: Bool")

    expect(checkPayloadKeys(files)).toContainEqual(expect.stringContaining("SnapshotCar lacks key locked?"))
})

test("reports a misspelt watch request key", () => {
    const files = editFile("ios/UrsaWatch/WatchRequest.swift", "let sentAt", "let sendAt")

    expect(checkPayloadKeys(files)).toContainEqual(expect.stringContaining("WatchRequest has unexpected key sendAt"))
})

test.each([
    ["ChargeCountdown", "ios/Shared/ChargeCountdown.swift", "completeAt"],
    ["LauncherShortcut", "ios/Ursa/LauncherShortcut.swift", "label"],
    ["LinkRequest", "ios/Ursa/RequestQueue.swift", "url"],
    ["RefreshCarRequest", "ios/Ursa/RequestQueue.swift", "requestId"],
    ["LauncherShortcut", `${PHONE_PACKAGE}/shortcuts/LauncherShortcuts.kt`, "label"],
    ["LinkRequest", `${PHONE_PACKAGE}/bridge/RequestQueue.kt`, "url"],
    ["PairedDevice", `${PHONE_PACKAGE}/bluetooth/PairedDevices.kt`, "address"]
])("reports a key that %s lacks in %s", (typeName, path, key) => {
    const files = editFile(path, new RegExp(`(let|val) ${key}:`), "$1 other:")

    expect(checkPayloadKeys(files)).toContain(`${path}: ${typeName} lacks key ${key}`)
})
