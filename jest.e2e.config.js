const [nodeProject] = require("./jest.config").projects

module.exports = {
    ...nodeProject,
    displayName: "e2e",
    testRegex: "/__tests__/e2e/.*\\.test\\.ts$",
    // The first page load waits for Metro to build the preview.
    testTimeout: 300_000
}
