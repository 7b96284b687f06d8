import { NativeModules } from "react-native"

// Importing a file of this directory installs a mock native module, so it must precede the import of the code under test.

const listeners = new Set()
const pendingRequests = []

export const platformBridge = {
    publishSnapshot: jest.fn(),
    sendWatchSnapshot: jest.fn(),
    takePendingRequests: () => pendingRequests.splice(0),
    finishRequest: jest.fn(),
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

export const queueNativeRequest = (request) => {
    pendingRequests.push(JSON.stringify(request))
    emitNativeEvent("requestQueued")
}

NativeModules.PlatformBridge = platformBridge

afterEach(() => listeners.clear())
