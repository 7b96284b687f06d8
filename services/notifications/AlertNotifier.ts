export interface AlertContent {
    /** A notification with the same `id` replaces the displayed one. */
    id: string
    title: string
    body: string
}

export interface AlertNotifier {
    show(alert: AlertContent): Promise<void>
    /** Removes every displayed notification, delivered reminders included. */
    dismissAll(): Promise<void>
}
