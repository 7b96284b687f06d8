import { advanceTime, createPhone, restartSignedIn, setForeground, startApp, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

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

test("one prompt opens the gate at launch", async () => {
    const { phone } = await startWithLock()

    const { account } = await restartSignedIn(phone)

    expect([phone.keychain.promptCount, account.appLockStore.isLocked]).toEqual([1, false])
})

test("a cancelled prompt keeps the gate closed, and nothing is fetched or streamed", async () => {
    const { phone, api, root } = await startWithLock()
    root.settingsStore.setLiveUpdates(true)
    await advanceTime()
    api.calls = []

    const { account } = await restartAndCancelPrompt(phone)

    expect(account.appLockStore.isLocked).toBe(true)
    expect(api.calls).toEqual([])
})

test("Retry opens the gate", async () => {
    const { phone, account } = await restartAndCancelPrompt((await startWithLock()).phone)

    phone.keychain.isPromptAccepted = true
    await account.appLockStore.authenticate()

    expect([account.appLockStore.isLocked, account.appLockStore.hasAuthenticationFailed]).toEqual([false, false])
})

test("the gate closes in the background and prompts on return", async () => {
    const { phone, account } = await startWithLock()

    await setForeground(phone, false)
    expect([phone.keychain.promptCount, account.appLockStore.isLocked]).toEqual([0, true])

    await setForeground(phone, true)
    expect([phone.keychain.promptCount, account.appLockStore.isLocked]).toEqual([1, false])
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

test.each([
    [true, 1],
    [false, 0]
])("an action prompts, and with isPromptAccepted %s sends %d commands", async (isPromptAccepted, expectedCount) => {
    const { phone, api, account } = await startWithLock()
    phone.keychain.isPromptAccepted = isPromptAccepted

    await account.commandStore.requestAction(CAR_A.vin, { type: "unlock" })

    expect([phone.keychain.promptCount, api.getCalls("sendCommand").length]).toEqual([1, expectedCount])
})

test("a car switch while an action's prompt is open sends nothing", async () => {
    const { phone, api, account } = await startWithLock()
    delayNextPrompt(phone, 1000)

    account.commandStore.requestAction(CAR_A.vin, { type: "unlock" })
    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(1000)

    expect(api.getCalls("sendCommand")).toEqual([])
})

test("an action that is requested during another's prompt does not share its authorization", async () => {
    const { phone, api, account } = await startWithLock()
    delayNextPrompt(phone, 1000)

    account.commandStore.requestAction(CAR_A.vin, { type: "flash" })
    account.commandStore.requestAction(CAR_A.vin, { type: "unlock" })
    await advanceTime(1000)

    expect(api.getCalls("sendCommand")).toMatchObject([{ request: { type: "flash" } }])
})

test("leaving the app from an action's prompt closes the gate", async () => {
    const { phone, account } = await startWithLock()
    phone.keychain.isPromptAccepted = false

    account.commandStore.requestAction(CAR_A.vin, { type: "unlock" })
    await setForeground(phone, false)
    await setForeground(phone, true)

    expect(account.appLockStore.isLocked).toBe(true)
})

test("a prompt that is passed after sign-out stores no key", async () => {
    const { phone, root, account } = await startWithLock()
    delayNextPrompt(phone, 1000)
    account.lockSettingsStore.setOptIn("watchActions", true)
    await advanceTime()

    await root.authStore.signOut()
    await advanceTime(1000)

    expect([...phone.keychain.storage.items.keys()]).toEqual([])
})

test("a silent refresh does not prompt", async () => {
    const { phone, api, account } = await startWithLock()
    api.expireAccessTokens()

    await account.syncStore.refresh()

    expect([api.getCalls("refreshTokens").length, phone.keychain.promptCount]).toEqual([1, 0])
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

test("closing the gate hides the toast", async () => {
    const { phone } = await startWithLock()
    phone.toaster.show({ type: "success", title: "Car unlocked" })

    await setForeground(phone, false)

    expect(phone.recorded.toasts).toEqual([])
})
