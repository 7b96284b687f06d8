import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { advanceApp, launchSignedIn, openTab, pressButton, selectOption } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const CHARGING = { chargeState: "charging", chargeKw: 11, chargeAmps: 15, minutesToTarget: 70 }

const openCharging = async (readings, phone = createPhone()) => {
    phone.api.reportReadings(CAR_A.vin, readings)
    const app = await launchSignedIn(phone)
    await openTab("Charging")

    return app
}

test.each(["Complete at", "64%", "15 A", "11 kW", "11:10", "1 h 10 min to 80%"])("a charge shows %j", async (expectedText) => {
    await openCharging(CHARGING)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
    [{ chargeState: "disconnected", minutesToTarget: 640 }, "Not plugged in."],
    [{ chargeState: "connected", isChargeScheduled: true }, "Waiting for schedule"],
    [{ chargeState: "connected" }, "Plugged in · not charging"]
])("%j shows %j and no completion time", async (readings, expectedText) => {
    await openCharging(readings)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByText("Complete at")).toBeNull()
})

test("a charge that its schedule stops first shows that time, and no completion time", async () => {
    await openCharging({ ...CHARGING, chargeSchedule: { isOn: true, start: "09:00", stop: "10:45" } })

    expect(screen.getByText("Stops at")).toBeOnTheScreen()
    expect(screen.getByText("10:45")).toBeOnTheScreen()
    expect(screen.queryByText("Complete at")).toBeNull()
})

test("an idle car shows what happens next, and no power", async () => {
    await openCharging({ chargeState: "disconnected", chargeKw: 0, chargeAmps: 0 })

    expect(screen.getByText("Plug in to reach the 80% limit")).toBeOnTheScreen()
    expect(screen.queryByText(/^0 (kW|A)$/)).toBeNull()
})

test("a completion time on another day names the day", async () => {
    await openCharging({ ...CHARGING, minutesToTarget: 2100 }, createPhone({ now: Date.parse("2027-01-08T20:00:00Z") }))

    expect(screen.getByText("Complete Sunday at")).toBeOnTheScreen()
    expect(screen.getByText("07:00")).toBeOnTheScreen()
})

test.each([
    [70, 1],
    [null, 0]
])("with minutesToTarget %s the chart has %i projection", async (minutesToTarget, expectedCount) => {
    await openCharging({ ...CHARGING, minutesToTarget })

    expect(screen.queryAllByTestId("charge-dashes")).toHaveLength(expectedCount)
})

describe("charge limit", () => {
    const chooseLimit = async () => {
        const app = await openCharging(CHARGING)

        await pressButton("Charge limit")
        await selectOption("90%")

        return app
    }

    test("choosing a level sends nothing", async () => {
        const { api } = await chooseLimit()

        expect(api.getCalls("sendCommand")).toEqual([])
    })

    test.each([
        ["carOffline", /Could not set the limit.*The car is offline/s],
        ["ignored", /Request to set the limit not confirmed.*It may still have happened/s]
    ])("after the outcome %s, the screen shows the real limit and %s", async (outcome, expectedText) => {
        const { api } = await chooseLimit()
        api.commandOutcome = outcome

        await holdAction("setChargeLimit")
        await advanceApp(60_000)

        expect(screen.getByText("In the car")).toBeOnTheScreen()
        expect(screen.getByRole("radio", { name: "80%", checked: true })).toBeOnTheScreen()
        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    test("a hold sets the chosen level", async () => {
        await chooseLimit()

        await holdAction("setChargeLimit")
        await advanceApp(5000)

        expect(screen.getByText("In the car")).toBeOnTheScreen()
        expect(screen.getByLabelText("90%")).toBeOnTheScreen()
    })
})
