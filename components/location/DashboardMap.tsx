import CarLocationActions from "components/location/CarLocationActions"
import CarMap from "components/location/CarMap"
import LocationFallback from "components/location/LocationFallback"
import { LOCATION_GROUPS } from "components/location/locationGroups"
import ScrollScreen from "components/ScrollScreen"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useNativeViews } from "hooks/useNativeViews"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"

/** The left half of the combined dashboard. */
const DashboardMap = (): ReactElement | null => {
    const { MapView } = useNativeViews()
    const { profile, stateStore } = useSelectedCar()
    const { position, stateView: state } = stateStore

    useDisplayedGroups(LOCATION_GROUPS)

    if (state === null) {
        return null
    }

    if (MapView === null || position === null) {
        return (
            <ScrollScreen placement="leftPane">
                <LocationFallback />
            </ScrollScreen>
        )
    }

    return (
        <CarMap key={profile.vin} hasToolbar MapView={MapView} car={profile} carPosition={position}>
            <CarLocationActions isFloating car={profile} carPosition={position} />
        </CarMap>
    )
}

export default observer(DashboardMap)
