import { BehindLockContext } from "providers/BehindLockContext"
import { useContext, useLayoutEffect } from "react"

/** Calls `onClose` when the app locks. A modal or a system dialog is a window of its own, which the lock screen cannot cover. */
export const useCloseOnLock = (onClose: () => void): void => {
    const isBehindLock = useContext(BehindLockContext)

    useLayoutEffect(() => {
        if (isBehindLock) {
            onClose()
        }
    }, [isBehindLock, onClose])
}
