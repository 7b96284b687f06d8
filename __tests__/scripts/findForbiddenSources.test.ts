import { findForbiddenSources } from "scripts/bundles/findForbiddenSources"

test.each(["dev/fakes/FakeKeychain.ts", "server/config.ts"])("reports %s", (sourcePath) => {
    expect(findForbiddenSources(["index.js", sourcePath])).toEqual([sourcePath])
})

test("accepts a library's own dev directory", () => {
    expect(findForbiddenSources(["node_modules/library/dev/index.js"])).toEqual([])
})
