import { advanceTime, createPhone, restartSignedIn, setForeground, silenceErrorLog, startSignedIn, syncReadings } from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { selectSnapshotContent } from "models/displaySnapshot"

const getContent = (phone, carId) => selectSnapshotContent(phone.recorded.snapshots.at(-1), carId, Date.now())

test.each([
    ["a battery change", (app) => syncReadings(app, { batteryPct: 65 }), { batteryText: "65" }],
    ["a unit change", ({ root }) => root.settingsStore.setUnit("distance", "mi"), { rangeText: "174 mi" }],
    ["a new nickname", ({ car }) => car.profileStore.setNickname("Bear"), { headlineText: "Bear · 64%" }],
    ["a car switch", ({ account }) => account.carListStore.selectCar(CAR_B.vin), { headlineText: "Polestar 3 · 37%" }]
])("%s is published", async (_title, makeChange, expected) => {
    const app = await startSignedIn()

    await makeChange(app)
    await advanceTime()

    expect(getSnapshotCar(app.phone).timeline[0]).toMatchObject(expected)
})

test("unchanged content is not published again", async () => {
    const { phone, car } = await startSignedIn()
    phone.recorded.snapshots.length = 0

    await advanceTime(120_000)
    await car.refreshStore.refreshNow()
    await advanceTime()

    expect(phone.recorded.snapshots).toEqual([])
})

test("an update of one car does not rebuild the timeline of another", async () => {
    const app = await startSignedIn()
    const getOtherTimeline = () => app.account.carListStore.findCar(CAR_B.vin).timelineStore.timeline
    const previousTimeline = getOtherTimeline()

    await syncReadings(app, { batteryPct: 65 })

    expect(getOtherTimeline()).toBe(previousTimeline)
})

test("a launch does not empty the surfaces while the cache loads", async () => {
    const { phone } = await startSignedIn()
    const lastSnapshot = phone.recorded.snapshots.splice(0).at(-1)

    await restartSignedIn(phone)
    await setForeground(phone, false)

    expect(phone.recorded.snapshots).toEqual([lastSnapshot])
})

test("a launch with unchanged cars shows its first screen without publishing", async () => {
    const { phone } = await startSignedIn()
    phone.recorded.snapshots.length = 0

    await restartSignedIn(phone)

    expect(phone.recorded.snapshots).toHaveLength(0)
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

    expect(getContent(phone, null)).toEqual({ message: "No car data yet. Open Ursa on your phone." })
})

test("a sign-out whose snapshot could not be published is published later", async () => {
    const { phone, root } = await startSignedIn()
    silenceErrorLog()
    jest.spyOn(phone.snapshotPublisher, "publish").mockRejectedValueOnce(new Error("I/O error"))

    await root.authStore.signOut()
    await advanceTime(60_000)

    expect(getSnapshotCar(phone)).toBeNull()
})

describe("a widget that is tied to a car that is not selected", () => {
    const startWithWidget = async () => {
        const app = await startSignedIn()
        const { carId } = app.account.carListStore.findCar(CAR_B.vin).profile

        return { ...app, getWidgetContent: () => getContent(app.phone, carId) }
    }

    test("shows its own car", async () => {
        const { getWidgetContent } = await startWithWidget()

        expect(getWidgetContent()).toMatchObject({ entry: { headlineText: "Polestar 3 · 37%" } })
    })

    test.each([
        ["is hidden", ({ account }) => account.carListStore.setCarHidden(CAR_B.vin, true)],
        [
            "leaves the account",
            ({ account, api }) => {
                api.cars = [CAR_A]

                return account.carListStore.refreshList()
            }
        ]
    ])("shows a message when its car %s", async (_title, removeCar) => {
        const app = await startWithWidget()

        await removeCar(app)
        await advanceTime()

        expect(app.getWidgetContent()).toEqual({ message: "Car not in Ursa. Edit the widget to choose one." })
    })

    test("asks for a sign-in after sign-out", async () => {
        const { root, getWidgetContent } = await startWithWidget()

        await root.authStore.signOut()
        await advanceTime()

        expect(getWidgetContent()).toEqual({ message: "Sign in to Ursa on your phone." })
    })
})
