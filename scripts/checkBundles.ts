import { buildReleaseBundle, PLATFORMS } from "scripts/bundles/buildReleaseBundle"
import { findForbiddenSources } from "scripts/bundles/findForbiddenSources"

const formatMegabytes = (byteCount: number): string => `${(byteCount / 1_000_000).toFixed(2)} MB`

for (const platform of PLATFORMS) {
    const { javaScriptBytes, bytecodeBytes, sourcePaths } = buildReleaseBundle(platform)
    const forbiddenPaths = findForbiddenSources(sourcePaths)

    console.log(`${platform}: ${formatMegabytes(bytecodeBytes)} of Hermes bytecode from ${formatMegabytes(javaScriptBytes)} of JavaScript`)

    if (forbiddenPaths.length > 0) {
        console.error([`The ${platform} bundle contains files that must not ship:`, ...forbiddenPaths].join("\n    "))
        process.exitCode = 1
    }
}
