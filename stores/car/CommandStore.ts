import { makeAutoObservable, observableRef, reaction } from "mobx"
import { StateGroup } from "models/carState"
import { Command, COMMAND_TIMEOUT_MS, CommandAction, CommandRequest, CommandType, RESULT_RETENTION_MS } from "models/command"
import { getAffectedGroups, getCommandKind, isCommandSupported } from "models/commandDefinitions"
import { hasRequestedValue, isEffectUnreported } from "models/commandOutcome"
import { SECOND_MS, toIsoTime } from "models/time"
import { ApiError, getErrorCode, isOutcomeUnknown } from "services/api/ApiError"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { ActionOrigin, AppLockStore } from "stores/account/AppLockStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateChange } from "stores/car/CarStateStore"
import { CommandPoller, CommandPollerDependencies } from "stores/car/CommandPoller"
import { CommandRecord, commandRecordSchema, CommandTracker, createCommandRecord } from "stores/car/CommandTracker"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { v4 as generateUuid } from "uuid"
import { z } from "zod"

/** A little over the interval at which the displayed groups are read. */
const MAX_CACHE_AGE_MS = 70 * SECOND_MS

const COMMANDS_RECORD = defineRecord({
    key: "cache/commands",
    kind: "cache",
    schema: z.object({ followedRecords: z.array(commandRecordSchema).default([]) }).prefault({})
})

type CommandRefusal = "wrongCar" | "unsupported" | "offline" | "busy"

type CommandSubmission = { refusal: CommandRefusal | "notAuthorized" } | { refusal: null; tracker: CommandTracker }

interface CommandStoreDependencies extends CommandPollerDependencies, PersistenceDependencies, Pick<Services, "lifecycle"> {
    appLockStore: AppLockStore
    profileStore: CarProfileStore
    vin: string
    isSelected(): boolean
}

/** The one path by which a command reaches a car. A command is stored only to learn its outcome, and is never sent again. */
export class CommandStore {
    /** The stored form of the commands that are still followed. */
    followedRecords = COMMANDS_RECORD.defaults.followedRecords
    /** The latest command of each type, oldest first. Only the last one can be unfinished. */
    trackers: CommandTracker[] = []

    constructor(private readonly dependencies: CommandStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, followedRecords: observableRef, trackers: observableRef })
    }

    get latestTracker(): CommandTracker | undefined {
        return this.trackers.at(-1)
    }

    get latestCommand(): Command | null {
        return this.latestTracker?.command ?? null
    }

    /** The unfinished command. */
    get activeCommand(): Command | null {
        return this.latestTracker?.isFinished ? null : this.latestCommand
    }

    /** Includes the read that follows a confirmation, so that a background task ends with the car's new state. */
    get isAwaitingOutcome(): boolean {
        return this.activeCommand !== null || this.dependencies.syncStore.isReading
    }

    load(): Promise<void> {
        return persistStore(this, COMMANDS_RECORD, this.dependencies)
    }

    start(): void {
        const { clockStore, liveStreamStore, signal, stateStore } = this.dependencies

        stateStore.subscribe((change) => this.handleStateChange(change))
        liveStreamStore.subscribeToCommandResults((result) =>
            this.trackers.find(({ command }) => command.id === result.id)?.addResult(result, clockStore.getTime())
        )
        reaction(
            () => this.trackers.filter(({ isFollowed }) => isFollowed).map(({ record }) => record),
            (records) => (this.followedRecords = records),
            { signal }
        )

        this.followedRecords
            .filter(({ startedAt }) => clockStore.getTime() - startedAt < RESULT_RETENTION_MS)
            .forEach((record) => this.resumeCommand(record))
    }

    /** Returns the latest command of `type` if it was refused or timed out, until the car shows its value or a newer command addresses the same readings. */
    getLastFailure(type: CommandType): Command | null {
        const tracker = this.trackers.find(({ command }) => command.type === type)

        return tracker?.command.error && !tracker.isFailureObsolete && !this.isSuperseded(tracker) ? tracker.command : null
    }

    /** Returns why a command of `type` cannot go to the car now, or `null` when it can. */
    getRefusal(type: CommandType): CommandRefusal | null {
        const { isSelected, profileStore, syncStore } = this.dependencies

        if (!isSelected()) {
            return "wrongCar"
        }

        if (!isCommandSupported(type, profileStore.profile.capabilities)) {
            return "unsupported"
        }

        if (this.activeCommand) {
            return "busy"
        }

        return syncStore.isOffline ? "offline" : null
    }

    /**
     * Enforces the lock for `origin`, then sends `action`. Resolves when the POST has ended.
     * `identity` is for an origin that has created the command's id and time itself.
     */
    async submitCommand(
        action: CommandAction,
        origin: ActionOrigin,
        identity?: Pick<CommandRequest, "id" | "createdAt">
    ): Promise<CommandSubmission> {
        const { appLockStore, clockStore, lifecycle } = this.dependencies

        const isAuthorized = this.getRefusal(action.type) === null && (await appLockStore.authorizeAction(origin))
        // Checked again, because the prompt can stay open for any length of time.
        const refusal = this.getRefusal(action.type) ?? (isAuthorized ? null : "notAuthorized")

        if (refusal) {
            return { refusal }
        }

        const startedAt = clockStore.getTime()
        const request = { ...action, id: generateUuid(), createdAt: toIsoTime(startedAt), ...identity }
        const followsUnreportedEffect = this.hasUnreportedEffect(action.type)
        const tracker = this.addTracker(createCommandRecord(request, origin, startedAt))

        tracker.addEvidence({ followsUnreportedEffect })
        // Owners often put the phone away as soon as the ring is full.
        lifecycle.extendBackgroundTime()
        const post = this.postCommand(tracker)

        this.observeInitialState(tracker)
        await post
        new CommandPoller(tracker, this.dependencies).start()

        return { refusal: null, tracker }
    }

    /** A command that is still `pending` afterwards has an unknown outcome. */
    private async postCommand(tracker: CommandTracker): Promise<void> {
        const { apiSession, clockStore, vin } = this.dependencies

        tracker.beginPost()

        try {
            await apiSession.call(async (api, accessToken) => {
                try {
                    tracker.addResult(await api.sendCommand(accessToken, vin, tracker.record.evidence.request), clockStore.getTime())
                } catch (error) {
                    if (!isOutcomeUnknown(error)) {
                        throw error
                    }
                }
            }, "command")
        } catch (error) {
            tracker.addRefusal(getErrorCode(error), error instanceof ApiError ? error.retryAfterMs : undefined)
        }

        tracker.endPost()
    }

    /** A change shows only against current readings, so an old cache is replaced by a read beside the POST. A setting needs no change. */
    private observeInitialState(tracker: CommandTracker): void {
        const { stateStore, syncStore } = this.dependencies
        const group = tracker.effectGroup

        if (group === undefined) {
            return
        }

        if (stateStore.state && (getCommandKind(tracker.command.type) === "setting" || this.isCacheCurrent(group))) {
            tracker.addObservation(stateStore.state, { isCached: true })
        } else {
            syncStore.readGroups([group])
        }
    }

    /** Whether the group that shows the effect of `type` may still lag behind an earlier command. */
    private hasUnreportedEffect(type: CommandType): boolean {
        const { state } = this.dependencies.stateStore
        const [group] = getAffectedGroups(type)

        return state !== null && this.trackers.some(({ effectGroup, record }) => effectGroup === group && isEffectUnreported(record.evidence, state))
    }

    private isCacheCurrent(group: StateGroup): boolean {
        const { clockStore, liveStreamStore, syncStore } = this.dependencies
        const cacheAgeMs = clockStore.getTime() - (syncStore.readAtByGroup[group] ?? 0)

        return liveStreamStore.streamingGroups.includes(group) || (cacheAgeMs <= MAX_CACHE_AGE_MS && !syncStore.failedGroups.includes(group))
    }

    private resumeCommand(record: CommandRecord): void {
        const tracker = this.addTracker(record)

        tracker.setNeedsRecheck(true)
        // An old command must not block the watch request that may have started this process.
        tracker.addEvidence({ isOverdue: this.dependencies.clockStore.getTime() - record.startedAt >= COMMAND_TIMEOUT_MS })
        new CommandPoller(tracker, this.dependencies).start()
    }

    private addTracker(record: CommandRecord): CommandTracker {
        const tracker = new CommandTracker(this.dependencies.vin, record)
        const replacedTracker = this.trackers.find(({ command }) => command.type === tracker.command.type)

        replacedTracker?.stopFollowing()
        this.trackers = [...this.trackers.filter((other) => other !== replacedTracker), tracker]

        return tracker
    }

    private handleStateChange({ state, update }: CarStateChange): void {
        for (const tracker of this.trackers) {
            if (tracker.effectGroup && update.reportedAtByGroup[tracker.effectGroup] && !this.isSuperseded(tracker)) {
                tracker.addObservation(state, { isCached: false })

                if (tracker.command.error && hasRequestedValue(tracker.record.evidence, state)) {
                    tracker.markFailureObsolete()
                }
            }
        }
    }

    /** A change in a group is credited to the newest command that affects it. */
    private isSuperseded(tracker: CommandTracker): boolean {
        return this.trackers.slice(this.trackers.indexOf(tracker) + 1).some(({ effectGroup }) => effectGroup === tracker.effectGroup)
    }
}
