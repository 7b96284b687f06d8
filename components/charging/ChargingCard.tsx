import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faPlug } from "@fortawesome/free-solid-svg-icons/faPlug"
import BatteryBar from "components/car/BatteryBar"
import { CarStateProps } from "components/car/CarStateProps"
import CardBadge from "components/CardBadge"
import { describeNextStep } from "components/charging/describeCharging"
import FigureCard from "components/FigureCard"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getUpcomingStart } from "models/scheduledCharge"
import { ReactElement } from "react"
import { describeChargeState } from "utils/describeCar"
import { formatDistance, formatPercent, getPercentFigure, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatClockTime, formatDayUnlessToday, formatDuration, getClockFigure } from "utils/formatTime"
import { translate } from "utils/i18n"

const describeRemainingTime = (remainingMs: number, targetPct: number | null): string => {
    if (remainingMs <= 0) {
        return translate("Charging_NoEstimate")
    }

    return translate(targetPct === null ? "Charging_TimeLeft" : "Charging_TimeToLimit", {
        duration: formatDuration(remainingMs),
        limit: formatPercent(targetPct)
    })
}

/** Shows the completion time during a charge, the time at which the schedule will start or stop one, and the battery level otherwise. */
const ChargingCard = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { activity, currentMotion } = useSelectedCar().freshnessStore
    const { completeAt, scheduledStopAt } = activity
    const { batteryPct, targetPct, chargeState } = state
    const { now } = clockStore
    const { units } = settingsStore
    const isCharging = currentMotion === "charging"
    const startAt = getUpcomingStart(state, now)
    const scheduleTime = startAt ?? scheduledStopAt
    const range = formatDistance(state.rangeKm, units)
    const status = chargeState === "charging" && !isCharging ? translate("ChargeState_WasCharging") : describeChargeState(state)
    const badge = <CardBadge icon={isCharging ? faBolt : faPlug} text={status} isWarning={chargeState === "fault"} />

    if (scheduleTime !== null) {
        return (
            <FigureCard
                label={translate(startAt === null ? "Charging_StopsAt" : "Charging_StartsAt")}
                figure={getClockFigure(formatClockTime(scheduleTime, units))}
                badge={badge}
            >
                <BatteryBar batteryPct={batteryPct} targetPct={targetPct} title={formatPercent(batteryPct)} detail={range} />
            </FigureCard>
        )
    }

    if (!isCharging && completeAt === null) {
        return (
            <FigureCard label={translate("Charging_Battery")} figure={getPercentFigure(batteryPct)} badge={badge}>
                <BatteryBar batteryPct={batteryPct} targetPct={targetPct} title={range} detail={describeNextStep(state, now, units)} />
            </FigureCard>
        )
    }

    const day = completeAt === null ? null : formatDayUnlessToday(completeAt, now)
    const remainingMs = completeAt === null ? 0 : completeAt - now

    return (
        <FigureCard
            label={day ? translate("Charging_CompleteOnDayAt", { day }) : translate("Charging_CompleteAt")}
            figure={getClockFigure(completeAt === null ? UNKNOWN_VALUE : formatClockTime(completeAt, units))}
            badge={badge}
        >
            <BatteryBar
                batteryPct={batteryPct}
                targetPct={targetPct}
                title={formatPercent(batteryPct)}
                detail={describeRemainingTime(remainingMs, targetPct)}
            />
        </FigureCard>
    )
}

export default observer(ChargingCard)
