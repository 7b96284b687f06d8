import { getAccount, startProcess, stopProcess } from "__tests__/support/appProcess"
import { createFakeServices } from "dev/fakes/createFakeServices"
import { Backend, BackendOptions, startBackend } from "dev/server/startBackend"
import { TEST_LOGINS } from "dev/testLogins"
import { when } from "mobx"
import { CommandAction } from "models/command"
import { createHttpApi } from "services/api/httpApi"
import WebSocket from "ws"

const WAIT_TIMEOUT_MS = 30_000

let backend: Backend | undefined

/** Resolves when a predicate over the stores holds. */
export const waitUntil = (predicate: () => unknown) => when(() => Boolean(predicate()), { timeout: WAIT_TIMEOUT_MS })

/** Starts the simulator, the real server, and a signed-out app with the real API client. */
export const startConnectedApp = async (options?: BackendOptions) => {
    backend = await startBackend(options)
    backend.control.setCommandBehavior({ delayMs: 50 })

    const phone = { ...createFakeServices(), api: createHttpApi(backend.serverUrl, WebSocket) }
    const root = startProcess(phone)
    await root.initialize()

    return { backend, control: backend.control, phone, root }
}

/** Signs in and selects the car `vin`. Resolves when every car has been read and, with `isLive`, that car is streaming. */
export const openCar = async (vin: string, { isLive = false, app = undefined } = {}) => {
    const { root, ...rest } = app ?? (await startConnectedApp())

    await root.authStore.signIn(TEST_LOGINS.owner)
    const account = getAccount(root)

    account.carListStore.selectCar(vin)
    root.settingsStore.setLiveUpdates(isLive)
    await waitUntil(() => account.carListStore.findCar(vin))
    const car = account.carListStore.findCar(vin)
    await waitUntil(() => account.carListStore.cars.every(({ stateStore, syncStore }) => stateStore.state && !syncStore.isReading))
    await waitUntil(() => car.liveStreamStore.isConnected === isLive)

    return { ...rest, root, account, car, vin, state: car.stateStore.stateView }
}

/** Resolves the car's latest command once it has finished. */
export const waitForOutcome = async ({ car }) => {
    await waitUntil(() => car.commandStore.activeCommand === null)

    return car.commandStore.latestCommand
}

export const runAction = async (app, action: CommandAction) => {
    await app.car.actionStore.requestAction(action)

    return waitForOutcome(app)
}

afterEach(async () => {
    stopProcess()
    await backend?.close()
})
