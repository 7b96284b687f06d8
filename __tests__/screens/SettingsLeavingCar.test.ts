import { screen } from "@testing-library/react-native"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { launchSignedIn, openTab, pressButton, toggleSwitch } from "__tests__/support/renderApp"

const openScreen = async () => {
    const { phone } = await launchSignedIn()

    await openTab("Settings")
    await pressButton(/^Reminders and alerts/)
    await pressButton(/^Refresh on leaving the car/)

    return phone
}

describeOnPlatform("ios", () => {
    test("explains the wait, and opens Shortcuts", async () => {
        const phone = await openScreen()

        await pressButton("Open Shortcuts")

        expect(screen.getByText(/Wait and set it to 120 seconds/)).toBeOnTheScreen()
        expect(phone.recorded.openedUrls).toEqual(["shortcuts://"])
    })
})

describeOnPlatform("android", () => {
    test("the owner grants the permission and picks the car", async () => {
        const { bluetooth } = await openScreen()

        await pressButton("Choose the car's Bluetooth")
        await toggleSwitch("Polestar")

        expect(bluetooth.carAddresses).toEqual([bluetooth.pairedDevices[0].address])
    })

    test("after a refusal, the button opens the system's settings", async () => {
        const { bluetooth } = await openScreen()
        bluetooth.isPromptAccepted = false

        await pressButton("Choose the car's Bluetooth")
        await pressButton(/settings/i)

        expect(bluetooth.openSettingsCount).toBe(1)
    })
})
