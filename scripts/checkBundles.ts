import { buildReleaseBundle, PLATFORMS } from "scripts/bundles/buildReleaseBundle"
import { formatMegabytes, MAX_BYTECODE_BYTES } from "scripts/bundles/bytecodeSize"
import { findForbiddenSources } from "scripts/bundles/findForbiddenSources"

for (const platform of PLATFORMS) {
    const { javaScriptBytes, bytecodeBytes, sourcePaths } = buildReleaseBundle(platform)
    const forbiddenPaths = findForbiddenSources(sourcePaths)

    console.log(`${platform}: ${formatMegabytes(bytecodeBytes)} of Hermes bytecode from ${formatMegabytes(javaScriptBytes)} of JavaScript`)

    if (bytecodeBytes > MAX_BYTECODE_BYTES) {
        console.error(`The ${platform} bytecode has ${bytecodeBytes} bytes, which exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES}).`)
        process.exitCode = 1
    }

    if (forbiddenPaths.length > 0) {
        console.error([`The ${platform} bundle contains files that must not ship:`, ...forbiddenPaths].join("\n    "))
        process.exitCode = 1
    }
}
