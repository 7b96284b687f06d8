import AppText from "components/AppText"
import Touchable from "components/Touchable"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { getSeatRole, Seat, SeatLevel } from "models/climate"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, sizes, spacing } from "utils/theme"

/** As on the car's own button, the first press selects the highest level. */
const NEXT_LEVEL: Record<SeatLevel, SeatLevel> = { 0: 3, 3: 2, 2: 1, 1: 0 }
const BAR_HEIGHTS = [8, 12, 16]

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexBasis: "46%",
        minHeight: sizes.minRowHeight,
        justifyContent: "center",
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.row,
        backgroundColor: colors.surface
    },
    heated: { backgroundColor: colors.warningSurface },
    level: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", gap: spacing.xs },
    bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
    bar: { width: 7, borderRadius: 2 }
})

interface SeatTileProps {
    seat: Seat
}

/** The tile is amber only while the car reports the seat as heated. */
const SeatTile = ({ seat }: SeatTileProps): ReactElement => {
    const { climateStore, profile } = useSelectedCar()
    const { value: level, status } = climateStore.getSeatControl(seat)
    const name = translate(`Seat_${getSeatRole(seat, profile.steeringSide)}`)
    const levelText = translate(`SeatLevel_${level}`)
    const statusText = status === "active" || (status === "saved" && level === 0) ? null : translate(`ControlStatus_${status}`)
    const barColor = status === "active" ? colors.warning : colors.text

    return (
        <Touchable
            aria-label={[name, levelText, statusText].filter(Boolean).join(", ")}
            accessibilityHint={translate("Seat_Hint")}
            style={[styles.tile, status === "active" && styles.heated]}
            onPress={() => climateStore.setSeatLevel(seat, NEXT_LEVEL[level])}
        >
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {name}
            </AppText>
            <View style={styles.level}>
                <AppText variant="caption" color={status === "unsent" ? "warning" : "textSecondary"} numberOfLines={1} adjustsFontSizeToFit>
                    {statusText ?? levelText}
                </AppText>
                <View style={styles.bars}>
                    {BAR_HEIGHTS.map((height, index) => (
                        <View key={height} style={[styles.bar, { height, backgroundColor: index < level ? barColor : colors.outline }]} />
                    ))}
                </View>
            </View>
        </Touchable>
    )
}

export default observer(SeatTile)
