import { HapticFeedbackTypes, trigger } from "react-native-haptic-feedback"
import { HapticEffect, Haptics } from "services/haptics/Haptics"

const FEEDBACK_TYPE_BY_EFFECT: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
    holdStarted: "impactLight",
    holdCompleted: "impactHeavy",
    success: "notificationSuccess",
    error: "notificationError"
}

export const deviceHaptics: Haptics = {
    play: (effect) => trigger(FEEDBACK_TYPE_BY_EFFECT[effect])
}
