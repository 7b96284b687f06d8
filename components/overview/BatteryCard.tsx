import BatteryBar from "components/car/BatteryBar"
import { CarStateProps } from "components/car/CarStateProps"
import FigureCard from "components/FigureCard"
import LockBadge from "components/overview/LockBadge"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { describeCarStatus } from "utils/describeCar"
import { formatDistance, getPercentFigure } from "utils/formatMeasurement"

const BatteryCard = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { knowledge } = useSelectedCar().freshnessStore

    return (
        <FigureCard figure={getPercentFigure(state.batteryPct)} badge={<LockBadge state={state} />}>
            <BatteryBar
                batteryPct={state.batteryPct}
                targetPct={state.targetPct}
                title={formatDistance(state.rangeKm, settingsStore.units)}
                detail={knowledge ? describeCarStatus(knowledge, clockStore.now, settingsStore.units) : undefined}
            />
        </FigureCard>
    )
}

export default observer(BatteryCard)
