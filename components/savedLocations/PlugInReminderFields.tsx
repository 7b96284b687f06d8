import { faPlug } from "@fortawesome/free-solid-svg-icons/faPlug"
import DailyTimeRow from "components/DailyTimeRow"
import Notice from "components/Notice"
import OptionPill from "components/OptionPill"
import RowContent from "components/RowContent"
import SwitchRow from "components/SwitchRow"
import { useReminderRequirements } from "hooks/useReminderRequirements"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { SavedLocation } from "models/savedLocation"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatPercent } from "utils/formatMeasurement"
import { formatDailyTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const LEVEL_OPTIONS_PCT = [20, 30, 40, 50, 60, 70]

const styles = StyleSheet.create({
    options: { width: "100%", flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingVertical: spacing.sm },
    option: { flexGrow: 1, flexBasis: "30%" }
})

interface PlugInReminderFieldsProps {
    reminder: SavedLocation["plugInReminder"]
    onChange: (reminder: SavedLocation["plugInReminder"]) => void
}

const PlugInReminderFields = ({ reminder, onChange }: PlugInReminderFieldsProps): ReactElement => {
    const { units } = useStore().settingsStore
    const missingRequirements = useReminderRequirements().filter(({ fix }) => fix)

    return (
        <>
            <SwitchRow
                icon={faPlug}
                title={translate("PlugIn_Switch")}
                hint={translate("PlugIn_SwitchHint", { time: formatDailyTime(reminder.time, units), level: formatPercent(reminder.belowPct) })}
                isOn={reminder.isOn}
                onChange={(isOn) => onChange({ ...reminder, isOn })}
            />
            {reminder.isOn && (
                <>
                    {missingRequirements.map(({ fix, hint, title }) => (
                        <Notice key={title} text={translate("PlugIn_Requirement", { title, hint })} action={fix} />
                    ))}
                    <DailyTimeRow title={translate("PlugIn_Time")} value={reminder.time} onChange={(time) => onChange({ ...reminder, time })} />
                    <RowContent title={translate("PlugIn_Level")} canWrap>
                        <View role="radiogroup" aria-label={translate("PlugIn_Level")} style={styles.options}>
                            {LEVEL_OPTIONS_PCT.map((belowPct) => (
                                <OptionPill
                                    key={belowPct}
                                    title={formatPercent(belowPct)}
                                    isSelected={belowPct === reminder.belowPct}
                                    style={styles.option}
                                    onPress={() => onChange({ ...reminder, belowPct })}
                                />
                            ))}
                        </View>
                    </RowContent>
                </>
            )}
        </>
    )
}

export default observer(PlugInReminderFields)
