import AppText from "components/AppText"
import { isBatteryLow } from "models/carStatus"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    track: { height: 8, marginVertical: 6, borderRadius: radii.round, backgroundColor: colors.gradientShade },
    level: { height: "100%", borderRadius: radii.round, backgroundColor: colors.textOnPrimary },
    lowLevel: { backgroundColor: colors.warning },
    limitMarker: { position: "absolute", top: -4, bottom: -4, width: 2, marginLeft: -1, backgroundColor: colors.textOnPrimary },
    captions: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between", columnGap: spacing.sm }
})

interface BatteryBarProps {
    batteryPct: number | null
    targetPct: number | null
    title: string
    detail?: string
}

/** The level and the limit on a `FigureCard`, with a line of text under them. */
const BatteryBar = ({ batteryPct, targetPct, title, detail }: BatteryBarProps): ReactElement => (
    <>
        <View style={styles.track}>
            {batteryPct !== null && (
                <View testID="battery-level" style={[styles.level, isBatteryLow(batteryPct) && styles.lowLevel, { width: `${batteryPct}%` }]} />
            )}
            {targetPct !== null && <View style={[styles.limitMarker, { left: `${targetPct}%` }]} />}
        </View>
        <View style={styles.captions}>
            <AppText variant="heading" color="textOnPrimary">
                {title}
            </AppText>
            {detail !== undefined && <AppText color="textOnPrimary">{detail}</AppText>}
        </View>
    </>
)

export default BatteryBar
