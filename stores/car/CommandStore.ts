import { makeAutoObservable } from "mobx"
import { Command, CommandAction, CommandRequest, CommandType } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { toIsoTime } from "models/time"
import { Services } from "services/Services"
import { ActionOrigin, AppLockStore } from "stores/account/AppLockStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CommandTracker, CommandTrackerDependencies } from "stores/car/CommandTracker"
import { v4 as generateUuid } from "uuid"

type CommandRefusal = "wrongCar" | "unsupported" | "offline" | "busy"

type CommandSubmission = { refusal: CommandRefusal | "notAuthorized" } | { refusal: null; tracker: CommandTracker }

interface CommandStoreDependencies extends CommandTrackerDependencies, Pick<Services, "lifecycle"> {
    appLockStore: AppLockStore
    profileStore: CarProfileStore
    isSelected(): boolean
}

/** The one path by which a command reaches a car. Nothing is queued or stored, so nothing can be replayed. */
export class CommandStore {
    private tracker: CommandTracker | null = null

    constructor(private readonly dependencies: CommandStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get latestCommand(): Command | null {
        return this.tracker?.command ?? null
    }

    /** The unfinished command. */
    get activeCommand(): Command | null {
        return this.tracker?.isFinished ? null : this.latestCommand
    }

    start(): void {
        this.dependencies.stateStore.subscribe(({ update }) => this.tracker?.handleUpdate(update))
        this.dependencies.liveStreamStore.subscribeToCommandResults((result) => this.tracker?.handleResult(result))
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

        const tracker = new CommandTracker(
            { ...action, id: generateUuid(), createdAt: toIsoTime(clockStore.getTime()), ...identity },
            this.dependencies
        )

        this.replaceTracker(tracker)
        // Owners often put the phone away as soon as the ring is full.
        lifecycle.extendBackgroundTime()
        await tracker.sendCommand()

        return { refusal: null, tracker }
    }

    private replaceTracker(tracker: CommandTracker): void {
        this.tracker?.stopPolling()
        this.tracker = tracker
    }
}
