import { fireEvent, screen } from "@testing-library/react-native"
import { answerConfirmation } from "__tests__/support/confirmation"
import { createPhone } from "__tests__/support/phone"
import { advanceApp, applyChange, launchSignedIn, openTab, pressButton, relaunchApp, selectOption, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const openSettings = async (rowTitles = [], phone = createPhone()) => {
    const app = await launchSignedIn(phone)
    await openTab("Settings")

    for (const title of rowTitles) {
        await pressButton(title)
    }

    return app
}

const typeNickname = (text) => applyChange(() => fireEvent.changeText(screen.getByLabelText("Name"), text))

describe("cars", () => {
    test("a typed name is saved without its extra spaces", async () => {
        const { phone } = await openSettings(["Cars", "Polestar 2"])

        await typeNickname("  Snow  bear ")
        await relaunchApp(phone)

        expect(screen.getByText("Snow bear", { normalizer: (text) => text })).toBeOnTheScreen()
    })

    test("a name over the limit is refused with the limit", async () => {
        const { account } = await openSettings(["Cars", "Polestar 2"])

        await typeNickname("x".repeat(25))

        expect(screen.getByRole("alert")).toHaveTextContent("Use 24 characters or fewer.")
        expect(account.carListStore.selectedCar.profile.nickname).toBe("Polestar 2")
    })

    test("a name of 33 characters, typed one at a time, leaves the old name", async () => {
        const { account } = await openSettings(["Cars"])
        await applyChange(() => account.carListStore.selectedCar.profileStore.setNickname("Bear"))
        await pressButton("Bear")

        for (let length = 1; length <= 33; length++) {
            await typeNickname("The extraordinarily quiet machine".slice(0, length))
        }

        expect(account.carListStore.selectedCar.profile.nickname).toBe("Bear")
    })

    test("hiding the selected car selects the other one", async () => {
        const { phone } = await openSettings(["Cars", "Polestar 2"])

        await toggleSwitch("Show in Ursa")
        await relaunchApp(phone)

        expect(screen.getByText("XY73 ZZZ")).toBeOnTheScreen()
    })

    test("a hidden car can be shown again", async () => {
        const { account } = await openSettings(["Cars", "Polestar 2"])
        await applyChange(() => account.carListStore.setCarHidden(CAR_A.vin, true))

        await toggleSwitch("Show in Ursa")

        expect(account.carListStore.visibleCars).toHaveLength(2)
    })

    test("the last visible car cannot be hidden", async () => {
        const phone = createPhone()
        phone.api.cars = [CAR_A]

        await openSettings(["Cars", "Polestar 2"], phone)

        expect(screen.getByRole("switch", { name: "Your only visible car cannot be hidden" })).toBeDisabled()
    })
})

test.each([
    ["miles", "174 mi"],
    ["°F", /^Cabin 48 °F/],
    ["12-hour", "Last updated 10:00 am"]
])("the unit %s shows %p on Overview", async (unit, expectedText) => {
    const { phone } = await openSettings(["Units"])

    await selectOption(unit)
    await relaunchApp(phone)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("each alert has its own toggle", async () => {
    const { root } = await openSettings(["Reminders and alerts"])

    await toggleSwitch("Low tyre")

    expect(root.settingsStore.isAlertOnByType).toEqual({
        chargeStopped: true,
        chargeFault: true,
        scheduleTooShort: true,
        unsecured: true,
        lowTyre: false
    })
})

test("the biometric lock stays on when its prompt is cancelled", async () => {
    const { phone } = await openSettings([], createPhone({ hasPasscode: true }))
    phone.keychain.isPromptAccepted = false

    await toggleSwitch("Biometric lock")

    expect(screen.getByRole("switch", { name: "Biometric lock" })).toBeChecked()
})

test.each([true, false])("Background refresh can be turned off with hasPasscode %s", async (hasPasscode) => {
    const { account } = await openSettings([], createPhone({ hasPasscode }))

    await toggleSwitch("Background refresh")

    expect(account.backgroundRefreshStore.status).toBe("off")
})

test("About states that Ursa is independent", async () => {
    await openSettings(["About"])

    expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen()
})

test("Sign out first says that it removes the charging history", async () => {
    await openSettings(["Sign out"])

    expect(screen.getByText(/removes .* charging history/)).toBeOnTheScreen()
})

test("a confirmed sign-out leads to Sign-in", async () => {
    await openSettings(["Sign out"])

    await answerConfirmation("Sign out")

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test.each(["Sign out", "Cancel"])("a second tap that lands on %s after 150 ms leaves the confirmation open", async (name) => {
    await openSettings(["Sign out"])

    await advanceApp(150)
    await pressButton(name)

    expect(screen.getByText("Sign out of Ursa?")).toBeOnTheScreen()
})
