import OptionPill from "components/OptionPill"
import RowContent from "components/RowContent"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Units, unitsSchema } from "models/units"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ options: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs } })

interface UnitRowProps {
    quantity: keyof Units
}

const UnitRow = ({ quantity }: UnitRowProps): ReactElement => {
    const { settingsStore } = useStore()
    const title = translate(`Quantity_${quantity}`)

    return (
        <RowContent title={title} canWrap>
            <View role="radiogroup" aria-label={title} style={styles.options}>
                {unitsSchema.shape[quantity].options.map((unit) => (
                    <OptionPill
                        key={unit}
                        title={translate(`Unit_${unit}`)}
                        isSelected={settingsStore.units[quantity] === unit}
                        onPress={() => settingsStore.setUnit(quantity, unit)}
                    />
                ))}
            </View>
        </RowContent>
    )
}

export default observer(UnitRow)
