import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faPlug } from "@fortawesome/free-solid-svg-icons/faPlug"
import AppText from "components/AppText"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import LoadingMessage from "components/LoadingMessage"
import { describeSearch } from "components/location/describeSearch"
import { describeNearestRapid, describeStation, getStationName } from "components/location/describeStation"
import StationFilterRow from "components/location/StationFilterRow"
import StationNotice from "components/location/StationNotice"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { isRapidStation, MeasuredStation } from "models/station"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface StationListProps {
    onStationPress: (stationId: string) => void
}

/** Around the car, the unfiltered list starts with the nearest rapid station. */
const StationList = ({ onStationPress }: StationListProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { stationStore } = useSelectedCar()
    const { filter, hasArea, isLoading, list, stations } = stationStore
    const firstStation = filter === "all" && !hasArea ? stationStore.nearestRapidStation : null

    const renderRow = (station: MeasuredStation, hint: string): ReactElement => (
        <LinkRow
            key={station.id}
            icon={isRapidStation(station) ? faBolt : faPlug}
            title={getStationName(station)}
            hint={hint}
            onPress={() => onStationPress(station.id)}
        />
    )

    return (
        <>
            <StationFilterRow />
            <StationNotice />
            {isLoading && list === null && <LoadingMessage text={translate("Station_Loading")} />}
            {list && stations.length === 0 && <AppText variant="label">{describeSearch(stationStore)}</AppText>}
            {firstStation && renderRow(firstStation, describeNearestRapid(firstStation, units))}
            {stations.filter(({ id }) => id !== firstStation?.id).map((station) => renderRow(station, describeStation(station, units)))}
            {list && filter !== "all" && <Footnote text={translate("Station_UnknownPowerHint")} />}
            {list && <Footnote text={list.attribution} />}
        </>
    )
}

export default observer(StationList)
