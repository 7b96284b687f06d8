const MIN_PLAUSIBLE_KW = 1.4
const MAX_PLAUSIBLE_KW = 1500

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

export const findMaxPowerKw = (powersKw: (number | null)[]): number | null =>
    powersKw.reduce<number>((maxKw, powerKw) => Math.max(maxKw, powerKw ?? 0), 0) || null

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

// A large file repeats a few values many times.
const powersKwByValue = new Map<string, number[]>()

/** Returns the highest plausible power in a tag's `value`. */
export const parsePowerKw = (value: string): number | null => {
    const powersKw = powersKwByValue.get(value) ?? parsePowersKw(value)
    powersKwByValue.set(value, powersKw)
    return findMaxPowerKw(powersKw)
}
