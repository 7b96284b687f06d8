import { FakeReminderScheduler } from "dev/fakes/FakeReminderScheduler"

const CONTENT = { title: "Nearly charged", body: "Ready at 10:30", isTimeSensitive: true }

const rescheduleAt = async (time) => {
    jest.useFakeTimers({ now: 0 })
    const scheduler = new FakeReminderScheduler()

    await scheduler.schedule("VIN", 100, CONTENT)
    jest.setSystemTime(time)
    await scheduler.schedule("VIN", 200, CONTENT)
    jest.setSystemTime(300)

    return scheduler
}

test("a reminder that is replaced before its time is not delivered", async () => {
    expect((await rescheduleAt(99)).deliveredReminders).toMatchObject([{ fireAt: 200 }])
})

test("a reminder that is scheduled again after its time is delivered twice", async () => {
    expect((await rescheduleAt(100)).deliveredReminders).toMatchObject([{ fireAt: 100 }, { fireAt: 200 }])
})
