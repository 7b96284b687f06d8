import { NativeModules } from "react-native"

// Importing a file of this directory installs a mock native module, so it must precede the import of the code under test.

const listeners = new Set()

export const platformBridge = {
    publishSnapshot: jest.fn(),
    sendWatchReply: jest.fn(),
    extendBackgroundTime: jest.fn(),
    pinNotificationTime: jest.fn(),
    setAppSwitcherPrivacy: jest.fn(),
    isPhoneSceneForeground: jest.fn(),
    onNativeEvent: (listener) => {
        listeners.add(listener)

        return { remove: () => listeners.delete(listener) }
    }
}

export const emitNativeEvent = (eventName) => listeners.forEach((listener) => listener(eventName))

NativeModules.PlatformBridge = platformBridge

afterEach(() => listeners.clear())
