import { screen } from "@testing-library/react-native"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchSignedIn, openTab, pressButton } from "__tests__/support/renderApp"
import { Linking } from "react-native"

const openLink = (url) => applyChange(() => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }))

const leaveFromSettings = async () => {
    const { phone } = await launchSignedIn(createPhone({ hasPasscode: true }))

    await openTab("Settings")
    await applyChange(() => phone.lifecycle.setForeground(false))

    return phone
}

test("no account screen stays rendered in the background", async () => {
    await leaveFromSettings()

    expect(screen.queryByText(/Polestar/, { includeHiddenElements: true })).toBeNull()
})

test("unlocking the app returns to the screen that the owner left", async () => {
    const phone = await leaveFromSettings()

    await applyChange(() => phone.lifecycle.setForeground(true))

    expect(screen.getByText("Replay intro")).toBeOnTheScreen()
})

test("Retry unlocks the app after a cancelled prompt", async () => {
    const phone = await leaveFromSettings()
    phone.keychain.isPromptAccepted = false
    await applyChange(() => phone.lifecycle.setForeground(true))
    phone.keychain.isPromptAccepted = true

    await pressButton("Retry")

    expect(screen.queryByText("Ursa is locked")).toBeNull()
})

test("a widget's link opens Overview", async () => {
    await launchSignedIn()
    await openTab("Settings")
    await pressButton("About")

    await openLink("ursa://overview")

    expect(screen.getByRole("button", { name: "Boot" })).toBeOnTheScreen()
})

test("a widget's link that arrives while the app is locked opens Overview after the unlock", async () => {
    const phone = await leaveFromSettings()

    await openLink("ursa://overview")
    await applyChange(() => phone.lifecycle.setForeground(true))

    expect(screen.getByRole("button", { name: "Boot" })).toBeOnTheScreen()
})
