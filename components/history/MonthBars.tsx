import { faChevronLeft } from "@fortawesome/free-solid-svg-icons/faChevronLeft"
import { faChevronRight } from "@fortawesome/free-solid-svg-icons/faChevronRight"
import AppText from "components/AppText"
import { formatEnergy } from "components/history/describeCharge"
import { formatMonth, formatShortMonth } from "components/history/formatMonth"
import SymbolButton from "components/SymbolButton"
import Touchable from "components/Touchable"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { sumEnergyKwh } from "models/charges/monthSummary"
import { Month } from "models/month"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, sizes, spacing } from "utils/theme"

const MAX_BAR_HEIGHT = 88

const styles = StyleSheet.create({
    card: { paddingTop: spacing.md, paddingHorizontal: spacing.xs, borderRadius: radii.row, backgroundColor: colors.surface },
    row: { flexDirection: "row", alignItems: "center" },
    column: { flex: 1, alignItems: "center", gap: spacing.xs },
    track: { height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
    bar: { width: 30, minHeight: 2, gap: 2, borderRadius: 6, overflow: "hidden" },
    emptyBar: { backgroundColor: colors.outline },
    unselectedBar: { opacity: 0.55 },
    pageButton: { width: sizes.minTarget, minHeight: sizes.minTarget },
    legend: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.lg },
    legendItem: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
    dot: { width: 10, height: 10, borderRadius: radii.round }
})

interface BarSegment {
    name: string
    color: string
    energyKwh: number
}

interface MonthBarsProps {
    /** Oldest first, and loaded. */
    months: Month[]
    selectedMonth: Month
    onSelect: (month: Month) => void
    onShowEarlier?: () => void
    onShowLater?: () => void
}

/** Each month's energy, at the saved locations and away from them. */
const MonthBars = ({ months, selectedMonth, onSelect, onShowEarlier, onShowLater }: MonthBarsProps): ReactElement => {
    const { now } = useStore().clockStore
    const { savedLocationStore } = useAccountStore()
    const { chargeHistoryStore, profileStore } = useSelectedCar()

    const getSegments = (month: Month): BarSegment[] => {
        const charges = chargeHistoryStore.getCharges(month) ?? []
        const savedCharges = charges.filter(({ locationId }) => savedLocationStore.findLocation(locationId))
        const otherCharges = charges.filter((charge) => !savedCharges.includes(charge))
        const [firstName, secondName] = new Set(savedCharges.map(({ locationId }) => savedLocationStore.findLocation(locationId)?.name))
        const savedName = firstName && !secondName ? firstName : translate("History_SavedLocations")
        const otherName = translate(savedCharges.length > 0 ? "History_Other" : "History_Total")

        return [
            { name: savedName, color: colors.accent, energyKwh: sumEnergyKwh(savedCharges, profileStore.capacityKwh) },
            { name: otherName, color: colors.charging, energyKwh: sumEnergyKwh(otherCharges, profileStore.capacityKwh) }
        ].filter(({ energyKwh }) => energyKwh > 0)
    }

    const getTotalKwh = (month: Month): number => sumEnergyKwh(chargeHistoryStore.getCharges(month) ?? [], profileStore.capacityKwh)
    const maxKwh = Math.max(1, ...months.map(getTotalKwh))

    const renderColumn = (month: Month): ReactElement => {
        const isSelected = month === selectedMonth
        const totalKwh = getTotalKwh(month)
        const height = (totalKwh / maxKwh) * MAX_BAR_HEIGHT

        return (
            <Touchable
                key={month}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${formatMonth(month, now)}, ${formatEnergy(totalKwh)}`}
                style={styles.column}
                onPress={() => onSelect(month)}
            >
                <View style={styles.track}>
                    <View style={[styles.bar, { height }, totalKwh === 0 && styles.emptyBar, !isSelected && styles.unselectedBar]}>
                        {getSegments(month)
                            .reverse()
                            .map(({ color, energyKwh }) => (
                                <View key={color} style={{ flex: energyKwh, backgroundColor: color }} />
                            ))}
                    </View>
                </View>
                <AppText variant="caption" color={isSelected ? "text" : "textSecondary"} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                    {formatShortMonth(month)}
                </AppText>
            </Touchable>
        )
    }

    return (
        <View style={styles.card}>
            <View role="radiogroup" aria-label={translate("History_Months")} style={styles.row}>
                {months.map(renderColumn)}
            </View>
            <View style={styles.row}>
                <View style={styles.pageButton}>
                    {onShowEarlier && <SymbolButton icon={faChevronLeft} label={translate("History_EarlierMonths")} onPress={onShowEarlier} />}
                </View>
                <View style={styles.legend}>
                    {getSegments(selectedMonth).map(({ name, color, energyKwh }) => (
                        <View key={color} style={styles.legendItem}>
                            <View style={[styles.dot, { backgroundColor: color }]} />
                            <AppText variant="caption" color="textSecondary">{`${name} ${formatEnergy(energyKwh)}`}</AppText>
                        </View>
                    ))}
                </View>
                <View style={styles.pageButton}>
                    {onShowLater && <SymbolButton icon={faChevronRight} label={translate("History_LaterMonths")} onPress={onShowLater} />}
                </View>
            </View>
        </View>
    )
}

export default observer(MonthBars)
