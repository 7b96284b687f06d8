import ReadingAge from "components/car/ReadingAge"
import CarLocationActions from "components/location/CarLocationActions"
import CarMap from "components/location/CarMap"
import LocationFallback from "components/location/LocationFallback"
import ScrollScreen from "components/ScrollScreen"
import { useNativeViews } from "hooks/useNativeViews"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"

/** The left half of the combined dashboard. */
const DashboardMap = (): ReactElement | null => {
    const { MapView } = useNativeViews()
    const { carListStore, carStateStore } = useAccountStore()
    const { selectedCar } = carListStore
    const { state, position } = carStateStore

    if (selectedCar === null || state === null) {
        return null
    }

    if (MapView === null || position === null) {
        return (
            <ScrollScreen placement="leftPane">
                <LocationFallback state={state} />
            </ScrollScreen>
        )
    }

    return (
        <CarMap key={selectedCar.vin} MapView={MapView} car={selectedCar} carPosition={position}>
            <CarLocationActions isFloating car={selectedCar} carPosition={position} />
            <ReadingAge state={state} group="location" color="text" />
        </CarMap>
    )
}

export default observer(DashboardMap)
