import { createObservation } from "__tests__/support/charges"
import fc from "fast-check"
import { buildCharges, dropSettledObservations } from "models/charges/buildCharges"
import { detectedChargeSchema } from "models/charges/charge"
import { MINUTE_MS } from "models/time"

describe("any observations", () => {
    const stepArbitrary = fc.record({
        minutes: fc.constantFrom(1, 5, 30, 600, 3000),
        distanceKm: fc.constantFrom(0, 0, 0, 3, 80),
        changePct: fc.constantFrom(-20, -2, 0, 1, 2, 5, 30),
        hasOdometer: fc.boolean(),
        remainingMinutes: fc.constantFrom(null, 10, 300),
        status: fc.constantFrom("driving", "unplugged", "connected", "charging", "done")
    })

    const assertProperty = (checkObservations) =>
        fc.assert(
            fc.property(fc.array(stepArbitrary, { minLength: 8, maxLength: 25 }), (steps) => {
                let { time, batteryPct, odometerKm } = createObservation("10:00", 50, "unplugged")

                checkObservations(
                    steps.map(({ minutes, distanceKm, changePct, hasOdometer, remainingMinutes, status }) => {
                        time += minutes * MINUTE_MS
                        odometerKm += distanceKm
                        batteryPct = Math.min(100, Math.max(0, batteryPct + changePct))
                        const completeAt = status === "charging" && remainingMinutes ? time + remainingMinutes * MINUTE_MS : null
                        const position = { lat: odometerKm / 150, lon: 0 }

                        return createObservation("10:00", batteryPct, status, {
                            time,
                            completeAt,
                            position,
                            odometerKm: hasOdometer ? odometerKm : null
                        })
                    })
                )
            }),
            { numRuns: 300 }
        )

    test("give charges that can be stored, and that end after they start", () => {
        assertProperty((observations) => {
            for (const charge of buildCharges(observations)) {
                expect(detectedChargeSchema.parse(charge).endTime.time).toBeGreaterThanOrEqual(charge.startTime.time)
            }
        })
    })

    test("give each charge its own id", () => {
        assertProperty((observations) => {
            const ids = buildCharges(observations).map(({ id }) => id)

            expect([...new Set(ids)]).toEqual(ids)
        })
    })

    test("give no new or changed charge once the settled ones are dropped", () => {
        assertProperty((observations) => {
            expect(buildCharges(observations)).toEqual(expect.arrayContaining(buildCharges(dropSettledObservations(observations))))
        })
    })
})
