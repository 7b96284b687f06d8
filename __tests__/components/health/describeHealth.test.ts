import { createState } from "__tests__/support/carState"
import { listDistanceFacts, listHealthWarnings, listPassedChecks } from "components/health/describeHealth"

test("only an item that the car reports as healthy is OK", () => {
    const state = createState({ brakeFluidWarning: "none", coolantWarning: null, washerFluidWarning: "low", oilWarning: "none", failedLights: null })

    expect(listPassedChecks(state)).toEqual([{ label: "Brake fluid", value: "OK" }])
})

test.each([
    ["12 V battery is low.", { lowVoltageBatteryWarning: "low" }],
    ["Oil needs a service.", { oilWarning: "serviceRequired" }],
    ["Brake light (left) has failed.", { failedLights: [{ type: "brake", position: "left" }] }],
    ["Fog light has failed.", { failedLights: [{ type: "fog", position: null }] }]
])("warns %j", (expected, readings) => {
    expect(listHealthWarnings(createState(readings))).toEqual([expected])
})

test("a consumption follows its own trip meter, in the owner's unit", () => {
    const state = createState({ manualTripKm: 161, automaticTripKm: 16, automaticTripKwhPer100Km: 20 })

    expect(listDistanceFacts(state, { distance: "mi" })).toEqual([
        { label: "Manual trip", value: "100 mi" },
        { label: "Automatic trip", value: "10 mi" },
        { label: "Consumption", value: "32.2 kWh/100\u00a0mi" }
    ])
})
