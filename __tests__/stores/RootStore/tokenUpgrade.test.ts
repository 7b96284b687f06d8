import { startProcess } from "__tests__/support/appProcess"
import { advanceTime, startHeadless } from "__tests__/support/phone"
import { openApp, tryBackgroundRefresh } from "__tests__/support/session"
import { stopAfterWrites } from "__tests__/support/stopAfterWrites"
import { createPhoneWithStoredData } from "__tests__/support/storedDataVersion1"
import { decryptTokens } from "services/tokens/tokenCipher"

const LOCK_ON = { biometricLock: true, backgroundRefresh: false, watchActions: false }
const BACKGROUND_OPT_IN = { ...LOCK_ON, backgroundRefresh: true }

/** A format 1 phone with these lock settings, and the copies of the key that format 1 kept for them. */
const createOldPhone = async (settings) => {
    const phone = await createPhoneWithStoredData()
    const { items } = phone.keychain.storage
    const oldKey = items.get("protectedKey")

    phone.storage.items.set("accounts/account-1/lockSettings", JSON.stringify({ version: 1, data: { ...settings, isOptInOfferDismissed: true } }))

    if (!settings.biometricLock) {
        items.delete("protectedKey")
    } else if (!settings.backgroundRefresh && !settings.watchActions) {
        items.delete("unprotectedKey")
    }

    return { phone, items, oldKey }
}

describe.each([
    { settings: LOCK_ON, expectedKeys: ["protectedKey"] },
    { settings: BACKGROUND_OPT_IN, expectedKeys: ["protectedKey"], isKeyReplaced: true },
    { settings: { ...LOCK_ON, watchActions: true }, expectedKeys: ["protectedKey", "unprotectedKey"] },
    { settings: { ...BACKGROUND_OPT_IN, watchActions: true }, expectedKeys: ["protectedKey", "unprotectedKey"] },
    { settings: { ...LOCK_ON, biometricLock: false }, expectedKeys: ["unprotectedKey"] }
])("an upgrade from $settings", ({ settings, expectedKeys, isKeyReplaced = false }) => {
    const checkUpgradeAtUnlock = async ({ phone, items, oldKey }) => {
        const { account, car } = await openApp(phone)

        expect(car.syncStore.errorCode).toBeNull()
        expect(account.lockSettingsStore).toMatchObject({ ...settings, backgroundRefresh: true })
        expect(account.backgroundRefreshStore.isNoticeVisible).toBe(!settings.backgroundRefresh)
        expect([...items.keys()].sort()).toEqual(["backgroundTokens", "tokens", ...expectedKeys].sort())
        expect(decryptTokens(items.get("tokens"), oldKey) === null).toBe(isKeyReplaced)
        expect(await tryBackgroundRefresh(phone)).toBe(true)
    }

    test.each([true, false])("finishes at the next unlock when a launch with isForeground %s ends at any write", async (isForeground) => {
        for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount++) {
            const oldPhone = await createOldPhone(settings)
            const spies = stopAfterWrites(oldPhone.phone, writeCount, (key) => /lockSettings|[tT]okens|Key$/.test(key))
            oldPhone.phone.lifecycle.setForeground(isForeground)
            const root = startProcess(oldPhone.phone)

            root.refreshInBackground()
            await advanceTime()
            isInterrupted = root.signal.aborted
            spies.forEach((spy) => spy.mockRestore())

            await checkUpgradeAtUnlock(oldPhone)
        }
    })
})

test("without an opt-in, a background run before the first unlock makes no request, prompt or notification", async () => {
    const { phone } = await createOldPhone(LOCK_ON)
    phone.api.calls = []

    await startHeadless(phone).refreshInBackground()

    expect(phone.api.calls).toEqual([])
    expect(phone.keychain.promptCount).toBe(0)
    expect(phone.recorded.alerts).toEqual([])
})

describe("with the Background refresh opt-in, before the first unlock", () => {
    test("a background run exchanges the unprotected key for the background tokens", async () => {
        const { phone, items } = await createOldPhone(BACKGROUND_OPT_IN)

        expect(await tryBackgroundRefresh(phone)).toBe(true)
        expect([...items.keys()].sort()).toEqual(["backgroundTokens", "protectedKey", "tokens"])
    })

    test("an offline run does not stop later ones", async () => {
        const { phone } = await createOldPhone(BACKGROUND_OPT_IN)
        phone.network.setOnline(false)
        await tryBackgroundRefresh(phone)

        phone.network.setOnline(true)

        expect(await tryBackgroundRefresh(phone)).toBe(true)
    })
})
