import { DarkTheme, NavigationContainer, Theme } from "@react-navigation/native"
import LockableContent from "components/LockableContent"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { SelectedCarContext } from "providers/StoreContext"
import { ReactElement } from "react"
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

const AccountNavigator = (): ReactElement => {
    const { appLockStore, carListStore } = useAccountStore()

    return (
        <>
            <LockableContent isLocked={appLockStore.isLocked}>
                {carListStore.selectedCar === null ? (
                    <NoCars />
                ) : (
                    <SelectedCarContext value={carListStore.selectedCar}>
                        <NavigationContainer theme={NAVIGATION_THEME}>
                            <StackNavigator />
                            <LinkFollower />
                            <SetUp />
                        </NavigationContainer>
                    </SelectedCarContext>
                )}
            </LockableContent>
            {appLockStore.isLocked && <AppLock />}
        </>
    )
}

export default observer(AccountNavigator)
