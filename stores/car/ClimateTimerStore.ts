import { computedStruct, makeAutoObservable, reaction } from "mobx"
import { getMaxClimateTimerCount } from "models/capabilities"
import { ClimateTimer, ClimateTimerParams } from "models/climateTimer"
import { ClimateTimerEntry, getNextWeekday, getOneOffWeekday, listTimerEntries } from "models/climateTimerList"
import { Command, CommandAction } from "models/command"
import { getUtcOffsetMinutes } from "models/dailyTime"
import { ActionStore } from "stores/car/ActionStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { CommandStore } from "stores/car/CommandStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"

type TimerCommand = Command & { type: "saveClimateTimer" | "deleteClimateTimer" }

const toTimerCommand = (command: Command | null): TimerCommand | null =>
    command?.type === "saveClimateTimer" || command?.type === "deleteClimateTimer" ? command : null

interface ClimateTimerStoreDependencies {
    actionStore: ActionStore
    clockStore: ClockStore
    commandStore: CommandStore
    profileStore: CarProfileStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
}

/** The car's climate timers and the commands that change them. The timers themselves are readings. */
export class ClimateTimerStore {
    constructor(private readonly dependencies: ClimateTimerStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, entries: computedStruct })
    }

    /** `null` until the timers have been read. */
    get entries(): ClimateTimerEntry[] | null {
        const { state } = this.dependencies.stateStore

        return state?.climateTimers ? listTimerEntries(state) : null
    }

    get maxCount(): number {
        return getMaxClimateTimerCount(this.dependencies.profileStore.profile.capabilities)
    }

    get isFull(): boolean {
        return (this.entries ?? []).filter(({ pendingChange }) => pendingChange !== "delete").length >= this.maxCount
    }

    /** The car's latest command, if it concerns a timer. */
    get latestCommand(): TimerCommand | null {
        return toTimerCommand(this.dependencies.commandStore.latestCommand)
    }

    get activeCommand(): TimerCommand | null {
        return toTimerCommand(this.dependencies.commandStore.activeCommand)
    }

    get failedCommand(): TimerCommand | null {
        const { commandStore } = this.dependencies

        return toTimerCommand(commandStore.getLastFailure("saveClimateTimer") ?? commandStore.getLastFailure("deleteClimateTimer"))
    }

    /** A refusal can mean that the timers were changed elsewhere, so they are read again. */
    start(): void {
        const { signal, syncStore } = this.dependencies

        reaction(
            () => this.latestCommand?.status === "failed",
            (isRefused) => isRefused && syncStore.readGroups(["climateTimers"]),
            { signal }
        )
    }

    /** A timer whose deletion is pending can no longer be changed. */
    findEditableEntry(timerId: string | undefined): ClimateTimerEntry | undefined {
        return this.entries?.find(({ timer, pendingChange }) => timer.timerId === timerId && pendingChange !== "delete")
    }

    createSaveAction(timer: Omit<ClimateTimerParams, "utcOffsetMinutes">): CommandAction {
        return { type: "saveClimateTimer", params: { ...timer, utcOffsetMinutes: getUtcOffsetMinutes(this.dependencies.clockStore.getTime()) } }
    }

    setTimerOn(timer: ClimateTimer, isOn: boolean): Promise<void> {
        const { actionStore, clockStore } = this.dependencies
        const isRepeating = timer.isRepeating && timer.weekdays.length > 0
        const weekdays = isRepeating ? timer.weekdays : [getOneOffWeekday(timer) ?? getNextWeekday(timer.readyAt, clockStore.getTime())]

        return actionStore.requestAction(this.createSaveAction({ ...timer, weekdays, isRepeating, isOn }))
    }
}
