import { createTyres } from "__tests__/support/carState"
import { getFlaggedWheels } from "models/tyres"

test.each(["low", "veryLow", "high", "unknown"] as const)("the warning %s flags only its wheel", (warning) => {
    expect(getFlaggedWheels(createTyres("rl", warning))).toEqual(["rl"])
})

test("a car without tyre data has no flagged wheel", () => {
    expect(getFlaggedWheels(null)).toEqual([])
})
