import { CarReadings, CarState, CarStateUpdate, StateGroup } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { getHeatedSeats, QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, SEATS } from "models/climate"
import { Command, CommandResult, CommandType } from "models/command"
import { EpochMs, SECOND_MS } from "models/time"

/** Allows for cars whose clocks report whole seconds. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS

/** The group that shows each command's effect. Flash changes no reading. */
export const AFFECTED_GROUP_BY_TYPE: Record<CommandType, StateGroup | null> = {
    lock: "exterior",
    unlock: "exterior",
    boot: "exterior",
    flash: null,
    heat: "climate",
    cool: "climate",
    seatToggle: "climate",
    stopClimate: "climate",
    setChargeLimit: "chargeLimit"
}

/** Some cars choose their own temperature, so it is compared only when the climate was already running. */
const showsClimateRun = (command: Command, readings: Partial<CarReadings>, tempC: number): boolean =>
    readings.climateOn === true && (!command.initialReadings.climateOn || readings.requestedTempC === tempC)

const showsEffect = (command: Command, readings: Partial<CarReadings>): boolean => {
    switch (command.type) {
        case "lock":
            return readings.locked === true
        case "unlock":
            return readings.locked === false
        case "boot":
            return readings.bootLocked === false || readings.bootOpen === true
        case "flash":
            return false
        case "heat":
            return showsClimateRun(command, readings, QUICK_HEAT_TEMP_C)
        case "cool":
            return showsClimateRun(command, readings, QUICK_COOL_TEMP_C)
        case "seatToggle":
            return (
                readings.climateOn === true &&
                SEATS.every((seat) => getHeatedSeats(readings).includes(seat) === command.params.heatedSeats.includes(seat))
            )
        case "stopClimate":
            return readings.climateOn === false
        case "setChargeLimit":
            return readings.targetPct === command.params.targetPct
    }
}

const getSentAt = ({ sentAt, createdAt }: Command): EpochMs => Date.parse(sentAt ?? createdAt)

/** The maker serves readings that are days old, so `update` confirms `command` only if the car reported it after the command was sent. */
export const isCommandConfirmed = (command: Command, update: CarStateUpdate): boolean => {
    const group = AFFECTED_GROUP_BY_TYPE[command.type]
    const reportedAt = group && getReportedAt(update, group)

    return reportedAt !== null && reportedAt >= getSentAt(command) - CLOCK_TOLERANCE_MS && showsEffect(command, update)
}

/** A car that is already in the requested state sends neither a new reading nor a success, so delivery is the only evidence. */
export const isRedundantCommandDelivered = (command: Command, result: CommandResult, currentReadings: Partial<CarReadings>): boolean =>
    result.isDelivered && result.status !== "failed" && showsEffect(command, command.initialReadings) && showsEffect(command, currentReadings)

/** The car's readings can lag behind the maker's confirmation, and its estimate behind a new charge limit. */
export const isStateCurrent = (command: Command, state: CarState): boolean => {
    if (AFFECTED_GROUP_BY_TYPE[command.type] === null) {
        return true
    }

    const needsNewEstimate = command.type === "setChargeLimit" && state.chargeState === "charging"

    return showsEffect(command, state) && (!needsNewEstimate || (getReportedAt(state, "battery") ?? 0) > getSentAt(command))
}
