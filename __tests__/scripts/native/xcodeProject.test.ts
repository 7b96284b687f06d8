import { editFile } from "__tests__/scripts/native/editFile"
import { readNativeFiles } from "scripts/native/nativeFiles"
import { checkXcodeProject } from "scripts/native/xcodeProject"

const PROJECT_PATH = "ios/Ursa.xcodeproj/project.pbxproj"

test.each([
    ["a missing semicolon", "archiveVersion = 1;", "archiveVersion = 1", "Error"],
    ["a dangling object id", /^.*isa = PBXFileReference.*AppDelegate\.swift.*\n/m, "", "is referenced but not defined"],
    ["a missing target", "name = UrsaWatch;", "name = Other;", "target UrsaWatch does not exist"],
    ["a widget that is not embedded", /^.*UrsaWidgets\.appex in .*,\n/m, "", "must embed and depend on UrsaWidgets"],
    ["a watch app that is not a dependency", /^.*PBXTargetDependency \*\/,\n/gm, "", "must embed and depend on UrsaWatch"],
    ["a source file outside the build phase", /^.*HoldButton\.swift in Sources \*\/,\n/m, "", "HoldButton.swift is not compiled"]
])("reports %s", (_description, pattern, replacement, expectedMessage) => {
    expect(checkXcodeProject(editFile(PROJECT_PATH, pattern, replacement))).toContainEqual(expect.stringContaining(expectedMessage))
})

test("reports a source file that the project does not list", () => {
    const files = readNativeFiles().set("ios/Shared/Unlisted.swift", "")

    expect(checkXcodeProject(files)).toEqual([`${PROJECT_PATH}: ios/Shared/Unlisted.swift is not compiled by its target`])
})

test("reports a listed file that does not exist", () => {
    const files = readNativeFiles()
    files.delete("ios/Ursa/AppDelegate.swift")

    expect(checkXcodeProject(files)).toEqual([`${PROJECT_PATH}: ios/Ursa/AppDelegate.swift is listed but does not exist`])
})

test.each([
    ["type", "let car: CarEntity", "uses CarEntity but does not compile ios/Shared/CarEntity.swift"],
    ["extension method", "manager.createDirectoryExcludedFromBackup(at: url)", "does not compile ios/Shared/FileManager+Backup.swift"]
])("reports a shared %s that a target uses without its file", (_description, source, expectedMessage) => {
    const files = readNativeFiles().set("ios/UrsaWatch/RootView.swift", source)

    expect(checkXcodeProject(files)).toEqual([expect.stringContaining(expectedMessage)])
})
