import { createTestCharge, FLAT_TARIFF, HOME } from "__tests__/support/charges"
import { applyPricing, calculateCost, calculateEnergyKwh } from "models/charges/chargeCost"

const POLESTAR_4_KWH = 94
const PRICING = { locations: [HOME], elsewhereTariff: { ...FLAT_TARIFF, pricePerKwh: 0.79 } }

const calculateAmount = (charge) => calculateCost(applyPricing(charge, PRICING), POLESTAR_4_KWH)?.amount

test("38% to 80% of 94 kWh draws 43.9 kWh at home", () => {
    expect(calculateEnergyKwh(createTestCharge(), POLESTAR_4_KWH)).toBeCloseTo(43.9, 1)
})

test("the same rise draws 41.6 kWh at a rapid charger", () => {
    expect(calculateEnergyKwh({ ...createTestCharge(), isRapid: true }, POLESTAR_4_KWH)).toBeCloseTo(41.6, 1)
})

test.each([
    ["off-peak throughout, across midnight", "01-07 23:30", "01-08 03:30", 3.07],
    ["a quarter of its time at the standard price", "01-07 22:30", "01-08 02:30", 5.37],
    ["the same across a month's end", "01-31 22:30", "02-01 02:30", 5.37],
    ["a start after midnight, inside the previous day's window", "01-08 02:30", "01-08 06:30", 5.37],
    ["1.5 of 6 hours after the window, when the clocks go forward", "03-28 00:00", "03-28 07:00", 5.37],
    ["2 of 8 hours after the window, when the clocks go back", "10-31 00:30", "10-31 07:30", 5.37],
    ["the standard price throughout", "01-08 10:00", "01-08 14:00", 12.28]
])("costs a charge with %s", (_title, start, end, expectedAmount) => {
    expect(calculateAmount(createTestCharge(start, end))).toBe(expectedAmount)
})

test("a charge without a charging time is all at the standard price", () => {
    expect(calculateAmount({ ...createTestCharge(), chargingPeriods: [] })).toBe(12.28)
})

test("a typed cost stands, even of 0", () => {
    expect(calculateAmount({ ...createTestCharge(), enteredCost: { amount: 0, currency: "EUR" } })).toBe(0)
})

test("without a price the cost is unknown", () => {
    expect(calculateCost(createTestCharge(), POLESTAR_4_KWH)).toBeNull()
})

test("without a capacity the cost is unknown", () => {
    expect(calculateCost(applyPricing(createTestCharge(), PRICING), null)).toBeNull()
})

test("a saved location without a price does not take the price for everywhere else", () => {
    expect(applyPricing(createTestCharge(), { ...PRICING, locations: [{ ...HOME, tariff: null }] }).price).toBeNull()
})

test("a slow charge without a position has no price, because it may have been at home", () => {
    expect(applyPricing({ ...createTestCharge(), position: null }, PRICING).price).toBeNull()
})

test("a rapid charge without a position has the price for everywhere else", () => {
    expect(applyPricing({ ...createTestCharge(), position: null, isRapid: true }, PRICING).price.averagePerKwh).toBe(0.79)
})
