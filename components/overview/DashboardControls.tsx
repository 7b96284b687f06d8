import ActionSliders from "components/actions/ActionSliders"
import { CarStateProps } from "components/car/CarStateProps"
import PowerTiles from "components/charging/PowerTiles"
import ScheduleOverrideRow from "components/charging/ScheduleOverrideRow"
import CarScene from "components/overview/CarScene"
import TyreTile from "components/overview/TyreTile"
import Tile from "components/Tile"
import TileGrid from "components/TileGrid"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface DashboardControlsProps extends CarStateProps {
    onOpenTyres: () => void
}

const DashboardControls = ({ state, onOpenTyres }: DashboardControlsProps): ReactElement => {
    const { currentMotion } = useSelectedCar().freshnessStore

    return (
        <>
            <CarScene />
            <TileGrid>
                {currentMotion === "charging" ? (
                    <PowerTiles state={state} />
                ) : (
                    <Tile label={translate("ChargeLimit_Title")} value={formatPercent(state.targetPct)} />
                )}
                <TyreTile state={state} onPress={onOpenTyres} />
            </TileGrid>
            <ActionSliders />
            <ScheduleOverrideRow />
        </>
    )
}

export default observer(DashboardControls)
