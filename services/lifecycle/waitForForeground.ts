import { AppLifecycle } from "services/lifecycle/AppLifecycle"

export const waitForForeground = (lifecycle: AppLifecycle): Promise<void> =>
    new Promise((resolve) => {
        const handleChange = (isForeground: boolean): void => {
            if (isForeground) {
                unsubscribe()
                resolve()
            }
        }
        const unsubscribe = lifecycle.subscribe(handleChange)

        handleChange(lifecycle.isForeground())
    })
