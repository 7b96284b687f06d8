import { createTestCharge, listLevels } from "__tests__/support/charges"
import { applyCorrection } from "models/charges/chargeChanges"
import { mergeCharges } from "models/charges/mergeCharges"

const NO_CHANGE = { addedCharges: [], updatedCharges: [], conflictCount: 0 }
const NIGHT_CHARGE = createTestCharge("01-07 23:30", "03:30")

const createLevels = (startPct, endPct, endAccuracy = "known") => ({
    startLevel: { accuracy: "known", pct: startPct },
    endLevel: { accuracy: endAccuracy, pct: endPct }
})

const enterCost = (charge, amount, correctedAt) => ({ ...charge, enteredCost: amount && { amount, currency: "GBP" }, correctedAt })

describe("duplicates", () => {
    test("skips a charge that another phone recorded under another id", () => {
        const imported = createTestCharge("01-07 23:50", "04:10", createLevels(41, 80))

        expect(mergeCharges([NIGHT_CHARGE], [imported])).toEqual(NO_CHANGE)
    })

    test("skips a charge that another phone filed under the next month", () => {
        const stored = createTestCharge("2026-12-31 23:30", "01-01 03:30")

        expect(mergeCharges([stored], [createTestCharge("01-01 00:05", "01-01 03:30")])).toEqual(NO_CHANGE)
    })

    test("uses the odometer when two long periods barely overlap", () => {
        const stored = createTestCharge("01-03 12:00", "01-05 07:00", { odometerKm: 1000 })

        expect(mergeCharges([stored], [createTestCharge("01-04 21:00", "01-07 07:00", { odometerKm: 1000 })])).toEqual(NO_CHANGE)
    })

    test("adds the next day's charge with the same levels", () => {
        const imported = createTestCharge("01-06 21:00", "01-07 21:00")

        expect(mergeCharges([createTestCharge("01-05 21:00", "01-06 21:00")], [imported]).addedCharges).toEqual([imported])
    })

    test("skips charges that a stored estimate over several days already covers", () => {
        const nights = [createTestCharge("01-04 00:00", "01-04 04:00"), createTestCharge("01-06 00:00", "01-06 04:00")]

        expect(mergeCharges([createTestCharge("01-03 12:00", "01-07 12:00")], nights)).toEqual(NO_CHANGE)
    })

    test("skips an estimate whose period holds a stored charge at other levels", () => {
        const estimate = createTestCharge("01-07 12:00", "01-08 12:00", createLevels(5, 40, "estimated"))

        expect(mergeCharges([NIGHT_CHARGE], [estimate])).toEqual(NO_CHANGE)
    })

    test("adds an estimate that ends where a stored charge starts", () => {
        const estimate = createTestCharge("01-07 12:00", "01-07 23:30", createLevels(5, 40, "estimated"))

        expect(mergeCharges([NIGHT_CHARGE], [estimate]).addedCharges).toEqual([estimate])
    })

    test("adds an old phone's last estimate, which ends minutes after the new phone's first reading", () => {
        const estimate = enterCost(createTestCharge("01-07 07:00", "01-07 23:35", createLevels(20, 80, "estimated")), 35, 1)

        expect(mergeCharges([NIGHT_CHARGE], [estimate])).toEqual({ ...NO_CHANGE, addedCharges: [estimate] })
    })

    test("adds an old phone's last charge, which ends minutes after the new phone's first estimate starts", () => {
        const estimate = createTestCharge("03:25", "21:00", createLevels(20, 80, "estimated"))

        expect(mergeCharges([estimate], [NIGHT_CHARGE]).addedCharges).toEqual([NIGHT_CHARGE])
    })

    test("adds a charge that the file repeats once", () => {
        expect(mergeCharges([], [NIGHT_CHARGE, { ...NIGHT_CHARGE }]).addedCharges).toHaveLength(1)
    })

    test("completes a charge whose end only the other phone saw", () => {
        const stored = createTestCharge("01-07 23:25", "01:00", createLevels(38, 55, "bounded"))

        expect(listLevels(mergeCharges([stored], [NIGHT_CHARGE]).updatedCharges)).toEqual(["38 to 80"])
    })
})

describe("an earlier charge to which the other phone gave the stored id", () => {
    const earlierCharge = createTestCharge("01-07 10:00", "01-07 14:00", { id: NIGHT_CHARGE.id })

    test("is added, and the duplicate of the stored charge is not", () => {
        const { addedCharges } = mergeCharges([NIGHT_CHARGE], [earlierCharge, createTestCharge("01-07 23:35", "03:30")])

        expect(addedCharges).toEqual([{ ...earlierCharge, id: expect.not.stringMatching(`^${NIGHT_CHARGE.id}$`) }])
    })

    test("is not added again by a second restore", () => {
        const { addedCharges } = mergeCharges([NIGHT_CHARGE], [earlierCharge])

        expect(mergeCharges([NIGHT_CHARGE, ...addedCharges], [earlierCharge])).toEqual(NO_CHANGE)
    })
})

describe("corrections", () => {
    test("keeps and reports a correction that is later than the imported one", () => {
        expect(mergeCharges([enterCost(NIGHT_CHARGE, 12, 2)], [enterCost(NIGHT_CHARGE, 9, 1)])).toEqual({ ...NO_CHANGE, conflictCount: 1 })
    })

    test("does not bring back a cost that was cleared later", () => {
        expect(mergeCharges([enterCost(NIGHT_CHARGE, null, 2)], [enterCost(NIGHT_CHARGE, 9, 1)]).updatedCharges).toEqual([])
    })

    test("adds a later imported correction to the stored one", () => {
        const stored = { ...applyCorrection(NIGHT_CHARGE, { startPct: 30 }), correctedAt: 1 }

        expect(mergeCharges([stored], [enterCost(NIGHT_CHARGE, 9, 2)]).updatedCharges).toEqual([enterCost(stored, 9, 2)])
    })

    test("does not give a whole charge the cost of one part", () => {
        const firstPart = enterCost(createTestCharge("01-07 23:35", "01:00", createLevels(38, 55)), 3, 1)
        const secondPart = createTestCharge("01:30", "03:30", createLevels(55, 80))

        expect(mergeCharges([NIGHT_CHARGE], [firstPart, secondPart])).toEqual({ ...NO_CHANGE, conflictCount: 1 })
    })
})
