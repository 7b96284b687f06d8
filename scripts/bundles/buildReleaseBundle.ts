import { execFileSync } from "node:child_process"
import { mkdirSync, readFileSync, rmSync, statSync } from "node:fs"
import path from "node:path"

export const PLATFORMS = ["ios", "android"] as const
type Platform = (typeof PLATFORMS)[number]

interface ReleaseBundle {
    javaScriptBytes: number
    bytecodeBytes: number
    /** Every module in the bundle, relative to the project root. */
    sourcePaths: string[]
}

const PROJECT_ROOT = path.resolve(__dirname, "../..")
const HERMESC_DIRECTORY_BY_HOST: Partial<Record<NodeJS.Platform, string>> = { darwin: "osx-bin", linux: "linux64-bin" }

const getHermescPath = (): string => {
    const directory = HERMESC_DIRECTORY_BY_HOST[process.platform]

    if (directory === undefined) {
        throw new Error(`Release bundles can be built on Linux and macOS, but process.platform is "${process.platform}".`)
    }

    return path.join(PROJECT_ROOT, "node_modules/hermes-compiler/hermesc", directory, "hermesc")
}

// On failure, execFileSync throws an error that contains the command's output.
const runCommand = (executablePath: string, commandArguments: string[]): void => {
    execFileSync(executablePath, commandArguments, { cwd: PROJECT_ROOT, encoding: "utf8", stdio: "pipe" })
}

/** Bundles index.js into build/<platform> and compiles it to Hermes bytecode, with the options that Xcode and Gradle use for a release. */
export const buildReleaseBundle = (platform: Platform): ReleaseBundle => {
    const hermescPath = getHermescPath()
    const outputDirectory = path.join(PROJECT_ROOT, "build", platform)
    const bundlePath = path.join(outputDirectory, "index.bundle")
    const sourceMapPath = `${bundlePath}.map`
    const bytecodePath = `${bundlePath}.hbc`

    rmSync(outputDirectory, { recursive: true, force: true })
    mkdirSync(outputDirectory, { recursive: true })

    runCommand(path.join(PROJECT_ROOT, "node_modules/.bin/react-native"), [
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        "--minify=false",
        "--reset-cache",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`
    ])
    runCommand(hermescPath, ["-w", "-O", "-emit-binary", "-output-source-map", "-out", bytecodePath, bundlePath])

    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"))

    return {
        javaScriptBytes: statSync(bundlePath).size,
        bytecodeBytes: statSync(bytecodePath).size,
        sourcePaths: sources.map((source) => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)))
    }
}
