import "@rnmapbox/maps/setup-jest"
import { Camera, MapView as MapboxMap } from "@rnmapbox/maps"
import { renderAsync, screen } from "@testing-library/react-native"
import { UNDESCRIBED_STATION } from "dev/fakes/cannedData"
import { createRef } from "react"
import { createMapView } from "services/map/createMapView"

export const mockSetCamera = jest.fn()

// The real MapView renders no children before a native layout, and the real Camera needs a native view.
jest.mock("@rnmapbox/maps", () => ({
    ...jest.requireActual("@rnmapbox/maps"),
    MapView: ({ children }) => children,
    Camera: ({ ref }) => {
        jest.requireActual("react").useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }))

        return null
    }
}))

export const CAR_POSITION = { lat: 51.5, lon: -0.12 }
export const USER_POSITION = { lat: 51.4, lon: -0.1 }
export const STATIONS = [
    { ...UNDESCRIBED_STATION, id: "a", lat: 51.51, lon: -0.13, maxPowerKw: 50, isBeyondRange: false },
    { ...UNDESCRIBED_STATION, id: "b", lat: 51.52, lon: -0.14, isBeyondRange: false }
]

export const renderMap = async (overrides = {}) => {
    const MapView = createMapView("pk.test")
    const props = {
        ref: createRef(),
        carPosition: CAR_POSITION,
        userPosition: null,
        stations: STATIONS,
        selectedStation: null,
        contentInsets: { top: 100, right: 0, bottom: 200, left: 20 },
        onMove: jest.fn(),
        onCarPress: jest.fn(),
        onStationPress: jest.fn(),
        onBackgroundPress: jest.fn(),
        ...overrides
    }

    await renderAsync(<MapView {...props} />)

    const updateProps = (changes) => {
        mockSetCamera.mockClear()

        return screen.rerenderAsync(<MapView {...props} {...changes} />)
    }

    return { props, updateProps, moveCar: () => updateProps({ carPosition: { lat: 52, lon: 1 } }) }
}

export const getMapProps = () => screen.UNSAFE_getByType(MapboxMap).props
export const getCameraProps = () => screen.UNSAFE_getByType(Camera).props
