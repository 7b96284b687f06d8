import { setMaxListeners } from "node:events"
import { Services } from "services/Services"
import { AccountStore } from "stores/account/AccountStore"
import { RootStore } from "stores/RootStore"

// Each reaction of an account listens to one abort signal, and Node 20 warns from the eleventh listener.
setMaxListeners(50)

let runningRoot: RootStore | null = null

/** An ended process has no effect on the phone: once `isRunning` returns false, its service calls never settle. */
const guardServices = (services: Services, isRunning: () => boolean) => {
    const guardService = (service: object) =>
        new Proxy(service, {
            get: (target, name) =>
                typeof target[name] === "function" ? (...args) => (isRunning() ? target[name](...args) : new Promise(() => undefined)) : target[name]
        })

    return Object.fromEntries(Object.entries(services).map(([name, service]) => [name, guardService(service)])) as Services
}

/** Ends the app's process without warning, as the system does. */
export const stopProcess = () => {
    runningRoot?.dispose()
    runningRoot = null
}

/** Ends the running process and returns the root store of a new one, which the caller initializes. */
export const startProcess = (services: Services) => {
    let isRunning = true

    stopProcess()
    runningRoot = new RootStore(guardServices(services, () => isRunning))
    runningRoot.signal.addEventListener("abort", () => (isRunning = false))

    return runningRoot
}

export const getAccount = (root: RootStore): AccountStore => {
    if (root.authStore.accountStore === null) {
        throw new Error("authStore.accountStore is null: no account is signed in")
    }

    return root.authStore.accountStore
}

afterEach(stopProcess)
