import { advanceTime, createPhone, restartSignedIn, silenceErrorLog, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

test.each([
    ["a battery change", (app) => syncReadings(app, { batteryPct: 65 }), { car: { batteryText: "65" } }],
    ["a unit change", ({ root }) => root.settingsStore.setUnit("distance", "mi"), { car: { rangeText: "174 mi" } }],
    ["a new nickname", ({ car }) => car.profileStore.setNickname("Bear"), { car: { nickname: "Bear" } }],
    ["a car switch", ({ account }) => account.carListStore.selectCar(CAR_B.vin), { car: { nickname: "Polestar 3", batteryText: "37" } }],
    ["sign-out", ({ root }) => root.authStore.signOut(), { car: null, message: "Sign in to Ursa on your phone." }]
])("%s is published", async (_title, makeChange, expected) => {
    const app = await startSignedIn()

    await makeChange(app)
    await advanceTime()

    expect(app.phone.recorded.snapshots.at(-1)).toMatchObject(expected)
})

test("unchanged content is not published again", async () => {
    const { phone, car } = await startSignedIn()
    phone.recorded.snapshots.length = 0

    await advanceTime(120_000)
    await car.refreshStore.refreshNow()
    await advanceTime()

    expect(phone.recorded.snapshots).toEqual([])
})

test("a launch does not empty the surfaces while the cache loads", async () => {
    const { phone } = await startSignedIn()
    const lastSnapshot = phone.recorded.snapshots.splice(0).at(-1)

    await restartSignedIn(phone)

    expect(phone.recorded.snapshots).toEqual([lastSnapshot])
})

test("a switch to a car without data removes the previous car", async () => {
    const phone = createPhone()
    phone.api.cars = [CAR_A]
    const { api, account } = await startSignedIn(phone)
    api.cars = [CAR_A, CAR_B]
    api.refuseCalls("getCarState", "makerUnavailable")
    await account.carListStore.refreshList()

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect(phone.recorded.snapshots.at(-1).car).toBeNull()
})

test("a sign-out whose snapshot could not be published is published later", async () => {
    const { phone, root } = await startSignedIn()
    silenceErrorLog()
    jest.spyOn(phone.snapshotPublisher, "publish").mockRejectedValueOnce(new Error("I/O error"))

    await root.authStore.signOut()
    await advanceTime(60_000)

    expect(phone.recorded.snapshots.at(-1).car).toBeNull()
})
