import { CarLocationProps } from "components/location/CarLocationProps"
import Notice from "components/Notice"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Says why there are no stations to show. */
const StationNotice = ({ carPosition }: Pick<CarLocationProps, "carPosition">): ReactElement | null => {
    const { stationStore, syncStore } = useSelectedCar()
    const { result, errorCode, isLoading } = stationStore.query

    if (isLoading || stationStore.stations.length > 0) {
        return null
    }

    if (errorCode === "stationsNotConfigured") {
        return <Notice text={translate("Error_stationsNotConfigured")} />
    }

    if (errorCode || syncStore.isOffline) {
        const retryAction = { title: translate("Button_Retry"), onPress: () => stationStore.loadStations(carPosition) }

        return <Notice text={translate("Station_LoadFailed")} action={retryAction} />
    }

    return result && <Notice text={translate("Station_None")} />
}

export default observer(StationNotice)
