import { BRIDGE_SPEC_PATH, findCaptures, getSource, NativeFiles, PHONE_PACKAGE } from "scripts/native/nativeFiles"

const IMPLEMENTATIONS = [
    { path: "ios/Ursa/PlatformBridgeModule.mm", classDeclaration: "@implementation PlatformBridgeModule", methodPattern: /^- \(.+?\)(\w+)/gm },
    { path: `${PHONE_PACKAGE}/bridge/PlatformBridgeModule.kt`, classDeclaration: "class PlatformBridgeModule", methodPattern: /override fun (\w+)/g }
]

/** Objective-C compiles a class that lacks a protocol method, and crashes when the method is called. */
export const checkBridgeMethods = (files: NativeFiles): string[] => {
    const expectedNames = findCaptures(getSource(files, BRIDGE_SPEC_PATH), /^ +(\w+)\(/gm)

    return IMPLEMENTATIONS.flatMap(({ path, classDeclaration, methodPattern }) => {
        const [, classSource = ""] = getSource(files, path).split(classDeclaration)
        const actualNames = findCaptures(classSource, methodPattern)

        return expectedNames.filter((name) => !actualNames.includes(name)).map((name) => `${path}: PlatformBridgeModule lacks method ${name}`)
    })
}
