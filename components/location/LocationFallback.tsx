import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import { CarStateProps } from "components/car/CarStateProps"
import ReadingAge from "components/car/ReadingAge"
import MaplessLocation from "components/location/MaplessLocation"
import StatusMessage from "components/StatusMessage"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** The content shown when there is no map, or no position to put on it. */
const LocationFallback = ({ state }: CarStateProps): ReactElement => {
    const { profile, stateStore } = useSelectedCar()

    if (stateStore.position === null) {
        return <StatusMessage icon={faLocationDot} title={translate("Location_Unavailable")} text={translate("Location_UnavailableText")} />
    }

    return (
        <>
            <ReadingAge state={state} group="location" />
            <MaplessLocation car={profile} carPosition={stateStore.position} />
        </>
    )
}

export default observer(LocationFallback)
