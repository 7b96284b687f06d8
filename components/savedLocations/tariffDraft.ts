import { DailyWindow } from "models/dailyWindow"
import { parseAmount } from "models/parseAmount"
import { Tariff } from "models/tariff"
import { formatAmountInput } from "utils/formatMoney"

const DEFAULT_OFF_PEAK_WINDOW: DailyWindow = { start: "23:30", stop: "05:30" }

/** A tariff as its form holds it. */
export interface TariffDraft extends DailyWindow {
    currency: string
    priceText: string
    hasOffPeak: boolean
    offPeakPriceText: string
}

export const createTariffDraft = (tariff: Tariff | null, defaultCurrency: string): TariffDraft => {
    const currency = tariff?.currency ?? defaultCurrency
    const { start, stop } = tariff?.offPeak ?? DEFAULT_OFF_PEAK_WINDOW
    const formatInput = (amount: number | undefined): string => (amount === undefined ? "" : formatAmountInput({ amount, currency }))

    return {
        currency,
        priceText: formatInput(tariff?.pricePerKwh),
        hasOffPeak: Boolean(tariff?.offPeak),
        start,
        stop,
        offPeakPriceText: formatInput(tariff?.offPeak?.pricePerKwh)
    }
}

/** Returns `null` for an invalid draft, and `{ tariff: null }` for one without a price. */
export const parseTariffDraft = (draft: TariffDraft): { tariff: Tariff | null } | null => {
    const { currency, start, stop } = draft
    const pricePerKwh = parseAmount(draft.priceText, "price", currency).amount
    const offPeakPrice = parseAmount(draft.offPeakPriceText, "price", currency).amount

    if (pricePerKwh === undefined) {
        return null
    }

    if (!draft.hasOffPeak) {
        return { tariff: pricePerKwh === null ? null : { currency, pricePerKwh, offPeak: null } }
    }

    return pricePerKwh !== null && typeof offPeakPrice === "number"
        ? { tariff: { currency, pricePerKwh, offPeak: { start, stop, pricePerKwh: offPeakPrice } } }
        : null
}
