import { editFile } from "__tests__/scripts/native/editFile"
import { checkSwiftRegistrations } from "scripts/native/swiftRegistrations"

test("reports a widget outside the bundle", () => {
    const files = editFile("ios/UrsaWidgets/UrsaWidgetBundle.swift", "CountdownWidget()", "")

    expect(checkSwiftRegistrations(files)).toEqual([expect.stringContaining("CountdownWidget is not registered")])
})

test("reports an intent without an App Shortcut", () => {
    const files = editFile("ios/Ursa/UrsaShortcuts.swift", "RefreshCarIntent()", "OpenLockIntent()")

    expect(checkSwiftRegistrations(files)).toEqual([expect.stringContaining("RefreshCarIntent is not registered")])
})

test("reports a phrase without the application name", () => {
    const files = editFile("ios/Ursa/UrsaShortcuts.swift", "Lock my car in \\(.applicationName)", "Lock my car")

    expect(checkSwiftRegistrations(files)).toEqual([expect.stringContaining('phrase "Lock my car" lacks')])
})
