import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import CommandFailureNotice from "components/actions/CommandFailureNotice"
import AppText from "components/AppText"
import TimerRow from "components/climateTimers/TimerRow"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import RowContent from "components/RowContent"
import SectionHeading from "components/SectionHeading"
import Touchable from "components/Touchable"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { isCommandSupported } from "models/commandDefinitions"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    heading: { minHeight: sizes.minTarget, marginVertical: -spacing.sm, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    addButton: { alignItems: "flex-end", justifyContent: "center", paddingTop: spacing.xs }
})

interface TimerListProps {
    /** Receives no `timerId` for a new timer. */
    onOpenEditor: (timerId?: string) => void
}

const TimerList = ({ onOpenEditor }: TimerListProps): ReactElement | null => {
    const { climateTimerStore, freshnessStore, profile, syncStore } = useSelectedCar()
    const { entries, failedCommand, isFull, maxCount } = climateTimerStore
    const { status } = freshnessStore.getFreshness("climateTimers")
    const isRefusedByMaker = status === "neverReported" && syncStore.readAtByGroup.climateTimers !== undefined
    const hasFailedRow = entries?.some(({ timer }) => timer.timerId === failedCommand?.params.timerId)

    if (isRefusedByMaker || !isCommandSupported("saveClimateTimer", profile.capabilities)) {
        return null
    }

    const openNewTimer = (): void => onOpenEditor()

    return (
        <>
            <View style={styles.heading}>
                <SectionHeading title={translate("Timer_ReadyAt")} />
                {entries && !isFull && (
                    <Touchable aria-label={translate("Timer_AddLabel")} style={styles.addButton} onPress={openNewTimer}>
                        <AppText variant="label" color="accent">
                            {translate("Timer_Add")}
                        </AppText>
                    </Touchable>
                )}
            </View>
            {entries === null && (
                <RowContent
                    icon={faClock}
                    iconColor="textSecondary"
                    title={translate(status === "failed" || syncStore.isOffline ? "Timer_Unavailable" : "Timer_Loading")}
                />
            )}
            {entries?.length === 0 && (
                <LinkRow icon={faClock} title={translate("Timer_EmptyTitle")} hint={translate("Timer_EmptyHint")} onPress={openNewTimer} />
            )}
            {entries?.map((entry) => (
                <TimerRow key={entry.timer.timerId} entry={entry} onEdit={() => onOpenEditor(entry.timer.timerId)} />
            ))}
            {failedCommand && !hasFailedRow && <CommandFailureNotice type={failedCommand.type} />}
            {isFull && <Footnote text={translate(maxCount === 1 ? "Timer_FullOne" : "Timer_Full", { maxCount })} />}
        </>
    )
}

export default observer(TimerList)
