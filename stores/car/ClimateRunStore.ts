import { compareStructural, computedStruct, makeAutoObservable, observableRef, reaction } from "mobx"
import { ClimateSettings, DEFAULT_TEMP_C, getClimateSettings, getSeatLevels } from "models/climate"
import { ClimateEdits, mergeEdits, restrictSettings } from "models/climateChoice"
import { LATE_OUTCOME_WINDOW_MS } from "models/command"
import { isEffectUnreported } from "models/commandOutcome"
import { SECOND_MS } from "models/time"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { ActionStore } from "stores/car/ActionStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { CommandStore } from "stores/car/CommandStore"
import { CommandTracker } from "stores/car/CommandTracker"
import { FreshnessStore } from "stores/car/FreshnessStore"
import { ClockStore } from "stores/ClockStore"

export const SEND_DELAY_MS = 2 * SECOND_MS

interface ClimateRunStoreDependencies {
    actionStore: ActionStore
    clockStore: ClockStore
    commandStore: CommandStore
    freshnessStore: FreshnessStore
    profileStore: CarProfileStore
    signal: AbortSignal
    stateStore: CarStateStore
    visibilityStore: VisibilityStore
}

/** The settings of the current climate run, and the owner's edits to them. */
export class ClimateRunStore {
    /** Whether the draft goes out without a further request from the owner. */
    isSendScheduled = false
    private edits: ClimateEdits | null = null
    private timer: ReturnType<typeof setTimeout> | undefined = undefined

    constructor(private readonly dependencies: ClimateRunStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "edits" | "timer">(this, {
            dependencies: false,
            timer: false,
            edits: observableRef,
            reportedSettings: computedStruct,
            sentSettings: computedStruct
        })
    }

    /** `null` unless the car reports a run. */
    get reportedSettings(): ClimateSettings | null {
        const { freshnessStore, profileStore, stateStore } = this.dependencies
        const { state } = stateStore

        if (state === null || !freshnessStore.isClimateRunning) {
            return null
        }

        const tempC = state.requestedTempC ?? this.commandSettings?.tempC ?? DEFAULT_TEMP_C
        const settings = { tempC, seatLevels: getSeatLevels(state), isSteeringWheelHeated: state.steeringWheelHeated === true }

        return restrictSettings(settings, profileStore.profile.capabilities)
    }

    /** What the car runs at once its readings show the latest command. `null` when the climate is off or is being turned off. */
    get sentSettings(): ClimateSettings | null {
        return this.isReportOutstanding ? this.commandSettings : this.reportedSettings
    }

    get editedSettings(): ClimateSettings | null {
        return this.sentSettings && mergeEdits(this.sentSettings, this.edits ?? {})
    }

    /** The edits of a command that failed become a draft again. */
    get hasDraft(): boolean {
        return !compareStructural(this.editedSettings, this.sentSettings)
    }

    get needsApply(): boolean {
        return this.hasDraft && !this.isSendScheduled
    }

    private get latestTracker(): CommandTracker | undefined {
        return this.dependencies.commandStore.trackers.filter(({ effectGroup }) => effectGroup === "climate").at(-1)
    }

    private get commandSettings(): ClimateSettings | null {
        const command = this.latestTracker?.command
        const isStart = command?.type === "heat" || command?.type === "cool" || command?.type === "seatToggle"

        return isStart && command.error === null ? getClimateSettings(command) : null
    }

    /** The readings can follow the maker's confirmation by more than a minute. */
    private get isReportOutstanding(): boolean {
        const { clockStore, stateStore } = this.dependencies
        const { state } = stateStore

        if (this.latestTracker === undefined || state === null) {
            return false
        }

        const { status, startedAt, evidence } = this.latestTracker.record
        const isRecentSuccess = status === "confirmed" && clockStore.now - startedAt < LATE_OUTCOME_WINDOW_MS

        return !this.latestTracker.isFinished || (isRecentSuccess && isEffectUnreported(evidence, state))
    }

    start(): void {
        const { signal, visibilityStore } = this.dependencies

        reaction(
            () => this.edits !== null && !this.hasDraft && !this.isReportOutstanding,
            (areEditsObsolete) => areEditsObsolete && this.discardEdits(),
            { signal }
        )
        // A suspended timer would send the draft whenever the owner returns.
        reaction(
            () => visibilityStore.isVisible,
            () => this.cancelSend(),
            { signal }
        )
    }

    /** Has no effect while the climate is off. A command is never queued, so edits made during another one wait for `applyDraft`. */
    addEdits(edits: ClimateEdits): void {
        if (this.sentSettings === null) {
            return
        }

        this.edits = mergeEdits(this.edits ?? {}, edits)
        this.cancelSend()

        if (this.canSend) {
            this.isSendScheduled = true
            this.timer = setTimeout(() => (this.canSend ? this.applyDraft() : this.cancelSend()), SEND_DELAY_MS)
        }
    }

    async applyDraft(): Promise<void> {
        if (this.hasDraft && this.editedSettings) {
            await this.dependencies.actionStore.requestAction({ type: "seatToggle", params: this.editedSettings })
        }

        this.cancelSend()
    }

    discardEdits(): void {
        this.edits = null
        this.cancelSend()
    }

    private get canSend(): boolean {
        return !this.dependencies.signal.aborted && this.dependencies.commandStore.getRefusal("seatToggle") === null
    }

    private cancelSend(): void {
        clearTimeout(this.timer)
        this.isSendScheduled = false
    }
}
