import { Charge, ChargeLevel, ChargeTime } from "models/charges/charge"
import { calculateCost, calculateEnergyKwh } from "models/charges/chargeCost"
import { getCurrencyDetails } from "models/money"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import Papa from "papaparse"
import { convertDistance } from "utils/formatMeasurement"
import { i18n, translate } from "utils/i18n"

/** What a spreadsheet would run as a formula ("=1+1"), or turn into a number ("007") or a date ("12-14"). */
const CONVERTIBLE_TEXT_PATTERN = /^[=+\-@\t\r]|^0\d+$|^\d+([-/:]\d+)+$/

const COLUMNS = [
    "start",
    "end",
    "car",
    "location",
    "startLevel",
    "endLevel",
    "energy",
    "cost",
    "currency",
    "odometer",
    "startAccuracy",
    "endAccuracy",
    "startLevelAccuracy",
    "endLevelAccuracy",
    "energyAccuracy",
    "costAccuracy"
] as const

/** `null` is an empty cell. */
type Cells = Record<(typeof COLUMNS)[number], string | null>

/** The characters between a number's whole part and its decimals, and between the cells of a row. */
export interface Separators {
    decimal: "." | ","
    list: "," | ";"
}

export interface ChargeCsvRow {
    charge: Charge
    carName: string
    capacityKwh: number | null
    locationName: string | null
}

const formatTime = (time: EpochMs): string => i18n.strftime(new Date(time), "%Y-%m-%d %H:%M")

/** A bounded time is written as `outerBound` or, if that is unknown, as its other bound. */
const describeTime = (time: ChargeTime, outerBound: "earliest" | "latest"): { text: string; accuracy: string } => {
    if (time.accuracy !== "bounded") {
        return { text: formatTime(time.time), accuracy: translate(`CsvAccuracy_${time.accuracy}`) }
    }

    const innerBound = outerBound === "earliest" ? "latest" : "earliest"
    const bound = time[outerBound] === null ? innerBound : outerBound

    return { text: formatTime(time[bound] ?? time.time), accuracy: translate(`CsvAccuracy_${bound}`) }
}

const describeLevelAccuracy = ({ accuracy }: ChargeLevel, bound: "atMost" | "atLeast"): string =>
    translate(`CsvAccuracy_${accuracy === "bounded" ? bound : accuracy}`)

const createCells = ({ charge, carName, capacityKwh, locationName }: ChargeCsvRow, units: Units, separators: Separators): Cells => {
    const formatNumber = (value: number, decimalCount = 0): string => value.toFixed(decimalCount).replace(".", separators.decimal)
    const start = describeTime(charge.startTime, "earliest")
    const end = describeTime(charge.endTime, "latest")
    const energyKwh = calculateEnergyKwh(charge, capacityKwh)
    const cost = calculateCost(charge, capacityKwh)

    return {
        start: start.text,
        end: end.text,
        car: carName,
        location: locationName,
        startLevel: formatNumber(charge.startLevel.pct),
        endLevel: formatNumber(charge.endLevel.pct),
        energy: energyKwh === null ? null : formatNumber(energyKwh, 2),
        cost: cost && formatNumber(cost.amount, getCurrencyDetails(cost.currency).decimalCount),
        currency: cost && cost.currency,
        odometer: charge.odometerKm === null ? null : formatNumber(convertDistance(charge.odometerKm, units)),
        startAccuracy: start.accuracy,
        endAccuracy: end.accuracy,
        startLevelAccuracy: describeLevelAccuracy(charge.startLevel, "atMost"),
        endLevelAccuracy: describeLevelAccuracy(charge.endLevel, "atLeast"),
        energyAccuracy: energyKwh === null ? null : translate("CsvAccuracy_estimated"),
        costAccuracy: cost && translate(charge.enteredCost ? "CsvAccuracy_entered" : "CsvAccuracy_estimated")
    }
}

/** Starts with a byte order mark, without which Excel does not read UTF-8. */
export const formatChargesCsv = (rows: ChargeCsvRow[], units: Units, separators: Separators): string => {
    const header = COLUMNS.map((column) => translate(`CsvColumn_${column}`, { distanceUnit: units.distance }))
    const body = rows.map((row) => createCells(row, units, separators)).map((cells) => COLUMNS.map((column) => cells[column]))

    // Quotes keep a name in one cell whichever separator the spreadsheet assumes.
    return (
        Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...body], { delimiter: separators.list, quotes: true, escapeFormulae: CONVERTIBLE_TEXT_PATTERN })
    )
}
