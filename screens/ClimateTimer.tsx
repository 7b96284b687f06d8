import ActionButtons from "components/actions/ActionButtons"
import CommandFailureNotice from "components/actions/CommandFailureNotice"
import AppText from "components/AppText"
import CarNameCaption from "components/car/CarNameCaption"
import { describeNextOccurrence, describeTimerDays } from "components/climateTimers/describeTimer"
import WeekdayPicker from "components/climateTimers/WeekdayPicker"
import DailyTimeRow from "components/DailyTimeRow"
import FigureCard from "components/FigureCard"
import Footnote from "components/Footnote"
import Notice from "components/Notice"
import ScrollScreen from "components/ScrollScreen"
import SwitchRow from "components/SwitchRow"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useSelectedCar, useStore } from "hooks/useStore"
import { useTimerDraft } from "hooks/useTimerDraft"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { CommandAction } from "models/command"
import { ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { StackScreenProps } from "screens/routes"
import { formatDailyTime, getClockFigure } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    days: { borderRadius: radii.row, backgroundColor: colors.surface },
    actions: { marginTop: spacing.md }
})

const DISPLAYED_GROUPS: StateGroup[] = ["climateTimers"]

/** Adds a timer, or edits the one with `timerId`. A timer that is deleted elsewhere meanwhile is saved as a new one. */
const ClimateTimer = ({ navigation, route }: StackScreenProps<"ClimateTimer">): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { climateTimerStore, profile } = useSelectedCar()
    const { failedCommand, isFull, latestCommand } = climateTimerStore
    const entry = climateTimerStore.findEditableEntry(route.params.timerId)
    const { values, setReadyAt, setIsRepeating, pressWeekday } = useTimerDraft(entry?.timer)
    const [earlierCommandId] = useState(latestCommand?.id)
    const ownCommand = latestCommand?.id === earlierCommandId ? null : latestCommand
    const isDone = ownCommand?.status === "confirmed" || ownCommand?.status === "waiting"
    const isFailureRelevant = ownCommand !== null || (entry !== undefined && failedCommand?.params.timerId === entry.timer.timerId)
    const hasWeekday = values.weekdays.length > 0
    const hasFreeSlot = entry !== undefined || !isFull || isDone
    const actions: CommandAction[] = [
        ...(hasWeekday && hasFreeSlot ? [climateTimerStore.createSaveAction({ ...entry?.timer, ...values })] : []),
        ...(entry ? [{ type: "deleteClimateTimer", params: { timerId: entry.timer.timerId } } as const] : [])
    ]

    useDisplayedGroups(DISPLAYED_GROUPS)

    useEffect(() => {
        if (isDone) {
            navigation.goBack()
        }
    }, [isDone, navigation])

    return (
        <ScrollScreen placement="stack">
            <CarNameCaption />
            <FigureCard
                label={translate("Timer_ReadyAt")}
                figure={getClockFigure(formatDailyTime(values.readyAt, settingsStore.units))}
                gradient="heating"
            >
                <AppText color="textOnPrimary">{hasWeekday ? describeNextOccurrence(values, clockStore.now) : translate("Timer_NoWeekday")}</AppText>
            </FigureCard>
            <DailyTimeRow title={translate("Timer_Time")} value={values.readyAt} onChange={setReadyAt} />
            <View style={styles.days}>
                <SwitchRow
                    title={translate("Timer_Repeat")}
                    isOn={values.isRepeating}
                    isDisabled={profile.capabilities[values.isRepeating ? "canAddOneOffTimer" : "canAddRepeatingTimer"] === false}
                    onChange={setIsRepeating}
                />
                <WeekdayPicker weekdays={values.weekdays} isMultiple={values.isRepeating} onPressWeekday={pressWeekday} />
            </View>
            <Footnote text={translate(entry?.timer.isOn === false ? "Timer_OffNote" : "Timer_Note")} />
            {entry?.pendingChange && entry.activeTimer && (
                <Notice
                    text={translate(entry.activeTimer.isOn ? "Timer_ActiveValues" : "Timer_ActiveOff", {
                        time: formatDailyTime(entry.activeTimer.readyAt, settingsStore.units),
                        days: describeTimerDays(entry.activeTimer, clockStore.now)
                    })}
                />
            )}
            {!hasWeekday && <Notice text={translate("Timer_ChooseWeekday")} />}
            {!hasFreeSlot && <Notice text={translate("Timer_NoFreeSlot")} />}
            {failedCommand && isFailureRelevant && <CommandFailureNotice type={failedCommand.type} />}
            {actions.length > 0 && (
                <View style={styles.actions}>
                    <ActionButtons actions={actions} buttonSize={64} highlightedType="saveClimateTimer" />
                </View>
            )}
        </ScrollScreen>
    )
}

export default observer(ClimateTimer)
