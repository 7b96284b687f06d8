import { screen } from "@testing-library/react-native"
import { CAR_POSITION, getCameraProps, getMapProps, mockSetCamera, renderMap, USER_POSITION } from "__tests__/services/map/renderMap"
import { NativeModules } from "react-native"

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule

const changeCamera = (center, isGestureActive) => getMapProps().onCameraChanged({ gestures: { isGestureActive }, properties: { center } })
const dragMap = (center = [0.5, 51]) => changeCamera(center, true)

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

    expect(getCameraProps().defaultSettings.centerCoordinate).toEqual([-0.12, 51.5])
})

test("reports a press on the background", async () => {
    const { props } = await renderMap()

    getMapProps().onPress()

    expect(props.onBackgroundPress).toHaveBeenCalledTimes(1)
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

test("reports the centre that the owner drags the map to", async () => {
    const { props } = await renderMap()

    dragMap([0.5, 51])

    expect(props.onMove).toHaveBeenCalledWith({ lat: 51, lon: 0.5 })
})

test("reports the centre of a fling that outlasts the gesture", async () => {
    const { props } = await renderMap()

    dragMap()
    changeCamera([0.7, 51], false)

    expect(props.onMove).toHaveBeenLastCalledWith({ lat: 51, lon: 0.7 })
})

test("wraps a longitude beyond the antimeridian", async () => {
    const { props } = await renderMap()

    dragMap([181, -17])

    expect(props.onMove).toHaveBeenCalledWith({ lat: -17, lon: -179 })
})

test("does not report a move that the app made", async () => {
    const { props } = await renderMap()

    props.ref.current.showPositions([CAR_POSITION, USER_POSITION])
    changeCamera([-0.11, 51.45], false)

    expect(props.onMove).not.toHaveBeenCalled()
})

test("keeps a station in view, at the same zoom, when its panel opens", async () => {
    const { props, updateProps } = await renderMap()

    props.ref.current.panTo({ lat: 51.51, lon: -0.13 })
    await updateProps({ contentInsets: { ...props.contentInsets, bottom: 320 } })

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [-0.13, 51.51], padding: { paddingBottom: 320 } })
    expect(mockSetCamera.mock.lastCall[0]).not.toHaveProperty("zoomLevel")
})
