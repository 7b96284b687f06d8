import { fireEvent, screen } from "@testing-library/react-native"
import { AWAY_POSITION, createTestCharge, HOME, HOME_POSITION } from "__tests__/support/charges"
import { answerConfirmation } from "__tests__/support/confirmation"
import { createPhone, getTimeAfter } from "__tests__/support/phone"
import { applyChange, launchSignedIn, openTab, pressButton, selectOption, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const typeText = (label, text) => applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text))

const openList = async (locations = [], phone = createPhone()) => {
    const { account } = await launchSignedIn(phone)

    await applyChange(() => account.savedLocationStore.importLocations(locations))
    await openTab("Settings")
    await pressButton(/^Places/)

    return account.savedLocationStore
}

test("saves the car's position with a name, prices and switches", async () => {
    const store = await openList()

    await pressButton(/^Add a place/)
    await typeText("Name", " Home ")
    await typeText("Price per kWh", "0,28")
    await toggleSwitch("Off-peak rate")
    await typeText("Off-peak price per kWh", "£.07")
    await toggleSwitch("Silent charging reminder")
    await toggleSwitch("Remind me to plug in")
    await selectOption("60%")
    await toggleSwitch("Alert when left unlocked")
    await pressButton("Save")

    expect(screen.getByText("£0.28 per kWh · £0.07 off-peak")).toBeOnTheScreen()
    expect(store.locations).toMatchObject([
        { name: "Home", position: HOME_POSITION, isReminderSilent: true, isUnlockedAlertOn: false, plugInReminder: { isOn: true, belowPct: 60 } }
    ])
})

test.each([
    ["", "0.28", "Enter a name of up to 40 characters."],
    ["home", "0.28", "Another place already has this name."],
    ["Work", "28", /Check the decimal point/]
])("refuses the name %j with the price %j", async (name, price, message) => {
    const store = await openList([{ ...HOME, position: AWAY_POSITION }])

    await pressButton(/^Add a place/)
    await typeText("Name", name)
    await typeText("Price per kWh", price)
    await pressButton("Save")

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(store.locations).toHaveLength(1)
})

test("refuses an off-peak rate without its price", async () => {
    const store = await openList([HOME])

    await pressButton(/^Home/)
    await typeText("Off-peak price per kWh", "")
    await pressButton("Save")

    expect(screen.getByText("Enter a price, such as 0.28.")).toBeOnTheScreen()
    expect(store.locations).toEqual([HOME])
})

test("gives the time of an old position", async () => {
    const phone = createPhone()
    phone.api.reportReadings(CAR_A.vin, HOME_POSITION, getTimeAfter(-1440))
    await openList([], phone)

    expect(screen.getByText("Where Polestar 2 was last seen (Thursday 10:00)")).toBeOnTheScreen()

    await pressButton(/^Add a place/)

    expect(screen.getByText(/^Within .* was last seen \(Thursday 10:00\)/)).toBeOnTheScreen()
})

test("says so when the car has no position", async () => {
    const phone = createPhone()
    phone.api.removeReport(CAR_A.vin, "location")

    await openList([], phone)

    expect(screen.getByText(/^Ursa has no position for Polestar 2/)).toBeOnTheScreen()
})

test("returns to the list after deleting a location that has unsaved changes", async () => {
    const store = await openList([HOME])
    await pressButton(/^Home/)
    await typeText("Name", "House")

    await pressButton("Delete place")
    await answerConfirmation("Delete place")

    expect(store.locations).toEqual([])
    expect(screen.getByText("Everywhere else")).toBeOnTheScreen()
})

describe("a charge of 35 kWh without a price", () => {
    beforeEach(async () => {
        const { account } = await launchSignedIn()
        const charge = createTestCharge("01-05 10:00", "01-05 14:00", { position: AWAY_POSITION })

        await applyChange(() => account.carListStore.selectedCar.chargeHistoryStore.importCharges([charge]))
        await openTab("Charging")
        await pressButton("Charging history")
    })

    test("takes the price of the location that is saved from it", async () => {
        await pressButton(/38% to 80%/)
        await pressButton(/^Save this place/)
        await typeText("Name", "Work")
        await typeText("Price per kWh", "0.20")
        await pressButton("Save")

        expect(screen.getByText("£7.00")).toBeOnTheScreen()
    })

    test("takes the price for everywhere else", async () => {
        await pressButton(/^Add your electricity prices/)
        await pressButton(/^Everywhere else/)
        await typeText("Price per kWh", ".6")
        await pressButton("Save")

        expect(screen.getByLabelText("£21.00", { includeHiddenElements: true })).toBeOnTheScreen()
    })
})
