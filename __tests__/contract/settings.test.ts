import { BACKENDS, startSession } from "__tests__/contract/backends"
import { createCommand, waitUntil } from "__tests__/support/backend"
import { addUtcOffset, NIGHT_SCHEDULE, SUNDAY_TIMER, WORKDAY_TIMER, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { POLESTAR_2_CAPABILITIES, POLESTAR_3_CAPABILITIES, POLESTAR_4_CAPABILITIES } from "dev/car/capabilities"
import { ALL_GROUPS } from "models/carState"

const SETTING_CASES = [
    {
        type: "setChargeLimit",
        params: { targetPct: 70 },
        pending: { targetPct: 90, pendingTargetPct: 70 },
        active: { targetPct: 70, pendingTargetPct: null }
    },
    {
        type: "setCurrentLimit",
        params: { amps: 13 },
        pending: { currentLimitAmps: 16, pendingCurrentLimitAmps: 13 },
        active: { currentLimitAmps: 13, pendingCurrentLimitAmps: null }
    },
    {
        type: "setChargeSchedule",
        params: addUtcOffset(NIGHT_SCHEDULE),
        pending: { chargeSchedule: { isOn: false }, pendingChargeSchedule: NIGHT_SCHEDULE },
        active: { chargeSchedule: NIGHT_SCHEDULE, pendingChargeSchedule: null }
    },
    {
        type: "saveClimateTimer",
        params: addUtcOffset(WORKDAY_VALUES),
        pending: { climateTimers: [], pendingClimateTimers: [WORKDAY_VALUES] },
        active: { climateTimers: [WORKDAY_VALUES], pendingClimateTimers: null }
    }
]

describe.each(BACKENDS)("%s", (_name, startBackend) => {
    const startWithOfflineCar = async (readings) => {
        const { getCar, getState, sendCommand } = await startSession(startBackend, { readings })
        const car = getCar()
        const runCommand = async (type, params) => {
            await sendCommand(createCommand(type, params))
            await waitUntil(() => !car.isExecutingCommand)
        }

        car.setOnline(false)

        return { car, getState, runCommand }
    }

    it.each(SETTING_CASES)("keeps $type pending until an offline car reconnects", async ({ type, params, pending, active }) => {
        const { car, getState, runCommand } = await startWithOfflineCar()

        await runCommand(type, params)
        expect(await getState(ALL_GROUPS)).toMatchObject(pending)

        car.setOnline(true)
        expect(await getState(ALL_GROUPS)).toMatchObject(active)
    })

    it("does not restore a timer whose deletion is pending when another is saved", async () => {
        const { getState, runCommand } = await startWithOfflineCar({ climateTimers: [WORKDAY_TIMER, SUNDAY_TIMER] })
        const switchedTimer = { ...SUNDAY_TIMER, isOn: true }

        await runCommand("deleteClimateTimer", { timerId: WORKDAY_TIMER.timerId })
        await runCommand("saveClimateTimer", addUtcOffset(switchedTimer))

        expect((await getState(["climateTimers"])).pendingClimateTimers).toEqual([switchedTimer])
    })

    it.each([
        ["a current above the car's range", "setCurrentLimit", { amps: 33 }],
        ["a timer beyond the car's maximum", "saveClimateTimer", addUtcOffset(WORKDAY_VALUES)],
        ["an edit of a timer that was deleted elsewhere", "saveClimateTimer", addUtcOffset(WORKDAY_TIMER)]
    ])("refuses %s", async (_description, type, params) => {
        const { sendCommand } = await startSession(startBackend, {
            capabilities: { maxClimateTimerCount: 1 },
            readings: { climateTimers: [SUNDAY_TIMER] }
        })

        await expect(sendCommand(createCommand(type, params))).rejects.toMatchObject({ code: "invalidRequest" })
    })

    it.each([
        ["setChargeSchedule", "Polestar 3", POLESTAR_3_CAPABILITIES, addUtcOffset(NIGHT_SCHEDULE)],
        ["setCurrentLimit", "Polestar 4", POLESTAR_4_CAPABILITIES, { amps: 10 }],
        ["closeWindows", "Polestar 4", POLESTAR_4_CAPABILITIES, {}]
    ])("refuses %s on a %s", async (type, _model, capabilities, params) => {
        const { sendCommand } = await startSession(startBackend, { capabilities })

        await expect(sendCommand(createCommand(type, params))).rejects.toMatchObject({ code: "commandUnsupported" })
    })

    it("runs a Polestar 2's climate at its own temperature", async () => {
        const { sendCommand, waitForResult, getState } = await startSession(startBackend, { capabilities: POLESTAR_2_CAPABILITIES })
        const command = createCommand("heat", { tempC: 26, isSteeringWheelHeated: true })

        await sendCommand(command)
        await waitForResult(command, ({ status }) => status === "confirmed")

        expect(await getState(["climate"])).toMatchObject({ climateOn: true, requestedTempC: 22, steeringWheelHeated: false })
    })
})
