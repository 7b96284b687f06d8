import { fireEvent, screen } from "@testing-library/react-native"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchApp, launchSignedIn, openTab, pressButton } from "__tests__/support/renderApp"

test("a playback error shows the intro as text, with Done", async () => {
    await launchApp(createPhone())

    fireEvent(screen.getByTestId("intro-video"), "error")

    expect(screen.getByText(/press and hold until the ring is full/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Done" })).toBeEnabled()
})

test("the video pauses in the background", async () => {
    const { phone } = await launchApp(createPhone())

    await applyChange(() => phone.lifecycle.setForeground(false))

    expect(screen.getByTestId("intro-video")).toHaveProp("isPaused", true)
})

test("a replay returns to Settings", async () => {
    await launchSignedIn()
    await openTab("Settings")

    await pressButton("Replay intro")
    await pressButton("Done")

    expect(screen.getByRole("button", { name: "Replay intro" })).toBeOnTheScreen()
})
