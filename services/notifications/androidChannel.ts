import notifee, { AndroidImportance, NotificationAndroid } from "@notifee/react-native"
import { colors } from "utils/theme"

/** Creates the channel if it does not exist, and returns the Android options of a notification on it. */
export const prepareAndroidChannel = async (channelId: string, name: string): Promise<NotificationAndroid> => {
    await notifee.createChannel({ id: channelId, name, importance: AndroidImportance.HIGH, sound: "default" })

    // Without `pressAction`, a tap does not open the app.
    return { channelId, smallIcon: "ic_notification", color: colors.primary, pressAction: { id: "default" }, showTimestamp: true }
}
