import { makeObservable, observable, observableRef, observableShallow, reaction, runInAction } from "mobx"
import { Charge, ChargeKey, DetectedCharge } from "models/charges/charge"
import { applyCorrection, ChargeCorrection, createMissedCharge, mergeDetectedCharge, MissedCharge } from "models/charges/chargeChanges"
import { applyPricing } from "models/charges/chargeCost"
import { ChargeMerge, mergeCharges } from "models/charges/mergeCharges"
import { MAX_DRIFT_PCT } from "models/charges/observation"
import { Month } from "models/month"
import PQueue from "p-queue"
import { ChargeArchive } from "services/storage/ChargeArchive"
import { SavedLocationStore } from "stores/account/SavedLocationStore"
import { ClockStore } from "stores/ClockStore"
import { PersistenceDependencies } from "stores/persistStore"
import { translate } from "utils/i18n"
import { v4 as generateUuid } from "uuid"

/** The latest month may hold only the charge in progress. */
const RECENT_MONTH_COUNT = 2

interface ChargeHistoryStoreDependencies extends PersistenceDependencies {
    clockStore: ClockStore
    savedLocationStore: SavedLocationStore
    signal: AbortSignal
}

/** The one writer of a car's charges. Launch reads none of them; a screen loads the months that it shows. */
export class ChargeHistoryStore {
    /** The months that have charges, oldest first, or `null` until `loadMonths` has listed them. */
    months: Month[] | null = null
    hasLoadFailed = false
    private readonly chargesByMonth = new Map<Month, Charge[]>()
    private readonly archive: ChargeArchive
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: ChargeHistoryStoreDependencies) {
        this.archive = new ChargeArchive(dependencies.recordStorage, (month, charges) => runInAction(() => this.handleMonthWritten(month, charges)))
        makeObservable<this, "chargesByMonth">(this, { months: observableRef, hasLoadFailed: observable, chargesByMonth: observableShallow })
    }

    /** The charges of the latest months that have any, oldest first. Every call of `loadMonths` loads them. */
    get recentCharges(): Charge[] {
        return (this.months ?? []).slice(-RECENT_MONTH_COUNT).flatMap((month) => this.getCharges(month) ?? [])
    }

    start(): void {
        const { savedLocationStore, signal } = this.dependencies

        reaction(
            () => savedLocationStore.pricing,
            () => this.saveChange(() => this.updateAllMonths((charges) => charges.map((charge) => this.priceCharge(charge)))),
            { signal }
        )
    }

    /** Returns the charges of `month`, oldest first, or `undefined` until it is loaded. */
    getCharges(month: Month): Charge[] | undefined {
        return this.chargesByMonth.get(month)
    }

    findCharge({ id, month }: ChargeKey): Charge | undefined {
        return this.getCharges(month)?.find((charge) => charge.id === id)
    }

    /** Loads `requestedMonths` and `recentCharges`. A failure sets `hasLoadFailed`. */
    async loadMonths(requestedMonths: Month[] = []): Promise<void> {
        runInAction(() => (this.hasLoadFailed = false))

        await this.queue.add(() => this.readMonths(requestedMonths)).catch(() => runInAction(() => (this.hasLoadFailed = true)))
    }

    /** Resolves the charges of the months that pass `includesMonth`, oldest first, without keeping them. Rejects when the storage fails. */
    readCharges(includesMonth: (month: Month) => boolean = () => true): Promise<Charge[]> {
        return this.queue.add(async () => this.readChargesOfMonths((await this.archive.listMonths()).filter(includesMonth)))
    }

    /** Adds those of `charges` whose id is new, and resolves their number. Rejects when the storage fails. */
    importCharges(charges: Charge[]): Promise<number> {
        return this.queue.add(() => this.archive.addCharges(charges.map((charge) => this.priceCharge(charge))))
    }

    /** Applies `mergeCharges`. Rejects when the storage fails. */
    restoreCharges(charges: Charge[]): Promise<ChargeMerge> {
        return this.queue.add(async () => {
            const merge = mergeCharges(await this.readChargesOfMonths(await this.archive.listMonths()), charges)

            await this.archive.addCharges(merge.addedCharges.map((charge) => this.priceCharge(charge)))

            for (const charge of merge.updatedCharges) {
                await this.updateCharge(charge, () => charge)
            }

            return merge
        })
    }

    /** `previous` is the version that was last saved. If the owner has deleted it, it returns only when the car charges further. */
    async saveDetectedCharge(detected: DetectedCharge, previous: DetectedCharge | undefined): Promise<void> {
        const isNewCharging = previous === undefined || detected.endLevel.pct - previous.endLevel.pct > MAX_DRIFT_PCT

        await this.queue.add(() =>
            this.updateCharge(detected, (stored) => (stored || isNewCharging ? mergeDetectedCharge(stored, detected) : undefined))
        )
    }

    /** Removes a charge that later readings have disproved, unless the owner has typed its cost. */
    async retractDetectedCharge(key: ChargeKey): Promise<void> {
        await this.queue.add(() => this.updateCharge(key, (stored) => (stored?.enteredCost ? stored : undefined)))
    }

    addMissedCharge(missedCharge: MissedCharge): Promise<boolean> {
        const charge = this.markCorrected(createMissedCharge(generateUuid(), missedCharge))

        return this.saveChange(() => this.updateCharge(charge, () => charge))
    }

    correctCharge(key: ChargeKey, correction: ChargeCorrection): Promise<boolean> {
        return this.saveChange(() => this.updateCharge(key, (stored) => stored && this.markCorrected(applyCorrection(stored, correction))))
    }

    deleteCharge(key: ChargeKey): Promise<boolean> {
        return this.saveChange(() => this.updateCharge(key, () => undefined))
    }

    clearHistory(): Promise<boolean> {
        return this.saveChange(async () => {
            await this.updateAllMonths(() => [])
            await this.archive.removeUnreadableMonths()
        })
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    /** Resolves whether the owner's change was saved, and shows a toast if it was not. */
    private async saveChange(change: () => Promise<unknown>): Promise<boolean> {
        try {
            await this.queue.add(change)

            return true
        } catch {
            this.dependencies.toaster.show({ type: "error", title: translate("Storage_SaveFailed") })

            return false
        }
    }

    private markCorrected(charge: Charge): Charge {
        return { ...charge, correctedAt: this.dependencies.clockStore.getTime() }
    }

    private priceCharge(charge: Charge): Charge {
        return applyPricing(charge, this.dependencies.savedLocationStore.pricing)
    }

    /** `undefined` stands for an absent charge, as the argument of `update` and as its result. */
    private async updateCharge({ id, month }: ChargeKey, update: (stored: Charge | undefined) => Charge | undefined): Promise<void> {
        await this.archive.updateMonth(month, (charges) => {
            const updatedCharge = update(charges.find((charge) => charge.id === id))
            const otherCharges = charges.filter((charge) => charge.id !== id)

            return updatedCharge ? [...otherCharges, this.priceCharge(updatedCharge)] : otherCharges
        })
    }

    private async updateAllMonths(update: (charges: Charge[]) => Charge[]): Promise<void> {
        for (const month of (await this.archive.listMonths()).reverse()) {
            await this.archive.updateMonth(month, update)
        }
    }

    /** Prices on reading too, for a charge that a change of prices did not reach because the process ended. */
    private async readMonth(month: Month): Promise<Charge[]> {
        return (await this.archive.readMonth(month)).map((charge) => this.priceCharge(charge))
    }

    private async readChargesOfMonths(months: Month[]): Promise<Charge[]> {
        return (await Promise.all(months.map((month) => this.readMonth(month)))).flat()
    }

    private async readMonths(requestedMonths: Month[]): Promise<void> {
        const months = this.months ?? (await this.archive.listMonths())
        const missingMonths = [...new Set([...requestedMonths, ...months.slice(-RECENT_MONTH_COUNT)])].filter(
            (month) => !this.chargesByMonth.has(month)
        )
        const records = await Promise.all(missingMonths.map(async (month) => ({ month, charges: await this.readMonth(month) })))

        runInAction(() => {
            this.months = months
            records.forEach(({ month, charges }) => this.chargesByMonth.set(month, charges))
        })
    }

    private handleMonthWritten(month: Month, charges: Charge[]): void {
        const otherMonths = this.months?.filter((other) => other !== month)

        this.chargesByMonth.set(month, charges)

        if (otherMonths) {
            this.months = charges.length > 0 ? [...otherMonths, month].sort() : otherMonths
        }
    }
}
