import { makeAutoObservable, when } from "mobx"
import { SnapshotCommand } from "models/displaySnapshot"
import { EpochMs, SECOND_MS, toIsoTime } from "models/time"
import { WatchReply, WatchRequest, watchRequestSchema } from "models/watchMessage"
import { Services } from "services/Services"
import { AuthStore } from "stores/AuthStore"
import { CommandStore } from "stores/car/CommandStore"
import { ClockStore } from "stores/ClockStore"
import { toSnapshotCommand } from "utils/describeCommand"
import { translate, TranslationKey } from "utils/i18n"
import { parseJson } from "utils/parseJson"

const MAX_REQUEST_AGE_MS = 10 * SECOND_MS
/** The system gives a background task about 20 s. */
const MAX_TASK_DURATION_MS = 18 * SECOND_MS

const createRefusal = (requestId: string, reasonKey: TranslationKey): WatchReply => ({ requestId, status: "failed", message: translate(reasonKey) })

interface WatchRelayStoreDependencies extends Pick<Services, "network"> {
    authStore: AuthStore
    clockStore: ClockStore
    /** A request can be what starts the process. */
    initializeStores(): Promise<void>
    flushStores(): Promise<void>
}

/** Passes a watch's request to the command path, or refuses it. A request is never queued. */
export class WatchRelayStore {
    private seenRequestIds = new Set<string>()

    constructor(private readonly dependencies: WatchRelayStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    /** The selected car's latest command, if a watch requested it. */
    get latestCommand(): SnapshotCommand | null {
        const tracker = this.selectedCommandStore?.latestTracker

        return tracker?.record.origin === "watch" ? toSnapshotCommand(tracker.command) : null
    }

    private get selectedCommandStore(): CommandStore | undefined {
        return this.dependencies.authStore.accountStore?.carListStore.selectedCar?.commandStore
    }

    /** Calls `sendReply` once. Resolves when the outcome is in the snapshot or the background time is used up. */
    async handleRequest(requestJson: string, sendReply: (reply: WatchReply) => void): Promise<void> {
        const deadline = Date.now() + MAX_TASK_DURATION_MS
        const request = parseJson(requestJson, watchRequestSchema)
        const reply = request ? await this.relayRequest(request) : createRefusal("", "Error_invalidRequest")

        sendReply(reply)

        if (reply.status !== "failed") {
            await this.waitForOutcome(deadline)
        }

        await this.dependencies.flushStores()
    }

    /** Resolves at `deadline` at the latest. */
    private waitForOutcome(deadline: EpochMs): Promise<void> {
        return new Promise((resolve) => {
            when(() => !this.selectedCommandStore?.isAwaitingOutcome, resolve, {
                timeout: Math.max(0, deadline - Date.now()),
                onError: () => resolve()
            })
        })
    }

    private async relayRequest({ requestId, type, carId, sentAt }: WatchRequest): Promise<WatchReply> {
        const { authStore, clockStore, initializeStores, network } = this.dependencies

        if (this.seenRequestIds.has(requestId)) {
            return createRefusal(requestId, "Watch_DuplicateRequest")
        }

        this.seenRequestIds.add(requestId)
        network.refresh()
        await initializeStores()
        const { accountStore } = authStore

        if (accountStore === null) {
            return createRefusal(requestId, "Snapshot_SignedOut")
        }

        // A token refresh can take seconds, so it comes before the checks that must hold at the moment of sending.
        if (accountStore.lockSettingsStore.areWatchActionsAllowed) {
            await accountStore.apiSession.prepareAccessToken()
        }

        const { selectedCar } = accountStore.carListStore

        // A watch takes its time from the phone, so `sentAt` is a device time.
        if (Math.abs(Date.now() - sentAt) > MAX_REQUEST_AGE_MS) {
            return createRefusal(requestId, "Watch_LateRequest")
        }

        if (selectedCar?.profile.carId !== carId) {
            return createRefusal(requestId, "CommandRefusal_wrongCar")
        }

        const action = type === "heat" ? selectedCar.climateStore.quickHeatAction : { type }
        // With the watch's id and time, the server also refuses a request that is repeated or delayed from here on.
        const submission = await selectedCar.commandStore.submitCommand(action, "watch", {
            id: requestId,
            createdAt: toIsoTime(clockStore.toServerTime(sentAt))
        })

        if (submission.refusal) {
            return createRefusal(
                requestId,
                submission.refusal === "notAuthorized" ? "Watch_ActionsNotAllowed" : `CommandRefusal_${submission.refusal}`
            )
        }

        return toSnapshotCommand(submission.tracker.command)
    }
}
