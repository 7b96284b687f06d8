import { moveToNewPhone, offerFile, restoreText, saveBackup } from "__tests__/support/backup"
import { createTestCharge, FLAT_TARIFF, HOME } from "__tests__/support/charges"
import { advanceTime, createPhone, restartSignedIn, silenceErrorLog, startSignedIn } from "__tests__/support/phone"
import { stopAfterWrites } from "__tests__/support/stopAfterWrites"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { readFileSync } from "node:fs"

/** Owners keep such files, so every later release must read this one. */
const BACKUP_TEXT = readFileSync("__tests__/support/backupVersion1.json", "utf8")
const BACKUP = JSON.parse(BACKUP_TEXT)
const CORRECTED_CHARGE = BACKUP.cars[0].charges[1]

const readBackup = async (app) => JSON.parse(await saveBackup(app))

const startRestored = async () => {
    const app = await startSignedIn()

    await restoreText(app, BACKUP_TEXT)

    return app
}

describe("saving", () => {
    test("names the file by its date", async () => {
        const app = await startSignedIn()

        await saveBackup(app)

        expect(app.phone.files.savedFiles[0].name).toBe("ursa-backup-2027-01-08.json")
    })

    test("holds no token, email address or security setting", async () => {
        const text = await saveBackup(await startSignedIn(createPhone({ hasPasscode: true })))

        expect(text).not.toMatch(/token|@|biometricLock|watchActions|backgroundRefresh/i)
    })

    test("carries a car that has left the list to a new phone", async () => {
        const app = await startRestored()
        const newPhone = createPhone()

        app.api.cars = newPhone.api.cars = [CAR_B]
        await app.account.carListStore.refreshList()
        const { account, api } = await moveToNewPhone(app, newPhone)
        api.cars = [CAR_A, CAR_B]
        await account.carListStore.refreshList()

        const car = account.carListStore.findCar(CAR_A.vin)
        expect(car.profile.nickname).toBe("Björn 🐻")
        expect(await car.chargeHistoryStore.readCharges()).toHaveLength(2)
    })

    test("carries a name that contains the replacement character", async () => {
        const app = await startSignedIn()

        app.car.profileStore.setNickname("Bj\uFFFDrn")

        expect((await moveToNewPhone(app)).car.profile.nickname).toBe("Bj\uFFFDrn")
    })
})

describe("restoring on a new phone", () => {
    test("stores every value of the file", async () => {
        const { phone } = await startRestored()

        expect(await readBackup(await restartSignedIn(phone))).toMatchObject(BACKUP)
    })

    test("updates the running stores", async () => {
        const { account, car } = await startRestored()

        expect(car.profileStore).toMatchObject(BACKUP.cars[0].preferences)
        expect(car.climateStore.choice).toEqual(BACKUP.cars[0].climate.choice)
        expect(account.savedLocationStore.locations).toEqual(BACKUP.locations)
    })

    test("reads a file with a byte order mark and CRLF", async () => {
        const app = await startSignedIn()

        await restoreText(app, `\uFEFF${BACKUP_TEXT.replaceAll("\n", "\r\n")}`)

        expect(await readBackup(app)).toMatchObject(BACKUP)
    })

    test("changes nothing the second time", async () => {
        const app = await startRestored()
        const storedItems = new Map(app.phone.storage.items)
        const { summary } = await restoreText(app, BACKUP_TEXT)

        expect(Object.entries(summary).filter(([, count]) => count > 0)).toEqual([])
        expect(app.phone.storage.items).toEqual(storedItems)
    })

    test("does not hide the only car", async () => {
        const phone = createPhone()

        phone.api.cars = [CAR_B]
        const app = await startSignedIn(phone)
        await restoreText(app, BACKUP_TEXT)

        expect(app.account.carListStore.selectedCar.vin).toBe(CAR_B.vin)
    })
})

describe("restoring on a phone in use", () => {
    test("keeps and reports a later correction", async () => {
        const app = await startRestored()
        const enteredCost = { amount: 15, currency: "EUR" }

        await advanceTime(1000)
        await app.car.chargeHistoryStore.correctCharge(CORRECTED_CHARGE, { enteredCost })
        const { summary } = await restoreText(app, BACKUP_TEXT)

        expect(app.car.chargeHistoryStore.findCharge(CORRECTED_CHARGE).enteredCost).toEqual(enteredCost)
        expect(summary.keptChargeCount).toBe(1)
    })

    test("keeps and reports a name that was set on this phone", async () => {
        const app = await startSignedIn()

        app.car.profileStore.setNickname("Polly")
        const { summary } = await restoreText(app, BACKUP_TEXT)

        expect(app.car.profile.nickname).toBe("Polly")
        expect(summary.keptSettingCount).toBe(1)
    })

    test("keeps the currency of this phone's prices", async () => {
        const app = await startSignedIn()

        app.account.savedLocationStore.setElsewhereTariff(FLAT_TARIFF)
        await restoreText(app, BACKUP_TEXT)

        expect(app.account.savedLocationStore.currency).toBe("GBP")
    })

    test("treats a location that both phones saved as one", async () => {
        const app = await startSignedIn()
        const { id } = app.account.savedLocationStore.addLocation({ name: "House", position: HOME.position })

        await restoreText(app, BACKUP_TEXT)

        expect(app.account.savedLocationStore.locations).toMatchObject([{ id, name: "House", tariff: BACKUP.locations[0].tariff }])
        expect(app.car.chargeHistoryStore.findCharge(CORRECTED_CHARGE).locationId).toBe(id)
    })

    test("gives this phone's recording of a charge the other phone's correction", async () => {
        const app = await startSignedIn()
        const charge = createTestCharge("01-07 23:45", "03:50")

        await app.car.chargeHistoryStore.importCharges([charge])
        await restoreText(app, BACKUP_TEXT)

        expect(app.car.chargeHistoryStore.getCharges("2027-01")).toMatchObject([{ id: charge.id, enteredCost: CORRECTED_CHARGE.enteredCost }])
    })
})

describe("failures", () => {
    test.each([
        ["an empty file", "empty", () => ""],
        ["a CSV export", "notBackup", () => '"Start","End"\r\n'],
        ["another app's JSON", "notBackup", () => '{"version":1,"cars":[]}'],
        ["a truncated backup", "damaged", () => BACKUP_TEXT.slice(0, -40)],
        ["an invalid value in the last car", "damaged", () => BACKUP_TEXT.replace(CAR_B.vin, "B")],
        ["a backup converted to Latin-1", "damaged", () => Buffer.from(BACKUP_TEXT, "latin1").toString()],
        ["times in seconds", "damaged", () => BACKUP_TEXT.replace(/("time": \d+)000/g, "$1")],
        ["a later version", "newerVersion", () => '{"format":"ursa-backup","version":2}'],
        ["a file over 50 MB", "tooLarge", () => BACKUP_TEXT.padEnd(50_000_001)]
    ])("rejects %s as %s and changes nothing", async (_title, error, createText) => {
        const app = await startSignedIn()
        const storedItems = new Map(app.phone.storage.items)

        expect(await restoreText(app, createText())).toEqual({ error })
        expect(app.phone.storage.items).toEqual(storedItems)
    })

    test("reports a file that cannot be opened", async () => {
        const app = await startSignedIn()

        silenceErrorLog()
        jest.spyOn(app.phone.files, "openFile").mockRejectedValue(new Error("ENOENT"))

        expect(await restoreText(app, BACKUP_TEXT)).toEqual({ error: "unreadable" })
    })

    test("reports a failed write", async () => {
        const app = await startSignedIn()

        silenceErrorLog()
        jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("ENOSPC"))

        expect(await restoreText(app, BACKUP_TEXT)).toEqual({ error: "interrupted" })
    })

    test.each([0, 1, 2, 3, 4, 5, 6, 7])("completes a restore whose process ended after %i writes", async (writeCount) => {
        const { account, phone, root } = await startSignedIn()
        const spies = stopAfterWrites(phone, writeCount)

        offerFile(phone, BACKUP_TEXT)
        account.backupStore.restoreFromFile()
        await advanceTime()
        expect(root.signal.aborted).toBe(true)
        spies.forEach((spy) => spy.mockRestore())

        const app = await restartSignedIn(phone)
        await restoreText(app, BACKUP_TEXT)

        expect(await readBackup(app)).toMatchObject(BACKUP)
    })
})
