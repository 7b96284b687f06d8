import {
    formatCurrent,
    formatDistance,
    formatPercent,
    formatPower,
    formatPressure,
    formatShortDistance,
    formatTemperature
} from "utils/formatMeasurement"

const METRIC_UNITS = { distance: "km", pressure: "bar", temperature: "celsius" }

test.each([
    ["0%", formatPercent, 0, {}],
    ["16 A", formatCurrent, 15.8, {}],
    ["7.4 kW", formatPower, 7.36, {}],
    ["7 kW", formatPower, 7, {}],
    ["149 kW", formatPower, 148.6, {}],
    ["18,420 km", formatDistance, 18420, {}],
    ["174 mi", formatDistance, 280, { distance: "mi" }],
    ["450 m", formatShortDistance, 447, {}],
    ["1.0 km", formatShortDistance, 996, {}],
    ["0.3 mi", formatShortDistance, 447, { distance: "mi" }],
    ["2.8 bar", formatPressure, 280, {}],
    ["41 psi", formatPressure, 280, { pressure: "psi" }],
    ["280 kPa", formatPressure, 280, { pressure: "kPa" }],
    ["-12 °C", formatTemperature, -12.2, {}],
    ["0 °C", formatTemperature, -0.4, {}],
    ["79 °F", formatTemperature, 26, { temperature: "fahrenheit" }]
])("formats %s", (expected, formatValue, value, units) => {
    expect(formatValue(value, { ...METRIC_UNITS, ...units })).toBe(expected)
})

test.each([formatCurrent, formatDistance, formatPercent, formatPower, formatPressure, formatTemperature])(
    "%p shows null as a dash",
    (formatValue) => {
        expect(formatValue(null, METRIC_UNITS)).toBe("–")
    }
)
