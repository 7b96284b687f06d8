import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import { getStationDestination } from "components/location/describeStation"
import PillButton from "components/PillButton"
import { useAccountStore } from "hooks/useStore"
import { ChargingStation } from "models/station"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface NavigateButtonProps {
    station: ChargingStation
}

const NavigateButton = ({ station }: NavigateButtonProps): ReactElement => {
    const { locationStore } = useAccountStore()

    return (
        <PillButton
            icon={faDiamondTurnRight}
            title={translate("Location_Navigate")}
            onPress={() => locationStore.openDirections(getStationDestination(station))}
        />
    )
}

export default NavigateButton
