import AppText from "components/AppText"
import ChargePlot from "components/charging/ChargePlot"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargeSample, ChargeSession, getFirstSample, getLastSample } from "models/chargeSession"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.row, backgroundColor: colors.surface },
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between", columnGap: spacing.sm },
    axis: { flexDirection: "row", justifyContent: "space-between", gap: spacing.lg },
    endLabel: { textAlign: "right" }
})

interface ChargeChartProps {
    title: string
    detail?: string
    session: ChargeSession
    /** When the car expects to reach its limit. */
    projection?: ChargeSample | null
}

/** The observed battery level over time. Its two ends are labelled with their level and time. */
const ChargeChart = ({ title, detail, session, projection = null }: ChargeChartProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const endSample = projection ?? getLastSample(session)
    const maxPct = Math.max(endSample.batteryPct, ...session.samples.map(({ batteryPct }) => batteryPct))

    const describeSample = ({ time, batteryPct }: ChargeSample): string =>
        `${formatPercent(batteryPct)} · ${formatTime(time, clockStore.now, settingsStore.units)}`

    return (
        <View accessible style={styles.card}>
            <View style={styles.header}>
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {detail}
                </AppText>
            </View>
            <ChargePlot session={session} projection={projection} maxPct={maxPct} />
            <View style={styles.axis}>
                <AppText variant="caption" color="textSecondary">
                    {describeSample(getFirstSample(session))}
                </AppText>
                <AppText variant="caption" color="textSecondary" style={styles.endLabel}>
                    {describeSample(endSample)}
                </AppText>
            </View>
        </View>
    )
}

export default observer(ChargeChart)
