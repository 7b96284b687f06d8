import { editFile } from "__tests__/scripts/native/editFile"
import { checkPropertyLists } from "scripts/native/propertyLists"

const APP_INFO_PATH = "ios/Ursa/Info.plist"

test.each(["ITSAppUsesNonExemptEncryption", "NSLocationAlwaysAndWhenInUseUsageDescription", "NSSupportsLiveActivities"])(
    "reports a missing %s",
    (key) => {
        expect(checkPropertyLists(editFile(APP_INFO_PATH, key, "OtherKey"))).toEqual([expect.stringContaining(`${APP_INFO_PATH}: ${key}`)])
    }
)

test("reports Live Activities that are turned off", () => {
    const files = editFile(APP_INFO_PATH, /(NSSupportsLiveActivities<\/key>\s+)<true\/>/, "$1<false/>")

    expect(checkPropertyLists(files)).toEqual([expect.stringContaining("NSSupportsLiveActivities")])
})
