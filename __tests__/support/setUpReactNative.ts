import "react-native-gesture-handler/jestSetup"

jest.mock("react-native-safe-area-context", () => jest.requireActual("react-native-safe-area-context/jest/mock").default)

// React's development build captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10

// The preset's `performance.now` is a mock, which would record each of the scheduler's calls.
performance.now = Date.now
