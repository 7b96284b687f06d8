import { BehindLockContext } from "providers/BehindLockContext"
import { useContext, useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Makes a screen reader speak `text` whenever it appears or changes. Behind the lock, it waits for the unlock. */
export const useAnnouncement = (text: string | null | undefined): void => {
    const isBehindLock = useContext(BehindLockContext)

    useEffect(() => {
        if (text && !isBehindLock) {
            AccessibilityInfo.announceForAccessibility(text)
        }
    }, [isBehindLock, text])
}
