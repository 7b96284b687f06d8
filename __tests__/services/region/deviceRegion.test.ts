import { getCountry, getNumberFormatSettings, uses24HourClock, usesMetricSystem } from "react-native-localize"
import { deviceRegion } from "services/region/deviceRegion"

jest.mock("react-native-localize", () => ({
    getCountry: jest.fn(),
    getNumberFormatSettings: jest.fn(),
    getTemperatureUnit: jest.fn(),
    uses24HourClock: jest.fn(),
    usesMetricSystem: jest.fn()
}))

test.each([
    { country: "SE", isMetric: true, distance: "km", pressure: "bar" },
    { country: "GB", isMetric: true, distance: "mi", pressure: "psi" },
    { country: "US", isMetric: false, distance: "mi", pressure: "psi" }
])("uses $distance and $pressure in $country", ({ country, isMetric, distance, pressure }) => {
    getCountry.mockReturnValue(country)
    usesMetricSystem.mockReturnValue(isMetric)

    expect(deviceRegion.getDefaultUnits()).toMatchObject({ distance, pressure })
})

test.each([
    [true, "24h"],
    [false, "12h"]
])("maps uses24HourClock %s to %s", (is24Hour, expectedClock) => {
    uses24HourClock.mockReturnValue(is24Hour)

    expect(deviceRegion.getDefaultUnits().clock).toBe(expectedClock)
})

test.each([
    { country: "GB", decimal: ".", list: "," },
    { country: "SE", decimal: ",", list: ";" },
    { country: "CH", decimal: ".", list: ";" }
])("separates cells with $list in $country", ({ country, decimal, list }) => {
    getCountry.mockReturnValue(country)
    getNumberFormatSettings.mockReturnValue({ decimalSeparator: decimal })

    expect(deviceRegion.getSeparators()).toEqual({ decimal, list })
})
