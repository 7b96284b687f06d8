import { fireEvent, screen } from "@testing-library/react-native"
import { answerConfirmation } from "__tests__/support/confirmation"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchSignedIn, openTab, pressButton } from "__tests__/support/renderApp"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from "react-native"

const typeText = (label, text) => applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text))
const leaveApp = (phone) => applyChange(() => phone.lifecycle.setForeground(false))
const returnToApp = (phone) => applyChange(() => phone.lifecycle.setForeground(true))

const openChargeForm = async () => {
    const app = await launchSignedIn(createPhone({ hasPasscode: true }))

    await openTab("Charging")
    await pressButton(/^Charging history/)
    await pressButton("Add a missed charge")

    return app
}

test("a form keeps its text across the lock", async () => {
    const { phone } = await openChargeForm()
    await typeText(/^Cost/, "12,50")

    await leaveApp(phone)
    await returnToApp(phone)

    expect(screen.getByLabelText(/^Cost/)).toHaveDisplayValue("12,50")
})

test("the lock closes a sheet", async () => {
    const { phone } = await openChargeForm()
    await typeText(/^Cost/, "12,50")
    await pressButton(/^Currency/)
    const option = screen.getByRole("radio", { name: /Euro/ })

    await leaveApp(phone)

    expect(option).not.toBeOnTheScreen()
})

test("the lock closes a picker", async () => {
    const { phone } = await openChargeForm()
    await pressButton(/^Start/)
    const picker = screen.getByTestId("date-time-picker")

    await leaveApp(phone)

    expect(picker).not.toBeOnTheScreen()
})

test("the lock closes the keyboard", async () => {
    const { phone } = await openChargeForm()
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

    await leaveApp(phone)

    expect(dismissKeyboard).toHaveBeenCalled()
})

test("a form saves to its own car after a link has selected another", async () => {
    const { account, phone, root } = await openChargeForm()
    await typeText("From (%)", "20")
    await typeText("To (%)", "70")
    await leaveApp(phone)
    await applyChange(() => root.linkStore.handleLink(`ursa://charging?car=${account.carListStore.findCar(CAR_B.vin).profile.carId}`))
    await returnToApp(phone)

    await answerConfirmation("Keep editing")
    await pressButton("Save")

    expect(await account.carListStore.findCar(CAR_A.vin).chargeHistoryStore.readCharges()).toHaveLength(1)
})

if (Platform.OS === "android") {
    test("Back on the lock screen leaves the app and keeps the open screen", async () => {
        const { phone } = await openChargeForm()
        const exitApp = jest.spyOn(BackHandler, "exitApp")
        await leaveApp(phone)

        await applyChange(() => DeviceEventEmitter.emit("hardwareBackPress"))
        await returnToApp(phone)

        expect(exitApp).toHaveBeenCalled()
        expect(screen.getByLabelText(/^Cost/)).toBeOnTheScreen()
    })
}
