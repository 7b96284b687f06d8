import { compareStructural, makeAutoObservable, observableStruct, reaction } from "mobx"
import { OwnedCar } from "models/car"
import { ChargeCountdown } from "models/chargeCountdown"
import { CountdownStatus, countdownStatusSchema, planCountdown } from "models/countdownPlan"
import { CarKnowledge } from "models/freshness"
import { EpochMs } from "models/time"
import PQueue from "p-queue"
import { buildCountdown } from "services/countdown/buildCountdown"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { CarListStore } from "stores/account/CarListStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("CountdownStore")

const COUNTDOWNS_RECORD = defineRecord({
    key: "cache/countdowns",
    kind: "cache",
    schema: z.object({ statusByCarId: z.record(z.string(), countdownStatusSchema).default({}) }).prefault({})
})

interface EligibleCar {
    car: OwnedCar
    knowledge: CarKnowledge
    reminderAt: EpochMs | null
    isAwaitingPosition: boolean
}

interface CountdownStoreDependencies extends PersistenceDependencies, Pick<Services, "countdownDisplay"> {
    carListStore: CarListStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    settingsStore: SettingsStore
    signal: AbortSignal
}

/** Makes the lock screen's countdowns match what `planCountdown` decides. */
export class CountdownStore {
    statusByCarId = COUNTDOWNS_RECORD.defaults.statusByCarId
    private readonly sentCountdowns = new Map<string, ChargeCountdown>()
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: CountdownStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "sentCountdowns">(this, {
            dependencies: false,
            sentCountdowns: false,
            statusByCarId: observableStruct
        })
    }

    private get eligibleCars(): EligibleCar[] {
        const { carListStore, settingsStore } = this.dependencies

        if (!settingsStore.isCountdownOn) {
            return []
        }

        return carListStore.visibleCars
            .filter(({ presenceStore }) => !presenceStore.isReminderSilent)
            .flatMap(({ freshnessStore: { knowledge }, presenceStore, profile, reminderStore, syncStore }) =>
                knowledge
                    ? [
                          {
                              car: profile,
                              knowledge,
                              reminderAt: reminderStore.status.scheduledFor,
                              isAwaitingPosition: presenceStore.needsPosition && syncStore.isReading
                          }
                      ]
                    : []
            )
    }

    load(): Promise<void> {
        return persistStore(this, COUNTDOWNS_RECORD, this.dependencies)
    }

    start(): void {
        const { clockStore, deviceStore, settingsStore, signal } = this.dependencies

        // A background refresh reads the position after the battery, so it waits for `flush`. Each clock tick retries a refused start.
        reaction(
            () => deviceStore.isForeground && [this.eligibleCars, settingsStore.units, clockStore.now],
            (inputs) => inputs && this.flush(),
            { fireImmediately: true, signal }
        )
    }

    /** Updates every countdown, and records those that the owner has dismissed. */
    async flush(): Promise<void> {
        await this.queue.add(() => this.updateCountdowns()).catch(logError)
    }

    private async updateCountdowns(): Promise<void> {
        const displayedCarIds = await this.dependencies.countdownDisplay.listCarIds()
        const { eligibleCars } = this

        if (this.dependencies.signal.aborted) {
            return
        }

        for (const carId of new Set([...displayedCarIds, ...Object.keys(this.statusByCarId)])) {
            if (!eligibleCars.some(({ car }) => car.carId === carId)) {
                this.setStatus(carId, null)
                await this.dependencies.countdownDisplay.end(carId)
            }
        }

        for (const eligibleCar of eligibleCars) {
            await this.applyPlan(eligibleCar, displayedCarIds.includes(eligibleCar.car.carId))
        }
    }

    private async applyPlan(eligibleCar: EligibleCar, isDisplayed: boolean): Promise<void> {
        const { clockStore, countdownDisplay } = this.dependencies
        const { carId } = eligibleCar.car
        const stored = this.statusByCarId[carId] ?? null
        const expiresAt = stored ? countdownDisplay.getExpiryTime(stored) : 0
        const { action, status } = planCountdown(stored, { ...eligibleCar, now: clockStore.getTime(), isDisplayed, expiresAt })

        if (action === "start") {
            const countdown = this.buildContent(eligibleCar, status)

            this.setStatus(carId, (await countdownDisplay.start(countdown)) ? status : null)
            this.sentCountdowns.set(carId, countdown)
            return
        }

        this.setStatus(carId, status)

        if (action === "update") {
            await this.updateIfChanged(this.buildContent(eligibleCar, status))
        } else if (action === "end") {
            await countdownDisplay.end(carId)
        }
    }

    private async updateIfChanged(countdown: ChargeCountdown): Promise<void> {
        if (!compareStructural(countdown, this.sentCountdowns.get(countdown.carId))) {
            await this.dependencies.countdownDisplay.update(countdown)
            this.sentCountdowns.set(countdown.carId, countdown)
        }
    }

    private buildContent({ car, knowledge, reminderAt }: EligibleCar, { completeAt }: CountdownStatus): ChargeCountdown {
        const { clockStore, settingsStore } = this.dependencies
        const toDeviceTime = (time: EpochMs): EpochMs => clockStore.toDeviceTime(time)

        return buildCountdown({ car, state: knowledge.state, completeAt, reminderAt, units: settingsStore.units, toDeviceTime }, clockStore.getTime())
    }

    private setStatus(carId: string, status: CountdownStatus | null): void {
        const otherEntries = Object.entries(this.statusByCarId).filter(([otherId]) => otherId !== carId)

        this.statusByCarId = Object.fromEntries(status ? [...otherEntries, [carId, status]] : otherEntries)
    }
}
