const { version: runtimeVersion } = require("@babel/runtime/package.json")

module.exports = {
    // Assigning `__esModule` instead of defining it saves 50 kB of bytecode. `Object.keys` of a module namespace then includes it.
    assumptions: { enumerableModuleMeta: true },
    // Without the runtime's version, Babel copies its newer helpers into every module instead of importing them.
    presets: [["module:@react-native/babel-preset", { enableBabelRuntime: runtimeVersion }]],
    plugins: [
        // zod uses `export * as`, which the React Native preset does not transform.
        "@babel/plugin-transform-export-namespace-from",
        [
            "module-resolver",
            {
                cwd: __dirname,
                alias: { "^(assets|components|dev|hooks|locales|models|providers|screens|services|stores|utils)/(.+)": "./\\1/\\2" }
            }
        ],
        // Must be the last plugin.
        "react-native-worklets/plugin"
    ]
}
