import BatteryBar from "components/car/BatteryBar"
import { CarStateProps } from "components/car/CarStateProps"
import FigureCard from "components/FigureCard"
import { describeOverviewStatus } from "components/overview/describeOverviewStatus"
import LockBadge from "components/overview/LockBadge"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { isWaitingForSchedule } from "models/scheduledCharge"
import { ReactElement } from "react"
import { formatDistance, getPercentFigure } from "utils/formatMeasurement"

const SCHEDULE_GROUPS: StateGroup[] = ["chargeSchedule"]
const NO_GROUPS: StateGroup[] = []

const BatteryCard = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { freshnessStore, presenceStore } = useSelectedCar()
    const { knowledge } = freshnessStore
    const locationName = presenceStore.currentLocation?.name ?? null

    // The schedule costs a maker call per poll, so it is read only while the status line shows it.
    useDisplayedGroups(isWaitingForSchedule(state) ? SCHEDULE_GROUPS : NO_GROUPS)

    return (
        <FigureCard figure={getPercentFigure(state.batteryPct)} badge={<LockBadge state={state} />}>
            <BatteryBar
                batteryPct={state.batteryPct}
                targetPct={state.targetPct}
                title={formatDistance(state.rangeKm, settingsStore.units)}
                detail={knowledge ? describeOverviewStatus(knowledge, locationName, clockStore.now, settingsStore.units) : undefined}
            />
        </FigureCard>
    )
}

export default observer(BatteryCard)
