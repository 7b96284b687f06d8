import { EpochMs } from "models/time"
import { NotificationChannel } from "services/notifications/AlertNotifier"

export const REMINDER_KINDS = ["charge", "plugIn"] as const
export type ReminderKind = (typeof REMINDER_KINDS)[number]

export interface ReminderContent {
    title: string
    body: string
    channel: NotificationChannel
    linkUrl: string
    isTimeSensitive: boolean
}

export interface ScheduledReminder {
    id: string
    kind: ReminderKind
    vin: string
    fireAt: EpochMs
}

export interface NotificationPermission {
    isGranted: boolean
    /** False on Android without the exact-alarm permission, where a reminder can arrive late. */
    isExactAlarmAllowed: boolean
}

export interface ReminderScheduler {
    /** Schedules the car's reminder of `kind`, replacing its pending one. `fireAt` must be in the future. */
    schedule(vin: string, fireAt: EpochMs, content: ReminderContent, kind: ReminderKind): Promise<void>
    cancel(id: string): Promise<void>
    /** Returns the reminders that have not fired yet, including those that an earlier process scheduled. */
    listScheduled(): Promise<ScheduledReminder[]>
    permission(): Promise<NotificationPermission>
    /** Shows the system's notification prompt and resolves when the owner has answered. */
    requestPermission(): Promise<void>
    openNotificationSettings(): Promise<void>
    openExactAlarmSettings(): Promise<void>
}
