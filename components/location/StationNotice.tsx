import Notice from "components/Notice"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Says why the stations could not be loaded. */
const StationNotice = (): ReactElement | null => {
    const { stationStore, syncStore } = useSelectedCar()
    const { list, errorCode, isLoading } = stationStore

    if (errorCode === "stationsNotConfigured") {
        return <Notice text={translate("Error_stationsNotConfigured")} />
    }

    if (errorCode !== null || (syncStore.isOffline && list === null && !isLoading)) {
        return (
            <Notice
                text={translate("Station_LoadFailed")}
                action={{ title: translate("Button_Retry"), onPress: () => stationStore.loadStations() }}
            />
        )
    }

    return null
}

export default observer(StationNotice)
