import { CodegenTypes, TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
    /** iOS: writes the App Group defaults and reloads the widgets. Android: writes SharedPreferences and the Wear data item. */
    publishSnapshot(snapshotJson: string): void
    /** Android only: answers a Wear OS request. */
    sendWatchReply(nodeId: string, replyJson: string): void
    /** iOS only: keeps the app running in the background for up to 25 s. */
    extendBackgroundTime(): void
    setAppSwitcherPrivacy(isEnabled: boolean): void
    /** iOS only: whether the phone's scene is in the foreground. `AppState` also counts the CarPlay scene. */
    isPhoneSceneForeground(): boolean
    /** iOS only: "refreshRequested", "phoneSceneActive" or "phoneSceneBackground". */
    readonly onNativeEvent: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>("PlatformBridge")
