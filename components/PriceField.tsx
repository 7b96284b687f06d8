import AppText from "components/AppText"
import TextField from "components/TextField"
import { getCurrencyDetails } from "models/money"
import { AmountKind, getMaxAmount, parseAmount } from "models/parseAmount"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { formatMoney } from "utils/formatMoney"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ symbol: { paddingHorizontal: spacing.md } })

interface PriceFieldProps {
    label: string
    kind: AmountKind
    currency: string
    /** The typed text. `parseAmount` reads it, and `formatAmountInput` gives its first value. */
    value: string
    placeholder?: string
    /** Set after the first attempt to save, because a half-typed amount is often invalid. */
    showsError: boolean
    isRequired?: boolean
    onChangeText: (text: string) => void
}

const PriceField = ({ kind, currency, showsError, isRequired = false, ...fieldProps }: PriceFieldProps): ReactElement => {
    const parsed = parseAmount(fieldProps.value, kind, currency)
    const error = isRequired && parsed.amount === null ? "notANumber" : parsed.error
    const textValues = { currency, maxAmount: formatMoney({ amount: getMaxAmount(kind, currency), currency }) }
    const errorText = error && translate(error === "tooHigh" || error === "notANumber" ? `Amount_${kind}_${error}` : `Amount_${error}`, textValues)

    return (
        <TextField
            inputMode="decimal"
            error={showsError ? errorText : undefined}
            accessory={
                <AppText color="textSecondary" style={styles.symbol}>
                    {getCurrencyDetails(currency).symbol}
                </AppText>
            }
            {...fieldProps}
        />
    )
}

export default PriceField
