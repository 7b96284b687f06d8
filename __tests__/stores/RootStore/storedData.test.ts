import { getAccount } from "__tests__/support/appProcess"
import { advanceTime, restartSignedIn, setForeground, signIn, silenceErrorLog, startApp, startHeadless, syncReadings } from "__tests__/support/phone"
import { ALL_DATA, createPhoneWithStoredData, OWNER_DATA, readAllData, readOwnerData, STORED_KEYS } from "__tests__/support/storedDataVersion1"

const CACHE_KEYS = STORED_KEYS.filter((key) => /cache\/|alerts|notificationPermission|reminderSettings/.test(key))
const OWNER_DATA_KEYS = STORED_KEYS.filter((key) => !CACHE_KEYS.includes(key))
/** The owner data that a launch reads. */
const REQUIRED_KEYS = OWNER_DATA_KEYS.filter((key) => !key.includes("/chargeHistory/"))

let phone

beforeEach(async () => {
    phone = await createPhoneWithStoredData()
})

const failReads = (failingKey) =>
    jest
        .spyOn(phone.storage, "getItem")
        .mockImplementation(async (key) => (key === failingKey ? Promise.reject(new Error("I/O error")) : (phone.storage.items.get(key) ?? null)))

test("every record of format version 1 is read", async () => {
    phone.network.setOnline(false)
    phone.reminderScheduler.isGranted = false

    expect(await readAllData(await startApp(phone))).toEqual(ALL_DATA)
})

test("the second launch after the migration reads the same data", async () => {
    phone.network.setOnline(false)
    await startApp(phone)

    expect(await readAllData(await startApp(phone))).toEqual(ALL_DATA)
})

test("the tokens of format version 1 are read", async () => {
    phone.api.expireAccessTokens()

    await restartSignedIn(phone)

    expect(phone.api.getCalls("refreshTokens")).toMatchObject([{ token: "refresh-1" }])
})

test("format version 1 opens without the unreadable-data notice", async () => {
    const root = await startApp(phone)

    await readOwnerData(root)

    expect(root.unreadableDataStore.isNoticeVisible).toBe(false)
})

describe.each([
    ["truncated", (text) => text.slice(0, -9)],
    ["of the wrong shape", () => '{"version":1,"data":{"fetchedCars":7,"stateByVin":[null],"introSeen":7,"biometricLock":7}}'],
    ["of an unknown version", (text) => text.replace('"version":1', '"version":99')]
])("a record that is %s", (_title, corruptText) => {
    const corruptRecord = (key) => phone.storage.items.set(key, corruptText(phone.storage.items.get(key)))

    test.each(CACHE_KEYS)("in %s is replaced by a sync, with the owner's data whole", async (key) => {
        corruptRecord(key)

        const { root, car } = await restartSignedIn(phone)

        expect(car.stateStore.state.batteryPct).toBe(64)
        expect(await readOwnerData(root)).toEqual(OWNER_DATA)
    })

    test.each(REQUIRED_KEYS)("in %s is kept and reported, and does not stop the launch", async (key) => {
        corruptRecord(key)
        const corruptedText = phone.storage.items.get(key)

        const root = await startApp(phone)

        expect(root.status).toBe("ready")
        expect([...phone.storage.items.values()]).toContain(corruptedText)
        expect(root.unreadableDataStore.isNoticeVisible).toBe(true)
    })

    test("in any key of the current format changes no other record", async () => {
        phone.network.setOnline(false)
        // A countdown's record follows the lock screen and the car's state, so it rightly changes when either is lost.
        phone.countdownDisplay.isStartAllowed = false
        await startApp(phone)
        const migratedItems = [...phone.storage.items]

        for (const [corruptKey] of migratedItems) {
            phone = await createPhoneWithStoredData()
            phone.network.setOnline(false)
            phone.storage.items.clear()
            migratedItems.forEach(([key, text]) => phone.storage.items.set(key, text))
            corruptRecord(corruptKey)

            expect((await startApp(phone)).status).toBe("ready")
            expect(Object.fromEntries(phone.storage.items)).toMatchObject(Object.fromEntries(migratedItems.filter(([key]) => key !== corruptKey)))
        }
    })
})

test("after a corrupt account record, the same account's sign-in finds its data", async () => {
    phone.storage.items.set("account", "{")
    const root = await startApp(phone)

    await signIn(root)

    expect(await readOwnerData(root)).toEqual(OWNER_DATA)
})

test("corrupt lock settings leave the lock on", async () => {
    phone.storage.items.set("accounts/account-1/lockSettings", "{")
    phone.keychain.isPromptAccepted = false

    expect((await restartSignedIn(phone)).account.appLockStore.isLocked).toBe(true)
})

test.each(CACHE_KEYS)("a failed read of %s does not stop the launch", async (key) => {
    silenceErrorLog()
    failReads(key)

    expect(await readOwnerData(await startApp(phone))).toEqual(OWNER_DATA)
})

test.each(REQUIRED_KEYS)("a failed read of %s fails the launch, and a retry finds everything", async (key) => {
    silenceErrorLog()
    const failingRead = failReads(key)
    const root = await startApp(phone)
    expect(root.status).toBe("failed")
    expect(phone.recorded.snapshots).toEqual([])

    failingRead.mockRestore()
    await root.initialize()
    await advanceTime()

    expect(getAccount(root).visibilityStore.isVisible).toBe(true)
    expect(await readOwnerData(root)).toEqual(OWNER_DATA)
})

test("a launch on a full disk loses nothing of format version 1", async () => {
    silenceErrorLog()
    phone.network.setOnline(false)
    const failingWrite = jest.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"))
    await startApp(phone)

    failingWrite.mockRestore()

    expect(await readAllData(await startApp(phone))).toEqual(ALL_DATA)
})

test("the first foreground repeats a background launch that could not read the storage", async () => {
    silenceErrorLog()
    const failingRead = failReads("settings")
    const root = startHeadless(phone)
    await root.refreshInBackground()

    failingRead.mockRestore()
    await setForeground(phone, true)

    expect(await readOwnerData(root)).toEqual(OWNER_DATA)
})

test("a failed save is shown, and the next save includes its change", async () => {
    const { root } = await restartSignedIn(phone)
    jest.spyOn(phone.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"))

    root.settingsStore.setUnit("pressure", "psi")
    root.settingsStore.setLiveUpdates(false)
    await advanceTime()

    expect(phone.recorded.toasts).toMatchObject([{ type: "error", title: expect.stringContaining("Could not save") }])
    expect((await startApp(phone)).settingsStore.units.pressure).toBe("psi")
})

test("a failed cache write shows the new state and no toast", async () => {
    const app = await restartSignedIn(phone)
    silenceErrorLog()
    jest.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"))

    await syncReadings(app, { batteryPct: 63 })

    expect(app.car.stateStore.state.batteryPct).toBe(63)
    expect(phone.recorded.toasts).toEqual([])
})
