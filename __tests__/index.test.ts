import { existsSync, readFileSync } from "node:fs"
import ts from "typescript"

const FILE_SUFFIXES = [".js", ".ts", ".tsx", ".ios.ts", ".android.ts"]

/** The modules that load with `moduleName`. Compiling removes type imports, and a `require` call is not followed. */
const listEagerImports = (moduleName, importedNames = new Set()) => {
    for (const fileName of FILE_SUFFIXES.map((suffix) => moduleName + suffix).filter(existsSync)) {
        const { outputText } = ts.transpileModule(readFileSync(fileName, "utf8"), { fileName, compilerOptions: { module: "esnext" } })
        const names = ts.preProcessFile(outputText).importedFiles.map((file) => file.fileName)

        names.filter((name) => !importedNames.has(name)).forEach((name) => listEagerImports(name, importedNames.add(name)))
    }

    return [...importedNames]
}

test("a headless start loads the stores, but no screen and no animation, navigation, map or video library", () => {
    const moduleNames = listEagerImports("index")

    expect(moduleNames).toContain("stores/car/CarStore")
    expect(
        moduleNames.filter((name) => /^screens\/|reanimated|worklets|gesture-handler|@react-navigation|@rnmapbox|react-native-video/.test(name))
    ).toEqual([])
})
