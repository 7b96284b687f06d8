import { advanceTime, restartSignedIn, setOnline, silenceErrorLog, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

test.each([
    ["a battery change", (app) => syncReadings(app, { batteryPct: 65 }), { car: { batteryText: "65" } }],
    ["a unit change", ({ root }) => root.settingsStore.setUnit("distance", "mi"), { car: { rangeText: "174 mi" } }],
    ["a new nickname", ({ account }) => account.carListStore.renameCar(CAR_A.vin, "Bear"), { car: { nickname: "Bear" } }],
    ["a car switch", ({ account }) => account.carListStore.selectCar(CAR_B.vin), { car: { nickname: "Polestar 3", batteryText: "37" } }],
    ["sign-out", ({ root }) => root.authStore.signOut(), { car: null, message: "Sign in to Ursa on your phone." }]
])("%s is published", async (_title, makeChange, expected) => {
    const app = await startSignedIn()

    await makeChange(app)
    await advanceTime()

    expect(app.phone.recorded.snapshots.at(-1)).toMatchObject(expected)
})

test("unchanged content is not published again", async () => {
    const { phone, account } = await startSignedIn()
    phone.recorded.snapshots.length = 0

    await advanceTime(120_000)
    await account.syncStore.refresh()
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
    const { phone, account } = await startSignedIn()
    await setOnline(phone, false)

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
