import { readFileSync } from "node:fs"
import { globSync } from "tinyglobby"

/** File contents by path, relative to the project root. */
export type NativeFiles = Map<string, string>

/** The directories of the Kotlin packages. */
export const PHONE_PACKAGE = "android/app/src/main/java/app/ursa/companion"
export const WEAR_PACKAGE = "android/wear/src/main/java/app/ursa/companion/wear"
export const COMMON_PACKAGE = "android/common/kotlin/app/ursa/companion/common"

export const BRIDGE_SPEC_PATH = "services/platformBridge/NativePlatformBridge.ts"

const FILE_PATTERNS = [
    "android/**/*.{kt,xml}",
    "ios/**/*.{swift,h,mm,plist,entitlements,xcprivacy,storyboard,xcscheme,pbxproj}",
    "ios/**/*.xcassets/Contents.json",
    "models/{appLink,chargeCountdown,displaySnapshot}.ts",
    BRIDGE_SPEC_PATH
]
const GENERATED_DIRECTORIES = "**/{build,Pods,DerivedData,xcuserdata}/**"

export const readNativeFiles = (): NativeFiles =>
    new Map(globSync(FILE_PATTERNS, { ignore: GENERATED_DIRECTORIES }).map((path) => [path, readFileSync(path, "utf8")]))

export const getSource = (files: NativeFiles, path: string): string => {
    const source = files.get(path)

    if (source === undefined) {
        throw new Error(`${path} does not exist`)
    }

    return source
}

/** Runs `checkFile` on each file whose path matches. Each returned or thrown error is prefixed with the path. */
export const checkEachFile = (files: NativeFiles, pathPattern: RegExp, checkFile: (source: string, path: string) => string[]): string[] =>
    [...files]
        .filter(([path]) => pathPattern.test(path))
        .flatMap(([path, source]) => {
            try {
                return checkFile(source, path).map((message) => `${path}: ${message}`)
            } catch (error) {
                return [`${path}: ${String(error)}`]
            }
        })

/** Returns the first capture group of each match. */
export const findCaptures = (source: string, pattern: RegExp): string[] => [...source.matchAll(pattern)].map(([, capture = ""]) => capture)
