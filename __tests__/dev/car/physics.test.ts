import { DEFAULT_READINGS } from "dev/car/fixtures"
import { advanceReadings, LOOP_START } from "dev/car/physics"
import { HOUR_MS, MINUTE_MS } from "models/time"

const CHARGING_READINGS = { ...DEFAULT_READINGS, chargeState: "charging", batteryPct: 64, targetPct: 80, minutesToTarget: 69 }

describe("advanceReadings", () => {
    it("changes nothing in a parked car", () => {
        expect(advanceReadings(DEFAULT_READINGS, HOUR_MS)).toEqual({})
    })

    it("reduces the charging estimate by the elapsed time", () => {
        expect(advanceReadings(CHARGING_READINGS, 20 * MINUTE_MS)).toMatchObject({ chargeState: "charging", minutesToTarget: 49 })
    })

    it("ends the charge at the limit", () => {
        expect(advanceReadings(CHARGING_READINGS, 2 * HOUR_MS)).toMatchObject({ chargeState: "done", batteryPct: 80 })
    })

    it.each([MINUTE_MS, 100 * HOUR_MS])("moves a driving car to a position near its start after %i ms", (elapsedMs) => {
        const { lat, lon } = advanceReadings({ ...DEFAULT_READINGS, ...LOOP_START, isDriving: true }, elapsedMs)
        const distanceDegrees = Math.hypot(lat - LOOP_START.lat, lon - LOOP_START.lon)

        expect(distanceDegrees).toBeGreaterThan(0.001)
        expect(distanceDegrees).toBeLessThan(0.05)
    })

    it("heats the cabin up to the requested temperature", () => {
        expect(advanceReadings({ ...DEFAULT_READINGS, climateOn: true, requestedTempC: 26 }, HOUR_MS)).toEqual({ cabinTempC: 26 })
    })
})
