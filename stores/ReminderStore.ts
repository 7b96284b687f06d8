import { compareStructural, makeAutoObservable, reaction } from "mobx"
import { OwnedCar } from "models/car"
import { calculateReminderTime, isReminderTimeSensitive } from "models/chargeTiming"
import { EpochMs } from "models/time"
import pLimit from "p-limit"
import { ReminderContent } from "services/notifications/ReminderScheduler"
import type { AccountStore } from "stores/AccountStore"
import { formatClockTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { z } from "zod"

const reminderSettingsSchema = z.object({ hasOfferedExactAlarm: z.boolean() })

interface ChargeReminder {
    vin: string
    fireAt: EpochMs
    content: ReminderContent
}

/** Derives each car's reminder from its completion time, and makes the system's pending notifications match. */
export class ReminderStore {
    hasOfferedExactAlarm = false
    hasSchedulingFailed = false
    private readonly enqueue = pLimit(1)

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    /** Includes reminders whose time has passed, because an inexact alarm may not have fired yet. */
    private get reminders(): ChargeReminder[] {
        const { carListStore, root } = this.account

        return root.settingsStore.reminderOn ? carListStore.visibleCars.flatMap((car) => this.createReminder(car) ?? []) : []
    }

    private get upcomingReminders(): ChargeReminder[] {
        return this.reminders.filter(({ fireAt }) => fireAt > this.account.root.deviceStore.now)
    }

    /** When the selected car's reminder is due. */
    get fireAt(): EpochMs | null {
        return this.upcomingReminders.find(({ vin }) => vin === this.account.carListStore.selectedVin)?.fireAt ?? null
    }

    get shouldOfferExactAlarm(): boolean {
        return !this.hasOfferedExactAlarm && this.account.root.notificationPermissionStore.isExactAlarmMissing && this.upcomingReminders.length > 0
    }

    load(): Promise<void> {
        return this.account.persistence.persistProperties(this, "reminderSettings", reminderSettingsSchema)
    }

    start(): void {
        const { account } = this
        const { deviceStore, notificationPermissionStore } = account.root

        // The system drops alarms on a force stop and when a permission changes, so each foreground schedules them again.
        reaction(
            () => [this.reminders, deviceStore.isForeground, notificationPermissionStore.hasRequested],
            () => this.enqueue(() => this.reconcile()),
            { equals: compareStructural, fireImmediately: true, signal: account.signal }
        )

        notificationPermissionStore.requestWhen(() => account.isVisible && this.upcomingReminders.length > 0, account.signal)
    }

    dismissExactAlarmOffer(): void {
        this.hasOfferedExactAlarm = true
    }

    openExactAlarmSettings(): Promise<void> {
        this.dismissExactAlarmOffer()

        return this.account.root.services.reminderScheduler.openExactAlarmSettings()
    }

    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }

    private createReminder({ vin, nickname }: OwnedCar): ChargeReminder | null {
        const { carStateStore, root } = this.account
        const completeAt = carStateStore.completeAtByVin[vin]
        const state = carStateStore.stateByVin[vin]

        if (!completeAt || !state) {
            return null
        }

        return {
            vin,
            fireAt: calculateReminderTime(completeAt),
            content: {
                title: translate("Reminder_NotificationTitle", { nickname }),
                body: translate("Reminder_NotificationBody", { time: formatClockTime(completeAt, root.settingsStore.units) }),
                isTimeSensitive: isReminderTimeSensitive(state.chargeKw)
            }
        }
    }

    private async reconcile(): Promise<void> {
        const { notificationPermissionStore, services } = this.account.root
        const { reminders } = this

        try {
            for (const scheduled of await services.reminderScheduler.listScheduled()) {
                if (!reminders.some(({ vin, fireAt }) => vin === scheduled.vin && fireAt === scheduled.fireAt)) {
                    await services.reminderScheduler.cancel(scheduled.id)
                }
            }

            const isGranted = await notificationPermissionStore.refresh()

            for (const { vin, fireAt, content } of reminders) {
                if (isGranted && fireAt > Date.now()) {
                    await services.reminderScheduler.schedule(vin, fireAt, content)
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
