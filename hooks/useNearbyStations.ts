import { useIsFocused } from "@react-navigation/native"
import { useAccountStore, useSelectedCar } from "hooks/useStore"
import { Position } from "models/position"
import { useEffect } from "react"

/** Keeps the stations around the car loaded while the screen shows; call it from an `observer`. */
export const useNearbyStations = (carPosition: Position): void => {
    const { isVisibleAndOnline } = useAccountStore().visibilityStore
    const { stationStore } = useSelectedCar()
    const shouldLoad = useIsFocused() && isVisibleAndOnline

    useEffect(() => {
        if (shouldLoad) {
            stationStore.loadStationsNearCar()
        }
    }, [shouldLoad, stationStore, carPosition])
}
