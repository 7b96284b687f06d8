import { advanceTime, createPhone, restartSignedIn, setForeground, startApp, startSignedIn } from "__tests__/support/phone"
import { CAR_B } from "dev/fakes/cannedData"

const startWithLock = async () => {
    const app = await startSignedIn(createPhone({ hasPasscode: true }))

    app.phone.keychain.promptCount = 0

    return app
}

/** The owner passes the next prompt after `durationMs`. */
const delayNextPrompt = ({ keychain }, durationMs) => {
    const key = keychain.storage.items.get("protectedKey")

    jest.spyOn(keychain, "read").mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, durationMs, key)))
}

const restartAndCancelPrompt = (phone) => {
    phone.keychain.isPromptAccepted = false

    return restartSignedIn(phone)
}

test("one prompt unlocks the app at launch", async () => {
    const { phone } = await startWithLock()

    const { account } = await restartSignedIn(phone)

    expect(phone.keychain.promptCount).toBe(1)
    expect(account.appLockStore.isLocked).toBe(false)
})

test("a cancelled prompt keeps the app locked, and nothing is fetched or streamed", async () => {
    const { phone, api, root } = await startWithLock()
    root.settingsStore.setLiveUpdates(true)
    await advanceTime()
    api.calls = []

    const { account } = await restartAndCancelPrompt(phone)

    expect(account.appLockStore.isLocked).toBe(true)
    expect(api.calls).toEqual([])
})

test("Retry unlocks the app", async () => {
    const { phone, account } = await restartAndCancelPrompt((await startWithLock()).phone)

    phone.keychain.isPromptAccepted = true
    await account.appLockStore.authenticateOwner()

    expect(account.appLockStore.isLocked).toBe(false)
    expect(account.appLockStore.hasAuthenticationFailed).toBe(false)
})

test("the app locks in the background without a prompt", async () => {
    const { phone, account } = await startWithLock()

    await setForeground(phone, false)

    expect(account.appLockStore.isLocked).toBe(true)
    expect(phone.keychain.promptCount).toBe(0)
})

test("one prompt unlocks the app on its return to the foreground", async () => {
    const { phone, account } = await startWithLock()
    await setForeground(phone, false)

    await setForeground(phone, true)

    expect(phone.keychain.promptCount).toBe(1)
    expect(account.appLockStore.isLocked).toBe(false)
})

test.each([
    [5, 0],
    [31, 1]
])("%d s in the background under a permission prompt cause %d biometric prompts", async (seconds, expectedCount) => {
    const { phone, root } = await startWithLock()
    root.deviceStore.runSystemPrompt(() => new Promise((resolve) => setTimeout(resolve, seconds * 1000)))

    await setForeground(phone, false)
    await advanceTime(seconds * 1000)
    await setForeground(phone, true)

    expect(phone.keychain.promptCount).toBe(expectedCount)
})

test("an action is sent after its prompt is passed", async () => {
    const { phone, api, car } = await startWithLock()

    await car.actionStore.requestAction({ type: "unlock" })

    expect(phone.keychain.promptCount).toBe(1)
    expect(api.getCalls("sendCommand")).toHaveLength(1)
})

test("an action whose prompt is cancelled is not sent", async () => {
    const { phone, api, car } = await startWithLock()
    phone.keychain.isPromptAccepted = false

    await car.actionStore.requestAction({ type: "unlock" })

    expect(api.getCalls("sendCommand")).toEqual([])
})

test("a command with the watch origin is refused without its opt-in, even while the app is unlocked", async () => {
    const { api, car } = await startWithLock()

    const submission = await car.commandStore.submitCommand({ type: "unlock" }, "watch")

    expect(submission.refusal).toBe("notAuthorized")
    expect(api.getCalls("sendCommand")).toEqual([])
})

test("a command with the watch origin and its opt-in is sent without a prompt", async () => {
    const { phone, api, account, car } = await startWithLock()
    await account.tokenKeyStore.setWatchActions(true)
    phone.keychain.promptCount = 0

    await car.commandStore.submitCommand({ type: "unlock" }, "watch")

    expect(api.getCalls("sendCommand")).toHaveLength(1)
    expect(phone.keychain.promptCount).toBe(0)
})

test("a car switch while an action's prompt is open sends nothing", async () => {
    const { phone, api, account, car } = await startWithLock()
    delayNextPrompt(phone, 1000)

    car.actionStore.requestAction({ type: "unlock" })
    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(1000)

    expect(api.getCalls("sendCommand")).toEqual([])
})

test("an action that is requested during another's prompt does not share its authorization", async () => {
    const { phone, api, car } = await startWithLock()
    delayNextPrompt(phone, 1000)

    car.actionStore.requestAction({ type: "flash" })
    car.actionStore.requestAction({ type: "unlock" })
    await advanceTime(1000)

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "flash" } }])
})

test("leaving the app from an action's prompt locks it", async () => {
    const { phone, account, car } = await startWithLock()
    phone.keychain.isPromptAccepted = false

    car.actionStore.requestAction({ type: "unlock" })
    await setForeground(phone, false)
    await setForeground(phone, true)

    expect(account.appLockStore.isLocked).toBe(true)
})

test("a prompt that is passed after sign-out stores no key", async () => {
    const { phone, root, account } = await startWithLock()
    delayNextPrompt(phone, 1000)
    account.tokenKeyStore.setWatchActions(true)
    await advanceTime()

    await root.authStore.signOut()
    await advanceTime(1000)

    expect([...phone.keychain.storage.items.keys()]).toEqual([])
})

test("a silent refresh does not prompt", async () => {
    const { phone, api, car } = await startWithLock()
    api.expireAccessTokens()

    await car.refreshStore.refreshNow()

    expect(api.getCalls("refreshTokens")).toHaveLength(1)
    expect(phone.keychain.promptCount).toBe(0)
})

test("a key that the keystore has deleted returns to Sign-in", async () => {
    const { phone } = await startWithLock()
    await phone.keychain.remove("protectedKey")

    expect((await startApp(phone)).authStore.accountStore).toBeNull()
})

test("editing the stored setting does not open the tokens", async () => {
    const { phone, api } = await startWithLock()
    const key = "accounts/account-1/lockSettings"
    const data = { biometricLock: false, backgroundRefresh: false, watchActions: false, isOptInOfferDismissed: false }
    phone.storage.items.set(key, JSON.stringify({ version: 1, data }))

    expect((await startApp(phone)).authStore.accountStore).toBeNull()
    expect(api.calls).toEqual([])
})

test("locking the app hides the toast", async () => {
    const { phone } = await startWithLock()
    phone.toaster.show({ type: "success", title: "Car unlocked" })

    await setForeground(phone, false)

    expect(phone.recorded.toasts).toEqual([])
})
