import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import AppText from "components/AppText"
import { describeStation, getStationDestination, getStationName } from "components/location/describeStation"
import MapPanel from "components/location/MapPanel"
import PillButton from "components/PillButton"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargingStation } from "models/station"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface StationPanelProps {
    station: ChargingStation
    onClose: () => void
}

const StationPanel = ({ station, onClose }: StationPanelProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { locationStore } = useAccountStore()

    return (
        <MapPanel title={getStationName(station)} onClose={onClose}>
            <AppText color="textSecondary">{describeStation(station, units)}</AppText>
            <PillButton
                icon={faDiamondTurnRight}
                title={translate("Location_Navigate")}
                onPress={() => locationStore.openDirections(getStationDestination(station))}
            />
        </MapPanel>
    )
}

export default observer(StationPanel)
