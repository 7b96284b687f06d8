import { useFocusEffect } from "@react-navigation/native"
import { BehindLockContext } from "providers/BehindLockContext"
import { useCallback, useContext } from "react"
import { addBackHandler } from "utils/addBackHandler"

/** Makes Android's Back call `onBack` instead of leaving the focused screen. */
export const useBackHandler = (onBack: () => void): void => {
    const isBehindLock = useContext(BehindLockContext)

    useFocusEffect(useCallback(() => (isBehindLock ? undefined : addBackHandler(onBack)), [isBehindLock, onBack]))
}
