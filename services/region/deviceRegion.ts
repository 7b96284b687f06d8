import { getCountry, getCurrencies, getNumberFormatSettings, getTemperatureUnit, uses24HourClock, usesMetricSystem } from "react-native-localize"
import { Region } from "services/region/Region"

/** These write a decimal point, yet separate lists with a semicolon. */
const SEMICOLON_COUNTRIES = ["CH", "LI"]

export const deviceRegion: Region = {
    getDefaultUnits: () => {
        // The system counts the UK as metric, but its drivers use miles and psi.
        const usesImperialUnits = !usesMetricSystem() || getCountry() === "GB"

        return {
            distance: usesImperialUnits ? "mi" : "km",
            pressure: usesImperialUnits ? "psi" : "bar",
            temperature: getTemperatureUnit(),
            clock: uses24HourClock() ? "24h" : "12h"
        }
    },
    getDefaultCurrency: () => getCurrencies()[0] ?? "USD",
    getSeparators: () => {
        const decimal = getNumberFormatSettings().decimalSeparator === "," ? "," : "."

        return { decimal, list: decimal === "," || SEMICOLON_COUNTRIES.includes(getCountry()) ? ";" : "," }
    }
}
