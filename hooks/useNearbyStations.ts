import { useIsFocused } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { Position } from "models/position"
import { useEffect } from "react"

/** Keeps the stations around the car loaded while the screen shows; call it from an `observer`. */
export const useNearbyStations = (vin: string, carPosition: Position): void => {
    const { isVisibleAndOnline, stationStore } = useAccountStore()
    const shouldLoad = useIsFocused() && isVisibleAndOnline

    useEffect(() => {
        if (shouldLoad) {
            stationStore.loadStations(vin, carPosition)
        }
    }, [shouldLoad, stationStore, vin, carPosition])
}
