import { faChevronLeft } from "@fortawesome/free-solid-svg-icons/faChevronLeft"
import { faChevronRight } from "@fortawesome/free-solid-svg-icons/faChevronRight"
import AppText from "components/AppText"
import Footnote from "components/Footnote"
import { formatMonth } from "components/history/formatMonth"
import OptionPill from "components/OptionPill"
import PillButton from "components/PillButton"
import SymbolButton from "components/SymbolButton"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { CarMonths } from "stores/account/ChargeExportStore"
import { translate } from "utils/i18n"
import { colors, radii, sizes, spacing } from "utils/theme"

const RANGES = ["month", "year", "all"] as const
type Range = (typeof RANGES)[number]

/** How much of a month such as "2027-01" names the range that contains it. */
const PREFIX_LENGTH_BY_RANGE: Record<Range, number> = { month: 7, year: 4, all: 0 }

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.surface },
    ranges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
    range: { flexGrow: 1 },
    stepper: { flexDirection: "row", alignItems: "center" },
    stepButton: { width: sizes.minTarget, minHeight: sizes.minTarget },
    title: { flex: 1 }
})

interface ExportFormProps {
    /** At least one. */
    cars: CarMonths[]
}

/** Steps through the months or years that have charges, starting at the latest. */
const ExportForm = ({ cars }: ExportFormProps): ReactElement => {
    const { now } = useStore().clockStore
    const { chargeExportStore, fileTransferStore } = useAccountStore()
    const [range, setRange] = useState<Range>("month")
    const [chosenPrefix, setChosenPrefix] = useState<string | null>(null)

    const vins = cars.map(({ vin }) => vin)
    const months = cars.flatMap((car) => car.months).sort()
    const prefixes = [...new Set(months.map((month) => month.slice(0, PREFIX_LENGTH_BY_RANGE[range])))]
    const prefix = prefixes.find((other) => other === chosenPrefix) ?? prefixes.at(-1) ?? ""
    const earlierPrefix = prefixes[prefixes.indexOf(prefix) - 1]
    const laterPrefix = prefixes[prefixes.indexOf(prefix) + 1]
    const title = range === "month" ? formatMonth(prefix, now) : prefix || translate("Export_AllCharges")

    return (
        <>
            <View style={styles.card}>
                <View role="radiogroup" aria-label={translate("Export_Range")} style={styles.ranges}>
                    {RANGES.map((option) => (
                        <OptionPill
                            key={option}
                            title={translate(`Export_Range_${option}`)}
                            isSelected={option === range}
                            style={styles.range}
                            onPress={() => setRange(option)}
                        />
                    ))}
                </View>
                <View style={styles.stepper}>
                    <View style={styles.stepButton}>
                        {earlierPrefix !== undefined && (
                            <SymbolButton icon={faChevronLeft} label={translate("Export_Earlier")} onPress={() => setChosenPrefix(earlierPrefix)} />
                        )}
                    </View>
                    <AppText aria-live="polite" variant="heading" isCentered style={styles.title}>
                        {title}
                    </AppText>
                    <View style={styles.stepButton}>
                        {laterPrefix !== undefined && (
                            <SymbolButton icon={faChevronRight} label={translate("Export_Later")} onPress={() => setChosenPrefix(laterPrefix)} />
                        )}
                    </View>
                </View>
            </View>
            <PillButton
                title={translate("Export_Save")}
                isBusy={fileTransferStore.activeTransfer === "csv"}
                onPress={() => chargeExportStore.exportCharges(vins, prefix)}
            />
            <Footnote text={translate("Export_Contents")} />
        </>
    )
}

export default observer(ExportForm)
