import { reaction } from "mobx"
import { CommandAction } from "models/command"
import { Services } from "services/Services"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CommandStore } from "stores/car/CommandStore"
import { CommandTracker } from "stores/car/CommandTracker"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"
import { describeCommand } from "utils/describeCommand"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

interface ActionStoreDependencies extends Pick<Services, "haptics" | "toaster"> {
    clockStore: ClockStore
    commandStore: CommandStore
    profileStore: CarProfileStore
    settingsStore: SettingsStore
    signal: AbortSignal
    visibilityStore: VisibilityStore
    isSelected(): boolean
}

/** Submits the actions that the owner takes on the phone, and gives their feedback. */
export class ActionStore {
    constructor(private readonly dependencies: ActionStoreDependencies) {}

    /** An outcome waits until the owner can see it. */
    start(): void {
        const { commandStore, signal, visibilityStore } = this.dependencies

        reaction(
            () =>
                commandStore.trackers.filter(
                    (tracker) => visibilityStore.isVisible && tracker.record.origin === "phone" && tracker.needsAnnouncement
                ),
            (trackers) => trackers.forEach((tracker) => this.announceOutcome(tracker)),
            { signal }
        )
    }

    async requestAction(action: CommandAction): Promise<void> {
        const { commandStore, haptics, toaster, visibilityStore } = this.dependencies
        const submission = await commandStore.submitCommand(action, "phone")

        if (submission.refusal) {
            haptics.play("error")
            toaster.show({
                type: "error",
                title: translate(`CommandFailed_${action.type}`),
                detail: translate(`CommandRefusal_${submission.refusal}`)
            })

            return
        }

        if (submission.tracker.command.status === "pending" && visibilityStore.isVisible) {
            toaster.show({ type: "info", title: translate("Command_OutcomeUnknown") })
        }
    }

    private announceOutcome(tracker: CommandTracker): void {
        const { haptics, isSelected, profileStore, toaster } = this.dependencies
        const { command } = tracker
        const outcome = describeCommand(command)
        const title = isSelected() ? outcome : translate("Command_OtherCarOutcome", { nickname: profileStore.profile.nickname, outcome })

        tracker.markAnnounced()

        if (command.status === "unchanged") {
            toaster.show({ type: "info", title, detail: this.describeLastReport(tracker) })
        } else if (command.status === "waiting") {
            toaster.show({ type: "info", title, detail: translate("Command_WaitingDetail") })
        } else {
            const type = command.status === "confirmed" ? "success" : "error"

            haptics.play(type)
            toaster.show({ type, title, detail: command.error ?? undefined })
        }
    }

    private describeLastReport({ record }: CommandTracker): string | undefined {
        const { clockStore, settingsStore } = this.dependencies
        const observation = record.evidence.observations.at(-1)

        return (
            observation &&
            translate("Command_UnchangedDetail", { time: formatTime(observation.reportedAt, clockStore.getTime(), settingsStore.units) })
        )
    }
}
