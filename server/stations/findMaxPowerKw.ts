import { CAR_SOCKET_KEY, LOW_POWER_SOCKET_KEY } from "server/stations/sockets"
import type { Tags } from "server/stations/tags"

const MIN_PLAUSIBLE_KW = 1.4
const MAX_PLAUSIBLE_KW = 1500

const POWER_KEY = /^(socket:(.+:)?|charging_station:)?(output|power|max_?power)$/
const NUMBER = /\d+(?:[.,]\d+)?/g
// A multiplication sign counts as a unit, which discards the count in "24 × 7 kW".
const UNIT = /\p{L}+|[×*]/u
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

const inferUnit = (amount: number): string => (amount > MAX_PLAUSIBLE_KW ? "w" : "kw")

const parsePowersKw = (value: string): number[] => {
    const text = value.toLowerCase().replace(THOUSANDS_SEPARATOR_IN_WATTS, "")
    const powersKw: number[] = []
    for (const match of text.matchAll(NUMBER)) {
        const amount = Number(match[0].replace(",", "."))
        // A number takes the next unit in the text, so both numbers of "11/22 kW" are powers and neither of "200-920 V" is.
        const unit = UNIT.test(text) ? UNIT.exec(text.slice(match.index))?.[0] : inferUnit(amount)
        const wattsPerUnit = unit && WATTS_PER_UNIT.get(unit)
        if (wattsPerUnit) {
            powersKw.push(Math.round(amount * wattsPerUnit) / 1000)
        }
    }
    return powersKw.filter((powerKw) => powerKw >= MIN_PLAUSIBLE_KW && powerKw <= MAX_PLAUSIBLE_KW)
}

const isCarPowerTag = (key: string, value: string): boolean => {
    if (POWER_KEY.test(key)) {
        // A household socket's power would understate a site whose car sockets give none.
        return !LOW_POWER_SOCKET_KEY.test(key)
    }
    // Some mappers write the power where the socket count belongs: socket:type2_combo=60 kW.
    return CAR_SOCKET_KEY.test(key) && UNIT.test(value)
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
