import { CHARGING } from "__tests__/support/carState"
import { AWAY_POSITION, HOME_POSITION } from "__tests__/support/charges"
import { listAlertTitles, refreshAt, reportAt } from "__tests__/support/closedApp"
import { advanceTime } from "__tests__/support/phone"
import { closeAtHome, startAtHome } from "__tests__/support/savedLocations"
import { CAR_A } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const RAPID_CHARGING = { ...CHARGING, chargeKw: 120, batteryPct: 20 }
const AWAY = { ...AWAY_POSITION, odometerKm: 1100 }

describe("a silent reminder at Home", () => {
    const SILENT = { isReminderSilent: true }
    const getChannel = (phone) => phone.reminderScheduler.pendingReminders.find(({ vin }) => vin === CAR_A.vin).content.channel

    test("applies to a charge that starts with the app closed", async () => {
        const phone = await closeAtHome(SILENT)

        await refreshAt(phone, 300, CHARGING)

        expect(getChannel(phone)).toBe("silentReminders")
    })

    test.each([true, false])("applies within a minute to a charge that starts with the app open and live updates %s", async (isLive) => {
        const { phone, root } = await startAtHome(SILENT)
        root.settingsStore.setLiveUpdates(isLive)
        await advanceTime(MINUTE_MS)

        phone.api.reportReadings(CAR_A.vin, CHARGING)
        await advanceTime(MINUTE_MS)

        expect(getChannel(phone)).toBe("silentReminders")
    })

    test("is off by default", async () => {
        expect(getChannel(await closeAtHome({}, CHARGING))).toBe("reminders")
    })

    test("applies to the alert for a charge that is first seen near its end", async () => {
        const phone = await closeAtHome(SILENT, AWAY)

        await refreshAt(phone, 600, { ...CHARGING, ...HOME_POSITION, odometerKm: 1200, minutesToTarget: 5 })

        expect(phone.recorded.alerts).toMatchObject([{ title: "Polestar 2 is nearly charged", channel: "silentReminders" }])
    })

    test("outlasts a failed position read during the charge", async () => {
        const phone = await closeAtHome(SILENT, CHARGING)
        phone.api.failingGroups = ["location", "odometer"]

        await refreshAt(phone, 15, { ...CHARGING, batteryPct: 35 })

        expect(getChannel(phone)).toBe("silentReminders")
    })

    test.each([
        ["a rapid charge", {}, RAPID_CHARGING],
        ["a slow charge", {}, CHARGING],
        ["a slow charge that follows one at Home", CHARGING, { ...CHARGING, batteryPct: 60 }]
    ])("does not apply to %s elsewhere when the position cannot be read", async (_name, homeReadings, awayReadings) => {
        const phone = await closeAtHome(SILENT, homeReadings)
        phone.api.failingGroups = ["location", "odometer"]

        await refreshAt(phone, 300, { ...AWAY, ...awayReadings })
        await refreshAt(phone, 315, awayReadings)

        expect(getChannel(phone)).toBe("reminders")
    })

    test.each([
        ["a rapid charge has started", RAPID_CHARGING],
        ["the odometer has risen", { ...CHARGING, odometerKm: 1100 }]
    ])("does not apply when the maker still holds the Home position although %s", async (_name, readings) => {
        const phone = await closeAtHome(SILENT)

        await refreshAt(phone, 90, readings)

        expect(getChannel(phone)).toBe("reminders")
    })

    test("does not apply when the maker's newest position is from the departure", async () => {
        const phone = await closeAtHome(SILENT)
        reportAt(phone, 30, HOME_POSITION)

        await refreshAt(phone, 90, { ...CHARGING, odometerKm: 1100 })

        expect(getChannel(phone)).toBe("reminders")
    })
})

describe("with the unlocked alert off at Home", () => {
    const UNLOCKED = { locked: false }
    const closeUnlocked = (readings = {}) => closeAtHome({ isUnlockedAlertOn: false }, { ...UNLOCKED, ...readings })

    test("a car that is unlocked there raises no alert", async () => {
        const phone = await closeUnlocked()

        await refreshAt(phone, 15, UNLOCKED)
        await refreshAt(phone, 600)

        expect(listAlertTitles(phone)).toEqual([])
    })

    test("an open window there raises its alert", async () => {
        const phone = await closeUnlocked({ frontLeftWindowOpen: true })

        await refreshAt(phone, 15)

        expect(listAlertTitles(phone)).toEqual(["Polestar 2 was left open"])
    })

    test.each([
        ["can be read", []],
        ["cannot be read", ["location", "odometer"]]
    ])("a car that is then unlocked elsewhere raises the alert when its position %s", async (_name, failingGroups) => {
        const phone = await closeUnlocked()
        phone.api.failingGroups = failingGroups

        await refreshAt(phone, 60, { ...AWAY, ...UNLOCKED })
        await refreshAt(phone, 75)

        expect(listAlertTitles(phone)).toEqual(["Polestar 2 is unlocked"])
    })
})
