import { nativeAndroidWidget } from "__tests__/support/device/nativeAndroidWidget"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { AppRegistry } from "react-native"
import { TextWidget } from "react-native-android-widget"
import WidgetConfiguration from "screens/WidgetConfiguration"
import { registerWidgetConfiguration } from "services/widgets/registerWidgetConfiguration"

jest.mock("@react-native-async-storage/async-storage", () => new (jest.requireActual("dev/fakes/FakeStorage").FakeStorage)())
// The library draws nothing on iOS, so both Jest projects load it as on Android.
jest.mock("react-native-android-widget", () => {
    const platformProperty = jest.replaceProperty(jest.requireActual("react-native").Platform, "OS", "android")
    const library = jest.requireActual("react-native-android-widget")

    platformProperty.restore()

    return library
})

const SNAPSHOT = { version: 2, cars: [{ carId: "car-b", nickname: "Ice" }] }

const chooseCar = async (name) => {
    const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
    registerWidgetConfiguration(
        () => WidgetConfiguration,
        (_widgetInfo, { carId }) => <TextWidget text={carId} />
    )
    const Root = registerComponent.mock.lastCall[1]()

    render(<Root widgetInfo={{ widgetId: 7, widgetName: "SmallWidget" }} />)
    await act(async () => undefined)
    await act(async () => fireEvent.press(screen.getByRole("radio", { name })))
}

beforeEach(() => {
    jest.clearAllMocks()

    return AsyncStorage.setItem("widgetSnapshot", JSON.stringify(SNAPSHOT))
})

test("choosing a car draws it and closes the screen", async () => {
    await chooseCar("Ice")

    expect(nativeAndroidWidget.drawWidgetById.mock.lastCall[0].light.props.text).toBe("car-b")
    expect(nativeAndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, "ok")
})

test("a failed save is shown, and the screen stays open", async () => {
    jest.spyOn(AsyncStorage, "setItem").mockRejectedValueOnce(new Error("disk full"))

    await chooseCar("Ice")

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(nativeAndroidWidget.finishWidgetConfiguration).not.toHaveBeenCalled()
})
