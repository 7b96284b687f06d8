import { getAccount } from "__tests__/support/appProcess"
import { advanceTime, createPhone, restartSignedIn, setForeground, silenceErrorLog, startApp, startSignedIn } from "__tests__/support/phone"
import { FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { decryptTokens } from "services/tokens/tokenCipher"

const startWithPasscode = async (hasPasscode = true) => {
    const app = await startSignedIn(createPhone({ hasPasscode }))

    return { ...app, settings: app.account.lockSettingsStore, tokenKeyStore: app.account.tokenKeyStore }
}

const listKeyItems = (phone) => [...phone.keychain.storage.items.keys()].filter((item) => item.endsWith("Key")).sort()

test.each([
    [true, ["protectedKey"]],
    [false, ["unprotectedKey"]]
])("with hasPasscode %s, the lock and the app switcher's privacy default to the same", async (hasPasscode, expectedItems) => {
    const { phone, settings } = await startWithPasscode(hasPasscode)

    expect(settings.biometricLock).toBe(hasPasscode)
    expect(phone.lifecycle.isAppSwitcherPrivacyEnabled).toBe(hasPasscode)
    expect(listKeyItems(phone)).toEqual(expectedItems)
})

test("a prompt that is cancelled at sign-in leaves the lock off and says so", async () => {
    const phone = createPhone({ hasPasscode: true })
    phone.keychain.isPromptAccepted = false

    await startSignedIn(phone)

    expect(listKeyItems(phone)).toEqual(["unprotectedKey"])
    expect(phone.recorded.toasts).toMatchObject([{ title: "Biometric lock is off" }])
})

test.each([
    { isOn: false, isPromptAccepted: true, expectedItem: "unprotectedKey" },
    { isOn: false, isPromptAccepted: false, expectedItem: "protectedKey" },
    { isOn: true, isPromptAccepted: true, expectedItem: "protectedKey" },
    { isOn: true, isPromptAccepted: false, expectedItem: "unprotectedKey" }
])(
    "setting the lock to $isOn with isPromptAccepted $isPromptAccepted leaves only $expectedItem",
    async ({ isOn, isPromptAccepted, expectedItem }) => {
        const { phone, settings, tokenKeyStore } = await startWithPasscode(!isOn)
        Object.assign(phone.keychain, { hasPasscode: true, isPromptAccepted })

        await tokenKeyStore.setBiometricLock(isOn)

        expect(listKeyItems(phone)).toEqual([expectedItem])
        expect(settings.biometricLock).toBe(expectedItem === "protectedKey")
    }
)

test("the lock cannot be turned on without a passcode", async () => {
    const { phone, settings, tokenKeyStore } = await startWithPasscode(false)

    await tokenKeyStore.setBiometricLock(true)

    expect(settings.biometricLock).toBe(false)
    expect(phone.recorded.toasts).toMatchObject([{ title: "Set a passcode on your phone first." }])
})

test.each([true, false])("a change of the lock to %s that cannot be stored keeps the setting and the session", async (isOn) => {
    const { phone, settings, tokenKeyStore } = await startWithPasscode(!isOn)
    phone.keychain.hasPasscode = true
    jest.spyOn(phone.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"))

    await tokenKeyStore.setBiometricLock(isOn)

    expect(settings.biometricLock).toBe(!isOn)
    expect(phone.recorded.toasts).toMatchObject([{ title: "Could not change the lock. Try again." }])
    expect((await restartSignedIn(phone)).account.visibilityStore.isVisible).toBe(true)
})

describe("Watch actions", () => {
    test("stays off when the prompt is cancelled", async () => {
        const { phone, settings, tokenKeyStore } = await startWithPasscode()
        phone.keychain.isPromptAccepted = false

        await tokenKeyStore.setWatchActions(true)

        expect(settings.watchActions).toBe(false)
        expect(listKeyItems(phone)).toEqual(["protectedKey"])
    })

    test("keeps an unprotected copy of the key only while it is on", async () => {
        const { phone, tokenKeyStore } = await startWithPasscode()

        await tokenKeyStore.setWatchActions(true)
        expect(listKeyItems(phone)).toEqual(["protectedKey", "unprotectedKey"])

        await tokenKeyStore.setWatchActions(false)
        expect(listKeyItems(phone)).toEqual(["protectedKey"])
    })
})

describe("a key that had an unprotected copy no longer decrypts the tokens", () => {
    const readItem = (phone, item) => phone.keychain.storage.items.get(item)

    test("after Watch actions is turned off", async () => {
        const { phone, tokenKeyStore } = await startWithPasscode()
        await tokenKeyStore.setWatchActions(true)
        const exposedKey = readItem(phone, "unprotectedKey")
        expect(decryptTokens(readItem(phone, "tokens"), exposedKey)).not.toBeNull()

        await tokenKeyStore.setWatchActions(false)

        expect(decryptTokens(readItem(phone, "tokens"), exposedKey)).toBeNull()
    })

    test("after the lock is turned on", async () => {
        const { phone, tokenKeyStore } = await startWithPasscode(false)
        const exposedKey = readItem(phone, "unprotectedKey")
        phone.keychain.hasPasscode = true

        await tokenKeyStore.setBiometricLock(true)

        expect(decryptTokens(readItem(phone, "tokens"), exposedKey)).toBeNull()
    })

    test("after the next unlock, when the prompt of its replacement was cancelled", async () => {
        const { phone, tokenKeyStore } = await startWithPasscode()
        await tokenKeyStore.setWatchActions(true)
        const exposedKey = readItem(phone, "unprotectedKey")
        silenceErrorLog()
        const writeSpy = jest
            .spyOn(phone.keychain, "write")
            .mockImplementation((item, value) =>
                item === "protectedKey" ? Promise.reject(new Error("Cancelled")) : phone.keychain.storage.setItem(item, value)
            )
        await tokenKeyStore.setWatchActions(false)
        writeSpy.mockRestore()

        await restartSignedIn(phone)

        expect(decryptTokens(readItem(phone, "tokens"), exposedKey)).toBeNull()
    })
})

describe("an owner who leaves the app during sign-in", () => {
    const startSignIn = async () => {
        const phone = createPhone({ hasPasscode: true })
        const root = await startApp(phone)

        phone.api.delayResponses("signIn", 2000)
        root.authStore.signIn(FAKE_CREDENTIALS)

        return { phone, root }
    }

    test("is not prompted in the background", async () => {
        const { phone } = await startSignIn()
        const writeSpy = jest.spyOn(phone.keychain, "write")

        await setForeground(phone, false)
        await advanceTime(60_000)

        expect(writeSpy).not.toHaveBeenCalledWith("protectedKey", expect.anything())
    })

    test("has the lock on after returning", async () => {
        const { phone, root } = await startSignIn()
        await setForeground(phone, false)
        await advanceTime(60_000)

        await setForeground(phone, true)

        expect(getAccount(root).lockSettingsStore.biometricLock).toBe(true)
        expect(listKeyItems(phone)).toEqual(["protectedKey"])
    })

    test("from the open prompt is prompted again after returning", async () => {
        const { phone, root } = await startSignIn()
        const readItem = phone.keychain.read.bind(phone.keychain)
        const readSpy = jest.spyOn(phone.keychain, "read").mockImplementation((item) => {
            if (item === "protectedKey") {
                phone.lifecycle.setForeground(false)
            }

            return readItem(item)
        })
        await advanceTime(60_000)
        readSpy.mockRestore()

        await setForeground(phone, true)

        expect(getAccount(root).lockSettingsStore.biometricLock).toBe(true)
    })
})
