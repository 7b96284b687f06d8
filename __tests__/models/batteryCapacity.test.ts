import { getUsableCapacityKwh } from "models/batteryCapacity"

test.each([
    { modelName: "Polestar 2", batteryCapacityKwh: 82, expected: 79 },
    { modelName: "Polestar 2", batteryCapacityKwh: 69, expected: 66 },
    { modelName: "Polestar 4", batteryCapacityKwh: 101.7, expected: 94 },
    { modelName: "Polestar 3", batteryCapacityKwh: null, expected: 107 },
    { modelName: "Polestar 7", batteryCapacityKwh: null, expected: null }
])("a $modelName that reports $batteryCapacityKwh kWh has $expected kWh usable", ({ expected, ...car }) => {
    expect(getUsableCapacityKwh(car)).toBe(expected)
})
