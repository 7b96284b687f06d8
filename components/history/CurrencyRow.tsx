import ModalSheet from "components/ModalSheet"
import RadioRow from "components/RadioRow"
import RowContent from "components/RowContent"
import Touchable from "components/Touchable"
import ValuePill from "components/ValuePill"
import { isListedCurrency, LISTED_CURRENCIES } from "models/money"
import { ReactElement, useState } from "react"
import { Keyboard } from "react-native"
import { translate } from "utils/i18n"

const getCurrencyName = (currency: string): string => (isListedCurrency(currency) ? translate(`Currency_${currency}`) : currency)

interface CurrencyRowProps {
    currency: string
    hint: string
    onChange: (currency: string) => void
}

const CurrencyRow = ({ currency, hint, onChange }: CurrencyRowProps): ReactElement => {
    const [isOpen, setIsOpen] = useState(false)

    const openSheet = (): void => {
        Keyboard.dismiss()
        setIsOpen(true)
    }

    const selectCurrency = (option: string): void => {
        setIsOpen(false)
        onChange(option)
    }

    return (
        <>
            <Touchable onPress={openSheet}>
                <RowContent title={translate("Currency_Title")} hint={hint}>
                    <ValuePill text={currency} />
                </RowContent>
            </Touchable>
            {isOpen && (
                <ModalSheet title={translate("Currency_Title")} text={translate("Currency_Text")} onClose={() => setIsOpen(false)}>
                    {[...new Set([currency, ...LISTED_CURRENCIES])].map((option) => (
                        <RadioRow
                            key={option}
                            title={getCurrencyName(option)}
                            hint={option}
                            isSelected={option === currency}
                            onPress={() => selectCurrency(option)}
                        />
                    ))}
                </ModalSheet>
            )}
        </>
    )
}

export default CurrencyRow
