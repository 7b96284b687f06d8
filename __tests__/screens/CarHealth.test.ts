import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { advanceApp, launchWithReadings, pressButton } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

test.each([
    [{ daysToService: 41 }, /18,420 km · service in 41 days/],
    [{ washerFluidWarning: "low" }, /Washer fluid is low/]
])("with %j, the row on Overview says %s", async (readings, expectedText) => {
    await launchWithReadings(readings)

    expect(screen.getByRole("button", { name: "Car" })).toHaveTextContent(expectedText)
})

test("opening the screen reads the software update", async () => {
    await launchWithReadings({ softwareUpdate: { status: "announced", version: "4.3.0", scheduledAt: null } })

    await pressButton("Car")
    await advanceApp(100)

    expect(screen.getByText("4.3.0 announced")).toBeOnTheScreen()
})

test("a hold closes the windows", async () => {
    const { api } = await launchWithReadings({ frontLeftWindowOpen: true })
    await pressButton("Car")

    await holdAction("closeWindows")
    await advanceApp(5000)

    expect(api.getCar(CAR_A.vin).readings.frontLeftWindowOpen).toBe(false)
})
