import { getAccount, startProcess, stopProcess } from "__tests__/support/appProcess"
import { CAR_A, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { createFakeServices } from "dev/fakes/createFakeServices"
import { FakeApi } from "dev/fakes/FakeApi"
import { CarReadings } from "models/carState"
import { MINUTE_MS } from "models/time"
import { RootStore } from "stores/RootStore"

/** A Friday, at 10:00 local time. */
export const START_TIME = Date.parse("2027-01-08T10:00:00Z")

export const getTimeAfter = (minutes: number) => START_TIME + minutes * MINUTE_MS

export type Phone = ReturnType<typeof createPhone>

/** Creates in-memory services with a `FakeApi`, and starts Jest's fake timers at `now`. With a passcode, sign-in turns the biometric lock on. */
export const createPhone = ({ now = START_TIME, hasPasscode = false } = {}) => {
    // p-queue starts each next task in a microtask.
    jest.useFakeTimers({ now, doNotFake: ["queueMicrotask"] })
    const services = createFakeServices()

    services.keychain.hasPasscode = hasPasscode

    return { ...services, api: new FakeApi(services.network) }
}

/** Runs the timers that fall due within `durationMs`, and every promise callback. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

/** Launches the app on `phone`. A process that is still running ends first, so a second call is a restart on the same storage. */
export const startApp = async (phone: Phone) => {
    const root = startProcess(phone)

    await root.initialize()
    await advanceTime()

    return root
}

/** Resolves when the car list and the selected car's state have arrived, unless their responses are delayed. */
export const signIn = async (root: RootStore) => {
    await root.authStore.signIn(FAKE_CREDENTIALS)
    await advanceTime()

    return getAccount(root)
}

/** Launches the app, passes the intro and signs in, with car A selected. `api.calls` then starts empty. */
export const startSignedIn = async (phone = createPhone()) => {
    const root = await startApp(phone)

    root.settingsStore.markIntroSeen()
    const account = await signIn(root)
    phone.api.calls = []

    return { phone, api: phone.api, root, account, car: account.carListStore.selectedCar }
}

/** Restarts an app that is expected to stay signed in. */
export const restartSignedIn = async (phone: Phone) => {
    const root = await startApp(phone)
    const account = getAccount(root)

    return { phone, api: phone.api, root, account, car: account.carListStore.selectedCar }
}

/** Makes car A report `readings`, then pulls to refresh. */
export const syncReadings = async ({ api, account }, readings: Partial<CarReadings>) => {
    api.reportReadings(CAR_A.vin, readings)
    await account.carListStore.selectedCar.refreshStore.refreshNow()
    await advanceTime()
}

export const setForeground = (phone: Phone, isForeground: boolean) => {
    phone.lifecycle.setForeground(isForeground)

    return advanceTime()
}

export const setOnline = (phone: Phone, isOnline: boolean) => {
    phone.network.setOnline(isOnline)

    return advanceTime()
}

/** Starts a process without a screen, as a background refresh or a watch request does. */
export const startHeadless = (phone: Phone) => {
    stopProcess()
    phone.lifecycle.setForeground(false)

    return startProcess(phone)
}

let errorLogSpy: jest.SpyInstance | undefined

/** Keeps the failures that a test provokes out of its output. */
export const silenceErrorLog = () => {
    errorLogSpy = jest.spyOn(console, "warn").mockImplementation()
}

afterEach(() => errorLogSpy?.mockRestore())
