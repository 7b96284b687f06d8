import { NativeModules } from "react-native"

/** Replaces only Notifee's native module, so its own argument validation runs. */
export const nativeNotifee = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
    getDisplayedNotifications: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    isChannelBlocked: jest.fn(),
    openNotificationSettings: jest.fn()
}

NativeModules.NotifeeApiModule = nativeNotifee
