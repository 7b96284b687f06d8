import notifee, { AndroidVisibility } from "@notifee/react-native"
import { ChargeCountdown } from "models/chargeCountdown"
import { CountdownDisplay } from "services/countdown/CountdownDisplay"
import { isChannelAllowed, prepareNotification } from "services/notifications/prepareNotification"
import { joinDetails } from "utils/joinDetails"

const ID_PREFIX = "countdown:"

const cancelNotification = (carId: string): Promise<void> => notifee.cancelDisplayedNotification(ID_PREFIX + carId)

const postNotification = async ({ carId, completeAt, completionText, linkUrl, readingText, reminderText, title }: ChargeCountdown): Promise<void> => {
    const body = joinDetails([readingText, reminderText])
    const notification = await prepareNotification({ id: ID_PREFIX + carId, title, body, linkUrl, channel: "countdown" })
    const remainingMs = Math.ceil(completeAt - Date.now())

    if (remainingMs <= 0) {
        return cancelNotification(carId)
    }

    await notifee.displayNotification({
        ...notification,
        subtitle: completionText,
        android: {
            ...notification.android,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            visibility: AndroidVisibility.PUBLIC,
            showChronometer: true,
            chronometerDirection: "down",
            timestamp: completeAt,
            // A duration. Without it, the chronometer continues below zero.
            timeoutAfter: remainingMs
        }
    })
}

export const ongoingNotificationDisplay: CountdownDisplay = {
    listCarIds: async () => {
        const notifications = await notifee.getDisplayedNotifications()

        return notifications.flatMap(({ id }) => (id?.startsWith(ID_PREFIX) ? [id.slice(ID_PREFIX.length)] : []))
    },
    start: async (countdown) => {
        // Without the permission, Notifee resolves and shows nothing, which would count as a dismissal.
        const isAllowed = await isChannelAllowed("countdown")

        if (isAllowed) {
            await postNotification(countdown)
        }

        return isAllowed
    },
    update: postNotification,
    end: cancelNotification,
    getExpiryTime: ({ completeAt }) => completeAt
}
