import { NativeModules, Platform } from "react-native"

export const nativeWatchConnectivity = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    replyToMessageWithId: jest.fn(),
    updateApplicationContext: jest.fn()
}

// The module is not linked on Android, where importing its library must fail as it would on a phone.
if (Platform.OS === "ios") {
    NativeModules.WatchConnectivity = nativeWatchConnectivity
}
