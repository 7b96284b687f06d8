import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, TriggerType } from "@notifee/react-native"
import { Linking, Platform } from "react-native"
import { prepareAndroidChannel } from "services/notifications/androidChannel"
import { escapeNotificationText } from "services/notifications/escapeNotificationText"
import { NotificationPermission, ReminderScheduler } from "services/notifications/ReminderScheduler"
import { translate } from "utils/i18n"

const CHANNEL_ID = "reminders"
const ID_PREFIX = "reminder:"

const getPermission = async (): Promise<NotificationPermission> => {
    const [settings, isChannelBlocked] = await Promise.all([notifee.getNotificationSettings(), notifee.isChannelBlocked(CHANNEL_ID)])

    return {
        isGranted: settings.authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked,
        isExactAlarmAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED
    }
}

export const notifeeReminderScheduler: ReminderScheduler = {
    schedule: async (vin, fireAt, { title, body, isTimeSensitive }) => {
        const android = await prepareAndroidChannel(CHANNEL_ID, translate("Notification_ReminderChannel"))
        const { isExactAlarmAllowed } = await getPermission()
        // Without the permission, an exact alarm resolves normally and never fires.
        const alarmType = isExactAlarmAllowed ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE

        await notifee.createTriggerNotification(
            {
                id: ID_PREFIX + vin,
                title: escapeNotificationText(title),
                body: escapeNotificationText(body),
                android,
                ios: { sound: "default", interruptionLevel: isTimeSensitive ? "timeSensitive" : "active" }
            },
            { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } }
        )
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
