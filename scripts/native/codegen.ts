import { spawnSync } from "node:child_process"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

const CODEGEN_SCRIPT = "node_modules/react-native/scripts/generate-codegen-artifacts.js"

export const checkCodegen = (): string[] => {
    const outputDirectory = mkdtempSync(join(tmpdir(), "ursa-codegen-"))
    const codegenArguments = [CODEGEN_SCRIPT, "--path", ".", "--targetPlatform", "all", "--outputPath", outputDirectory]
    const { status, stderr } = spawnSync(process.execPath, codegenArguments, { encoding: "utf8" })

    rmSync(outputDirectory, { recursive: true, force: true })

    return status === 0 ? [] : [`codegen exited with status ${status}:\n${stderr}`]
}
