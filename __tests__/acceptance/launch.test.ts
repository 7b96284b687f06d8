import { screen } from "@testing-library/react-native"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchApp, launchSignedIn, pressButton, relaunchApp } from "__tests__/support/renderApp"

test("check 1: a fresh install plays the intro", async () => {
    await launchApp(createPhone())

    expect(screen.getByTestId("intro-video")).toHaveProp("isPaused", false)
})

test.each(["Done", "Skip"])("check 1: %s leads to Sign-in", async (title) => {
    await launchApp(createPhone())

    await pressButton(title)

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test("check 1: the intro does not play again after a relaunch", async () => {
    const { phone } = await launchApp(createPhone())
    await pressButton("Done")

    await relaunchApp(phone)

    expect(screen.queryByTestId("intro-video")).toBeNull()
    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

const relaunchOffline = async () => {
    const { phone } = await launchSignedIn()

    await applyChange(() => phone.network.setOnline(false))
    await relaunchApp(phone)
}

test("check 9: airplane mode shows the cached values and their time", async () => {
    await relaunchOffline()

    expect(screen.getByLabelText("64%")).toBeOnTheScreen()
    expect(screen.getByText("Last updated 10:00")).toBeOnTheScreen()
    expect(screen.getByText("No connection.")).toBeOnTheScreen()
})

test.each(["Lock", "Unlock", "Boot", "Flash"])("check 9: airplane mode disables %s", async (name) => {
    await relaunchOffline()

    expect(screen.getByRole("button", { name })).toBeDisabled()
})

test("check 10: a cancelled biometric prompt keeps Overview unrendered", async () => {
    const { phone } = await launchSignedIn(createPhone({ hasPasscode: true }))
    phone.keychain.isPromptAccepted = false

    await relaunchApp(phone)

    expect(screen.getByText("Ursa is locked")).toBeOnTheScreen()
    expect(screen.queryByText("AB24 CDE", { includeHiddenElements: true })).toBeNull()
})
