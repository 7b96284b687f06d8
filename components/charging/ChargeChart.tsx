import AppText from "components/AppText"
import ChargePlot, { PLOT_HEIGHT, PlotPoint, PlotSegment, SCALE_LEVELS } from "components/charging/ChargePlot"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getMaxSampleIntervalMs } from "models/charges/charge"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const MAX_AXIS_FONT_SCALE = 1.3

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.row, backgroundColor: colors.surface },
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between", columnGap: spacing.sm },
    chart: { flexDirection: "row", gap: spacing.sm },
    scale: { height: PLOT_HEIGHT, justifyContent: "space-between" },
    plot: { flex: 1 },
    axis: { flexDirection: "row", justifyContent: "space-between", gap: spacing.lg },
    endLabel: { textAlign: "right" }
})

const listSegments = (points: PlotPoint[], isRapid: boolean): PlotSegment[] =>
    points.flatMap((to, index) => {
        const from = points[index - 1]

        return from ? { from, to, isDashed: !from.isReading || !to.isReading || to.time - from.time > getMaxSampleIntervalMs(isRapid) } : []
    })

interface ChargeChartProps {
    title: string
    detail?: string
    /** Oldest first. */
    points: PlotPoint[]
    isRapid: boolean
    /** Adds the level to each time label. A past charge has none, because its levels can be bounds or estimates. */
    hasLevelLabels?: boolean
    /** Shown if part of the line is dashed. */
    dashCaption?: string
}

/** The battery level over time, dashed wherever it was not read. */
const ChargeChart = ({ title, detail, points, isRapid, hasLevelLabels = false, dashCaption }: ChargeChartProps): ReactElement | null => {
    const { settingsStore } = useStore()
    const first = points[0]
    const last = points.at(-1)

    if (!first || !last) {
        return null
    }

    const segments = listSegments(points, isRapid)

    const describePoint = ({ batteryPct, time }: PlotPoint): string => {
        const timeText = formatTime(time, first.time, settingsStore.units)

        return hasLevelLabels ? `${formatPercent(batteryPct)} · ${timeText}` : timeText
    }

    return (
        <View style={styles.card}>
            <View style={styles.header}>
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {detail}
                </AppText>
            </View>
            <View
                accessible
                role="img"
                aria-label={translate("Charge_Levels", { from: describePoint(first), to: describePoint(last) })}
                style={styles.chart}
            >
                <View style={styles.scale}>
                    {SCALE_LEVELS.map((level) => (
                        <AppText key={level} variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
                            {formatPercent(level)}
                        </AppText>
                    ))}
                </View>
                <View style={styles.plot}>
                    <ChargePlot first={first} last={last} segments={segments} />
                    <View style={styles.axis}>
                        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
                            {describePoint(first)}
                        </AppText>
                        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={styles.endLabel}>
                            {last !== first && describePoint(last)}
                        </AppText>
                    </View>
                </View>
            </View>
            {dashCaption !== undefined && segments.some(({ isDashed }) => isDashed) && (
                <AppText variant="caption" color="textSecondary">
                    {dashCaption}
                </AppText>
            )}
        </View>
    )
}

export default observer(ChargeChart)
