import { emitNativeEvent, platformBridge } from "__tests__/support/device/platformBridge"
import BootSplash from "react-native-bootsplash"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"

jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }))

const collectChanges = (eventNames) => {
    const changes = []

    deviceAppLifecycle.subscribe((isForeground) => changes.push(isForeground))
    eventNames.forEach(emitNativeEvent)

    return changes
}

test.each([true, false])("reads isForeground %s from the phone's scene", (isForeground) => {
    platformBridge.isPhoneSceneForeground.mockReturnValue(isForeground)

    expect(deviceAppLifecycle.isForeground()).toBe(isForeground)
})

test("reports leaving and entering the foreground", () => {
    expect(collectChanges(["phoneSceneBackground", "phoneSceneActive"])).toEqual([false, true])
})

test("does not report the repeated activation after a system prompt", () => {
    expect(collectChanges(["phoneSceneActive", "phoneSceneActive"])).toEqual([true])
})

test("ignores a car display's refresh request", () => {
    expect(collectChanges(["refreshRequested"])).toEqual([])
})

test("reports nothing after the subscription is disposed", () => {
    const listener = jest.fn()
    const unsubscribe = deviceAppLifecycle.subscribe(listener)

    unsubscribe()
    emitNativeEvent("phoneSceneBackground")

    expect(listener).not.toHaveBeenCalled()
})

test("passes the app switcher privacy to the bridge", () => {
    deviceAppLifecycle.setAppSwitcherPrivacy(true)

    expect(platformBridge.setAppSwitcherPrivacy).toHaveBeenCalledWith(true)
})

test("fades the splash screen out", () => {
    deviceAppLifecycle.hideSplashScreen()

    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true })
})
