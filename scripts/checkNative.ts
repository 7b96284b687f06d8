import { checkAndroidManifest } from "scripts/native/androidManifest"
import { checkAndroidResources } from "scripts/native/androidResources"
import { checkBridgeMethods } from "scripts/native/bridgeMethods"
import { checkClassNames } from "scripts/native/classNames"
import { checkCodegen } from "scripts/native/codegen"
import { NativeFiles, readNativeFiles } from "scripts/native/nativeFiles"
import { checkPayloadKeys } from "scripts/native/payloadKeys"
import { checkPropertyLists } from "scripts/native/propertyLists"
import { checkSharedConstants } from "scripts/native/sharedConstants"
import { checkSwiftRegistrations } from "scripts/native/swiftRegistrations"
import { checkSyntax } from "scripts/native/syntax"
import { checkXcodeProject } from "scripts/native/xcodeProject"

// No check compiles native code, so none detects a wrong type or platform API name.
const CHECKS: Record<string, (files: NativeFiles) => string[]> = {
    "Swift, Kotlin and XML syntax": checkSyntax,
    "Property lists": checkPropertyLists,
    "Xcode project": checkXcodeProject,
    "Class names in manifests": checkClassNames,
    "iOS widgets and App Shortcuts": checkSwiftRegistrations,
    "Android manifest": checkAndroidManifest,
    "Android resources": checkAndroidResources,
    "Shared constants": checkSharedConstants,
    "Payload keys": checkPayloadKeys,
    "Bridge methods": checkBridgeMethods,
    "TurboModule codegen": checkCodegen
}

const files = readNativeFiles()

for (const [title, runCheck] of Object.entries(CHECKS)) {
    const errors = runCheck(files)

    if (errors.length === 0) {
        console.log(`PASS ${title}`)
    } else {
        console.error([`FAIL ${title}`, ...errors].join("\n    "))
        process.exitCode = 1
    }
}
