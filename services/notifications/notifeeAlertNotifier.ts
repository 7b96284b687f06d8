import notifee from "@notifee/react-native"
import { AlertNotifier } from "services/notifications/AlertNotifier"
import { prepareNotification } from "services/notifications/prepareNotification"

export const notifeeAlertNotifier: AlertNotifier = {
    show: async (alert) => {
        await notifee.displayNotification(await prepareNotification(alert))
    },
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    dismissAll: () => notifee.cancelDisplayedNotifications()
}
