import notifee from "@notifee/react-native"
import { AlertNotifier } from "services/notifications/AlertNotifier"
import { prepareAndroidChannel } from "services/notifications/androidChannel"
import { escapeNotificationText } from "services/notifications/escapeNotificationText"
import { translate } from "utils/i18n"

const CHANNEL_ID = "alerts"

export const notifeeAlertNotifier: AlertNotifier = {
    show: async ({ id, title, body }) => {
        const android = await prepareAndroidChannel(CHANNEL_ID, translate("Notification_AlertChannel"))

        await notifee.displayNotification({
            id,
            title: escapeNotificationText(title),
            body: escapeNotificationText(body),
            android,
            ios: { sound: "default" }
        })
    },
    dismissAll: () => notifee.cancelDisplayedNotifications()
}
