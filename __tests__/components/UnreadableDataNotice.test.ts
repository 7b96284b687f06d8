import { screen } from "@testing-library/react-native"
import { silenceErrorLog } from "__tests__/support/phone"
import { launchSignedIn, pressButton, relaunchApp } from "__tests__/support/renderApp"

const NOTICE_TEXT = "Some saved data could not be read and has been kept aside."

const launchWithUnreadableSettings = async () => {
    const { phone } = await launchSignedIn()
    const settingsKey = (await phone.storage.getAllKeys()).find((key) => key.endsWith("settings"))

    silenceErrorLog()
    await phone.storage.setItem(settingsKey, "{truncated")
    await relaunchApp(phone)
    // The default settings play the intro again.
    await pressButton("Skip")

    return phone
}

test("unreadable owner data shows the notice", async () => {
    await launchWithUnreadableSettings()

    expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen()
})

test("Dismiss removes the notice", async () => {
    await launchWithUnreadableSettings()

    await pressButton("Dismiss")

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull()
})
