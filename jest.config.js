// Tests assert local times of day, so they run in one time zone on every machine.
process.env.TZ = "Europe/London"

const UNTRANSPILED_APP_PACKAGES = ["react-native[^/]*", "@react-native[^/]*", "@react-navigation", "@notifee", "@rnmapbox", "mobx", "mobx-react[^/]*"]
const ESM_PACKAGES = [
    "@noble",
    "geokdbush",
    "jose",
    "kdbush",
    "oauth4webapi",
    "openid-client",
    "p-queue",
    "p-timeout",
    "plist",
    "tinyqueue",
    "flatqueue",
    "uuid"
]
// services/api and services/storage are tested without React Native.
const REACT_NATIVE_TEST_DIRECTORIES = "acceptance|components|hooks|screens|services(?!/(api|storage)/)"
// In Jest's sandbox, reading a global is about 100 times slower than reading an injected one.
// A name cannot be injected if tests replace it (`Date`) or a module declares it (`Set`, `Symbol`).
const INJECTED_GLOBALS = ["Array", "Error", "JSON", "Map", "Math", "Number", "Object", "Promise", "Reflect", "RegExp", "String"]

const createPlatformProject = (platform) => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
    resolver: "react-native-reanimated/jest/resolver",
    modulePaths: ["<rootDir>"],
    sandboxInjectedGlobals: [...INJECTED_GLOBALS, "process"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpReactNative.ts"],
    testRegex: `/__tests__/(${REACT_NATIVE_TEST_DIRECTORIES})/.*\\.test\\.tsx?$`,
    transform: { "^.+\\.(js|ts|tsx)$": "<rootDir>/__tests__/support/platformTransformer.js" },
    transformIgnorePatterns: [`/node_modules/(?!(${[...UNTRANSPILED_APP_PACKAGES, ...ESM_PACKAGES].join("|")})/)`]
})

const nodeProject = {
    displayName: "node",
    modulePaths: ["<rootDir>"],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testRegex: `/__tests__/(?!(${REACT_NATIVE_TEST_DIRECTORIES}|cluster|e2e)/).*\\.test\\.ts$`,
    transform: {
        "\\.m?[jt]s$": [
            "babel-jest",
            { configFile: false, presets: [["@babel/preset-env", { targets: { node: "current" } }], "@babel/preset-typescript"] }
        ]
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`]
}

module.exports = {
    projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
    maxWorkers: "100%",
    // Unbounded workers grow to 2 GB, and Jest then reports that they did not exit in time.
    workerIdleMemoryLimit: "1GB",
    testSequencer: "<rootDir>/__tests__/support/TestSequencer.js",
    // The first render in a worker transforms React Native's lazily loaded modules.
    testTimeout: 120_000
}
