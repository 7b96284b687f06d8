import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native"
import { answerConfirmation } from "__tests__/support/confirmation"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { launchSignedIn, launchWithReadings, NATIVE_VIEWS, openTab, pressButton } from "__tests__/support/renderApp"

const CAR_POSITION = { lat: 51.4545, lon: -2.5879 }

const openLocation = async (phone = createPhone(), nativeViews = NATIVE_VIEWS) => {
    const app = await launchSignedIn(phone, nativeViews)
    await openTab("Location")

    return app
}

const moveMap = () => fireEvent(screen.getByTestId("map-background"), "longPress")

test("a station's panel gives its name, distance, connectors and terms", async () => {
    await openLocation()

    await pressButton("Pin: Harbour Car Park")

    expect(screen.getByRole("heading", { name: "Harbour Car Park" })).toBeOnTheScreen()
    for (const text of ["300 m from your car · Voltway", "CCS × 2", "50 kW", "Open 24/7", "Paid", "Customers only", /^Availability is not live/]) {
        expect(screen.getByText(text)).toBeOnTheScreen()
    }
})

test("the car's menu flashes the lights by hold", async () => {
    const { api } = await openLocation()

    await pressButton("Car menu")
    await holdAction("flash")

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "flash" } }])
})

test("the car's menu gives walking directions to the car", async () => {
    const { phone } = await openLocation()

    await pressButton("Car menu")
    await pressButton("Navigate to car")

    expect(phone.recorded.destinations).toMatchObject([{ ...CAR_POSITION, travelMode: "walking" }])
})

test.each([
    [true, 1],
    [false, 0]
])("with location permission %s the map shows %i owner's pin", async (isGranted, expectedCount) => {
    const phone = createPhone()
    phone.location.isGranted = isGranted

    await openLocation(phone)

    expect(screen.queryAllByTestId("user-pin")).toHaveLength(expectedCount)
})

test("the backend receives the car's position and never the owner's", async () => {
    const { api } = await openLocation()

    await pressButton("Show me and my car")

    expect(api.calls).toMatchObject([{ search: { ...CAR_POSITION, minPowerKw: 0 } }, { search: { ...CAR_POSITION, minPowerKw: 50 } }])
})

test("a car at latitude 0 and longitude 0 has no location or directions", async () => {
    await launchWithReadings({ lat: 0, lon: 0 })

    await openTab("Location")

    expect(screen.getByText("Location unavailable.")).toBeOnTheScreen()
    expect(screen.queryByText("Navigate to car")).toBeNull()
})

test("a car at latitude 0 and longitude 0 requests no stations", async () => {
    const { api } = await launchWithReadings({ lat: 0, lon: 0 })

    await openTab("Location")

    expect(api.getCalls("getStations")).toEqual([])
})

test("a server without station data is named as the reason", async () => {
    const phone = createPhone()
    phone.api.refuseCalls("getStations", "stationsNotConfigured")

    await openLocation(phone)

    expect(screen.getByRole("alert")).toHaveTextContent("No charging station data is set up on this server.")
})

test("Retry loads the stations after a failure", async () => {
    const phone = createPhone()
    phone.api.refuseCalls("getStations", "timeout")
    await openLocation(phone)
    phone.api.acceptCalls("getStations")

    await pressButton("Retry")

    expect(screen.getByLabelText("Pin: Harbour Car Park")).toBeOnTheScreen()
})

test("without a Mapbox token, a listed station opens the maps app", async () => {
    const { phone } = await openLocation(createPhone(), { ...NATIVE_VIEWS, MapView: null })

    await pressButton("Charging station")
    await pressButton("Navigate")

    expect(phone.recorded.destinations).toMatchObject([{ lat: 51.4437, name: "Charging station" }])
})

describe.each([
    ["with a map", NATIVE_VIEWS],
    ["without a Mapbox token", { ...NATIVE_VIEWS, MapView: null }]
])("%s", (_description, nativeViews) => {
    test("the screen opens with the position's time, the owner's distance and the nearest rapid charger", async () => {
        const phone = createPhone()
        phone.location.isGranted = true

        await openLocation(phone, nativeViews)

        expect(screen.getByText(/^Position from \d\d:\d\d · 340 m from you$/)).toBeOnTheScreen()
        expect(screen.getByText("Nearest rapid: 300 m · 50 kW")).toBeOnTheScreen()
    })

    test("a filter that matches nothing says so", async () => {
        await openLocation(createPhone(), nativeViews)

        await fireEventAsync.press(screen.getByRole("radio", { name: "150 kW+" }))

        expect(screen.getByText("No 150 kW+ chargers found nearby")).toBeOnTheScreen()
    })
})

test("moving the map sends nothing until Show chargers here is pressed", async () => {
    const { api } = await openLocation()
    api.calls.length = 0

    moveMap()
    expect(api.calls).toEqual([])
    await pressButton("Show chargers here")

    expect(api.calls).toMatchObject([{ search: { lat: 51.45, lon: -2.56 } }])
})

test("Back to car ends an area search", async () => {
    await openLocation()
    moveMap()
    await pressButton("Show chargers here")

    await pressButton("Back to car")

    expect(screen.getByText("2 chargers nearby")).toBeOnTheScreen()
})

test("a denied location permission offers the system settings", async () => {
    const { phone } = await openLocation()
    phone.location.isGrantedOnRequest = false

    await pressButton("Show me and my car")
    await answerConfirmation("Open settings")

    expect(phone.location.openSettingsCount).toBe(1)
})

test("a failed first read of the position offers Retry and does not blame the privacy settings", async () => {
    const phone = createPhone()
    phone.api.failingGroups = ["location"]

    await openLocation(phone)

    expect(screen.getByText(/^Ursa could not read the car's position/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
    expect(screen.queryByText(/privacy settings/)).toBeNull()
})
