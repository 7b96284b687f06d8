/** An Android notification channel, which the owner can silence on its own. */
export type NotificationChannel = "alerts" | "reminders"

export interface AlertContent {
    /** A notification with the same `id` replaces the displayed one. */
    id: string
    title: string
    body: string
    /** Defaults to "alerts". */
    channel?: NotificationChannel
    /** Breaks through an iPhone's Focus. */
    isTimeSensitive?: boolean
}

export interface AlertNotifier {
    show(alert: AlertContent): Promise<void>
    /** Removes every displayed notification, delivered reminders included. */
    dismissAll(): Promise<void>
}
