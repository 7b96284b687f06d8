import { DarkTheme, NavigationContainer, NavigationState, Theme } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { SelectedCarContext } from "providers/StoreContext"
import { ReactElement, useRef } from "react"
import AppLock from "screens/AppLock"
import LinkFollower from "screens/LinkFollower"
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
    const savedStateRef = useRef<NavigationState>(undefined)

    if (appLockStore.isLocked) {
        return <AppLock />
    }

    if (carListStore.selectedCar === null) {
        return <NoCars />
    }

    return (
        <SelectedCarContext value={carListStore.selectedCar}>
            <NavigationContainer
                theme={NAVIGATION_THEME}
                initialState={savedStateRef.current}
                onStateChange={(state) => (savedStateRef.current = state)}
            >
                <StackNavigator />
                <LinkFollower />
                <SetUp />
            </NavigationContainer>
        </SelectedCarContext>
    )
}

export default observer(AccountNavigator)
