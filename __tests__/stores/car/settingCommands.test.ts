import { addUtcOffset, NIGHT_SCHEDULE, SUNDAY_TIMER, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { advanceTime, startSignedIn } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"
import { COMMAND_TIMEOUT_MS } from "models/command"
import { SECOND_MS } from "models/time"

const runOnOfflineCar = async (action) => {
    const { api, car } = await startSignedIn()

    api.reportReadings(CAR_A.vin, { climateTimers: [SUNDAY_TIMER], chargeState: "connected", isChargeScheduled: true })
    api.getCar(CAR_A.vin).setOnline(false)
    await car.actionStore.requestAction(action)
    await advanceTime(COMMAND_TIMEOUT_MS + SECOND_MS)

    return car.commandStore.latestCommand
}

test.each([
    { type: "setChargeSchedule", params: addUtcOffset(NIGHT_SCHEDULE) },
    { type: "setCurrentLimit", params: { amps: 13 } },
    { type: "saveClimateTimer", params: addUtcOffset(WORKDAY_VALUES) },
    { type: "deleteClimateTimer", params: { timerId: SUNDAY_TIMER.timerId } }
])("$type waits for an offline car", async (action) => {
    expect(await runOnOfflineCar(action)).toMatchObject({ status: "waiting" })
})

test("Charge now is not confirmed when only the cloud has accepted it", async () => {
    expect(await runOnOfflineCar({ type: "chargeNow" })).toMatchObject({ status: "timedOut" })
})
