const DefaultSequencer = require("@jest/test-sequencer").default

const isNodeTest = ({ context }) => context.config.displayName.name === "node"

/** One screen test fills the transform cache while the Node tests run. Screen tests that start together would each transform React Native. */
module.exports = class TestSequencer extends DefaultSequencer {
    sort(tests) {
        const sortedTests = super.sort(tests)
        const firstScreenTest = sortedTests.filter(({ path }) => path.includes("/screens/")).slice(0, 1)

        return [...new Set([...firstScreenTest, ...sortedTests.filter(isNodeTest), ...sortedTests])]
    }
}
