import { Units } from "models/units"
import { i18n, translate } from "utils/i18n"

/** Shown for a reading that the car has not reported. */
export const UNKNOWN_VALUE = "–"

const KM_PER_MILE = 1.609344
const PRESSURE_FORMATS = {
    bar: { kpaPerUnit: 100, decimalCount: 1 },
    psi: { kpaPerUnit: 6.894757, decimalCount: 0 },
    kPa: { kpaPerUnit: 1, decimalCount: 0 }
}

/** A reading split for display as a large value with a smaller unit. */
export interface Figure {
    value: string
    unit: string
}

const formatInteger = (value: number): string => i18n.numberToDelimited(Math.round(value))

const createFigure = (value: number | null, unit: string): Figure =>
    value === null ? { value: UNKNOWN_VALUE, unit: "" } : { value: formatInteger(value), unit }

export const joinFigure = ({ value, unit }: Figure): string => `${value} ${unit}`.trim()

export const getPercentFigure = (percent: number | null): Figure => createFigure(percent, "%")

export const getCurrentFigure = (amps: number | null): Figure => createFigure(amps, "A")

export const getEnergyFigure = (kwh: number | null): Figure => createFigure(kwh, "kWh")

export const getTemperatureFigure = (celsius: number | null, { temperature }: Units): Figure =>
    createFigure(celsius !== null && temperature === "fahrenheit" ? celsius * 1.8 + 32 : celsius, translate(`Unit_${temperature}`))

export const formatPercent = (percent: number | null): string => {
    const { value, unit } = getPercentFigure(percent)

    return value + unit
}

export const formatTemperature = (celsius: number | null, units: Units): string => joinFigure(getTemperatureFigure(celsius, units))

export const formatCurrent = (amps: number | null): string => joinFigure(getCurrentFigure(amps))

/** Keeps one decimal below 10 kW, where 3.7 and 7.4 kW chargers are. */
export const roundPowerKw = (kw: number): number => Number(kw.toFixed(kw < 10 ? 1 : 0))

export const formatPower = (kw: number | null): string => (kw === null ? UNKNOWN_VALUE : `${roundPowerKw(kw)} kW`)

export const convertDistance = (km: number, { distance }: Units): number => (distance === "mi" ? km / KM_PER_MILE : km)

export const getDistanceFigure = (km: number | null, units: Units): Figure =>
    createFigure(km === null ? null : convertDistance(km, units), units.distance)

export const formatDistance = (km: number | null, units: Units): string => joinFigure(getDistanceFigure(km, units))

export const formatConsumption = (kwhPer100Km: number, units: Units): string =>
    `${(kwhPer100Km / convertDistance(1, units)).toFixed(1)} kWh/100\u00a0${units.distance}`

/** Formats the distance to a nearby site: "450 m", "1.2 km" or "0.3 mi". */
export const formatShortDistance = (metres: number, units: Units): string => {
    const roundedMetres = Math.round(metres / 10) * 10

    return units.distance === "km" && roundedMetres < 1000
        ? `${roundedMetres} m`
        : `${convertDistance(metres / 1000, units).toFixed(1)} ${units.distance}`
}

export const formatPressure = (kpa: number | null, { pressure }: Units): string => {
    const { kpaPerUnit, decimalCount } = PRESSURE_FORMATS[pressure]

    return kpa === null ? UNKNOWN_VALUE : `${(kpa / kpaPerUnit).toFixed(decimalCount)} ${pressure}`
}
