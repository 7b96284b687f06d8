import notifee, { AndroidChannel, AndroidImportance, AuthorizationStatus, Notification } from "@notifee/react-native"
import { Platform } from "react-native"
import { AlertContent, NotificationChannel } from "services/notifications/AlertNotifier"
import { translate } from "utils/i18n"
import { colors } from "utils/theme"

const AUDIBLE_CHANNEL_SETTINGS: Partial<AndroidChannel> = { importance: AndroidImportance.HIGH, sound: "default" }

const SILENT_SETTINGS_BY_CHANNEL: Partial<Record<NotificationChannel, Partial<AndroidChannel>>> = {
    // A phone's settings can keep every low-importance notification off the lock screen. A channel without `sound` plays none.
    countdown: { importance: AndroidImportance.DEFAULT, badge: false, lights: false, vibration: false },
    silentReminders: { importance: AndroidImportance.LOW, badge: false }
}

/** On Android, Notifee parses a title or body as HTML, and either can contain a car's nickname. */
const escapeText = (text: string): string =>
    Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;") : text

export const isChannelAllowed = async (channel: NotificationChannel): Promise<boolean> => {
    const [settings, isBlocked] = await Promise.all([notifee.getNotificationSettings(), notifee.isChannelBlocked(channel)])

    return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED && !isBlocked
}

/** Creates the Android channel if it does not exist, and returns the notification in Notifee's form. */
export const prepareNotification = async ({
    id,
    title,
    body,
    linkUrl,
    channel = "alerts",
    isTimeSensitive = false
}: AlertContent): Promise<Notification> => {
    const isSilent = channel in SILENT_SETTINGS_BY_CHANNEL

    await notifee.createChannel({
        id: channel,
        name: translate(`NotificationChannel_${channel}`),
        ...(SILENT_SETTINGS_BY_CHANNEL[channel] ?? AUDIBLE_CHANNEL_SETTINGS)
    })

    return {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: linkUrl === undefined ? {} : { linkUrl },
        // Without `pressAction`, a tap does not open the app.
        android: { channelId: channel, smallIcon: "ic_notification", color: colors.primary, pressAction: { id: "default" }, showTimestamp: true },
        ios: isSilent ? { interruptionLevel: "passive" } : { sound: "default", interruptionLevel: isTimeSensitive ? "timeSensitive" : "active" }
    }
}
