import { CHARGING } from "__tests__/support/carState"
import { AWAY_POSITION, HOME, HOME_POSITION, parseTime } from "__tests__/support/charges"
import { refreshAt } from "__tests__/support/closedApp"
import { advanceTime, START_TIME } from "__tests__/support/phone"
import { closeAtHome, startAtHome } from "__tests__/support/savedLocations"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const SETTINGS = { plugInReminder: { isOn: true, time: "21:00", belowPct: 40 } }
const ARRIVAL = { ...HOME_POSITION, odometerKm: 1050, batteryPct: 25 }

const refreshAtTime = (phone, timeText, readings = {}) => refreshAt(phone, (parseTime(timeText) - START_TIME) / MINUTE_MS, readings)
const listPending = (phone) => phone.reminderScheduler.pendingReminders.filter(({ kind }) => kind === "plugIn")
const listDeliveryTimes = (phone) => phone.reminderScheduler.deliveredReminders.filter(({ kind }) => kind === "plugIn").map(({ fireAt }) => fireAt)

test("is scheduled when the car comes home low, and says when the car was seen", async () => {
    const phone = await closeAtHome(SETTINGS, AWAY_POSITION)

    await refreshAtTime(phone, "18:05", ARRIVAL)

    expect(listPending(phone)).toMatchObject([
        { fireAt: parseTime("21:00"), content: { title: "Plug in Polestar 2?", body: "It was unplugged at Home with 25%. Last seen 18:05." } }
    ])
})

test("fires once each evening across process ends", async () => {
    const phone = await closeAtHome(SETTINGS)

    for (const timeText of ["20:59", "21:00", "21:01", "22:30", "01-09 07:00", "01-09 21:10", "01-09 23:30"]) {
        await refreshAtTime(phone, timeText)
    }

    expect(listDeliveryTimes(phone)).toEqual([parseTime("21:00"), parseTime("01-09 21:00")])
})

test("names the day of a reading from before the day on which it fires", async () => {
    const phone = await closeAtHome(SETTINGS)

    await refreshAtTime(phone, "21:30")

    expect(listPending(phone)[0].content.body).toContain("Last seen Friday 10:00.")
})

test("follows once, 20 minutes later, for a car that is first seen just after the time", async () => {
    const phone = await closeAtHome(SETTINGS, AWAY_POSITION)

    await refreshAtTime(phone, "21:05", ARRIVAL)

    for (const timeText of ["21:20", "21:35", "22:30"]) {
        await refreshAtTime(phone, timeText)
    }

    expect(listDeliveryTimes(phone)).toEqual([parseTime("21:25")])
})

test("waits for the next evening for a car that is first seen at night", async () => {
    const phone = await closeAtHome(SETTINGS, AWAY_POSITION)

    await refreshAtTime(phone, "23:30", ARRIVAL)

    expect(listPending(phone)).toMatchObject([{ fireAt: parseTime("01-09 21:00") }])
})

test("keeps its time of day across a daylight saving change", async () => {
    const { phone, account } = await startAtHome({})
    jest.setSystemTime(parseTime("03-27 23:30"))

    account.savedLocationStore.updateLocation(HOME.id, SETTINGS)
    await advanceTime()

    expect(listPending(phone)).toMatchObject([{ fireAt: parseTime("03-28 21:00") }])
})

test("is not replaced while the system delivers it late", async () => {
    const phone = await closeAtHome(SETTINGS)
    jest.spyOn(phone.reminderScheduler, "listScheduled").mockResolvedValue(listPending(phone))

    await refreshAtTime(phone, "21:10")

    expect(phone.reminderScheduler.scheduleCalls.findLast(({ kind }) => kind === "plugIn").fireAt).toBe(parseTime("21:00"))
})

test("is scheduled for each car", async () => {
    const phone = await closeAtHome(SETTINGS)
    phone.api.reportReadings(CAR_B.vin, { ...HOME_POSITION, batteryPct: 20, chargeState: "disconnected" }, parseTime("18:00"))

    await refreshAtTime(phone, "18:05")

    expect(
        listPending(phone)
            .map(({ vin }) => vin)
            .sort()
    ).toEqual([CAR_A.vin, CAR_B.vin].sort())
})

test("keeps its last confirmed sighting when the position cannot be read", async () => {
    const phone = await closeAtHome(SETTINGS)
    phone.api.failingGroups = ["location", "odometer"]

    await refreshAtTime(phone, "18:00", { batteryPct: 25 })

    expect(listPending(phone)[0].content.body).toBe("It was unplugged at Home with 32%. Last seen 10:00.")
})

test.each([
    ["a cable", { chargeState: "connected" }],
    ["a charge", CHARGING],
    ["the chosen level", { batteryPct: 40 }],
    ["a drive", { isDriving: true }],
    ["the car elsewhere", { ...AWAY_POSITION, batteryPct: 25 }]
])("is cancelled by a background refresh that sees %s", async (_name, readings) => {
    const phone = await closeAtHome(SETTINGS)
    expect(listPending(phone)).toHaveLength(1)

    await refreshAtTime(phone, "18:00", readings)

    expect(listPending(phone)).toEqual([])
})

test.each([
    ["the car is hidden", ({ account }) => account.carListStore.setCarHidden(CAR_A.vin, true)],
    ["the saved location is deleted", ({ account }) => account.savedLocationStore.removeLocation(HOME.id)],
    ["its switch is turned off", ({ account }) => account.savedLocationStore.updateLocation(HOME.id, { plugInReminder: HOME.plugInReminder })],
    ["the owner signs out", ({ root }) => root.authStore.signOut()]
])("is cancelled when %s", async (_name, applyChange) => {
    const app = await startAtHome(SETTINGS)
    expect(listPending(app.phone)).toHaveLength(1)

    await applyChange(app)
    await advanceTime()

    expect(listPending(app.phone)).toEqual([])
})

test("is cancelled when the car leaves the account", async () => {
    const { account, phone } = await startAtHome(SETTINGS)
    phone.api.cars = phone.api.cars.filter(({ vin }) => vin !== CAR_A.vin)

    await account.carListStore.refreshList()
    await advanceTime()

    expect(listPending(phone)).toEqual([])
})
