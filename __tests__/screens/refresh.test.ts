import { screen } from "@testing-library/react-native"
import {
    advanceApp,
    launchSignedIn,
    launchWithReadings,
    NATIVE_VIEWS,
    openTab,
    pressButton,
    resizeWindow,
    UNFOLDED_WINDOW
} from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"
import { MINUTE_MS, SECOND_MS } from "models/time"

// Reduced motion stops the scene, whose every frame would otherwise be computed while the clock advances.
jest.mock("react-native-reanimated", () => ({ __esModule: true, ...jest.requireActual("react-native-reanimated"), useReducedMotion: () => true }))

const openChargeLimit = async () => {
    await openTab("Charging")
    await pressButton(/Charge limit/)
}

test.each([
    ["Location", () => openTab("Location")],
    ["the dashboard", () => resizeWindow(UNFOLDED_WINDOW)]
])("the pin on %s follows a moving car", async (_screenName, openScreen) => {
    const { api } = await launchWithReadings({ isDriving: true })
    await openScreen()

    for (const position of [
        { lat: 51.46, lon: -2.59 },
        { lat: 51.47, lon: -2.6 }
    ]) {
        api.reportReadings(CAR_A.vin, position)
        await advanceApp(MINUTE_MS)

        expect(screen.UNSAFE_getByType(NATIVE_VIEWS.MapView).props.carPosition).toEqual(position)
    }
})

test("the start of a charge shows within 30 s", async () => {
    const { api } = await launchWithReadings({ chargeState: "disconnected" })

    api.reportReadings(CAR_A.vin, { chargeState: "charging", minutesToTarget: 40 })
    await advanceApp(30 * SECOND_MS)

    expect(screen.getByText("Charging · complete at 10:40")).toBeOnTheScreen()
})

test("the end of a charge shows within 30 s", async () => {
    const { api } = await launchWithReadings({ chargeState: "charging", minutesToTarget: 40 })

    api.reportReadings(CAR_A.vin, { chargeState: "done" })
    await advanceApp(30 * SECOND_MS)

    expect(screen.getByText("Parked · charging complete")).toBeOnTheScreen()
})

test("Overview shows an opened bonnet within a minute", async () => {
    const { api } = await launchSignedIn()

    api.reportReadings(CAR_A.vin, { bonnetOpen: true })
    await advanceApp(MINUTE_MS)

    expect(screen.getByRole("alert")).toHaveTextContent("Bonnet open")
})

test.each([
    ["Charging", ["battery", "chargeLimit", "chargeSchedule", "currentLimit"], () => openTab("Charging")],
    ["Charge limit", ["battery", "chargeLimit"], openChargeLimit],
    ["Climate", ["climate", "climateTimers"], () => openTab("Climate")],
    ["Settings", [], () => openTab("Settings")]
])("%s replaces the displayed groups with %j", async (_screenName, expectedGroups, openScreen) => {
    const { account } = await launchSignedIn()

    await openScreen()

    expect(account.visibilityStore.displayedGroups).toEqual(expectedGroups)
})
