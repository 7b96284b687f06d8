import { CarStateProps } from "components/car/CarStateProps"
import Tile from "components/Tile"
import TileGrid from "components/TileGrid"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"
import { formatDistance, formatTemperature } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const OverviewTiles = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { freshnessStore } = useSelectedCar()
    const { units } = settingsStore

    const appendAge = (label: string, group: StateGroup): string => {
        const outdatedAt = freshnessStore.getOutdatedTime(group)

        return outdatedAt === null ? label : translate("Summary_AsOf", { status: label, time: formatTime(outdatedAt, clockStore.now, units) })
    }

    return (
        <TileGrid>
            <Tile columnCount={2} label={appendAge(translate("Overview_Cabin"), "climate")} value={formatTemperature(state.cabinTempC, units)} />
            <Tile columnCount={2} label={appendAge(translate("Overview_Odometer"), "odometer")} value={formatDistance(state.odometerKm, units)} />
        </TileGrid>
    )
}

export default observer(OverviewTiles)
