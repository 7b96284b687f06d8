import { getCurrencyDetails, LISTED_CURRENCIES } from "models/money"

/** More than any one charge draws. */
const MAX_CHARGE_KWH = 200

/** `price` is per kWh; `cost` is that of a whole charge. */
export type AmountKind = "price" | "cost"
export type AmountError = "notANumber" | "negative" | "otherCurrency" | "ambiguous" | "tooHigh"
/** Empty text gives a `null` amount and no error. */
export type ParsedAmount = { amount: number | null; error?: undefined } | { amount?: undefined; error: AmountError }

const PER_KWH_PATTERN = / ?(\/|per)? ?kwh$/
/** Nordic and German prices end in a dash: "150,-" or "2,50:-". */
const CLOSING_DASH_PATTERN = /[.,:][-–]$/
/** Captures the text before the number, the number, and the text after it. The full stop of "kr. 2,50" belongs to the symbol. */
const AMOUNT_PATTERN = /^(kr\.|[^\d.,]*)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)[.,]?([^\d.,]*)\.?$/
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/
/** Captures the grouped digits, their separator, and the decimals after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/** Reads digits with a decimal point or a decimal comma. */
export const parseDecimal = (text: string): number | null => (DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : null)

const parseGrouped = (text: string): number | null => {
    const [, groupedDigits, , decimals = "0"] = GROUPED_PATTERN.exec(text) ?? []

    return groupedDigits === undefined ? null : Number(`${groupedDigits.replace(/\D/g, "")}.${decimals}`)
}

const isCurrencyLabel = (label: string, currency: string): boolean =>
    label === currency.toLowerCase() || label === getCurrencyDetails(currency).symbol.toLowerCase()

export const getMaxAmount = (kind: AmountKind, currency: string): number =>
    getCurrencyDetails(currency).maxPricePerKwh * (kind === "cost" ? MAX_CHARGE_KWH : 1)

/** Reads an amount as people type it: "0,28", ".28", "£0.28", "28p/kWh" or "1 234,50 kr". */
export const parseAmount = (text: string, kind: AmountKind, currency: string): ParsedAmount => {
    const normalizedText = text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim()

    if (normalizedText === "") {
        return { amount: null }
    }

    const amountText = (kind === "price" ? normalizedText.replace(PER_KWH_PATTERN, "") : normalizedText).replace(CLOSING_DASH_PATTERN, "")
    const [, prefix = "", digits = "", suffix = ""] = AMOUNT_PATTERN.exec(amountText) ?? []
    const { decimalCount, minorSymbols } = getCurrencyDetails(currency)
    const isMinorUnit = minorSymbols.some((symbol) => symbol.toLowerCase() === suffix.trim())
    const labels = [prefix.replace(".", "").trim(), isMinorUnit ? "" : suffix.trim()].filter((label) => label !== "")
    const unknownLabel = labels.find((label) => !isCurrencyLabel(label, currency))

    if (/[-−–]/.test(prefix)) {
        return { error: "negative" }
    }

    if (unknownLabel !== undefined) {
        return { error: LISTED_CURRENCIES.some((other) => isCurrencyLabel(unknownLabel, other)) ? "otherCurrency" : "notANumber" }
    }

    const decimalValue = parseDecimal(digits)
    const groupedValue = parseGrouped(digits)
    const maxAmount = getMaxAmount(kind, currency)
    const isWholeCost = kind === "cost" && decimalCount === 0
    const value = isWholeCost ? (groupedValue ?? decimalValue) : (decimalValue ?? groupedValue)

    if (value === null) {
        return { error: "notANumber" }
    }

    // "1,234" has two readings, unless one of them is impossible. So have "£0.28p" and "0.28p", which people write for 28p.
    const hasTwoReadings = decimalValue !== null && groupedValue !== null && !isWholeCost && (kind === "cost" || groupedValue <= maxAmount)
    const hasTwoUnits = isMinorUnit && (labels.length > 0 || (value > 0 && value < 1))

    if (hasTwoReadings || hasTwoUnits) {
        return { error: "ambiguous" }
    }

    const amount = isMinorUnit ? Number((value / 100).toFixed(8)) : value

    return amount > maxAmount ? { error: "tooHigh" } : { amount }
}
