import { Hold } from "hooks/useHoldToConfirm"
import { HOLD_DURATION_MS } from "models/command"
import { LongPressGesture, useLongPressGesture } from "react-native-gesture-handler"

const MAX_FINGER_DRIFT = 30

/** Holds for as long as the finger is down. The gesture stays undecided for the whole hold, so a scroll or a swipe can still cancel it. */
export const useHoldGesture = ({ type, isEnabled, startHold, cancelHold }: Hold): LongPressGesture =>
    useLongPressGesture({
        testID: `hold-${type}`,
        enabled: isEnabled,
        minDuration: HOLD_DURATION_MS,
        maxDistance: MAX_FINGER_DRIFT,
        onBegin: startHold,
        onFinalize: cancelHold
    })
