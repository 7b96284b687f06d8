import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { advanceApp, launchSignedIn, launchWithReadings, openTab, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const openClimate = async (readings = {}) => {
    const app = await launchWithReadings(readings)
    await openTab("Climate")

    return app
}

test.each([
    ["heat", "Set to 26 °C"],
    ["cool", "Set to 18 °C"]
])("a hold on %s starts the climate", async (type, expectedText) => {
    await openClimate()

    await holdAction(type)
    await advanceApp(5000)

    expect(screen.getByText("Running")).toBeOnTheScreen()
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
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

    await toggleSwitch("Driver")

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "seatToggle", params: { heatedSeats: ["frontRight"], tempC: 21 } } }])
})

test("a seat chosen while the climate is off goes with the next Quick Heat", async () => {
    const { api } = await openClimate()

    await toggleSwitch("Rear left")
    await holdAction("heat")

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "heat", params: { heatedSeats: ["rearLeft"] } } }])
})

test("a seat that the car cannot heat is disabled, with the reason", async () => {
    const phone = createPhone()
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canHeatRearSeats: false } }]

    await launchSignedIn(phone)
    await openTab("Climate")

    expect(screen.getByRole("switch", { name: "Rear left, Unavailable" })).toBeDisabled()
})
