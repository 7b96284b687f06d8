import AppText from "components/AppText"
import TimerStatus, { TimerEntryProps } from "components/climateTimers/TimerStatus"
import SwitchIndicator from "components/SwitchIndicator"
import Touchable from "components/Touchable"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { formatDailyTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    row: { minHeight: sizes.minRowHeight, flexDirection: "row", borderRadius: radii.row, backgroundColor: colors.surface },
    texts: { flex: 1, justifyContent: "center", paddingLeft: spacing.lg, paddingVertical: spacing.sm },
    control: { justifyContent: "center", paddingHorizontal: spacing.lg }
})

interface TimerRowProps extends TimerEntryProps {
    onEdit: () => void
}

/** The time opens the editor, and the switch sends its change at once. */
const TimerRow = ({ entry, onEdit }: TimerRowProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { climateTimerStore, commandStore } = useSelectedCar()
    const { timer, pendingChange } = entry
    const time = formatDailyTime(timer.readyAt, units)
    const isDeleted = pendingChange === "delete"
    const isChanging = climateTimerStore.activeCommand?.params.timerId === timer.timerId
    const isSwitchDisabled = isDeleted || commandStore.getRefusal("saveClimateTimer") !== null

    return (
        <View style={styles.row}>
            <Touchable accessibilityHint={translate("Timer_EditHint")} disabled={isDeleted} style={styles.texts} onPress={onEdit}>
                <AppText variant="title" color={timer.isOn && !isDeleted ? "text" : "textSecondary"}>
                    {time}
                </AppText>
                <TimerStatus entry={entry} />
            </Touchable>
            <Touchable
                role="switch"
                aria-label={translate("Timer_Switch", { time })}
                aria-checked={timer.isOn}
                aria-busy={isChanging}
                disabled={isSwitchDisabled}
                style={styles.control}
                onPress={() => climateTimerStore.setTimerOn(timer, !timer.isOn)}
            >
                {isChanging ? <ActivityIndicator color={colors.accent} /> : <SwitchIndicator isOn={timer.isOn} isDisabled={isSwitchDisabled} />}
            </Touchable>
        </View>
    )
}

export default observer(TimerRow)
