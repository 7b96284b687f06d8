const js = require("@eslint/js")
const { createNodeResolver, importX } = require("eslint-plugin-import-x")
const reactHooks = require("eslint-plugin-react-hooks")
const { defineConfig } = require("eslint/config")
const globals = require("globals")
const typescript = require("typescript-eslint")

// A layer imports only from itself and from the layers after it.
const APP_LAYERS = [["screens"], ["components"], ["hooks", "providers"], ["stores"], ["services"], ["utils", "locales"], ["models"]]
const TOOLING_DIRECTORIES = ["dev", "benchmarks", "scripts", "__tests__"]
const SOURCE_EXTENSIONS = [".ts", ".tsx"]

const restrictImports = (files, directories) => ({
    files,
    rules: {
        "no-restricted-imports": [
            "error",
            {
                paths: [{ name: "@fortawesome/free-solid-svg-icons", message: "Import each icon from its own module; the index adds 900 kB." }],
                patterns: [
                    { regex: `^(\\./)?(${directories.join("|")})/`, message: "This import points against the layer order in eslint.config.js." },
                    { regex: "^\\.\\./(?!package\\.json$)", message: "Use an absolute import." }
                ]
            }
        ]
    }
})

module.exports = defineConfig(
    { ignores: ["android/", "ios/", "build/", "coverage/", "vendor/", "**/*_pb.ts"] },
    js.configs.recommended,
    { rules: { curly: "error", eqeqeq: ["error", "always", { null: "ignore" }], "no-nested-ternary": "error" } },
    { files: ["**/*.config.js", "__tests__/**/*.js"], languageOptions: { sourceType: "commonjs", globals: globals.node } },
    { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.strict], rules: { "@typescript-eslint/no-dynamic-delete": "off" } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: ["__tests__/**"],
        rules: { "@typescript-eslint/explicit-module-boundary-types": "error" }
    },
    {
        files: ["**/*.tsx", "hooks/**"],
        plugins: { "react-hooks": reactHooks },
        rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" }
    },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: ["__tests__/**"],
        plugins: { "import-x": importX },
        settings: {
            "import-x/extensions": SOURCE_EXTENSIONS,
            // Absolute imports resolve from the project root alone, so the rule never reads a package.
            "import-x/resolver-next": [createNodeResolver({ extensions: SOURCE_EXTENSIONS, modules: [__dirname] })]
        },
        rules: {
            "import-x/no-cycle": ["error", { includeTypes: true }],
            "import-x/no-self-import": "error",
            "no-restricted-syntax": [
                "error",
                { selector: "TSImportType", message: "Use an import declaration; import-x/no-cycle skips an import() type." }
            ]
        }
    },
    { files: ["__tests__/**"], languageOptions: { globals: globals.jest } },
    { files: ["index.js"], languageOptions: { globals: { require: "readonly" } } },
    APP_LAYERS.map((directories, layerIndex) =>
        restrictImports(
            directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
            [...APP_LAYERS.slice(0, layerIndex).flat(), "server", ...TOOLING_DIRECTORIES]
        )
    ),
    restrictImports(["index.js"], ["server", ...TOOLING_DIRECTORIES]),
    restrictImports(["server/**/*.ts"], [...APP_LAYERS.slice(0, -1).flat(), ...TOOLING_DIRECTORIES])
)
