import { addUtcOffset, NIGHT_SCHEDULE } from "__tests__/support/carSettings"
import { CAR_A_DEFINITION, DEFAULT_READINGS } from "dev/car/fixtures"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { HOUR_MS, MINUTE_MS } from "models/time"

const CHARGING = { chargeState: "charging", batteryPct: 38, targetPct: 80 }
const WAITING = { chargeState: "connected", isChargeScheduled: true }

/** Starts on a Friday at 21:00, UTC+1. */
const createCar = (readings, schedule = NIGHT_SCHEDULE) => {
    let now = Date.parse("2027-01-08T20:00:00Z")
    const car = new SimulatedCar({ ...CAR_A_DEFINITION, readings: { ...DEFAULT_READINGS, ...readings } }, () => now)
    const advanceTime = (elapsedMs) => {
        now += elapsedMs
        car.advanceTime(elapsedMs)
    }

    car.applyCommand({ type: "setChargeSchedule", params: addUtcOffset(schedule) })

    return { car, advanceTime }
}

describe("charge schedule", () => {
    it.each([
        ["23:29", 149, { ...WAITING, batteryPct: 38 }],
        ["23:30", 150, { chargeState: "charging", isChargeScheduled: false }],
        ["07:00", 600, { chargeState: "done", batteryPct: 80 }]
    ])("at %s, after %i minutes, the car reports %j", (_time, minutes, expected) => {
        const { car, advanceTime } = createCar(CHARGING)

        advanceTime(minutes * MINUTE_MS)

        expect(car.readings).toMatchObject(expected)
    })

    it("reports a window that is too short for the limit", () => {
        expect(createCar(CHARGING, { ...NIGHT_SCHEDULE, stop: "00:30" }).car.readings.isScheduleTooShort).toBe(true)
    })

    it("does not hold a DC charge", () => {
        expect(createCar({ ...CHARGING, chargingType: "dc" }).car.readings.chargeState).toBe("charging")
    })

    it("keeps charging outside the window after Charge now", () => {
        const { car, advanceTime } = createCar(CHARGING)

        car.applyCommand({ type: "chargeNow" })
        advanceTime(HOUR_MS)

        expect(car.readings).toMatchObject({ chargeState: "charging", batteryPct: expect.closeTo(52, 0) })
    })

    it("holds the next charge after Charge now and an unplug", () => {
        const { car, advanceTime } = createCar(CHARGING)

        car.applyCommand({ type: "chargeNow" })
        car.reportReadings({ chargeState: "disconnected" })
        car.reportReadings(CHARGING)
        advanceTime(MINUTE_MS)

        expect(car.readings).toMatchObject(WAITING)
    })
})

test.each([
    ["Friday", 29, 5, { climateOn: false, climateTimers: [{ isOn: true }] }],
    ["Friday", 42, 5, { climateOn: true, climateMinutesLeft: 18 }],
    ["Friday", 60, 5, { climateOn: false, climateTimers: [{ isOn: false }] }],
    ["Saturday", 42, 6, { climateOn: false }]
])("with a one-off timer for %s at 22:00, the climate follows it after %i minutes", (_day, minutes, weekday, expected) => {
    const { car, advanceTime } = createCar()

    car.applyCommand({ type: "saveClimateTimer", params: addUtcOffset({ readyAt: "22:00", weekdays: [weekday], isRepeating: false, isOn: true }) })
    advanceTime(minutes * MINUTE_MS)

    expect(car.readings).toMatchObject(expected)
})
