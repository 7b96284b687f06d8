import { EpochMs } from "models/time"
import { NotificationPermission, ReminderContent, ReminderScheduler, ScheduledReminder } from "services/notifications/ReminderScheduler"

type RecordedReminder = ScheduledReminder & { content: ReminderContent }

export class FakeReminderScheduler implements ReminderScheduler {
    isGranted = true
    isExactAlarmAllowed = true
    isGrantedOnRequest = false
    requestCount = 0
    readonly scheduleCalls: RecordedReminder[] = []
    readonly openedSettings: ("notifications" | "exactAlarm")[] = []
    private readonly reminderById = new Map<string, RecordedReminder>()

    /** The reminders that have not fired yet. */
    get pendingReminders(): RecordedReminder[] {
        return [...this.reminderById.values()].filter(({ fireAt }) => fireAt > Date.now())
    }

    async schedule(vin: string, fireAt: EpochMs, content: ReminderContent): Promise<void> {
        if (fireAt <= Date.now()) {
            throw new Error(`fireAt ${fireAt} is not in the future`)
        }

        const reminder = { id: `reminder-${vin}`, vin, fireAt, content }

        this.scheduleCalls.push(reminder)
        this.reminderById.set(reminder.id, reminder)
    }

    async cancel(id: string): Promise<void> {
        this.reminderById.delete(id)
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
}
