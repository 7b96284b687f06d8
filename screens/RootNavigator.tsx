import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { AccountStoreContext } from "providers/StoreContext"
import { ReactElement, useEffect } from "react"
import AccountNavigator from "screens/AccountNavigator"
import Intro from "screens/Intro"
import SignIn from "screens/SignIn"
import StartupFailure from "screens/StartupFailure"

const RootNavigator = (): ReactElement | null => {
    const { authStore, services, settingsStore, status } = useStore()

    useEffect(() => {
        if (status !== "loading") {
            services.lifecycle.hideSplashScreen()
        }
    }, [services, status])

    if (status !== "ready") {
        return status === "failed" ? <StartupFailure /> : null
    }

    if (!settingsStore.introSeen) {
        return <Intro onClose={() => settingsStore.markIntroSeen()} />
    }

    if (authStore.accountStore === null) {
        return <SignIn />
    }

    return (
        <AccountStoreContext value={authStore.accountStore}>
            <AccountNavigator />
        </AccountStoreContext>
    )
}

export default observer(RootNavigator)
