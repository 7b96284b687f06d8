import { CodegenTypes, TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
    /** iOS: writes a file in the App Group container and reloads the widgets. Android: writes SharedPreferences. */
    publishSnapshot(snapshotJson: string): void
    /** Android only: writes the Wear data item. */
    sendWatchSnapshot(snapshotJson: string): void
    /** Android only: answers a Wear OS request. */
    sendWatchReply(nodeId: string, replyJson: string): void
    /** Keeps JavaScript and its timers running for up to 25 s in the background: a background task on iOS, a headless task on Android. */
    extendBackgroundTime(): void
    /** Android only: replaces the alarm that runs the refresh task. `refreshAt` is in epoch milliseconds. */
    setRefreshAlarm(refreshAt: number): void
    cancelRefreshAlarm(): void
    /** Returns and empties the queue of links and intents. Each entry is JSON for `nativeRequestSchema`. */
    takePendingRequests(): string[]
    /** iOS only: answers the intent that queued `requestId`. */
    finishRequest(requestId: string, replyText: string): void
    /** iOS only: resolves the `carId` of each Live Activity on the lock screen, including an expired one. */
    listCountdowns(): Promise<string[]>
    /** iOS only: takes a `ChargeCountdown`. Resolves false if the system refuses it, as it does in the background outside an intent. */
    startCountdown(countdownJson: string): Promise<boolean>
    updateCountdown(countdownJson: string): Promise<void>
    endCountdown(carId: string): Promise<void>
    /** iOS only: makes a pending notification fire at `fireAt`, in epoch milliseconds, even after a change of time zone. */
    pinNotificationTime(notificationId: string, fireAt: number): Promise<void>
    /** Android only: resolves a JSON array of `BluetoothDevice`, which is empty while Bluetooth is off. */
    listPairedDevices(): Promise<string>
    /** Android only: takes a JSON array of the addresses whose disconnection runs the `carLeft` task. */
    setCarDevices(addressesJson: string): void
    /** Takes a JSON array of `LauncherShortcut`. */
    setLauncherShortcuts(shortcutsJson: string): void
    setAppSwitcherPrivacy(isEnabled: boolean): void
    /** Whether the phone shows the app: its window scene on iOS, a started activity on Android. A car display does not count. */
    isPhoneSceneForeground(): boolean
    /** Emits the values of `NATIVE_EVENT_NAMES`. */
    readonly onNativeEvent: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>("PlatformBridge")
