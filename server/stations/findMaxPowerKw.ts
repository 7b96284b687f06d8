import { CAR_SOCKET_KEY_PATTERN, LOW_POWER_SOCKET_KEY_PATTERN } from "server/stations/sockets"
import type { Tags } from "server/stations/tags"

const MIN_PLAUSIBLE_KW = 1.4
const MAX_PLAUSIBLE_KW = 1500

const POWER_KEY_PATTERN = /^(socket:(.+:)?|charging_station:)?(output|power|max_?power)$/
const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g
// A multiplication sign counts as a unit, which discards the count in "24 × 7 kW".
const UNIT_PATTERN = /\p{L}+|[×*]/u
const WATT_THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[\s.,](?=\d{3}\s*w)/g

const WATTS_PER_UNIT = new Map([
    ["w", 1],
    ["kw", 1000],
    ["квт", 1000],
    ["kva", 1000],
    // A common misspelling of kW.
    ["kwh", 1000],
    ["mw", 1_000_000]
])

const inferUnit = (amount: number): string => (amount > MAX_PLAUSIBLE_KW ? "w" : "kw")

const parsePowersKw = (value: string): number[] => {
    const text = value.toLowerCase().replace(WATT_THOUSANDS_SEPARATOR_PATTERN, "")
    const powersKw: number[] = []
    for (const match of text.matchAll(NUMBER_PATTERN)) {
        const amount = Number(match[0].replace(",", "."))
        // A number takes the next unit in the text, so both numbers of "11/22 kW" are powers and neither of "200-920 V" is.
        const unit = UNIT_PATTERN.test(text) ? UNIT_PATTERN.exec(text.slice(match.index))?.[0] : inferUnit(amount)
        const wattsPerUnit = unit && WATTS_PER_UNIT.get(unit)
        if (wattsPerUnit) {
            powersKw.push(Math.round(amount * wattsPerUnit) / 1000)
        }
    }
    return powersKw.filter((powerKw) => powerKw >= MIN_PLAUSIBLE_KW && powerKw <= MAX_PLAUSIBLE_KW)
}

const isCarPowerTag = (key: string, value: string): boolean => {
    if (POWER_KEY_PATTERN.test(key)) {
        // A household socket's power would understate a site whose car sockets give none.
        return !LOW_POWER_SOCKET_KEY_PATTERN.test(key)
    }
    // Some mappers write the power where the socket count belongs: socket:type2_combo=60 kW.
    return CAR_SOCKET_KEY_PATTERN.test(key) && UNIT_PATTERN.test(value)
}

export const findMaxPowerKw = (tags: Tags): number | null => {
    const powersKw: number[] = []
    for (const [key, value] of tags) {
        if (isCarPowerTag(key, value)) {
            powersKw.push(...parsePowersKw(value))
        }
    }
    return powersKw.length > 0 ? Math.max(...powersKw) : null
}
