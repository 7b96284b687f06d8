import { parse } from "plist"
import { checkEachFile, NativeFiles } from "scripts/native/nativeFiles"

export const checkPropertyLists = (files: NativeFiles): string[] =>
    checkEachFile(files, /\.(plist|entitlements|xcprivacy)$/, (source) => {
        parse(source)

        return []
    })
