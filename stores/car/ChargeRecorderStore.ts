import { compareStructural, makeObservable, observableRef, runInAction } from "mobx"
import { StateGroup } from "models/carState"
import { buildCharges, dropSettledObservations, getActiveSamples } from "models/charges/buildCharges"
import { ChargeSample } from "models/charges/charge"
import { recordObservation } from "models/charges/observation"
import { getCurrentGroups } from "models/mergeCarState"
import PQueue from "p-queue"
import { OPEN_CHARGES_RECORD, OpenCharges } from "services/storage/ChargeArchive"
import { RecordStorage } from "services/storage/RecordStorage"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { ChargeHistoryStore } from "stores/car/ChargeHistoryStore"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("ChargeRecorderStore")

const RECORDED_GROUPS: StateGroup[] = ["battery", "chargeLimit", "chargeSchedule", "odometer", "location"]

interface ChargeRecorderStoreDependencies {
    chargeHistoryStore: ChargeHistoryStore
    recordStorage: RecordStorage
    stateStore: CarStateStore
}

/** Keeps a car's recent observations, and saves the charges that they show to its history. Launch reads nothing. */
export class ChargeRecorderStore {
    /** `null` until the first update, or `loadObservations`. */
    private openCharges: OpenCharges | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: ChargeRecorderStoreDependencies) {
        makeObservable<this, "openCharges">(this, { openCharges: observableRef })
    }

    /** The readings of the charge in progress, oldest first. Empty while the car is not charging. */
    get activeSamples(): ChargeSample[] {
        return getActiveSamples(this.openCharges?.observations ?? [])
    }

    start(): void {
        this.dependencies.stateStore.subscribe((change) => this.handleStateChange(change))
    }

    async loadObservations(): Promise<void> {
        await this.queue.add(() => this.readOpenCharges()).catch(logError)
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private handleStateChange({ previousState, state, update }: CarStateChange): void {
        const receivedGroups = getCurrentGroups(previousState, update)

        const recordUpdate = async (): Promise<void> => {
            const previous = await this.readOpenCharges()
            // Kept in memory first, so that the next update repeats a save that fails.
            const unsaved = this.setOpenCharges({ ...previous, observations: recordObservation(previous.observations, state, receivedGroups) })
            const saved = this.setOpenCharges(await this.saveCharges(unsaved))

            if (!compareStructural(previous, saved)) {
                await this.dependencies.recordStorage.write(OPEN_CHARGES_RECORD, saved)
            }
        }

        if (receivedGroups.some((group) => RECORDED_GROUPS.includes(group))) {
            this.queue.add(recordUpdate).catch(logError)
        }
    }

    /** Brings the history in line with `observations`. Ids are stable, so a repeat after an interruption adds nothing twice. */
    private async saveCharges({ observations, savedCharges }: OpenCharges): Promise<OpenCharges> {
        const { chargeHistoryStore } = this.dependencies
        const savedById = new Map(savedCharges.map((charge) => [charge.id, charge]))
        const charges = buildCharges(observations).map((charge) => ({ ...charge, month: savedById.get(charge.id)?.month ?? charge.month }))

        for (const charge of charges.filter((built) => !compareStructural(built, savedById.get(built.id)))) {
            await chargeHistoryStore.saveDetectedCharge(charge, savedById.get(charge.id))
        }

        for (const charge of savedCharges.filter((saved) => !charges.some(({ id }) => id === saved.id))) {
            await chargeHistoryStore.retractDetectedCharge(charge)
        }

        const openObservations = dropSettledObservations(observations)

        return {
            observations: openObservations,
            savedCharges: buildCharges(openObservations).flatMap((open) => charges.filter(({ id }) => id === open.id))
        }
    }

    private async readOpenCharges(): Promise<OpenCharges> {
        return this.openCharges ?? this.setOpenCharges(await this.dependencies.recordStorage.read(OPEN_CHARGES_RECORD))
    }

    private setOpenCharges(openCharges: OpenCharges): OpenCharges {
        return runInAction(() => (this.openCharges = openCharges))
    }
}
