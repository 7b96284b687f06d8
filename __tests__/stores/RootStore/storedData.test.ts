import { getAccount } from "__tests__/support/appProcess"
import {
    advanceTime,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    signIn,
    silenceErrorLog,
    startApp,
    startHeadless,
    syncReadings
} from "__tests__/support/phone"
import { createPhoneWithStoredData, OWNER_DATA, readOwnerData, STORED_KEYS } from "__tests__/support/storedDataVersion1"
import { CAR_A } from "dev/fakes/cannedData"

const CACHE_KEYS = STORED_KEYS.filter((key) => key.includes("/cache/"))
const REQUIRED_KEYS = STORED_KEYS.filter((key) => !/\/(cache|chargeHistory)\//.test(key))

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

    const { root, account } = await restartSignedIn(phone)

    expect(await readOwnerData(root)).toEqual(OWNER_DATA)
    expect(await root.vault.loadTokens()).toMatchObject({ refreshToken: "refresh-1" })
    expect(phone.reminderScheduler.requestCount).toBe(0)
    expect(account.lockSettingsStore.backgroundRefresh).toBe(true)
    expect(account.carListStore.visibleCars).toMatchObject([{ registration: "AB24 CDE" }])
    expect([account.carStateStore.state.batteryPct, account.carStateStore.completeAt]).toEqual([55, getTimeAfter(40)])
    expect(account.climateStore.heatedSeats).toEqual(["frontRight"])
    expect(account.reminderStore.hasOfferedExactAlarm).toBe(true)
    expect(account.alertStore.statusByVin[CAR_A.vin].knownLowWheels).toEqual(["rl"])
})

describe.each([
    ["truncated", (text) => text.slice(0, -9)],
    ["of the wrong shape", () => '{"version":1,"data":{"fetchedCars":7,"stateByVin":[null]}}'],
    ["of an unknown version", (text) => text.replace('"version":1', '"version":99')]
])("a record that is %s", (_title, corruptText) => {
    const corruptRecord = (key) => phone.storage.items.set(key, corruptText(phone.storage.items.get(key)))

    test.each(CACHE_KEYS)("in %s is replaced by a sync, with the owner's data whole", async (key) => {
        corruptRecord(key)

        const { root, account } = await restartSignedIn(phone)

        expect([account.carStateStore.state.batteryPct, await readOwnerData(root)]).toEqual([64, OWNER_DATA])
    })

    test.each(REQUIRED_KEYS)("in %s neither stops the launch nor changes another record", async (key) => {
        corruptRecord(key)
        phone.network.setOnline(false)
        const otherItems = [...phone.storage.items].filter(([otherKey]) => otherKey !== key)

        expect((await startApp(phone)).status).toBe("ready")
        expect([...phone.storage.items]).toEqual(expect.arrayContaining(otherItems))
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
    expect([root.status, phone.recorded.snapshots]).toEqual(["failed", []])

    failingRead.mockRestore()
    await root.initialize()
    await advanceTime()

    expect([getAccount(root).isVisible, await readOwnerData(root)]).toEqual([true, OWNER_DATA])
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

    expect([app.account.carStateStore.state.batteryPct, phone.recorded.toasts]).toEqual([63, []])
})
