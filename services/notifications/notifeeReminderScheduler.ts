import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from "@notifee/react-native"
import { Linking, Platform } from "react-native"
import { NotificationChannel } from "services/notifications/AlertNotifier"
import { isChannelAllowed, prepareNotification } from "services/notifications/prepareNotification"
import { NotificationPermission, ReminderScheduler } from "services/notifications/ReminderScheduler"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

const CHANNEL_ID: NotificationChannel = "reminders"
const ID_PREFIX = "reminder:"

const getPermission = async (): Promise<NotificationPermission> => {
    const [settings, isGranted] = await Promise.all([notifee.getNotificationSettings(), isChannelAllowed(CHANNEL_ID)])

    return {
        isGranted,
        isExactAlarmAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED
    }
}

export const notifeeReminderScheduler: ReminderScheduler = {
    schedule: async (vin, fireAt, content) => {
        const id = ID_PREFIX + vin
        const notification = await prepareNotification({ ...content, id, channel: CHANNEL_ID })
        const { isExactAlarmAllowed } = await getPermission()
        // Without the permission, an exact alarm resolves normally and never fires.
        const alarmType = isExactAlarmAllowed ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE

        await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } })
        // On iOS, Notifee's trigger holds a local time without its zone.
        await PlatformBridge.pinNotificationTime(id, fireAt)
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    listScheduled: async () => {
        const triggerNotifications = await notifee.getTriggerNotifications()

        return triggerNotifications.flatMap(({ notification: { id }, trigger }) =>
            id?.startsWith(ID_PREFIX) && trigger.type === TriggerType.TIMESTAMP
                ? [{ id, vin: id.slice(ID_PREFIX.length), fireAt: trigger.timestamp }]
                : []
        )
    },
    permission: getPermission,
    requestPermission: async () => {
        await notifee.requestPermission()
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openNotificationSettings: () => (Platform.OS === "ios" ? Linking.openSettings() : notifee.openNotificationSettings()),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings()
}
