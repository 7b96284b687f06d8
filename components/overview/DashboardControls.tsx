import ActionSliders from "components/actions/ActionSliders"
import { CarStateProps } from "components/car/CarStateProps"
import PowerTiles from "components/charging/PowerTiles"
import CarScene from "components/overview/CarScene"
import OverviewTiles from "components/overview/OverviewTiles"
import TyreTile from "components/overview/TyreTile"
import TileGrid from "components/TileGrid"
import { ReactElement } from "react"

interface DashboardControlsProps extends CarStateProps {
    onOpenTyres: () => void
}

const DashboardControls = ({ state, onOpenTyres }: DashboardControlsProps): ReactElement => (
    <>
        <CarScene />
        <TileGrid>
            <PowerTiles state={state} />
            <TyreTile state={state} onPress={onOpenTyres} />
        </TileGrid>
        <ActionSliders />
        <OverviewTiles state={state} />
    </>
)

export default DashboardControls
