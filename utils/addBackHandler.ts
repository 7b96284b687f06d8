import { BackHandler, Platform } from "react-native"
import { Disposer } from "utils/types"

/** Makes Android's Back call `onBack` instead of any earlier handler, such as the navigator's. */
export const addBackHandler = (onBack: () => void): Disposer | undefined => {
    if (Platform.OS !== "android") {
        return undefined
    }

    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack()

        return true
    })

    return () => subscription.remove()
}
