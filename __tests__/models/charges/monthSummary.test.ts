import { createTestCharge } from "__tests__/support/charges"
import { summarizeMonth } from "models/charges/monthSummary"

const createCharge = (odometerKm, amount, currency = "GBP") => ({
    ...createTestCharge(),
    odometerKm,
    enteredCost: amount === null ? null : { amount, currency }
})

test("totals each currency separately, the commonest first", () => {
    const { costs } = summarizeMonth([createCharge(0, 400, "SEK"), createCharge(0, 3), createCharge(0, 4)], [], 94)

    expect(costs).toEqual([
        { amount: 7, currency: "GBP" },
        { amount: 400, currency: "SEK" }
    ])
})

test("counts the charges without a price", () => {
    expect(summarizeMonth([createCharge(0, 3), createCharge(0, null)], [], 94).unpricedCount).toBe(1)
})

test("measures the distance from the previous month's last charge", () => {
    const summary = summarizeMonth([createCharge(1200, 4), createCharge(1500, 6)], [createCharge(800, 9), createCharge(1000, 9)], 94)

    expect(summary).toMatchObject({ distanceKm: 500, costPerKm: { amount: 0.02 } })
})

test("leaves the first charge ever out of the cost per distance, because its distance is unknown", () => {
    expect(summarizeMonth([createCharge(1200, 4), createCharge(1500, 6)], [], 94).costPerKm.amount).toBe(0.02)
})

test.each([
    ["a charge without a price", createCharge(1200, null)],
    ["two currencies", createCharge(1200, 4, "EUR")]
])("gives no cost per distance with %s", (_title, charge) => {
    expect(summarizeMonth([charge, createCharge(1500, 6)], [createCharge(1000, 9)], 94).costPerKm).toBeNull()
})

test("gives a month without charges no distance", () => {
    expect(summarizeMonth([], [createCharge(1000, 9)], 94).distanceKm).toBeNull()
})
