import "@rnmapbox/maps/setup-jest"
import { Camera, MapView as MapboxMap, MarkerView } from "@rnmapbox/maps"
import { act, renderAsync, screen } from "@testing-library/react-native"
import { createRef } from "react"
import { NativeModules, Text } from "react-native"
import { createMapView } from "services/map/createMapView"

const mockSetCamera = jest.fn()

// The real MapView renders no children before a native layout, and the real Camera needs a native view.
jest.mock("@rnmapbox/maps", () => ({
    ...jest.requireActual("@rnmapbox/maps"),
    MapView: ({ children }) => children,
    Camera: ({ ref }) => {
        jest.requireActual("react").useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }))

        return null
    }
}))

const CAR_POSITION = { lat: 51.5, lon: -0.12 }
const USER_POSITION = { lat: 51.4, lon: -0.1 }
const STATIONS = [
    { id: "a", name: "Castle Street", lat: 51.51, lon: -0.13, distanceM: 450, maxPowerKw: 50 },
    { id: "b", name: null, lat: 51.52, lon: -0.14, distanceM: 900, maxPowerKw: null }
]

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule

const renderMap = async (overrides = {}) => {
    const MapView = createMapView("pk.test")
    const props = {
        ref: createRef(),
        carPosition: CAR_POSITION,
        carPin: <Text>Car pin</Text>,
        userPosition: null,
        stations: STATIONS,
        selectedStationId: null,
        contentInsets: { top: 100, right: 0, bottom: 200, left: 20 },
        onStationPress: jest.fn(),
        onBackgroundPress: jest.fn(),
        ...overrides
    }

    await renderAsync(<MapView {...props} />)

    const moveCar = () => {
        mockSetCamera.mockClear()

        return screen.rerenderAsync(<MapView {...props} carPosition={{ lat: 52, lon: 1 }} />)
    }

    return { props, moveCar }
}

const getMapProps = () => screen.UNSAFE_getByType(MapboxMap).props
const getStationSource = () => screen.UNSAFE_getAllByProps({ id: "stations" })[0]
const dragMap = () => getMapProps().onCameraChanged({ gestures: { isGestureActive: true } })

beforeEach(() => jest.clearAllMocks())

test("creates no map view and leaves telemetry alone until the token is set", async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}))

    await renderMap()

    expect(setAccessToken).toHaveBeenCalledWith("pk.test")
    expect(setTelemetryEnabled).not.toHaveBeenCalled()
    expect(screen.toJSON()).toBeNull()
})

test("turns telemetry off", async () => {
    await renderMap()

    expect(setTelemetryEnabled).toHaveBeenCalledTimes(1)
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false)
})

test("uses the dark style", async () => {
    await renderMap()

    expect(getMapProps().styleURL).toMatch(/dark/i)
})

test("shows the logo and attribution clear of the content insets", async () => {
    await renderMap()

    expect(getMapProps()).toMatchObject({
        logoEnabled: true,
        logoPosition: { left: 28, bottom: 208 },
        attributionEnabled: true,
        attributionPosition: { left: 120, bottom: 208 }
    })
})

test("starts centred on the car", async () => {
    await renderMap()

    expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.centerCoordinate).toEqual([-0.12, 51.5])
})

test("draws the car pin at the car's position", async () => {
    await renderMap()

    expect(screen.getByText("Car pin")).toBeTruthy()
    expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([-0.12, 51.5])
})

test("draws the owner's position", async () => {
    await renderMap({ userPosition: USER_POSITION })

    expect(screen.UNSAFE_getAllByProps({ id: "userPosition" })[0].props.shape.coordinates).toEqual([-0.1, 51.4])
})

test("marks only the selected station", async () => {
    await renderMap({ selectedStationId: "b" })

    const [stationA, stationB] = getStationSource().props.shape.features

    expect(stationA.properties.isSelected).toBe(false)
    expect(stationB.properties.isSelected).toBe(true)
})

test("reports a press on a station", async () => {
    const { props } = await renderMap()
    const { shape, onPress } = getStationSource().props

    await onPress({ features: [shape.features[1]] })

    expect(props.onStationPress).toHaveBeenCalledWith("b")
})

test("reports a press on the background", async () => {
    const { props } = await renderMap()

    getMapProps().onPress()

    expect(props.onBackgroundPress).toHaveBeenCalledTimes(1)
})

test("zooms in on a pressed cluster", async () => {
    await renderMap()
    const source = getStationSource()
    jest.spyOn(source.instance, "getClusterExpansionZoom").mockResolvedValue(16)

    await act(() =>
        source.props.onPress({ features: [{ geometry: { type: "Point", coordinates: [-0.13, 51.51] }, properties: { point_count: 2 } }] })
    )

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [-0.13, 51.51], zoomLevel: 16 })
})

test("fits several positions inside the content insets", async () => {
    const { props } = await renderMap()

    props.ref.current.showPositions([CAR_POSITION, USER_POSITION])

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
        bounds: { ne: [-0.1, 51.5], sw: [-0.12, 51.4] },
        padding: { paddingTop: 148, paddingBottom: 248 }
    })
})

test("centres on a single position at street level", async () => {
    const { props } = await renderMap()

    props.ref.current.showPositions([USER_POSITION])

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [-0.1, 51.4], zoomLevel: 14 })
})

test("follows the car", async () => {
    const { moveCar } = await renderMap()

    await moveCar()

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [1, 52] })
})

test("stops following the car after the owner moves the map", async () => {
    const { moveCar } = await renderMap()

    dragMap()
    await moveCar()

    expect(mockSetCamera).not.toHaveBeenCalled()
})

test("follows the car again after it is recentred", async () => {
    const { props, moveCar } = await renderMap()

    dragMap()
    props.ref.current.showPositions([CAR_POSITION])
    await moveCar()

    expect(mockSetCamera).toHaveBeenCalledTimes(1)
})
