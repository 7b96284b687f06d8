import { CLIMATE_OFF_READINGS, startClimate } from "dev/car/climate"
import { Capabilities } from "models/car"
import { applyPendingSettings, PENDING_FIELD_BY_SETTING } from "models/carSettings"
import { CarReadings } from "models/carState"
import { getClimateSettings } from "models/climate"
import { ClimateTimer, ClimateTimerParams, normalizeWeekdays } from "models/climateTimer"
import { CommandAction } from "models/command"

type Readings = Partial<CarReadings>
export type Settings = Pick<Readings, keyof typeof PENDING_FIELD_BY_SETTING>

/** The maker accepts any charge limit, not only those that Ursa offers, and takes the timers as a whole list. A timer with an empty id is added. */
export type CarCommand =
    | CommandAction
    | { type: "setChargeLimit"; params: { targetPct: number } }
    | { type: "setClimateTimers"; params: { timers: ClimateTimer[]; utcOffsetMinutes: number } }

/**
 * What the maker reports after accepting a command:
 * - `success`: the car acted. Only this confirms a command.
 * - `synced`: a setter's value reached the car, which may ignore it.
 * - `delivered`: the command reached the car, which reports nothing further.
 * - `none`: nothing.
 * - `carOffline`: the command cannot reach the car.
 */
export type Acknowledgement = "success" | "synced" | "delivered" | "none" | "carOffline"

export interface CommandEffect {
    acknowledgement: Acknowledgement
    changes?: Readings
    /** These stay pending in the maker's cloud while the car is offline. */
    settings?: Settings
    isScheduleOverridden?: boolean
    utcOffsetMinutes?: number
}

const CLOSED_WINDOWS: Readings = { frontLeftWindowOpen: false, frontRightWindowOpen: false, rearLeftWindowOpen: false, rearRightWindowOpen: false }

let addedTimerCount = 0

/** The central lock includes the boot. A car whose locks are already as requested sends neither a new reading nor a success. */
const getCentralLockEffect = (locked: boolean, readings: Readings): CommandEffect =>
    readings.locked === locked && readings.bootLocked === locked
        ? { acknowledgement: "delivered" }
        : { changes: { locked, bootLocked: locked }, acknowledgement: "success" }

const getTimerListEffect = (timers: ClimateTimer[], utcOffsetMinutes?: number): CommandEffect => ({
    settings: { climateTimers: timers.map((timer) => ({ ...timer, timerId: timer.timerId || `added-timer-${++addedTimerCount}` })) },
    utcOffsetMinutes,
    acknowledgement: "synced"
})

const saveTimer = (timers: ClimateTimer[], { timerId = "", readyAt, weekdays, isRepeating, isOn }: ClimateTimerParams): ClimateTimer[] => {
    const savedTimer = { timerId, readyAt, weekdays: normalizeWeekdays(weekdays), isRepeating, isOn }

    return timerId ? timers.map((timer) => (timer.timerId === timerId ? savedTimer : timer)) : [...timers, savedTimer]
}

export const getCommandEffect = (command: CarCommand, readings: Readings, capabilities: Capabilities): CommandEffect => {
    const timers = applyPendingSettings(readings).climateTimers ?? []

    switch (command.type) {
        case "lock":
            return getCentralLockEffect(true, readings)
        case "unlock":
            return getCentralLockEffect(false, readings)
        case "boot":
            return { changes: { bootLocked: false }, acknowledgement: "success" }
        case "flash":
        case "honk":
            return { acknowledgement: "success" }
        case "closeWindows":
            return { changes: CLOSED_WINDOWS, acknowledgement: "success" }
        case "heat":
        case "cool":
        case "seatToggle":
            return { changes: startClimate(getClimateSettings(command), readings, capabilities), acknowledgement: "success" }
        case "stopClimate":
            return { changes: CLIMATE_OFF_READINGS, acknowledgement: "success" }
        case "setClimateTimers":
            return getTimerListEffect(command.params.timers, command.params.utcOffsetMinutes)
        case "saveClimateTimer":
            return getTimerListEffect(saveTimer(timers, command.params), command.params.utcOffsetMinutes)
        case "deleteClimateTimer":
            return getTimerListEffect(timers.filter(({ timerId }) => timerId !== command.params.timerId))
        case "setChargeLimit":
            return { settings: { targetPct: command.params.targetPct }, acknowledgement: "synced" }
        case "setCurrentLimit":
            return { settings: { currentLimitAmps: command.params.amps }, acknowledgement: "synced" }
        case "setChargeSchedule": {
            const { utcOffsetMinutes, ...chargeSchedule } = command.params

            return { settings: { chargeSchedule }, utcOffsetMinutes, acknowledgement: "synced" }
        }
        case "chargeNow":
        case "resumeSchedule":
            return { isScheduleOverridden: command.type === "chargeNow", acknowledgement: "none" }
    }
}
