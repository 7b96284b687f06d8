import { screen } from "@testing-library/react-native"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchSignedIn, openTab, pressButton } from "__tests__/support/renderApp"
import { CAR_B } from "dev/fakes/cannedData"

const openLink = (root, url) => applyChange(() => root.linkStore.handleLink(url))

const leaveFromSettings = async () => {
    const app = await launchSignedIn(createPhone({ hasPasscode: true }))

    await openTab("Settings")
    await applyChange(() => app.phone.lifecycle.setForeground(false))

    return app
}

test("no account screen is visible behind the lock", async () => {
    await leaveFromSettings()

    expect(screen.getByText("Replay intro", { includeHiddenElements: true })).not.toBeVisible()
})

test("a screen reader finds only the lock screen's button", async () => {
    await leaveFromSettings()

    expect(screen.getByRole("button")).toHaveAccessibleName("Unlock Ursa")
})

test("unlocking the app returns to the screen that the owner left", async () => {
    const { phone } = await leaveFromSettings()

    await applyChange(() => phone.lifecycle.setForeground(true))

    expect(screen.getByText("Replay intro")).toBeOnTheScreen()
})

test("Retry unlocks the app after a cancelled prompt", async () => {
    const { phone } = await leaveFromSettings()
    phone.keychain.isPromptAccepted = false
    await applyChange(() => phone.lifecycle.setForeground(true))
    phone.keychain.isPromptAccepted = true

    await pressButton("Retry")

    expect(screen.queryByText("Ursa is locked")).toBeNull()
})

test("a link closes the open screens and opens its tab", async () => {
    const { root } = await launchSignedIn()
    await openTab("Settings")
    await pressButton("About")

    await openLink(root, "ursa://lock")

    expect(screen.getByRole("button", { name: "Lock" })).toBeOnTheScreen()
})

test("the Heat shortcut opens Climate", async () => {
    const { root } = await launchSignedIn()

    await openLink(root, "ursa://heat")

    expect(screen.getAllByText(/Cool/)[0]).toBeOnTheScreen()
})

test("a link that arrives while the app is locked opens its car and tab after the unlock", async () => {
    const { phone, root, account } = await leaveFromSettings()

    await openLink(root, `ursa://charging?car=${account.carListStore.findCar(CAR_B.vin).profile.carId}`)
    await applyChange(() => phone.lifecycle.setForeground(true))

    expect(screen.getByText(CAR_B.modelName)).toBeOnTheScreen()
    expect(screen.getByText("Charge limit")).toBeOnTheScreen()
})
