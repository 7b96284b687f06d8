import { Platform } from "react-native"

/** On Android, Notifee parses a title or body as HTML, and either can contain a car's nickname. */
export const escapeNotificationText = (text: string): string =>
    Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;") : text
