import { parse } from "plist"
import { checkEachFile, NativeFiles } from "scripts/native/nativeFiles"
import { z } from "zod"

const APP_INFO_PATH = "ios/Ursa/Info.plist"

// The build succeeds without these keys. A missing one shows only at run time or on upload.
const appInfoSchema = z.object({
    ITSAppUsesNonExemptEncryption: z.boolean(),
    NSFaceIDUsageDescription: z.string().min(1),
    NSLocationAlwaysAndWhenInUseUsageDescription: z.string().min(1),
    NSLocationWhenInUseUsageDescription: z.string().min(1),
    NSSupportsLiveActivities: z.literal(true)
})

const checkAppInfo = (appInfo: unknown): string[] =>
    appInfoSchema.safeParse(appInfo).error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) ?? []

export const checkPropertyLists = (files: NativeFiles): string[] =>
    checkEachFile(files, /\.(plist|entitlements|xcprivacy)$/, (source, path) => {
        const propertyList = parse(source)

        return path === APP_INFO_PATH ? checkAppInfo(propertyList) : []
    })
