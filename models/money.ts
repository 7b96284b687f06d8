import { z } from "zod"

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/)

export const moneySchema = z.object({ amount: z.number().nonnegative(), currency: currencySchema })
export type Money = z.infer<typeof moneySchema>

export interface CurrencyDetails {
    symbol: string
    decimalCount: number
    /** Several times the highest public charging price. A higher entry is a typing error. */
    maxPricePerKwh: number
    /** What people write after an amount in hundredths. The first is the one that Ursa shows. */
    minorSymbols: string[]
}

const CENT_SYMBOLS = ["c", "¢", "ct", "cent", "cents"]
const DOLLAR: CurrencyDetails = { symbol: "$", decimalCount: 2, maxPricePerKwh: 4, minorSymbols: CENT_SYMBOLS }
const KRONE: CurrencyDetails = { symbol: "kr", decimalCount: 2, maxPricePerKwh: 25, minorSymbols: ["øre", "öre", "ore"] }

const DETAILS_BY_CURRENCY = {
    AED: { symbol: "AED", decimalCount: 2, maxPricePerKwh: 10, minorSymbols: ["fils"] },
    AUD: DOLLAR,
    CAD: DOLLAR,
    CHF: { symbol: "CHF", decimalCount: 2, maxPricePerKwh: 3, minorSymbols: ["Rp", "ct"] },
    CNY: { symbol: "¥", decimalCount: 2, maxPricePerKwh: 15, minorSymbols: [] },
    CZK: { symbol: "Kč", decimalCount: 2, maxPricePerKwh: 75, minorSymbols: [] },
    DKK: KRONE,
    EUR: { symbol: "€", decimalCount: 2, maxPricePerKwh: 3, minorSymbols: CENT_SYMBOLS },
    GBP: { symbol: "£", decimalCount: 2, maxPricePerKwh: 3, minorSymbols: ["p", "pence"] },
    HKD: { ...DOLLAR, maxPricePerKwh: 25 },
    HUF: { symbol: "Ft", decimalCount: 0, maxPricePerKwh: 999, minorSymbols: [] },
    ILS: { symbol: "₪", decimalCount: 2, maxPricePerKwh: 10, minorSymbols: [] },
    ISK: { symbol: "kr", decimalCount: 0, maxPricePerKwh: 400, minorSymbols: [] },
    KRW: { symbol: "₩", decimalCount: 0, maxPricePerKwh: 3000, minorSymbols: [] },
    NOK: KRONE,
    NZD: DOLLAR,
    PLN: { symbol: "zł", decimalCount: 2, maxPricePerKwh: 12, minorSymbols: ["gr"] },
    SEK: { ...KRONE, minorSymbols: ["öre", "øre", "ore"] },
    SGD: DOLLAR,
    USD: DOLLAR
} satisfies Record<string, CurrencyDetails>

export type ListedCurrency = keyof typeof DETAILS_BY_CURRENCY
export const LISTED_CURRENCIES = Object.keys(DETAILS_BY_CURRENCY) as ListedCurrency[]

export const isListedCurrency = (currency: string): currency is ListedCurrency => currency in DETAILS_BY_CURRENCY

/** A region's currency that is not listed is written with its code. */
export const getCurrencyDetails = (currency: string): CurrencyDetails =>
    isListedCurrency(currency) ? DETAILS_BY_CURRENCY[currency] : { symbol: currency, decimalCount: 2, maxPricePerKwh: 50_000, minorSymbols: [] }

/** Returns one total per currency, the currency with the most entries first. */
export const sumByCurrency = (entries: Money[]): Money[] =>
    [...new Set(entries.map(({ currency }) => currency))]
        .map((currency) => ({ currency, matches: entries.filter((entry) => entry.currency === currency) }))
        .sort((first, second) => second.matches.length - first.matches.length)
        .map(({ currency, matches }) => ({ currency, amount: matches.reduce((total, { amount }) => total + amount, 0) }))
