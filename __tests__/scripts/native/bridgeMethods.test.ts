import { editFile } from "__tests__/scripts/native/editFile"
import { checkBridgeMethods } from "scripts/native/bridgeMethods"
import { BRIDGE_SPEC_PATH } from "scripts/native/nativeFiles"

test("reports a new spec method for both platforms", () => {
    const files = editFile(BRIDGE_SPEC_PATH, "    cancelRefreshAlarm(): void\n", "    cancelRefreshAlarm(): void\n    playSound(): void\n")

    expect(checkBridgeMethods(files)).toEqual([
        expect.stringContaining(".mm: PlatformBridgeModule lacks method playSound"),
        expect.stringContaining(".kt: PlatformBridgeModule lacks method playSound")
    ])
})

test("reports a method that only another class in the file implements", () => {
    const files = editFile("ios/Ursa/PlatformBridgeModule.mm", /(@implementation PlatformBridgeModule.*?)takePendingRequests/s, "$1takeRequests")

    expect(checkBridgeMethods(files)).toEqual([expect.stringContaining(".mm: PlatformBridgeModule lacks method takePendingRequests")])
})
