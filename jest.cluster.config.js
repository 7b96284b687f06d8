const { projects, testTimeout } = require("./jest.config")

if (!process.env.REDIS_URL) {
    throw new Error("REDIS_URL is required, for example: REDIS_URL=redis://127.0.0.1:6379 npm run test:cluster")
}

module.exports = { ...projects[0], displayName: "cluster", testRegex: "/__tests__/cluster/.*\\.test\\.ts$", testTimeout }
