import { makeAutoObservable, observableRef, runInAction } from "mobx"
import { advanceChargeSession, ChargeSession, chargeSessionSchema } from "models/chargeSession"
import { getCurrentGroups } from "models/mergeCarState"
import PQueue from "p-queue"
import { ChargeArchive } from "services/storage/ChargeArchive"
import { defineRecord } from "services/storage/StoredRecord"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("ChargeHistoryStore")

const RECENT_CHARGES_RECORD = defineRecord({
    key: "recentCharges",
    kind: "ownerData",
    schema: z
        .object({ activeSession: chargeSessionSchema.nullable().default(null), unarchivedSessions: z.array(chargeSessionSchema).default([]) })
        .prefault({})
})

interface ChargeHistoryStoreDependencies extends PersistenceDependencies {
    chargeArchive: ChargeArchive
    stateStore: CarStateStore
}

/** Records the charges of a car that the app observes. Launch loads only the charge in progress; the archive loads when the owner opens it. */
export class ChargeHistoryStore {
    activeSession = RECENT_CHARGES_RECORD.defaults.activeSession
    /** A finished charge stays here until the archive holds it, so an interruption cannot lose it. */
    unarchivedSessions = RECENT_CHARGES_RECORD.defaults.unarchivedSessions
    /** The finished charges, newest first, or `null` until `loadHistory` has read them. */
    sessions: ChargeSession[] | null = null
    hasLoadFailed = false
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: ChargeHistoryStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, {
            dependencies: false,
            activeSession: observableRef,
            unarchivedSessions: observableRef,
            sessions: observableRef
        })
    }

    load(): Promise<void> {
        return persistStore(this, RECENT_CHARGES_RECORD, this.dependencies)
    }

    start(): void {
        this.dependencies.stateStore.subscribe((change) => this.recordState(change))
    }

    async loadHistory(): Promise<void> {
        this.hasLoadFailed = false
        this.archiveSessions()

        try {
            const sessions = await this.queue.add(() => this.dependencies.chargeArchive.readAll())

            runInAction(() => (this.sessions = sessions.reverse()))
        } catch {
            runInAction(() => (this.hasLoadFailed = true))
        }
    }

    async clearHistory(): Promise<void> {
        const { chargeArchive, toaster } = this.dependencies

        this.unarchivedSessions = []

        try {
            await this.queue.add(() => chargeArchive.clear())
        } catch {
            toaster.show({ type: "error", title: translate("Storage_SaveFailed") })
        }

        await this.loadHistory()
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private recordState({ previousState, state, update }: CarStateChange): void {
        if (!getCurrentGroups(previousState, update).includes("battery")) {
            return
        }

        const { activeSession, finishedSession } = advanceChargeSession(this.activeSession, previousState, state)

        this.activeSession = activeSession

        if (finishedSession) {
            this.unarchivedSessions = [...this.unarchivedSessions, finishedSession]
            this.archiveSessions()

            if (this.sessions) {
                this.loadHistory()
            }
        }
    }

    /** After a failure, the charges stay in `unarchivedSessions` for the next call. */
    private archiveSessions(): void {
        this.queue
            .add(async () => {
                for (const session of this.unarchivedSessions) {
                    await this.dependencies.chargeArchive.append(session)
                    runInAction(() => (this.unarchivedSessions = this.unarchivedSessions.filter((other) => other !== session)))
                }
            })
            .catch(logError)
    }
}
