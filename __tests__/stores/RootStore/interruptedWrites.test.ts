import { getAccount, startProcess } from "__tests__/support/appProcess"
import { CHARGING } from "__tests__/support/carState"
import { advanceTime, restartSignedIn, signIn, startApp } from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { stopAfterWrites } from "__tests__/support/stopAfterWrites"
import { ALL_DATA, createPhoneWithStoredData, OWNER_DATA, readAllData, readOwnerData } from "__tests__/support/storedDataVersion1"
import { CAR_A, FAKE_CREDENTIALS } from "dev/fakes/cannedData"

/** Ends the process before each write of `runOperation` in turn, then after the last, and passes each next launch to `checkLaunch`. */
const interruptEachWrite = async ({ prepareApp = async () => undefined, runOperation, checkLaunch }) => {
    let writeCount = 0

    for (let isInterrupted = true; isInterrupted; writeCount++) {
        const phone = await createPhoneWithStoredData()
        phone.api.reportReadings(CAR_A.vin, CHARGING)
        const app = await restartSignedIn(phone)
        await prepareApp(app)
        await advanceTime(1000)

        const spies = stopAfterWrites(phone, writeCount)
        runOperation(app)
        await advanceTime()
        isInterrupted = app.root.signal.aborted
        spies.forEach((spy) => spy.mockRestore())

        await checkLaunch(await startApp(phone), phone)
    }

    expect(writeCount).toBeGreaterThan(1)
}

const listKeychainItems = (phone) => [...phone.keychain.storage.items.keys()].sort()

const setLock = ({ account }, isOn) => account.tokenKeyStore.setBiometricLock(isOn)
const setWatchActions = ({ account }, isOn) => account.tokenKeyStore.setWatchActions(isOn)
const setBackgroundRefresh = ({ account }, isOn) => account.backgroundRefreshStore.setEnabled(isOn)
const expireSession = ({ root }) => root.authStore.expireSession()
const submitSignIn = ({ root }) => root.authStore.signIn(FAKE_CREDENTIALS)

test.each([
    { title: "the end of a charge", runOperation: ({ api }) => api.reportReadings(CAR_A.vin, { chargeState: "done" }) },
    { title: "turning the lock off", runOperation: (app) => setLock(app, false) },
    { title: "turning the lock on", prepareApp: (app) => setLock(app, false), runOperation: (app) => setLock(app, true) },
    { title: "turning Watch actions on", runOperation: (app) => setWatchActions(app, true) },
    { title: "turning Watch actions off", prepareApp: (app) => setWatchActions(app, true), runOperation: (app) => setWatchActions(app, false) },
    { title: "turning Background refresh off", runOperation: (app) => setBackgroundRefresh(app, false) },
    {
        title: "turning Background refresh on",
        prepareApp: (app) => setBackgroundRefresh(app, false),
        runOperation: (app) => setBackgroundRefresh(app, true)
    }
])("a kill during $title keeps the session and the owner's data, with only the keys that the settings need", (operation) =>
    interruptEachWrite({
        ...operation,
        checkLaunch: async (root, phone) => {
            const { backgroundRefresh, biometricLock, needsUnprotectedKey } = getAccount(root).lockSettingsStore

            expect(await readOwnerData(root)).toEqual(OWNER_DATA)
            expect(listKeychainItems(phone)).toEqual(
                [backgroundRefresh && "backgroundTokens", biometricLock && "protectedKey", "tokens", needsUnprotectedKey && "unprotectedKey"].filter(
                    Boolean
                )
            )
        }
    })
)

test.each([
    { title: "session expiry", runOperation: expireSession },
    { title: "the sign-in after session expiry", prepareApp: expireSession, runOperation: submitSignIn }
])("a kill during $title keeps the owner's data, and no token while signed out", (operation) =>
    interruptEachWrite({
        ...operation,
        checkLaunch: async (root, phone) => {
            if (root.authStore.accountStore === null) {
                expect(listKeychainItems(phone)).toEqual([])
                await signIn(root)
            }

            expect(await readOwnerData(root)).toEqual(OWNER_DATA)
        }
    })
)

test("a kill during sign-out leaves the account either whole or wiped", () =>
    interruptEachWrite({
        runOperation: ({ root }) => root.authStore.signOut(),
        checkLaunch: async (root, phone) => {
            if (root.authStore.accountStore) {
                expect(await readOwnerData(root)).toEqual(OWNER_DATA)
            } else {
                expect([...phone.storage.items.keys()]).toEqual(["settings", "notificationPermission"])
                expect(listKeychainItems(phone)).toEqual([])
                expect(phone.reminderScheduler.pendingReminders).toEqual([])
                expect(getSnapshotCar(phone)).toBeNull()
            }
        }
    }))

test("a kill during another account's sign-in never opens the previous account's data", () =>
    interruptEachWrite({
        prepareApp: (app) => expireSession(app).then(() => Object.assign(app.api, { accountId: "account-2", cars: [] })),
        runOperation: submitSignIn,
        checkLaunch: (root) => expect(root.authStore.accountStore?.carListStore.cars ?? []).toEqual([])
    }))

test("a kill during a charging fault never repeats its alert", () =>
    interruptEachWrite({
        runOperation: ({ api }) => api.reportReadings(CAR_A.vin, { chargeState: "fault" }),
        checkLaunch: (_root, phone) => expect(phone.recorded.alerts.length).toBeLessThanOrEqual(1)
    }))

test("a kill after any write of the migration from format 1 loses nothing", async () => {
    let writeCount = 0

    for (let isInterrupted = true; isInterrupted; writeCount++) {
        const phone = await createPhoneWithStoredData()
        phone.network.setOnline(false)
        const spies = stopAfterWrites(phone, writeCount)
        const root = startProcess(phone)
        root.initialize()
        await advanceTime()
        isInterrupted = root.signal.aborted
        spies.forEach((spy) => spy.mockRestore())

        expect(await readAllData(await startApp(phone))).toEqual(ALL_DATA)
    }

    // The migration writes seven records and removes five.
    expect(writeCount).toBeGreaterThan(12)
})
