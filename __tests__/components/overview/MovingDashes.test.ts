import { advanceApp, getDashOffset, launchWithReadings } from "__tests__/support/renderApp"

jest.mock("react-native-reanimated", () => ({ __esModule: true, ...jest.requireActual("react-native-reanimated"), useReducedMotion: () => true }))

test("reduced motion stops the scene", async () => {
    await launchWithReadings({ isDriving: true })
    const initialOffset = getDashOffset("moving-dashes")

    await advanceApp(100)

    expect(getDashOffset("moving-dashes")).toBe(initialOffset)
})
