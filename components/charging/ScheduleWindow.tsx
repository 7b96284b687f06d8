import AppText from "components/AppText"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargeSchedule } from "models/chargeSchedule"
import { countMinutesBetween, MINUTES_PER_DAY } from "models/dailyTime"
import { ReactElement } from "react"
import { DimensionValue, StyleSheet, useWindowDimensions, View } from "react-native"
import { formatDailyTime, formatHour } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

/** The axis runs from noon to noon, so that a night is in one piece. */
const AXIS_START = "12:00"
const AXIS_TIMES = [AXIS_START, "18:00", "00:00", "06:00", AXIS_START]
const MAX_FONT_SIZE = 48
/** Two times fit on one line at this font size per unit of window width. */
const FONT_SIZE_RATIO_BY_CLOCK = { "24h": 0.105, "12h": 0.075 }

const styles = StyleSheet.create({
    track: { height: 8, marginBottom: spacing.xs, borderRadius: radii.round, overflow: "hidden", backgroundColor: colors.gradientShade },
    segment: { position: "absolute", height: "100%", borderRadius: radii.round, backgroundColor: colors.textOnPrimary },
    axis: { flexDirection: "row", justifyContent: "space-between" }
})

const toTrackLength = (minutes: number): DimensionValue => `${(100 * minutes) / MINUTES_PER_DAY}%`

interface ScheduleWindowProps {
    schedule: ChargeSchedule
}

/** The hours in which the car may charge, as text and on a 24-hour axis. */
const ScheduleWindow = ({ schedule: { isOn, start, stop } }: ScheduleWindowProps): ReactElement => {
    const { units } = useStore().settingsStore
    const fontSize = Math.min(MAX_FONT_SIZE, useWindowDimensions().width * FONT_SIZE_RATIO_BY_CLOCK[units.clock])
    const startMinutes = isOn ? countMinutesBetween(AXIS_START, start) : 0
    const width = toTrackLength(isOn ? countMinutesBetween(start, stop) : MINUTES_PER_DAY)

    // The second segment is the part of the window that wraps past the end of the axis.
    return (
        <>
            <AppText variant="figure" color="textOnPrimary" style={{ fontSize }}>
                {isOn ? `${formatDailyTime(start, units)} – ${formatDailyTime(stop, units)}` : translate("Schedule_AnyTime")}
            </AppText>
            <View style={styles.track}>
                <View style={[styles.segment, { left: toTrackLength(startMinutes), width }]} />
                <View style={[styles.segment, { left: toTrackLength(startMinutes - MINUTES_PER_DAY), width }]} />
            </View>
            <View aria-hidden style={styles.axis}>
                {AXIS_TIMES.map((time, index) => (
                    <AppText key={index} variant="caption" color="textOnPrimary" maxFontSizeMultiplier={1.3}>
                        {formatHour(time, units)}
                    </AppText>
                ))}
            </View>
        </>
    )
}

export default observer(ScheduleWindow)
