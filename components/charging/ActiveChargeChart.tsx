import { CarStateProps } from "components/car/CarStateProps"
import ChargeChart from "components/charging/ChargeChart"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { detectRapidCharger } from "models/charges/observation"
import { ReactElement, useEffect } from "react"
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ActiveChargeChart = ({ state }: CarStateProps): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    const { chargeRecorderStore, freshnessStore } = useSelectedCar()
    const { completeAt, isCurrent } = freshnessStore.activity
    const readings = chargeRecorderStore.activeSamples.map((sample) => ({ ...sample, isReading: true }))
    const first = readings[0]
    const last = readings.at(-1)

    useEffect(() => {
        chargeRecorderStore.loadObservations()
    }, [chargeRecorderStore])

    if (!first || !last || (!isCurrent && completeAt === null)) {
        return null
    }

    const { targetPct } = state
    const canProject = completeAt !== null && completeAt > last.time && targetPct !== null && targetPct > last.batteryPct
    const addedPct = last.batteryPct - first.batteryPct
    const startTime = formatTime(first.time, clockStore.now, settingsStore.units)

    return (
        <ChargeChart
            title={translate("Chart_Title")}
            detail={translate(addedPct > 0 ? "Chart_Gain" : "Chart_FirstSeen", { gain: formatPercent(addedPct), time: startTime })}
            points={canProject ? [...readings, { time: completeAt, batteryPct: targetPct, isReading: false }] : readings}
            isRapid={detectRapidCharger(state) === true}
            hasLevelLabels
        />
    )
}

export default observer(ActiveChargeChart)
