import BatteryBar from "components/car/BatteryBar"
import { CarStateProps } from "components/car/CarStateProps"
import SettingBadge from "components/charging/SettingBadge"
import SettingFooter from "components/charging/SettingFooter"
import FigureCard from "components/FigureCard"
import OptionGrid from "components/OptionGrid"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CHARGE_LIMITS_PCT, ChargeLimitPct } from "models/command"
import { ReactElement, useEffect, useState } from "react"
import { formatPercent, getPercentFigure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const ChargeLimitEditor = ({ state }: CarStateProps): ReactElement => {
    const { commandStore, profile } = useSelectedCar()
    const [chosenPct, setChosenPct] = useState<ChargeLimitPct | null>(null)
    const failedCommandId = commandStore.getLastFailure("setChargeLimit")?.id
    const savedPct = state.pendingTargetPct ?? state.targetPct
    const displayedPct = chosenPct ?? savedPct
    const isChanged = chosenPct !== null && chosenPct !== savedPct

    useEffect(() => {
        if (failedCommandId) {
            setChosenPct(null)
        }
    }, [failedCommandId])

    return (
        <>
            <FigureCard
                label={translate("ChargeLimit_Label")}
                figure={getPercentFigure(displayedPct)}
                badge={<SettingBadge isChanged={isChanged} isPending={state.pendingTargetPct !== null} />}
            >
                <BatteryBar
                    batteryPct={state.batteryPct}
                    targetPct={displayedPct}
                    title={translate("ChargeLimit_BatteryLevel", { level: formatPercent(state.batteryPct) })}
                    detail={profile.nickname}
                />
            </FigureCard>
            <OptionGrid
                label={translate("ChargeLimit_Title")}
                options={CHARGE_LIMITS_PCT}
                selectedValue={displayedPct}
                formatOption={formatPercent}
                onSelect={setChosenPct}
            />
            <SettingFooter
                state={state}
                type="setChargeLimit"
                action={isChanged ? { type: "setChargeLimit", params: { targetPct: chosenPct } } : null}
                hint={translate("ChargeLimit_Hint")}
            />
        </>
    )
}

export default observer(ChargeLimitEditor)
