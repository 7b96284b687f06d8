import ActionButtons from "components/actions/ActionButtons"
import CommandFailureNotice from "components/actions/CommandFailureNotice"
import BatteryBar from "components/car/BatteryBar"
import MissingStateMessage from "components/car/MissingStateMessage"
import FigureCard from "components/FigureCard"
import Footnote from "components/Footnote"
import OptionPill from "components/OptionPill"
import ScrollScreen from "components/ScrollScreen"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { CHARGE_LIMITS_PCT, ChargeLimitPct } from "models/command"
import { ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { formatPercent, getPercentFigure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    options: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    option: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: 0 },
    confirmation: { marginTop: spacing.md }
})

const DISPLAYED_GROUPS: StateGroup[] = ["battery", "chargeLimit"]

const ChargeLimit = (): ReactElement => {
    const { commandStore, profile, stateStore } = useSelectedCar()
    const [chosenPct, setChosenPct] = useState<ChargeLimitPct | null>(null)
    const { state } = stateStore
    const failedCommandId = commandStore.getLastFailure("setChargeLimit")?.id

    useDisplayedGroups(DISPLAYED_GROUPS)

    useEffect(() => {
        if (failedCommandId) {
            setChosenPct(null)
        }
    }, [failedCommandId])

    if (state === null) {
        return <MissingStateMessage />
    }

    const displayedPct = chosenPct ?? state.targetPct
    const isChanged = chosenPct !== null && chosenPct !== state.targetPct

    return (
        <ScrollScreen placement="stack">
            <FigureCard label={translate(isChanged ? "ChargeLimit_New" : "ChargeLimit_Current")} figure={getPercentFigure(displayedPct)}>
                <BatteryBar
                    batteryPct={state.batteryPct}
                    targetPct={displayedPct}
                    title={translate("ChargeLimit_BatteryLevel", { level: formatPercent(state.batteryPct) })}
                    detail={profile.nickname}
                />
            </FigureCard>
            <CommandFailureNotice type="setChargeLimit" />
            <View role="radiogroup" aria-label={translate("ChargeLimit_Title")} style={styles.options}>
                {CHARGE_LIMITS_PCT.map((limitPct) => (
                    <OptionPill
                        key={limitPct}
                        title={formatPercent(limitPct)}
                        isSelected={limitPct === displayedPct}
                        style={styles.option}
                        onPress={() => setChosenPct(limitPct)}
                    />
                ))}
            </View>
            {isChanged ? (
                <View style={styles.confirmation}>
                    <ActionButtons key={chosenPct} actions={[{ type: "setChargeLimit", params: { targetPct: chosenPct } }]} buttonSize={84} />
                </View>
            ) : (
                <Footnote text={translate("ChargeLimit_Hint")} />
            )}
        </ScrollScreen>
    )
}

export default observer(ChargeLimit)
