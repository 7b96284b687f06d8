import { trigger } from "react-native-haptic-feedback"
import { deviceHaptics } from "services/haptics/deviceHaptics"

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }))

test.each([
    ["holdStarted", "impactLight"],
    ["holdCompleted", "impactHeavy"],
    ["success", "notificationSuccess"],
    ["error", "notificationError"]
])("plays %s as %s", (effect, expectedType) => {
    deviceHaptics.play(effect)

    expect(trigger).toHaveBeenLastCalledWith(expectedType)
})
