import { CHARGING } from "__tests__/support/carState"
import { refreshAt } from "__tests__/support/closedApp"
import { advanceTime, createPhone, restartSignedIn, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const CAR_ON_ORDER = { ...CAR_A, vin: "TESTCARC000000003", registration: null, modelName: "Polestar 4" }

const startWithCars = async (cars = [CAR_A, CAR_B]) => {
    const phone = createPhone()

    phone.api.cars = cars
    const app = await startSignedIn(phone)

    return { ...app, carList: app.account.carListStore }
}

test.each([CAR_ON_ORDER, CAR_B])("the selection stays when $modelName is added before it", async (addedCar) => {
    const { api, carList } = await startWithCars([CAR_A])

    api.cars = [addedCar, CAR_A]
    await carList.refreshList()

    expect(carList.selectedCar.vin).toBe(CAR_A.vin)
})

test("the first selection prefers a registered car", async () => {
    expect((await startWithCars([CAR_ON_ORDER, CAR_A])).carList.selectedCar.vin).toBe(CAR_A.vin)
})

test("a car on order is listed by model, with no state and no error", async () => {
    const { carList } = await startWithCars([CAR_ON_ORDER, CAR_A])

    carList.selectCar(CAR_ON_ORDER.vin)
    await advanceTime()

    expect(carList.selectedCar.profile.nickname).toBe("Polestar 4")
    expect(carList.selectedCar.stateStore.state).toBeNull()
    expect(carList.selectedCar.syncStore.errorCode).toBeNull()
})

test("an account without cars has a loaded, empty list", async () => {
    const { carList } = await startWithCars([])

    expect(carList.fetchedCars).toEqual([])
    expect(carList.selectedCar).toBeNull()
    expect(carList.errorCode).toBeNull()
})

test("a failed refresh keeps the list and gives the reason", async () => {
    const { api, carList } = await startWithCars()
    api.refuseCalls("getCars", "makerUnavailable")

    await carList.refreshList()

    expect(carList.cars).toHaveLength(2)
    expect(carList.errorCode).toBe("makerUnavailable")
    expect(carList.isLoading).toBe(false)
})

test("the nickname and the selection survive an empty response and a restart", async () => {
    const { phone, api, carList } = await startWithCars()
    carList.selectCar(CAR_B.vin)
    carList.selectedCar.profileStore.setNickname("Bear")

    api.cars = []
    await carList.refreshList()
    await advanceTime()
    api.cars = [CAR_A, CAR_B]

    expect((await restartSignedIn(phone)).account.carListStore.selectedCar.profile).toMatchObject({ vin: CAR_B.vin, nickname: "Bear" })
})

test("hiding the selected car selects another, and unhiding does not switch back", async () => {
    const { carList } = await startWithCars()

    carList.setCarHidden(CAR_A.vin, true)
    carList.setCarHidden(CAR_A.vin, false)

    expect(carList.selectedCar.vin).toBe(CAR_B.vin)
    expect(carList.visibleCars).toHaveLength(2)
})

test("the last visible car cannot be hidden", async () => {
    const { carList } = await startWithCars()

    carList.setCarHidden(CAR_A.vin, true)
    carList.setCarHidden(CAR_B.vin, true)

    expect(carList.visibleCars.map(({ vin }) => vin)).toEqual([CAR_B.vin])
})

test("a hidden car is shown when the last visible car leaves the account", async () => {
    const { api, carList } = await startWithCars()
    carList.setCarHidden(CAR_B.vin, true)

    api.cars = [CAR_B]
    await carList.refreshList()

    expect(carList.selectedCar.vin).toBe(CAR_B.vin)
})

test("a list that failed at sign-in arrives by itself when the maker recovers", async () => {
    const phone = createPhone()
    phone.api.refuseCalls("getCars", "makerUnavailable")
    const { api, account } = await startSignedIn(phone)

    api.acceptCalls("getCars")
    await advanceTime(20_000)

    expect(account.carListStore.cars).toHaveLength(2)
})

test("one response without the selected car neither changes the selection nor shows a hidden car", async () => {
    const { api, carList } = await startWithCars()
    carList.setCarHidden(CAR_B.vin, true)
    jest.spyOn(api, "getCars").mockResolvedValueOnce([CAR_B])

    await carList.refreshList()

    expect(carList.visibleCars.map(({ vin }) => vin)).toEqual([CAR_A.vin])
})

describe("a background refresh", () => {
    test.each([
        ["empty", []],
        ["partial", [CAR_B]]
    ])("sets the reminder of a car that was lost to a list that was %s", async (_title, cars) => {
        const { phone, api, carList } = await startWithCars()
        api.cars = cars
        await carList.refreshList()
        await advanceTime()
        api.cars = [CAR_A, CAR_B]

        await refreshAt(phone, 15, CHARGING)

        expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ vin: CAR_A.vin }])
    })

    test("sets the reminder when the list failed at sign-in", async () => {
        const phone = createPhone()
        phone.api.refuseCalls("getCars", "makerUnavailable")
        await startSignedIn(phone)
        phone.api.acceptCalls("getCars")

        await refreshAt(phone, 15, CHARGING)

        expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ vin: CAR_A.vin }])
    })

    test("does not request a complete list", async () => {
        const { phone, api } = await startWithCars()

        await refreshAt(phone, 15)

        expect(api.getCalls("getCars")).toEqual([])
    })
})
