import { findCaptures, getSource, NativeFiles, PHONE_PACKAGE, WEAR_PACKAGE } from "scripts/native/nativeFiles"

const SWIFT = { extension: "swift", namePattern: /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g }
const KOTLIN = { extension: "kt", namePattern: /android:name="\.([\w.]+)"/g }

const MANIFESTS = [
    { path: "ios/Ursa/Info.plist", sourceDirectory: "ios/Ursa", language: SWIFT },
    { path: "android/app/src/main/AndroidManifest.xml", sourceDirectory: PHONE_PACKAGE, language: KOTLIN },
    { path: "android/wear/src/main/AndroidManifest.xml", sourceDirectory: WEAR_PACKAGE, language: KOTLIN }
]

/** A manifest's class, such as "widget.SmallWidget", must be declared in the file of that name, widget/SmallWidget.kt. */
export const checkClassNames = (files: NativeFiles): string[] =>
    MANIFESTS.flatMap(({ path, sourceDirectory, language }) =>
        findCaptures(getSource(files, path), language.namePattern).flatMap((className) => {
            const segments = className.split(".")
            const expectedPath = `${sourceDirectory}/${segments.join("/")}.${language.extension}`
            const isDeclared = new RegExp(`\\bclass ${segments.at(-1)}\\b`).test(files.get(expectedPath) ?? "")

            return isDeclared ? [] : [`${path}: class ${className} is not declared in ${expectedPath}`]
        })
    )
