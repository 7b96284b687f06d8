import { when } from "mobx"
import { Command, CommandAction } from "models/command"
import { Services } from "services/Services"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CommandStore } from "stores/car/CommandStore"
import { describeCommand } from "utils/describeCar"
import { translate } from "utils/i18n"

interface ActionStoreDependencies extends Pick<Services, "haptics" | "toaster"> {
    commandStore: CommandStore
    profileStore: CarProfileStore
    signal: AbortSignal
    visibilityStore: VisibilityStore
    isSelected(): boolean
}

/** Submits the actions that the owner takes on the phone, and gives their feedback. */
export class ActionStore {
    constructor(private readonly dependencies: ActionStoreDependencies) {}

    async requestAction(action: CommandAction): Promise<void> {
        const { commandStore, haptics, signal, toaster, visibilityStore } = this.dependencies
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

        const { tracker } = submission

        if (tracker.command.status === "pending" && visibilityStore.isVisible) {
            toaster.show({ type: "info", title: translate("Command_OutcomeUnknown") })
        }

        when(
            () => tracker.isFinished,
            () => this.reportOutcome(tracker.command),
            { signal }
        )
    }

    /** A failure waits until the owner can see it. A success does not, because the car's state shows it. */
    private reportOutcome(command: Command): void {
        const { signal, visibilityStore } = this.dependencies

        if (visibilityStore.isVisible || command.status !== "confirmed") {
            when(
                () => visibilityStore.isVisible,
                () => this.showOutcomeToast(command),
                { signal }
            )
        }
    }

    private showOutcomeToast(command: Command): void {
        const { haptics, isSelected, profileStore, toaster } = this.dependencies
        const type = command.status === "confirmed" ? "success" : "error"
        const outcome = describeCommand(command)
        const title = isSelected() ? outcome : translate("Command_OtherCarOutcome", { nickname: profileStore.profile.nickname, outcome })

        haptics.play(type)
        toaster.show({ type, title, detail: command.error ?? undefined })
    }
}
