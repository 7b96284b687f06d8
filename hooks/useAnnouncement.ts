import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Makes a screen reader speak `text` whenever it appears or changes. */
export const useAnnouncement = (text: string | null | undefined): void =>
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text)
        }
    }, [text])
