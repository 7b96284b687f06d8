import { Capabilities } from "models/car"
import { CarReadings, StateGroup } from "models/carState"
import { getHeatedSeats, QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, SEATS } from "models/climate"
import { Command, CommandType } from "models/command"

type CommandOfType<Type extends CommandType> = Command & { type: Type }

interface CommandDefinition<Type extends CommandType> {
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
    lock: { capability: "canLock", affectedGroups: ["exterior"], showsEffect: ({ locked }) => locked === true },
    unlock: { capability: "canUnlock", affectedGroups: ["exterior"], showsEffect: ({ locked }) => locked === false },
    boot: {
        capability: "canUnlockBoot",
        affectedGroups: ["exterior"],
        showsEffect: ({ bootLocked, bootOpen }) => bootLocked === false || bootOpen === true
    },
    flash: { capability: "canFlash", affectedGroups: [], showsEffect: () => false },
    heat: {
        capability: "canHeat",
        affectedGroups: ["climate"],
        showsEffect: (readings, command) => showsClimateRun(readings, command, QUICK_HEAT_TEMP_C)
    },
    cool: {
        capability: "canCool",
        affectedGroups: ["climate"],
        showsEffect: (readings, command) => showsClimateRun(readings, command, QUICK_COOL_TEMP_C)
    },
    seatToggle: {
        capability: null,
        affectedGroups: ["climate"],
        showsEffect: (readings, { params }) =>
            readings.climateOn === true && SEATS.every((seat) => getHeatedSeats(readings).includes(seat) === params.heatedSeats.includes(seat))
    },
    stopClimate: { capability: "canHeat", affectedGroups: ["climate"], showsEffect: ({ climateOn }) => climateOn === false },
    setChargeLimit: {
        capability: null,
        affectedGroups: ["chargeLimit", "battery"],
        showsEffect: ({ targetPct }, { params }) => targetPct === params.targetPct
    }
}

export const isCommandSupported = (type: CommandType, capabilities: Capabilities): boolean => {
    const { capability } = COMMAND_DEFINITIONS[type]

    return capability === null || capabilities[capability] !== false
}

export const getAffectedGroups = (type: CommandType): StateGroup[] => COMMAND_DEFINITIONS[type].affectedGroups

export const showsEffect = <Type extends CommandType>(command: CommandOfType<Type>, readings: Partial<CarReadings>): boolean => {
    const type: Type = command.type

    return COMMAND_DEFINITIONS[type].showsEffect(readings, command)
}
