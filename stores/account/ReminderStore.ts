import { compareStructural, makeAutoObservable, reaction } from "mobx"
import { calculateReminderTime, isReminderTimeSensitive } from "models/chargeTiming"
import { EpochMs } from "models/time"
import PQueue from "p-queue"
import { ReminderContent } from "services/notifications/ReminderScheduler"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { CarListStore } from "stores/account/CarListStore"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarStore } from "stores/car/CarStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"
import { formatClockTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { z } from "zod"

const REMINDER_SETTINGS_RECORD = defineRecord({
    key: "reminderSettings",
    kind: "cache",
    schema: z.object({ hasOfferedExactAlarm: z.boolean().default(false) }).prefault({})
})

interface ChargeReminder {
    vin: string
    fireAt: EpochMs
    content: ReminderContent
}

interface ReminderStoreDependencies extends PersistenceDependencies, Pick<Services, "reminderScheduler"> {
    carListStore: CarListStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    notificationPermissionStore: NotificationPermissionStore
    settingsStore: SettingsStore
    signal: AbortSignal
    visibilityStore: VisibilityStore
}

/** Derives each car's reminder from its completion time, and makes the system's pending notifications match. */
export class ReminderStore {
    hasOfferedExactAlarm = REMINDER_SETTINGS_RECORD.defaults.hasOfferedExactAlarm
    hasSchedulingFailed = false
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: ReminderStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    /** Includes reminders whose time has passed, because an inexact alarm may not have fired yet. */
    private get reminders(): ChargeReminder[] {
        const { carListStore, settingsStore } = this.dependencies

        return settingsStore.reminderOn ? carListStore.visibleCars.flatMap((car) => this.createReminder(car) ?? []) : []
    }

    private get upcomingReminders(): ChargeReminder[] {
        return this.reminders.filter(({ fireAt }) => fireAt > this.dependencies.clockStore.now)
    }

    /**
     * The cars whose pending reminder this process may change. A cached state can be older than the pending reminder,
     * because its write can fail, and a car can be missing from the list by mistake.
     */
    private get managedVins(): string[] {
        return this.dependencies.carListStore.cars
            .filter(({ profile, stateStore }) => profile.hidden || stateStore.hasReceivedBattery)
            .map(({ vin }) => vin)
    }

    get shouldOfferExactAlarm(): boolean {
        return !this.hasOfferedExactAlarm && this.dependencies.notificationPermissionStore.isExactAlarmMissing && this.upcomingReminders.length > 0
    }

    load(): Promise<void> {
        return persistStore(this, REMINDER_SETTINGS_RECORD, this.dependencies)
    }

    start(): void {
        const { deviceStore, notificationPermissionStore, settingsStore, signal, visibilityStore } = this.dependencies

        // The system drops alarms on a force stop and when a permission changes, so each foreground schedules them again.
        reaction(
            () => [this.reminders, this.managedVins, settingsStore.reminderOn, deviceStore.isForeground, notificationPermissionStore.hasRequested],
            () => this.queue.add(() => this.updateSchedule()),
            { equals: compareStructural, fireImmediately: true, signal }
        )

        notificationPermissionStore.requestWhen(() => visibilityStore.isVisible && this.upcomingReminders.length > 0, signal)
    }

    /** Returns when the car's reminder is due. */
    getFireAt(vin: string): EpochMs | null {
        return this.upcomingReminders.find((reminder) => reminder.vin === vin)?.fireAt ?? null
    }

    dismissExactAlarmOffer(): void {
        this.hasOfferedExactAlarm = true
    }

    openExactAlarmSettings(): Promise<void> {
        this.dismissExactAlarmOffer()

        return this.dependencies.reminderScheduler.openExactAlarmSettings()
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private createReminder({ vin, profile, stateStore: { completeAt, state } }: CarStore): ChargeReminder | null {
        if (completeAt === null || state === null) {
            return null
        }

        return {
            vin,
            fireAt: calculateReminderTime(completeAt),
            content: {
                title: translate("Reminder_NotificationTitle", { nickname: profile.nickname }),
                body: translate("Reminder_NotificationBody", { time: formatClockTime(completeAt, this.dependencies.settingsStore.units) }),
                isTimeSensitive: isReminderTimeSensitive(state.chargeKw)
            }
        }
    }

    private async updateSchedule(): Promise<void> {
        const { clockStore, notificationPermissionStore, reminderScheduler, settingsStore } = this.dependencies
        const { managedVins, reminders } = this

        try {
            const [pendingReminders, isGranted] = await Promise.all([
                reminderScheduler.listScheduled(),
                notificationPermissionStore.refreshPermission()
            ])
            const mismatches = pendingReminders.filter(
                (pending) => !reminders.some(({ vin, fireAt }) => vin === pending.vin && fireAt === pending.fireAt)
            )
            const keptVins = mismatches.map(({ vin }) => vin).filter((vin) => settingsStore.reminderOn && !managedVins.includes(vin))

            for (const { id, vin } of mismatches) {
                if (!keptVins.includes(vin)) {
                    await reminderScheduler.cancel(id)
                }
            }

            for (const { vin, fireAt, content } of reminders) {
                if (isGranted && fireAt > clockStore.getTime() && !keptVins.includes(vin)) {
                    await reminderScheduler.schedule(vin, fireAt, content)
                }
            }

            this.setSchedulingFailed(false)
        } catch {
            this.setSchedulingFailed(true)
        }
    }

    private setSchedulingFailed(hasFailed: boolean): void {
        this.hasSchedulingFailed = hasFailed
    }
}
