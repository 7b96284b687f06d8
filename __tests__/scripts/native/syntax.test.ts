import { checkSyntax } from "scripts/native/syntax"

test.each([
    ["Swift with an unclosed brace", "Car.swift", "struct Car {\n  let name: String\n"],
    ["Swift with an unclosed string", "Car.swift", 'let name = "Snow\n'],
    ["Kotlin with an unclosed parenthesis", "Car.kt", "fun getName(index: Int {\n}\n"],
    ["XML with an unclosed element", "strings.xml", "<resources><string></resources>"],
    ["XML with an undeclared prefix", "AndroidManifest.xml", '<manifest android:name="Ursa" />']
])("rejects %s", (_description, path, source) => {
    expect(checkSyntax(new Map([[path, source]]))).toContainEqual(expect.stringContaining(`${path}: `))
})

test.each([
    ["Car.swift", "struct Car {\n  let name: String\n}\n"],
    ["Car.kt", "fun getName(index: Int) {\n}\n"],
    ["strings.xml", "<resources><string /></resources>"]
])("accepts a valid %s", (path, source) => {
    expect(checkSyntax(new Map([[path, source]]))).toEqual([])
})
