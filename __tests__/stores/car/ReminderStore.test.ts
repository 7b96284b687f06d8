import { CHARGING } from "__tests__/support/carState"
import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    setOnline,
    silenceErrorLog,
    startHeadless,
    startSignedIn,
    syncReadings
} from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"
import { formatTime } from "utils/formatTime"

const startCharging = (readings = {}, phone = createPhone()) => {
    phone.api.reportReadings(CAR_A.vin, { ...CHARGING, ...readings })

    return startSignedIn(phone)
}

const startWithPermission = (permission) => {
    const phone = createPhone()

    Object.assign(phone.reminderScheduler, permission)

    return startSignedIn(phone)
}

const describeTime = (time) => time && formatTime(time, Date.now(), { clock: "24h" })

const listReminderTimes = (phone) => phone.reminderScheduler.pendingReminders.map(({ fireAt }) => describeTime(fireAt))

const getTimes = ({ phone, account }) => ({
    completeAt: describeTime(account.carListStore.selectedCar.stateStore.completeAt),
    reminders: listReminderTimes(phone)
})

test("the reminder is due 10 minutes before the end, and names the car and the time", async () => {
    const { phone } = await startCharging()

    expect(phone.reminderScheduler.pendingReminders).toMatchObject([
        { fireAt: getTimeAfter(30), content: { title: "Polestar 2 is nearly charged", body: "Charging ends at about 10:40." } }
    ])
})

test.each([
    [{ minutesToTarget: 42 }, { completeAt: "10:40", reminders: ["10:30"] }],
    [{ minutesToTarget: 45 }, { completeAt: "10:45", reminders: ["10:35"] }],
    [{ minutesToTarget: 8 }, { completeAt: "10:08", reminders: [] }],
    [{ chargeState: "done" }, { completeAt: null, reminders: [] }],
    [
        { chargeState: "disconnected", minutesToTarget: 640 },
        { completeAt: null, reminders: [] }
    ],
    [
        { chargeState: "connected", isChargeScheduled: true },
        { completeAt: null, reminders: [] }
    ]
])("after an estimate of 40 minutes, %j gives %j", async (readings, expected) => {
    const app = await startCharging()

    await syncReadings(app, readings)

    expect(getTimes(app)).toEqual(expected)
    expect(app.car.reminderStore.hasSchedulingFailed).toBe(false)
})

test("an estimate that is fetched again 20 minutes later gives the same time", async () => {
    const app = await startCharging()

    await advanceTime(20 * MINUTE_MS)
    await app.car.refreshStore.refreshNow()

    expect(getTimes(app)).toEqual({ completeAt: "10:40", reminders: ["10:30"] })
})

test("a transient estimate of 0 moves nothing", async () => {
    const app = await startCharging({ batteryPct: 55, minutesToTarget: 60 })

    for (const minutesToTarget of [0, 58]) {
        await advanceTime(MINUTE_MS)
        await syncReadings(app, { minutesToTarget })

        expect(getTimes(app)).toEqual({ completeAt: "11:00", reminders: ["10:50"] })
    }
})

test("a charge of 2,100 minutes from Friday 20:00 ends on Sunday", async () => {
    const app = await startCharging({ minutesToTarget: 2100 }, createPhone({ now: Date.parse("2027-01-08T20:00") }))

    expect(getTimes(app)).toEqual({ completeAt: "Sunday 07:00", reminders: ["Sunday 06:50"] })
})

test("a new charger while the app was closed leaves exactly one reminder", async () => {
    const { phone, api } = await startCharging({ minutesToTarget: 700 }, createPhone({ now: Date.parse("2027-01-08T14:00") }))

    jest.setSystemTime(Date.parse("2027-01-08T16:00"))
    api.reportReadings(CAR_A.vin, { minutesToTarget: 90 })

    expect(getTimes(await restartSignedIn(phone))).toEqual({ completeAt: "17:30", reminders: ["17:20"] })
})

test("the time stays steady across a restart", async () => {
    const { phone, api } = await startCharging()

    api.reportReadings(CAR_A.vin, { minutesToTarget: 42 })

    expect(getTimes(await restartSignedIn(phone))).toEqual({ completeAt: "10:40", reminders: ["10:30"] })
})

test("each car's reminder survives a car switch and an offline restart", async () => {
    const { phone, api, account } = await startCharging()
    api.reportReadings(CAR_B.vin, { ...CHARGING, minutesToTarget: 120 })

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()
    await setOnline(phone, false)

    expect(getTimes(await restartSignedIn(phone))).toEqual({ completeAt: "12:00", reminders: ["10:30", "11:50"] })
})

test.each([
    ["the toggle", ({ root }, isOn) => root.settingsStore.setReminderOn(isOn)],
    ["hiding the car", ({ account }, isOn) => account.carListStore.setCarHidden(CAR_A.vin, !isOn)]
])("%s cancels and restores the reminder", async (_title, setEnabled) => {
    const app = await startCharging()

    for (const isOn of [false, true]) {
        setEnabled(app, isOn)
        await advanceTime()

        expect(listReminderTimes(app.phone)).toEqual(isOn ? ["10:30"] : [])
    }
})

test.each([
    [22, false],
    [23, true],
    [null, false]
])("at %s kW the reminder is time-sensitive: %s", async (chargeKw, isTimeSensitive) => {
    const { phone } = await startCharging({ chargeKw })

    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ content: { isTimeSensitive } }])
})

test("a scheduling failure is reported until the next foreground succeeds", async () => {
    const app = await startSignedIn()
    const failingSchedule = jest.spyOn(app.phone.reminderScheduler, "schedule").mockRejectedValue(new Error("Alarm limit"))

    await syncReadings(app, CHARGING)
    expect(app.car.reminderStore.hasSchedulingFailed).toBe(true)

    await setForeground(app.phone, false)
    failingSchedule.mockRestore()
    await setForeground(app.phone, true)
    expect(app.car.reminderStore.hasSchedulingFailed).toBe(false)
    expect(listReminderTimes(app.phone)).toEqual(["10:30"])
})

test("no reminder is set without the permission", async () => {
    const app = await startWithPermission({ isGranted: false })

    await syncReadings(app, CHARGING)

    expect(listReminderTimes(app.phone)).toEqual([])
})

test("a permission that is granted in the system settings schedules the reminder on return", async () => {
    const app = await startWithPermission({ isGranted: false })
    await syncReadings(app, CHARGING)

    await setForeground(app.phone, false)
    app.phone.reminderScheduler.isGranted = true
    await setForeground(app.phone, true)

    expect(listReminderTimes(app.phone)).toEqual(["10:30"])
})

test("a reminder that moves is replaced without cancelling its id", async () => {
    const app = await startCharging()
    const cancel = jest.spyOn(app.phone.reminderScheduler, "cancel")

    await syncReadings(app, { minutesToTarget: 60 })

    expect(listReminderTimes(app.phone)).toEqual(["10:50"])
    expect(cancel).not.toHaveBeenCalled()
})

test("an offline launch sets the pending reminder's alarm again", async () => {
    const { phone } = await startCharging()
    await setOnline(phone, false)
    phone.reminderScheduler.scheduleCalls.splice(0)

    await restartSignedIn(phone)

    expect(phone.reminderScheduler.scheduleCalls[0]).toMatchObject({ fireAt: getTimeAfter(30) })
})

test("a charge that ended during a failed cache write gets no reminder from the cache", async () => {
    const app = await startCharging()
    const failingWrite = jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("Disk full"))
    silenceErrorLog()
    await syncReadings(app, { chargeState: "disconnected" })
    failingWrite.mockRestore()
    await setOnline(app.phone, false)

    await restartSignedIn(app.phone)

    expect(listReminderTimes(app.phone)).toEqual([])
})

describe.each([
    { title: "no charge", cachedReadings: { chargeState: "disconnected" } },
    { title: "an earlier estimate", cachedReadings: { minutesToTarget: 120 } }
])("after a failed cache write that leaves $title in the cache", ({ cachedReadings }) => {
    const startWithOutdatedCache = async () => {
        const app = await startCharging(cachedReadings)
        const failingWrite = jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("Disk full"))

        silenceErrorLog()
        await syncReadings(app, CHARGING)
        failingWrite.mockRestore()

        return app
    }

    test("a background start that cannot reach the car keeps the reminder", async () => {
        const { phone, api } = await startWithOutdatedCache()
        api.refuseCalls("getCarState", "makerUnavailable")

        await startHeadless(phone).refreshInBackground()

        expect(listReminderTimes(phone)).toEqual(["10:30"])
    })

    test("a background start that finds the charge ended cancels the reminder", async () => {
        const { phone, api } = await startWithOutdatedCache()
        api.reportReadings(CAR_A.vin, { chargeState: "done" })

        await startHeadless(phone).refreshInBackground()

        expect(listReminderTimes(phone)).toEqual([])
    })
})
