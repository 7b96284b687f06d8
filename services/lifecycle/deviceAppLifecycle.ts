import BootSplash from "react-native-bootsplash"
import { AppLifecycle } from "services/lifecycle/AppLifecycle"
import { NATIVE_EVENT_NAMES } from "services/platformBridge/constants"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

const IS_FOREGROUND_BY_EVENT_NAME: Partial<Record<string, boolean>> = {
    [NATIVE_EVENT_NAMES.phoneSceneActive]: true,
    [NATIVE_EVENT_NAMES.phoneSceneBackground]: false
}

/** Does not use `AppState`, which is "active" for CarPlay on iOS and "background" under a permission dialog on Android. */
export const deviceAppLifecycle: AppLifecycle = {
    isForeground: () => PlatformBridge.isPhoneSceneForeground(),
    subscribe: (listener) => {
        let wasForeground: boolean | undefined

        const subscription = PlatformBridge.onNativeEvent((eventName) => {
            const isForeground = IS_FOREGROUND_BY_EVENT_NAME[eventName]

            // phoneSceneActive repeats after each system prompt.
            if (isForeground !== undefined && isForeground !== wasForeground) {
                wasForeground = isForeground
                listener(isForeground)
            }
        })

        return () => subscription.remove()
    },
    setAppSwitcherPrivacy: (isEnabled) => PlatformBridge.setAppSwitcherPrivacy(isEnabled),
    extendBackgroundTime: () => PlatformBridge.extendBackgroundTime(),
    hideSplashScreen: () => void BootSplash.hide({ fade: true })
}
