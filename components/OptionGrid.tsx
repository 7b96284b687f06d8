import OptionPill from "components/OptionPill"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
    option: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: 0 }
})

interface OptionGridProps<Option> {
    label: string
    options: readonly Option[]
    selectedValue: number | null
    formatOption: (option: Option) => string
    onSelect: (option: Option) => void
}

const OptionGrid = <Option extends number>({ label, options, selectedValue, formatOption, onSelect }: OptionGridProps<Option>): ReactElement => (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
            <OptionPill
                key={option}
                title={formatOption(option)}
                isSelected={option === selectedValue}
                style={styles.option}
                onPress={() => onSelect(option)}
            />
        ))}
    </View>
)

export default OptionGrid
