import notifee, { Event, EventType, Notification } from "@notifee/react-native"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("registerNotificationHandlers")

export interface NotificationHandlers {
    handleLink(url: string): void
    handleDismissal(): Promise<void>
}

export const registerNotificationHandlers = ({ handleDismissal, handleLink }: NotificationHandlers): void => {
    const handlePress = (notification: Notification | undefined): void => {
        const linkUrl = notification?.data?.linkUrl

        if (typeof linkUrl === "string") {
            handleLink(linkUrl)
        }
    }

    // Each post emits DELIVERED, so handling that event by updating a countdown would loop.
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
        if (type === EventType.PRESS) {
            handlePress(detail.notification)
        } else if (type === EventType.DISMISSED) {
            await handleDismissal()
        }
    }

    notifee.onBackgroundEvent(handleEvent)
    notifee.onForegroundEvent(handleEvent)
    // The tap that starts the process can precede both listeners.
    notifee.getInitialNotification().then((initial) => handlePress(initial?.notification), logError)
}
