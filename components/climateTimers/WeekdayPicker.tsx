import AppText from "components/AppText"
import Touchable from "components/Touchable"
import { Weekday, WEEKDAYS } from "models/climateTimer"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

/** Seven targets do not fit a narrow phone, so the weekend wraps as one. */
const WEEKDAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)]

const styles = StyleSheet.create({
    picker: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
    group: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around", rowGap: spacing.sm },
    day: {
        paddingHorizontal: spacing.xs,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: colors.surfaceRaised
    },
    selected: { backgroundColor: colors.primary }
})

interface WeekdayPickerProps {
    weekdays: Weekday[]
    isMultiple: boolean
    onPressWeekday: (weekday: Weekday) => void
}

const WeekdayPicker = ({ weekdays, isMultiple, onPressWeekday }: WeekdayPickerProps): ReactElement => (
    <View style={styles.picker}>
        {WEEKDAY_GROUPS.map((group) => (
            <View key={group[0]} style={[styles.group, { flexGrow: group.length, maxWidth: `${group.length * 20}%` }]}>
                {group.map((weekday) => (
                    <Touchable
                        key={weekday}
                        role={isMultiple ? "checkbox" : "radio"}
                        aria-label={translate(`Weekday_${weekday}`)}
                        aria-checked={weekdays.includes(weekday)}
                        style={[styles.day, weekdays.includes(weekday) && styles.selected]}
                        onPress={() => onPressWeekday(weekday)}
                    >
                        <AppText variant="captionBold" color="textOnPrimary">
                            {translate(`WeekdayShort_${weekday}`)}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        ))}
    </View>
)

export default WeekdayPicker
