import { getAccount, startProcess, stopProcess } from "__tests__/support/appProcess"
import { openCar, runAction, startConnectedApp, waitUntil } from "__tests__/support/connectedApp"
import { silenceErrorLog } from "__tests__/support/phone"
import { TEST_VINS } from "dev/testLogins"
import { ApiError } from "services/api/ApiError"
import { createHttpApi } from "services/api/httpApi"
import WebSocket from "ws"

const VIN = TEST_VINS.parked

const signInWithLock = async () => {
    const app = await startConnectedApp()

    app.phone.keychain.hasPasscode = true

    return openCar(VIN, { app })
}

const restartApp = async ({ phone }, isForeground) => {
    stopProcess()
    phone.lifecycle.setForeground(isForeground)
    const root = startProcess(phone)
    await root.initialize()

    return { root, account: getAccount(root), car: getAccount(root).carListStore.findCar(VIN) }
}

/** Runs a cold background refresh while the car is at `batteryPct`, and resolves the level that the app then has. */
const readLevelInBackground = async (app, batteryPct) => {
    app.control.updateCar(VIN, { batteryPct })
    const { root, car } = await restartApp(app, false)

    await root.refreshInBackground()

    return car.stateStore.state.batteryPct
}

/** Opens the app in a new process, and resolves the status of a Flash command. */
const flashAfterRestart = async (app) => {
    const { account, car } = await restartApp(app, true)

    await waitUntil(() => account.visibilityStore.isVisible)

    return (await runAction({ car }, { type: "flash" })).status
}

test("both pairs survive a background rotation and a server restart", async () => {
    const app = await signInWithLock()
    app.control.expireTokens("access")
    expect(await readLevelInBackground(app, 51)).toBe(51)

    await app.backend.restartServer()

    expect(await flashAfterRestart(app)).toBe("confirmed")
    expect(await readLevelInBackground(app, 52)).toBe(52)
})

test("both pairs survive a lost refresh response", async () => {
    const app = await signInWithLock()
    const { refreshTokens } = app.phone.api
    const refreshSpy = jest
        .spyOn(app.phone.api, "refreshTokens")
        .mockImplementation((...args) => refreshTokens(...args).then(() => Promise.reject(new ApiError("timeout"))))
    app.control.expireTokens("access")
    expect(await readLevelInBackground(app, 51)).not.toBe(51)

    refreshSpy.mockRestore()

    expect(await readLevelInBackground(app, 52)).toBe(52)
    expect(await flashAfterRestart(app)).toBe("confirmed")
})

test("the session survives two rotations that the keychain could not store", async () => {
    const app = await signInWithLock()
    const writeSpy = jest.spyOn(app.phone.keychain, "write").mockRejectedValue(new Error("Keystore failure"))
    silenceErrorLog()

    for (let rotationIndex = 0; rotationIndex < 2; rotationIndex++) {
        app.control.expireTokens("access")
        await app.car.refreshStore.refreshNow()
    }
    stopProcess()
    writeSpy.mockRestore()

    expect(await flashAfterRestart(app)).toBe("confirmed")
})

test("the session survives turning Background refresh off offline, then a server restart", async () => {
    const app = await signInWithLock()
    app.control.expireTokens("access")
    await readLevelInBackground(app, 51)
    app.phone.network.setOnline(false)
    const { account } = await restartApp(app, true)
    await waitUntil(() => account.visibilityStore.isVisible)

    await account.backgroundRefreshStore.setEnabled(false)
    stopProcess()
    await app.backend.restartServer()
    app.phone.network.setOnline(true)

    expect(await flashAfterRestart(app)).toBe("confirmed")
})

test("a gateway's HTML 401 to every request neither pauses background refresh nor ends the session", async () => {
    const app = await signInWithLock()
    const { api } = app.phone
    app.phone.api = createHttpApi(app.backend.serverUrl, WebSocket, async () => new Response("<h1>Unauthorized</h1>", { status: 401 }))
    await readLevelInBackground(app, 51)
    await (await restartApp(app, true)).car.refreshStore.refreshNow()

    app.phone.api = api

    expect(await readLevelInBackground(app, 52)).toBe(52)
    expect(app.control.countCalls("refresh")).toBe(0)
})

test("a copied token is refused after a sign-out from the lock screen, although the maker's revocation fails", async () => {
    const app = await signInWithLock()
    const copiedToken = await app.account.apiSession.call(async (_api, accessToken) => accessToken, "command")
    const signOut = jest.spyOn(app.phone.api, "signOut")
    app.control.addFault({ targets: ["revoke"], response: "unavailable" })
    app.phone.keychain.isPromptAccepted = false

    await (await restartApp(app, true)).root.authStore.signOut()
    await signOut.mock.results[0].value

    await expect(app.phone.api.getCarState(copiedToken, VIN)).rejects.toMatchObject({ code: "invalidToken" })
})
