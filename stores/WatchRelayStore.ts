import { makeAutoObservable, when } from "mobx"
import { Command } from "models/command"
import { SnapshotCommand } from "models/displaySnapshot"
import { SECOND_MS, toIsoTime } from "models/time"
import { WatchReply, WatchRequest, watchRequestSchema } from "models/watchMessage"
import type { RootStore } from "stores/RootStore"
import { describeCommand } from "utils/describeCar"
import { translate, TranslationKey } from "utils/i18n"
import { parseJson } from "utils/parseJson"

const MAX_REQUEST_AGE_MS = 10 * SECOND_MS
/** The system gives a background task about 20 s. */
const MAX_TASK_DURATION_MS = 18 * SECOND_MS

const createRefusal = (requestId: string, reasonKey: TranslationKey): WatchReply => ({ requestId, status: "failed", message: translate(reasonKey) })

const describeForWatch = (command: Command): SnapshotCommand => ({
    requestId: command.id,
    status: command.status,
    message: command.error ?? describeCommand(command)
})

/** Passes a watch's request to the command path, or refuses it. A request is never queued. */
export class WatchRelayStore {
    private seenRequestIds = new Set<string>()

    constructor(private readonly root: RootStore) {
        makeAutoObservable(this)
    }

    /** The selected car's latest command, if a watch requested it. */
    get latestCommand(): SnapshotCommand | null {
        const { accountStore } = this.root.authStore
        const vin = accountStore?.carListStore.selectedVin
        const command = vin ? accountStore.commandStore.getTracker(vin)?.command : undefined

        return command && this.seenRequestIds.has(command.id) ? describeForWatch(command) : null
    }

    /** Calls `sendReply` once. Resolves when the outcome is in the snapshot or the background time is used up. */
    async handleRequest(requestJson: string, sendReply: (reply: WatchReply) => void): Promise<void> {
        const deadline = Date.now() + MAX_TASK_DURATION_MS
        const request = parseJson(requestJson, watchRequestSchema)
        const reply = request ? await this.relayRequest(request) : createRefusal("", "Error_invalidRequest")

        sendReply(reply)

        if (reply.status !== "failed") {
            const isFinished = (): boolean => !this.root.authStore.accountStore?.commandStore.activeCommand

            await Promise.allSettled([when(isFinished, { timeout: Math.max(0, deadline - Date.now()) })])
        }

        await this.root.flush()
    }

    private async relayRequest({ requestId, type, carId, sentAt }: WatchRequest): Promise<WatchReply> {
        if (this.seenRequestIds.has(requestId)) {
            return createRefusal(requestId, "Watch_DuplicateRequest")
        }

        this.seenRequestIds.add(requestId)
        this.root.services.network.refresh()
        await this.root.initialize()
        const { accountStore } = this.root.authStore

        if (accountStore === null) {
            return createRefusal(requestId, "Snapshot_SignedOut")
        }

        if (!accountStore.lockSettingsStore.areWatchActionsAllowed) {
            return createRefusal(requestId, "Watch_ActionsNotAllowed")
        }

        // A token refresh can take seconds, so it comes before the checks that must hold at the moment of sending.
        await accountStore.apiSession.prepareAccessToken()
        const car = accountStore.carListStore.selectedCar

        if (Math.abs(Date.now() - sentAt) > MAX_REQUEST_AGE_MS) {
            return createRefusal(requestId, "Watch_LateRequest")
        }

        if (car?.carId !== carId) {
            return createRefusal(requestId, "CommandRefusal_wrongCar")
        }

        const refusal = accountStore.commandStore.getRefusal(car.vin, type)

        if (refusal) {
            return createRefusal(requestId, `CommandRefusal_${refusal}`)
        }

        // With the watch's id and time, the server also refuses a request that is repeated or delayed from here on.
        const tracker = await accountStore.commandStore.sendCommand(car.vin, { id: requestId, type, createdAt: toIsoTime(sentAt) })

        return describeForWatch(tracker.command)
    }
}
