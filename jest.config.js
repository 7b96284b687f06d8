// Tests assert local times of day, so they run in one time zone on every machine.
process.env.TZ = "Europe/London"

const UNTRANSPILED_APP_PACKAGES = ["react-native[^/]*", "@react-native[^/]*", "@react-navigation", "@notifee", "@rnmapbox", "mobx[^/]*"]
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
const REACT_NATIVE_TEST_DIRECTORIES = "acceptance|components|hooks|screens|services"

const createPlatformProject = (platform) => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
    resolver: "react-native-reanimated/jest/resolver",
    modulePaths: ["<rootDir>"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpReactNative.ts"],
    testRegex: `/__tests__/(${REACT_NATIVE_TEST_DIRECTORIES})/.*\\.test\\.tsx?$`,
    transformIgnorePatterns: [`/node_modules/(?!(${[...UNTRANSPILED_APP_PACKAGES, ...ESM_PACKAGES].join("|")})/)`]
})

const nodeProject = {
    displayName: "node",
    modulePaths: ["<rootDir>"],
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
    // The first render in a worker transforms React Native's lazily loaded modules.
    testTimeout: 60_000
}
