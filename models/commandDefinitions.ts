import { Capabilities } from "models/car"
import { CarReadings, StateGroup } from "models/carState"
import { isSameSchedule } from "models/chargeSchedule"
import { ClimateAction, getClimateSettings, getSeatLevels, SEATS } from "models/climate"
import { hasSameTimerValues, includesTimerId } from "models/climateTimer"
import { CommandRequest, CommandResult, CommandType, isCommandUnfinished } from "models/command"

/** `initialReadings` are the car's earliest readings that are known to apply to the command. */
type CommandOfType<Type extends CommandType> = CommandRequest & { type: Type; initialReadings: Partial<CarReadings> }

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

const showsSeatAndWheelHeating = (readings: Partial<CarReadings>, action: ClimateAction): boolean => {
    const { seatLevels, isSteeringWheelHeated } = getClimateSettings(action)

    return (
        SEATS.every((seat) => getSeatLevels(readings)[seat] === seatLevels[seat]) && Boolean(readings.steeringWheelHeated) === isSteeringWheelHeated
    )
}

/** Some cars choose their own settings, so those are compared only when the climate was already running. */
const showsClimateRun = (readings: Partial<CarReadings>, command: CommandOfType<ClimateAction["type"]>): boolean =>
    readings.climateOn === true &&
    (!command.initialReadings.climateOn ||
        (readings.requestedTempC === getClimateSettings(command).tempC && showsSeatAndWheelHeating(readings, command)))

/** A car that reports no temperature shows the change by its seats and steering wheel alone. */
const showsClimateChange = (readings: Partial<CarReadings>, action: ClimateAction): boolean =>
    readings.climateOn === true &&
    (readings.requestedTempC == null || readings.requestedTempC === getClimateSettings(action).tempC) &&
    showsSeatAndWheelHeating(readings, action)

/** The maker chooses the id of an added timer, so that is any timer which the car did not have before. */
const showsSavedTimer = ({ climateTimers }: Partial<CarReadings>, { params, initialReadings }: CommandOfType<"saveClimateTimer">): boolean => {
    const initialTimers = [...(initialReadings.climateTimers ?? []), ...(initialReadings.pendingClimateTimers ?? [])]
    const isSavedId = (timerId: string): boolean => (params.timerId ? timerId === params.timerId : !includesTimerId(initialTimers, timerId))

    return (climateTimers ?? []).some((timer) => isSavedId(timer.timerId) && hasSameTimerValues(timer, params))
}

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
    honk: { kind: "signal", capability: "canHonk", affectedGroups: [], showsEffect: () => false },
    closeWindows: {
        kind: "state",
        capability: "canCloseWindows",
        affectedGroups: ["exterior"],
        showsEffect: (readings) => SEATS.every((position) => readings[`${position}WindowOpen`] === false)
    },
    heat: { kind: "state", capability: "canHeat", affectedGroups: ["climate"], showsEffect: showsClimateRun },
    cool: { kind: "state", capability: "canCool", affectedGroups: ["climate"], showsEffect: showsClimateRun },
    seatToggle: { kind: "state", capability: null, affectedGroups: ["climate"], showsEffect: showsClimateChange },
    stopClimate: { kind: "state", capability: "canHeat", affectedGroups: ["climate"], showsEffect: ({ climateOn }) => climateOn === false },
    saveClimateTimer: { kind: "setting", capability: "canSetClimateTimers", affectedGroups: ["climateTimers"], showsEffect: showsSavedTimer },
    deleteClimateTimer: {
        kind: "setting",
        capability: "canSetClimateTimers",
        affectedGroups: ["climateTimers"],
        showsEffect: ({ climateTimers }, { params }) => climateTimers != null && !includesTimerId(climateTimers, params.timerId)
    },
    chargeNow: {
        kind: "action",
        capability: "canChargeNow",
        affectedGroups: ["battery"],
        showsEffect: ({ chargeState }) => chargeState === "charging"
    },
    resumeSchedule: {
        kind: "action",
        capability: "canChargeNow",
        affectedGroups: ["battery"],
        showsEffect: ({ isChargeScheduled }) => isChargeScheduled === true
    },
    setChargeSchedule: {
        kind: "setting",
        capability: "canScheduleCharge",
        affectedGroups: ["chargeSchedule", "battery"],
        showsEffect: ({ chargeSchedule }, { params }) => chargeSchedule != null && isSameSchedule(chargeSchedule, params)
    },
    setCurrentLimit: {
        kind: "setting",
        capability: "canSetCurrentLimit",
        affectedGroups: ["currentLimit", "battery"],
        showsEffect: ({ currentLimitAmps }, { params }) => currentLimitAmps === params.amps
    },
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
