import { Capabilities } from "models/car"
import { CarReadings, StateGroup } from "models/carState"
import { getHeatedSeats, QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, SEATS } from "models/climate"
import { Command, CommandResult, CommandType, isCommandUnfinished } from "models/command"

type CommandOfType<Type extends CommandType> = Command & { type: Type }

/**
 * Which evidence finishes a command, apart from a refusal:
 * - `action`: the maker's success, or a reading that changed to the requested value.
 * - `state`: the same, or a read which shows that the car was already in that state.
 * - `signal`: the maker's success or the delivery, because no reading changes.
 * - `setting`: only a read that shows the value as active or pending.
 */
export type CommandKind = "action" | "state" | "signal" | "setting"

interface CommandDefinition<Type extends CommandType> {
    kind: CommandKind
    /** `null` when every car takes the command. */
    capability: keyof Capabilities | null
    /** The groups that the command changes. The first one shows its effect. */
    affectedGroups: StateGroup[]
    showsEffect(readings: Partial<CarReadings>, command: CommandOfType<Type>): boolean
}

/** Some cars choose their own temperature, so it is compared only when the climate was already running. */
const showsClimateRun = (readings: Partial<CarReadings>, { initialReadings }: Command, tempC: number): boolean =>
    readings.climateOn === true && (!initialReadings.climateOn || readings.requestedTempC === tempC)

const COMMAND_DEFINITIONS: { [Type in CommandType]: CommandDefinition<Type> } = {
    lock: { kind: "state", capability: "canLock", affectedGroups: ["exterior"], showsEffect: ({ locked }) => locked === true },
    unlock: { kind: "state", capability: "canUnlock", affectedGroups: ["exterior"], showsEffect: ({ locked }) => locked === false },
    boot: {
        kind: "action",
        capability: "canUnlockBoot",
        affectedGroups: ["exterior"],
        // Unlocking the whole car unlocks the boot too, so only a car that stays locked shows this command.
        showsEffect: ({ locked, bootLocked, bootOpen }) => locked === true && (bootLocked === false || bootOpen === true)
    },
    flash: { kind: "signal", capability: "canFlash", affectedGroups: [], showsEffect: () => false },
    heat: {
        kind: "state",
        capability: "canHeat",
        affectedGroups: ["climate"],
        showsEffect: (readings, command) => showsClimateRun(readings, command, QUICK_HEAT_TEMP_C)
    },
    cool: {
        kind: "state",
        capability: "canCool",
        affectedGroups: ["climate"],
        showsEffect: (readings, command) => showsClimateRun(readings, command, QUICK_COOL_TEMP_C)
    },
    seatToggle: {
        kind: "state",
        capability: null,
        affectedGroups: ["climate"],
        showsEffect: (readings, { params }) =>
            readings.climateOn === true && SEATS.every((seat) => getHeatedSeats(readings).includes(seat) === params.heatedSeats.includes(seat))
    },
    stopClimate: { kind: "state", capability: "canHeat", affectedGroups: ["climate"], showsEffect: ({ climateOn }) => climateOn === false },
    setChargeLimit: {
        kind: "setting",
        capability: null,
        affectedGroups: ["chargeLimit", "battery"],
        showsEffect: ({ targetPct }, { params }) => targetPct === params.targetPct
    }
}

export const isCommandSupported = (type: CommandType, capabilities: Capabilities): boolean => {
    const { capability } = COMMAND_DEFINITIONS[type]

    return capability === null || capabilities[capability] !== false
}

export const getCommandKind = (type: CommandType): CommandKind => COMMAND_DEFINITIONS[type].kind

/** Whether the wait for the maker is over. The maker never confirms a setting, so its delivery ends the wait. */
export const isResultReady = (type: CommandType, result: Pick<CommandResult, "status" | "isDelivered">): boolean =>
    !isCommandUnfinished(result) || (getCommandKind(type) === "setting" && result.isDelivered)

export const getAffectedGroups = (type: CommandType): StateGroup[] => COMMAND_DEFINITIONS[type].affectedGroups

export const showsEffect = <Type extends CommandType>(command: CommandOfType<Type>, readings: Partial<CarReadings>): boolean => {
    const type: Type = command.type

    return COMMAND_DEFINITIONS[type].showsEffect(readings, command)
}
