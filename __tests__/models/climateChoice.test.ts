import { CAR_A } from "dev/fakes/cannedData"
import { NO_HEATING, restrictSettings, stepTemperature } from "models/climateChoice"
import { formatTemperature } from "utils/formatMeasurement"

const FAHRENHEIT = { temperature: "fahrenheit" }

test("a Celsius step is half a degree", () => {
    expect(stepTemperature(22, -1, { temperature: "celsius" })).toBe(21.5)
})

test.each([
    [16, 61, 1],
    [30, 86, -1]
])("Fahrenheit steps from %d °C show each whole degree once", (startTempC, startTempF, direction) => {
    let tempC = startTempC

    for (let stepCount = 1; stepCount <= 25; stepCount++) {
        tempC = stepTemperature(tempC, direction, FAHRENHEIT)

        expect(formatTemperature(tempC, FAHRENHEIT)).toBe(`${startTempF + direction * stepCount} °F`)
        expect(tempC % 0.5).toBe(0)
    }
})

test.each([
    [26, 25],
    [18, 19],
    [21.3, 21.5]
])("a car with a range of 19 to 25 °C gets %d °C as %d °C", (tempC, expected) => {
    const capabilities = { ...CAR_A.capabilities, tempRangeC: { min: 19, max: 25 } }

    expect(restrictSettings({ tempC, ...NO_HEATING }, capabilities).tempC).toBe(expected)
})
