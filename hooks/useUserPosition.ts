import { useIsFocused } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { Position } from "models/position"
import { SECOND_MS } from "models/time"
import { useEffect } from "react"

const REFRESH_INTERVAL_MS = 15 * SECOND_MS

/** Follows the owner's position while the screen shows, if they have given permission; call it from an `observer`. */
export const useUserPosition = (): Position | null => {
    const { locationStore, visibilityStore } = useAccountStore()
    const shouldFollow = useIsFocused() && visibilityStore.isVisible

    useEffect(() => {
        if (!shouldFollow) {
            return undefined
        }

        locationStore.refreshUserPosition()
        const timer = setInterval(() => locationStore.refreshUserPosition(), REFRESH_INTERVAL_MS)

        return () => clearInterval(timer)
    }, [shouldFollow, locationStore])

    return locationStore.userPosition
}
