import { returnLocked, saveBackup, simulateAndroidPicker, unlockApp } from "__tests__/support/backup"
import { advanceTime, createPhone, setForeground, silenceErrorLog, startSignedIn } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"

const startWithLock = () => startSignedIn(createPhone({ hasPasscode: true }))

test.each([
    ["a backup", (account) => account.backupStore.saveBackup()],
    ["a CSV export", (account) => account.chargeExportStore.exportCharges([CAR_A.vin], "")],
    ["a restore", (account) => account.backupStore.restoreFromFile()]
])("does not start %s behind the lock", async (_title, startTransfer) => {
    const { account, phone } = await startWithLock()

    phone.files.showPicker = jest.fn()
    phone.keychain.isPromptAccepted = false
    await setForeground(phone, false)
    await setForeground(phone, true)
    await startTransfer(account)

    expect(phone.files.showPicker).not.toHaveBeenCalled()
})

test("opens no picker when the app locks while the file is prepared", async () => {
    const { account, phone } = await startWithLock()
    const status = account.backupStore.saveBackup()

    phone.lifecycle.setForeground(false)

    expect(await status).toBe("cancelled")
    expect(phone.files.savedFiles).toEqual([])
})

test("saves one file for a double tap", async () => {
    const { account, phone } = await startSignedIn()

    await Promise.all([account.backupStore.saveBackup(), account.backupStore.saveBackup()])

    expect(phone.files.savedFiles).toHaveLength(1)
})

test("reports a saved file only after the unlock", async () => {
    const app = await startWithLock()

    simulateAndroidPicker(app.phone)
    saveBackup(app)
    await advanceTime()
    await returnLocked(app.phone)
    expect(app.phone.recorded.toasts).toEqual([])

    await unlockApp(app)
    expect(app.phone.recorded.toasts).toEqual([{ type: "success", title: "Backup saved" }])
})

test("shows no toast for a cancelled picker", async () => {
    const { account, phone } = await startWithLock()

    phone.files.showPicker = async () => false
    await account.backupStore.saveBackup()

    expect(phone.recorded.toasts).toEqual([])
})

test("reports a failed save", async () => {
    const { account, phone } = await startWithLock()

    silenceErrorLog()
    jest.spyOn(phone.files, "saveFile").mockRejectedValue(new Error("ENOSPC"))
    await account.backupStore.saveBackup()

    expect(phone.recorded.toasts).toMatchObject([{ type: "error", title: "The file was not saved" }])
})
