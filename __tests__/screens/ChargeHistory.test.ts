import { fireEvent, screen } from "@testing-library/react-native"
import { AWAY_POSITION, createTestCharge, HOME, parseTime } from "__tests__/support/charges"
import { answerConfirmation } from "__tests__/support/confirmation"
import { applyChange, launchSignedIn, openTab, pressButton, selectOption } from "__tests__/support/renderApp"
import { CAR_B } from "dev/fakes/cannedData"

// Car A has 75 kWh, so 38% to 80% draws 35 kWh, which costs £2.45 off-peak.
const CHARGES = [
    createTestCharge("2026-03-01 10:00", "2026-03-01 14:00"),
    createTestCharge("2026-12-30 10:00", "2026-12-30 14:00", { odometerKm: 18000 }),
    createTestCharge("01-07 23:30", "01-08 03:30", { odometerKm: 18175 })
]

const openHistory = async (charges = CHARGES) => {
    const { account } = await launchSignedIn()

    await applyChange(() => {
        account.savedLocationStore.importLocations([HOME])
        account.carListStore.selectedCar.chargeHistoryStore.importCharges(charges)
    })
    await openTab("Charging")
    await pressButton("Charging history")

    return account
}

const typeText = (label, text) => applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text))

const pickTime = async (rowTitle, timeText) => {
    await pressButton(rowTitle)
    await applyChange(() => fireEvent(screen.getByTestId("date-time-picker"), "change", new Date(parseTime(timeText))))
    await pressButton(rowTitle)
}

test("is empty before the first charge", async () => {
    await openHistory([])

    expect(screen.getByText("No charges yet")).toBeOnTheScreen()
})

test("names the car when the owner has two", async () => {
    await openHistory([])

    expect(screen.getByRole("heading", { name: "Polestar 2" })).toBeOnTheScreen()
})

test("does not name the only visible car", async () => {
    const { carListStore } = await openHistory([])

    await applyChange(() => carListStore.setCarHidden(CAR_B.vin, true))

    expect(screen.queryByText("Polestar 2")).not.toBeOnTheScreen()
})

test("its row on the Charging tab shows the last charge", async () => {
    await openHistory()

    expect(screen.getByText("Last charge: 38% to 80% · about £2.45", { includeHiddenElements: true })).toBeOnTheScreen()
})

test("shows the month's cost, energy, distance and cost per distance", async () => {
    await openHistory()

    expect(screen.getByLabelText("£2.45")).toBeOnTheScreen()
    expect(screen.getByText("35 kWh · 1 charge")).toBeOnTheScreen()
    expect(screen.getByText("175 km · 1.4p/km")).toBeOnTheScreen()
})

test("a total says how many charges have no price", async () => {
    await openHistory([...CHARGES, createTestCharge("01-02 10:00", "01-02 14:00", { position: AWAY_POSITION })])

    expect(screen.getByText("1 charge has no price")).toBeOnTheScreen()
})

test("a bar selects its month", async () => {
    await openHistory()

    await selectOption("December 2026, 35 kWh")

    expect(screen.getByLabelText("£9.80")).toBeOnTheScreen()
})

test("earlier months can be reached", async () => {
    await openHistory()

    await pressButton("Earlier months")

    expect(screen.getByText("1 March · Home")).toBeOnTheScreen()
})

test("a charge's chart labels its times without levels", async () => {
    await openHistory([createTestCharge("01-07 19:00", "01-07 21:36", { samples: [{ time: parseTime("01-07 19:00"), batteryPct: 38 }] })])

    await pressButton("Yesterday 19:00 · Home")

    expect(screen.getByRole("img", { name: "19:00 to 21:36" })).toBeOnTheScreen()
})

describe("a charge", () => {
    const openCharge = async () => {
        await openHistory()
        await pressButton("Yesterday 23:30 · Home")
    }

    const saveCorrection = async (label, text) => {
        await openCharge()
        await pressButton("Correct this charge")
        await typeText(label, text)
        await pressButton("Save")
    }

    test("shows a typed cost", async () => {
        await saveCorrection("Cost", "£4,50")

        expect(screen.getByRole("button", { name: "Cost" })).toHaveTextContent("CostEntered by you£4.50")
    })

    test("does not take an end level below its start level", async () => {
        await saveCorrection("To (%)", "20")

        expect(screen.getByRole("alert")).toHaveTextContent("This is below the starting level.")
    })

    test("is deleted after a confirmation", async () => {
        await openCharge()

        await pressButton("Delete charge")
        await answerConfirmation("Delete charge")

        expect(screen.getByLabelText("January, 0 kWh")).toBeOnTheScreen()
    })
})

test("a missed charge across midnight is added at its place's price", async () => {
    await openHistory([])
    await pressButton("Add a missed charge")

    await pickTime("Date", "01-05 12:00")
    await pickTime("Start", "23:30")
    await pickTime("End", "04:00")
    await typeText("From (%)", "20%")
    await typeText("To (%)", "80")
    await selectOption("Home")
    await pressButton("Save")

    expect(screen.getByRole("button", { name: "Tuesday 23:30 · Home" })).toHaveTextContent(/20% to 80% · 50 kWh£3.50/)
})

test("a corrected capacity changes the energy of past charges", async () => {
    await openHistory()
    await pressButton("History settings")
    await pressButton("Battery capacity")

    await typeText("Usable capacity in kWh", "94,0 kWh")
    await pressButton("Save")

    expect(screen.getByText("44 kWh · 1 charge", { includeHiddenElements: true })).toBeOnTheScreen()
})

test("the currency can be chosen", async () => {
    await openHistory()
    await pressButton("History settings")

    await pressButton("Currency")
    await selectOption("Euro")

    expect(screen.getByRole("button", { name: "Currency" })).toHaveTextContent(/EUR/)
})

test("is cleared from its settings, after a confirmation", async () => {
    await openHistory()
    await pressButton("History settings")

    await pressButton("Clear history")
    await answerConfirmation("Clear history")

    expect(screen.getByText("No charges yet")).toBeOnTheScreen()
})
