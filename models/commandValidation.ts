import { getCurrentRangeAmps, getMaxClimateTimerCount, getTempRangeC } from "models/capabilities"
import { Capabilities, NumberRange } from "models/car"
import { CommandAction } from "models/command"

/** The highest limit that a car is known to accept. */
const HIGHEST_CURRENT_LIMIT_AMPS = 48

const findRangeError = (parameter: string, value: number | undefined, { min, max }: NumberRange): string | null =>
    value === undefined || (value >= min && value <= max) ? null : `params.${parameter}: Expected ${min} to ${max} for this car, received ${value}`

/** Checks the parameters whose valid values depend on the car. Returns a message that names the parameter, or `null`. */
export const findParameterError = (action: CommandAction, capabilities: Capabilities): string | null => {
    switch (action.type) {
        case "heat":
        case "cool":
            return findRangeError("tempC", action.params?.tempC, getTempRangeC(capabilities))
        case "setCurrentLimit":
            return findRangeError("amps", action.params.amps, getCurrentRangeAmps(capabilities, HIGHEST_CURRENT_LIMIT_AMPS))
        case "saveClimateTimer": {
            const { isRepeating, timerId } = action.params
            const isSupported = isRepeating ? capabilities.canAddRepeatingTimer : capabilities.canAddOneOffTimer

            // A timer that the car already has can always be switched.
            return timerId === undefined && isSupported === false ? `params.isRepeating: Expected ${!isRepeating} for this car` : null
        }
        default:
            return null
    }
}

export type TimerAction = Extract<CommandAction, { type: "saveClimateTimer" | "deleteClimateTimer" }>

/** Checks `action` against the car's timers, pending changes included. Returns a message that names the parameter, or `null`. */
export const findTimerError = ({ params }: TimerAction, timers: { timerId: string }[], capabilities: Capabilities): string | null => {
    if (params.timerId !== undefined) {
        return timers.some(({ timerId }) => timerId === params.timerId) ? null : "params.timerId: The car has no timer with this id"
    }

    const maxTimerCount = getMaxClimateTimerCount(capabilities)

    return timers.length < maxTimerCount ? null : `params.timerId: Required, because the car has its maximum number of timers, ${maxTimerCount}`
}
