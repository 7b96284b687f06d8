/** An Android notification channel, which the owner can silence on its own. It also decides the sound on iOS. */
export type NotificationChannel = "alerts" | "countdown" | "plugInReminders" | "reminders" | "silentReminders"

export interface AlertContent {
    /** A notification with the same `id` replaces the displayed one. */
    id: string
    title: string
    body: string
    /** Defaults to "alerts". */
    channel?: NotificationChannel
    /** The link that a tap opens. Without it, a tap only opens the app. */
    linkUrl?: string
    /** Breaks through an iPhone's Focus. */
    isTimeSensitive?: boolean
}

export interface AlertNotifier {
    show(alert: AlertContent): Promise<void>
    /** Removes the notification with `id`, if it is displayed. */
    dismiss(id: string): Promise<void>
    /** Removes every displayed notification, delivered reminders included. */
    dismissAll(): Promise<void>
}
