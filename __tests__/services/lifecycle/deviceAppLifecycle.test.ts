import { emitNativeEvent } from "__tests__/support/device/platformBridge"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"

jest.mock("react-native-bootsplash", () => ({}))

const collectChanges = (eventNames) => {
    const changes = []

    deviceAppLifecycle.subscribe((isForeground) => changes.push(isForeground ? "foreground" : "background"))
    eventNames.forEach(emitNativeEvent)

    return changes
}

test("reports leaving and entering the foreground", () => {
    expect(collectChanges(["phoneSceneBackground", "phoneSceneActive"])).toEqual(["background", "foreground"])
})

test("does not report the repeated activation after a system prompt", () => {
    expect(collectChanges(["phoneSceneActive", "phoneSceneActive"])).toEqual(["foreground"])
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
