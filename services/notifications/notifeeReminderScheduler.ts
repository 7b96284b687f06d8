import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from "@notifee/react-native"
import { Linking, Platform } from "react-native"
import { NotificationChannel } from "services/notifications/AlertNotifier"
import { isChannelAllowed, prepareNotification } from "services/notifications/prepareNotification"
import { NotificationPermission, REMINDER_KINDS, ReminderKind, ReminderScheduler } from "services/notifications/ReminderScheduler"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

const CHANNEL_ID: NotificationChannel = "reminders"
const ID_PREFIX_BY_KIND: Record<ReminderKind, string> = { charge: "reminder:", plugIn: "plugIn:" }

const getPermission = async (): Promise<NotificationPermission> => {
    const [settings, isGranted] = await Promise.all([notifee.getNotificationSettings(), isChannelAllowed(CHANNEL_ID)])

    return {
        isGranted,
        isExactAlarmAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED
    }
}

export const notifeeReminderScheduler: ReminderScheduler = {
    schedule: async (vin, fireAt, content, kind) => {
        const id = ID_PREFIX_BY_KIND[kind] + vin
        const notification = await prepareNotification({ ...content, id })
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

        return triggerNotifications.flatMap(({ notification: { id }, trigger }) => {
            const kind = REMINDER_KINDS.find((candidate) => id?.startsWith(ID_PREFIX_BY_KIND[candidate]))

            return id && kind && trigger.type === TriggerType.TIMESTAMP
                ? [{ id, kind, vin: id.slice(ID_PREFIX_BY_KIND[kind].length), fireAt: trigger.timestamp }]
                : []
        })
    },
    permission: getPermission,
    requestPermission: async () => {
        await notifee.requestPermission()
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openNotificationSettings: () => (Platform.OS === "ios" ? Linking.openSettings() : notifee.openNotificationSettings()),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings()
}
