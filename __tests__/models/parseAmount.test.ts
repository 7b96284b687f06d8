import { parseAmount } from "models/parseAmount"

test.each(["0.28", "0,28", ".28", ",28", "£0.28", "£.28", " £ 0.28 ", "0.28 GBP", "0.280", "28p", "28 P", "28p/kWh", "£0.28 per kWh", "０．２８"])(
    "reads the price %j",
    (text) => {
        expect(parseAmount(text, "price", "GBP")).toEqual({ amount: 0.28 })
    }
)

test.each([
    ["24.86p", "price", "GBP", 0.2486],
    ["0", "price", "GBP", 0],
    ["0,285 €", "price", "EUR", 0.285],
    ["1,234", "price", "SEK", 1.234],
    ["kr. 2,50", "price", "DKK", 2.5],
    ["2,50 kr.", "price", "DKK", 2.5],
    ["85 øre", "price", "NOK", 0.85],
    ["28p kWh", "price", "GBP", 0.28],
    ["2,50:-/kWh", "price", "SEK", 2.5],
    ["kr 150,-", "cost", "NOK", 150],
    ["12.", "cost", "GBP", 12],
    ["1\u00a0234,50 kr", "cost", "SEK", 1234.5],
    ["1.234,50", "cost", "DKK", 1234.5],
    ["1,234.50", "cost", "NOK", 1234.5],
    ["25,000", "cost", "KRW", 25000]
])("reads %j as a %s in %s", (text, kind, currency, amount) => {
    expect(parseAmount(text, kind, currency)).toEqual({ amount })
})

test("reads blank text as no amount", () => {
    expect(parseAmount("  ", "price", "GBP")).toEqual({ amount: null })
})

test.each([
    ["28", "price", "tooHigh"],
    ["4076", "cost", "tooHigh"],
    ["1,234", "cost", "ambiguous"],
    ["0.28p", "price", "ambiguous"],
    ["£28p", "price", "ambiguous"],
    ["-0.28", "price", "negative"],
    ["€0.28", "price", "otherCurrency"],
    ["0.2.8", "price", "notANumber"],
    ["0 28", "price", "notANumber"],
    ["1e2", "cost", "notANumber"],
    ["0.79/kWh", "cost", "notANumber"],
    ["free", "cost", "notANumber"],
    ["£", "cost", "notANumber"]
])("rejects %j as a %s: %s", (text, kind, error) => {
    expect(parseAmount(text, kind, "GBP")).toEqual({ error })
})
