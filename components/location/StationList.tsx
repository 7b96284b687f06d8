import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import LoadingMessage from "components/LoadingMessage"
import { CarLocationProps } from "components/location/CarLocationProps"
import { describeStation, getStationDestination, getStationName } from "components/location/describeStation"
import StationNotice from "components/location/StationNotice"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const StationList = (locationProps: CarLocationProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { locationStore } = useAccountStore()
    const { stationStore } = useSelectedCar()
    const { result, isLoading } = stationStore.query

    return (
        <>
            {isLoading && result === null && <LoadingMessage text={translate("Station_Loading")} />}
            <StationNotice {...locationProps} />
            {stationStore.stations.map((station) => (
                <LinkRow
                    key={station.id}
                    title={getStationName(station)}
                    hint={describeStation(station, units)}
                    action={{ icon: faDiamondTurnRight, label: translate("Location_Navigate") }}
                    onPress={() => locationStore.openDirections(getStationDestination(station))}
                />
            ))}
            {result && <Footnote text={result.attribution} />}
        </>
    )
}

export default observer(StationList)
