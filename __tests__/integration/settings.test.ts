import { addUtcOffset, WORKDAY_VALUES, SUNDAY_TIMER } from "__tests__/support/carSettings"
import { openCar, runAction, waitUntil } from "__tests__/support/connectedApp"
import { TEST_VINS } from "dev/testLogins"
import { createDailyTime } from "models/dailyTime"

/** A window that opens in about six hours. */
const createLaterSchedule = () => {
    const hour = new Date().getUTCHours()

    return { isOn: true, start: createDailyTime((hour + 6) % 24, 0), stop: createDailyTime((hour + 12) % 24, 0), utcOffsetMinutes: 0 }
}

test("a schedule holds the charge, and Charge now starts it", async () => {
    const app = await openCar(TEST_VINS.charging, { isLive: true })

    expect(await runAction(app, { type: "setChargeSchedule", params: createLaterSchedule() })).toMatchObject({ status: "confirmed" })
    await waitUntil(() => app.state.isChargeScheduled)

    expect(await runAction(app, { type: "chargeNow" })).toMatchObject({ status: "confirmed" })
    expect(app.state.chargeState).toBe("charging")
})

test("adding a timer keeps one that was made in the car since the last read", async () => {
    const app = await openCar(TEST_VINS.parked)

    await app.car.syncStore.readGroups(["climateTimers"])
    app.control.updateCar(app.vin, { climateTimers: [SUNDAY_TIMER] })

    expect(await runAction(app, { type: "saveClimateTimer", params: addUtcOffset(WORKDAY_VALUES) })).toMatchObject({ status: "confirmed" })
    expect(app.state.climateTimers).toMatchObject([SUNDAY_TIMER, WORKDAY_VALUES])
})
