import { createTestCharge, FLAT_TARIFF, parseTime } from "__tests__/support/charges"
import { parse } from "csv-parse/sync"
import { formatChargesCsv } from "utils/formatChargesCsv"

const PRICE = { tariff: FLAT_TARIFF, averagePerKwh: 0.28, isElsewhere: false }

const formatCsv = ({ fields = {}, locationName = "Home", distance = "km", separators = { decimal: ".", list: "," } } = {}) => {
    const charge = createTestCharge("01-07 23:30", "03:30", { price: PRICE, odometerKm: 16_093, ...fields })

    return formatChargesCsv([{ charge, carName: "Björn 🐻", capacityKwh: 79, locationName }], { distance }, separators)
}

const readRow = (options?) => parse(formatCsv(options), { bom: true, columns: true })[0]

test("writes a charge without its coordinates", () => {
    expect(readRow()).toEqual({
        Start: "2027-01-07 23:30",
        End: "2027-01-08 03:30",
        Car: "Björn 🐻",
        Place: "Home",
        "Start level (%)": "38",
        "End level (%)": "80",
        "Energy (kWh)": "36.87",
        Cost: "10.32",
        Currency: "GBP",
        "Odometer (km)": "16093",
        "Start accuracy": "entered",
        "End accuracy": "entered",
        "Start level accuracy": "reported",
        "End level accuracy": "reported",
        "Energy accuracy": "estimated",
        "Cost accuracy": "estimated"
    })
})

test("starts with a byte order mark", () => {
    expect(formatCsv()).toMatch(/^\uFEFF"Start"/)
})

test("uses a region's decimal comma and semicolon", () => {
    expect(formatCsv({ separators: { decimal: ",", list: ";" } })).toContain('"36,87";"10,32";"GBP"')
})

test("writes the odometer in the owner's unit", () => {
    expect(readRow({ distance: "mi" })["Odometer (mi)"]).toBe("10000")
})

test("leaves an unknown cost empty", () => {
    expect(readRow({ fields: { price: null } })).toMatchObject({ Cost: "", Currency: "", "Cost accuracy": "" })
})

test("writes an entered cost of zero", () => {
    const enteredCost = { amount: 0, currency: "EUR" }

    expect(readRow({ fields: { enteredCost } })).toMatchObject({ Cost: "0.00", Currency: "EUR", "Cost accuracy": "entered" })
})

test.each([
    [parseTime("01-07 21:00"), "2027-01-07 21:00", "at the earliest"],
    [null, "2027-01-08 01:00", "at the latest"]
])("says which bound a start time is when earliest is %p", (earliest, expectedStart, expectedAccuracy) => {
    const startTime = { accuracy: "bounded", time: parseTime("01:00"), earliest, latest: parseTime("01:00") }

    expect(readRow({ fields: { startTime } })).toMatchObject({ Start: expectedStart, "Start accuracy": expectedAccuracy })
})

test.each(["=1+1", "+44 garage", "-2 deck", "@work", "007", "12-14"])("marks the name %p as text", (locationName) => {
    expect(readRow({ locationName }).Place).toBe(`'${locationName}`)
})

test.each(['Mum\'s, "the barn"', "A;B", "12 High Street", "東京"])("keeps the name %p", (locationName) => {
    expect(readRow({ locationName }).Place).toBe(locationName)
})
