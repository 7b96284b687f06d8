import { LOW_POWER_SOCKET_KEY } from "server/stations/sockets"
import type { Tags } from "server/stations/tags"

const MIN_PLAUSIBLE_KW = 1.4
const MAX_PLAUSIBLE_KW = 1500

const POWER_KEY = /^(socket:(.+:)?|charging_station:)?(output|power|max_?power)$/
// A number takes the next unit in the text, so both numbers of "11/22 kW" are powers and neither of "200-920 V" is.
// A multiplication sign counts as a unit, which discards the count in "24 x 7 kW".
const QUANTITY = /\d+(?:[.,]\d+)?(?=[^\p{L}×*]*(\p{L}+|[×*])?)/gu
const THOUSANDS_SEPARATOR_IN_WATTS = /(?<=\d)[\s.,](?=\d{3}\s*w)/g

const WATTS_PER_UNIT = new Map([
    ["w", 1],
    ["kw", 1000],
    ["квт", 1000],
    ["kva", 1000],
    // A common misspelling of kW.
    ["kwh", 1000],
    ["mw", 1_000_000]
])

const convertToKw = (amount: number, unit: string | undefined): number | null => {
    const defaultUnit = amount > MAX_PLAUSIBLE_KW ? "w" : "kw"
    const wattsPerUnit = WATTS_PER_UNIT.get(unit ?? defaultUnit)
    return wattsPerUnit ? Math.round(amount * wattsPerUnit) / 1000 : null
}

const parsePowersKw = (value: string): number[] => {
    const quantities = value.toLowerCase().replace(THOUSANDS_SEPARATOR_IN_WATTS, "").matchAll(QUANTITY)
    return Array.from(quantities, ([amount, unit]) => convertToKw(Number(amount.replace(",", ".")), unit))
        .filter((powerKw) => powerKw !== null)
        .filter((powerKw) => powerKw >= MIN_PLAUSIBLE_KW && powerKw <= MAX_PLAUSIBLE_KW)
}

/** Ignores household sockets: their power would understate a site whose car sockets give none. */
export const findMaxPowerKw = (tags: Tags): number | null => {
    const powersKw = [...tags].filter(([key]) => POWER_KEY.test(key) && !LOW_POWER_SOCKET_KEY.test(key)).flatMap(([, value]) => parsePowersKw(value))
    return powersKw.length > 0 ? Math.max(...powersKw) : null
}
