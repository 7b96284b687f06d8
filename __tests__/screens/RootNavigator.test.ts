import { screen } from "@testing-library/react-native"
import { createPhone, silenceErrorLog } from "__tests__/support/phone"
import { launchApp, pressButton } from "__tests__/support/renderApp"

const launchWithFailedRead = async () => {
    const phone = createPhone()
    const getItem = jest.spyOn(phone.storage, "getItem").mockRejectedValue(new Error("Storage is unavailable"))

    silenceErrorLog()
    const app = await launchApp(phone)
    getItem.mockRestore()

    return app
}

test.each([
    ["a successful", () => launchApp(createPhone())],
    ["a failed", launchWithFailedRead]
])("%s start hides the splash screen", async (_outcome, launch) => {
    const { phone } = await launch()

    expect(phone.lifecycle.isSplashScreenVisible).toBe(false)
})

test("Try again opens the app after a failed start", async () => {
    await launchWithFailedRead()

    await pressButton("Try again")

    expect(screen.getByTestId("intro-video")).toBeOnTheScreen()
})
