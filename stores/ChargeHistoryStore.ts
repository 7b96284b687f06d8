import { makeAutoObservable, observableRef, observableShallow, runInAction } from "mobx"
import { CarState } from "models/carState"
import { advanceChargeSession, ChargeSession, chargeSessionSchema } from "models/chargeSession"
import pLimit from "p-limit"
import { ChargeArchive } from "services/storage/ChargeArchive"
import type { AccountStore } from "stores/AccountStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"
import { z } from "zod"

const finishedChargeSchema = z.object({ vin: z.string(), session: chargeSessionSchema })

const recentChargesSchema = z.object({
    activeSessionByVin: z.record(z.string(), chargeSessionSchema.nullable()),
    unarchivedCharges: z.array(finishedChargeSchema)
})

interface LoadedHistory {
    vin: string
    /** Newest first. */
    sessions: ChargeSession[]
}

/** Records the charges that the app observes. Launch loads only the charges in progress; the archive loads when the owner opens it. */
export class ChargeHistoryStore {
    activeSessionByVin: Record<string, ChargeSession | null> = {}
    /** A finished charge stays here until the archive holds it, so an interruption cannot lose it. */
    unarchivedCharges: z.infer<typeof finishedChargeSchema>[] = []
    loadedHistory: LoadedHistory | null = null
    hasLoadFailed = false
    private readonly enqueue = pLimit(1)

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { activeSessionByVin: observableShallow, unarchivedCharges: observableShallow, loadedHistory: observableRef })
    }

    /** The selected car's charge in progress. */
    get activeSession(): ChargeSession | null {
        const { selectedVin } = this.account.carListStore

        return selectedVin === null ? null : (this.activeSessionByVin[selectedVin] ?? null)
    }

    /** The selected car's finished charges, newest first, or `null` until `loadHistory` has read them. */
    get sessions(): ChargeSession[] | null {
        return this.loadedHistory?.vin === this.account.carListStore.selectedVin ? this.loadedHistory.sessions : null
    }

    load(): Promise<void> {
        return this.account.persistence.persistProperties(this, "recentCharges", recentChargesSchema)
    }

    recordState(previousState: CarState | undefined, state: CarState): void {
        const { vin } = state
        const { activeSession, finishedSession } = advanceChargeSession(this.activeSessionByVin[vin] ?? null, previousState, state)

        this.activeSessionByVin[vin] = activeSession

        if (finishedSession) {
            this.unarchivedCharges.push({ vin, session: finishedSession })
            this.archiveCharges()

            if (this.loadedHistory?.vin === vin) {
                this.loadHistory(vin)
            }
        }
    }

    async loadHistory(vin: string): Promise<void> {
        this.hasLoadFailed = false
        this.archiveCharges()

        try {
            const sessions = await this.enqueue(() => this.getArchive(vin).readAll())

            runInAction(() => (this.loadedHistory = { vin, sessions: sessions.reverse() }))
        } catch {
            runInAction(() => (this.hasLoadFailed = true))
        }
    }

    async clearHistory(vin: string): Promise<void> {
        this.unarchivedCharges = this.unarchivedCharges.filter((charge) => charge.vin !== vin)

        try {
            await this.enqueue(() => this.getArchive(vin).clear())
        } catch {
            this.account.root.services.toaster.show({ type: "error", title: translate("Storage_SaveFailed") })
        }

        await this.loadHistory(vin)
    }

    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }

    /** After a failure, the charges stay in `unarchivedCharges` for the next call. */
    private archiveCharges(): void {
        this.enqueue(async () => {
            for (const charge of [...this.unarchivedCharges]) {
                await this.getArchive(charge.vin).append(charge.session)
                runInAction(() => (this.unarchivedCharges = this.unarchivedCharges.filter((other) => other !== charge)))
            }
        }).catch(logError)
    }

    private getArchive(vin: string): ChargeArchive {
        return new ChargeArchive(this.account.storage, vin)
    }
}
