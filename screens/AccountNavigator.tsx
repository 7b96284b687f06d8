import { DarkTheme, NavigationContainer, NavigationState, Theme, useNavigationContainerRef } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { parseLinkUrl } from "models/appLink"
import { SelectedCarContext } from "providers/StoreContext"
import { ReactElement, useEffect, useRef } from "react"
import { Linking } from "react-native"
import AppLock from "screens/AppLock"
import NoCars from "screens/NoCars"
import SetUp from "screens/SetUp"
import StackNavigator from "screens/StackNavigator"
import { colors } from "utils/theme"

const NAVIGATION_THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background, card: colors.background, text: colors.text }
}

/** Renders no account screen while the app is locked, and returns to the same screen after the unlock. */
const AccountNavigator = (): ReactElement => {
    const { appLockStore, carListStore } = useAccountStore()
    const navigationRef = useNavigationContainerRef()
    const savedStateRef = useRef<NavigationState>(undefined)

    // A widget's link can arrive while the app is locked, when there is no navigator to receive it.
    useEffect(() => {
        const subscription = Linking.addEventListener("url", ({ url }) => {
            if (parseLinkUrl(url)) {
                savedStateRef.current = undefined
                navigationRef.current?.reset({ routes: [{ name: "Tabs" }] })
            }
        })

        return () => subscription.remove()
    }, [navigationRef])

    if (appLockStore.isLocked) {
        return <AppLock />
    }

    if (carListStore.selectedCar === null) {
        return <NoCars />
    }

    return (
        <SelectedCarContext value={carListStore.selectedCar}>
            <NavigationContainer
                ref={navigationRef}
                theme={NAVIGATION_THEME}
                initialState={savedStateRef.current}
                onStateChange={(state) => (savedStateRef.current = state)}
            >
                <StackNavigator />
                <SetUp />
            </NavigationContainer>
        </SelectedCarContext>
    )
}

export default observer(AccountNavigator)
