import { advanceTime, createPhone, setForeground, startSignedIn } from "__tests__/support/phone"

export const saveBackup = async ({ account, phone }): Promise<string> => {
    await account.backupStore.saveBackup()

    return phone.files.savedFiles.at(-1).text
}

/** Makes `text` the content of the file that the owner picks next. */
export const offerFile = (phone, text: string) => phone.files.savedFiles.push({ name: "backup.json", mimeType: "application/json", text })

export const restoreText = async ({ account, phone }, text: string) => {
    offerFile(phone, text)
    await account.backupStore.restoreFromFile()
    await advanceTime()

    return account.backupStore.restoreResult
}

/** Ends `app` and resolves another phone's app, on which its backup has been restored. */
export const moveToNewPhone = async (app, phone = createPhone()) => {
    const text = await saveBackup(app)
    const newApp = await startSignedIn(phone)

    await restoreText(newApp, text)

    return newApp
}

/** Imitates Android's picker, whose result arrives while the app is still in the background. */
export const simulateAndroidPicker = (phone) => {
    phone.files.showPicker = async () => {
        phone.lifecycle.setForeground(false)

        return true
    }
}

/** Returns to the foreground a minute later, and cancels the lock's prompt. */
export const returnLocked = (phone) => {
    phone.keychain.isPromptAccepted = false
    jest.setSystemTime(Date.now() + 60_000)

    return setForeground(phone, true)
}

export const unlockApp = async ({ account, phone }) => {
    phone.keychain.isPromptAccepted = true
    await account.appLockStore.authenticateOwner()
    await advanceTime()
}
