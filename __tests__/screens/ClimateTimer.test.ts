import { fireEvent, screen } from "@testing-library/react-native"
import { WORKDAY_TIMER } from "__tests__/support/carSettings"
import { holdAction } from "__tests__/support/gestures"
import { advanceApp, applyChange, launchWithReadings, openTab, pressButton, selectOption, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const openTimers = async (climateTimers) => {
    const app = await launchWithReadings({ climateTimers })
    await openTab("Climate")

    return app
}

const toggleWeekday = (name) => applyChange(() => fireEvent.press(screen.getByRole("checkbox", { name })))

const runAction = async (type) => {
    await holdAction(type)
    await advanceApp(5000)
}

test("a new weekly timer is listed after Save", async () => {
    await openTimers([])

    await pressButton("Add a timer")
    await pressButton(/^Time/)
    await applyChange(() => fireEvent(screen.getByTestId("date-time-picker"), "change", new Date(2027, 0, 8, 6, 45)))
    await toggleWeekday("Saturday")
    await toggleWeekday("Sunday")
    await runAction("saveClimateTimer")

    expect(screen.getByRole("switch", { name: "Timer for 06:45" })).toBeChecked()
    expect(screen.getByText("Every day")).toBeOnTheScreen()
})

test("an edit for an offline car is shown as waiting", async () => {
    const { api } = await openTimers([WORKDAY_TIMER])
    api.getCar(CAR_A.vin).setOnline(false)

    await pressButton(/07:30/)
    await toggleSwitch("Repeat")
    await selectOption("Tuesday")
    await runAction("saveClimateTimer")

    expect(screen.getByText("Once, on Tuesday · change waiting for the car")).toBeOnTheScreen()
})

test("Delete removes the timer", async () => {
    await openTimers([WORKDAY_TIMER])

    await pressButton(/07:30/)
    await runAction("deleteClimateTimer")

    expect(screen.getByText("No timers yet")).toBeOnTheScreen()
})

test("a weekly timer without a day cannot be saved", async () => {
    await openTimers([{ ...WORKDAY_TIMER, weekdays: [1] }])

    await pressButton(/07:30/)
    await toggleWeekday("Monday")

    expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Save timer" })).toBeNull()
})

test("a full list says so instead of offering Add", async () => {
    await openTimers(["a", "b", "c"].map((timerId) => ({ ...WORKDAY_TIMER, timerId })))

    expect(screen.getByText(/This car holds 3 timers/)).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Add a timer" })).toBeNull()
})
