import { AppState } from "react-native"
import { deviceAppLifecycle } from "services/lifecycle/deviceAppLifecycle"

/**
 * Resolves `true` once the app is active, or `false` once it is in the background. In between, as while Android's activity is
 * paused but not stopped, it is not yet known whether the owner has left. On Android, "active" means that the activity is resumed.
 */
const waitForStableState = (): Promise<boolean> =>
    new Promise((resolve) => {
        const checkState = (): void => {
            const isForeground = deviceAppLifecycle.isForeground()

            if (!isForeground || AppState.currentState === "active") {
                subscription.remove()
                unsubscribe()
                resolve(isForeground)
            }
        }
        const subscription = AppState.addEventListener("change", checkState)
        const unsubscribe = deviceAppLifecycle.subscribe(checkState)

        checkState()
    })

/**
 * Calls `showPrompt` only while the app is active: over a stopped activity, Android's prompt never returns and blocks every later keychain call.
 * After a rejection, `isForeground` tells a cancelled prompt from one that the owner left.
 */
export const runKeychainPrompt = async <Result>(showPrompt: () => Promise<Result>): Promise<Result> => {
    if (!(await waitForStableState())) {
        throw new Error("A keychain prompt cannot be shown in the background")
    }

    try {
        return await showPrompt()
    } catch (error) {
        await waitForStableState()
        throw error
    }
}
