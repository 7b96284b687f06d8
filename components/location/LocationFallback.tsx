import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import MaplessLocation from "components/location/MaplessLocation"
import StatusMessage from "components/StatusMessage"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** The content shown when there is no map, or no position to put on it. */
const LocationFallback = (): ReactElement => {
    const { freshnessStore, profile, stateStore, syncStore } = useSelectedCar()

    if (stateStore.position !== null) {
        return <MaplessLocation car={profile} carPosition={stateStore.position} />
    }

    const isUnread = syncStore.isOffline || freshnessStore.getFreshness("location").status === "failed"

    return (
        <StatusMessage
            icon={faLocationDot}
            title={translate("Location_Unavailable")}
            text={translate(isUnread ? "Location_UnreadText" : "Location_NotSharedText")}
        />
    )
}

export default observer(LocationFallback)
