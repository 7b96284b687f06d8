import { editFile } from "__tests__/scripts/native/editFile"
import { checkAndroidResources } from "scripts/native/androidResources"
import { PHONE_PACKAGE, WEAR_PACKAGE } from "scripts/native/nativeFiles"

test("reports an undeclared resource in Kotlin", () => {
    const files = editFile(`${WEAR_PACKAGE}/ActionResources.kt`, "R.string.action_heat", "R.string.other")

    expect(checkAndroidResources(files)).toEqual([expect.stringContaining("ActionResources.kt: resource string/other is not declared")])
})

test("reports an undeclared resource in XML", () => {
    const files = editFile("android/app/src/main/res/drawable/ic_shortcut_heat.xml", "@drawable/ic_heat", "@drawable/other")

    expect(checkAndroidResources(files)).toEqual([expect.stringContaining("ic_shortcut_heat.xml: resource drawable/other is not declared")])
})

test("reports a watch resource that the phone app uses", () => {
    const files = editFile(`${PHONE_PACKAGE}/shortcuts/LauncherShortcuts.kt`, "ic_shortcut_lock", "ic_unlock")

    expect(checkAndroidResources(files)).toEqual([expect.stringContaining("resource drawable/ic_unlock is not declared for android/app")])
})
