import { SECOND_MS } from "models/time"
import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"
import { Toaster } from "services/toast/Toaster"

const VISIBLE_DURATIONS_MS = { success: 3 * SECOND_MS, info: 5 * SECOND_MS, error: 7 * SECOND_MS }

/** `components/ToastHost` draws these messages. */
export const toaster: Toaster = {
    show: ({ type, title, detail }) => {
        Toast.show({ type, text1: title, text2: detail, visibilityTime: VISIBLE_DURATIONS_MS[type] })
        AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title)
    },
    hide: () => Toast.hide()
}
