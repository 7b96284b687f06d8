import { spawnSync } from "node:child_process"

// The rule reports nothing when it cannot resolve an import, so a broken resolver setting would go unnoticed.
test("ESLint reports a cycle that a type import closes", () => {
    const { stdout } = spawnSync("node_modules/.bin/eslint", ["--stdin", "--stdin-filename", "models/time.ts"], {
        input: 'import type { CarState } from "models/carState"',
        encoding: "utf8"
    })

    expect(stdout).toContain("import-x/no-cycle")
})
