import { CodegenTypes, TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
    /** iOS: writes a file in the App Group container and reloads the widgets. Android: writes SharedPreferences and the Wear data item. */
    publishSnapshot(snapshotJson: string): void
    /** Android only: answers a Wear OS request. */
    sendWatchReply(nodeId: string, replyJson: string): void
    /** Keeps JavaScript and its timers running for up to 25 s in the background: a background task on iOS, a headless task on Android. */
    extendBackgroundTime(): void
    /** Android only: replaces the alarm that runs the refresh task. `refreshAt` is in epoch milliseconds. */
    setRefreshAlarm(refreshAt: number): void
    cancelRefreshAlarm(): void
    setAppSwitcherPrivacy(isEnabled: boolean): void
    /** Whether the phone shows the app: its window scene on iOS, a started activity on Android. A car display does not count. */
    isPhoneSceneForeground(): boolean
    /** Emits the values of `NATIVE_EVENT_NAMES`. */
    readonly onNativeEvent: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>("PlatformBridge")
