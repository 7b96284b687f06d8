import { editFile } from "__tests__/scripts/native/editFile"
import { checkClassNames } from "scripts/native/classNames"

test.each([
    ["ios/Ursa/Info.plist", "CarPlaySceneDelegate"],
    ["android/app/src/main/AndroidManifest.xml", "MainActivity"],
    ["android/wear/src/main/AndroidManifest.xml", "WatchActivity"]
])("reports an unknown class in %s", (path, className) => {
    expect(checkClassNames(editFile(path, className, "Unknown"))).toEqual([expect.stringContaining(`${path}: class Unknown is not declared`)])
})

test("reports a class that was renamed inside its file", () => {
    const files = editFile("ios/Ursa/PhoneSceneDelegate.swift", "class PhoneSceneDelegate", "class PhoneSceneDelegate2")

    expect(checkClassNames(files)).toEqual([expect.stringContaining("class PhoneSceneDelegate is not declared")])
})
