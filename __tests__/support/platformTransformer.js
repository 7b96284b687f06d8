const { createTransformer } = require("babel-jest").default
const { createHash } = require("node:crypto")
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs")
const path = require("node:path")

const [[presetName, presetOptions]] = require("../../babel.config").presets

// This profile keeps classes as they are. Node 20 runs Babel's replacement for a subclass so slowly that screen tests take 30% longer.
const testOptions = { ...presetOptions, unstable_transformProfile: "hermes-stable", lazyImportExportTransform: () => true }

// As with Metro's inline requires, a module loads on first use. Tests and benchmarks register hooks, so their imports load at once.
const babelTransformer = createTransformer({ overrides: [{ exclude: /__tests__|benchmarks/, presets: [[presetName, testOptions]] }] })

const hashValues = (values) => createHash("sha256").update(values.join("\0")).digest("hex")

const configHash = hashValues([__filename, "../../babel.config.js", "../../package-lock.json"].map((name) => readFileSync(require.resolve(name))))

const getCacheKey = (source, filePath, { instrument }) => hashValues([configHash, filePath, instrument, source])

/** Babel's output is the same for iOS and Android, but Jest caches it per project. This cache serves both. */
const transformOnce = (source, filePath, options) => {
    const cachePath = path.join(options.config.cacheDirectory, "platform-transforms", getCacheKey(source, filePath, options))

    if (!existsSync(cachePath)) {
        // The rename keeps other workers from reading a partial file.
        const temporaryPath = `${cachePath}.${process.pid}`

        mkdirSync(path.dirname(cachePath), { recursive: true })
        writeFileSync(temporaryPath, JSON.stringify(babelTransformer.process(source, filePath, options)))
        renameSync(temporaryPath, cachePath)
    }

    return JSON.parse(readFileSync(cachePath, "utf8"))
}

module.exports = { getCacheKey, process: transformOnce }
