import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { advanceApp, applyChange, launchSignedIn, openTab, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const launchLive = async () => {
    const app = await launchSignedIn()

    await openTab("Settings")
    await toggleSwitch("Live updates")
    await openTab("Overview")

    return app
}

test("check 7: a live event changes the battery without a refresh, under the Live badge", async () => {
    const { api } = await launchLive()

    await applyChange(() => api.reportReadings(CAR_A.vin, { batteryPct: 65 }))

    expect(screen.getByLabelText("Live")).toBeOnTheScreen()
    expect(screen.getByLabelText("65%")).toBeOnTheScreen()
    expect(api.getCalls("getCarState")).toEqual([])
})

test("check 8: the car's live event confirms Lock", async () => {
    const { api } = await launchLive()
    api.commandOutcome = "ignored"
    await holdAction("lock")

    await applyChange(() => api.reportReadings(CAR_A.vin, { locked: true }))

    expect(screen.getByText("Car locked")).toBeOnTheScreen()
})

test("check 8: Lock makes no sync request while live", async () => {
    const { api } = await launchLive()

    await holdAction("lock")
    await advanceApp(60_000)

    expect(screen.getByText("Locked")).toBeOnTheScreen()
    expect(api.getCalls("getCarState")).toEqual([])
})
