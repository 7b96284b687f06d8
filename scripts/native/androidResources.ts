import { checkEachFile, findCaptures, NativeFiles } from "scripts/native/nativeFiles"

const APP_DIRECTORIES = ["android/app", "android/wear"]
const LIBRARY_RESOURCES = ["layout/rn_widget"]

/** Matches "R.string.name" and "@string/name", but not another package's "android.R.string.name" or "@android:string/name". */
const REFERENCE_PATTERN = /(?:(?<![\w.])R\.|(?<=[">])@)(\w+[./]\w+)/g

/** Returns names such as "string/app_name". A file in values/ declares its elements, and any other file declares itself. */
const findDeclaredResources = (path: string, source: string): string[] => {
    const [, resourceType, fileName] = /\/res\/([a-z]+)[\w-]*\/(\w+)\.xml$/.exec(path) ?? []

    if (resourceType === "values") {
        return [...source.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, elementName, name]) => `${elementName}/${name}`)
    }

    return resourceType === undefined ? [] : [`${resourceType}/${fileName}`]
}

/** Each app can use its own resources and those in android/common. */
export const checkAndroidResources = (files: NativeFiles): string[] =>
    APP_DIRECTORIES.flatMap((appDirectory) => {
        const pathPattern = new RegExp(`^(${appDirectory}|android/common)/`)
        const appFiles = [...files].filter(([path]) => pathPattern.test(path))
        const declaredResources = [...LIBRARY_RESOURCES, ...appFiles.flatMap(([path, source]) => findDeclaredResources(path, source))]

        return checkEachFile(files, pathPattern, (source) =>
            findCaptures(source, REFERENCE_PATTERN)
                .map((reference) => reference.replace(".", "/"))
                .filter((resource) => !declaredResources.includes(resource))
                .map((resource) => `resource ${resource} is not declared for ${appDirectory}`)
        )
    })
