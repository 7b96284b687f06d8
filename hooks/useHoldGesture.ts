import { Hold } from "hooks/useHoldToConfirm"
import { HOLD_DURATION_MS } from "models/command"
import { LongPressGesture, useLongPressGesture } from "react-native-gesture-handler"

const MAX_FINGER_DRIFT = 30

/** The system's recogniser completes the hold, and only while the finger is still down. Until then a scroll or a swipe can cancel it. */
export const useHoldGesture = ({ type, isEnabled, startHold, completeHold, cancelHold }: Hold): LongPressGesture =>
    useLongPressGesture({
        testID: `hold-${type}`,
        enabled: isEnabled,
        minDuration: HOLD_DURATION_MS,
        maxDistance: MAX_FINGER_DRIFT,
        onBegin: () => {
            "worklet"
            startHold()
        },
        onActivate: completeHold,
        onFinalize: cancelHold
    })
