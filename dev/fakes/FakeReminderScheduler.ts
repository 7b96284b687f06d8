import { EpochMs } from "models/time"
import { NotificationPermission, ReminderContent, ReminderKind, ReminderScheduler, ScheduledReminder } from "services/notifications/ReminderScheduler"

type RecordedReminder = ScheduledReminder & { content: ReminderContent }

export class FakeReminderScheduler implements ReminderScheduler {
    isGranted = true
    isExactAlarmAllowed = true
    isGrantedOnRequest = false
    requestCount = 0
    readonly scheduleCalls: RecordedReminder[] = []
    readonly openedSettings: ("notifications" | "exactAlarm")[] = []
    private reminders: RecordedReminder[] = []

    /** The reminders that have not fired yet. */
    get pendingReminders(): RecordedReminder[] {
        return this.reminders.filter(({ fireAt }) => fireAt > Date.now())
    }

    /** The reminders that have fired, including those whose id was cancelled or scheduled again afterwards. */
    get deliveredReminders(): RecordedReminder[] {
        return this.reminders.filter(({ fireAt }) => fireAt <= Date.now())
    }

    async schedule(vin: string, fireAt: EpochMs, content: ReminderContent, kind: ReminderKind = "charge"): Promise<void> {
        if (fireAt <= Date.now()) {
            throw new Error(`fireAt ${fireAt} is not in the future`)
        }

        const reminder = { id: `${kind}-${vin}`, kind, vin, fireAt, content }

        this.scheduleCalls.push(reminder)
        this.removePendingReminder(reminder.id)
        this.reminders.push(reminder)
    }

    async cancel(id: string): Promise<void> {
        this.removePendingReminder(id)
    }

    async listScheduled(): Promise<ScheduledReminder[]> {
        return this.pendingReminders
    }

    async permission(): Promise<NotificationPermission> {
        return { isGranted: this.isGranted, isExactAlarmAllowed: this.isExactAlarmAllowed }
    }

    async requestPermission(): Promise<void> {
        this.requestCount += 1
        this.isGranted ||= this.isGrantedOnRequest
    }

    async openNotificationSettings(): Promise<void> {
        this.openedSettings.push("notifications")
    }

    async openExactAlarmSettings(): Promise<void> {
        this.openedSettings.push("exactAlarm")
    }

    private removePendingReminder(id: string): void {
        this.reminders = [...this.deliveredReminders, ...this.pendingReminders.filter((reminder) => reminder.id !== id)]
    }
}
