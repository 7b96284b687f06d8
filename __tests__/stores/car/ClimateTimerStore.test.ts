import { SUNDAY_TIMER, WORKDAY_TIMER, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { advanceTime, startSignedIn } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"

const OUTCOME_DELAY_MS = 10_000
const SATURDAY = 6

const startWithTimers = async (climateTimers) => {
    const app = await startSignedIn()

    app.api.reportReadings(CAR_A.vin, { climateTimers })
    await app.car.syncStore.readGroups(["climateTimers"])
    await advanceTime(1000)

    return { ...app, timerStore: app.car.climateTimerStore }
}

test.each([
    [
        "add",
        ({ actionStore, climateTimerStore }) => actionStore.requestAction(climateTimerStore.createSaveAction({ ...WORKDAY_VALUES, readyAt: "06:00" }))
    ],
    ["edit", ({ climateTimerStore }) => climateTimerStore.setTimerOn(WORKDAY_TIMER, false)],
    ["delete", ({ actionStore }) => actionStore.requestAction({ type: "deleteClimateTimer", params: { timerId: WORKDAY_TIMER.timerId } })]
])("the change %j is pending until an offline car accepts it", async (expectedChange, requestChange) => {
    const { api, car, timerStore } = await startWithTimers([WORKDAY_TIMER])
    const listPendingChanges = () => timerStore.entries.flatMap(({ pendingChange }) => pendingChange ?? [])

    api.getCar(CAR_A.vin).setOnline(false)
    await requestChange(car)
    await advanceTime(OUTCOME_DELAY_MS)
    expect(listPendingChanges()).toEqual([expectedChange])

    api.getCar(CAR_A.vin).setOnline(true)
    await car.syncStore.readGroups(["climateTimers"])
    expect(listPendingChanges()).toEqual([])
})

test("timers are listed by time of day", async () => {
    const { timerStore } = await startWithTimers([WORKDAY_TIMER, SUNDAY_TIMER])

    expect(timerStore.entries.map(({ timer }) => timer.readyAt)).toEqual(["00:00", "07:30"])
})

test("a one-off timer that is switched on again is due at the next occurrence of its time", async () => {
    const { timerStore } = await startWithTimers([SUNDAY_TIMER])

    await timerStore.setTimerOn(SUNDAY_TIMER, true)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(timerStore.entries).toMatchObject([{ timer: { isOn: true, weekdays: [SATURDAY] } }])
})

test("a one-off timer without a weekday can be switched off", async () => {
    const timer = { ...SUNDAY_TIMER, weekdays: [], isOn: true }
    const { timerStore } = await startWithTimers([timer])

    await timerStore.setTimerOn(timer, false)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(timerStore.entries).toMatchObject([{ timer: { isOn: false } }])
})

test("switching a timer that was deleted elsewhere explains the refusal and updates the list", async () => {
    const { api, timerStore } = await startWithTimers([WORKDAY_TIMER])
    api.reportReadings(CAR_A.vin, { climateTimers: [] })

    await timerStore.setTimerOn(WORKDAY_TIMER, false)
    await advanceTime(OUTCOME_DELAY_MS)

    expect(timerStore.failedCommand.error).toMatch("The timers were changed in the car or another app.")
    expect(timerStore.entries).toEqual([])
})
