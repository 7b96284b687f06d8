import { compareStructural, makeAutoObservable, reaction, runInAction } from "mobx"
import { MINUTE_MS } from "models/time"
import { CarWakeUpSituation, planWakeUp } from "models/wakeUpPlan"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { BackgroundRefreshStore } from "stores/account/BackgroundRefreshStore"
import { CarListStore } from "stores/account/CarListStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

/** The read that iOS allows just after the owner leaves the app is no sign that the system wakes Ursa. */
const MIN_WAKE_UP_DELAY_MS = MINUTE_MS

const WAKE_UPS_RECORD = defineRecord({
    key: "cache/wakeUps",
    kind: "cache",
    schema: z.object({ leftAt: z.number().nullable().default(null), lastRefreshAt: z.number().nullable().default(null) }).prefault({})
})

interface WakeUpStoreDependencies extends PersistenceDependencies, Pick<Services, "refreshScheduler"> {
    backgroundRefreshStore: BackgroundRefreshStore
    carListStore: CarListStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    signal: AbortSignal
}

/** Asks the system for the background refresh that `planWakeUp` decides, and records the last one. */
export class WakeUpStore {
    leftAt = WAKE_UPS_RECORD.defaults.leftAt
    /** When a background refresh last reached a car. */
    lastRefreshAt = WAKE_UPS_RECORD.defaults.lastRefreshAt

    constructor(private readonly dependencies: WakeUpStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    private get cars(): CarWakeUpSituation[] {
        const { backgroundRefreshStore, carListStore } = this.dependencies

        return (backgroundRefreshStore.status === "off" ? [] : carListStore.visibleCars).map(({ alertStore, reminderStore, stateStore }) => ({
            isChargeSeen: stateStore.completeAt !== null && stateStore.completeAt > (this.leftAt ?? 0),
            reminderAt: reminderStore.status.scheduledFor,
            alertDueAt: alertStore.unsecuredDueAt
        }))
    }

    load(): Promise<void> {
        return persistStore(this, WAKE_UPS_RECORD, this.dependencies)
    }

    start(): void {
        const { clockStore, deviceStore, signal } = this.dependencies

        reaction(
            () => deviceStore.isForeground,
            (isForeground) => !isForeground && this.watchForCharge(),
            { signal }
        )

        reaction(
            () => [this.leftAt, this.cars, clockStore.offsetMs],
            () => this.scheduleWakeUp(),
            { equals: compareStructural, fireImmediately: true, signal }
        )
    }

    /** Call this when the owner leaves the app or the car. Requests refreshes after 2, 5 and 10 minutes, until a charge is seen. */
    watchForCharge(): void {
        this.leftAt = this.dependencies.clockStore.getTime()
    }

    /** Refreshes every visible car. The next wake-up is requested first, because the system can cut this run short. */
    async handleWakeUp(): Promise<void> {
        const { carListStore, clockStore, deviceStore } = this.dependencies

        this.scheduleWakeUp()
        await carListStore.refreshInBackground()

        const now = clockStore.getTime()
        const hasReachedCar = carListStore.visibleCars.some(({ syncStore }) => !syncStore.failedGroups.includes("battery"))

        if (hasReachedCar && !deviceStore.isForeground && now - (this.leftAt ?? 0) >= MIN_WAKE_UP_DELAY_MS) {
            runInAction(() => (this.lastRefreshAt = now))
        }
    }

    private scheduleWakeUp(): void {
        const { clockStore, refreshScheduler } = this.dependencies
        const refreshAt = planWakeUp({ now: clockStore.getTime(), leftAt: this.leftAt, cars: this.cars })

        refreshScheduler.scheduleRefresh(refreshAt === null ? null : clockStore.toDeviceTime(refreshAt))
    }
}
