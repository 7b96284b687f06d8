const [nodeProject] = require("./jest.config").projects

module.exports = {
    ...nodeProject,
    displayName: "e2e",
    testRegex: "/__tests__/e2e/.*\\.test\\.ts$",
    // Each test file starts Metro. In sequence, only the first finds its cache empty.
    maxWorkers: 1,
    // The first page load waits for Metro to build the preview.
    testTimeout: 300_000
}
