import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { advanceApp, launchSignedIn, launchWithReadings, openTab, pressButton } from "__tests__/support/renderApp"
import { POLESTAR_2_CAPABILITIES } from "dev/car/capabilities"
import { CAR_A } from "dev/fakes/cannedData"

const openClimate = async (readings = {}) => {
    const app = await launchWithReadings(readings)
    await openTab("Climate")

    return app
}

const openWithCapabilities = async (capabilities) => {
    const phone = createPhone()
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, ...capabilities } }]

    await launchSignedIn(phone)
    await openTab("Climate")
}

test.each([
    ["heat", "Set to 26 °C"],
    ["cool", "Set to 18 °C"]
])("a hold on %s starts the climate", async (type, expectedText) => {
    await openClimate()

    await holdAction(type)
    await advanceApp(5000)

    expect(screen.getByText(/30 min left/)).toBeOnTheScreen()
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("Quick Cool is not announced as cooling when the car heats a cold cabin", async () => {
    await openClimate({ cabinTempC: 5 })

    await holdAction("cool")
    await advanceApp(5000)

    expect(screen.getByText("Climate started")).toBeOnTheScreen()
    expect(screen.queryByText(/Cooling/)).toBeNull()
})

test("a hold on Turn off stops the climate", async () => {
    await openClimate({ climateOn: true })

    await holdAction("stopClimate")
    await advanceApp(5000)

    expect(screen.getByText("Climate turned off")).toBeOnTheScreen()
})

test.each([
    [0, "0°C"],
    [null, "–"]
])("a cabin temperature of %s shows as %j", async (cabinTempC, expectedLabel) => {
    await openClimate({ cabinTempC })

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

test("in a right-hand-drive car, Driver heats the front right seat", async () => {
    const { api } = await openClimate({ climateOn: true, requestedTempC: 21 })

    await pressButton(/^Driver/)
    await advanceApp(2000)

    expect(api.getCalls("sendCommand")).toMatchObject([
        { request: { type: "seatToggle", params: { seatLevels: { frontRight: 3, frontLeft: 0 }, tempC: 21 } } }
    ])
})

test("a seat chosen while the climate is off goes with the next Quick Heat", async () => {
    const { api } = await openClimate()

    await pressButton(/^Rear left/)
    await pressButton(/^Rear left/)
    await holdAction("heat")

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "heat", params: { seatLevels: { rearLeft: 2 } } } }])
})

test("a step changes only its own preset's temperature", async () => {
    await openClimate()

    await pressButton("Lower the Quick Heat temperature")

    expect(screen.getByText("Quick Heat: 25.5 °C")).toBeOnTheScreen()
    expect(screen.getByText("Quick Cool: 18 °C")).toBeOnTheScreen()
})

test("Apply sends a seat that was chosen during the start", async () => {
    await openClimate()
    await holdAction("heat")
    await pressButton(/^Driver/)
    await advanceApp(5000)

    await pressButton("Apply")
    await advanceApp(5000)

    expect(screen.getByRole("button", { name: "Driver, High" })).toBeOnTheScreen()
})

test("a seat that the car cannot heat is left out, with the reason", async () => {
    await openWithCapabilities({ canHeatRearSeats: false })

    expect(screen.queryByText("Rear left")).toBeNull()
    expect(screen.getByText("This car does not let an app heat its other seats.")).toBeOnTheScreen()
})

test("a car that chooses its own temperature is offered none", async () => {
    await openWithCapabilities(POLESTAR_2_CAPABILITIES)

    expect(screen.queryByRole("button", { name: /temperature/ })).toBeNull()
    expect(screen.getByText(/^This car chooses its own temperature/)).toBeOnTheScreen()
})

test("one hold on Overview heats a cold cabin", async () => {
    await launchWithReadings({ cabinTempC: 9 })

    await holdAction("heat")
    await advanceApp(5000)

    expect(screen.getByText("Heating to 26 °C")).toBeOnTheScreen()
    expect(screen.getByText("Cabin 9 °C · 30 min left")).toBeOnTheScreen()
})
