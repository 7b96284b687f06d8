import { makeAutoObservable, when } from "mobx"
import { Command, CommandAction, CommandRequest, CommandType, isCommandSupported } from "models/command"
import { toIsoTime } from "models/time"
import type { AccountStore } from "stores/AccountStore"
import { CommandTracker } from "stores/CommandTracker"
import { describeCommand } from "utils/describeCar"
import { translate } from "utils/i18n"
import { v4 as generateUuid } from "uuid"

type CommandRefusal = "wrongCar" | "unsupported" | "offline" | "busy"

/** The one path by which the phone and the watch send commands. Nothing is queued or stored, so nothing can be replayed. */
export class CommandStore {
    private trackerByVin: Record<string, CommandTracker> = {}

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    /** The selected car's unfinished command. */
    get activeCommand(): Command | null {
        const { selectedVin } = this.account.carListStore
        const tracker = selectedVin === null ? undefined : this.getTracker(selectedVin)

        return tracker && !tracker.isFinished ? tracker.command : null
    }

    /** Returns the tracker of the car's latest command. */
    getTracker(vin: string): CommandTracker | undefined {
        return this.trackerByVin[vin]
    }

    /** Returns why a command of `type` cannot go to `vin` now, or `null` when it can. */
    getRefusal(vin: string, type: CommandType): CommandRefusal | null {
        const { carListStore, syncStore } = this.account

        if (carListStore.selectedCar?.vin !== vin) {
            return "wrongCar"
        }

        if (!isCommandSupported(type, carListStore.selectedCar.capabilities)) {
            return "unsupported"
        }

        if (this.activeCommand) {
            return "busy"
        }

        return syncStore.isOffline ? "offline" : null
    }

    /** Sends the owner's action after the biometric gate, and reports its outcome in a toast. */
    async requestAction(vin: string, action: CommandAction): Promise<void> {
        const { appLockStore, root, signal } = this.account

        const isAuthorized = this.getRefusal(vin, action.type) === null && (await appLockStore.authorize())
        // Checked again, because the prompt can stay open for any length of time.
        const refusal = this.getRefusal(vin, action.type) ?? (isAuthorized ? null : "notAuthorized")

        if (refusal) {
            root.services.haptics.play("error")
            root.services.toaster.show({
                type: "error",
                title: translate(`CommandFailed_${action.type}`),
                detail: translate(`CommandRefusal_${refusal}`)
            })

            return
        }

        // Owners often put the phone away as soon as the ring is full.
        root.services.lifecycle.extendBackgroundTime()
        const tracker = await this.sendCommand(vin, { ...action, id: generateUuid(), createdAt: toIsoTime(Date.now()) })

        if (tracker.command.status === "pending" && this.account.isVisible) {
            root.services.toaster.show({ type: "info", title: translate("Command_OutcomeUnknown") })
        }

        when(
            () => tracker.isFinished,
            () => this.reportOutcome(tracker.command),
            { signal }
        )
    }

    /** The caller has checked `getRefusal` and the gate. Resolves when the POST has ended. */
    async sendCommand(vin: string, request: CommandRequest): Promise<CommandTracker> {
        const tracker = new CommandTracker(this.account, vin, request)

        this.trackerByVin[vin] = tracker
        await tracker.send()

        return tracker
    }

    /** A failure waits until the owner can see it. A success does not, because the car's state shows it. */
    private reportOutcome(command: Command): void {
        const { account } = this

        if (account.isVisible || command.status !== "confirmed") {
            when(
                () => account.isVisible,
                () => this.showOutcomeToast(command),
                { signal: account.signal }
            )
        }
    }

    private showOutcomeToast(command: Command): void {
        const { carListStore, root } = this.account
        const type = command.status === "confirmed" ? "success" : "error"
        const outcome = describeCommand(command)
        const otherCar = command.vin === carListStore.selectedVin ? undefined : carListStore.findCar(command.vin)
        const title = otherCar ? translate("Command_OtherCarOutcome", { nickname: otherCar.nickname, outcome }) : outcome

        root.services.haptics.play(type)
        root.services.toaster.show({ type, title, detail: command.error ?? undefined })
    }
}
