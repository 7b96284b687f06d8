import { CHARGING } from "__tests__/support/carState"
import { listAlertTitles, refreshAt, reportAt, signInAndClose } from "__tests__/support/closedApp"
import { advanceTime, createPhone, getTimeAfter, restartSignedIn, setForeground, startSignedIn, syncReadings } from "__tests__/support/phone"
import { MINUTE_MS } from "models/time"

const listFireTimes = ({ reminderScheduler }) =>
    [...reminderScheduler.deliveredReminders, ...reminderScheduler.pendingReminders].map(({ fireAt }) => fireAt)

test("a charge that starts after the process has ended gets its reminder", async () => {
    const phone = await signInAndClose()

    await refreshAt(phone, 120, CHARGING)

    expect(listFireTimes(phone)).toEqual([getTimeAfter(150)])
})

test("an owner who signs in with the car locked and unplugged is asked for the permission that a later charge needs", async () => {
    const phone = createPhone({ hasPasscode: true })
    Object.assign(phone.reminderScheduler, { isGranted: false, isGrantedOnRequest: true })
    reportAt(phone, 0, { locked: true })
    const { account } = await startSignedIn(phone)
    expect(account.setUpStore.isOpen).toBe(true)

    await account.setUpStore.requestPermissions()
    await refreshAt(phone, 120, CHARGING)

    expect(listFireTimes(phone)).toEqual([getTimeAfter(150)])
})

test("an estimate that drops from 12 to 7 minutes tells the owner at once, and only once", async () => {
    const phone = await signInAndClose(CHARGING)

    await refreshAt(phone, 28, { minutesToTarget: 7 })
    await refreshAt(phone, 31, { minutesToTarget: 4 })
    await refreshAt(phone, 36, { chargeState: "done", batteryPct: 80 })

    expect(phone.recorded.alerts).toMatchObject([{ title: "Polestar 2 is nearly charged", body: "Charging ends at about 10:35." }])
    expect(listFireTimes(phone)).toEqual([])
})

test.each([
    { slipMinutes: 4, expectedMinutes: [30] },
    { slipMinutes: 14, expectedMinutes: [30] },
    { slipMinutes: 15, expectedMinutes: [30, 45] }
])(
    "an estimate that slips by $slipMinutes minutes after the reminder gives reminders at $expectedMinutes",
    async ({ slipMinutes, expectedMinutes }) => {
        const phone = await signInAndClose(CHARGING)

        await refreshAt(phone, 31, { minutesToTarget: 9 + slipMinutes })

        expect(listFireTimes(phone)).toEqual(expectedMinutes.map(getTimeAfter))
        expect(phone.recorded.alerts).toEqual([])
    }
)

test("a short charge at the next charger gets a reminder of its own", async () => {
    const phone = await signInAndClose(CHARGING)

    await refreshAt(phone, 31, { chargeState: "disconnected" })
    await refreshAt(phone, 33, { ...CHARGING, minutesToTarget: 15 })

    expect(listFireTimes(phone)).toEqual([getTimeAfter(30), getTimeAfter(38)])
})

test("a charge that reaches its limit before the reminder is announced once", async () => {
    const phone = await signInAndClose(CHARGING)

    await refreshAt(phone, 25, { chargeState: "done", batteryPct: 80 })
    await refreshAt(phone, 40)

    expect(listAlertTitles(phone)).toEqual(["Polestar 2 is charged"])
    expect(listFireTimes(phone)).toEqual([])
})

test("a reminder that the system still holds after its time is shown by the next refresh", async () => {
    const phone = await signInAndClose(CHARGING)
    jest.spyOn(phone.reminderScheduler, "listScheduled").mockResolvedValue(phone.reminderScheduler.pendingReminders)

    await refreshAt(phone, 33)

    expect(listAlertTitles(phone)).toEqual(["Polestar 2 is nearly charged"])
})

test("a charge that is first read an hour after its estimated end is not announced", async () => {
    const phone = await signInAndClose()

    reportAt(phone, 10, CHARGING)
    await refreshAt(phone, 110)

    expect(phone.recorded.alerts).toEqual([])
})

test("a changed limit leaves no time or reminder until the car's new estimate", async () => {
    const app = await startSignedIn()
    await syncReadings(app, CHARGING)

    await syncReadings(app, { targetPct: 100 })
    await advanceTime(2 * MINUTE_MS)
    expect(app.car.stateStore.completeAt).toBeNull()
    expect(listFireTimes(app.phone)).toEqual([])

    await syncReadings(app, { minutesToTarget: 98 })
    expect(app.car.stateStore.completeAt).toBe(getTimeAfter(100))
    expect(listFireTimes(app.phone)).toEqual([getTimeAfter(90)])
})

test("a limit that was changed in the car before the charge does not cancel the reminder when the app reads it", async () => {
    const phone = await signInAndClose()
    await refreshAt(phone, 60, { ...CHARGING, targetPct: 100 })

    reportAt(phone, 62, { targetPct: 100 })
    await setForeground(phone, true)
    const { car } = await restartSignedIn(phone)

    expect(car.stateStore.state.targetPct).toBe(100)
    expect(listFireTimes(phone)).toEqual([getTimeAfter(90)])
})

test("a full car that keeps drawing power is not announced again", async () => {
    const phone = await signInAndClose(CHARGING)

    for (const minute of [45, 75, 105, 600]) {
        await refreshAt(phone, minute, { batteryPct: 79, minutesToTarget: 5 })
    }

    expect(listFireTimes(phone)).toEqual([getTimeAfter(30)])
    expect(phone.recorded.alerts).toEqual([])
})

test("a limit that is raised in the car after the reminder gets a second one", async () => {
    const phone = await signInAndClose(CHARGING)

    await refreshAt(phone, 45, { batteryPct: 81, targetPct: 100, minutesToTarget: 85 })
    await refreshAt(phone, 110, { batteryPct: 96, minutesToTarget: 20 })

    expect(listFireTimes(phone)).toEqual([getTimeAfter(30), getTimeAfter(120)])
})

describe("a charge that would end at 10:55", () => {
    const startWithSchedule = async (start, stop, readings = {}) => {
        const phone = await signInAndClose({ chargeSchedule: { isOn: true, start, stop } })
        await refreshAt(phone, 15, { ...CHARGING, ...readings })

        return phone
    }

    test("gets no reminder when its schedule ends at 10:30", async () => {
        expect(listFireTimes(await startWithSchedule("23:00", "10:30"))).toEqual([])
    })

    test("gets its reminder once it is seen to outlast that schedule", async () => {
        const phone = await startWithSchedule("23:00", "10:30")

        await refreshAt(phone, 35, { minutesToTarget: 20 })

        expect(listFireTimes(phone)).toEqual([getTimeAfter(45)])
    })

    test.each([
        ["the schedule ends after the reminder", "23:00", "10:50", {}],
        ["it runs outside the schedule", "10:20", "10:30", {}],
        ["it is a DC charge", "23:00", "10:30", { chargingType: "dc" }]
    ])("gets its reminder when %s", async (_title, start, stop, readings) => {
        expect(listFireTimes(await startWithSchedule(start, stop, readings))).toEqual([getTimeAfter(45)])
    })
})

test.each([
    { chargingType: "ac", reminderTime: "23:50", minutesToTarget: 120, channel: "reminders" },
    { chargingType: "ac", reminderTime: "02:50", minutesToTarget: 300, channel: "silentReminders" },
    { chargingType: "ac", reminderTime: "06:00", minutesToTarget: 490, channel: "reminders" },
    { chargingType: "dc", reminderTime: "02:50", minutesToTarget: 300, channel: "reminders" }
] as const)("a reminder at $reminderTime on $chargingType uses the channel $channel", async ({ chargingType, minutesToTarget, channel }) => {
    const phone = createPhone({ now: Date.parse("2027-01-08T22:00") })

    await signInAndClose({ ...CHARGING, chargingType, minutesToTarget }, phone)

    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ content: { channel } }])
})
