import { createPhone, restartSignedIn, startSignedIn } from "__tests__/support/phone"
import { LOCK_OPT_INS } from "stores/account/LockSettingsStore"

const startWithPasscode = async (hasPasscode = true) => {
    const app = await startSignedIn(createPhone({ hasPasscode }))

    return { ...app, settings: app.account.lockSettingsStore, tokenKeyStore: app.account.tokenKeyStore }
}

const listKeyItems = (phone) => [...phone.keychain.storage.items.keys()].filter((item) => item !== "tokens").sort()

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

describe.each(LOCK_OPT_INS)("the opt-in %s", (optIn) => {
    test("stays off when the prompt is cancelled", async () => {
        const { phone, settings, tokenKeyStore } = await startWithPasscode()
        phone.keychain.isPromptAccepted = false

        await tokenKeyStore.setOptIn(optIn, true)

        expect(settings[optIn]).toBe(false)
        expect(listKeyItems(phone)).toEqual(["protectedKey"])
    })

    test("keeps an unprotected copy of the key only while it is on", async () => {
        const { phone, tokenKeyStore } = await startWithPasscode()

        await tokenKeyStore.setOptIn(optIn, true)
        expect(listKeyItems(phone)).toEqual(["protectedKey", "unprotectedKey"])

        await tokenKeyStore.setOptIn(optIn, false)
        expect(listKeyItems(phone)).toEqual(["protectedKey"])
    })
})

test("the opt-ins are offered until the offer is dismissed", async () => {
    const { phone, settings, tokenKeyStore } = await startWithPasscode()
    expect(settings.shouldOfferOptIns).toBe(true)

    await tokenKeyStore.dismissOptInOffer()

    expect((await restartSignedIn(phone)).account.lockSettingsStore.shouldOfferOptIns).toBe(false)
})
