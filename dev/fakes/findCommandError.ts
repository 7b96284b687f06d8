import { SimulatedCar } from "dev/car/SimulatedCar"
import { Capabilities } from "models/car"
import { applyPendingSettings } from "models/carSettings"
import { CommandAction } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { findParameterError, findTimerError } from "models/commandValidation"
import { ErrorCode } from "models/errorCode"

/** Returns the code with which the server or the maker refuses `action` at once, or `null`. */
export const findCommandError = (action: CommandAction, car: SimulatedCar, capabilities: Capabilities): ErrorCode | null => {
    const timers = applyPendingSettings(car.readings).climateTimers ?? []
    const isTimerAction = action.type === "saveClimateTimer" || action.type === "deleteClimateTimer"

    if (!isCommandSupported(action.type, capabilities)) {
        return "commandUnsupported"
    }

    if (findParameterError(action, capabilities) || (isTimerAction && findTimerError(action, timers, capabilities))) {
        return "invalidRequest"
    }

    return car.isExecutingCommand ? "commandConflict" : null
}
