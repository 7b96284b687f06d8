import { getCurrencyDetails, Money } from "models/money"
import { i18n } from "utils/i18n"

/** A sign goes before the number, and letters after it. */
const addSymbol = (numberText: string, currency: string): string => {
    const { symbol } = getCurrencyDetails(currency)

    return /[a-z]/i.test(symbol) ? `${numberText} ${symbol}` : symbol + numberText
}

/** Returns "£1,054.20" or "54.20 kr". */
export const formatMoney = ({ amount, currency }: Money): string =>
    addSymbol(i18n.numberToRounded(amount, { precision: getCurrencyDetails(currency).decimalCount, delimiter: "," }), currency)

/** Returns the text of a `PriceField` that holds this amount: "0.30" or "0.2485". */
export const formatAmountInput = ({ amount, currency }: Money): string => {
    const roundedText = amount.toFixed(getCurrencyDetails(currency).decimalCount)

    return Number(roundedText) === amount ? roundedText : String(Number(amount.toFixed(6)))
}

/** Formats a price per kWh, which keeps its decimals: "£0.28" or "£0.2485". */
export const formatPrice = (price: Money): string => addSymbol(formatAmountInput(price), price.currency)

/** Formats a small amount in hundredths where the currency has a sign for them: "4.6p", but "0.46 kr". */
export const formatSmallAmount = (money: Money): string => {
    const [minorSymbol] = getCurrencyDetails(money.currency).minorSymbols

    return minorSymbol?.length === 1 && money.amount < 1 ? (money.amount * 100).toFixed(1) + minorSymbol : formatMoney(money)
}
