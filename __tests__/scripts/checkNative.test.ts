import { spawnSync } from "node:child_process"
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"
import { BRIDGE_SPEC_PATH, readNativeFiles } from "scripts/native/nativeFiles"

let projectDirectory

beforeEach(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), "ursa-native-"))
    for (const path of readNativeFiles().keys()) {
        cpSync(path, join(projectDirectory, path))
    }
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"))

    // Without `dependencies`, codegen reads only the app's own spec.
    const { name, codegenConfig } = JSON.parse(readFileSync("package.json", "utf8"))
    writeFileSync(join(projectDirectory, "package.json"), JSON.stringify({ name, codegenConfig }))
})

afterEach(() => rmSync(projectDirectory, { recursive: true }))

const editCopy = (path, pattern, replacement) => writeFileSync(join(projectDirectory, path), readFileSync(path, "utf8").replace(pattern, replacement))

const runCheckNative = () =>
    spawnSync(resolve("node_modules/.bin/tsx"), ["--tsconfig", resolve("tsconfig.json"), resolve("scripts/checkNative.ts")], {
        cwd: projectDirectory,
        encoding: "utf8"
    })

test("passes on an unchanged copy of the project", () => {
    expect(runCheckNative()).toMatchObject({ status: 0, stderr: expect.not.stringContaining("FAIL") })
})

test("fails on a property list key without a value", () => {
    editCopy("ios/Ursa/Info.plist", "<string>Dark</string>", "")

    expect(runCheckNative()).toMatchObject({ status: 1, stderr: expect.stringContaining("FAIL Property lists") })
})

test("fails on a module spec with a type that codegen does not support", () => {
    editCopy(BRIDGE_SPEC_PATH, "snapshotJson: string", "snapshotJson: Date")

    expect(runCheckNative()).toMatchObject({ status: 1, stderr: expect.stringContaining("FAIL TurboModule codegen") })
})
