import { BACKENDS, startSession, UNKNOWN_VIN, VIN } from "__tests__/contract/backends"
import { createCommand, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { addUtcOffset, NIGHT_SCHEDULE, SUNDAY_TIMER, WORKDAY_TIMER, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { HORN_AND_LIGHTS_ONLY_TOGETHER, NO_SEAT_HEATING } from "dev/car/capabilities"
import { ALL_GROUPS } from "models/carState"
import { commandRequestSchema } from "models/command"

const UNLOCKED = { locked: false, bootLocked: false }
const HEATING = { climateOn: true, requestedTempC: 26, frontLeftSeatHeated: true }
const CHARGING_TO_80 = { chargeState: "charging", batteryPct: 64, targetPct: 80, minutesToTarget: 69 }

/** The commands that the maker's result confirms. */
const INVOCATION_CASES = [
    { type: "lock", readings: UNLOCKED, expected: { locked: true, bootLocked: true } },
    { type: "unlock", expected: UNLOCKED },
    { type: "boot", expected: { locked: true, bootLocked: false, bootOpen: false } },
    { type: "flash", expected: { locked: true, climateOn: false } },
    { type: "honk", expected: { locked: true } },
    {
        type: "closeWindows",
        readings: { frontLeftWindowOpen: true, rearRightWindowOpen: true },
        expected: { frontLeftWindowOpen: false, rearRightWindowOpen: false }
    },
    {
        type: "heat",
        params: { tempC: 21.5, seatLevels: { frontLeft: 1, frontRight: 2 }, isSteeringWheelHeated: true },
        expected: { requestedTempC: 21.5, frontLeftSeatLevel: 1, frontRightSeatLevel: 2, rearLeftSeatLevel: 0, steeringWheelHeated: true }
    },
    {
        type: "cool",
        params: { seatLevels: { rearLeft: 3 } },
        readings: { cabinTempC: 30 },
        expected: { climateMode: "cooling", climateMinutesLeft: 30, rearLeftSeatHeated: true }
    },
    { type: "heat", params: { heatedSeats: ["frontLeft"] }, expected: { ...HEATING, frontRightSeatHeated: false } },
    { type: "cool", readings: HEATING, expected: { climateOn: true, requestedTempC: 18, frontLeftSeatHeated: false } },
    {
        type: "seatToggle",
        params: { heatedSeats: ["rearRight"], tempC: 21.5 },
        readings: HEATING,
        expected: { requestedTempC: 21.5, frontLeftSeatHeated: false, rearRightSeatHeated: true }
    },
    { type: "stopClimate", readings: HEATING, expected: { climateOn: false, requestedTempC: null, frontLeftSeatHeated: false } }
]

/** The commands that only a new reading confirms. */
const SETTER_CASES = [
    { type: "setChargeSchedule", params: addUtcOffset(NIGHT_SCHEDULE), expected: { chargeSchedule: NIGHT_SCHEDULE, pendingChargeSchedule: null } },
    {
        type: "setCurrentLimit",
        params: { amps: 8 },
        readings: CHARGING_TO_80,
        expected: { currentLimitAmps: 8, pendingCurrentLimitAmps: null, chargeKw: 5.5 }
    },
    {
        type: "saveClimateTimer",
        params: addUtcOffset(WORKDAY_VALUES),
        readings: { climateTimers: [SUNDAY_TIMER] },
        expected: { climateTimers: [SUNDAY_TIMER, WORKDAY_VALUES] }
    },
    {
        type: "saveClimateTimer",
        params: addUtcOffset({ ...WORKDAY_TIMER, weekdays: [6, 1, 6] }),
        readings: { climateTimers: [WORKDAY_TIMER, SUNDAY_TIMER] },
        expected: { climateTimers: [{ ...WORKDAY_TIMER, weekdays: [1, 6] }, SUNDAY_TIMER] }
    },
    {
        type: "deleteClimateTimer",
        params: { timerId: WORKDAY_TIMER.timerId },
        readings: { climateTimers: [WORKDAY_TIMER, SUNDAY_TIMER] },
        expected: { climateTimers: [SUNDAY_TIMER] }
    },
    { type: "setChargeLimit", params: { targetPct: 70 }, expected: { targetPct: 70, chargeState: "disconnected" } },
    { type: "setChargeLimit", params: { targetPct: 100 }, readings: CHARGING_TO_80, expected: { targetPct: 100, minutesToTarget: 156 } },
    {
        type: "setChargeLimit",
        params: { targetPct: 60 },
        readings: CHARGING_TO_80,
        expected: { chargeState: "done", batteryPct: 64, minutesToTarget: null }
    }
]

/** The commands that the maker only accepts. A window of equal times never opens, so these cases do not depend on the time of day. */
const CLOSED_WINDOW = { chargeSchedule: { isOn: true, start: "03:00", stop: "03:00" } }
const WAITING = { chargeState: "connected", isChargeScheduled: true }
const OVERRIDE_CASES = [
    {
        type: "chargeNow",
        readings: { ...CHARGING_TO_80, ...CLOSED_WINDOW, ...WAITING },
        expected: { chargeState: "charging", isChargeScheduled: false }
    },
    { type: "resumeSchedule", readings: { ...CHARGING_TO_80, ...CLOSED_WINDOW }, expected: WAITING }
]

const isDelivered = (result) => result.isDelivered
const isFinished = ({ status }) => status === "confirmed" || status === "failed"

test("every command type has a contract case", () => {
    const commandTypes = commandRequestSchema.options.flatMap(({ shape }) => shape.type.options ?? shape.type.value)
    const coveredTypes = [...INVOCATION_CASES, ...SETTER_CASES, ...OVERRIDE_CASES].map(({ type }) => type)

    expect(new Set(coveredTypes)).toEqual(new Set(commandTypes))
})

describe.each(BACKENDS)("%s", (_name, startBackend) => {
    it.each(INVOCATION_CASES)("confirms $type, and the car reports $expected", async ({ type, params, readings, expected }) => {
        const { sendCommand, waitForResult, getState } = await startSession(startBackend, { readings })
        const command = createCommand(type, params)

        await sendCommand(command)

        expect(await waitForResult(command, isFinished)).toMatchObject({ status: "confirmed", isDelivered: true, error: null })
        expect(await getState()).toMatchObject(expected)
    })

    it.each(SETTER_CASES)("only delivers $type, and the car reports $expected", async ({ type, params, readings, expected }) => {
        const { sendCommand, waitForResult, getResult, getState } = await startSession(startBackend, { readings })
        const command = createCommand(type, params)

        await sendCommand(command)
        await waitForResult(command, isDelivered)

        expect(await getState(ALL_GROUPS)).toMatchObject(expected)
        expect(await getResult(command)).toMatchObject({ status: "sent", error: null })
    })

    it.each(OVERRIDE_CASES)("only accepts $type, and the car reports $expected", async ({ type, readings, expected }) => {
        const { sendCommand, getResult, getState } = await startSession(startBackend, { readings })
        const command = createCommand(type)

        await sendCommand(command)

        await waitForAssertion(async () => expect(await getState(["battery"])).toMatchObject(expected))
        expect(await getResult(command)).toMatchObject({ status: "sent", isDelivered: false })
    })

    it("only delivers lock to a locked car, which reports nothing", async () => {
        const { sendCommand, waitForResult, getResult, getState } = await startSession(startBackend)
        const initialState = await getState(["exterior"])
        const command = createCommand("lock")

        await sendCommand(command)
        await waitForResult(command, isDelivered)

        expect(await getState(["exterior"])).toEqual(initialState)
        expect(await getResult(command)).toMatchObject({ status: "sent", error: null })
    })

    it("heats no seat in a car without seat heating", async () => {
        const { sendCommand, waitForResult, getState } = await startSession(startBackend, { capabilities: NO_SEAT_HEATING })
        const command = createCommand("heat", { heatedSeats: ["frontLeft"] })

        await sendCommand(command)
        await waitForResult(command, isFinished)

        expect(await getState(["climate"])).toMatchObject({ climateOn: true, frontLeftSeatHeated: false })
    })

    it("answers a command before the car has acted", async () => {
        const { sendCommand, suspendCommands } = await startSession(startBackend)
        const command = createCommand("unlock")

        suspendCommands()

        expect(await sendCommand(command)).toMatchObject({ id: command.id, status: "sent", isDelivered: false, error: null })
    })

    it("answers a query with waitMs when the command has finished", async () => {
        const { api, accessToken, sendCommand } = await startSession(startBackend)
        const command = createCommand("unlock")

        await sendCommand(command)

        expect(await api.getCommandResult(accessToken, VIN, command.id, 10_000)).toMatchObject({ status: "confirmed" })
    })

    it("sends the result on the live stream", async () => {
        const { sendCommand, openStream } = await startSession(startBackend)
        const { results } = await openStream()
        const command = createCommand("flash")

        await sendCommand(command)

        expect(await waitUntil(() => results.find(isFinished))).toMatchObject({ id: command.id, status: "confirmed" })
    })

    it("answers a repeated id with the current result", async () => {
        const { sendCommand, waitForResult } = await startSession(startBackend)
        const command = createCommand("unlock")

        await sendCommand(command)
        const result = await waitForResult(command, isFinished)

        expect(await sendCommand(command)).toEqual(result)
    })

    it("fails an accepted command, without effect, when the car is offline", async () => {
        const { sendCommand, waitForResult, getState, setCarOffline } = await startSession(startBackend)
        const command = createCommand("unlock")

        setCarOffline()
        await sendCommand(command)

        expect(await waitForResult(command, isFinished)).toMatchObject({ status: "failed", isDelivered: false, error: "carOffline" })
        expect(await getState(["exterior"])).toMatchObject({ locked: true })
    })

    it("rejects a command while the car executes another", async () => {
        const { sendCommand, suspendCommands } = await startSession(startBackend)

        suspendCommands()
        await sendCommand(createCommand("unlock"))

        await expect(sendCommand(createCommand("lock"))).rejects.toMatchObject({ code: "commandConflict" })
    })

    it("rejects a command that the car's capabilities rule out", async () => {
        const { sendCommand } = await startSession(startBackend, { capabilities: HORN_AND_LIGHTS_ONLY_TOGETHER })

        await expect(sendCommand(createCommand("flash"))).rejects.toMatchObject({ code: "commandUnsupported" })
    })

    it("rejects a command for a car outside the account", async () => {
        const { api, accessToken } = await startSession(startBackend)

        await expect(api.sendCommand(accessToken, UNKNOWN_VIN, createCommand("lock"))).rejects.toMatchObject({ code: "carNotFound" })
    })

    it("has no result for a command that was never sent", async () => {
        const { getResult } = await startSession(startBackend)

        await expect(getResult(createCommand("lock"))).rejects.toMatchObject({ code: "commandNotFound" })
    })
})
