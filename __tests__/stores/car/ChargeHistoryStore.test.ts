import { AWAY_POSITION, createTestCharge, FLAT_TARIFF, HOME, listLevels, parseTime } from "__tests__/support/charges"
import { advanceTime, restartSignedIn, startSignedIn } from "__tests__/support/phone"
import { CAR_B } from "dev/fakes/cannedData"

const JANUARY_CHARGE = createTestCharge()
const MARCH_CHARGE = createTestCharge("2026-03-02 10:00", "2026-03-02 14:00")
const AWAY_CHARGE = createTestCharge("01-05 10:00", "01-05 14:00", { position: AWAY_POSITION })

const startWithCharges = async (...charges) => {
    const app = await startSignedIn()

    await app.car.chargeHistoryStore.importCharges(charges)

    return { ...app, store: app.car.chargeHistoryStore, savedLocationStore: app.account.savedLocationStore }
}

const readAfterRestart = async (phone) => (await restartSignedIn(phone)).car.chargeHistoryStore.readCharges()

const readPrices = async (store) => (await store.readCharges()).map(({ price }) => price?.averagePerKwh ?? null)

test("charges survive a restart, oldest first", async () => {
    const { phone } = await startWithCharges(JANUARY_CHARGE, MARCH_CHARGE)

    expect(await readAfterRestart(phone)).toEqual([MARCH_CHARGE, JANUARY_CHARGE])
})

test("a second import adds only the new charges", async () => {
    const { store } = await startWithCharges(JANUARY_CHARGE)

    expect(await store.importCharges([JANUARY_CHARGE, AWAY_CHARGE, AWAY_CHARGE])).toBe(1)
})

test("each car has its own charges", async () => {
    const { account } = await startWithCharges(JANUARY_CHARGE)

    expect(await account.carListStore.findCar(CAR_B.vin).chargeHistoryStore.readCharges()).toEqual([])
})

test("a launch reads no month", async () => {
    const { phone } = await startWithCharges(JANUARY_CHARGE)
    const getItem = jest.spyOn(phone.storage, "getItem")

    await restartSignedIn(phone)

    expect([...phone.storage.items.keys()].join()).toContain("/charges/")
    expect(getItem.mock.calls.join()).not.toContain("/charges/")
})

test("a history that cannot be read is reported as failed, not as empty", async () => {
    const { phone, store } = await startWithCharges(JANUARY_CHARGE)
    jest.spyOn(phone.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))

    await store.loadMonths()

    expect(store).toMatchObject({ hasLoadFailed: true, months: null })
})

describe("the owner's changes", () => {
    test("a corrected level is marked as entered, and the other level is not", async () => {
        const { phone, store } = await startWithCharges(JANUARY_CHARGE)

        await store.correctCharge(JANUARY_CHARGE, { startPct: 30 })

        expect(await readAfterRestart(phone)).toMatchObject([{ startLevel: { accuracy: "entered", pct: 30 }, endLevel: { accuracy: "known" } }])
    })

    test("a corrected location gives the charge that location's price", async () => {
        const { savedLocationStore, store } = await startWithCharges(AWAY_CHARGE)
        savedLocationStore.importLocations([HOME])
        savedLocationStore.setElsewhereTariff({ ...FLAT_TARIFF, pricePerKwh: 0.79 })

        await store.correctCharge(AWAY_CHARGE, { locationId: HOME.id })

        expect(await readPrices(store)).toEqual([0.28])
    })

    test("a charge that is moved out of a saved location stays out", async () => {
        const { savedLocationStore, store } = await startWithCharges(JANUARY_CHARGE)
        savedLocationStore.importLocations([HOME])

        await store.correctCharge(JANUARY_CHARGE, { locationId: null })
        savedLocationStore.updateLocation(HOME.id, { name: "Garage" })

        expect(await store.readCharges()).toMatchObject([{ locationId: null, price: null }])
    })

    test("a missed charge is priced by its times", async () => {
        const { savedLocationStore, store } = await startWithCharges()
        const period = { start: parseTime("01:00"), end: parseTime("04:00") }
        savedLocationStore.importLocations([HOME])

        await store.addMissedCharge({ period, isRapid: false, startPct: 20, endPct: 60, enteredCost: null, locationId: HOME.id })

        expect(await readPrices(store)).toEqual([0.07])
    })

    test("deleting a month's only charge removes the month", async () => {
        const { store } = await startWithCharges(JANUARY_CHARGE, MARCH_CHARGE)
        await store.loadMonths()

        await store.deleteCharge(JANUARY_CHARGE)

        expect(store.months).toEqual(["2026-03"])
    })

    test("a cleared history stays empty after a restart", async () => {
        const { phone, store } = await startWithCharges(JANUARY_CHARGE, MARCH_CHARGE)

        await store.clearHistory()

        expect(await readAfterRestart(phone)).toEqual([])
    })

    test("clearing the history also removes an unreadable month", async () => {
        const { phone, store } = await startWithCharges(JANUARY_CHARGE)
        const listChargeKeys = () => [...phone.storage.items.keys()].filter((key) => key.includes("/charges/"))
        phone.storage.items.set(listChargeKeys()[0], '{"version":99,"data":[]}')

        await store.clearHistory()

        expect(listChargeKeys()).toEqual([])
    })

    test("a change that cannot be saved is reported, and is not shown as saved", async () => {
        const { phone, store } = await startWithCharges(JANUARY_CHARGE)
        jest.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"))

        expect(await store.correctCharge(JANUARY_CHARGE, { startPct: 30 })).toBe(false)
        expect(phone.recorded.toasts).toMatchObject([{ title: expect.stringContaining("Could not save") }])
        expect(listLevels(store.getCharges("2027-01"))).toEqual(["38 to 80"])
    })
})

describe("prices", () => {
    test("a first price fills that location's charges of every month, and no others", async () => {
        const { savedLocationStore, store } = await startWithCharges(MARCH_CHARGE, AWAY_CHARGE, JANUARY_CHARGE)

        savedLocationStore.addLocation(HOME)

        expect(await readPrices(store)).toEqual([0.28, null, 0.07])
    })

    test("a first price fills the charges of a car that is not selected", async () => {
        const { account, savedLocationStore } = await startWithCharges()
        const { chargeHistoryStore } = account.carListStore.findCar(CAR_B.vin)
        await chargeHistoryStore.importCharges([JANUARY_CHARGE])

        savedLocationStore.addLocation(HOME)

        expect(await readPrices(chargeHistoryStore)).toEqual([0.07])
    })

    test("a first price whose filling was interrupted still reaches the charges", async () => {
        const { phone, savedLocationStore } = await startWithCharges(JANUARY_CHARGE)
        const failingListing = jest.spyOn(phone.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))

        savedLocationStore.addLocation(HOME)
        await advanceTime()
        failingListing.mockRestore()

        expect(await readAfterRestart(phone)).toMatchObject([{ price: { averagePerKwh: 0.07 } }])
    })

    test.each([
        ["a new price", (store) => store.updateLocation(HOME.id, { tariff: { ...FLAT_TARIFF, pricePerKwh: 0.5 } })],
        ["a new currency", (store) => store.setCurrency("EUR")],
        ["the removal of its location", (store) => store.removeLocation(HOME.id)]
    ])("a charge keeps the price of its day after %s", async (_title, changePricing) => {
        const { savedLocationStore, store } = await startWithCharges(JANUARY_CHARGE)
        savedLocationStore.importLocations([HOME])
        await store.flush()

        changePricing(savedLocationStore)

        expect(await store.readCharges()).toMatchObject([{ price: { averagePerKwh: 0.07, tariff: { currency: "GBP" } } }])
    })

    test("a location's own price replaces the price for everywhere else", async () => {
        const { savedLocationStore, store } = await startWithCharges(AWAY_CHARGE, JANUARY_CHARGE)
        savedLocationStore.setElsewhereTariff({ ...FLAT_TARIFF, pricePerKwh: 0.79 })
        await store.flush()

        savedLocationStore.addLocation(HOME)

        expect(await readPrices(store)).toEqual([0.79, 0.07])
    })
})
