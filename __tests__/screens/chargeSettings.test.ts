import { fireEvent, screen } from "@testing-library/react-native"
import { NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { advanceApp, applyChange, launchSignedIn, openTab, pressButton, selectOption, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const openCharging = async (readings = {}, capabilities = {}) => {
    const phone = createPhone()
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, ...capabilities } }, CAR_B]
    phone.api.reportReadings(CAR_A.vin, readings)
    const app = await launchSignedIn(phone)
    await openTab("Charging")
    await advanceApp(100)

    return { ...app, simulatedCar: app.api.getCar(CAR_A.vin) }
}

const pickTime = async (title, hour, minute) => {
    await pressButton(title)
    await applyChange(() => fireEvent(screen.getAllByTestId("date-time-picker").at(-1), "change", new Date(2027, 0, 8, hour, minute)))
}

const sendAction = async (type) => {
    await holdAction(type)
    await advanceApp(5000)
}

const getRow = (name) => screen.getByRole("button", { name })

describe("schedule", () => {
    test("a window across midnight reaches the car", async () => {
        const { simulatedCar } = await openCharging()
        await pressButton("Schedule")
        await pickTime("Start", 22, 0)
        await pickTime("Stop", 6, 15)

        await sendAction("setChargeSchedule")

        expect(simulatedCar.readings.chargeSchedule).toEqual({ isOn: true, start: "22:00", stop: "06:15" })
        expect(screen.getByText("In the car now: 22:00 to 06:15")).toBeOnTheScreen()
    })

    test("switching it off keeps its times", async () => {
        const { simulatedCar } = await openCharging({ chargeSchedule: NIGHT_SCHEDULE })
        await pressButton("Schedule")
        await toggleSwitch("Use schedule")

        await sendAction("setChargeSchedule")

        expect(simulatedCar.readings.chargeSchedule).toEqual({ ...NIGHT_SCHEDULE, isOn: false })
    })

    test("equal times cannot be saved", async () => {
        await openCharging({ chargeSchedule: NIGHT_SCHEDULE })
        await pressButton("Schedule")

        await pickTime("Stop", 23, 30)

        expect(screen.getByRole("alert")).toHaveTextContent("Choose different times for Start and Stop.")
        expect(screen.queryByRole("button", { name: /^Save/ })).toBeNull()
    })

    test("Charge now can be undone", async () => {
        await openCharging({ chargeState: "connected", isChargeScheduled: true, chargeSchedule: NIGHT_SCHEDULE })

        await sendAction("chargeNow")
        expect(screen.getByText("Complete at")).toBeOnTheScreen()

        await sendAction("resumeSchedule")
        expect(screen.getByText("Starts at")).toBeOnTheScreen()
    })
})

describe("current limit", () => {
    test("ends at the car's own maximum", async () => {
        await openCharging({ currentLimitAmps: 47 }, { currentRangeAmps: { min: 6, max: 48 } })
        await pressButton("Current limit")

        await pressButton("Raise the current")

        expect(screen.getByRole("radio", { name: "48 A" })).toBeChecked()
        expect(getRow("Raise the current")).toBeDisabled()
    })

    test("waits for an offline car, and becomes active when the car accepts it", async () => {
        const { simulatedCar } = await openCharging()
        simulatedCar.setOnline(false)
        await pressButton("Current limit")
        await selectOption("13 A")

        await sendAction("setCurrentLimit")
        expect(screen.getByText("In the car now: 16 A · 13 A waiting for the car")).toBeOnTheScreen()

        simulatedCar.setOnline(true)
        await advanceApp(60_000)
        expect(screen.getByText("In the car now: 13 A")).toBeOnTheScreen()
    })

    test("a car switch discards an unsaved value", async () => {
        const { account } = await openCharging()
        await pressButton("Current limit")
        await selectOption("13 A")

        await applyChange(() => account.carListStore.selectCar(CAR_B.vin))
        await advanceApp(100)

        expect(screen.getByRole("radio", { name: "16 A" })).toBeChecked()
    })

    test("a refusal stays on its row", async () => {
        const { api } = await openCharging()
        api.commandOutcome = "carOffline"
        await pressButton("Current limit")
        await selectOption("13 A")

        await sendAction("setCurrentLimit")

        expect(screen.getByText("16 A · change refused", { includeHiddenElements: true })).toBeOnTheScreen()
    })
})

describe("a waiting charge limit", () => {
    test("is shown beside the active one", async () => {
        await openCharging({ pendingTargetPct: 90 })

        expect(getRow("Charge limit")).toHaveTextContent(/80% · 90% waiting for the car/)
    })

    test("is withdrawn by saving the active one", async () => {
        await openCharging({ pendingTargetPct: 90 })
        await pressButton("Charge limit")
        await selectOption("80%")

        await sendAction("setChargeLimit")

        expect(screen.getByText("In the car now: 80%")).toBeOnTheScreen()
    })
})

test.each([
    ["canScheduleCharge", "Schedule"],
    ["canSetCurrentLimit", "Current limit"],
    ["canChargeNow", "Charge now"]
])("a car without %s has no %j", async (capability, title) => {
    await openCharging({ chargeState: "connected", isChargeScheduled: true }, { [capability]: false })

    expect(screen.queryByText(title)).toBeNull()
})

test("a setting that could not be read says so, and has no editor", async () => {
    const { api } = await launchSignedIn()
    api.failingGroups = ["currentLimit"]

    await openTab("Charging")
    await advanceApp(100)

    expect(screen.getByText("Could not be read")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Current limit" })).toBeNull()
})
