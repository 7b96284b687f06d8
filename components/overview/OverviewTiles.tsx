import { CarStateProps } from "components/car/CarStateProps"
import Tile from "components/Tile"
import TileGrid from "components/TileGrid"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatDistance, formatTemperature } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const OverviewTiles = ({ state }: CarStateProps): ReactElement => {
    const { units } = useStore().settingsStore

    return (
        <TileGrid>
            <Tile columnCount={2} label={translate("Overview_Cabin")} value={formatTemperature(state.cabinTempC, units)} />
            <Tile columnCount={2} label={translate("Overview_Odometer")} value={formatDistance(state.odometerKm, units)} />
        </TileGrid>
    )
}

export default observer(OverviewTiles)
