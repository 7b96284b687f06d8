import { CarReadings, CarState, CarStateUpdate } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { Command, CommandResult } from "models/command"
import { getAffectedGroups, showsEffect } from "models/commandDefinitions"
import { EpochMs, SECOND_MS } from "models/time"

/** Allows for cars whose clocks report whole seconds. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS

const getSentAt = ({ sentAt, createdAt }: Command): EpochMs => Date.parse(sentAt ?? createdAt)

/** The maker serves readings that are days old, so `update` confirms `command` only if the car reported it after the command was sent. */
export const isCommandConfirmed = (command: Command, update: CarStateUpdate): boolean => {
    const [group] = getAffectedGroups(command.type)
    const reportedAt = group ? getReportedAt(update, group) : null

    return reportedAt !== null && reportedAt >= getSentAt(command) - CLOCK_TOLERANCE_MS && showsEffect(command, update)
}

/** A car that is already in the requested state sends neither a new reading nor a success, so delivery is the only evidence. */
export const isRedundantCommandDelivered = (command: Command, result: CommandResult, currentReadings: Partial<CarReadings>): boolean =>
    result.isDelivered && result.status !== "failed" && showsEffect(command, command.initialReadings) && showsEffect(command, currentReadings)

/** The car's readings can lag behind the maker's confirmation, and its estimate behind a new charge limit. */
export const isStateCurrent = (command: Command, state: CarState): boolean => {
    if (getAffectedGroups(command.type).length === 0) {
        return true
    }

    const needsNewEstimate = command.type === "setChargeLimit" && state.chargeState === "charging"

    return showsEffect(command, state) && (!needsNewEstimate || (getReportedAt(state, "battery") ?? 0) > getSentAt(command))
}
