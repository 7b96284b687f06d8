import { CarStateProps } from "components/car/CarStateProps"
import ChargeChart from "components/charging/ChargeChart"
import { getAddedPct } from "components/charging/describeSession"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getFirstSample, getLastSample } from "models/chargeSession"
import { ReactElement } from "react"
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ActiveChargeChart = ({ state }: CarStateProps): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    const { stateStore, chargeHistoryStore } = useSelectedCar()
    const { activeSession } = chargeHistoryStore

    if (activeSession === null) {
        return null
    }

    const { completeAt } = stateStore
    const { targetPct } = state
    const lastSample = getLastSample(activeSession)
    const canProject = completeAt !== null && completeAt > lastSample.time && targetPct !== null && targetPct > lastSample.batteryPct
    const addedPct = getAddedPct(activeSession)
    const startTime = formatTime(getFirstSample(activeSession).time, clockStore.now, settingsStore.units)

    return (
        <ChargeChart
            title={translate("Chart_Title")}
            detail={translate(addedPct > 0 ? "Chart_Gain" : "Chart_FirstSeen", { gain: formatPercent(addedPct), time: startTime })}
            session={activeSession}
            projection={canProject ? { time: completeAt, batteryPct: targetPct } : null}
        />
    )
}

export default observer(ActiveChargeChart)
