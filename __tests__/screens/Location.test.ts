import { screen } from "@testing-library/react-native"
import { holdAction } from "__tests__/support/gestures"
import { createPhone } from "__tests__/support/phone"
import { launchSignedIn, launchWithReadings, NATIVE_VIEWS, openTab, pressButton } from "__tests__/support/renderApp"

const CAR_POSITION = { lat: 51.4545, lon: -2.5879 }

const openLocation = async (phone = createPhone(), nativeViews = NATIVE_VIEWS) => {
    const app = await launchSignedIn(phone, nativeViews)
    await openTab("Location")

    return app
}

test("a station's panel gives its name, distance and power", async () => {
    await openLocation()

    await pressButton("Pin: Harbour Car Park")

    expect(screen.getByRole("heading", { name: "Harbour Car Park" })).toBeOnTheScreen()
    expect(screen.getByText("300 m from your car · up to 50 kW")).toBeOnTheScreen()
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

    expect(api.calls).toMatchObject([{ method: "getStations", position: CAR_POSITION }])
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

    expect(phone.recorded.destinations).toMatchObject([{ lat: 51.4437, name: "Charging station" }])
})
