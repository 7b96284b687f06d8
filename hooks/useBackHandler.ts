import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { BackHandler, Platform } from "react-native"

/** Makes Android's Back call `onBack` instead of leaving the focused screen. */
export const useBackHandler = (onBack: () => void): void =>
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== "android") {
                return undefined
            }

            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                onBack()

                return true
            })

            return () => subscription.remove()
        }, [onBack])
    )
